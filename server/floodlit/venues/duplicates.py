"""The rule for two venues being the same place, and the nearby suggestions built on it."""

from sqlalchemy import ColumnElement, Float, SQLColumnExpression, Text, bindparam, func, select

from floodlit.accounts.models import User
from floodlit.core.database import db
from floodlit.core.geography import make_point
from floodlit.core.text import normalize_search_text
from floodlit.venues.models import IS_LIVE, IS_PENDING, Venue
from floodlit.venues.queries import SUMMARY_COLUMNS
from floodlit.venues.schemas import NearbyVenue, NearbyVenuesQuery

DUPLICATE_RADIUS_METERS = 100
SUGGESTION_RADIUS_METERS = 400
SUGGESTION_COUNT = 5
# "Haggerston pitch" and "Haggerston Park" score 0.57; "Hyde Park" and "Mile Park" 0.33.
MIN_NAME_SIMILARITY = 0.4
MIN_CONTAINED_LENGTH = 3


def build_similar_name_condition(
    first_name: SQLColumnExpression[str], second_name: SQLColumnExpression[str]
) -> ColumnElement[bool]:
    """Whether two normalized names have similar trigrams, or one contains the other."""
    is_contained = (func.strpos(first_name, second_name) > 0) | (
        func.strpos(second_name, first_name) > 0
    )
    shorter_length = func.least(func.length(first_name), func.length(second_name))
    return (func.similarity(first_name, second_name) >= MIN_NAME_SIMILARITY) | (
        is_contained & (shorter_length >= MIN_CONTAINED_LENGTH)
    )


def build_duplicate_condition(
    venue: type[Venue], location: SQLColumnExpression[object], name: SQLColumnExpression[str]
) -> ColumnElement[bool]:
    """Whether `venue`, which may be an alias, duplicates a place with this normalized name."""
    return (
        ~venue.is_name_generated
        & func.ST_DWithin(venue.location, location, DUPLICATE_RADIUS_METERS)
        & build_similar_name_condition(venue.normalized_name, name)
    )


_POINT = make_point(bindparam("lat", type_=Float), bindparam("lng", type_=Float))
_DISTANCE = func.ST_Distance(Venue.location, _POINT)
_IS_DUPLICATE = (
    IS_LIVE & build_duplicate_condition(Venue, _POINT, bindparam("name", type_=Text))
).label("is_duplicate")
_NEARBY_STATEMENT = (
    select(*SUMMARY_COLUMNS, func.round(_DISTANCE).label("distance_meters"), _IS_DUPLICATE)
    .where(
        func.ST_DWithin(Venue.location, _POINT, SUGGESTION_RADIUS_METERS, False),
        IS_LIVE | (IS_PENDING & (Venue.created_by_id == bindparam("viewer_id"))),
    )
    .order_by(_IS_DUPLICATE.desc(), _DISTANCE)
    .limit(SUGGESTION_COUNT)
)


def list_nearby_venues(query: NearbyVenuesQuery, viewer: User) -> list[NearbyVenue]:
    """Return likely duplicates first, then the nearest venues, with the viewer's pending ones."""
    parameters = {
        "lat": query.lat,
        "lng": query.lng,
        "name": normalize_search_text(query.name),
        "viewer_id": viewer.id,
    }
    rows = db.session.execute(_NEARBY_STATEMENT, parameters)
    return [NearbyVenue.model_validate(row) for row in rows]
