from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from floodlit.core.geography import Latitude, Longitude
from floodlit.core.schemas import RequestSchema, Schema
from floodlit.photos.schemas import UploadedPhoto
from floodlit.venues.models import ReportCategory, Surface, VenueStatus

MIN_NAME_LENGTH = 3
MAX_NAME_LENGTH = 80
MAX_PHOTO_COUNT = 8
MAX_MESSAGE_LENGTH = 500


def _collapse_whitespace(value: object) -> object:
    return " ".join(value.split()) if isinstance(value, str) else value


VenueName = Annotated[
    str,
    Field(min_length=MIN_NAME_LENGTH, max_length=MAX_NAME_LENGTH),
    BeforeValidator(_collapse_whitespace),
]


class VenueCreation(RequestSchema):
    name: VenueName
    lat: Latitude
    lng: Longitude
    surface: Surface
    lit: bool
    paid: bool
    photo_ids: list[UUID] = Field(default=[], max_length=MAX_PHOTO_COUNT)


class VenuePhotoAddition(RequestSchema):
    photo_ids: list[UUID] = Field(min_length=1, max_length=MAX_PHOTO_COUNT)


class VenueReportCreation(RequestSchema):
    category: ReportCategory = ReportCategory.OTHER
    reason: str = Field(default="", max_length=MAX_MESSAGE_LENGTH, validate_default=True)

    @field_validator("reason")
    @classmethod
    def require_reason_for_other(cls, reason: str, info: ValidationInfo) -> str:
        if not reason and info.data.get("category") is ReportCategory.OTHER:
            raise PydanticCustomError("missing", "reason is required with category=other")
        return reason


class VenueClaimCreation(RequestSchema):
    message: str = Field(min_length=3, max_length=MAX_MESSAGE_LENGTH)


class NearbyVenuesQuery(RequestSchema):
    lat: Latitude
    lng: Longitude
    name: str = Field(default="", max_length=MAX_NAME_LENGTH)


class VenueSearchQuery(RequestSchema):
    query: str = Field(default="", max_length=MAX_NAME_LENGTH)
    lat: Latitude | None = None
    lng: Longitude | None = None


class VenueSummary(Schema):
    id: UUID
    name: str
    lat: float
    lng: float
    status: VenueStatus
    surface: Surface | None
    city_name: str | None
    thumbnail_url: str | None


class VenueSearchResult(VenueSummary):
    distance_meters: float | None


class VenueSearchResults(Schema):
    items: list[VenueSearchResult]
    next_cursor: str | None = None


class VenuePage(Schema):
    items: list[VenueSummary]
    next_cursor: str | None


class NearbyVenue(VenueSummary):
    distance_meters: float
    is_duplicate: bool


class NearbyVenues(Schema):
    items: list[NearbyVenue]
    next_cursor: str | None = None


class VenueViewer(Schema):
    is_manager: bool
    is_following: bool
    has_open_claim: bool
    can_create_timeslot: bool
    can_edit_photos: bool
    can_moderate: bool


class VenueDetail(VenueSummary):
    lit: bool | None
    paid: bool | None
    time_zone: str
    currency: str
    currency_decimals: int
    is_imported: bool
    credit: str | None
    rejection_reason: str | None
    share_url: str
    photos: list[UploadedPhoto]
    viewer: VenueViewer
