"""A payment for each paid spot of the seeded games, and one of each kind of refund."""

from datetime import timedelta
from uuid import UUID, uuid5

from sqlalchemy import select

from dev.fakes.payments.processor import FakePayment, get_processor
from dev.seed.accounts import get_seed_players, get_seed_user
from dev.seed.timeslots import list_seeded_timeslots
from floodlit.accounts.models import User
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.payments.models import Payment, PaymentStatus, Refund, RefundReason
from floodlit.timeslots import spots
from floodlit.timeslots.models import Attendance, AttendanceState, Timeslot

REFUNDED_PAYMENT_ID = UUID("5eed0000-0000-4000-8000-000000000001")
FAILING_REFUND_PAYMENT_ID = UUID("5eed0000-0000-4000-8000-000000000002")


def add_settled_payment(payment_id: UUID, timeslot: Timeslot, attendance: Attendance) -> Payment:
    paid_at = min(timeslot.starts_at - timedelta(days=3), get_current_time() - timedelta(days=1))
    payment = Payment(
        id=payment_id,
        attendance=attendance,
        timeslot=timeslot,
        user_id=attendance.user_id,
        amount_minor=timeslot.price_minor * attendance.spot_count,
        currency=timeslot.currency,
        spot_count=attendance.spot_count,
        status=PaymentStatus.SETTLED,
        processor_txn_id=str(payment_id),
        is_covering_spot=attendance.state is AttendanceState.GOING,
        hold_expires_at=paid_at,
        created_at=paid_at,
        settled_at=paid_at,
    )
    db.session.add(payment)
    return payment


def add_refund(payment_id: UUID, timeslots: list[Timeslot], user: User) -> Refund | None:
    """Add a booking that `user` paid for and left, unless `payment_id` exists."""
    unbooked = (each for each in timeslots if not spots.find_attendances([each], user.id))
    timeslot = next(unbooked, None)
    if timeslot is None or db.session.get(Payment, payment_id) is not None:
        return None
    payment = add_settled_payment(payment_id, timeslot, spots.build_attendance(timeslot, user.id))
    payment.is_abandoned = True
    refund = Refund(
        payment=payment,
        reason=RefundReason.LEFT,
        created_at=payment.created_at + timedelta(hours=5),
    )
    db.session.add(refund)
    return refund


def register_with_processor() -> None:
    """Make each settled payment refundable, also after the processor's Redis data was lost."""
    processor = get_processor()
    for payment in db.session.scalars(select(Payment).filter_by(status=PaymentStatus.SETTLED)):
        processor.add_payment(
            FakePayment(
                payment_id=str(payment.id),
                amount=payment.amount_minor,
                currency=payment.currency,
                status="succeeded",
            )
        )


def seed_payments() -> None:
    paid_timeslots = [timeslot for timeslot in list_seeded_timeslots() if timeslot.price_minor]
    paid_attendance_ids = set(db.session.scalars(select(Payment.attendance_id)))
    for timeslot in paid_timeslots:
        for attendance in spots.list_attendances(timeslot, AttendanceState.GOING):
            is_unpaid = attendance.id not in paid_attendance_ids
            if is_unpaid and spots.is_payment_required(timeslot, attendance.user_id):
                add_settled_payment(uuid5(attendance.id, "payment"), timeslot, attendance)

    if refund := add_refund(REFUNDED_PAYMENT_ID, paid_timeslots, get_seed_user("player")):
        refund.confirmed_at = refund.created_at
        refund.payment.status = PaymentStatus.REFUNDED
        spots.mark_refunded(refund.payment.attendance)
    if refund := add_refund(FAILING_REFUND_PAYMENT_ID, paid_timeslots, get_seed_players()[0]):
        refund.failure_count, refund.request_number = 4, 5
        refund.last_error = "The merchant balance is too low for this refund"
        refund.next_attempt_at = get_current_time() + timedelta(days=1)
    register_with_processor()
