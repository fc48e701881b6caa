"""Takes a user who is being suspended or deleted out of every upcoming timeslot."""

from functools import cache, partial
from uuid import UUID

from sqlalchemy import select

from floodlit.accounts.models import User
from floodlit.bookings.workflows import cancel_timeslot, leave_future_timeslots
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.notifications.kinds import NotificationKind
from floodlit.notifications.operations import create_notifications
from floodlit.timeslots.models import ACTIVE_STATES, Attendance, CancellationReason, Timeslot
from floodlit.timeslots.spots import lock_timeslot
from floodlit.venues.models import Venue, VenueManager


def _appoint_successor(user: User, venue: Venue) -> UUID | None:
    """Notify and return the venue's longest-serving other manager, if it has an active one."""
    successor_id = db.session.scalar(
        select(VenueManager.user_id)
        .join(User, User.id == VenueManager.user_id)
        .where(VenueManager.venue_id == venue.id, User.id != user.id, User.suspended_at.is_(None))
        .order_by(VenueManager.created_at)
        .limit(1)
    )
    if successor_id:
        create_notifications(
            [successor_id],
            NotificationKind.VENUE_GAMES_TRANSFERRED,
            venue_id=venue.id,
            venue_name=venue.name,
        )
    return successor_id


def _lock_upcoming_timeslots(user: User) -> list[Timeslot]:
    """Lock what the user organizes and attends in one pass, in id order, to avoid deadlocks."""
    organized_ids = select(Timeslot.id).where(Timeslot.organizer_id == user.id)
    attended_ids = select(Attendance.timeslot_id).where(
        Attendance.user_id == user.id, Attendance.state.in_(ACTIVE_STATES)
    )
    query = select(Timeslot.id).where(
        Timeslot.id.in_(organized_ids.union(attended_ids)),
        Timeslot.starts_at > get_current_time(),
        Timeslot.cancelled_at.is_(None),
    )
    timeslot_ids = db.session.scalars(query.order_by(Timeslot.id)).all()
    return [lock_timeslot(timeslot_id) for timeslot_id in timeslot_ids]


def withdraw_from_timeslots(user: User) -> None:
    """Pass the user's venue games to another manager, cancel their others, and leave the rest."""
    get_successor_id = cache(partial(_appoint_successor, user))
    for timeslot in _lock_upcoming_timeslots(user):
        if timeslot.organizer_id != user.id:
            continue
        if timeslot.is_venue_game and (successor_id := get_successor_id(timeslot.venue)):
            timeslot.organizer_id = successor_id
        else:
            cancel_timeslot(timeslot, CancellationReason.ORGANIZER_UNAVAILABLE)
    leave_future_timeslots(user)
