"""The challenge's rules as a pure function.

`src/features/challenge/engine/reducer.ts` is its twin; shared test vectors hold them equal.
"""

from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from floodlit.challenges import action_schemas as actions
from floodlit.challenges.standings import get_next_pairing
from floodlit.challenges.state_schemas import (
    MAX_PLAYER_COUNT,
    ChallengeMatch,
    ChallengePhase,
    ChallengePlayer,
    ChallengeState,
    MatchRound,
    MatchStatus,
    UndoEntry,
    UndoType,
)

MAX_GOAL_COUNT = 99
MAX_LEAGUE_MATCH_COUNT = 200
MAX_UNDO_DEPTH = 30


class RejectionCode(StrEnum):
    CHALLENGE_EXISTS = "challenge_exists"
    STALE_ACTION = "stale_action"
    SCORE_OUT_OF_RANGE = "score_out_of_range"
    SHOOTOUT_WINNER_REQUIRED = "shootout_winner_required"
    PLAYER_ALREADY_ADDED = "player_already_added"
    PLAYER_LIMIT_REACHED = "player_limit_reached"
    MATCH_LIMIT_REACHED = "match_limit_reached"


class ActionRejectedError(Exception):
    def __init__(self, code: str) -> None:
        super().__init__(f"action is rejected with code={code}")
        self.code = code


def reduce_challenge(
    state: ChallengeState | None, action: actions.ChallengeAction
) -> ChallengeState | None:
    """Return the state after `action`, or raise ActionRejectedError. `state` is not modified."""
    if isinstance(action, actions.KickOffAction):
        _require(state is None, RejectionCode.CHALLENGE_EXISTS)
        return _kick_off(action)
    if state is None or state.matches[-1].id != action.match_id:
        raise ActionRejectedError(RejectionCode.STALE_ACTION)

    match action:
        case actions.ScoreTapAction():
            return _tap_score(state, action)
        case actions.ClockAction():
            return _set_clock(state, action)
        case actions.EndMatchAction():
            return _end_match(state, action)
        case actions.StartMatchAction():
            return _start_match(state, action)
        case actions.EndLeagueAction():
            return _end_league(state, action)
        case actions.AddPlayerAction():
            return _add_player(state, action)
        case actions.UndoAction():
            return _undo_action(state, action)
        case actions.DiscardAction():
            return None


def _require(condition: bool, code: RejectionCode = RejectionCode.STALE_ACTION) -> None:
    if not condition:
        raise ActionRejectedError(code)


def _get_live_match(state: ChallengeState) -> ChallengeMatch:
    _require(state.matches[-1].status is MatchStatus.LIVE)
    return state.matches[-1]


def _require_between_matches(state: ChallengeState) -> None:
    _require(state.matches[-1].status is MatchStatus.ENDED)
    _require(state.phase is not ChallengePhase.DONE)


def _update_state(state: ChallengeState, **changes: object) -> ChallengeState:
    return state.model_copy(update=changes)


def _update_match(state: ChallengeState, **changes: object) -> ChallengeState:
    *earlier_matches, match = state.matches
    return _update_state(state, matches=[*earlier_matches, match.model_copy(update=changes)])


def _update_players(
    state: ChallengeState, team_id: UUID, players: list[ChallengePlayer]
) -> ChallengeState:
    teams = [
        team.model_copy(update={"players": players}) if team.id == team_id else team
        for team in state.teams
    ]
    return _update_state(state, teams=teams)


def _push_undo_entry(
    state: ChallengeState, action: actions.Action, undo_type: UndoType, team_id: UUID | None = None
) -> ChallengeState:
    entry = UndoEntry(action_id=action.id, type=undo_type, team_id=team_id)
    return _update_state(state, undo_stack=[*state.undo_stack, entry][-MAX_UNDO_DEPTH:])


def _append_match(state: ChallengeState, action: actions.Action) -> ChallengeState:
    match = ChallengeMatch(
        **dict(get_next_pairing(state)),
        id=action.id,
        status=MatchStatus.LIVE,
        home_goals=0,
        away_goals=0,
        shootout_winner_id=None,
        started_at=action.occurred_at,
        ended_at=None,
        paused_at=None,
        paused_ms=0,
    )
    return _update_state(state, matches=[*state.matches, match])


def _add_goals(state: ChallengeState, team_id: UUID | None, delta: int) -> ChallengeState:
    match = _get_live_match(state)
    _require(team_id in (match.home_team_id, match.away_team_id))
    home_goals = match.home_goals + (delta if team_id == match.home_team_id else 0)
    away_goals = match.away_goals + (delta if team_id == match.away_team_id else 0)
    is_in_range = all(0 <= goals <= MAX_GOAL_COUNT for goals in (home_goals, away_goals))
    _require(is_in_range, RejectionCode.SCORE_OUT_OF_RANGE)
    return _update_match(state, home_goals=home_goals, away_goals=away_goals)


