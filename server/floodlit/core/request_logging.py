"""One log line per request, and the request's id on every line. Bodies and queries are omitted."""

import logging
import time
from uuid import uuid4

from flask import Flask, Response, g, has_app_context, request

from floodlit.core.settings import Settings

logger = logging.getLogger("floodlit.requests")


def add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = g.get("request_id", "-") if has_app_context() else "-"
    return True


def start_request() -> None:
    g.request_id = uuid4().hex
    g.request_start_time = time.perf_counter()


def log_response(response: Response) -> Response:
    duration_ms = (time.perf_counter() - g.request_start_time) * 1000
    logger.info("%s %r %d %.0fms", request.method, request.path, response.status_code, duration_ms)
    response.headers["X-Request-Id"] = g.request_id
    return response


def init_request_logging(app: Flask, settings: Settings) -> None:
    handler = logging.StreamHandler()
    handler.addFilter(add_request_id)
    logging.basicConfig(
        level=settings.log_level.upper(),
        format="%(asctime)s %(levelname)s request_id=%(request_id)s %(name)s: %(message)s",
        handlers=[handler],
    )
    app.before_request(start_request)
    app.after_request(log_response)
