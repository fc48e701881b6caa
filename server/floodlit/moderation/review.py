"""Editing, approving and rejecting a venue, and resolving reports about it."""

from dataclasses import asdict
from uuid import UUID

from sqlalchemy import delete, update

from floodlit.accounts.models import User
from floodlit.bookings.locking import lock_upcoming_timeslots
from floodlit.bookings.workflows import cancel_timeslots
from floodlit.cities.localities import find_locality
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.errors import ConflictError, NotFoundError
from floodlit.core.locks import lock_workflows
from floodlit.moderation.decisions import lock_undecided_venue, notify_about_venue, record_action
from floodlit.moderation.managers import delete_managers
from floodlit.moderation.models import VenueActionKind
from floodlit.moderation.schemas import VenueEdit, VenueRejection
from floodlit.notifications.kinds import NotificationKind
from floodlit.series.lifecycle import end_venue_series
from floodlit.timeslots.models import CancellationReason, Timeslot
from floodlit.venues import gallery
from floodlit.venues.models import VenueClaim, VenuePhoto, VenueReport, VenueStatus


def edit_venue(venue_id: UUID, edit: VenueEdit, moderator: User) -> None:
    venue = lock_undecided_venue(venue_id)
    changes = edit.model_dump(by_alias=False, exclude_none=True)
    position = (changes.get("lat", venue.lat), changes.get("lng", venue.lng))
    if position != (venue.lat, venue.lng):
        locality = find_locality(*position)
        # Within one zone, an earlier correction of the currency still holds.
        is_same_zone = locality.time_zone == find_locality(venue.lat, venue.lng).time_zone
        changes = (
            {"city_name": locality.city_name} if is_same_zone else asdict(locality)
        ) | changes
    if changes.get("name", venue.name) != venue.name:
        venue.is_name_generated = False
    for column, value in changes.items():
        setattr(venue, column, value)
    record_action(venue.id, moderator, VenueActionKind.EDITED)


def remove_photo(venue_id: UUID, photo_id: UUID, moderator: User) -> None:
    venue = lock_undecided_venue(venue_id)
    gallery.remove_photos(venue, VenuePhoto.photo_id == photo_id)
    record_action(venue.id, moderator, VenueActionKind.PHOTO_REMOVED)


def approve_venue(venue_id: UUID, moderator: User) -> None:
    venue = lock_undecided_venue(venue_id, VenueStatus.PENDING)
    venue.status = VenueStatus.APPROVED
    record_action(venue.id, moderator, VenueActionKind.APPROVED)
    notify_about_venue(venue, [venue.created_by_id], NotificationKind.VENUE_APPROVED)


def reject_venue(venue_id: UUID, rejection: VenueRejection, moderator: User) -> None:
    """Take the venue off the map, and cancel and refund its future games."""
    venue = lock_undecided_venue(venue_id, rejection.expected_status)
    end_venue_series(venue.id)
    timeslots = lock_upcoming_timeslots(Timeslot.venue_id == venue.id)
    cancel_timeslots(timeslots, CancellationReason.VENUE_REMOVED)

    manager_ids = delete_managers(venue)
    gallery.remove_photos(venue)
    db.session.execute(delete(VenueClaim).filter_by(venue_id=venue.id))
    db.session.execute(
        update(VenueReport)
        .filter_by(venue_id=venue.id, resolved_at=None)
        .values(resolved_at=get_current_time())
    )
    venue.status = VenueStatus.REJECTED
    venue.rejection_reason = rejection.reason
    record_action(venue.id, moderator, VenueActionKind.REJECTED, note=rejection.reason)
    recipient_ids = [venue.created_by_id, *manager_ids]
    notify_about_venue(venue, recipient_ids, NotificationKind.VENUE_REJECTED, rejection.reason)


def resolve_report(report_id: UUID, moderator: User) -> None:
    lock_workflows()
    report = db.session.get(VenueReport, report_id)
    if report is None:
        raise NotFoundError("not_found", f"report_id={report_id} does not exist")
    if report.resolved_at:
        raise ConflictError("report_already_resolved", f"report_id={report_id} is resolved")
    report.resolved_at = get_current_time()
    record_action(
        report.venue_id, moderator, VenueActionKind.REPORT_RESOLVED, note=report.reason or None
    )
