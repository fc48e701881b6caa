from uuid import UUID

from sqlalchemy import select

from floodlit.core.database import db
from floodlit.core.pagination import PageQuery, limit_to_page, split_page
from floodlit.follows.models import VenueFollow
from floodlit.venues.models import IS_LIVE, Venue
from floodlit.venues.queries import SUMMARY_COLUMNS
from floodlit.venues.schemas import VenuePage


def list_followed_venues(user_id: UUID, query: PageQuery) -> VenuePage:
    statement = (
        select(*SUMMARY_COLUMNS, VenueFollow.created_at)
        .join_from(VenueFollow, Venue)
        .where(VenueFollow.user_id == user_id, IS_LIVE)
    )
    page_statement = limit_to_page(
        statement, query, VenueFollow.created_at, Venue.id, is_descending=True
    )
    rows = db.session.execute(page_statement).all()
    page_rows, next_cursor = split_page(rows, query, lambda row: (row.created_at, row.id))
    return VenuePage.model_validate({"items": page_rows, "next_cursor": next_cursor})
