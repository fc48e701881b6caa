"""Create the safety tables."""

import sqlalchemy as sa
from alembic import op

revision = "0017"
down_revision = "0016"


def upgrade() -> None:
    create_tables()


def create_tables() -> None:
    op.create_table(
        "safety_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("player_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("message_text", sa.Text(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "harassment",
                "offensive_content",
                "dangerous_behavior",
                "spam",
                "other",
                name="safetyreportreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "resolution",
            sa.Enum(
                "dismiss",
                "remove_content",
                "suspend",
                name="safetyresolution",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("resolved_by_id", sa.Uuid(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["player_id"], ["users.id"], name=op.f("fk_safety_reports_player_id")
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_safety_reports_reporter_id")
        ),
        sa.ForeignKeyConstraint(
            ["resolved_by_id"], ["users.id"], name=op.f("fk_safety_reports_resolved_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_safety_reports")),
    )
    op.create_index(
        op.f("ix_safety_reports_player_id"), "safety_reports", ["player_id"], unique=False
    )
    op.create_index(
        "ix_safety_reports_queue",
        "safety_reports",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(
        op.f("ix_safety_reports_reporter_id"), "safety_reports", ["reporter_id"], unique=False
    )
    op.create_index(
        "uq_safety_reports_open",
        "safety_reports",
        ["reporter_id", "player_id", "message_id"],
        unique=True,
        postgresql_nulls_not_distinct=True,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
