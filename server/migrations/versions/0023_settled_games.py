"""Store which games are settled, and which payout accounts are owed."""

import sqlalchemy as sa
from alembic import op

revision = "0023"
down_revision = "0022"


def upgrade() -> None:
    op.add_column("timeslots", sa.Column("settled_at", sa.DateTime(timezone=True)))
    # Priced games are left to the server, whose first settlement of them sets is_owed.
    op.execute("""
        UPDATE timeslots SET settled_at = now()
        WHERE price_minor = 0 AND ends_at <= now() - interval '48 hours'
    """)
    op.create_index(
        "ix_timeslots_settlement_due",
        "timeslots",
        ["ends_at"],
        postgresql_where=sa.text("settled_at IS NULL"),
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
