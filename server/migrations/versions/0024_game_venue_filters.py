"""Let the map apply all of its filters to today's games inside one index."""

import sqlalchemy as sa
from alembic import op

revision = "0024"
down_revision = "0023"


def upgrade() -> None:
    op.drop_index("ix_timeslots_day")
    op.add_column("timeslots", sa.Column("surface", sa.String(40)))
    op.add_column("timeslots", sa.Column("is_venue_verified", sa.Boolean()))
    replace_venue_copy_triggers()
    op.execute("UPDATE timeslots SET venue_id = venue_id")
    op.alter_column("timeslots", "is_venue_verified", nullable=False)
    op.create_index(
        "ix_timeslots_day",
        "timeslots",
        ["day_starts_at", "lng", "lat", "venue_id", "starts_at", "surface", "is_venue_verified"],
        postgresql_where=sa.text("cancelled_at IS NULL AND NOT is_link_only"),
    )


def replace_venue_copy_triggers() -> None:
    op.execute("""
        CREATE OR REPLACE FUNCTION copy_venue_columns() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            -- Transliteration can expand a name beyond the size limit of an index entry.
            SELECT location, lat, lng, get_grid_cell(lat, lng),
                left(NEW.search_title, 1000) || ' ' || left(normalized_name, 1000),
                get_start_of_day(NEW.starts_at, time_zone), surface, status = 'verified'
            INTO NEW.location, NEW.lat, NEW.lng, NEW.grid_cell, NEW.search_text, NEW.day_starts_at,
                NEW.surface, NEW.is_venue_verified
            FROM venues WHERE id = NEW.venue_id;
            RETURN NEW;
        END $$
    """)
    # A rejected venue's upcoming games are cancelled or moved, so the map never reads its copies.
    op.execute("""
        CREATE TRIGGER refresh_venue_timeslot_filters AFTER UPDATE OF surface, status ON venues
        FOR EACH ROW WHEN (
            NEW.status <> 'rejected'
            AND (NEW.surface, NEW.status) IS DISTINCT FROM (OLD.surface, OLD.status)
        )
        EXECUTE FUNCTION refresh_venue_timeslots()
    """)
