from uuid import UUID

from floodlit.accounts.authentication import get_current_user
from floodlit.core.pagination import PageQuery
from floodlit.core.routing import ApiBlueprint
from floodlit.follows import operations, queries
from floodlit.venues.schemas import VenuePage

blueprint = ApiBlueprint(__name__)


@blueprint.put("/venues/<venue_id>/follow", locks_session=True)
def follow_venue(venue_id: UUID) -> None:
    operations.follow_venue(venue_id, get_current_user())


@blueprint.delete("/venues/<venue_id>/follow")
def unfollow_venue(venue_id: UUID) -> None:
    operations.unfollow_venue(venue_id, get_current_user())


@blueprint.get("/me/followed-venues")
def list_followed_venues(query: PageQuery) -> VenuePage:
    return queries.list_followed_venues(get_current_user().id, query)
