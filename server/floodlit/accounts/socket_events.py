"""Authenticated socket events. Like a request, an event is one transaction."""

import logging
from collections.abc import Callable
from typing import Any, TypeVar

from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from floodlit.accounts.models import User
from floodlit.accounts.sockets import get_socket_user
from floodlit.core.database import db
from floodlit.core.errors import ApiError, UnavailableError, convert_validation_error
from floodlit.core.realtime import socketio
from floodlit.core.schemas import Schema

logger = logging.getLogger(__name__)

HandlerT = TypeVar("HandlerT", bound=Callable[[User, Any], Schema | None])


def _build_refusal(error: ApiError) -> dict[str, Any]:
    db.session.rollback()
    return {"error": {"status": error.status, **error.to_schema().model_dump(mode="json")}}


def socket_event(name: str) -> Callable[[HandlerT], HandlerT]:
    """Register `handler(user, payload)`. It is acknowledged with `{data}` or `{error}`."""

    def register_handler(handler: HandlerT) -> HandlerT:
        @socketio.on(name)
        def handle_event(payload: object = None, *_extra_arguments: object) -> dict[str, Any]:
            try:
                result = handler(get_socket_user(), payload)
                db.session.commit()
            except ValidationError as error:
                return _build_refusal(convert_validation_error(error))
            except ApiError as error:
                return _build_refusal(error)
            except (OperationalError, PoolTimeoutError) as error:
                logger.error("event=%s failed on a database operation: %s", name, error)
                return _build_refusal(
                    UnavailableError("service_unavailable", "database is unavailable")
                )
            return {"data": result.model_dump(mode="json") if result else None}

        return handler

    return register_handler
