"""The backup and restore commands of docs/operations.md, on the development seed."""

import subprocess
import sys

import pytest
from sqlalchemy import NullPool, create_engine, inspect, text

from dev.services import drop_database, get_database_url
from floodlit.core.database import Base, get_engine_url

SCHEMA_OBJECTS_QUERY = text("""
    SELECT pg_get_triggerdef(oid) FROM pg_trigger WHERE NOT tgisinternal
    UNION ALL SELECT indexname FROM pg_indexes WHERE schemaname = 'public'
    UNION ALL SELECT conname FROM pg_constraint WHERE connamespace = 'public'::regnamespace
    UNION ALL SELECT sequencename || '=' || last_value FROM pg_sequences
    ORDER BY 1
""")


@pytest.fixture
def seeded_database_url(start_process):
    database_url = get_database_url("_test_seeded")
    command = [sys.executable, "-m", "dev.prepare", "--reset"]
    assert start_process(command, DATABASE_URL=database_url).wait() == 0
    yield database_url
    drop_database(database_url)


def describe_database(database_url):
    """Return each table's row count and checksum, and the database's other objects."""
    with create_engine(get_engine_url(database_url), poolclass=NullPool).connect() as connection:
        tables = {
            name: tuple(
                connection.exec_driver_sql(
                    f"SELECT count(*), sum(hashtextextended(t::text, 0)) FROM {name} AS t"
                ).one()
            )
            for name in inspect(connection).get_table_names()
        }
        return tables, connection.scalars(SCHEMA_OBJECTS_QUERY).all()


def test_dump_restores_whole(seeded_database_url, empty_database_url, tmp_path):
    dump_path = tmp_path / "floodlit.dump"

    dump_command = ["pg_dump", "--format", "custom", "--file", dump_path, seeded_database_url]
    subprocess.run(dump_command, check=True)
    restore_command = ["pg_restore", "--exit-on-error", "--dbname", empty_database_url, dump_path]
    subprocess.run(restore_command, check=True)

    tables, schema_objects = describe_database(empty_database_url)
    assert (tables, schema_objects) == describe_database(seeded_database_url)
    assert tables.keys() >= Base.metadata.tables.keys()
    assert all(tables[name][0] > 0 for name in ("users", "attendances", "payments", "challenges"))
