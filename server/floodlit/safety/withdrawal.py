"""Takes a user who is being suspended or deleted out of venue management and upcoming games."""

from functools import cache
from uuid import UUID

from sqlalchemy import delete, select

from floodlit.accounts.models import Role, User
from floodlit.bookings.workflows import cancel_timeslot, leave_future_timeslots
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.notifications.kinds import NotificationKind
from floodlit.notifications.operations import create_notifications
from floodlit.series.lifecycle import release_organizer_series
from floodlit.timeslots.models import Attendance, CancellationReason, Interest, Timeslot
from floodlit.timeslots.spots import lock_timeslot
from floodlit.venues.models import Venue, VenueManager
from floodlit.venues.queries import list_manager_ids


def _appoint_successor(venue: Venue) -> UUID | None:
    """Notify and return the venue's longest-serving manager, if one is left."""
    successor_ids = list_manager_ids(venue.id)[:1]
    create_notifications(
        successor_ids,
        NotificationKind.VENUE_GAMES_TRANSFERRED,
        venue_id=venue.id,
        venue_name=venue.name,
    )
    return next(iter(successor_ids), None)


def _lock_upcoming_timeslots(user: User) -> list[Timeslot]:
    """Lock every timeslot that will change in one pass, in id order, to avoid deadlocks."""
    organized_ids = select(Timeslot.id).where(Timeslot.organizer_id == user.id)
    attended_ids = select(Attendance.timeslot_id).where(Attendance.user_id == user.id)
    starred_ids = select(Interest.timeslot_id).where(Interest.user_id == user.id)
    query = select(Timeslot.id).where(
        Timeslot.id.in_(organized_ids.union(attended_ids, starred_ids)),
        Timeslot.starts_at > get_current_time(),
        Timeslot.cancelled_at.is_(None),
    )
    timeslot_ids = db.session.scalars(query.order_by(Timeslot.id)).all()
    return [lock_timeslot(timeslot_id) for timeslot_id in timeslot_ids]


def withdraw_from_timeslots(user: User) -> None:
    """Pass the user's venue games to another manager, cancel their others, and leave the rest."""
    db.session.execute(delete(VenueManager).filter_by(user_id=user.id))
    user.role = Role.PLAYER
    release_organizer_series(user.id)
    get_successor_id = cache(_appoint_successor)
    for timeslot in _lock_upcoming_timeslots(user):
        if timeslot.organizer_id != user.id:
            continue
        if timeslot.is_venue_game and (successor_id := get_successor_id(timeslot.venue)):
            timeslot.organizer_id = successor_id
        else:
            cancel_timeslot(timeslot, CancellationReason.ORGANIZER_UNAVAILABLE)
    leave_future_timeslots(user)
