"""Expo's push service."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Protocol

import requests

from floodlit.core.settings import Settings

API_URL = "https://exp.host/--/api/v2/push"
TIMEOUT_SECONDS = 10
MAX_MESSAGES_PER_REQUEST = 100
MAX_RECEIPTS_PER_REQUEST = 1000
# The app creates this Android channel.
ANDROID_CHANNEL_ID = "default"

DEVICE_NOT_REGISTERED = "DeviceNotRegistered"
MESSAGE_RATE_EXCEEDED = "MessageRateExceeded"


@dataclass(frozen=True)
class PushMessage:
    token: str
    title: str
    body: str
    data: dict[str, Any]


@dataclass(frozen=True)
class PushResult:
    """A ticket or a receipt. Only an accepted ticket has `ticket_id`."""

    ticket_id: str | None = None
    error_code: str | None = None


class PushError(Exception):
    def __init__(self, message: str, *, is_retryable: bool) -> None:
        super().__init__(message)
        self.is_retryable = is_retryable


class PushClient(Protocol):
    def send(self, messages: Sequence[PushMessage]) -> list[PushResult]:
        """Return one ticket per message, in order, or raise PushError."""

    def get_receipts(self, ticket_ids: Sequence[str]) -> dict[str, PushResult]:
        """Return the receipts that are ready, by ticket id, or raise PushError."""


def _parse_result(result: dict[str, Any]) -> PushResult:
    if result["status"] == "ok":
        return PushResult(ticket_id=result.get("id"))
    return PushResult(error_code=result.get("details", {}).get("error", "Unknown"))


class ExpoPushClient:
    def __init__(self, access_token: str | None) -> None:
        self.session = requests.Session()
        if access_token:
            self.session.headers["Authorization"] = f"Bearer {access_token}"

    def send(self, messages: Sequence[PushMessage]) -> list[PushResult]:
        payloads = [
            {
                "to": message.token,
                "title": message.title,
                "body": message.body,
                "data": message.data,
                "channelId": ANDROID_CHANNEL_ID,
                "sound": "default",
                "priority": "high",
            }
            for message in messages
        ]
        return [
            _parse_result(ticket)
            for offset in range(0, len(payloads), MAX_MESSAGES_PER_REQUEST)
            for ticket in self._post("send", payloads[offset : offset + MAX_MESSAGES_PER_REQUEST])
        ]

    def get_receipts(self, ticket_ids: Sequence[str]) -> dict[str, PushResult]:
        receipts = self._post("getReceipts", {"ids": list(ticket_ids)})
        return {ticket_id: _parse_result(receipt) for ticket_id, receipt in receipts.items()}

    def _post(self, path: str, body: Any) -> Any:
        try:
            response = self.session.post(f"{API_URL}/{path}", json=body, timeout=TIMEOUT_SECONDS)
            response.raise_for_status()
            return response.json()["data"]
        except requests.HTTPError as error:
            status = response.status_code
            raise PushError(
                f"POST {path} returned status={status}", is_retryable=status == 429 or status >= 500
            ) from error
        except (requests.RequestException, KeyError) as error:
            raise PushError(f"POST {path} failed: {error!r}", is_retryable=True) from error


def create_push_client(settings: Settings) -> PushClient | None:
    if not settings.push_enabled:
        return None
    access_token = settings.expo_access_token
    return ExpoPushClient(access_token.get_secret_value() if access_token else None)
