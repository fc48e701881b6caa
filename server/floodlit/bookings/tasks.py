from datetime import timedelta

from sqlalchemy import select

from floodlit.bookings.workflows import decide_minimum
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.jobs import periodic_task
from floodlit.notifications.kinds import NotificationKind
from floodlit.timeslots import spots
from floodlit.timeslots.models import AttendanceState, Timeslot
from floodlit.timeslots.notifications import notify_about_timeslot

REMINDER_LEAD_TIME = timedelta(hours=2)


@periodic_task(timedelta(seconds=30))
def decide_due_minimums() -> None:
    query = select(Timeslot.id).where(
        Timeslot.min_players_deadline <= get_current_time(),
        Timeslot.confirmed_at.is_(None),
        Timeslot.cancelled_at.is_(None),
    )
    for timeslot_id in db.session.scalars(query).all():
        decide_minimum(spots.lock_timeslot(timeslot_id))
        db.session.commit()


@periodic_task(timedelta(minutes=1))
def send_reminders() -> None:
    now = get_current_time()
    query = select(Timeslot.id).where(
        Timeslot.starts_at.between(now, now + REMINDER_LEAD_TIME),
        Timeslot.reminded_at.is_(None),
        Timeslot.cancelled_at.is_(None),
        Timeslot.going_count > 0,
    )
    for timeslot_id in db.session.scalars(query).all():
        timeslot = spots.lock_timeslot(timeslot_id)
        is_still_due = timeslot.starts_at <= now + REMINDER_LEAD_TIME
        if is_still_due and not timeslot.reminded_at and not timeslot.cancelled_at:
            timeslot.reminded_at = now
            attendances = spots.list_attendances(timeslot, AttendanceState.GOING)
            user_ids = [attendance.user_id for attendance in attendances]
            notify_about_timeslot(timeslot, user_ids, NotificationKind.GAME_REMINDER)
        db.session.commit()
