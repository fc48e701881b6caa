"""Checks PostgreSQL and Redis, then creates, migrates and seeds the database."""

import click
from flask_migrate import upgrade
from redis import Redis, RedisError
from sqlalchemy import make_url, text
from sqlalchemy.exc import DBAPIError

from dev.app import create_dev_app, create_dev_settings
from dev.seed import seed_database
from dev.services import connect_to_cluster, create_database, delete_redis_keys, drop_database


def check_postgresql(database_url: str) -> None:
    query = text("SELECT 1 FROM pg_available_extensions WHERE name = 'postgis'")
    try:
        with connect_to_cluster(database_url) as connection:
            has_postgis = connection.scalar(query)
    except DBAPIError as error:
        raise click.ClickException(
            f"Cannot connect to PostgreSQL at {make_url(database_url)}. "
            f"Start it, or set DATABASE_URL to its address.\n{error.orig}"
        ) from None
    if not has_postgis:
        raise click.ClickException("PostgreSQL has no PostGIS extension. Install PostGIS.")


def check_redis(redis_url: str) -> None:
    try:
        Redis.from_url(redis_url, socket_connect_timeout=2).ping()
    except RedisError as error:
        raise click.ClickException(
            f"Cannot connect to Redis. Start it, or set REDIS_URL to its address.\n{error}"
        ) from None


@click.command()
@click.option("--reset", is_flag=True, help="Delete the database and the Redis keys first.")
def prepare_database(reset: bool) -> None:
    settings = create_dev_settings()
    check_postgresql(settings.database_url)
    check_redis(settings.redis_url)
    if reset:
        drop_database(settings.database_url)
        delete_redis_keys(settings.redis_url, settings.redis_key_prefix)
    create_database(settings.database_url)
    with create_dev_app().app_context():
        upgrade()
        seed_database()


if __name__ == "__main__":
    prepare_database()
