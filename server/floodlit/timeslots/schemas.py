from datetime import datetime
from uuid import UUID

from pydantic import Field

from floodlit.accounts.models import Position
from floodlit.accounts.schemas import Skill
from floodlit.core.geography import Latitude, Longitude
from floodlit.core.pagination import PageQuery
from floodlit.core.schemas import CalendarDate, Instant, RequestSchema, Schema
from floodlit.timeslots.models import AttendanceState, TimeslotKind, TimeslotSource
from floodlit.timeslots.rules import MAX_GUEST_COUNT, TimeslotStatus
from floodlit.venues.models import Surface

MAX_RADIUS_KM = 100


class TimeslotSearchQuery(PageQuery):
    """Takes either `lat` and `lng`, or `venueId`. Dates are in the nearest venue's zone."""

    lat: Latitude | None = None
    lng: Longitude | None = None
    radius_km: float = Field(default=25, gt=0, le=MAX_RADIUS_KM)
    venue_id: UUID | None = None
    start_from: Instant | None = None
    start_to: Instant | None = None
    first_date: CalendarDate | None = Field(default=None, description="Replaces `startFrom`.")
    last_date: CalendarDate | None = Field(default=None, description="Replaces `startTo`.")
    kind: list[TimeslotKind] = Field(default=[], max_length=len(TimeslotKind))
    query: str = Field(default="", max_length=100)
    has_spots: bool = False
    skill: Skill | None = None


class GuestInput(RequestSchema):
    name: str = Field(min_length=1, max_length=40)
    position: Position = Position.ANY
    skill: Skill = 3


class BookingRequest(RequestSchema):
    guests: list[GuestInput] | None = Field(
        default=None,
        max_length=MAX_GUEST_COUNT,
        description="Omit it to keep the guests of a current booking.",
    )


class TimeslotVenue(Schema):
    id: UUID
    name: str
    lat: float
    lng: float
    time_zone: str
    is_verified: bool
    surface: Surface | None


class PlayerAvatar(Schema):
    user_id: UUID
    display_name: str
    photo_url: str | None


class ViewerSummary(Schema):
    state: AttendanceState | None
    is_interested: bool
    is_organizer: bool
    waitlist_position: int | None = Field(description="1 is the next in line.")
    hold_expires_at: datetime | None
    is_offer: bool = Field(description="The hold was offered from the waitlist.")


class TimeslotSummary(Schema):
    """Times carry the venue's offset. Counts include guests. What an import lacks is null."""

    id: UUID
    title: str | None
    kind: TimeslotKind
    source: TimeslotSource
    source_name: str | None
    status: TimeslotStatus
    start: datetime
    end: datetime
    venue_id: UUID
    venue: TimeslotVenue
    capacity: int | None
    going_count: int
    held_count: int
    spots_left: int | None
    waitlist_count: int
    interested_count: int
    players_needed: int | None = Field(description="To reach a minimum that is still undecided.")
    price_minor: int | None
    currency: str
    currency_decimals: int
    skill_min: int | None
    skill_max: int | None
    is_link_only: bool


class TimeslotCard(TimeslotSummary):
    distance_meters: int | None = Field(description="Only in a search around a point.")
    avatars: list[PlayerAvatar]
    viewer: ViewerSummary


class TimeslotPage(Schema):
    items: list[TimeslotCard]
    next_cursor: str | None
