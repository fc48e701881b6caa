from uuid import UUID

from sqlalchemy import select

from floodlit.accounts.models import Role, User
from floodlit.core.database import db
from floodlit.core.errors import ConflictError, NotFoundError
from floodlit.venues.models import Venue, VenueManager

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


def is_visible_to(venue: Venue, viewer: User | None) -> bool:
    if venue.is_live:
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
        raise NotFoundError("venue_not_found", f"venue_id={venue_id} does not exist")
    return venue


def get_live_venue(venue_id: UUID, viewer: User) -> Venue:
    """Return a venue that rows may be attached to.

    The row is share-locked until the commit, so a concurrent merge or rejection sees those rows.
    Call it before locking a timeslot.
    """
    venue = get_visible_venue(venue_id, viewer)
    db.session.refresh(venue, with_for_update={"read": True, "key_share": True})
    if venue.merged_into_id:
        return get_live_venue(venue.merged_into_id, viewer)
    if not venue.is_live:
        raise ConflictError("venue_not_live", f"venue_id={venue.id} has status={venue.status}")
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
