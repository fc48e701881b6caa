"""Who may charge for a timeslot, and when its pricing is locked."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, exists, select

from floodlit.adapters import get_adapters
from floodlit.core.database import db
from floodlit.core.errors import ForbiddenError, InvalidFieldError
from floodlit.organizing.schemas import PriceRefusal
from floodlit.payments.models import Payment, PaymentStatus
from floodlit.payments.refunds import IS_TAKING
from floodlit.payouts.queries import has_active_payout_account
from floodlit.timeslots.models import ACTIVE_STATES, Attendance, Timeslot, TimeslotKind
from floodlit.venues.models import Venue, VenueStatus
from floodlit.venues.queries import is_venue_manager

_HAS_BOOKING = exists().where(
    Attendance.timeslot_id == Timeslot.id,
    Attendance.state.in_(ACTIVE_STATES),
    Attendance.user_id != Timeslot.organizer_id,
)
_HAS_PAYMENT = exists().where(
    Payment.timeslot_id == Timeslot.id, IS_TAKING | (Payment.status == PaymentStatus.PENDING)
)
_PRICING_LOCK_QUERY = select(Timeslot.id).where(
    Timeslot.id.in_(bindparam("timeslot_ids", expanding=True)), _HAS_BOOKING | _HAS_PAYMENT
)


def is_verified_manager(venue: Venue, user_id: UUID) -> bool:
    return venue.status is VenueStatus.VERIFIED and is_venue_manager(venue.id, user_id)


def get_price_refusal(kind: TimeslotKind, venue: Venue, organizer_id: UUID) -> PriceRefusal | None:
    if kind is TimeslotKind.SUB_NEEDED:
        return PriceRefusal.ALWAYS_FREE
    if get_adapters().payment_gateway is None:
        return PriceRefusal.NO_GATEWAY
    if is_verified_manager(venue, organizer_id):
        return None
    if kind is TimeslotKind.TOURNAMENT:
        return PriceRefusal.MANAGER_REQUIRED
    if not has_active_payout_account(organizer_id):
        return PriceRefusal.PAYOUT_ACCOUNT_REQUIRED
    return None


def require_price_allowed(
    price_minor: int, kind: TimeslotKind, venue: Venue, organizer_id: UUID
) -> None:
    refusal = get_price_refusal(kind, venue, organizer_id) if price_minor else None
    if refusal is None:
        return
    message = f"price_minor={price_minor} is not allowed for kind={kind}: {refusal}"
    if refusal in (PriceRefusal.ALWAYS_FREE, PriceRefusal.NO_GATEWAY):
        raise InvalidFieldError("priceMinor", refusal, message)
    raise ForbiddenError(refusal, message)


def find_pricing_locked_ids(timeslots: Sequence[Timeslot]) -> set[UUID]:
    """Return those in which another player has a booking, or money that is kept or in flight."""
    parameters = {"timeslot_ids": [timeslot.id for timeslot in timeslots]}
    return set(db.session.scalars(_PRICING_LOCK_QUERY, parameters))


def require_same_pricing(timeslot: Timeslot, price_minor: int, currency: str) -> None:
    """Refuse a change between free and paid, or of currency."""
    is_free_changed = bool(price_minor) != bool(timeslot.price_minor)
    if is_free_changed or currency != timeslot.currency:
        raise InvalidFieldError(
            "priceMinor" if is_free_changed else "currency",
            "pricing_locked",
            f"price_minor={price_minor}, currency={currency} changes locked pricing",
        )
