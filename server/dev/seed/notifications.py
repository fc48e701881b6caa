"""Fills the player's inbox with one of each common kind."""

from datetime import timedelta

from sqlalchemy import select, update

from dev.seed.accounts import get_seed_user
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.notifications.kinds import NotificationKind
from floodlit.notifications.models import Notification
from floodlit.timeslots.models import Attendance, AttendanceState, Timeslot
from floodlit.timeslots.notifications import notify_about_timeslot

AGES_BY_KIND = {
    NotificationKind.WAITLIST_PROMOTED: timedelta(minutes=12),
    NotificationKind.GAME_CHANGED: timedelta(hours=3),
    NotificationKind.GAME_CONFIRMED: timedelta(days=1),
    NotificationKind.FOLLOWED_VENUE_GAME: timedelta(days=3),
}


def seed_notifications() -> None:
    now = get_current_time()
    player = get_seed_user("player")
    timeslots = db.session.scalars(
        select(Timeslot)
        .join(Attendance)
        .where(Attendance.user_id == player.id, Attendance.state == AttendanceState.GOING)
        .where(Timeslot.starts_at > now, Timeslot.cancelled_at.is_(None))
        .order_by(Timeslot.starts_at)
    ).all()
    for (kind, age), timeslot in zip(AGES_BY_KIND.items(), timeslots, strict=False):
        key = f"seed:{kind}"
        notify_about_timeslot(timeslot, [player.id], kind, deduplication_key=key)
        db.session.execute(
            update(Notification)
            .where(Notification.deduplication_key == key, Notification.created_at >= now)
            .values(created_at=now - age, read_at=now if age.days else None)
        )
