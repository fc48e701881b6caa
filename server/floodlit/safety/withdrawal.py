"""Takes a user who is being suspended or deleted out of venue management and upcoming games."""

from sqlalchemy import delete, select

from floodlit.accounts.models import Role, User
from floodlit.bookings.locking import lock_upcoming_timeslots
from floodlit.bookings.operations import leave_timeslots, remove_interests
from floodlit.bookings.workflows import cancel_timeslots
from floodlit.core.database import db
from floodlit.notifications.kinds import NotificationKind
from floodlit.notifications.operations import batch_notifications, create_notifications
from floodlit.series.lifecycle import release_organizer_series
from floodlit.timeslots.models import Attendance, CancellationReason, Interest, Timeslot
from floodlit.timeslots.spots import expire_holds
from floodlit.venues.models import VenueManager
from floodlit.venues.queries import find_successor_ids


def withdraw_from_timeslots(user: User) -> None:
    """Pass the user's venue games to another manager, cancel their others, and leave the rest.

    The caller holds `lock_workflows` and the locks of the user and their sessions.
    """
    db.session.execute(delete(VenueManager).filter_by(user_id=user.id))
    user.role = Role.PLAYER
    release_organizer_series(user.id)

    organized_ids = select(Timeslot.id).filter_by(organizer_id=user.id)
    attended_ids = select(Attendance.timeslot_id).filter_by(user_id=user.id)
    interest_ids = select(Interest.timeslot_id).filter_by(user_id=user.id)
    # One statement locks every timeslot that will change, so the locks are taken in order of id.
    timeslots = lock_upcoming_timeslots(
        Timeslot.id.in_(organized_ids.union(attended_ids, interest_ids))
    )
    _transfer_venue_games(timeslots, user)
    cancel_timeslots(
        [timeslot for timeslot in timeslots if timeslot.organizer_id == user.id],
        CancellationReason.ORGANIZER_UNAVAILABLE,
    )
    remaining_timeslots = [timeslot for timeslot in timeslots if not timeslot.cancelled_at]
    expire_holds(remaining_timeslots)
    leave_timeslots(remaining_timeslots, user.id)
    remove_interests(remaining_timeslots, user.id)


def _transfer_venue_games(timeslots: list[Timeslot], user: User) -> None:
    """Give the user's venue games to each venue's successor, who is notified once."""
    venue_games = [
        each for each in timeslots if each.is_venue_game and each.organizer_id == user.id
    ]
    venue_names = {timeslot.venue_id: timeslot.venue.name for timeslot in venue_games}
    successor_ids = find_successor_ids(venue_names, user.id)
    for timeslot in venue_games:
        timeslot.organizer_id = successor_ids.get(timeslot.venue_id, user.id)
    with batch_notifications():
        for venue_id, successor_id in successor_ids.items():
            create_notifications(
                [successor_id],
                NotificationKind.VENUE_GAMES_TRANSFERRED,
                venue_id=venue_id,
                venue_name=venue_names[venue_id],
            )
