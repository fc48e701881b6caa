"""Finding live venues by name."""

from datetime import date
from functools import cache, lru_cache

from sqlalchemy import Float, bindparam, func, null, select

from floodlit.core.clock import get_current_time
from floodlit.core.geography import make_point
from floodlit.core.sql import AnySelect, build_word_patterns, fetch_rows
from floodlit.core.text import normalize_search_text
from floodlit.venues.models import IS_LIVE, Venue
from floodlit.venues.queries import SUMMARY_COLUMNS
from floodlit.venues.schemas import VenueSearchQuery, VenueSearchResult

RESULT_COUNT = 20
# Ids are random, so these are a fair sample.
_NAME_SAMPLE_QUERY = select(Venue.normalized_name).order_by(Venue.id).limit(300)


@lru_cache(maxsize=1)
def _load_name_sample(_day: date) -> str:
    """`_day` renews the cache. The sample affects speed, and never the results."""
    return " ".join(name for (name,) in fetch_rows(_NAME_SAMPLE_QUERY, {}))


def _sort_rarest_first(query: str) -> str:
    """The trigram index intersects words in order, which is slow if a common one comes first."""
    sample = _load_name_sample(get_current_time().date())
    return " ".join(sorted(normalize_search_text(query).split(), key=sample.count))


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
    patterns = build_word_patterns(_sort_rarest_first(query.query))
    words = {f"word_{index}": pattern for index, pattern in enumerate(patterns)}
    has_origin = query.lat is not None and query.lng is not None
    rows = fetch_rows(
        _build_statement(len(words), has_origin=has_origin),
        {"lat": query.lat, "lng": query.lng, **words},
    )
    return [VenueSearchResult.model_validate(row._asdict()) for row in rows]
