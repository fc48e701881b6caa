"""Let the map group live venues from their index alone."""

import sqlalchemy as sa
from alembic import op

revision = "0021"
down_revision = "0020"


def upgrade() -> None:
    op.drop_index("ix_venues_point")
    op.create_index(
        "ix_venues_live_point",
        "venues",
        [sa.text("point(lng, lat)")],
        postgresql_using="spgist",
        postgresql_include=["lat", "lng", "surface"],
        postgresql_where=sa.text("status IN ('approved', 'verified')"),
    )
