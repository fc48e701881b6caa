from uuid import UUID

from floodlit.accounts.authentication import get_current_user
from floodlit.core.rate_limits import limiter
from floodlit.core.routing import ApiBlueprint
from floodlit.core.schemas import Unvalidated
from floodlit.discovery import pins
from floodlit.discovery.schemas import VenuePins, VenuePinsQuery
from floodlit.discovery.venue_detail import get_venue_detail
from floodlit.venues import operations
from floodlit.venues.schemas import VenueCreation, VenueDetail

blueprint = ApiBlueprint(__name__)


@blueprint.get("/venues/pins", uses_generic_plans=True)
def get_venue_pins(query: VenuePinsQuery) -> Unvalidated[VenuePins]:
    return pins.get_venue_pins(query, get_current_user())


@blueprint.get("/venues/<venue_id>")
def get_venue(venue_id: UUID) -> VenueDetail:
    return get_venue_detail(venue_id, get_current_user())


@blueprint.post("/venues", status=201)
@limiter.limit("30/hour")
def create_venue(body: VenueCreation) -> VenueDetail:
    """Add a pending venue. A likely duplicate is not refused."""
    user = get_current_user()
    return get_venue_detail(operations.create_venue(body, user).id, user)
