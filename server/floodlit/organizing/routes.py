from floodlit.accounts.authentication import get_current_user
from floodlit.bookings.detail import get_timeslot_detail
from floodlit.bookings.schemas import TimeslotDetail
from floodlit.core.routing import ApiBlueprint
from floodlit.organizing import operations
from floodlit.organizing.schemas import TimeslotCreation

blueprint = ApiBlueprint(__name__)


@blueprint.post("/timeslots", status=201)
def create_timeslot(body: TimeslotCreation) -> TimeslotDetail:
    organizer = get_current_user()
    timeslot = operations.create_timeslot(body, organizer)
    return get_timeslot_detail(timeslot.id, organizer.id)
