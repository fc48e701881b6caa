"""Routes with which end-to-end tests control time and the fake processor."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from dev.fakes.payments.processor import ProcessorError, get_processor
from floodlit.bookings.workflows import decide_minimum
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.errors import NotFoundError
from floodlit.core.routing import ApiBlueprint
from floodlit.core.schemas import RequestSchema, Schema
from floodlit.timeslots.models import Attendance, AttendanceState
from floodlit.timeslots.spots import lock_timeslot

blueprint = ApiBlueprint(__name__, url_prefix="/dev")


class TimeslotReference(RequestSchema):
    timeslot_id: UUID


class CardSubmission(RequestSchema):
    card_number: str


class ProcessorBalance(Schema):
    charged_minor: int
    refunded_minor: int


@blueprint.post("/holds/expire", is_public=True)
def expire_holds(body: TimeslotReference) -> None:
    db.session.execute(
        update(Attendance)
        .filter_by(timeslot_id=body.timeslot_id, state=AttendanceState.HELD)
        .values(hold_expires_at=get_current_time() - timedelta(seconds=1))
    )


@blueprint.post("/minimums/decide", is_public=True)
def decide_minimum_now(body: TimeslotReference) -> None:
    timeslot = lock_timeslot(body.timeslot_id)
    if timeslot.min_players_deadline:
        timeslot.min_players_deadline = get_current_time()
        decide_minimum(timeslot)


@blueprint.get("/payments/<payment_id>", is_public=True)
def get_processor_balance(payment_id: UUID) -> ProcessorBalance:
    try:
        return ProcessorBalance.model_validate(get_processor().get_payment(str(payment_id)))
    except ProcessorError as error:
        raise NotFoundError("payment_not_found", str(error)) from None


@blueprint.post("/payments/<payment_id>/confirm", is_public=True)
def confirm_payment(payment_id: UUID, body: CardSubmission) -> ProcessorBalance:
    try:
        payment = get_processor().charge_card(str(payment_id), body.card_number.replace(" ", ""))
    except ProcessorError as error:
        raise NotFoundError("payment_not_found", str(error)) from None
    return ProcessorBalance.model_validate(payment)
