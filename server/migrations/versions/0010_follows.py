"""Create the follows tables."""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    create_tables()


def create_tables() -> None:
    op.create_table(
        "venue_follows",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_venue_follows_user_id")),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_venue_follows_venue_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "venue_id", name=op.f("pk_venue_follows")),
    )
    op.create_index(op.f("ix_venue_follows_venue_id"), "venue_follows", ["venue_id"], unique=False)
