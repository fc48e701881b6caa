"""Create the series tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    create_tables()


def create_tables() -> None:
    op.create_table(
        "timeslot_series",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("organizer_id", sa.Uuid(), nullable=False),
        sa.Column("is_venue_game", sa.Boolean(), nullable=False),
        sa.Column("is_organizer_playing", sa.Boolean(), nullable=False),
        sa.Column("weekdays", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("local_start_time", sa.Time(), nullable=False),
        sa.Column("duration_minutes", sa.Integer(), nullable=False),
        sa.Column("first_date", sa.Date(), nullable=False),
        sa.Column("last_date", sa.Date(), nullable=True),
        sa.Column("next_date", sa.Date(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "pickup",
                "tournament",
                "sub_needed",
                name="timeslotkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("price_minor", sa.Integer(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("skill_min", sa.Integer(), nullable=False),
        sa.Column("skill_max", sa.Integer(), nullable=False),
        sa.Column("is_link_only", sa.Boolean(), nullable=False),
        sa.Column("allows_guests", sa.Boolean(), nullable=False),
        sa.Column("min_players", sa.Integer(), nullable=True),
        sa.Column("min_players_lead_minutes", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["organizer_id"], ["users.id"], name=op.f("fk_timeslot_series_organizer_id")
        ),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_timeslot_series_venue_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_timeslot_series")),
    )
    op.create_index(
        "ix_timeslot_series_next_date",
        "timeslot_series",
        ["next_date"],
        unique=False,
        postgresql_where=sa.text("next_date IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_timeslot_series_organizer_id"), "timeslot_series", ["organizer_id"], unique=False
    )
    op.create_index(
        op.f("ix_timeslot_series_venue_id"), "timeslot_series", ["venue_id"], unique=False
    )
    op.create_table(
        "series_occurrences",
        sa.Column("series_id", sa.Uuid(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("timeslot_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["series_id"], ["timeslot_series.id"], name=op.f("fk_series_occurrences_series_id")
        ),
        sa.ForeignKeyConstraint(
            ["timeslot_id"], ["timeslots.id"], name=op.f("fk_series_occurrences_timeslot_id")
        ),
        sa.PrimaryKeyConstraint("series_id", "local_date", name=op.f("pk_series_occurrences")),
        sa.UniqueConstraint("timeslot_id", name=op.f("uq_series_occurrences_timeslot_id")),
    )
