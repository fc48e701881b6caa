from flask import Flask, g, request
from flask_limiter import Limiter

from floodlit.core.settings import Settings


def get_rate_limit_key() -> str:
    """Return the signed-in account, or the client's address on a public route."""
    return str(g.get("user_id") or request.remote_addr)


limiter = Limiter(get_rate_limit_key)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_ENABLED=settings.ratelimit_enabled,
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": f"{settings.redis_key_prefix}:limits",
            "socket_connect_timeout": 1,
            "socket_timeout": 1,
        },
        # While Redis is down, each process counts in its own memory.
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
    )
    limiter.init_app(app)
