import sys
from datetime import UTC, datetime, timedelta

import psycopg
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from geoalchemy2 import alembic_helpers

from floodlit.core.database import Base, db

INSERT_GAME_IN_TOKYO = """
    WITH venue AS (
        INSERT INTO venues (id, name, normalized_name, lat, lng, time_zone, currency, status,
            created_at)
        VALUES (gen_random_uuid(), 'Park', 'park', 35.7, 139.7, 'Asia/Tokyo', 'JPY', 'approved',
            now())
        RETURNING id
    )
    INSERT INTO timeslots (id, venue_id, is_venue_game, kind, search_title, starts_at, ends_at,
        price_minor, currency, is_link_only, allows_guests, source, created_at, going_count,
        held_count, waitlist_count, interested_count)
    SELECT gen_random_uuid(), id, false, 'pickup', 'cup', '2030-05-01 10:00Z', '2030-05-01 11:00Z',
        0, 'JPY', false, false, 'imported', now(), 0, 0, 0, 0
    FROM venue
    RETURNING to_jsonb(timeslots)
"""
MOVE_GAME = """
    UPDATE timeslots
    SET price_minor = %(price_minor)s, starts_at = %(end)s - interval '1 hour', ends_at = %(end)s
    RETURNING to_jsonb(timeslots)
"""


@pytest.fixture
def upgrade_database(start_process, empty_database_url):
    def upgrade(revision):
        command = [sys.executable, "-m", "flask", "--app", "floodlit.wsgi", "db", "upgrade"]
        assert start_process([*command, revision], DATABASE_URL=empty_database_url).wait() == 0

    return upgrade


def test_migrations_match_models():
    context = MigrationContext.configure(
        db.session.connection(), opts={"include_object": alembic_helpers.include_object}
    )

    assert compare_metadata(context, Base.metadata) == []


def test_upgrade_adds_day_to_stored_game(empty_database_url, upgrade_database):
    upgrade_database("0018")
    with psycopg.connect(empty_database_url, autocommit=True) as connection:
        [stored_game] = connection.execute(INSERT_GAME_IN_TOKYO).fetchone()

        upgrade_database("head")

        query = "SELECT to_jsonb(timeslots), day_starts_at FROM timeslots"
        upgraded_game, day_starts_at = connection.execute(query).fetchone()
    assert upgraded_game.items() >= stored_game.items()
    assert day_starts_at == datetime(2030, 4, 30, 15, tzinfo=UTC)


def test_upgrade_copies_map_filters_to_stored_game(empty_database_url, upgrade_database):
    upgrade_database("0023")
    with psycopg.connect(empty_database_url, autocommit=True) as connection:
        connection.execute(INSERT_GAME_IN_TOKYO)
        connection.execute("UPDATE venues SET surface = 'sand', status = 'verified'")

        upgrade_database("head")

        copies = connection.execute("SELECT surface, is_venue_verified FROM timeslots").fetchone()
    assert copies == ("sand", True)


@pytest.mark.parametrize(
    ("price_minor", "days_ago", "is_settled"), [(0, 3, True), (0, 1, False), (650, 3, False)]
)
def test_upgrade_settles_only_free_games_that_are_due(
    empty_database_url, upgrade_database, price_minor, days_ago, is_settled
):
    upgrade_database("0022")
    with psycopg.connect(empty_database_url, autocommit=True) as connection:
        connection.execute(INSERT_GAME_IN_TOKYO)
        parameters = {"price_minor": price_minor, "end": datetime.now(UTC) - timedelta(days_ago)}
        [stored_game] = connection.execute(MOVE_GAME, parameters).fetchone()

        upgrade_database("head")

        [upgraded_game] = connection.execute("SELECT to_jsonb(timeslots) FROM timeslots").fetchone()
    assert upgraded_game.items() >= stored_game.items()
    assert (upgraded_game["settled_at"] is not None) is is_settled
