"""The fake processor's HTTP API and card form."""

from datetime import timedelta
from pathlib import Path
from typing import Any, Literal

from flask import Blueprint, Flask, redirect, render_template, request, send_from_directory, url_for
from flask.typing import ResponseReturnValue
from pydantic import BaseModel, ConfigDict, Field, ValidationError

from dev.fakes.payments.processor import (
    API_KEY,
    DECLINED_CARD,
    SETTLING_CARD,
    TIMEOUT_CARD,
    URL_PREFIX,
    FakePayment,
    FakeProcessor,
    ProcessorError,
    get_processor,
)
from floodlit.core.clock import get_current_time
from floodlit.core.money import format_money

FONT_DIRECTORY = Path(__file__).parents[4] / "node_modules" / "@expo-google-fonts" / "inter"
TEST_CARDS = {"Settles": SETTLING_CARD, "Declines": DECLINED_CARD, "Times out": TIMEOUT_CARD}

blueprint = Blueprint(
    "fake_processor", __name__, url_prefix=URL_PREFIX, template_folder="templates"
)


class PaymentCreation(BaseModel):
    model_config = ConfigDict(extra="forbid", strict=True)

    payment_id: str = Field(pattern=r"^[A-Za-z0-9_-]{1,64}$")
    amount: int = Field(ge=0, le=999_999_999)
    currency: str = Field(pattern=r"^[A-Z]{3}$")
    capture_method: Literal["automatic"]
    payment_link: Literal[True]
    payment_link_config: dict[str, str | bool] = {}
    return_url: str
    session_expiry: int = Field(ge=60)
    profile_id: str | None = None


class RefundCreation(BaseModel):
    model_config = ConfigDict(extra="forbid", strict=True)

    payment_id: str
    refund_id: str = Field(min_length=1, max_length=64)


def create_processor_app(processor: FakeProcessor) -> Flask:
    """Return the processor as an app of its own, for tests that run it apart from the API."""
    app = Flask(__name__)
    app.extensions["fake_processor"] = processor
    app.register_blueprint(blueprint)
    return app


@blueprint.errorhandler(ProcessorError)
def handle_processor_error(error: ProcessorError) -> ResponseReturnValue:
    body = {"type": "invalid_request", "code": error.code, "message": str(error)}
    return {"error": body}, error.status


@blueprint.errorhandler(ValidationError)
def handle_validation_error(error: ValidationError) -> ResponseReturnValue:
    return handle_processor_error(ProcessorError(400, "IR_06", str(error)))


@blueprint.before_request
def check_api_key() -> None:
    is_form = request.path.startswith(f"{URL_PREFIX}/form/")
    if not is_form and request.headers.get("api-key") != API_KEY:
        raise ProcessorError(401, "IR_01", "API key not provided or invalid API key used")


def serialize_payment(payment: FakePayment) -> dict[str, Any]:
    link = url_for(".show_form", payment_id=payment.payment_id, _external=True)
    return payment.model_dump(mode="json", exclude={"settles_at", "next_refund_status"}) | {
        "amount_received": payment.charged_minor or None,
        "payment_link": {"link": link, "payment_link_id": f"plink_{payment.payment_id}"},
    }


@blueprint.post("/payments")
def create_payment() -> ResponseReturnValue:
    creation = PaymentCreation.model_validate_json(request.get_data())
    payment = FakePayment(
        **creation.model_dump(include={"payment_id", "amount", "currency", "return_url"}),
        expires_on=get_current_time() + timedelta(seconds=creation.session_expiry),
    )
    if not get_processor().add_payment(payment):
        raise ProcessorError(400, "HE_01", "The payment with the specified payment_id exists")
    return serialize_payment(payment)


@blueprint.get("/payments/<payment_id>")
def get_payment(payment_id: str) -> ResponseReturnValue:
    return serialize_payment(get_processor().get_payment(payment_id))


@blueprint.post("/payments/<payment_id>/cancel")
def cancel_payment(payment_id: str) -> ResponseReturnValue:
    return serialize_payment(get_processor().cancel_payment(payment_id))


@blueprint.post("/refunds")
def create_refund() -> ResponseReturnValue:
    creation = RefundCreation.model_validate_json(request.get_data())
    return get_processor().create_refund(creation.payment_id, creation.refund_id).model_dump()


@blueprint.get("/refunds/<refund_id>")
def get_refund(refund_id: str) -> ResponseReturnValue:
    return get_processor().get_refund(refund_id).model_dump()


def is_form_open(payment: FakePayment) -> bool:
    is_expired = payment.expires_on is not None and payment.expires_on <= get_current_time()
    return payment.status == "requires_payment_method" and not is_expired


@blueprint.get("/form/fonts/<style>")
def get_font(style: str) -> ResponseReturnValue:
    return send_from_directory(FONT_DIRECTORY, f"{style}/Inter_{style}.ttf", max_age=86400)


@blueprint.get("/form/<payment_id>")
def show_form(payment_id: str) -> ResponseReturnValue:
    payment = get_processor().get_payment(payment_id)
    return render_template(
        "card_form.html",
        status=payment.status,
        is_open=is_form_open(payment),
        amount=format_money(payment.amount, payment.currency, "en"),
        test_cards=TEST_CARDS,
    )


@blueprint.post("/form/<payment_id>")
def submit_form(payment_id: str) -> ResponseReturnValue:
    processor = get_processor()
    payment = processor.get_payment(payment_id)
    if is_form_open(payment):
        payment = processor.charge_card(payment_id, request.form["cardNumber"].replace(" ", ""))
    # As with the real gateway, only a success is certain to reach return_url.
    return redirect(payment.return_url if payment.status == "succeeded" else request.url, 303)
