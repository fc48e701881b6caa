from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID

from pydantic import AfterValidator, Field, NaiveDatetime

from floodlit.accounts.models import Position
from floodlit.accounts.schemas import Skill
from floodlit.core.money import AmountMinor, CurrencyCode
from floodlit.core.schemas import CalendarDate, Instant, RequestSchema, Schema
from floodlit.timeslots.models import AttendanceState, TimeslotKind, TimeslotSource
from floodlit.timeslots.rules import TimeslotStatus
from floodlit.timeslots.schemas import PlayerAvatar
from floodlit.venues.schemas import VenueSummary

MAX_TITLE_LENGTH = 60
MAX_NOTES_LENGTH = 500

PlayerCount = Annotated[int, Field(ge=2, le=60)]
Title = Annotated[
    str, Field(max_length=MAX_TITLE_LENGTH), AfterValidator(lambda text: text or None)
]
Notes = Annotated[
    str, Field(max_length=MAX_NOTES_LENGTH), AfterValidator(lambda text: text or None)
]
LeadMinutes = Annotated[
    int, Field(ge=1, le=7 * 24 * 60, description="From the minimum's deadline to the start.")
]
LocalDateTime = Annotated[
    NaiveDatetime,
    Field(
        ge=datetime.fromisoformat("2000-01-01"),
        le=datetime.fromisoformat("2100-01-01"),
        description="Without an offset, in the venue's zone. Replaces the instant.",
    ),
]


class TimeslotSettings(RequestSchema):
    """The columns that a timeslot and a series share."""

    kind: TimeslotKind = TimeslotKind.PICKUP
    title: Title | None = None
    notes: Notes | None = None
    capacity: PlayerCount
    price_minor: AmountMinor = 0
    currency: CurrencyCode | None = Field(default=None, description="Defaults to the venue's.")
    skill_min: Skill = 1
    skill_max: Skill = 5
    is_link_only: bool = False
    allows_guests: bool = False
    min_players: PlayerCount | None = None


SETTING_NAMES = frozenset(TimeslotSettings.model_fields)


class BaseCreation(TimeslotSettings):
    venue_id: UUID
    is_organizer_playing: bool = False
    min_players_lead_minutes: LeadMinutes | None = None

    def get_settings(self, default_currency: str) -> dict[str, Any]:
        settings = {name: getattr(self, name) for name in SETTING_NAMES}
        return settings | {"currency": self.currency or default_currency}


class BaseUpdate(RequestSchema):
    CLEARABLE_NAMES: ClassVar = {"title", "notes", "min_players", "last_date"}

    venue_id: UUID | None = None
    kind: TimeslotKind | None = None
    title: Title | None = None
    notes: Notes | None = None
    capacity: PlayerCount | None = None
    price_minor: AmountMinor | None = None
    currency: CurrencyCode | None = None
    skill_min: Skill | None = None
    skill_max: Skill | None = None
    is_link_only: bool | None = None
    allows_guests: bool | None = None
    min_players: PlayerCount | None = None
    min_players_lead_minutes: LeadMinutes | None = None

    def get_changes(self) -> dict[str, Any]:
        """Return the fields that were sent, without nulls for fields that cannot be cleared."""
        return {
            name: value
            for name, value in self
            if name in self.model_fields_set and (value is not None or name in self.CLEARABLE_NAMES)
        }


class TimeslotTimes(RequestSchema):
    start: Instant | None = None
    end: Instant | None = None
    local_start: LocalDateTime | None = None
    local_end: LocalDateTime | None = None


class TimeslotCreation(BaseCreation, TimeslotTimes):
    """Needs `start` and `end`, or `localStart` and `localEnd`."""


class TimeslotUpdate(BaseUpdate, TimeslotTimes):
    """An absent field is unchanged. Null clears `title`, `notes` and `minPlayers`."""


class PriceRefusal(StrEnum):
    """Why a timeslot cannot have a price. Each value is also the code of the API error."""

    ALWAYS_FREE = "subs_always_free"
    NO_GATEWAY = "priced_games_unavailable"
    MANAGER_REQUIRED = "price_needs_manager"
    PAYOUT_ACCOUNT_REQUIRED = "price_needs_payout_account"


class PriceRefusals(Schema):
    pickup: PriceRefusal | None
    tournament: PriceRefusal | None
    sub_needed: PriceRefusal | None = Field(alias="sub_needed")


class TimeslotOptions(Schema):
    """What the viewer may publish at a venue."""

    venue: VenueSummary
    is_venue_paid: bool
    is_manager: bool
    time_zone: str
    local_now: datetime
    currency: str
    currency_decimals: int
    price_refusals: PriceRefusals


class ScheduleQuery(RequestSchema):
    date: CalendarDate


class TimeslotRow(Schema):
    """A line of a schedule. The fields mean what they do in TimeslotCard."""

    id: UUID
    title: str | None
    kind: TimeslotKind
    source: TimeslotSource
    status: TimeslotStatus
    start: datetime
    end: datetime
    capacity: int | None
    going_count: int
    spots_left: int | None
    waitlist_count: int
    interested_count: int
    price_minor: int | None
    currency: str
    currency_decimals: int


class TimeslotRowList(Schema):
    items: list[TimeslotRow]
    next_cursor: str | None = None


class Booking(PlayerAvatar):
    position: Position
    skill: int
    state: AttendanceState
    guest_count: int
    is_organizer: bool
    paid_minor: int = Field(description="Settled and not owed back.")
    can_remove: bool


class BookingList(Schema):
    items: list[Booking] = Field(
        description="Going, held, waitlisted, then players who left without a refund."
    )
    next_cursor: str | None = None
    currency: str
    currency_decimals: int
