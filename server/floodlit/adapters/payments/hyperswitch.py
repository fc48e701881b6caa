"""The Hyperswitch v1 API."""

import hmac
from typing import Any, TypeVar
from uuid import UUID

import requests
from pydantic import AliasPath, BaseModel, Field, ValidationError
from werkzeug.datastructures import Headers

from floodlit.adapters.payments.gateway import (
    Charge,
    ChargeRequest,
    ChargeStatus,
    GatewayError,
    GatewayUnavailableError,
    InvalidSignatureError,
    RefundResult,
    RefundStatus,
)

SIGNATURE_HEADER = "X-Webhook-Signature-512"
TIMEOUT_SECONDS = 8
MIN_SESSION_SECONDS = 60

_BUSY = "HE_00"
_DUPLICATE_ID = "HE_01"
_NOT_FOUND = "HE_02"
_REFUND_EXCEEDS_PAYMENT = "IR_13"

# Any other status, known or not, is still undecided.
_CHARGE_STATUSES = {
    "requires_payment_method": ChargeStatus.AWAITING_CARD,
    "requires_confirmation": ChargeStatus.AWAITING_CARD,
    "succeeded": ChargeStatus.SETTLED,
    "failed": ChargeStatus.DECLINED,
    "cancelled": ChargeStatus.CANCELLED,
    "expired": ChargeStatus.CANCELLED,
}
_REFUND_STATUSES = {"succeeded": RefundStatus.SUCCEEDED, "failed": RefundStatus.FAILED}

_FORM_STYLE = {
    "display_sdk_only": True,
    "theme": "#C4F135",
    "background_colour": "#1C1C22",
    "payment_button_colour": "#C4F135",
    "payment_button_text_colour": "#0F0F13",
}

BodyT = TypeVar("BodyT", bound=BaseModel)


class _RefundBody(BaseModel):
    status: str
    amount: int
    error_message: str | None = None

    def to_result(self) -> RefundResult:
        status = _REFUND_STATUSES.get(self.status, RefundStatus.PENDING)
        return RefundResult(status, self.error_message)


class _PaymentBody(BaseModel):
    payment_id: str
    status: str
    amount: int
    amount_received: int | None = None
    currency: str
    connector_transaction_id: str | None = None
    link: str | None = Field(default=None, validation_alias=AliasPath("payment_link", "link"))
    refunds: list[_RefundBody] | None = None

    def to_charge(self) -> Charge:
        return Charge(
            status=_CHARGE_STATUSES.get(self.status, ChargeStatus.PROCESSING),
            amount_minor=self.amount_received or self.amount,
            currency=self.currency,
            transaction_id=self.connector_transaction_id or self.payment_id,
            form_url=self.link,
        )


class _ErrorBody(BaseModel):
    code: str = Field(validation_alias=AliasPath("error", "code"))
    message: str = Field(validation_alias=AliasPath("error", "message"))


class _WebhookBody(BaseModel):
    payment_id: UUID = Field(validation_alias=AliasPath("content", "object", "payment_id"))


class _RefusalError(GatewayError):
    def __init__(self, body: _ErrorBody) -> None:
        super().__init__(f"{body.code}: {body.message}")
        self.code = body.code


class HyperswitchGateway:
    def __init__(
        self, base_url: str, api_key: str, webhook_secret: str, profile_id: str | None = None
    ) -> None:
        self.base_url = base_url
        self.webhook_secret = webhook_secret.encode()
        self.profile_id = profile_id
        self.session = requests.Session()
        self.session.headers["api-key"] = api_key

    def create_charge(self, request: ChargeRequest) -> Charge:
        body = {
            "payment_id": str(request.payment_id),
            "amount": request.amount_minor,
            "currency": request.currency,
            "capture_method": "automatic",
            "payment_link": True,
            "payment_link_config": _FORM_STYLE,
            "return_url": request.return_url,
            "session_expiry": max(int(request.form_lifetime.total_seconds()), MIN_SESSION_SECONDS),
        }
        if self.profile_id:
            body["profile_id"] = self.profile_id
        try:
            return self._send(_PaymentBody, "POST", "/payments", json=body).to_charge()
        except _RefusalError as error:
            if error.code == _DUPLICATE_ID and (charge := self.find_charge(request.payment_id)):
                return charge
            raise

    def find_charge(self, payment_id: UUID) -> Charge | None:
        payment = self._find(_PaymentBody, f"/payments/{payment_id}")
        return payment.to_charge() if payment else None

    def cancel_charge(self, payment_id: UUID) -> None:
        try:
            self._send(_PaymentBody, "POST", f"/payments/{payment_id}/cancel", json={})
        except _RefusalError:
            charge = self.find_charge(payment_id)
            if charge and charge.status is ChargeStatus.AWAITING_CARD:
                raise

    def create_refund(self, payment_id: UUID, refund_id: str) -> RefundResult:
        body = {"payment_id": str(payment_id), "refund_id": refund_id}
        try:
            return self._send(_RefundBody, "POST", "/refunds", json=body).to_result()
        except _RefusalError as error:
            is_repeat = error.code in (_DUPLICATE_ID, _REFUND_EXCEEDS_PAYMENT)
            if is_repeat and (result := self.find_refund(refund_id)):
                return result
            # The operator may have refunded it from the gateway's dashboard, under another id.
            if self._is_fully_refunded(payment_id):
                return RefundResult(RefundStatus.SUCCEEDED)
            raise

    def find_refund(self, refund_id: str) -> RefundResult | None:
        refund = self._find(_RefundBody, f"/refunds/{refund_id}")
        return refund.to_result() if refund else None

    def read_webhook(self, body: bytes, headers: Headers) -> UUID | None:
        expected_signature = hmac.new(self.webhook_secret, body, "sha512").hexdigest()
        signature = headers.get(SIGNATURE_HEADER, "")
        if not hmac.compare_digest(signature.encode(), expected_signature.encode()):
            raise InvalidSignatureError(f"{SIGNATURE_HEADER} is missing or does not match the body")
        try:
            return _WebhookBody.model_validate_json(body).payment_id
        except ValidationError:
            # Another kind of event, or a payment that Floodlit did not create.
            return None

    def _is_fully_refunded(self, payment_id: UUID) -> bool:
        payment = self._find(_PaymentBody, f"/payments/{payment_id}")
        if payment is None:
            return False
        refunds = [refund for refund in payment.refunds or [] if refund.status == "succeeded"]
        return sum(refund.amount for refund in refunds) >= payment.to_charge().amount_minor

    def _find(self, body_type: type[BodyT], path: str) -> BodyT | None:
        try:
            return self._send(body_type, "GET", path, params={"force_sync": "true"})
        except _RefusalError as error:
            if error.code == _NOT_FOUND:
                return None
            raise

    def _send(self, body_type: type[BodyT], method: str, path: str, **options: Any) -> BodyT:
        try:
            response = self.session.request(
                method, self.base_url + path, timeout=TIMEOUT_SECONDS, **options
            )
        except requests.RequestException as error:
            raise GatewayUnavailableError(f"{method} {path}: {type(error).__name__}") from error

        summary = f"{method} {path}: status={response.status_code}"
        try:
            if response.ok:
                return body_type.model_validate_json(response.content)
            error_body = _ErrorBody.model_validate_json(response.content)
        except ValidationError:
            raise GatewayUnavailableError(f"{summary} with an unexpected body") from None
        if error_body.code == _BUSY or response.status_code == 429 or response.status_code >= 500:
            raise GatewayUnavailableError(f"{summary} code={error_body.code}")
        raise _RefusalError(error_body)
