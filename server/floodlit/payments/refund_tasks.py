"""Takes each refund to the processor until the processor confirms it."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from floodlit.adapters.payments.gateway import (
    GatewayError,
    GatewayUnavailableError,
    RefundResult,
    RefundStatus,
)
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.jobs import periodic_task, run_batches
from floodlit.notifications.kinds import NotificationKind
from floodlit.payments import rules
from floodlit.payments.gateway import get_gateway
from floodlit.payments.locking import lock_payment
from floodlit.payments.models import Payment, PaymentStatus, Refund
from floodlit.timeslots import spots
from floodlit.timeslots.notifications import notify_about_timeslot

logger = logging.getLogger(__name__)


@periodic_task(timedelta(seconds=10))
def submit_due_refunds() -> None:
    run_batches(submit_due_refunds, _submit_next_refund)


def _submit_next_refund() -> bool:
    """Return whether to continue."""
    refund = _claim_due_refund()
    if refund is None:
        return False
    try:
        submit_refund(refund)
    except GatewayError as error:
        logger.warning("refund_id=%s was not submitted: %s", refund.id, error)
        return not isinstance(error, GatewayUnavailableError)
    return True


def submit_refund(refund: Refund) -> None:
    """Ask for the refund, or for its result if it was asked for before. Commits."""
    gateway, processor_id = get_gateway(), refund.processor_id
    db.session.commit()
    try:
        result = gateway.create_refund(refund.payment_id, processor_id)
    except GatewayError as error:
        lock_payment(refund.payment_id)
        _record_failure(refund, str(error))
        db.session.commit()
        raise
    _apply_result(refund.payment_id, processor_id, result)


def reconcile_refund(refund: Refund) -> None:
    """Read the refund's result from the processor, without asking for a refund. Commits."""
    gateway, processor_id = get_gateway(), refund.processor_id
    db.session.commit()
    if result := gateway.find_refund(processor_id):
        _apply_result(refund.payment_id, processor_id, result)


def _claim_due_refund() -> Refund | None:
    """Postpone the refund before trying it, so that it is retried even if this worker dies."""
    now = get_current_time()
    refund = db.session.scalar(
        select(Refund)
        .where(Refund.confirmed_at.is_(None), Refund.next_attempt_at <= now)
        .order_by(Refund.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
        .execution_options(populate_existing=True)
    )
    if refund:
        refund.next_attempt_at = rules.get_retry_time(refund.created_at, now)
    db.session.commit()
    return refund


def _apply_result(payment_id: UUID, processor_id: str, result: RefundResult) -> None:
    payment = lock_payment(payment_id)
    refund = payment.refund
    if refund and refund.confirmed_at is None:
        if result.status is RefundStatus.SUCCEEDED:
            _confirm_refund(payment, refund)
        elif result.status is RefundStatus.FAILED and refund.processor_id == processor_id:
            _record_failure(refund, result.error_message or "the processor failed the refund")
            refund.next_attempt_at = rules.get_refund_resubmission_time(
                refund.request_number, get_current_time()
            )
            refund.request_number += 1
    db.session.commit()


def _record_failure(refund: Refund, message: str) -> None:
    refund.failure_count += 1
    refund.last_error = message


def _confirm_refund(payment: Payment, refund: Refund) -> None:
    refund.confirmed_at = get_current_time()
    payment.status = PaymentStatus.REFUNDED
    spots.mark_refunded(payment.attendance)
    notify_about_timeslot(
        payment.timeslot,
        [payment.user_id],
        NotificationKind.REFUND_ISSUED,
        amount_minor=payment.amount_minor,
        currency=payment.currency,
    )
