from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from floodlit.core.schemas import Schema
from floodlit.payments.models import PaymentStatus, RefundReason
from floodlit.timeslots.models import TimeslotKind


class CheckoutState(StrEnum):
    AWAITING_CARD = "awaiting_card"
    PROCESSING = "processing"
    DECLINED = "declined"
    HOLD_EXPIRED = "hold_expired"
    PAID = "paid"
    REFUNDED = "refunded"


class Checkout(Schema):
    payment_id: UUID
    form_url: str
    hold_expires_at: datetime
    amount_minor: int
    currency: str
    currency_decimals: int
    spot_count: int
    server_time: datetime


class PaymentTimeslot(Schema):
    id: UUID
    title: str | None
    kind: TimeslotKind
    venue_name: str
    start: datetime


class PaymentSummary(Schema):
    id: UUID
    timeslot: PaymentTimeslot
    amount_minor: int
    currency: str
    currency_decimals: int
    spot_count: int
    status: PaymentStatus
    refund_reason: RefundReason | None = Field(
        description="Set once a refund is owed. `status` stays `settled` until it is confirmed."
    )
    created_at: datetime
    refunded_at: datetime | None


class PaymentDetail(PaymentSummary):
    checkout_state: CheckoutState = Field(
        description="`declined` keeps the hold: a new checkout gives a new form. "
        "`refunded` includes a refund that is not yet confirmed."
    )
    form_url: str | None = Field(description="While a card or the bank's answer is awaited.")
    hold_expires_at: datetime | None = Field(description="Null once the hold has ended.")
    server_time: datetime


class PaymentPage(Schema):
    items: list[PaymentSummary]
    next_cursor: str | None
