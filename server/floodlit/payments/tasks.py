import logging
from datetime import timedelta

from sqlalchemy import select

from floodlit.adapters.payments.gateway import GatewayError, GatewayUnavailableError
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.jobs import periodic_task, run_batches
from floodlit.payments.models import Payment
from floodlit.payments.rules import get_retry_time
from floodlit.payments.settlement import reconcile_payment

logger = logging.getLogger(__name__)


@periodic_task(timedelta(seconds=10))
def reconcile_due_payments() -> None:
    """Resolve payments whose webhook was lost, and close the forms of holds that have ended."""
    run_batches(reconcile_due_payments, _reconcile_next_payment)


def _reconcile_next_payment() -> bool:
    """Return whether to continue."""
    payment = _claim_due_payment()
    if payment is None:
        return False
    try:
        reconcile_payment(payment.id)
    except GatewayError as error:
        logger.warning("payment_id=%s was not reconciled: %s", payment.id, error)
        return not isinstance(error, GatewayUnavailableError)
    return True


def _claim_due_payment() -> Payment | None:
    """Postpone the check before making it, so that it is repeated even if this worker dies."""
    now = get_current_time()
    payment = db.session.scalar(
        select(Payment)
        .where(Payment.next_check_at <= now)
        .order_by(Payment.next_check_at)
        .limit(1)
        .with_for_update(skip_locked=True, key_share=True)
    )
    if payment:
        payment.next_check_at = get_retry_time(payment.created_at, now)
    db.session.commit()
    return payment
