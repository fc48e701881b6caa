"""Which payments are refunded. Each function needs the timeslot's lock; the caller commits."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import ColumnElement, SQLColumnExpression, case, exists, select, update
from sqlalchemy.orm import joinedload

from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.jobs import enqueue_after_commit
from floodlit.payments.models import Payment, PaymentStatus, Refund, RefundReason
from floodlit.payments.refund_tasks import submit_due_refunds
from floodlit.payments.rules import get_refund_deadline
from floodlit.timeslots.models import Attendance, Timeslot

# Money that the operator has received and does not owe back.
IS_TAKING: ColumnElement[bool] = (Payment.status == PaymentStatus.SETTLED) & ~exists().where(
    Refund.payment_id == Payment.id
).correlate(Payment)


def refund_payments(payments: list[Payment], reason: RefundReason) -> None:
    """Record that settled payments are owed back. The processor is asked after the commit."""
    for payment in payments:
        payment.is_covering_spot = False
        db.session.add(Refund(payment=payment, reason=reason))
    if payments:
        enqueue_after_commit(submit_due_refunds)


def refund_payment(payment: Payment, reason: RefundReason) -> None:
    refund_payments([payment], reason)


def refund_timeslots(timeslots: Sequence[Timeslot]) -> None:
    """Refund everyone who paid, including those who left too late for a refund."""
    takings = _list_payments(_build_timeslot_condition(timeslots), IS_TAKING)
    refund_payments(takings, RefundReason.CANCELLED)


def close_payments(attendances: Sequence[Attendance], reason: RefundReason) -> None:
    """End the bookings' payments. A player who leaves after the deadline forfeits theirs."""
    attendance_ids = [each.id for each in attendances if each.timeslot.price_minor]
    if not attendance_ids:
        return
    now = get_current_time()
    is_open = Payment.attendance_id.in_(attendance_ids) & ~Payment.is_abandoned
    covering_payments = _list_payments(is_open, Payment.is_covering_spot)
    check_time = case((Payment.status == PaymentStatus.PENDING, now), else_=Payment.next_check_at)
    db.session.execute(
        update(Payment)
        .where(is_open)
        .values(is_abandoned=True, is_covering_spot=False, next_check_at=check_time)
    )
    if reason is RefundReason.LEFT:
        covering_payments = [each for each in covering_payments if now < _get_deadline(each)]
    refund_payments(covering_payments, reason)


def has_payers(timeslot: Timeslot) -> bool:
    """Whether any current spot is paid for."""
    condition = exists().where(Payment.timeslot_id == timeslot.id, Payment.is_covering_spot)
    return bool(db.session.scalar(select(condition)))


def extend_refund_deadlines(timeslots: Sequence[Timeslot]) -> None:
    """After a change of time or venue, let those who paid before it leave with a refund."""
    db.session.execute(
        update(Payment).where(_build_timeslot_condition(timeslots)).values(is_timeslot_moved=True)
    )


def _get_deadline(payment: Payment) -> datetime:
    starts_at = payment.timeslot.starts_at
    return get_refund_deadline(starts_at, is_timeslot_moved=payment.is_timeslot_moved)


def _list_payments(*conditions: SQLColumnExpression[bool]) -> list[Payment]:
    query = select(Payment).where(*conditions).options(joinedload(Payment.refund))
    return list(db.session.scalars(query.execution_options(populate_existing=True)))


def _build_timeslot_condition(timeslots: Sequence[Timeslot]) -> ColumnElement[bool]:
    return Payment.timeslot_id.in_([timeslot.id for timeslot in timeslots])
