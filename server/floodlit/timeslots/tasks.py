from datetime import timedelta

from sqlalchemy import select

from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.jobs import periodic_task
from floodlit.timeslots.models import Attendance
from floodlit.timeslots.spots import lock_timeslot


@periodic_task(timedelta(seconds=15))
def release_expired_holds() -> None:
    """Offer the spots of expired holds to the waitlist, without waiting for the next request."""
    query = select(Attendance.timeslot_id).where(Attendance.hold_expires_at <= get_current_time())
    for timeslot_id in db.session.scalars(query.distinct()).all():
        lock_timeslot(timeslot_id)
        db.session.commit()
