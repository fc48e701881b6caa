"""What the map shows in a bounding box, in one query."""

from datetime import datetime
from functools import cache

from sqlalchemy import Subquery, func, select, true, union_all

from floodlit.accounts.models import Role, User
from floodlit.core.clock import get_current_time
from floodlit.core.schemas import Unvalidated
from floodlit.core.sql import (
    NOW,
    VIEWER_ID,
    AnySelect,
    aggregate_as_json_array,
    fetch_rows,
)
from floodlit.core.time_zones import to_local_time
from floodlit.discovery.clusters import (
    MAX_UNCLUSTERED_COUNT,
    GroupSelector,
    plan_grouping,
    select_stored_groups,
)
from floodlit.discovery.grid import BoundingBox
from floodlit.discovery.map_filters import (
    VIEWPORT,
    ActiveFilters,
    build_box_condition,
    build_venue_conditions,
    build_viewport_condition,
    make_box,
)
from floodlit.discovery.models import COORDINATE_SCALE
from floodlit.discovery.schemas import VenuePins, VenuePinsQuery
from floodlit.timeslots.models import Timeslot
from floodlit.timeslots.queries import select_spots_left
from floodlit.venues.models import IS_LIVE, IS_PENDING, Venue

# Up to this many venues in a box of up to this width are all pins. Otherwise cells are clusters.
MAX_UNCLUSTERED_VENUE_COUNT = 60
MAX_UNCLUSTERED_WIDTH_DEGREES = 1
# At street level there is no further to zoom, so clusters could never be opened.
STREET_LEVEL_WIDTH_DEGREES = 0.005
MAX_PIN_COUNT = 200
MAX_PENDING_PIN_COUNT = 30

_PIN_COLUMNS = (
    Venue.id,
    Venue.name,
    Venue.lat,
    Venue.lng,
    Venue.status,
    Venue.surface,
    Venue.lit,
    Venue.cover_thumbnail_url.label("thumbnailUrl"),
    Venue.time_zone,
)


def _select_live_venues(boxes: Subquery, filters: ActiveFilters) -> AnySelect:
    return (
        select(*_PIN_COLUMNS)
        .join_from(boxes, Venue, build_box_condition(boxes.c.box))
        .where(IS_LIVE, *build_venue_conditions(filters))
    )


def _select_pending_venues(filters: ActiveFilters, *, shows_all_pending: bool) -> AnySelect:
    statement = select(*_PIN_COLUMNS).where(IS_PENDING, *build_venue_conditions(filters))
    if shows_all_pending:
        statement = statement.join(VIEWPORT, build_box_condition(VIEWPORT.c.box))
    else:
        statement = statement.where(
            Venue.created_by_id == VIEWER_ID, build_viewport_condition(Venue.lat, Venue.lng)
        )
    return statement.limit(MAX_PENDING_PIN_COUNT)


def _add_next_game(venues: Subquery, filters: ActiveFilters) -> AnySelect:
    upcoming_games = (
        select(
            Timeslot.starts_at.label("nextGameStart"),
            select_spots_left(NOW).label("nextGameSpotsLeft"),
        )
        .where(Timeslot.venue_id == venues.c.id, Timeslot.is_listed, Timeslot.starts_at > NOW)
        .order_by(Timeslot.starts_at)
    )
    if filters.has_slots_today:
        upcoming_games = upcoming_games.where(Timeslot.day_starts_at <= NOW)
    next_game = upcoming_games.limit(1).lateral()
    return select(venues, next_game).join_from(
        venues, next_game, true(), isouter=not filters.has_slots_today
    )


@cache
def _select_map_contents(
    select_groups: GroupSelector, filters: ActiveFilters, *, shows_all_pending: bool
) -> AnySelect:
    groups = select_groups(filters).cte("groups")
    lat, lng, count = groups.c
    is_sparse = select(func.sum(count)).correlate(None).scalar_subquery() <= MAX_UNCLUSTERED_COUNT
    clusters = select(groups).where(count > 1, ~is_sparse)

    # The centroid of a single venue is its position, and a tiny box there finds it by index.
    margin = 1 / COORDINATE_SCALE
    centroid_boxes = select(make_box(lng - margin, lat - margin, lng + margin, lat + margin)).where(
        build_viewport_condition(lat, lng)
    )
    if select_groups is select_stored_groups:
        # Stored groups are whole cells even when they are sparse.
        boxes = union_all(
            centroid_boxes.where(count == 1, ~is_sparse), select(VIEWPORT.c.box).where(is_sparse)
        ).subquery()
    else:
        boxes = centroid_boxes.where((count == 1) | is_sparse).subquery()

    venues = union_all(
        _select_live_venues(boxes, filters),
        _select_pending_venues(filters, shows_all_pending=shows_all_pending),
    ).subquery()
    return select(
        aggregate_as_json_array(_add_next_game(venues, filters)), aggregate_as_json_array(clusters)
    )


def _get_max_unclustered_count(box: BoundingBox) -> int:
    if box.width <= STREET_LEVEL_WIDTH_DEGREES:
        return MAX_PIN_COUNT
    return MAX_UNCLUSTERED_VENUE_COUNT if box.width <= MAX_UNCLUSTERED_WIDTH_DEGREES else 0


def get_venue_pins(query: VenuePinsQuery, viewer: User) -> Unvalidated[VenuePins]:
    now = get_current_time()
    box = BoundingBox(query.west, query.south, query.east, query.north)
    filters = ActiveFilters(query.surface is not None, query.verified_only, query.has_slots_today)
    max_unclustered_count = _get_max_unclustered_count(box)
    select_groups, parameters = plan_grouping(box, filters, can_be_sparse=max_unclustered_count > 0)
    shows_all_pending = viewer.role is Role.MODERATOR and box.width <= MAX_UNCLUSTERED_WIDTH_DEGREES
    [(pins, clusters)] = fetch_rows(
        _select_map_contents(select_groups, filters, shows_all_pending=shows_all_pending),
        {
            **parameters,
            **vars(box),
            "surface": query.surface,
            "now": now,
            "viewer_id": viewer.id,
            "max_unclustered_count": max_unclustered_count,
        },
    )
    for pin in pins:
        time_zone = pin.pop("time_zone")
        if start := pin["nextGameStart"]:
            pin["nextGameStart"] = to_local_time(datetime.fromisoformat(start), time_zone)
    # The boxes around two positions a centimetre apart overlap, and each finds both venues.
    unique_pins = {pin["id"]: pin for pin in pins}
    return Unvalidated({"pins": list(unique_pins.values()), "clusters": clusters})
