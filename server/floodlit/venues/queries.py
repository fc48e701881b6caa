from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select

from floodlit.accounts.models import Role, User
from floodlit.core.database import db
from floodlit.core.errors import ConflictError, NotFoundError
from floodlit.core.sql import AnyRow, aggregate_as_json_array
from floodlit.photos.models import Photo
from floodlit.venues.models import LIVE_STATUSES, Venue, VenueManager, VenuePhoto, VenueStatus

# A Venue, or a row with its `status` and `created_by_id`.
VenueOwnership = Venue | AnyRow

# The fields of VenueSummary.
SUMMARY_COLUMNS = (
    Venue.id,
    Venue.name,
    Venue.lat,
    Venue.lng,
    Venue.status,
    Venue.surface,
    Venue.city_name,
    Venue.cover_thumbnail_url.label("thumbnail_url"),
)


class VenueNotFoundError(NotFoundError):
    def __init__(self, venue_id: UUID) -> None:
        super().__init__("venue_not_found", f"venue_id={venue_id} does not exist")


def select_photos_as_json() -> ColumnElement[Any]:
    """Return the photos of the enclosing query's Venue as a JSON array, cover first."""
    photos = (
        select(Photo.id, Photo.url, Photo.thumbnail_url)
        .join_from(VenuePhoto, Photo)
        .where(VenuePhoto.venue_id == Venue.id)
        .order_by(VenuePhoto.sort_index)
        .correlate(Venue)
    )
    return aggregate_as_json_array(photos)


def can_edit_photos(venue: VenueOwnership, viewer: User, *, is_manager: bool) -> bool:
    """Photos go live unreviewed, so a creator may change them only until the venue's review."""
    if venue.status is VenueStatus.REJECTED:
        return False
    is_pending_creator = venue.status is VenueStatus.PENDING and venue.created_by_id == viewer.id
    return is_manager or is_pending_creator or viewer.role is Role.MODERATOR


def is_visible_to(venue: VenueOwnership, viewer: User | None) -> bool:
    if venue.status in LIVE_STATUSES:
        return True
    return viewer is not None and (
        viewer.role is Role.MODERATOR or viewer.id == venue.created_by_id
    )


def get_visible_venue(venue_id: UUID, viewer: User | None) -> Venue:
    """Return the venue, or the venue that it was merged into."""
    venue = db.session.get(Venue, venue_id)
    if venue and venue.merged_into_id:
        venue = db.session.get(Venue, venue.merged_into_id)
    if venue is None or not is_visible_to(venue, viewer):
        raise VenueNotFoundError(venue_id)
    return venue


def share_lock_survivor(venue: Venue) -> Venue:
    """Return the venue, or the one that it was merged into, share-locked until the commit.

    A concurrent merge or rejection then sees the rows that this transaction attaches to it.
    """
    db.session.refresh(venue, with_for_update={"read": True})
    if venue.merged_into_id:
        return share_lock_survivor(db.session.get_one(Venue, venue.merged_into_id))
    return venue


def get_live_venue(venue_id: UUID, viewer: User) -> Venue:
    """Return a share-locked venue that rows may be attached to. Lock timeslots after it."""
    venue = share_lock_survivor(get_visible_venue(venue_id, viewer))
    if not venue.is_live:
        raise ConflictError("venue_not_live", f"venue_id={venue.id} has status={venue.status}")
    return venue


def lock_venue(venue_id: UUID) -> Venue:
    """Lock the row against edits and against `share_lock_survivor`. Merges are not followed.

    FOR UPDATE would also block the foreign key check of a booking that holds a timeslot's lock.
    """
    venue = db.session.get(
        Venue, venue_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if venue is None:
        raise VenueNotFoundError(venue_id)
    return venue


def is_venue_manager(venue_id: UUID, user_id: UUID) -> bool:
    return db.session.get(VenueManager, (venue_id, user_id)) is not None


def list_manager_ids(venue_id: UUID) -> list[UUID]:
    """Return the venue's managers, longest-serving first."""
    return list(
        db.session.scalars(
            select(VenueManager.user_id)
            .where(VenueManager.venue_id == venue_id)
            .order_by(VenueManager.created_at)
        )
    )


def find_successor_ids(venue_ids: Collection[UUID], departing_id: UUID) -> dict[UUID, UUID]:
    """Return each venue's longest-serving manager other than `departing_id`, where it has one."""
    query = (
        select(VenueManager.venue_id, VenueManager.user_id)
        .where(VenueManager.venue_id.in_(venue_ids), VenueManager.user_id != departing_id)
        .order_by(VenueManager.created_at.desc(), VenueManager.user_id)
    )
    # A later row replaces an earlier one of the same venue.
    return dict(db.session.execute(query).all())
