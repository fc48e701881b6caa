from uuid import UUID

from floodlit.accounts.authentication import get_current_user
from floodlit.core.rate_limits import limiter
from floodlit.core.routing import ApiBlueprint
from floodlit.venues import duplicates, gallery, operations, search
from floodlit.venues.models import VenuePhoto
from floodlit.venues.schemas import (
    NearbyVenues,
    NearbyVenuesQuery,
    VenueClaimCreation,
    VenuePhotoAddition,
    VenueReportCreation,
    VenueSearchQuery,
    VenueSearchResults,
)

blueprint = ApiBlueprint(__name__)


@blueprint.get("/venues")
def search_venues(query: VenueSearchQuery) -> VenueSearchResults:
    return VenueSearchResults(items=search.search_venues(query))


@blueprint.get("/venues/nearby")
def list_nearby_venues(query: NearbyVenuesQuery) -> NearbyVenues:
    return NearbyVenues(items=duplicates.list_nearby_venues(query, get_current_user()))


@blueprint.post("/venues/<venue_id>/photos")
def add_venue_photos(venue_id: UUID, body: VenuePhotoAddition) -> None:
    user = get_current_user()
    gallery.add_photos(operations.lock_venue_for_photo_edit(venue_id, user), body.photo_ids, user)


@blueprint.delete("/venues/<venue_id>/photos/<photo_id>")
def remove_venue_photo(venue_id: UUID, photo_id: UUID) -> None:
    venue = operations.lock_venue_for_photo_edit(venue_id, get_current_user())
    gallery.remove_photos(venue, VenuePhoto.photo_id == photo_id)


@blueprint.post("/venues/<venue_id>/reports")
@limiter.limit("20/hour")
def report_venue(venue_id: UUID, body: VenueReportCreation) -> None:
    operations.report_venue(venue_id, body, get_current_user())


@blueprint.put("/venues/<venue_id>/claim", locks_session=True)
@limiter.limit("20/hour")
def claim_venue(venue_id: UUID, body: VenueClaimCreation) -> None:
    """Ask to manage the venue."""
    operations.claim_venue(venue_id, body.message, get_current_user())
