from uuid import UUID

from floodlit.accounts.authentication import get_current_user
from floodlit.bookings.detail import get_timeslot_detail
from floodlit.bookings.schemas import TimeslotDetail
from floodlit.core.rate_limits import limiter
from floodlit.core.routing import ApiBlueprint
from floodlit.core.schemas import Unvalidated
from floodlit.organizing import operations, queries
from floodlit.organizing.schemas import (
    BookingList,
    ScheduleQuery,
    TimeslotCreation,
    TimeslotOptions,
    TimeslotRowList,
    TimeslotUpdate,
)
from floodlit.venues.queries import get_visible_venue

blueprint = ApiBlueprint(__name__)


@blueprint.get("/venues/<venue_id>/timeslot-options")
def get_timeslot_options(venue_id: UUID) -> TimeslotOptions:
    user = get_current_user()
    return queries.get_timeslot_options(get_visible_venue(venue_id, user), user)


@blueprint.get("/venues/<venue_id>/schedule")
def get_venue_schedule(venue_id: UUID, query: ScheduleQuery) -> TimeslotRowList:
    """The timeslots that run on the venue's `date` or on the next day."""
    user = get_current_user()
    return queries.get_venue_schedule(get_visible_venue(venue_id, user), query.date, user)


@blueprint.post("/timeslots", status=201, locks_session=True)
@limiter.limit("120/hour")
def create_timeslot(body: TimeslotCreation) -> Unvalidated[TimeslotDetail]:
    organizer = get_current_user()
    timeslot = operations.create_timeslot(body, organizer)
    return get_timeslot_detail(timeslot.id, organizer.id)


@blueprint.patch("/timeslots/<timeslot_id>")
@limiter.limit("120/hour")
def update_timeslot(timeslot_id: UUID, body: TimeslotUpdate) -> Unvalidated[TimeslotDetail]:
    user = get_current_user()
    operations.update_timeslot(timeslot_id, body, user)
    return get_timeslot_detail(timeslot_id, user.id)


@blueprint.post("/timeslots/<timeslot_id>/cancel")
def cancel_timeslot(timeslot_id: UUID) -> Unvalidated[TimeslotDetail]:
    user = get_current_user()
    operations.cancel_timeslot(timeslot_id, user)
    return get_timeslot_detail(timeslot_id, user.id)


@blueprint.get("/timeslots/<timeslot_id>/attendees")
def list_bookings(timeslot_id: UUID) -> BookingList:
    user = get_current_user()
    return queries.list_bookings(queries.get_managed_timeslot(timeslot_id, user), user)


@blueprint.delete("/timeslots/<timeslot_id>/attendees/<user_id>")
def remove_attendee(timeslot_id: UUID, user_id: UUID) -> Unvalidated[TimeslotDetail]:
    user = get_current_user()
    operations.remove_attendee(timeslot_id, user_id, user)
    return get_timeslot_detail(timeslot_id, user.id)
