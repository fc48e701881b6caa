"""What the map shows in a bounding box."""

from functools import cache

from sqlalchemy import ColumnElement, Float, bindparam, or_, select, true, union_all

from floodlit.accounts.models import Role, User
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.sql import NOW, AnySelect
from floodlit.discovery.clusters import count_venues_per_cell
from floodlit.discovery.grid import BoundingBox
from floodlit.discovery.map_filters import (
    BOXES,
    IS_IN_BOX,
    ActiveFilters,
    build_filter_conditions,
    get_box_parameters,
)
from floodlit.discovery.models import COORDINATE_SCALE
from floodlit.discovery.schemas import VenuePins, VenuePinsQuery
from floodlit.timeslots.models import Timeslot
from floodlit.timeslots.queries import select_spots_left
from floodlit.timeslots.rules import to_local_time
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
    Venue.cover_thumbnail_url.label("thumbnail_url"),
    Venue.time_zone,
)


def _is_in_viewport() -> ColumnElement[bool]:
    west, east = bindparam("west", type_=Float), bindparam("east", type_=Float)
    return Venue.lat.between(bindparam("south"), bindparam("north")) & or_(
        Venue.lng.between(west, east), (west > east) & or_(Venue.lng >= west, Venue.lng <= east)
    )


@cache
def _select_pins(filters: ActiveFilters, viewer_role: Role) -> AnySelect:
    conditions = build_filter_conditions(filters)
    venues_in_box = select(*_PIN_COLUMNS).where(IS_IN_BOX, IS_LIVE, *conditions)
    live_venues = venues_in_box.limit(MAX_PIN_COUNT).correlate(BOXES).lateral()
    pending_venues = select(*_PIN_COLUMNS).where(IS_PENDING, _is_in_viewport(), *conditions)
    if viewer_role is not Role.MODERATOR:
        pending_venues = pending_venues.where(Venue.created_by_id == bindparam("viewer_id"))
    venues = union_all(
        select(live_venues).select_from(BOXES.join(live_venues, true())),
        pending_venues.limit(MAX_PENDING_PIN_COUNT),
    ).subquery()
    next_game = (
        select(
            Timeslot.starts_at.label("next_game_start"),
            select_spots_left(NOW).label("next_game_spots_left"),
        )
        .where(Timeslot.venue_id == venues.c.id, Timeslot.is_listed, Timeslot.starts_at > NOW)
        .order_by(Timeslot.starts_at)
        .limit(1)
        .lateral()
    )
    return select(venues, next_game).select_from(venues.outerjoin(next_game, true()))


def _surround_point(lat: float, lng: float) -> BoundingBox:
    margin = 1 / COORDINATE_SCALE
    return BoundingBox(lng - margin, lat - margin, lng + margin, lat + margin)


def get_venue_pins(query: VenuePinsQuery, viewer: User) -> VenuePins:
    box = BoundingBox(query.west, query.south, query.east, query.north)
    filters = ActiveFilters(query.surface is not None, query.verified_only, query.has_slots_today)
    filter_values = {"surface": query.surface, "now": get_current_time()}
    cells = count_venues_per_cell(box, filters, filter_values)

    is_sparse = sum(count for _, _, count in cells) <= MAX_UNCLUSTERED_VENUE_COUNT
    max_unclustered_width = (
        MAX_UNCLUSTERED_WIDTH_DEGREES if is_sparse else STREET_LEVEL_WIDTH_DEGREES
    )
    if box.width <= max_unclustered_width:
        pin_boxes, clusters = box.split_at_antimeridian(), []
    else:
        # The centroid of a cell with one venue is that venue's position.
        pin_boxes = [
            _surround_point(lat, lng)
            for lat, lng, count in cells
            if count == 1 and box.contains_point(lat, lng)
        ]
        clusters = [
            {"lat": lat, "lng": lng, "count": count} for lat, lng, count in cells if count > 1
        ]

    result = db.session.execute(
        _select_pins(filters, viewer.role),
        {**get_box_parameters(pin_boxes), **vars(box), **filter_values, "viewer_id": viewer.id},
    )
    column_names = tuple(result.keys())
    pins = [dict(zip(column_names, row, strict=True)) for row in result]
    for pin in pins:
        if pin["next_game_start"]:
            pin["next_game_start"] = to_local_time(pin["next_game_start"], pin["time_zone"])
    return VenuePins.model_validate({"pins": pins, "clusters": clusters})
