from flask import Flask
from flask_socketio import SocketIO

from floodlit.core.database import run_after_commit
from floodlit.core.routing import MAX_JSON_BYTES
from floodlit.core.schemas import Schema
from floodlit.core.settings import Settings

socketio = SocketIO()


def emit_after_commit(
    event: str, payload: Schema, to: str | list[str], excluded_socket_ids: list[str] | None = None
) -> None:
    """Send to a room, or to a list of socket ids."""
    data = payload.model_dump(mode="json")
    # Socket.IO takes an empty `to` for every socket. Its stubs omit the list.
    if to:
        run_after_commit(lambda: socketio.emit(event, data, to=to, skip_sid=excluded_socket_ids))  # type: ignore[arg-type]


def init_realtime(app: Flask, settings: Settings) -> None:
    socketio.init_app(  # type: ignore[call-arg]  # The stubs omit `transports`.
        app,
        async_mode="gevent",
        transports=["websocket"],
        message_queue=settings.redis_url,
        channel=f"{settings.redis_key_prefix}:socketio",
        max_http_buffer_size=MAX_JSON_BYTES,
        # Sockets authenticate with a token, never a cookie, so the origin grants nothing.
        cors_allowed_origins="*",
    )
