"""What derives from the matches. `src/features/challenge/engine/standings.ts` is its twin."""

from collections.abc import Collection, Iterable
from uuid import UUID

from floodlit.challenges.state_schemas import (
    ChallengeMatch,
    ChallengePhase,
    ChallengeState,
    MatchPairing,
    MatchRound,
    MatchStatus,
    TeamStanding,
)

WIN_POINTS = 3
DRAW_POINTS = 1
SEMIFINAL_TEAM_COUNT = 4


def get_winner_id(match: ChallengeMatch) -> UUID | None:
    if match.home_goals == match.away_goals:
        return match.shootout_winner_id
    return match.home_team_id if match.home_goals > match.away_goals else match.away_team_id


def get_ended_matches(state: ChallengeState, match_round: MatchRound) -> list[ChallengeMatch]:
    return [
        match
        for match in state.matches
        if match.round is match_round and match.status is MatchStatus.ENDED
    ]


def _tally_team(team_id: UUID, matches: Iterable[ChallengeMatch]) -> TeamStanding:
    scores = [
        (match.home_goals, match.away_goals)
        if match.home_team_id == team_id
        else (match.away_goals, match.home_goals)
        for match in matches
        if team_id in (match.home_team_id, match.away_team_id)
    ]
    wins = sum(scored > conceded for scored, conceded in scores)
    draws = sum(scored == conceded for scored, conceded in scores)
    return TeamStanding(
        team_id=team_id,
        played=len(scores),
        wins=wins,
        draws=draws,
        losses=len(scores) - wins - draws,
        goals_for=sum(scored for scored, _ in scores),
        goals_against=sum(conceded for _, conceded in scores),
        points=wins * WIN_POINTS + draws * DRAW_POINTS,
    )


def _get_ranking_key(standing: TeamStanding) -> tuple[int, int, int]:
    return -standing.points, standing.goals_against - standing.goals_for, -standing.goals_for


def _is_between(match: ChallengeMatch, team_ids: Collection[UUID]) -> bool:
    return match.home_team_id in team_ids and match.away_team_id in team_ids


def get_standings(state: ChallengeState) -> list[TeamStanding]:
    """Rank by points, goal difference, goals, head-to-head points, fewer matches, team order."""
    matches = get_ended_matches(state, MatchRound.LEAGUE)
    standings = [_tally_team(team.id, matches) for team in state.teams]

    def get_sort_key(standing: TeamStanding) -> tuple[int, ...]:
        ranking_key = _get_ranking_key(standing)
        tied_ids = {other.team_id for other in standings if _get_ranking_key(other) == ranking_key}
        tied_matches = [match for match in matches if _is_between(match, tied_ids)]
        return *ranking_key, -_tally_team(standing.team_id, tied_matches).points, standing.played

    return sorted(standings, key=get_sort_key)


def get_rotation(state: ChallengeState) -> list[UUID]:
    """Return the home team, the away team and the queue after the ended league matches.

    The team that stays on plays at home, so on a draw the home team is always the one to leave.
    """
    team_ids = [team.id for team in state.teams]
    if len(team_ids) == 2:
        return team_ids
    for match in get_ended_matches(state, MatchRound.LEAGUE):
        leaving_index = 1 if match.home_goals > match.away_goals else 0
        team_ids.append(team_ids.pop(leaving_index))
    return team_ids


def get_next_pairing(state: ChallengeState) -> MatchPairing:
    """Return the match that follows an ended match, in the league or playoff phase."""
    if state.phase is ChallengePhase.LEAGUE:
        match_round, team_ids = MatchRound.LEAGUE, get_rotation(state)
    else:
        match_round, team_ids = _get_playoff_teams(state)
    return MatchPairing(round=match_round, home_team_id=team_ids[0], away_team_id=team_ids[1])


def _get_playoff_teams(state: ChallengeState) -> tuple[MatchRound, list[UUID]]:
    seeds = [standing.team_id for standing in get_standings(state)]
    if len(seeds) < SEMIFINAL_TEAM_COUNT:
        return MatchRound.FINAL, seeds
    semifinals = get_ended_matches(state, MatchRound.SEMIFINAL)
    winner_ids = [winner_id for match in semifinals if (winner_id := get_winner_id(match))]
    if len(winner_ids) == 2:
        return MatchRound.FINAL, winner_ids
    return MatchRound.SEMIFINAL, [seeds[1], seeds[2]] if winner_ids else [seeds[0], seeds[3]]


def get_best_team_id(state: ChallengeState) -> UUID | None:
    if state.phase is not ChallengePhase.DONE:
        return None
    return get_winner_id(state.matches[-1]) if state.playoffs else get_standings(state)[0].team_id
