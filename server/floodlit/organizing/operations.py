"""An organizer's actions on one timeslot. The caller commits."""

from datetime import datetime
from uuid import UUID

from floodlit.accounts.models import User
from floodlit.bookings import workflows
from floodlit.core.database import db
from floodlit.core.errors import ConflictError
from floodlit.follows.operations import notify_followers
from floodlit.notifications.kinds import NotificationKind
from floodlit.organizing import validation
from floodlit.organizing.editing import TimeslotEdit, apply_edits
from floodlit.organizing.pricing import is_verified_manager, require_price_allowed
from floodlit.organizing.schemas import TimeslotCreation, TimeslotTimes, TimeslotUpdate
from floodlit.timeslots import spots
from floodlit.timeslots.models import CancellationReason, Timeslot
from floodlit.timeslots.permissions import require_manager, require_open
from floodlit.venues.queries import get_live_venue


def create_timeslot(creation: TimeslotCreation, organizer: User) -> Timeslot:
    venue = get_live_venue(creation.venue_id, organizer)
    start, end = _parse_times(creation, venue.time_zone)
    start, end = validation.require_time("start", start), validation.require_time("end", end)
    settings = creation.get_settings(venue.currency)
    lead_time = validation.to_lead_time(creation.min_players_lead_minutes)
    deadline = start - lead_time if creation.min_players and lead_time else None

    validation.validate_times(start, end)
    validation.validate_settings(settings, lead_time)
    validation.validate_deadline(deadline)
    require_price_allowed(creation.price_minor, creation.kind, venue, organizer.id)

    timeslot = Timeslot(
        venue=venue,
        organizer_id=organizer.id,
        is_venue_game=is_verified_manager(venue, organizer.id),
        starts_at=start,
        ends_at=end,
        min_players_deadline=deadline,
        **settings,
    )
    db.session.add(timeslot)
    db.session.flush()
    if creation.is_organizer_playing:
        spots.take_spot(timeslot, spots.build_attendance(timeslot, organizer.id))
    notify_followers(timeslot, NotificationKind.FOLLOWED_VENUE_GAME)
    return timeslot


def update_timeslot(timeslot_id: UUID, update: TimeslotUpdate, user: User) -> None:
    new_venue = get_live_venue(update.venue_id, user) if update.venue_id else None
    timeslot = _lock_managed_timeslot(timeslot_id, user)
    require_open(timeslot)
    venue = new_venue or timeslot.venue
    start, end = _parse_times(update, venue.time_zone)
    start = start or timeslot.starts_at
    end = end or start + (timeslot.ends_at - timeslot.starts_at)
    apply_edits([TimeslotEdit(timeslot, update.get_changes(), venue, start, end)])


def cancel_timeslot(timeslot_id: UUID, user: User) -> None:
    timeslot = _lock_managed_timeslot(timeslot_id, user)
    workflows.cancel_timeslot(timeslot, CancellationReason.ORGANIZER)


def remove_attendee(timeslot_id: UUID, attendee_id: UUID, user: User) -> None:
    timeslot = _lock_managed_timeslot(timeslot_id, user)
    if attendee_id in (timeslot.organizer_id, user.id):
        raise ConflictError(
            "organizer_not_removable", f"user_id={attendee_id} manages timeslot_id={timeslot_id}"
        )
    workflows.remove_attendee([timeslot], attendee_id)


def _lock_managed_timeslot(timeslot_id: UUID, user: User) -> Timeslot:
    timeslot = spots.lock_timeslot(timeslot_id)
    require_manager(timeslot, user.id)
    return timeslot


def _parse_times(times: TimeslotTimes, time_zone: str) -> tuple[datetime | None, datetime | None]:
    """Return the start and the end, each from its local time or else from its instant."""
    return (
        validation.parse_local_time("start", times.local_start, time_zone) or times.start,
        validation.parse_local_time("end", times.local_end, time_zone) or times.end,
    )
