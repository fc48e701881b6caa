from floodlit.accounts.authentication import get_current_user
from floodlit.core.routing import ApiBlueprint
from floodlit.core.schemas import Unvalidated
from floodlit.timeslots.schemas import TimeslotPage, TimeslotSearchQuery
from floodlit.timeslots.search import find_timeslots

blueprint = ApiBlueprint(__name__)


@blueprint.get("/timeslots", uses_generic_plans=True)
def search_timeslots(query: TimeslotSearchQuery) -> Unvalidated[TimeslotPage]:
    return find_timeslots(query, get_current_user().id)
