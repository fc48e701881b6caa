"""Verification of the ID tokens that Google sign-in gives the app."""

from dataclasses import dataclass
from functools import partial
from typing import Any, Protocol

import requests
from cachecontrol import CacheControl
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_oauth2_token

from floodlit.core.settings import Settings

CLOCK_SKEW_SECONDS = 10
TIMEOUT_SECONDS = 5


@dataclass(frozen=True)
class GoogleAccount:
    subject: str
    email: str


class InvalidGoogleTokenError(Exception):
    pass


class GoogleUnavailableError(Exception):
    pass


class GoogleIdentity(Protocol):
    def verify_token(self, id_token: str) -> GoogleAccount:
        """Raise InvalidGoogleTokenError or GoogleUnavailableError unless the token is valid."""


class GoogleTokenVerifier:
    def __init__(self, client_id: str) -> None:
        self.client_id = client_id
        # google-auth fetches Google's certificates on every call unless the session caches them.
        self.request = partial(Request(CacheControl(requests.Session())), timeout=TIMEOUT_SECONDS)

    def verify_token(self, id_token: str) -> GoogleAccount:
        try:
            claims: dict[str, Any] = verify_oauth2_token(  # type: ignore[no-untyped-call]
                id_token, self.request, self.client_id, CLOCK_SKEW_SECONDS
            )
        except TransportError as error:
            raise GoogleUnavailableError("certificate request failed") from error
        except (ValueError, TypeError, GoogleAuthError):
            # The exception's text can contain the token.
            raise InvalidGoogleTokenError("idToken failed verification") from None
        if claims.get("email_verified") is not True:
            raise InvalidGoogleTokenError("idToken has no verified email")
        return GoogleAccount(claims["sub"], claims["email"])


def create_google_identity(settings: Settings) -> GoogleIdentity | None:
    # Without a client id google-auth would skip the audience check.
    return GoogleTokenVerifier(settings.google_client_id) if settings.google_client_id else None
