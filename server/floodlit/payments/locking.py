from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from floodlit.core.database import db
from floodlit.payments.models import Payment
from floodlit.timeslots.models import Attendance
from floodlit.timeslots.spots import lock_timeslot


def lock_payment(payment_id: UUID) -> Payment:
    """Take the timeslot's lock, which guards its payments and refunds, and read the payment."""
    lock_timeslot(db.session.get_one(Payment, payment_id).timeslot_id)
    query = (
        select(Payment)
        .where(Payment.id == payment_id)
        .options(joinedload(Payment.attendance).joinedload(Attendance.user))
        .options(joinedload(Payment.refund))
        .execution_options(populate_existing=True)
    )
    return db.session.scalars(query).one()
