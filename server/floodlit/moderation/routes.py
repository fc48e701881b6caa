from uuid import UUID

from floodlit.accounts.authentication import get_current_moderator
from floodlit.core.pagination import PageQuery
from floodlit.core.routing import API_PREFIX, ApiBlueprint, find_protected_view
from floodlit.discovery.venue_detail import get_venue_detail
from floodlit.moderation import managers, merge, queries, review
from floodlit.moderation.schemas import (
    ClaimRejection,
    ModerationCounts,
    OpenVenueClaimPage,
    OpenVenueReportPage,
    PendingVenuePage,
    VenueEdit,
    VenueManagerAddition,
    VenueMerge,
    VenueModeration,
    VenueRejection,
    VenueVerification,
)
from floodlit.venues.schemas import VenueDetail

blueprint = ApiBlueprint(__name__, url_prefix=f"{API_PREFIX}/moderation")


@blueprint.before_request
def require_moderator() -> None:
    if find_protected_view():
        get_current_moderator()


@blueprint.get("/counts")
def get_moderation_counts() -> ModerationCounts:
    return queries.get_moderation_counts()


@blueprint.get("/venues", uses_generic_plans=True)
def list_pending_venues(query: PageQuery) -> PendingVenuePage:
    return queries.list_pending_venues(query)


@blueprint.get("/venues/<venue_id>")
def get_venue_moderation(venue_id: UUID) -> VenueModeration:
    return queries.get_venue_moderation(venue_id, get_current_moderator())


@blueprint.patch("/venues/<venue_id>")
def edit_venue(venue_id: UUID, body: VenueEdit) -> VenueDetail:
    review.edit_venue(venue_id, body, get_current_moderator())
    return get_venue_detail(venue_id, get_current_moderator())


@blueprint.post("/venues/<venue_id>/approve")
def approve_venue(venue_id: UUID) -> VenueDetail:
    review.approve_venue(venue_id, get_current_moderator())
    return get_venue_detail(venue_id, get_current_moderator())


@blueprint.post("/venues/<venue_id>/reject")
def reject_venue(venue_id: UUID, body: VenueRejection) -> VenueDetail:
    review.reject_venue(venue_id, body, get_current_moderator())
    return get_venue_detail(venue_id, get_current_moderator())


@blueprint.post("/venues/<venue_id>/merge")
def merge_venue(venue_id: UUID, body: VenueMerge) -> VenueDetail:
    """Merge the venue into the target, and return the target."""
    merge.merge_venue(venue_id, body, get_current_moderator())
    return get_venue_detail(venue_id, get_current_moderator())


@blueprint.post("/venues/<venue_id>/verify")
def verify_venue(venue_id: UUID, body: VenueVerification) -> VenueDetail:
    managers.verify_venue(venue_id, body.manager_ids, get_current_moderator())
    return get_venue_detail(venue_id, get_current_moderator())


@blueprint.post("/venues/<venue_id>/unverify")
def unverify_venue(venue_id: UUID) -> VenueDetail:
    """Return the venue to approved, and remove its managers."""
    managers.unverify_venue(venue_id, get_current_moderator())
    return get_venue_detail(venue_id, get_current_moderator())


@blueprint.post("/venues/<venue_id>/managers")
def add_venue_manager(venue_id: UUID, body: VenueManagerAddition) -> None:
    """Add a manager, which also verifies the venue."""
    managers.add_manager_by_email(venue_id, body.email, get_current_moderator())


@blueprint.delete("/venues/<venue_id>/managers/<user_id>")
def remove_venue_manager(venue_id: UUID, user_id: UUID) -> None:
    managers.remove_manager(venue_id, user_id, get_current_moderator())


@blueprint.delete("/venues/<venue_id>/photos/<photo_id>")
def moderate_venue_photo(venue_id: UUID, photo_id: UUID) -> None:
    """Remove a photo, and record the action."""
    review.remove_photo(venue_id, photo_id, get_current_moderator())


@blueprint.get("/venue-reports", uses_generic_plans=True)
def list_venue_reports(query: PageQuery) -> OpenVenueReportPage:
    return queries.list_open_reports(query)


@blueprint.post("/venue-reports/<report_id>/resolve")
def resolve_venue_report(report_id: UUID) -> None:
    review.resolve_report(report_id, get_current_moderator())


@blueprint.get("/venue-claims", uses_generic_plans=True)
def list_venue_claims(query: PageQuery) -> OpenVenueClaimPage:
    return queries.list_open_claims(query)


@blueprint.post("/venue-claims/<claim_id>/approve")
def approve_venue_claim(claim_id: UUID) -> None:
    managers.approve_claim(claim_id, get_current_moderator())


@blueprint.post("/venue-claims/<claim_id>/reject")
def reject_venue_claim(claim_id: UUID, body: ClaimRejection) -> None:
    managers.reject_claim(claim_id, body.reason, get_current_moderator())
