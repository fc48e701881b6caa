"""Index the rows that the ledger and the list of failing refunds read."""

import sqlalchemy as sa
from alembic import op

revision = "0020"
down_revision = "0019"


def upgrade() -> None:
    op.create_index(
        "ix_timeslots_priced",
        "timeslots",
        ["organizer_id", "starts_at", "id"],
        postgresql_where=sa.text("price_minor > 0"),
    )
    op.create_index(
        "ix_refunds_unconfirmed",
        "refunds",
        ["created_at", "id"],
        postgresql_where=sa.text("confirmed_at IS NULL"),
    )
