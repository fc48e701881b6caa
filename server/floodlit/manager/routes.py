from uuid import UUID

from floodlit.accounts.authentication import get_current_user
from floodlit.core.routing import ApiBlueprint
from floodlit.manager import queries
from floodlit.manager.schemas import Dashboard, DashboardQuery, ManagedVenueList
from floodlit.series.queries import list_venue_series
from floodlit.series.schemas import SeriesList

blueprint = ApiBlueprint(__name__)


@blueprint.get("/manager/venues")
def list_managed_venues() -> ManagedVenueList:
    return queries.list_managed_venues(get_current_user())


@blueprint.get("/manager/venues/<venue_id>/dashboard")
def get_dashboard(venue_id: UUID, query: DashboardQuery) -> Dashboard:
    manager = get_current_user()
    return queries.get_dashboard(queries.get_managed_venue(venue_id, manager), query.date, manager)


@blueprint.get("/manager/venues/<venue_id>/series")
def list_managed_series(venue_id: UUID) -> SeriesList:
    manager = get_current_user()
    venue = queries.get_managed_venue(venue_id, manager)
    return list_venue_series(venue.id, manager, queries.get_venue_today(venue))
