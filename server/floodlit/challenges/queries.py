from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, exists, select, union

from floodlit.challenges.models import Challenge
from floodlit.challenges.schemas import ChallengeSnapshot, ChallengeView
from floodlit.challenges.state_schemas import ChallengePhase
from floodlit.core.clock import get_current_time
from floodlit.core.errors import ForbiddenError, NotFoundError
from floodlit.core.sql import VIEWER_ID, AnyRow, fetch_rows
from floodlit.timeslots.models import Attendance, AttendanceState, Timeslot
from floodlit.timeslots.permissions import build_manager_condition

# An unfinished challenge stops counting as live this long after its last event.
LIVE_TIMEOUT = timedelta(hours=3)
MAX_LIVE_CHALLENGE_COUNT = 3

CHALLENGE_ID = bindparam("challenge_id", type_=Challenge.id.type)


def build_viewer_condition(user_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Whether the user may watch the challenge of the enclosing query's Timeslot."""
    is_going = (
        exists()
        .where(
            Attendance.timeslot_id == Timeslot.id,
            Attendance.user_id == user_id,
            Attendance.state == AttendanceState.GOING,
        )
        .correlate_except(Attendance)
    )
    return is_going | build_manager_condition(user_id)


_VIEW_QUERY = select(
    Timeslot.id,
    Challenge.version,
    Challenge.state,
    Challenge.sequence_numbers,
    build_manager_condition(VIEWER_ID).label("can_write"),
    build_viewer_condition(VIEWER_ID).label("can_watch"),
).outerjoin(Challenge, Challenge.id == Timeslot.id)

_SINGLE_VIEW_QUERY = _VIEW_QUERY.where(Timeslot.id == CHALLENGE_ID)

_VIEWER_TIMESLOT_IDS = union(
    select(Attendance.timeslot_id).where(
        Attendance.user_id == VIEWER_ID, Attendance.state == AttendanceState.GOING
    ),
    select(Timeslot.id).where(Timeslot.organizer_id == VIEWER_ID).correlate(None),
)
_LIVE_VIEWS_QUERY = (
    _VIEW_QUERY.where(
        Challenge.id.in_(_VIEWER_TIMESLOT_IDS),
        Challenge.phase.not_in([ChallengePhase.SETUP, ChallengePhase.DONE]),
        Challenge.updated_at > bindparam("updated_after"),
    )
    .order_by(Challenge.updated_at.desc())
    .limit(MAX_LIVE_CHALLENGE_COUNT)
)


def _build_view(row: AnyRow) -> ChallengeView:
    snapshot = ChallengeSnapshot(
        challenge_id=row.id,
        version=row.version or 0,
        state=row.state,
        sequence_numbers=row.sequence_numbers or {},
    )
    return ChallengeView(snapshot=snapshot, can_write=row.can_write)


def get_challenge_view(challenge_id: UUID, viewer_id: UUID) -> ChallengeView:
    rows = fetch_rows(_SINGLE_VIEW_QUERY, {"challenge_id": challenge_id, "viewer_id": viewer_id})
    if not rows:
        raise NotFoundError("timeslot_not_found", f"timeslot_id={challenge_id} does not exist")
    if not rows[0].can_watch:
        raise ForbiddenError(
            "attendee_required", f"user_id={viewer_id} is not going to timeslot_id={challenge_id}"
        )
    return _build_view(rows[0])


def find_live_challenge_views(viewer_id: UUID) -> list[ChallengeView]:
    parameters: dict[str, Any] = {
        "viewer_id": viewer_id,
        "updated_after": get_current_time() - LIVE_TIMEOUT,
    }
    return [_build_view(row) for row in fetch_rows(_LIVE_VIEWS_QUERY, parameters)]
