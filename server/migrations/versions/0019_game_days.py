"""Store when each timeslot's day begins at its venue, for the map's "games today" filter."""

import sqlalchemy as sa
from alembic import op

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    op.drop_index("ix_timeslots_listed_start")
    op.add_column("timeslots", sa.Column("day_starts_at", sa.DateTime(timezone=True)))
    replace_venue_copy_triggers()
    op.execute("UPDATE timeslots SET venue_id = venue_id")
    op.alter_column("timeslots", "day_starts_at", nullable=False)
    op.create_index(
        "ix_timeslots_day",
        "timeslots",
        ["day_starts_at", "lng", "lat", "starts_at"],
        postgresql_include=["venue_id"],
        postgresql_where=sa.text("cancelled_at IS NULL AND NOT is_link_only"),
    )


def replace_venue_copy_triggers() -> None:
    # PostgreSQL reads a repeated midnight as its second pass. The previous day ends at the first.
    op.execute("""
        CREATE FUNCTION get_start_of_day(instant timestamptz, time_zone text) RETURNS timestamptz
        LANGUAGE sql STABLE
        RETURN least(
            date_trunc('day', instant, time_zone),
            timezone(time_zone, date_trunc('day', timezone(time_zone, instant)) - interval '1 s')
                + interval '1 s'
        )
    """)
    op.execute("""
        CREATE OR REPLACE FUNCTION copy_venue_columns() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            -- Transliteration can expand a name beyond the size limit of an index entry.
            SELECT location, lat, lng, get_grid_cell(lat, lng),
                left(NEW.search_title, 1000) || ' ' || left(normalized_name, 1000),
                get_start_of_day(NEW.starts_at, time_zone)
            INTO NEW.location, NEW.lat, NEW.lng, NEW.grid_cell, NEW.search_text, NEW.day_starts_at
            FROM venues WHERE id = NEW.venue_id;
            RETURN NEW;
        END $$
    """)
    op.execute("""
        CREATE OR REPLACE TRIGGER copy_venue_columns
        BEFORE INSERT OR UPDATE OF venue_id, search_title, starts_at ON timeslots
        FOR EACH ROW EXECUTE FUNCTION copy_venue_columns()
    """)
    op.execute("""
        CREATE OR REPLACE TRIGGER refresh_venue_timeslots
        AFTER UPDATE OF lat, lng, normalized_name, time_zone ON venues
        FOR EACH ROW EXECUTE FUNCTION refresh_venue_timeslots()
    """)
