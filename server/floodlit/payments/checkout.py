import logging
from uuid import UUID

from floodlit.accounts.models import User
from floodlit.adapters.payments.gateway import ChargeRequest, GatewayError
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.errors import ConflictError, InvalidFieldError
from floodlit.core.money import MAX_AMOUNT_MINOR
from floodlit.core.settings import get_settings
from floodlit.payments.gateway import build_outage_error, get_gateway
from floodlit.payments.models import Payment
from floodlit.payments.rules import get_retry_time
from floodlit.timeslots import spots
from floodlit.timeslots.models import AttendanceState
from floodlit.timeslots.parties import prepare_parties
from floodlit.timeslots.schemas import GuestInput

logger = logging.getLogger(__name__)

RETURN_PATH = "/checkout/return"


def start_checkout(
    timeslot_id: UUID, user: User, guests: list[GuestInput] | None = None
) -> Payment:
    """Hold the party's spots and open a card form. A repeat is a new attempt under the same hold.

    The hold and the payment are committed before the processor is called, so that no charge can
    exist without its record and no call runs under the lock.
    """
    payment = _create_payment(timeslot_id, user, guests)
    gateway = get_gateway()
    db.session.commit()

    request = ChargeRequest(
        payment_id=payment.id,
        amount_minor=payment.amount_minor,
        currency=payment.currency,
        form_lifetime=payment.hold_expires_at - get_current_time(),
        return_url=get_settings().public_url + RETURN_PATH,
    )
    try:
        payment.form_url = gateway.create_charge(request).form_url
    except GatewayError as error:
        logger.warning("create_charge failed for payment_id=%s: %s", payment.id, error)
    if payment.form_url is None:
        raise build_outage_error()
    return payment


def _create_payment(timeslot_id: UUID, user: User, guests: list[GuestInput] | None) -> Payment:
    timeslot = spots.lock_timeslot(timeslot_id)
    [attendance] = prepare_parties([timeslot], user.id, guests)
    if attendance.state is AttendanceState.GOING:
        raise ConflictError("already_going", f"user_id={user.id} already has a spot")
    if not spots.is_payment_required(timeslot, user.id):
        raise ConflictError("payment_not_required", f"timeslot_id={timeslot_id} is free to join")
    if attendance.state is not AttendanceState.HELD:
        spots.hold_spot(timeslot, attendance)

    amount_minor = (attendance.hold_price_minor or timeslot.price_minor) * attendance.spot_count
    if amount_minor > MAX_AMOUNT_MINOR:
        raise InvalidFieldError(
            "guests", "amount_too_large", f"amount_minor={amount_minor} exceeds {MAX_AMOUNT_MINOR}"
        )
    now = get_current_time()
    payment = Payment(
        attendance=attendance,
        timeslot=timeslot,
        user_id=user.id,
        amount_minor=amount_minor,
        currency=timeslot.currency,
        spot_count=attendance.spot_count,
        hold_expires_at=attendance.hold_expires_at,
        checked_at=now,
        next_check_at=get_retry_time(now, now),
    )
    db.session.add(payment)
    return payment
