from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select, union

from floodlit.bookings.schemas import MyGamesQuery, MyGamesScope
from floodlit.core.clock import get_current_time
from floodlit.core.pagination import get_page_parameters, limit_to_page
from floodlit.core.schemas import Unvalidated
from floodlit.core.sql import NOW, VIEWER_ID, AnySelect, fetch_rows
from floodlit.timeslots.models import Attendance, AttendanceState, Interest, Timeslot
from floodlit.timeslots.queries import build_card_page, select_cards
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
def _build_query(scope: MyGamesScope, *, is_descending: bool) -> AnySelect:
    matches = select(Timeslot.id, Timeslot.starts_at).where(_SCOPE_CONDITIONS[scope])
    page = limit_to_page(matches, Timeslot.starts_at, Timeslot.id, is_descending=is_descending)
    return select_cards(page, is_descending=is_descending)


def find_my_games(query: MyGamesQuery, viewer_id: UUID) -> Unvalidated[TimeslotPage]:
    now = get_current_time()
    is_descending = query.scope is MyGamesScope.PAST
    parameters = get_page_parameters(query, is_descending=is_descending)
    statement = _build_query(query.scope, is_descending=is_descending)
    rows = fetch_rows(statement, parameters | {"viewer_id": viewer_id, "now": now})
    return build_card_page(rows, query, now)
