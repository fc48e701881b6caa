"""Turns every exception into the API's JSON error body."""

import logging

from flask import Flask, Response, request
from flask_limiter import RateLimitExceeded
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from floodlit.core.errors import ApiError, TooLargeError, TooManyRequestsError, UnavailableError

logger = logging.getLogger(__name__)


def handle_api_error(error: ApiError) -> Response:
    return Response(error.to_schema().model_dump_json(), error.status, mimetype="application/json")


def handle_http_exception(error: HTTPException) -> Response:
    code = error.name.lower().replace(" ", "_")
    body = ApiError(code, error.description or code).to_schema().model_dump_json()
    return Response(body, error.code, error.get_headers(), mimetype="application/json")


def handle_large_body(_error: RequestEntityTooLarge) -> Response:
    limit = request.max_content_length
    return handle_api_error(
        TooLargeError("body_too_large", f"body exceeds max_bytes={limit}", maxBytes=limit)
    )


def handle_rate_limit(error: RateLimitExceeded) -> Response:
    limit = str(error.limit.limit)
    return handle_api_error(
        TooManyRequestsError("rate_limited", f"request rate exceeds limit={limit}", limit=limit)
    )


def handle_database_outage(error: Exception) -> Response:
    logger.error("database operation failed: %s", error)
    return handle_api_error(UnavailableError("service_unavailable", "database is unavailable"))


def init_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(RequestEntityTooLarge, handle_large_body)
    app.register_error_handler(RateLimitExceeded, handle_rate_limit)
    app.register_error_handler(OperationalError, handle_database_outage)
    app.register_error_handler(PoolTimeoutError, handle_database_outage)
