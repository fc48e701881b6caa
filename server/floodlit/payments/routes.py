import logging
from datetime import timedelta
from uuid import UUID

from flask import request

from floodlit.accounts.authentication import get_current_user
from floodlit.adapters import get_adapters
from floodlit.adapters.payments.gateway import GatewayError, InvalidSignatureError
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.errors import UnauthorizedError
from floodlit.core.money import get_currency_decimals
from floodlit.core.pagination import PageQuery
from floodlit.core.rate_limits import limiter
from floodlit.core.routing import ApiBlueprint
from floodlit.payments import checkout, queries
from floodlit.payments.gateway import build_outage_error, get_gateway
from floodlit.payments.models import Payment, PaymentStatus
from floodlit.payments.refund_tasks import reconcile_refund
from floodlit.payments.schemas import (
    Checkout,
    PaymentDetail,
    PaymentPage,
)
from floodlit.payments.settlement import reconcile_payment
from floodlit.timeslots.schemas import BookingRequest

logger = logging.getLogger(__name__)

# However often the app polls, the processor is asked about a payment at most this often.
POLL_INTERVAL = timedelta(seconds=3)

blueprint = ApiBlueprint(__name__)


@blueprint.post("/timeslots/<timeslot_id>/checkout", status=201, locks_session=True)
@limiter.limit("30 per 10 minutes")
def start_checkout(timeslot_id: UUID, body: BookingRequest) -> Checkout:
    """Hold spots and open a card form. During a hold or an offer, it starts a new attempt."""
    payment = checkout.start_checkout(timeslot_id, get_current_user(), body.guests)
    return Checkout(
        payment_id=payment.id,
        form_url=payment.form_url,
        hold_expires_at=payment.hold_expires_at,
        amount_minor=payment.amount_minor,
        currency=payment.currency,
        currency_decimals=get_currency_decimals(payment.currency),
        spot_count=payment.spot_count,
        server_time=get_current_time(),
    )


@blueprint.get("/payments")
def list_payments(query: PageQuery) -> PaymentPage:
    return queries.find_payments(get_current_user().id, query)


@blueprint.get("/payments/<payment_id>")
def get_payment(payment_id: UUID) -> PaymentDetail:
    """Poll this during checkout. It also asks the processor, in case the webhook is late."""
    user_id, now = get_current_user().id, get_current_time()
    payment = queries.get_own_payment(payment_id, user_id)
    is_check_due = (
        payment.status is PaymentStatus.PENDING and now >= payment.checked_at + POLL_INTERVAL
    )
    if is_check_due and get_adapters().payment_gateway:
        payment.checked_at = now
        try:
            reconcile_payment(payment_id)
        except GatewayError as error:
            logger.warning("payment_id=%s was not reconciled: %s", payment_id, error)
        payment = queries.get_own_payment(payment_id, user_id)
    return queries.build_payment_detail(payment)


@blueprint.post("/payment-webhook", is_public=True)
def receive_payment_webhook() -> None:
    """For the payment gateway. The event only names a payment, whose state is then read anew."""
    try:
        payment_id = get_gateway().read_webhook(request.get_data(), request.headers)
    except InvalidSignatureError as error:
        raise UnauthorizedError("invalid_signature", str(error)) from None
    payment = db.session.get(Payment, payment_id) if payment_id else None
    if payment is None:
        return
    try:
        if payment.settled_at is None:
            reconcile_payment(payment.id)
        elif payment.refund and payment.refund.confirmed_at is None:
            reconcile_refund(payment.refund)
    except GatewayError as error:
        raise build_outage_error() from error
