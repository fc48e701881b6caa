from floodlit.core.routing import ApiBlueprint
from floodlit.venues import search
from floodlit.venues.schemas import VenueSearchQuery, VenueSearchResults

blueprint = ApiBlueprint(__name__)


@blueprint.get("/venues")
def search_venues(query: VenueSearchQuery) -> VenueSearchResults:
    return VenueSearchResults(items=search.search_venues(query))
