"""Builds an organizer's events as a phone does, for the seed, tests and benchmarks."""

from collections.abc import Callable, Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from floodlit.accounts.models import Position, User
from floodlit.challenges.reducer import reduce_challenge
from floodlit.challenges.schemas import ChallengeEvent
from floodlit.challenges.state_schemas import (
    ChallengeMatch,
    ChallengePlayer,
    ChallengeState,
    ChallengeTeam,
    MatchStatus,
    TeamColor,
)
from floodlit.core.clock import get_current_time

ACTION_INTERVAL = timedelta(seconds=40)


def build_player(user: User | None = None, **overrides: Any) -> ChallengePlayer:
    """Return the user as a checked-in player, or a walk-in."""
    values = {
        "id": user.id if user else uuid4(),
        "user_id": user.id if user else None,
        "host_id": None,
        "display_name": user.display_name if user else "Walk-in",
        "photo_url": None,
        "position": user.position if user else Position.ANY,
        "skill": user.skill if user else 3,
    }
    return ChallengePlayer.model_validate(values | overrides)


def build_teams(team_count: int, players: Sequence[ChallengePlayer] = ()) -> list[ChallengeTeam]:
    """Deal `players` in turn. A team that gets none has one walk-in."""
    return [
        ChallengeTeam(
            id=uuid4(), color=color, players=list(players[index::team_count]) or [build_player()]
        )
        for index, color in enumerate(list(TeamColor)[:team_count])
    ]


def get_event_name(event: ChallengeEvent) -> str:
    return "score:tap" if event.action.type == "score:tap" else "challenge:event"


class ChallengeSession:
    """Each action is reduced into `state`, appended to `events` and passed to `send_event`."""

    def __init__(
        self,
        challenge_id: UUID,
        send_event: Callable[[ChallengeEvent], object] = lambda _event: None,
        *,
        state: ChallengeState | None = None,
        start_time: datetime | None = None,
    ) -> None:
        self.challenge_id = challenge_id
        self.send_event = send_event
        self.state = state
        self.time = (start_time or get_current_time()).replace(microsecond=0)
        self.device_id = uuid4()
        self.events: list[ChallengeEvent] = []

    @property
    def match(self) -> ChallengeMatch:
        if self.state is None:
            raise LookupError("the challenge has not started")
        return self.state.matches[-1]

    def build_event(self, action_type: str, **fields: Any) -> ChallengeEvent:
        action = {
            "type": action_type,
            "id": uuid4(),
            "occurred_at": self.time,
            "match_id": self.match.id if self.state else uuid4(),
        }
        return ChallengeEvent.model_validate(
            {
                "challenge_id": self.challenge_id,
                "device_id": self.device_id,
                "sequence_number": len(self.events) + 1,
                "action": action | fields,
            }
        )

    def apply_action(self, action_type: str, **fields: Any) -> ChallengeEvent:
        event = self.build_event(action_type, **fields)
        self.state = reduce_challenge(self.state, event.action)
        self.events.append(event)
        self.time += ACTION_INTERVAL
        self.send_event(event)
        return event

    def kick_off(self, teams: list[ChallengeTeam], *, playoffs: bool = False) -> ChallengeEvent:
        team_size = min(len(team.players) for team in teams)
        return self.apply_action(
            "challenge:start", teams=teams, team_size=team_size, match_minutes=7, playoffs=playoffs
        )

    def score_goals(self, home_goals: int, away_goals: int) -> None:
        """Tap goals into the live match, starting one if the last has ended."""
        if self.match.status is MatchStatus.ENDED:
            self.apply_action("match:start")
        team_ids = [self.match.home_team_id] * home_goals + [self.match.away_team_id] * away_goals
        for team_id in team_ids:
            self.apply_action("score:tap", team_id=team_id, delta=1)

    def play_matches(self, *scores: tuple[int, int]) -> None:
        """Play one match for each score. The away team wins a shoot-out."""
        for home_goals, away_goals in scores:
            self.score_goals(home_goals, away_goals)
            self.apply_action("match:end", shootout_winner_id=self.match.away_team_id)

    def end_league(self) -> None:
        self.apply_action("league:end")

    def undo_action(self) -> None:
        undo_stack = self.state.undo_stack if self.state else []
        self.apply_action("action:undo", action_id=undo_stack[-1].action_id)
