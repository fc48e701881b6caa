from uuid import UUID

from pydantic import Field

from floodlit.core.geography import Latitude, Longitude
from floodlit.core.schemas import RequestSchema, Schema
from floodlit.venues.models import Surface, VenueStatus

MAX_NAME_LENGTH = 80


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


class VenuePhotoResponse(Schema):
    id: UUID
    url: str
    thumbnail_url: str


class VenueViewer(Schema):
    is_manager: bool
    can_create_timeslot: bool


class VenueDetail(VenueSummary):
    lit: bool | None
    paid: bool | None
    time_zone: str
    currency: str
    currency_decimals: int
    is_imported: bool
    credit: str | None
    rejection_reason: str | None
    photos: list[VenuePhotoResponse]
    viewer: VenueViewer