def _kick_off(action: actions.KickOffAction) -> ChallengeState:
    state = ChallengeState(
        phase=ChallengePhase.LEAGUE,
        team_size=action.team_size,
        match_minutes=action.match_minutes,
        playoffs=action.playoffs,
        teams=action.teams,
        matches=[],
        undo_stack=[],
    )
    return _append_match(state, action)


def _tap_score(state: ChallengeState, action: actions.ScoreTapAction) -> ChallengeState:
    undo_type = UndoType.GOAL_ADDED if action.delta > 0 else UndoType.GOAL_REMOVED
    state = _add_goals(state, action.team_id, action.delta)
    return _push_undo_entry(state, action, undo_type, action.team_id)


def _set_clock(state: ChallengeState, action: actions.ClockAction) -> ChallengeState:
    match = _get_live_match(state)
    if action.is_paused:
        return _update_match(state, paused_at=match.paused_at or action.occurred_at)
    pause = action.occurred_at - (match.paused_at or action.occurred_at)
    pause_ms = max(0, pause // timedelta(milliseconds=1))
    return _update_match(state, paused_at=None, paused_ms=match.paused_ms + pause_ms)


def _end_match(state: ChallengeState, action: actions.EndMatchAction) -> ChallengeState:
    match = _get_live_match(state)
    has_shootout = match.round is not MatchRound.LEAGUE and match.home_goals == match.away_goals
    has_winner = action.shootout_winner_id in (match.home_team_id, match.away_team_id)
    _require(has_winner or not has_shootout, RejectionCode.SHOOTOUT_WINNER_REQUIRED)
    state = _update_match(
        state,
        status=MatchStatus.ENDED,
        ended_at=action.occurred_at,
        shootout_winner_id=action.shootout_winner_id if has_shootout else None,
    )
    if match.round is MatchRound.FINAL:
        state = _update_state(state, phase=ChallengePhase.DONE)
    return _push_undo_entry(state, action, UndoType.MATCH_ENDED)


def _start_match(state: ChallengeState, action: actions.StartMatchAction) -> ChallengeState:
    _require_between_matches(state)
    if state.phase is ChallengePhase.LEAGUE:
        _require(len(state.matches) < MAX_LEAGUE_MATCH_COUNT, RejectionCode.MATCH_LIMIT_REACHED)
    return _push_undo_entry(_append_match(state, action), action, UndoType.MATCH_STARTED)


def _end_league(state: ChallengeState, action: actions.EndLeagueAction) -> ChallengeState:
    _require_between_matches(state)
    _require(state.phase is ChallengePhase.LEAGUE)
    phase = ChallengePhase.PLAYOFFS if state.playoffs else ChallengePhase.DONE
    return _push_undo_entry(_update_state(state, phase=phase), action, UndoType.LEAGUE_ENDED)


def _add_player(state: ChallengeState, action: actions.AddPlayerAction) -> ChallengeState:
    _require_between_matches(state)
    players = [player for team in state.teams for player in team.players]
    used_ids = {player.id for player in players} | {player.user_id for player in players}
    new_ids = {action.player.id, action.player.user_id or action.player.id}
    _require(used_ids.isdisjoint(new_ids), RejectionCode.PLAYER_ALREADY_ADDED)
    _require(len(players) < MAX_PLAYER_COUNT, RejectionCode.PLAYER_LIMIT_REACHED)
    team = min(state.teams, key=lambda team: len(team.players))
    state = _update_players(state, team.id, [*team.players, action.player])
    return _push_undo_entry(state, action, UndoType.PLAYER_ADDED, team.id)


def _undo_action(state: ChallengeState, action: actions.UndoAction) -> ChallengeState:
    _require(bool(state.undo_stack) and state.undo_stack[-1].action_id == action.action_id)
    *undo_stack, entry = state.undo_stack
    state = _update_state(state, undo_stack=undo_stack)

    match entry.type:
        case UndoType.GOAL_ADDED:
            return _add_goals(state, entry.team_id, -1)
        case UndoType.GOAL_REMOVED:
            return _add_goals(state, entry.team_id, 1)
        case UndoType.MATCH_STARTED:
            return _update_state(state, matches=state.matches[:-1])
        case UndoType.MATCH_ENDED:
            if state.phase is ChallengePhase.DONE:
                state = _update_state(state, phase=ChallengePhase.PLAYOFFS)
            return _update_match(
                state, status=MatchStatus.LIVE, ended_at=None, shootout_winner_id=None
            )
        case UndoType.LEAGUE_ENDED:
            return _update_state(state, phase=ChallengePhase.LEAGUE)
        case UndoType.PLAYER_ADDED:
            team = next(team for team in state.teams if team.id == entry.team_id)
            return _update_players(state, team.id, team.players[:-1])
