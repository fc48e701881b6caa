"""Create the challenges tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    create_tables()


def create_tables() -> None:
    op.create_table(
        "challenge_viewers",
        sa.Column("challenge_id", sa.Uuid(), nullable=False),
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["challenge_id"], ["timeslots.id"], name=op.f("fk_challenge_viewers_challenge_id")
        ),
        sa.ForeignKeyConstraint(
            ["socket_id"],
            ["session_sockets.socket_id"],
            name=op.f("fk_challenge_viewers_socket_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_challenge_viewers_user_id")
        ),
        sa.PrimaryKeyConstraint("challenge_id", "socket_id", name=op.f("pk_challenge_viewers")),
    )
    op.create_index(
        op.f("ix_challenge_viewers_socket_id"), "challenge_viewers", ["socket_id"], unique=False
    )
    op.create_table(
        "challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "phase",
            sa.Enum(
                "setup",
                "league",
                "playoffs",
                "done",
                name="challengephase",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "state", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "sequence_numbers",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["id"], ["timeslots.id"], name=op.f("fk_challenges_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_challenges")),
    )
    op.create_table(
        "rejected_events",
        sa.Column("challenge_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["challenge_id"], ["challenges.id"], name=op.f("fk_rejected_events_challenge_id")
        ),
        sa.PrimaryKeyConstraint(
            "challenge_id", "device_id", "sequence_number", name=op.f("pk_rejected_events")
        ),
    )
    op.create_table(
        "teams",
        sa.Column("challenge_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "color",
            sa.Enum(
                "lime",
                "cyan",
                "orange",
                "violet",
                "pink",
                "white",
                name="teamcolor",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column("goals_for", sa.Integer(), nullable=False),
        sa.Column("goals_against", sa.Integer(), nullable=False),
        sa.Column("played", sa.Integer(), nullable=False),
        sa.Column("is_best", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["challenge_id"], ["challenges.id"], name=op.f("fk_teams_challenge_id")
        ),
        sa.PrimaryKeyConstraint("challenge_id", "id", name=op.f("pk_teams")),
    )
    op.create_table(
        "matches",
        sa.Column("challenge_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "round",
            sa.Enum(
                "league", "semifinal", "final", name="matchround", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("live", "ended", name="matchstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("home_team_id", sa.Uuid(), nullable=False),
        sa.Column("away_team_id", sa.Uuid(), nullable=False),
        sa.Column("home_goals", sa.Integer(), nullable=False),
        sa.Column("away_goals", sa.Integer(), nullable=False),
        sa.Column("winner_id", sa.Uuid(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["challenge_id", "away_team_id"],
            ["teams.challenge_id", "teams.id"],
            name=op.f("fk_matches_challenge_id_away_team_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["challenge_id", "home_team_id"],
            ["teams.challenge_id", "teams.id"],
            name=op.f("fk_matches_challenge_id_home_team_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("challenge_id", "number", name=op.f("pk_matches")),
    )
    op.create_table(
        "team_players",
        sa.Column("challenge_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("host_id", sa.Uuid(), nullable=True),
        sa.Column("first_match_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["challenge_id", "team_id"],
            ["teams.challenge_id", "teams.id"],
            name=op.f("fk_team_players_challenge_id_team_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["host_id"], ["users.id"], name=op.f("fk_team_players_host_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_team_players_user_id")),
        sa.PrimaryKeyConstraint("challenge_id", "id", name=op.f("pk_team_players")),
    )
    op.create_index(
        "ix_team_players_host",
        "team_players",
        ["host_id"],
        unique=False,
        postgresql_where=sa.text("host_id IS NOT NULL"),
    )
    op.create_index(
        "ix_team_players_user", "team_players", ["user_id", "challenge_id"], unique=True
    )
