"""A player's record, read in one query."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, case, false, func, select, true, union

from floodlit.accounts.models import User
from floodlit.accounts.queries import PLAYER_COLUMNS
from floodlit.blocks.queries import build_block_condition
from floodlit.challenges.models import Challenge, Match, Team, TeamPlayer
from floodlit.challenges.state_schemas import ChallengePhase, MatchStatus
from floodlit.core.clock import get_current_time
from floodlit.core.errors import NotFoundError
from floodlit.core.sql import NOW, VIEWER_ID, fetch_rows
from floodlit.players.schemas import MatchOutcome, PlayerProfile
from floodlit.timeslots.models import Attendance, AttendanceState, Timeslot

FORM_LENGTH = 5

_PLAYER_ID = bindparam("player_id", type_=User.id.type)
_IS_PLAYER = TeamPlayer.user_id == _PLAYER_ID


def _select_counts() -> Select[*tuple[Any, ...]]:
    timeslot_ids = union(
        select(Attendance.timeslot_id).where(
            Attendance.user_id == _PLAYER_ID, Attendance.state == AttendanceState.GOING
        ),
        select(TeamPlayer.challenge_id).where(_IS_PLAYER).correlate(None),
    )
    has_check_in = func.coalesce(Challenge.phase != ChallengePhase.SETUP, false())
    is_checked_in = TeamPlayer.id.is_not(None)
    # A challenge that is tried out before the game's start makes nobody a no-show.
    is_no_show = has_check_in & ~is_checked_in & (Timeslot.starts_at <= NOW)
    return (
        select(
            func.count().filter(is_checked_in | ~has_check_in).label("game_count"),
            func.count().filter(Team.is_best).label("best_team_count"),
            func.count().filter(is_checked_in).label("turn_up_count"),
            func.count().filter(is_checked_in | is_no_show).label("check_in_game_count"),
        )
        .select_from(Timeslot)
        .outerjoin(Challenge, Challenge.id == Timeslot.id)
        .outerjoin(TeamPlayer, (TeamPlayer.challenge_id == Timeslot.id) & _IS_PLAYER)
        .outerjoin(Team, (Team.challenge_id == Timeslot.id) & (Team.id == TeamPlayer.team_id))
        .where(
            Timeslot.id.in_(timeslot_ids),
            Timeslot.cancelled_at.is_(None),
            (Timeslot.ends_at <= NOW) | (Challenge.phase == ChallengePhase.DONE),
        )
    )


def _select_outcomes() -> Select[*tuple[Any, ...]]:
    outcome = case(
        (Match.winner_id.is_(None), MatchOutcome.DRAW.value),
        (Match.winner_id == TeamPlayer.team_id, MatchOutcome.WIN.value),
        else_=MatchOutcome.LOSS.value,
    )
    return (
        select(outcome)
        .select_from(TeamPlayer)
        .join(Match, Match.challenge_id == TeamPlayer.challenge_id)
        .join(Timeslot, Timeslot.id == TeamPlayer.challenge_id)
        .where(
            _IS_PLAYER,
            TeamPlayer.team_id.in_([Match.home_team_id, Match.away_team_id]),
            Match.status == MatchStatus.ENDED,
            Match.number >= TeamPlayer.first_match_number,
            Timeslot.cancelled_at.is_(None),
        )
        .order_by(Match.ended_at.desc(), Match.number.desc())
        .limit(FORM_LENGTH)
    )


_COUNTS = _select_counts().subquery()
_PROFILE_QUERY = (
    select(
        *PLAYER_COLUMNS,
        _COUNTS,
        func.array(_select_outcomes().scalar_subquery()).label("newest_outcomes"),
        build_block_condition(VIEWER_ID, _PLAYER_ID).label("is_blocked"),
    )
    .join(_COUNTS, true())
    .where(User.id == _PLAYER_ID, User.deleted_at.is_(None))
)


def read_player_profile(player_id: UUID, viewer_id: UUID) -> PlayerProfile:
    parameters = {"player_id": player_id, "viewer_id": viewer_id, "now": get_current_time()}
    rows = fetch_rows(_PROFILE_QUERY, parameters)
    if not rows:
        raise NotFoundError("player_not_found", f"user_id={player_id} does not exist")
    row = rows[0]
    has_rate = row.check_in_game_count > 0
    return PlayerProfile(
        **row._asdict(),
        turn_up_rate=row.turn_up_count / row.check_in_game_count if has_rate else None,
        recent_form=row.newest_outcomes[::-1],
    )
