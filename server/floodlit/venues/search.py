"""Finding live venues by name."""

from functools import cache

from sqlalchemy import Float, bindparam, func, null, select

from floodlit.core.geography import make_point
from floodlit.core.sql import AnySelect, build_word_patterns, fetch_rows
from floodlit.venues.models import IS_LIVE, Venue
from floodlit.venues.queries import SUMMARY_COLUMNS
from floodlit.venues.schemas import VenueSearchQuery, VenueSearchResult

RESULT_COUNT = 20


@cache
def _build_statement(word_count: int, *, has_origin: bool) -> AnySelect:
    matches = (Venue.normalized_name.like(bindparam(f"word_{i}")) for i in range(word_count))
    statement = select(*SUMMARY_COLUMNS).where(IS_LIVE, *matches).limit(RESULT_COUNT)
    if not has_origin:
        return statement.add_columns(null().label("distance_meters"))
    origin = make_point(bindparam("lat", type_=Float), bindparam("lng", type_=Float))
    distance = Venue.location.op("<->", return_type=Float)(origin)
    return statement.add_columns(func.round(distance).label("distance_meters")).order_by(distance)


def search_venues(query: VenueSearchQuery) -> list[VenueSearchResult]:
    """Return venues whose name contains every word of the query, nearest first."""
    patterns = build_word_patterns(query.query)
    words = {f"word_{index}": pattern for index, pattern in enumerate(patterns)}
    has_origin = query.lat is not None and query.lng is not None
    rows = fetch_rows(
        _build_statement(len(words), has_origin=has_origin),
        {"lat": query.lat, "lng": query.lng, **words},
    )
    return [VenueSearchResult.model_validate(row._asdict()) for row in rows]
