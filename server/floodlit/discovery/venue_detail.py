from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, bindparam, exists, func, select
from sqlalchemy.orm import aliased

from floodlit.accounts.models import Role, User
from floodlit.core.database import db
from floodlit.core.money import get_currency_decimals
from floodlit.core.settings import get_settings
from floodlit.follows.models import VenueFollow
from floodlit.venues.models import LIVE_STATUSES, Venue, VenueClaim, VenueManager
from floodlit.venues.queries import (
    SUMMARY_COLUMNS,
    VenueNotFoundError,
    can_edit_photos,
    is_visible_to,
    select_photos_as_json,
)
from floodlit.venues.schemas import VenueDetail

_RequestedVenue = aliased(Venue)


def _has_viewer_row(model: type[VenueManager | VenueFollow | VenueClaim]) -> ColumnElement[bool]:
    return exists().where(model.venue_id == Venue.id, model.user_id == bindparam("viewer_id"))


_DETAIL_STATEMENT = (
    select(
        *SUMMARY_COLUMNS,
        Venue.lit,
        Venue.paid,
        Venue.time_zone,
        Venue.currency,
        Venue.is_imported,
        Venue.credit,
        Venue.rejection_reason,
        Venue.created_by_id,
        select_photos_as_json().label("photos"),
        _has_viewer_row(VenueManager).label("is_manager"),
        _has_viewer_row(VenueFollow).label("is_following"),
        _has_viewer_row(VenueClaim).label("has_open_claim"),
    )
    .join_from(
        _RequestedVenue,
        Venue,
        Venue.id == func.coalesce(_RequestedVenue.merged_into_id, _RequestedVenue.id),
    )
    .where(_RequestedVenue.id == bindparam("venue_id", type_=Uuid()))
)


def get_venue_detail(venue_id: UUID, viewer: User) -> VenueDetail:
    """Return the venue, or the venue that it was merged into."""
    row = db.session.execute(
        _DETAIL_STATEMENT, {"venue_id": venue_id, "viewer_id": viewer.id}
    ).first()
    if row is None or not is_visible_to(row, viewer):
        raise VenueNotFoundError(venue_id)
    viewer_fields = {
        "is_manager": row.is_manager,
        "is_following": row.is_following,
        "has_open_claim": row.has_open_claim,
        "can_create_timeslot": row.status in LIVE_STATUSES,
        "can_edit_photos": can_edit_photos(row, viewer, is_manager=row.is_manager),
        "can_moderate": viewer.role is Role.MODERATOR,
    }
    return VenueDetail.model_validate(
        row._asdict()
        | {
            "currency_decimals": get_currency_decimals(row.currency),
            "share_url": f"{get_settings().public_url}/venues/{row.id}",
            "viewer": viewer_fields,
        }
    )
