"""Listed timeslots in order of start, around a point or at one venue."""

from datetime import datetime, time
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Float,
    Integer,
    Text,
    all_,
    any_,
    bindparam,
    cast,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY

from floodlit.core.clock import get_current_time
from floodlit.core.errors import InvalidFieldError
from floodlit.core.geography import make_point
from floodlit.core.pagination import get_page_parameters, limit_to_page
from floodlit.core.schemas import Unvalidated
from floodlit.core.sql import NOW, AnySelect, build_word_patterns, fetch_rows
from floodlit.core.time_zones import get_start_of_day, to_instant
from floodlit.timeslots.area_pages import (
    build_area_parameters,
    get_query_trigrams,
    select_scanned_page,
    select_text_page,
)
from floodlit.timeslots.models import Timeslot
from floodlit.timeslots.queries import build_card_page, select_cards, select_spots_left
from floodlit.timeslots.schemas import TimeslotPage, TimeslotSearchQuery
from floodlit.venues.models import IS_LIVE, Venue

# A subquery is evaluated once, and not for each row.
_ORIGIN = select(
    make_point(bindparam("lat", type_=Float), bindparam("lng", type_=Float))
).scalar_subquery()
_USE_SPHEROID = False

_VENUE_ZONE_QUERY = select(Venue.time_zone).where(Venue.id == bindparam("venue_id"))
_NEAREST_ZONE_QUERY = (
    select(Venue.time_zone).where(IS_LIVE).order_by(Venue.location.op("<->")(_ORIGIN)).limit(1)
)

# A filter applies when the search has a value for its name.
_FILTERS: dict[str, ColumnElement[bool]] = {
    "start_to": Timeslot.starts_at <= bindparam("start_to"),
    "kinds": Timeslot.kind == any_(bindparam("kinds", type_=ARRAY(Text))),
    "word_patterns": Timeslot.search_text.like(all_(bindparam("word_patterns", type_=ARRAY(Text)))),
    "skill": bindparam("skill", type_=Integer).between(
        func.coalesce(Timeslot.skill_min, 1), func.coalesce(Timeslot.skill_max, 5)
    ),
    "has_spots": select_spots_left(NOW) > 0,
}


def _select_matches(filter_names: frozenset[str]) -> AnySelect:
    matches = select(Timeslot.id, Timeslot.starts_at).where(
        Timeslot.is_listed, *(_FILTERS[name] for name in sorted(filter_names))
    )
    return limit_to_page(matches, Timeslot.starts_at, Timeslot.id)


@cache
def _build_area_query(filter_names: frozenset[str], *, uses_text_index: bool) -> AnySelect:
    matches = _select_matches(filter_names).where(
        func.ST_DWithin(Timeslot.location, _ORIGIN, bindparam("radius_meters"), _USE_SPHEROID)
    )
    page = select_text_page(matches) if uses_text_index else select_scanned_page(matches)
    distance = cast(func.ST_Distance(Timeslot.location, _ORIGIN, _USE_SPHEROID), Integer)
    return select_cards(page, distance=distance)


@cache
def _build_venue_query(filter_names: frozenset[str]) -> AnySelect:
    surviving_venue_id = (
        select(func.coalesce(Venue.merged_into_id, Venue.id))
        .where(Venue.id == bindparam("venue_id"))
        .correlate(None)
        .scalar_subquery()
    )
    matches = _select_matches(filter_names).where(Timeslot.venue_id == surviving_venue_id)
    return select_cards(matches)


def _find_time_zone(query: TimeslotSearchQuery) -> str:
    """Return the zone of the searched venue, or of the venue nearest to the searched point."""
    statement = _VENUE_ZONE_QUERY if query.venue_id else _NEAREST_ZONE_QUERY
    rows = fetch_rows(statement, {"venue_id": query.venue_id, "lat": query.lat, "lng": query.lng})
    return rows[0].time_zone if rows else "UTC"


def _get_start_range(query: TimeslotSearchQuery) -> tuple[datetime | None, datetime | None]:
    if not query.first_date and not query.last_date:
        return query.start_from, query.start_to
    time_zone = _find_time_zone(query)
    start_from, start_to = query.start_from, query.start_to
    if query.first_date:
        start_from = get_start_of_day(query.first_date, time_zone)
    if query.last_date:
        start_to = to_instant(datetime.combine(query.last_date, time.max), time_zone)
    return start_from, start_to


def find_timeslots(query: TimeslotSearchQuery, viewer_id: UUID) -> Unvalidated[TimeslotPage]:
    now = get_current_time()
    start_from, start_to = _get_start_range(query)
    parameters: dict[str, Any] = {
        "start_to": start_to,
        "kinds": [kind.value for kind in query.kind],
        "word_patterns": build_word_patterns(query.query),
        "skill": query.skill,
        "has_spots": query.has_spots,
    }
    filter_names = frozenset(name for name, value in parameters.items() if value)

    start_from = start_from or now
    if query.venue_id:
        statement = _build_venue_query(filter_names)
        parameters["venue_id"] = query.venue_id
    elif query.lat is not None and query.lng is not None:
        trigrams = parameters["trigrams"] = get_query_trigrams(query.query)
        statement = _build_area_query(filter_names, uses_text_index=bool(trigrams))
        parameters |= build_area_parameters(query.lat, query.lng, query.radius_km * 1000)
        start_from = max(start_from, now)
    else:
        field = "lat" if query.lat is None else "lng"
        raise InvalidFieldError(field, "missing", "lat and lng are required without venueId")

    parameters |= get_page_parameters(query) | {"now": now, "viewer_id": viewer_id}
    if parameters["cursor_time"] < start_from:
        parameters.update(cursor_time=start_from, cursor_id=UUID(int=0))
    return build_card_page(fetch_rows(statement, parameters), query, now)
