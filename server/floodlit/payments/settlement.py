"""Applies the processor's answer to a payment. Webhooks, polls and reconciliation all end here."""

import logging
from datetime import datetime, timedelta
from uuid import UUID

from floodlit.adapters.payments.gateway import Charge, ChargeStatus
from floodlit.blocks.queries import has_blocked
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.notifications.kinds import NotificationKind
from floodlit.payments.gateway import get_gateway
from floodlit.payments.locking import lock_payment
from floodlit.payments.models import Payment, PaymentFailure, PaymentStatus, RefundReason
from floodlit.payments.refunds import refund_payment
from floodlit.payments.rules import get_retry_time
from floodlit.timeslots import spots
from floodlit.timeslots.models import AttendanceState
from floodlit.timeslots.notifications import notify_about_timeslot
from floodlit.timeslots.rules import get_closure

logger = logging.getLogger(__name__)

# A cancellation may not stop a charge that is in 3-D Secure, so it is rechecked for this long.
CANCELLED_RECHECK_PERIOD = timedelta(hours=1)


def reconcile_payment(payment_id: UUID) -> None:
    """Read the charge from the processor and apply it. Commits; a repeat changes nothing."""
    gateway = get_gateway()
    db.session.commit()
    charge = gateway.find_charge(payment_id)
    payment = _apply_charge(payment_id, charge)
    is_form_open = charge is not None and charge.status is ChargeStatus.AWAITING_CARD
    is_form_obsolete = is_form_open and not payment.has_hold(get_current_time())
    db.session.commit()

    if is_form_obsolete:
        gateway.cancel_charge(payment_id)
        _apply_charge(payment_id, gateway.find_charge(payment_id))
        db.session.commit()


def _apply_charge(payment_id: UUID, charge: Charge | None) -> Payment:
    payment = lock_payment(payment_id)
    if payment.settled_at:
        return payment

    now = payment.checked_at = get_current_time()
    if charge is None:
        # The call that creates the charge failed, or is still under way.
        if not payment.has_hold(now):
            _fail_payment(payment, PaymentFailure.CANCELLED, now)
    elif charge.status is ChargeStatus.SETTLED:
        _settle_payment(payment, charge, now)
    elif charge.status is ChargeStatus.DECLINED:
        _fail_payment(payment, PaymentFailure.DECLINED, now)
    elif charge.status is ChargeStatus.CANCELLED:
        _fail_payment(payment, PaymentFailure.CANCELLED, now)
    elif payment.status is PaymentStatus.PENDING:
        payment.is_processing = charge.status is ChargeStatus.PROCESSING
    return payment


def _fail_payment(payment: Payment, failure: PaymentFailure, now: datetime) -> None:
    payment.status, payment.failure, payment.is_processing = PaymentStatus.FAILED, failure, False
    is_final = (
        failure is PaymentFailure.DECLINED
        or now > payment.hold_expires_at + CANCELLED_RECHECK_PERIOD
    )
    payment.next_check_at = None if is_final else get_retry_time(payment.created_at, now)


def _settle_payment(payment: Payment, charge: Charge, now: datetime) -> None:
    refund_reason = _get_refund_reason(payment, charge, now)
    payment.status, payment.failure, payment.is_processing = PaymentStatus.SETTLED, None, False
    payment.settled_at, payment.next_check_at = now, None
    payment.processor_txn_id = charge.transaction_id
    # The record follows what was charged, which is also what a refund returns.
    payment.amount_minor, payment.currency = charge.amount_minor, charge.currency
    if refund_reason:
        logger.info("payment_id=%s settled without a spot: reason=%s", payment.id, refund_reason)
        refund_payment(payment, refund_reason)
        return

    payment.is_covering_spot = True
    spots.take_spot(payment.timeslot, payment.attendance)
    notify_about_timeslot(
        payment.timeslot,
        [payment.user_id],
        NotificationKind.PAYMENT_RECEIPT,
        amount_minor=payment.amount_minor,
        currency=payment.currency,
    )


def _get_refund_reason(payment: Payment, charge: Charge, now: datetime) -> RefundReason | None:
    """Return why the settled charge cannot seat its payer, or None if it can."""
    if (charge.amount_minor, charge.currency) != (payment.amount_minor, payment.currency):
        return RefundReason.WRONG_AMOUNT
    if payment.timeslot.cancelled_at:
        return RefundReason.CANCELLED
    if payment.attendance.state is AttendanceState.GOING:
        return RefundReason.DUPLICATE
    return None if _can_take_spot(payment, now) else RefundReason.LATE


def _can_take_spot(payment: Payment, now: datetime) -> bool:
    timeslot, attendance = payment.timeslot, payment.attendance
    is_same_booking = (
        not payment.is_abandoned
        and payment.spot_count == attendance.spot_count
        and payment.currency == timeslot.currency
        and spots.is_payment_required(timeslot, payment.user_id)
    )
    is_player_eligible = not (
        attendance.user.deleted_at
        or attendance.user.suspended_at
        or attendance.is_removed
        or (timeslot.organizer_id and has_blocked(timeslot.organizer_id, payment.user_id))
    )
    is_spot_available = get_closure(timeslot, now) is None and spots.has_room(timeslot, attendance)
    return is_same_booking and is_player_eligible and is_spot_available
