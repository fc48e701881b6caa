from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from floodlit.core.money import MAX_AMOUNT_MINOR, CurrencyCode
from floodlit.core.pagination import PageQuery
from floodlit.core.schemas import RequestSchema, Schema
from floodlit.payouts.models import PayoutAccountStatus


class PayoutAccountRequest(RequestSchema):
    holder_name: str = Field(min_length=2, max_length=100)


class PayoutAccountActivation(RequestSchema):
    processor_reference: str = Field(min_length=1, max_length=100)


class PayoutAccountRejection(RequestSchema):
    reason: str = Field(min_length=1, max_length=300)


class PayoutCreation(RequestSchema):
    amount_minor: int = Field(gt=0, le=MAX_AMOUNT_MINOR)
    currency: CurrencyCode
    reference: str = Field(default="", max_length=100)


class PayoutQueue(StrEnum):
    REQUESTED = "requested"
    OWED = "owed"


class PayoutQueueQuery(PageQuery):
    queue: PayoutQueue = PayoutQueue.REQUESTED


class CurrencySchema(Schema):
    currency: str
    currency_decimals: int


class Balance(CurrencySchema):
    pending_minor: int = Field(description="Takings of games that can still be cancelled.")
    owed_minor: int
    paid_minor: int


class PayoutAccountSummary(Schema):
    status: PayoutAccountStatus
    holder_name: str
    rejection_reason: str | None
    requested_at: datetime


class PayoutOverview(Schema):
    account: PayoutAccountSummary | None
    balances: list[Balance]


class LedgerEntryKind(StrEnum):
    PENDING_TAKINGS = "pending_takings"
    TAKINGS = "takings"
    PAYOUT = "payout"


class LedgerEntry(CurrencySchema):
    id: UUID = Field(description="The id of the timeslot, or of the payout.")
    kind: LedgerEntryKind
    amount_minor: int
    occurred_at: datetime = Field(description="The game's start, or when the payout was recorded.")
    description: str | None = Field(description="The game's title or venue, or the reference.")
    owed_from: datetime | None


class LedgerPage(Schema):
    items: list[LedgerEntry]
    next_cursor: str | None


class PayoutQueueItem(Schema):
    user_id: UUID
    display_name: str
    photo_url: str | None
    email: str | None
    holder_name: str
    processor_reference: str | None
    requested_at: datetime
    balances: list[Balance]


class PayoutQueuePage(Schema):
    items: list[PayoutQueueItem]
    next_cursor: str | None


class FailingRefund(CurrencySchema):
    id: UUID
    amount_minor: int
    payer_name: str
    timeslot_id: UUID
    processor_txn_id: str | None
    failure_count: int
    last_error: str | None
    created_at: datetime
    next_attempt_at: datetime


class FailingRefundPage(Schema):
    items: list[FailingRefund]
    next_cursor: str | None


class RefundRetry(Schema):
    is_confirmed: bool
