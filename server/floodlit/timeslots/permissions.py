from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, exists, select

from floodlit.blocks.queries import build_block_condition
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.errors import ConflictError, ForbiddenError
from floodlit.core.sql import VIEWER_ID
from floodlit.timeslots import rules
from floodlit.timeslots.models import Attendance, Timeslot
from floodlit.venues.models import VenueManager

_BLOCK_QUERY = select(build_block_condition(bindparam("organizer_id"), bindparam("user_id")))


def build_manager_condition(user_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Whether the user organizes the enclosing query's Timeslot, or manages it for its venue."""
    is_venue_manager = (
        exists()
        .where(VenueManager.venue_id == Timeslot.venue_id, VenueManager.user_id == user_id)
        .correlate_except(VenueManager)
    )
    is_organizer = Timeslot.organizer_id.is_not_distinct_from(user_id)
    return is_organizer | (Timeslot.is_venue_game & is_venue_manager)


_MANAGER_QUERY = select(build_manager_condition(VIEWER_ID)).where(
    Timeslot.id == bindparam("timeslot_id")
)


def require_manager(timeslot: Timeslot, user_id: UUID) -> None:
    if not db.session.scalar(_MANAGER_QUERY, {"timeslot_id": timeslot.id, "viewer_id": user_id}):
        raise ForbiddenError(
            "organizer_required", f"user_id={user_id} does not manage timeslot_id={timeslot.id}"
        )


def require_open(timeslot: Timeslot) -> None:
    """Refuse an imported, cancelled or started timeslot."""
    if closure := rules.get_closure(timeslot, get_current_time()):
        raise ConflictError(closure, f"timeslot_id={timeslot.id} is closed: {closure}")


def is_excluded(timeslot: Timeslot, attendance: Attendance) -> bool:
    """Whether the organizer has removed or blocked the player."""
    if attendance.is_removed:
        return True
    parameters = {"organizer_id": timeslot.organizer_id, "user_id": attendance.user_id}
    return bool(db.session.connection().scalar(_BLOCK_QUERY, parameters))


def require_bookable(timeslot: Timeslot, attendance: Attendance) -> None:
    require_open(timeslot)
    if not attendance.is_active and is_excluded(timeslot, attendance):
        raise ForbiddenError(
            rules.JoinRefusal.NOT_ALLOWED,
            f"user_id={attendance.user_id} may not join timeslot_id={timeslot.id}",
        )
