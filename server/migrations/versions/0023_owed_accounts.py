"""Store which payout accounts are owed. The first settlement of the games that are due sets it."""

import sqlalchemy as sa
from alembic import op

revision = "0023"
down_revision = "0022"


def upgrade() -> None:
    op.add_column("timeslots", sa.Column("settled_at", sa.DateTime(timezone=True)))
    op.create_index(
        "ix_timeslots_settlement_due",
        "timeslots",
        ["ends_at"],
        postgresql_where=sa.text("price_minor > 0 AND settled_at IS NULL"),
    )
    op.add_column(
        "payout_accounts",
        sa.Column("is_owed", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    op.create_index(
        "ix_payout_accounts_owed",
        "payout_accounts",
        ["requested_at", "user_id"],
        postgresql_where=sa.text("is_owed"),
    )
