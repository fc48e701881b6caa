from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from floodlit.accounts.schemas import Email
from floodlit.core.geography import Latitude, Longitude
from floodlit.core.money import CurrencyCode
from floodlit.core.schemas import RequestSchema, Schema
from floodlit.core.time_zones import TimeZoneName
from floodlit.moderation.models import VenueActionKind
from floodlit.photos.schemas import UploadedPhoto
from floodlit.venues.models import ReportCategory, Surface, VenueStatus
from floodlit.venues.schemas import MAX_MESSAGE_LENGTH, NearbyVenue, VenueName, VenueSummary

MAX_MANAGER_COUNT = 20


Reason = Annotated[str, Field(min_length=3, max_length=MAX_MESSAGE_LENGTH)]


class VenueEdit(RequestSchema):
    """An absent or null field is left as it is. A move derives the zone and currency anew."""

    name: VenueName | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    surface: Surface | None = None
    lit: bool | None = None
    paid: bool | None = None
    time_zone: TimeZoneName | None = None
    currency: CurrencyCode | None = None


class VenueDecision(RequestSchema):
    expected_status: VenueStatus | None = Field(
        default=None, description="The status that the moderator saw. Another one gives 409."
    )


class VenueRejection(VenueDecision):
    reason: Reason


class VenueMerge(VenueDecision):
    target_venue_id: UUID
    transfer_managers: bool = Field(
        default=False, description="Also move the managers and the verification."
    )


class VenueVerification(RequestSchema):
    manager_ids: list[UUID] = Field(
        default=[], max_length=MAX_MANAGER_COUNT, description="Added to the current managers."
    )


class VenueManagerAddition(RequestSchema):
    email: Email


class ClaimRejection(RequestSchema):
    reason: Reason


class ModerationCounts(Schema):
    """Each count stops at 100."""

    pending_venue_count: int
    open_report_count: int
    open_claim_count: int
    open_safety_report_count: int
    payout_request_count: int


class PendingVenue(VenueSummary):
    lit: bool | None
    paid: bool | None
    created_at: datetime
    creator_name: str | None
    photos: list[UploadedPhoto]
    nearby_venues: list[NearbyVenue]


class PendingVenuePage(Schema):
    items: list[PendingVenue]
    next_cursor: str | None


class OpenVenueReport(Schema):
    id: UUID
    venue: VenueSummary
    category: ReportCategory
    reason: str
    reporter_name: str
    created_at: datetime


class OpenVenueReportPage(Schema):
    items: list[OpenVenueReport]
    next_cursor: str | None


class ContactablePlayer(Schema):
    """A moderator sees the email address of a claimant or manager, to check their claim."""

    id: UUID
    display_name: str
    photo_url: str | None
    email: str | None


class OpenVenueClaim(Schema):
    id: UUID
    venue: VenueSummary
    claimant: ContactablePlayer
    is_email_verified: bool
    message: str
    created_at: datetime


class OpenVenueClaimPage(Schema):
    items: list[OpenVenueClaim]
    next_cursor: str | None


class VenueActionEntry(Schema):
    id: int
    kind: VenueActionKind
    moderator_name: str
    subject_name: str | None
    note: str | None
    created_at: datetime


class VenueModeration(Schema):
    managers: list[ContactablePlayer]
    future_game_count: int
    actions: list[VenueActionEntry] = Field(description="The latest 50, newest first.")
