from uuid import UUID

from floodlit.accounts.authentication import get_current_user
from floodlit.bookings import operations
from floodlit.bookings.detail import get_timeslot_detail
from floodlit.bookings.my_games import find_my_games
from floodlit.bookings.schemas import MyGamesQuery, TimeslotDetail
from floodlit.core.database import db
from floodlit.core.routing import ApiBlueprint
from floodlit.core.schemas import Unvalidated
from floodlit.timeslots.schemas import BookingRequest, TimeslotPage

blueprint = ApiBlueprint(__name__)


def _commit_and_get_detail(timeslot_id: UUID) -> Unvalidated[TimeslotDetail]:
    """Commit first, so that the next player does not wait for the lock while this one reads."""
    db.session.commit()
    return get_timeslot_detail(timeslot_id, get_current_user().id)


@blueprint.get("/timeslots/<timeslot_id>")
def get_timeslot(timeslot_id: UUID) -> Unvalidated[TimeslotDetail]:
    return get_timeslot_detail(timeslot_id, get_current_user().id)


@blueprint.put("/timeslots/<timeslot_id>/attendance", locks_session=True)
def join_timeslot(timeslot_id: UUID, body: BookingRequest) -> Unvalidated[TimeslotDetail]:
    """Take a spot in a free game or join any game's waitlist. A repeat may change the guests."""
    operations.join_timeslot(timeslot_id, get_current_user(), body.guests)
    return _commit_and_get_detail(timeslot_id)


@blueprint.delete("/timeslots/<timeslot_id>/attendance")
def leave_timeslot(timeslot_id: UUID) -> Unvalidated[TimeslotDetail]:
    """Leave the game or its waitlist, give up a hold, or decline an offer."""
    operations.leave_timeslot(timeslot_id, get_current_user())
    return _commit_and_get_detail(timeslot_id)


@blueprint.put("/timeslots/<timeslot_id>/interest", locks_session=True)
def add_interest(timeslot_id: UUID) -> Unvalidated[TimeslotDetail]:
    operations.add_interest(timeslot_id, get_current_user())
    return _commit_and_get_detail(timeslot_id)


@blueprint.delete("/timeslots/<timeslot_id>/interest")
def remove_interest(timeslot_id: UUID) -> Unvalidated[TimeslotDetail]:
    operations.remove_interest(timeslot_id, get_current_user())
    return _commit_and_get_detail(timeslot_id)


@blueprint.get("/me/timeslots")
def list_my_games(query: MyGamesQuery) -> Unvalidated[TimeslotPage]:
    """Upcoming games are those that the viewer has booked, waits for or is interested in."""
    return find_my_games(query, get_current_user().id)
