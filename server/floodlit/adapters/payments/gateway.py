"""What Floodlit needs from a card processor. Floodlit chooses every id, so each call can repeat."""

from dataclasses import dataclass
from datetime import timedelta
from enum import Enum, auto
from typing import Protocol
from uuid import UUID

from werkzeug.datastructures import Headers


class GatewayError(Exception):
    """The processor refused the call."""


class GatewayUnavailableError(GatewayError):
    """The processor gave no usable answer, so the call may or may not have taken effect."""


class InvalidSignatureError(Exception):
    pass


class ChargeStatus(Enum):
    AWAITING_CARD = auto()
    PROCESSING = auto()
    SETTLED = auto()
    DECLINED = auto()
    CANCELLED = auto()


class RefundStatus(Enum):
    PENDING = auto()
    SUCCEEDED = auto()
    FAILED = auto()


@dataclass(frozen=True)
class ChargeRequest:
    payment_id: UUID
    amount_minor: int
    currency: str
    form_lifetime: timedelta
    return_url: str


@dataclass(frozen=True)
class Charge:
    """The processor's side of a payment."""

    status: ChargeStatus
    amount_minor: int
    currency: str
    transaction_id: str
    form_url: str | None


@dataclass(frozen=True)
class RefundResult:
    status: RefundStatus
    error_message: str | None = None


class PaymentGateway(Protocol):
    def create_charge(self, request: ChargeRequest) -> Charge: ...

    def find_charge(self, payment_id: UUID) -> Charge | None: ...

    def cancel_charge(self, payment_id: UUID) -> None:
        """Close the form of a charge that awaits a card. A charge that has moved on is left."""

    def create_refund(self, payment_id: UUID, refund_id: str) -> RefundResult:
        """Refund the whole charge. A repeated `refund_id` returns that refund's current result."""

    def find_refund(self, refund_id: str) -> RefundResult | None: ...

    def read_webhook(self, body: bytes, headers: Headers) -> UUID | None:
        """Return the payment that the event concerns, if any. Raises InvalidSignatureError."""
