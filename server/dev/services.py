"""The local PostgreSQL and Redis, as development, tests and benchmarks use them."""

import os

from redis import Redis
from sqlalchemy import Connection, NullPool, create_engine, make_url, text

from floodlit.core.database import get_engine_url


def get_database_url(name_suffix: str = "") -> str:
    url = make_url(os.environ.get("DATABASE_URL", "postgresql:///floodlit"))
    return url.set(database=f"{url.database}{name_suffix}").render_as_string(hide_password=False)


def get_redis_url() -> str:
    return os.environ.get("REDIS_URL", "redis://localhost:6379/0")


def connect_to_cluster(database_url: str) -> Connection:
    url = get_engine_url(database_url).set(database="postgres")
    return create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect()


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    name = make_url(database_url).database or ""
    with connect_to_cluster(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.execute(text(f"CREATE DATABASE {quoted_name}"))


def drop_database(database_url: str) -> None:
    with connect_to_cluster(database_url) as connection:
        name = make_url(database_url).database or ""
        quoted_name = connection.dialect.identifier_preparer.quote(name)
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))


def delete_redis_keys(redis_url: str, key_prefix: str) -> None:
    with Redis.from_url(redis_url) as redis:
        if keys := list(redis.scan_iter(f"{key_prefix}:*", count=1000)):
            redis.delete(*keys)
