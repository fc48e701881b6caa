from uuid import UUID

from sqlalchemy import select

from floodlit.core.pagination import PageQuery, Pager
from floodlit.core.sql import VIEWER_ID
from floodlit.follows.models import VenueFollow
from floodlit.venues.models import IS_LIVE, Venue
from floodlit.venues.queries import SUMMARY_COLUMNS
from floodlit.venues.schemas import VenuePage

_FOLLOWED_VENUES = Pager(
    select(*SUMMARY_COLUMNS)
    .join_from(VenueFollow, Venue)
    .where(VenueFollow.user_id == VIEWER_ID, IS_LIVE),
    VenueFollow.created_at,
    Venue.id,
    is_descending=True,
)


def list_followed_venues(user_id: UUID, query: PageQuery) -> VenuePage:
    rows, next_cursor = _FOLLOWED_VENUES.fetch_page(query, viewer_id=user_id)
    items = [row._asdict() for row in rows]
    return VenuePage.model_validate({"items": items, "next_cursor": next_cursor})
