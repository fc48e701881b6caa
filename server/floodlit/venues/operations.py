from dataclasses import asdict
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from floodlit.accounts.models import User
from floodlit.cities.localities import find_locality
from floodlit.core.database import db
from floodlit.core.errors import ConflictError, ForbiddenError
from floodlit.venues import gallery
from floodlit.venues.models import Venue, VenueClaim, VenueReport, VenueStatus
from floodlit.venues.queries import (
    can_edit_photos,
    get_live_venue,
    get_visible_venue,
    is_venue_manager,
    lock_venue,
)
from floodlit.venues.schemas import VenueCreation, VenueReportCreation


def create_venue(creation: VenueCreation, creator: User) -> Venue:
    venue = Venue(
        **creation.model_dump(by_alias=False, exclude={"photo_ids"}),
        **asdict(find_locality(creation.lat, creation.lng)),
        status=VenueStatus.PENDING,
        created_by_id=creator.id,
    )
    db.session.add(venue)
    db.session.flush()
    gallery.add_photos(venue, creation.photo_ids, creator)
    return venue


def lock_venue_for_photo_edit(venue_id: UUID, user: User) -> Venue:
    venue = lock_venue(get_visible_venue(venue_id, user).id)
    if not can_edit_photos(venue, user, is_manager=is_venue_manager(venue.id, user.id)):
        raise ForbiddenError(
            "forbidden", f"user_id={user.id} may not edit the photos of venue_id={venue.id}"
        )
    return venue


def report_venue(venue_id: UUID, report: VenueReportCreation, reporter: User) -> None:
    venue = get_live_venue(venue_id, reporter)
    db.session.add(
        VenueReport(
            venue_id=venue.id, user_id=reporter.id, category=report.category, reason=report.reason
        )
    )


def claim_venue(venue_id: UUID, message: str, claimant: User) -> None:
    """Ask to manage the venue. Asking again replaces the message and keeps the queue position."""
    venue = get_live_venue(venue_id, claimant)
    if is_venue_manager(venue.id, claimant.id):
        raise ConflictError(
            "already_manager", f"user_id={claimant.id} already manages venue_id={venue.id}"
        )
    db.session.execute(
        insert(VenueClaim)
        .values(venue_id=venue.id, user_id=claimant.id, message=message)
        .on_conflict_do_update(index_elements=["venue_id", "user_id"], set_={"message": message})
    )


def delete_claims(user_id: UUID) -> None:
    db.session.execute(delete(VenueClaim).filter_by(user_id=user_id))
