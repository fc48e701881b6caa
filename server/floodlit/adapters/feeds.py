"""Fetches calendar feeds. A moderator chooses the URL, so only public addresses are contacted."""

import socket
import time
from collections.abc import Callable
from contextlib import closing
from enum import StrEnum
from ipaddress import IPv6Address, ip_address
from typing import Any, Protocol
from urllib.parse import urljoin, urlsplit

import requests
import urllib3
from requests.adapters import HTTPAdapter

MAX_FEED_BYTES = 10 * 1024 * 1024
MAX_REDIRECT_COUNT = 5
SOCKET_TIMEOUT_SECONDS = 15
FETCH_TIMEOUT_SECONDS = 60
CHUNK_BYTES = 64 * 1024


class FeedErrorCode(StrEnum):
    UNREACHABLE = "unreachable"
    TIMEOUT = "timeout"
    PRIVATE_ADDRESS = "private_address"
    BAD_REDIRECT = "bad_redirect"
    NOT_FOUND = "not_found"
    REFUSED = "refused"
    SOURCE_ERROR = "source_error"
    TOO_LARGE = "too_large"
    NOT_A_CALENDAR = "not_a_calendar"
    INTERNAL = "internal"


_ERROR_CODES_BY_STATUS = {
    **dict.fromkeys((401, 403, 429), FeedErrorCode.REFUSED),
    **dict.fromkeys((404, 410), FeedErrorCode.NOT_FOUND),
}


class FeedError(Exception):
    def __init__(self, code: FeedErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code


class FeedClient(Protocol):
    def fetch(self, url: str) -> bytes:
        """Return the complete body, or raise FeedError."""


def is_public_address(address: str) -> bool:
    parsed_address = ip_address(address)
    if isinstance(parsed_address, IPv6Address):
        parsed_address = parsed_address.ipv4_mapped or parsed_address.sixtofour or parsed_address
    # The reserved IPv6 ranges include the other ways to embed an IPv4 address, such as NAT64.
    is_special = parsed_address.is_multicast or parsed_address.is_reserved
    return parsed_address.is_global and not is_special


def resolve_public_address(host: str) -> str:
    """Return an address of `host`. Raise FeedError if any of its addresses is not public."""
    addresses = [str(entry[4][0]) for entry in socket.getaddrinfo(host, None)]
    if not all(map(is_public_address, addresses)):
        raise FeedError(FeedErrorCode.PRIVATE_ADDRESS, f"host={host} has a non-public address")
    return addresses[0]


class PinnedAddressAdapter(HTTPAdapter):
    """Connects to the address that was checked, so a second DNS answer cannot replace it."""

    def __init__(self, address: str) -> None:
        super().__init__()
        self.address = address

    def build_connection_pool_key_attributes(
        self, request: requests.PreparedRequest, verify: bool | str, cert: Any = None
    ) -> Any:
        host_params, pool_options = super().build_connection_pool_key_attributes(
            request, verify, cert
        )
        tls_options = {"server_hostname": host_params["host"]}
        return {**host_params, "host": self.address}, {**pool_options, **tls_options}


class HttpFeedClient:
    def __init__(
        self,
        resolve_address: Callable[[str], str] = resolve_public_address,
        timeout_seconds: float = FETCH_TIMEOUT_SECONDS,
    ) -> None:
        self.resolve_address = resolve_address
        self.timeout_seconds = timeout_seconds

    def fetch(self, url: str) -> bytes:
        try:
            return self.follow_redirects(url, time.monotonic() + self.timeout_seconds)
        except (requests.Timeout, urllib3.exceptions.ReadTimeoutError) as error:
            raise FeedError(FeedErrorCode.TIMEOUT, type(error).__name__) from error
        except (OSError, ValueError, urllib3.exceptions.HTTPError) as error:
            # The error's text is omitted because a private feed's URL contains its secret.
            raise FeedError(FeedErrorCode.UNREACHABLE, type(error).__name__) from error

    def follow_redirects(self, url: str, deadline: float) -> bytes:
        # A Session would read each redirect's body without a limit, and use proxies and .netrc.
        for _ in range(MAX_REDIRECT_COUNT + 1):
            headers = {"User-Agent": "Floodlit", "Accept": "text/calendar, */*;q=0.5"}
            request = requests.Request("GET", url, headers=headers).prepare()
            url_parts = urlsplit(request.url or "")
            if url_parts.scheme not in ("http", "https") or not url_parts.hostname:
                raise FeedError(FeedErrorCode.BAD_REDIRECT, f"scheme={url_parts.scheme!r}")
            request.headers["Host"] = url_parts.netloc.rpartition("@")[2]
            timeout = min(SOCKET_TIMEOUT_SECONDS, _get_remaining_seconds(deadline))
            with (
                closing(PinnedAddressAdapter(self.resolve_address(url_parts.hostname))) as adapter,
                adapter.send(request, stream=True, timeout=timeout) as response,
            ):
                if not response.is_redirect:
                    return _read_body(response, deadline)
                url = urljoin(url, response.headers["Location"])
        raise FeedError(
            FeedErrorCode.BAD_REDIRECT, f"over max_count={MAX_REDIRECT_COUNT} redirects"
        )


def _get_remaining_seconds(deadline: float) -> float:
    remaining_seconds = deadline - time.monotonic()
    if remaining_seconds <= 0:
        raise FeedError(FeedErrorCode.TIMEOUT, "the fetch passed its deadline")
    return remaining_seconds


def _read_body(response: requests.Response, deadline: float) -> bytes:
    if response.status_code != 200:
        code = _ERROR_CODES_BY_STATUS.get(response.status_code, FeedErrorCode.SOURCE_ERROR)
        raise FeedError(code, f"status={response.status_code}")
    body = bytearray()
    # read1 returns as soon as data arrives, so a slow sender cannot outlast the deadline.
    while chunk := response.raw.read1(CHUNK_BYTES, decode_content=True):
        body += chunk
        if len(body) > MAX_FEED_BYTES:
            raise FeedError(FeedErrorCode.TOO_LARGE, f"body exceeds max_bytes={MAX_FEED_BYTES}")
        _get_remaining_seconds(deadline)
    return bytes(body)
