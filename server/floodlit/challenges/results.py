"""Mirrors the reducer's state in the teams, team_players and matches tables."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import Insert, insert

from floodlit.challenges.models import Match, Team, TeamPlayer
from floodlit.challenges.standings import get_best_team_id, get_standings, get_winner_id
from floodlit.challenges.state_schemas import ChallengeState, MatchStatus
from floodlit.core.database import db


def _build_upsert(model: type[Team | Match]) -> Insert:
    statement = insert(model)
    return statement.on_conflict_do_update(
        index_elements=model.__table__.primary_key, set_=dict(statement.excluded.items())
    )


_TEAM_UPSERT = _build_upsert(Team)
_MATCH_UPSERT = _build_upsert(Match)


def save_latest_match(challenge_id: UUID, state: ChallengeState) -> None:
    match = state.matches[-1]
    row = match.model_dump(by_alias=False, exclude={"shootout_winner_id", "paused_at", "paused_ms"})
    row.update(
        challenge_id=challenge_id,
        number=len(state.matches),
        winner_id=get_winner_id(match) if match.status is MatchStatus.ENDED else None,
    )
    db.session.connection().execute(_MATCH_UPSERT, row)


def save_results(challenge_id: UUID, state: ChallengeState | None) -> None:
    """Call this after one action, which changes no match but the latest."""
    if state is None:
        db.session.execute(delete(Team).where(Team.challenge_id == challenge_id))
        return
    _save_teams(challenge_id, state)
    _save_players(challenge_id, state)
    db.session.execute(
        delete(Match).where(Match.challenge_id == challenge_id, Match.number > len(state.matches))
    )
    save_latest_match(challenge_id, state)


def _save_teams(challenge_id: UUID, state: ChallengeState) -> None:
    colors = {team.id: team.color for team in state.teams}
    best_team_id = get_best_team_id(state)
    rows = [
        {
            "challenge_id": challenge_id,
            "id": standing.team_id,
            "color": colors[standing.team_id],
            "points": standing.points,
            "goals_for": standing.goals_for,
            "goals_against": standing.goals_against,
            "played": standing.played,
            "is_best": standing.team_id == best_team_id,
        }
        for standing in get_standings(state)
    ]
    db.session.connection().execute(_TEAM_UPSERT, rows)


def _save_players(challenge_id: UUID, state: ChallengeState) -> None:
    ended_match_count = sum(match.status is MatchStatus.ENDED for match in state.matches)
    rows = [
        {
            "challenge_id": challenge_id,
            "id": player.id,
            "team_id": team.id,
            "user_id": player.user_id,
            "host_id": player.host_id,
            "first_match_number": ended_match_count + 1,
        }
        for team in state.teams
        for player in team.players
    ]
    db.session.execute(
        delete(TeamPlayer).where(
            TeamPlayer.challenge_id == challenge_id,
            TeamPlayer.id.not_in([row["id"] for row in rows]),
        )
    )
    db.session.connection().execute(insert(TeamPlayer).on_conflict_do_nothing(), rows)
