from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, bindparam, or_, select, tuple_, union

from floodlit.bookings.schemas import MyGamesQuery, MyGamesScope
from floodlit.core.clock import get_current_time
from floodlit.core.pagination import decode_cursor
from floodlit.core.sql import NOW, VIEWER_ID, AnySelect, fetch_rows
from floodlit.timeslots.models import Attendance, AttendanceState, Interest, Timeslot
from floodlit.timeslots.queries import CARD_QUERY, build_card_page
from floodlit.timeslots.schemas import TimeslotPage

_ATTENDED_IDS = select(Attendance.timeslot_id).where(Attendance.user_id == VIEWER_ID)
_IS_GOING = Attendance.state == AttendanceState.GOING
_UPCOMING_IDS = union(
    _ATTENDED_IDS.where(
        or_(
            _IS_GOING,
            Attendance.state == AttendanceState.WAITLISTED,
            Attendance.hold_expires_at > NOW,
        )
    ),
    select(Interest.timeslot_id).where(Interest.user_id == VIEWER_ID),
)
_PAST_IDS = union(
    _ATTENDED_IDS.where(_IS_GOING),
    select(Timeslot.id).where(Timeslot.organizer_id == VIEWER_ID).correlate(None),
)
_SCOPE_CONDITIONS: dict[MyGamesScope, ColumnElement[bool]] = {
    MyGamesScope.UPCOMING: Timeslot.id.in_(_UPCOMING_IDS) & (Timeslot.ends_at > NOW),
    MyGamesScope.ORGANIZING: (Timeslot.organizer_id == VIEWER_ID) & (Timeslot.ends_at > NOW),
    MyGamesScope.PAST: Timeslot.id.in_(_PAST_IDS) & (Timeslot.ends_at <= NOW),
}


@cache
def _build_query(scope: MyGamesScope, *, has_cursor: bool) -> AnySelect:
    is_descending = scope is MyGamesScope.PAST
    sort_columns = (Timeslot.starts_at, Timeslot.id)
    order = [column.desc() if is_descending else column.asc() for column in sort_columns]
    matches = select(Timeslot.id).where(_SCOPE_CONDITIONS[scope])
    if has_cursor:
        sort_key = tuple_(*sort_columns)
        cursor = tuple_(
            bindparam("cursor_time", type_=Timeslot.starts_at.type),
            bindparam("cursor_id", type_=Timeslot.id.type),
        )
        matches = matches.where(sort_key < cursor if is_descending else sort_key > cursor)
    page = matches.order_by(*order).limit(bindparam("row_limit", type_=Integer)).subquery("page")
    return CARD_QUERY.join(page, page.c.id == Timeslot.id).order_by(*order)


def find_my_games(query: MyGamesQuery, viewer_id: UUID) -> TimeslotPage:
    now = get_current_time()
    parameters: dict[str, Any] = {"viewer_id": viewer_id, "now": now, "row_limit": query.limit + 1}
    if query.cursor:
        parameters["cursor_time"], parameters["cursor_id"] = decode_cursor(query.cursor)
    statement = _build_query(query.scope, has_cursor=bool(query.cursor))
    return build_card_page(fetch_rows(statement, parameters), query, now)
