"""Create the venue counts per grid cell, and the trigger that maintains them."""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"

# Cells are written in key order, so that concurrent statements cannot deadlock.
UPDATE_CELLS_FUNCTION = """
CREATE FUNCTION update_venue_cells() RETURNS trigger LANGUAGE plpgsql AS $function$
DECLARE
    added text := 'SELECT lat, lng, surface, status, 1 AS delta FROM new_rows';
    removed text := 'SELECT lat, lng, surface, status, -1 AS delta FROM old_rows';
    empty_cells tid[];
BEGIN
    EXECUTE $query$
        WITH changes AS (
            SELECT lat, lng, coalesce(surface, '') AS surface, status = 'verified' AS is_verified,
                sum(delta) AS delta
            FROM ($query$ || CASE TG_OP
                WHEN 'INSERT' THEN added
                WHEN 'DELETE' THEN removed
                ELSE added || ' UNION ALL ' || removed
            END || $query$) AS changed_rows
            WHERE status IN ('approved', 'verified')
            GROUP BY 1, 2, 3, 4
            HAVING sum(delta) <> 0
        ), updated_cells AS (
            INSERT INTO venue_cells AS cell
                (level, x, y, surface, is_verified, venue_count, lat_sum, lng_sum)
            SELECT level,
                floor((lng + 180) / 360 * (1 << level)),
                floor((lat + 90) / 360 * (1 << level)),
                surface, is_verified, sum(delta),
                sum(delta * (lat * 10000000)::bigint), sum(delta * (lng * 10000000)::bigint)
            FROM changes, generate_series(3, 14) AS level
            GROUP BY 1, 2, 3, 4, 5
            ORDER BY 1, 2, 3, 4, 5
            ON CONFLICT (level, x, y, surface, is_verified) DO UPDATE SET
                venue_count = cell.venue_count + excluded.venue_count,
                lat_sum = cell.lat_sum + excluded.lat_sum,
                lng_sum = cell.lng_sum + excluded.lng_sum
            RETURNING ctid AS row_id, venue_count
        )
        SELECT array_agg(row_id) FROM updated_cells WHERE venue_count <= 0
    $query$ INTO empty_cells;
    IF empty_cells IS NOT NULL THEN
        DELETE FROM venue_cells WHERE ctid = ANY (empty_cells);
    END IF;
    RETURN NULL;
END
$function$
"""

TRANSITION_TABLES = {
    "insert": "NEW TABLE AS new_rows",
    "update": "OLD TABLE AS old_rows NEW TABLE AS new_rows",
    "delete": "OLD TABLE AS old_rows",
}


def upgrade() -> None:
    create_tables()
    create_triggers()


def create_triggers() -> None:
    op.execute(UPDATE_CELLS_FUNCTION)
    for event, transition_tables in TRANSITION_TABLES.items():
        op.execute(
            f"CREATE TRIGGER update_cells_after_{event} AFTER {event} ON venues"
            f" REFERENCING {transition_tables} EXECUTE FUNCTION update_venue_cells()"
        )


def create_tables() -> None:
    op.create_table(
        "venue_cells",
        sa.Column("level", sa.SmallInteger(), nullable=False),
        sa.Column("x", sa.Integer(), nullable=False),
        sa.Column("y", sa.Integer(), nullable=False),
        sa.Column("surface", sa.Text(), nullable=False),
        sa.Column("is_verified", sa.Boolean(), nullable=False),
        sa.Column("venue_count", sa.Integer(), nullable=False),
        sa.Column("lat_sum", sa.BigInteger(), nullable=False),
        sa.Column("lng_sum", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint(
            "level", "x", "y", "surface", "is_verified", name=op.f("pk_venue_cells")
        ),
    )
