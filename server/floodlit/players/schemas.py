from enum import StrEnum

from pydantic import Field

from floodlit.accounts.schemas import PlayerSummary


class MatchOutcome(StrEnum):
    WIN = "win"
    DRAW = "draw"
    LOSS = "loss"


class PlayerProfile(PlayerSummary):
    game_count: int
    best_team_count: int
    turn_up_rate: float | None = Field(description="Null until a game with check-in has counted.")
    check_in_game_count: int = Field(description="The number of games behind `turnUpRate`.")
    recent_form: list[MatchOutcome] = Field(description="The last five matches, oldest first.")
    is_blocked: bool = Field(description="By the viewer.")
