from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, exists, select

from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.errors import ConflictError, ForbiddenError
from floodlit.core.sql import VIEWER_ID
from floodlit.timeslots import rules
from floodlit.timeslots.models import Timeslot
from floodlit.venues.models import VenueManager


class ManagerRequiredError(ForbiddenError):
    def __init__(self, timeslot_id: UUID, user_id: UUID) -> None:
        super().__init__(
            "organizer_required", f"user_id={user_id} does not manage timeslot_id={timeslot_id}"
        )


def build_manager_condition(user_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Whether the user organizes the enclosing query's Timeslot, or manages it for its venue."""
    is_venue_manager = (
        exists()
        .where(VenueManager.venue_id == Timeslot.venue_id, VenueManager.user_id == user_id)
        .correlate_except(VenueManager)
    )
    is_organizer = Timeslot.organizer_id.is_not_distinct_from(user_id)
    return is_organizer | (Timeslot.is_venue_game & is_venue_manager)


_MANAGED_TIMESLOT_QUERY = select(Timeslot).where(
    Timeslot.id == bindparam("timeslot_id"), build_manager_condition(VIEWER_ID)
)


def find_managed_timeslot(timeslot_id: UUID, user_id: UUID) -> Timeslot | None:
    parameters = {"timeslot_id": timeslot_id, "viewer_id": user_id}
    return db.session.scalar(_MANAGED_TIMESLOT_QUERY, parameters)


def require_manager(timeslot: Timeslot, user_id: UUID) -> None:
    if find_managed_timeslot(timeslot.id, user_id) is None:
        raise ManagerRequiredError(timeslot.id, user_id)


def require_open(timeslot: Timeslot) -> None:
    """Refuse an imported, cancelled or started timeslot."""
    if closure := rules.get_closure(timeslot, get_current_time()):
        raise ConflictError(closure, f"timeslot_id={timeslot.id} is closed: {closure}")
