"""The reducer's state. The table, the rotation and the best team derive from `matches`.

Each event parses the whole state, so these schemas have no validator written in Python.
"""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from floodlit.accounts.models import Position
from floodlit.accounts.schemas import Skill
from floodlit.core.schemas import Schema

MAX_PLAYER_COUNT = 80


class ChallengePhase(StrEnum):
    SETUP = "setup"
    LEAGUE = "league"
    PLAYOFFS = "playoffs"
    DONE = "done"


class TeamColor(StrEnum):
    LIME = "lime"
    CYAN = "cyan"
    ORANGE = "orange"
    VIOLET = "violet"
    PINK = "pink"
    WHITE = "white"


class MatchRound(StrEnum):
    LEAGUE = "league"
    SEMIFINAL = "semifinal"
    FINAL = "final"


class MatchStatus(StrEnum):
    LIVE = "live"
    ENDED = "ended"


class UndoType(StrEnum):
    GOAL_ADDED = "goal_added"
    GOAL_REMOVED = "goal_removed"
    MATCH_STARTED = "match_started"
    MATCH_ENDED = "match_ended"
    LEAGUE_ENDED = "league_ended"
    PLAYER_ADDED = "player_added"


class ChallengePlayer(Schema):
    id: UUID
    user_id: UUID | None = Field(description="Null for a guest or a walk-in.")
    host_id: UUID | None = Field(description="The user who brought this guest.")
    display_name: str = Field(
        max_length=40, pattern=r"^[^\x00]*$", description="Empty after an account deletion."
    )
    photo_url: str | None
    position: Position
    skill: Skill


class ChallengeTeam(Schema):
    """A team is named after its colour, in the reader's language."""

    id: UUID
    color: TeamColor
    players: list[ChallengePlayer] = Field(min_length=1, max_length=MAX_PLAYER_COUNT)


class MatchPairing(Schema):
    round: MatchRound
    home_team_id: UUID
    away_team_id: UUID


class ChallengeMatch(MatchPairing):
    id: UUID = Field(description="The id of the action that started the match.")
    status: MatchStatus
    home_goals: int
    away_goals: int
    shootout_winner_id: UUID | None
    started_at: datetime
    ended_at: datetime | None
    paused_at: datetime | None
    paused_ms: int = Field(description="The length of the pauses that have ended.")


class UndoEntry(Schema):
    action_id: UUID
    type: UndoType
    team_id: UUID | None


class ChallengeState(Schema):
    phase: ChallengePhase
    team_size: int
    match_minutes: int
    playoffs: bool
    teams: list[ChallengeTeam]
    matches: list[ChallengeMatch] = Field(description="In playing order, and never empty.")
    undo_stack: list[UndoEntry]


class TeamStanding(Schema):
    team_id: UUID
    played: int = 0
    wins: int = 0
    draws: int = 0
    losses: int = 0
    goals_for: int = 0
    goals_against: int = 0
    points: int = 0
