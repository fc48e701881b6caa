from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import contains_eager, joinedload

from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.errors import NotFoundError
from floodlit.core.money import get_currency_decimals
from floodlit.core.pagination import PageQuery, Pager
from floodlit.core.sql import VIEWER_ID
from floodlit.core.time_zones import to_local_time
from floodlit.payments.models import Payment, PaymentFailure
from floodlit.payments.schemas import (
    CheckoutState,
    PaymentDetail,
    PaymentPage,
    PaymentSummary,
    PaymentTimeslot,
)
from floodlit.timeslots.models import Timeslot

_PAYMENTS_QUERY = (
    select(Payment)
    .outerjoin(Payment.refund)
    .options(contains_eager(Payment.refund))
    .options(
        joinedload(Payment.timeslot, innerjoin=True).joinedload(Timeslot.venue, innerjoin=True)
    )
)
_IS_SUBMITTED = (
    Payment.settled_at.is_not(None)
    | Payment.is_processing
    | (Payment.failure == PaymentFailure.DECLINED)
)
_SUBMITTED_PAYMENTS = Pager(
    _PAYMENTS_QUERY.where(Payment.user_id == VIEWER_ID, _IS_SUBMITTED),
    Payment.created_at,
    Payment.id,
    is_descending=True,
)


def get_own_payment(payment_id: UUID, user_id: UUID) -> Payment:
    query = _PAYMENTS_QUERY.where(Payment.id == payment_id, Payment.user_id == user_id)
    payment = db.session.scalar(
        query.options(joinedload(Payment.attendance)).execution_options(populate_existing=True)
    )
    if payment is None:
        raise NotFoundError("payment_not_found", f"payment_id={payment_id} does not exist")
    return payment


def find_payments(user_id: UUID, query: PageQuery) -> PaymentPage:
    """Return the payments in which a card was submitted, newest first."""
    rows, next_cursor = _SUBMITTED_PAYMENTS.fetch_page(query, viewer_id=user_id)
    return PaymentPage(items=[_build_summary(row.Payment) for row in rows], next_cursor=next_cursor)


def build_payment_detail(payment: Payment) -> PaymentDetail:
    now = get_current_time()
    state = _get_checkout_state(payment, now)
    is_undecided = state in (CheckoutState.AWAITING_CARD, CheckoutState.PROCESSING)
    return PaymentDetail(
        **dict(_build_summary(payment)),
        checkout_state=state,
        form_url=payment.form_url if is_undecided else None,
        hold_expires_at=payment.hold_expires_at if payment.has_hold(now) else None,
        server_time=now,
    )


def _get_checkout_state(payment: Payment, now: datetime) -> CheckoutState:
    if payment.refund:
        return CheckoutState.REFUNDED
    if payment.settled_at:
        return CheckoutState.PAID
    if payment.is_processing:
        return CheckoutState.PROCESSING
    if not payment.has_hold(now):
        return CheckoutState.HOLD_EXPIRED
    return CheckoutState.DECLINED if payment.failure else CheckoutState.AWAITING_CARD


def _build_summary(payment: Payment) -> PaymentSummary:
    timeslot, refund = payment.timeslot, payment.refund
    return PaymentSummary(
        id=payment.id,
        timeslot=PaymentTimeslot(
            id=timeslot.id,
            title=timeslot.title,
            kind=timeslot.kind,
            venue_name=timeslot.venue.name,
            start=to_local_time(timeslot.starts_at, timeslot.venue.time_zone),
        ),
        amount_minor=payment.amount_minor,
        currency=payment.currency,
        currency_decimals=get_currency_decimals(payment.currency),
        spot_count=payment.spot_count,
        status=payment.status,
        refund_reason=refund.reason if refund else None,
        created_at=payment.created_at,
        refunded_at=refund.confirmed_at if refund else None,
    )
