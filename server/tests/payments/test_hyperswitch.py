"""Answers that the fake processor never gives."""

from contextlib import nullcontext
from datetime import timedelta
from uuid import uuid4

import pytest
import responses

from floodlit.adapters.payments import create_payment_gateway
from floodlit.adapters.payments.gateway import (
    ChargeRequest,
    ChargeStatus,
    GatewayError,
    GatewayUnavailableError,
    RefundStatus,
)
from floodlit.adapters.payments.hyperswitch import HyperswitchGateway

BASE_URL = "https://gateway.example"
PAYMENT_ID = uuid4()
PAYMENT_URL = f"{BASE_URL}/payments/{PAYMENT_ID}"

gateway = HyperswitchGateway(BASE_URL, "key", "secret")


def build_payment_body(**overrides):
    return {"payment_id": str(PAYMENT_ID), "amount": 650, "currency": "GBP", **overrides}


def build_error_body(code):
    return {"error": {"type": "invalid_request", "code": code, "message": "Refused"}}


@pytest.mark.parametrize(
    "status", ["requires_customer_action", "requires_capture", "partially_captured", "new_status"]
)
@responses.activate
def test_other_status_never_settles(status):
    responses.get(PAYMENT_URL, json=build_payment_body(status=status))

    assert gateway.find_charge(PAYMENT_ID).status is ChargeStatus.PROCESSING


@responses.activate
def test_refund_under_review_is_pending():
    responses.post(f"{BASE_URL}/refunds", json={"status": "review", "amount": 650})

    assert gateway.create_refund(PAYMENT_ID, "refund_1").status is RefundStatus.PENDING


@pytest.mark.parametrize(
    "answer",
    [
        {"status": 422, "json": build_error_body("HE_00")},
        {"status": 502, "body": "<html>Bad gateway</html>"},
        {"status": 404, "body": "<html>Not found</html>"},
        {"status": 200, "json": {}},
    ],
)
@responses.activate
def test_unusable_answer_is_an_outage(answer):
    responses.get(PAYMENT_URL, **answer)

    with pytest.raises(GatewayUnavailableError):
        gateway.find_charge(PAYMENT_ID)


@responses.activate
def test_wrong_api_key_is_not_a_missing_charge():
    responses.get(PAYMENT_URL, status=401, json=build_error_body("IR_01"))

    with pytest.raises(GatewayError, match="IR_01"):
        gateway.find_charge(PAYMENT_ID)


@pytest.mark.parametrize(
    ("status", "expectation"),
    [("processing", nullcontext()), ("requires_payment_method", pytest.raises(GatewayError))],
)
@responses.activate
def test_refused_cancellation_is_an_error_only_while_the_form_is_open(status, expectation):
    responses.post(f"{PAYMENT_URL}/cancel", status=400, json=build_error_body("IR_16"))
    responses.get(PAYMENT_URL, json=build_payment_body(status=status))

    with expectation:
        gateway.cancel_charge(PAYMENT_ID)


def test_repeated_creation_returns_first_charge(processor, adapters):
    request = ChargeRequest(
        PAYMENT_ID, 650, "GBP", timedelta(seconds=5), "https://floodlit.example"
    )

    first, second = (adapters.payment_gateway.create_charge(request) for _ in range(2))

    assert first == second


def test_gateway_without_webhook_secret_stops_start(settings):
    with pytest.raises(ValueError, match="PAYMENT_WEBHOOK_SECRET"):
        create_payment_gateway(settings.model_copy(update={"payment_gateway_url": BASE_URL}))
