"""Index the text of games that are not settled, by region."""

import sqlalchemy as sa
from alembic import op

revision = "0025"
down_revision = "0024"


def upgrade() -> None:
    # A region is 4 by 4 cells of `get_grid_cell`.
    op.execute("""
        CREATE FUNCTION get_cell_region(cell integer) RETURNS integer
        LANGUAGE sql IMMUTABLE
        RETURN cell / 1440 / 4 * 360 + cell % 1440 / 4
    """)
    # The text is ASCII, so each letter takes one byte of the key.
    op.execute("""
        CREATE FUNCTION get_text_keys(region integer, words text) RETURNS bigint[]
        LANGUAGE sql IMMUTABLE COST 1000
        RETURN ARRAY(
            SELECT (region::bigint << 24) + (ascii(letters) << 16)
                + (ascii(substr(letters, 2)) << 8) + ascii(substr(letters, 3))
            FROM generate_series(1, length(words) - 2) AS first, substr(words, first, 3) AS letters
            WHERE strpos(letters, ' ') = 0
        )
    """)
    # Without fastupdate, no search reads a list of pending entries.
    op.create_index(
        "ix_timeslots_text",
        "timeslots",
        [sa.text("get_text_keys(get_cell_region(grid_cell), search_text)")],
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
        postgresql_where=sa.text(
            "cancelled_at IS NULL AND NOT is_link_only AND settled_at IS NULL"
        ),
    )
