"""Lets a signed-in client repeat a POST after a timeout without repeating its effect."""

import hmac

from flask import g, request
from sqlalchemy.dialects.postgresql import insert

from floodlit.core.database import db
from floodlit.core.errors import InvalidFieldError
from floodlit.core.models import IdempotencyKey
from floodlit.core.settings import get_settings

HEADER_NAME = "Idempotency-Key"
MAX_KEY_LENGTH = 200


def claim_idempotency_key() -> IdempotencyKey | None:
    """Lock the request's key until the commit. A repeat finds `response_body` already set."""
    key = request.headers.get(HEADER_NAME)
    if not key or request.method != "POST" or "user_id" not in g:
        return None
    if len(key) > MAX_KEY_LENGTH:
        raise InvalidFieldError(
            HEADER_NAME,
            "string_too_long",
            f"{HEADER_NAME} exceeds max_length={MAX_KEY_LENGTH}",
            max_length=MAX_KEY_LENGTH,
        )

    # The hash is keyed because a body can contain a password.
    secret_key = get_settings().secret_key.get_secret_value().encode()
    request_hash = hmac.new(secret_key, request.path.encode() + request.get_data(), "sha256")
    claim = db.session.scalars(
        insert(IdempotencyKey)
        .values(user_id=g.user_id, key=key, request_hash=request_hash.hexdigest())
        .on_conflict_do_update(index_elements=["user_id", "key"], set_={"key": key})
        .returning(IdempotencyKey)
    ).one()
    if claim.request_hash != request_hash.hexdigest():
        raise InvalidFieldError(
            HEADER_NAME, "idempotency_key_reused", f"{HEADER_NAME} was used for another request"
        )
    return claim
