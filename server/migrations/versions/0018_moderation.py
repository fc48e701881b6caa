"""Create the moderation tables."""

import sqlalchemy as sa
from alembic import op

revision = "0018"
down_revision = "0017"


def upgrade() -> None:
    create_tables()


def create_tables() -> None:
    op.create_table(
        "venue_actions",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("moderator_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "edited",
                "approved",
                "rejected",
                "merged",
                "verified",
                "unverified",
                "manager_added",
                "manager_removed",
                "claim_rejected",
                "report_resolved",
                "photo_removed",
                name="venueactionkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject_user_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["moderator_id"], ["users.id"], name=op.f("fk_venue_actions_moderator_id")
        ),
        sa.ForeignKeyConstraint(
            ["subject_user_id"], ["users.id"], name=op.f("fk_venue_actions_subject_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_venue_actions_venue_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_venue_actions")),
    )
    op.create_index(op.f("ix_venue_actions_venue_id"), "venue_actions", ["venue_id"], unique=False)
