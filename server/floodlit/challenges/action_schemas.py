"""The organizer's actions, which are the reducer's input."""

from collections.abc import Sequence
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from floodlit.challenges.state_schemas import MAX_PLAYER_COUNT, ChallengePlayer, ChallengeTeam
from floodlit.core.schemas import Instant, RequestSchema


def _require_unique(field_name: str, values: Sequence[object]) -> None:
    if len(set(values)) < len(values):
        raise ValueError(f"{field_name} must be unique")


class Action(RequestSchema):
    id: UUID
    occurred_at: Instant = Field(description="By the phone's clock.")


class KickOffAction(Action):
    """Creates the challenge and starts its first match."""

    type: Literal["challenge:start"]
    team_size: int = Field(ge=1, le=MAX_PLAYER_COUNT)
    match_minutes: int = Field(ge=3, le=30)
    playoffs: bool
    teams: list[ChallengeTeam] = Field(min_length=2, max_length=6)

    @model_validator(mode="after")
    def validate_teams(self) -> Self:
        players = [player for team in self.teams for player in team.players]
        if len(players) > MAX_PLAYER_COUNT:
            raise ValueError(f"player_count={len(players)} exceeds {MAX_PLAYER_COUNT}")
        _require_unique("team id", [team.id for team in self.teams])
        _require_unique("team color", [team.color for team in self.teams])
        _require_unique("player id", [player.id for player in players])
        _require_unique("user_id", [player.user_id for player in players if player.user_id])
        return self


class MatchAction(Action):
    match_id: UUID = Field(description="The latest match, live or ended, that the phone showed.")


class ScoreTapAction(MatchAction):
    type: Literal["score:tap"]
    team_id: UUID
    delta: Literal[1, -1]


class ClockAction(MatchAction):
    type: Literal["clock:set"]
    is_paused: bool


class EndMatchAction(MatchAction):
    type: Literal["match:end"]
    shootout_winner_id: UUID | None


class StartMatchAction(MatchAction):
    type: Literal["match:start"]


class EndLeagueAction(MatchAction):
    type: Literal["league:end"]


class AddPlayerAction(MatchAction):
    type: Literal["player:add"]
    player: ChallengePlayer


class UndoAction(MatchAction):
    type: Literal["action:undo"]
    action_id: UUID = Field(description="The action on top of the undo stack.")


class DiscardAction(MatchAction):
    """Deletes the teams and results, so that the organizer can set up again."""

    type: Literal["challenge:discard"]


ChallengeAction = Annotated[
    KickOffAction
    | ScoreTapAction
    | ClockAction
    | EndMatchAction
    | StartMatchAction
    | EndLeagueAction
    | AddPlayerAction
    | UndoAction
    | DiscardAction,
    Field(discriminator="type"),
]
