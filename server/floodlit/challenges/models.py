from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from floodlit.challenges.state_schemas import ChallengePhase, MatchRound, MatchStatus, TeamColor
from floodlit.core.clock import get_current_time
from floodlit.core.database import Base, CreationTime


class Challenge(Base):
    """`state` is the reducer's state, which Team, TeamPlayer and Match mirror for queries."""

    __tablename__ = "challenges"

    id: Mapped[UUID] = mapped_column(ForeignKey("timeslots.id"), primary_key=True)
    phase: Mapped[ChallengePhase] = mapped_column(default=ChallengePhase.SETUP)
    state: Mapped[dict[str, Any] | None]
    version: Mapped[int] = mapped_column(default=0)
    sequence_numbers: Mapped[dict[str, Any]] = mapped_column(default=dict)
    updated_at: Mapped[CreationTime] = mapped_column(onupdate=get_current_time)


class Team(Base):
    __tablename__ = "teams"

    challenge_id: Mapped[UUID] = mapped_column(ForeignKey("challenges.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    color: Mapped[TeamColor]
    points: Mapped[int]
    goals_for: Mapped[int]
    goals_against: Mapped[int]
    played: Mapped[int]
    is_best: Mapped[bool]


def _reference_team(column_name: str) -> ForeignKeyConstraint:
    return ForeignKeyConstraint(
        ["challenge_id", column_name], ["teams.challenge_id", "teams.id"], ondelete="CASCADE"
    )


class TeamPlayer(Base):
    """A checked-in user, guest or walk-in."""

    __tablename__ = "team_players"
    __table_args__ = (
        _reference_team("team_id"),
        Index("ix_team_players_user", "user_id", "challenge_id", unique=True),
        Index("ix_team_players_host", "host_id", postgresql_where=text("host_id IS NOT NULL")),
    )

    challenge_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    team_id: Mapped[UUID]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    host_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # A late arrival has no share in the matches before this one.
    first_match_number: Mapped[int]


class Match(Base):
    __tablename__ = "matches"
    __table_args__ = (_reference_team("home_team_id"), _reference_team("away_team_id"))

    challenge_id: Mapped[UUID] = mapped_column(primary_key=True)
    number: Mapped[int] = mapped_column(primary_key=True)
    id: Mapped[UUID]
    round: Mapped[MatchRound]
    status: Mapped[MatchStatus]
    home_team_id: Mapped[UUID]
    away_team_id: Mapped[UUID]
    home_goals: Mapped[int]
    away_goals: Mapped[int]
    winner_id: Mapped[UUID | None]
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]


class RejectedEvent(Base):
    """Lets a repeat of the event get the same answer."""

    __tablename__ = "rejected_events"

    challenge_id: Mapped[UUID] = mapped_column(ForeignKey("challenges.id"), primary_key=True)
    device_id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence_number: Mapped[int] = mapped_column(primary_key=True)
    code: Mapped[str]


class ChallengeViewer(Base):
    """A socket in the challenge's room, recorded so that each broadcast can check its access."""

    __tablename__ = "challenge_viewers"

    challenge_id: Mapped[UUID] = mapped_column(ForeignKey("timeslots.id"), primary_key=True)
    socket_id: Mapped[str] = mapped_column(
        ForeignKey("session_sockets.socket_id", ondelete="CASCADE"), primary_key=True, index=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
