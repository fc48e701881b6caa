"""A game's chat is for its organizer, its attendees and its waitlist."""

from uuid import UUID

from sqlalchemy import bindparam, exists, select, union

from floodlit.blocks.queries import build_block_condition
from floodlit.core.database import db
from floodlit.core.errors import ForbiddenError, NotFoundError
from floodlit.core.sql import VIEWER_ID, fetch_rows
from floodlit.timeslots.models import Attendance, AttendanceState, Timeslot

TIMESLOT_ID = bindparam("timeslot_id", type_=Timeslot.id.type)

# A waitlisted player who is offered a spot holds it, and stays in the chat.
_IS_MEMBER_ATTENDANCE = Attendance.state.in_(
    [AttendanceState.GOING, AttendanceState.WAITLISTED]
) | ((Attendance.state == AttendanceState.HELD) & Attendance.is_offer)

VIEWER_TIMESLOT_IDS = union(
    select(Attendance.timeslot_id).where(Attendance.user_id == VIEWER_ID, _IS_MEMBER_ATTENDANCE),
    select(Timeslot.id).where(Timeslot.organizer_id == VIEWER_ID).correlate(None),
)

_MEMBERSHIP_QUERY = select(
    Timeslot.organizer_id.is_not_distinct_from(VIEWER_ID)
    | exists().where(
        Attendance.timeslot_id == Timeslot.id,
        Attendance.user_id == VIEWER_ID,
        _IS_MEMBER_ATTENDANCE,
    )
).where(Timeslot.id == TIMESLOT_ID)


def require_member(timeslot_id: UUID, user_id: UUID) -> None:
    rows = fetch_rows(_MEMBERSHIP_QUERY, {"timeslot_id": timeslot_id, "viewer_id": user_id})
    if not rows:
        raise NotFoundError("timeslot_not_found", f"timeslot_id={timeslot_id} does not exist")
    if not rows[0][0]:
        raise ForbiddenError(
            "chat_member_required", f"user_id={user_id} is not in timeslot_id={timeslot_id}"
        )


def find_recipient_ids(timeslot_id: UUID, sender_id: UUID) -> list[UUID]:
    """Return the members who have not blocked the sender, the sender included."""
    members = union(
        select(Attendance.user_id).where(
            Attendance.timeslot_id == timeslot_id, _IS_MEMBER_ATTENDANCE
        ),
        select(Timeslot.organizer_id).where(Timeslot.id == timeslot_id),
    ).subquery()
    query = select(members.c.user_id).where(~build_block_condition(members.c.user_id, sender_id))
    return list(db.session.scalars(query))
