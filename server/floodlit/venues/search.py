"""Finding live venues by name."""

from sqlalchemy import Float, func, null, select

from floodlit.core.database import db
from floodlit.core.geography import make_point
from floodlit.core.text import normalize_search_text
from floodlit.venues.models import IS_LIVE, Venue
from floodlit.venues.queries import SUMMARY_COLUMNS
from floodlit.venues.schemas import VenueSearchQuery, VenueSearchResult

RESULT_COUNT = 20


def search_venues(query: VenueSearchQuery) -> list[VenueSearchResult]:
    """Return venues whose name contains every word of the query, nearest first."""
    statement = select(*SUMMARY_COLUMNS).where(IS_LIVE).limit(RESULT_COUNT)
    for word in normalize_search_text(query.query).split():
        statement = statement.where(Venue.normalized_name.contains(word, autoescape=True))

    if query.lat is None or query.lng is None:
        statement = statement.add_columns(null().label("distance_meters"))
    else:
        distance = Venue.location.op("<->", return_type=Float)(make_point(query.lat, query.lng))
        statement = statement.add_columns(func.round(distance).label("distance_meters"))
        statement = statement.order_by(distance)
    return [VenueSearchResult.model_validate(row) for row in db.session.execute(statement)]
