from datetime import date, time
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from floodlit.core.schemas import CalendarDate, RequestSchema, Schema
from floodlit.organizing.schemas import BaseCreation, BaseUpdate, TimeslotRow
from floodlit.timeslots.models import TimeslotKind

Weekdays = Annotated[
    list[Annotated[int, Field(ge=1, le=7)]],
    Field(min_length=1, max_length=7, description="ISO numbers: Monday is 1."),
    AfterValidator(lambda weekdays: sorted(set(weekdays))),
]
LocalTime = Annotated[
    str,
    Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9](:00)?$", description="HH:mm at the venue."),
    AfterValidator(time.fromisoformat),
]
DurationMinutes = Annotated[int, Field(ge=1, le=24 * 60)]


class SeriesCreation(BaseCreation):
    weekdays: Weekdays
    local_start_time: LocalTime
    duration_minutes: DurationMinutes
    first_date: CalendarDate
    last_date: CalendarDate | None = None


class SeriesScope(RequestSchema):
    from_timeslot_id: UUID | None = Field(
        default=None, description="The first timeslot to affect. Defaults to the next one."
    )


class SeriesUpdate(BaseUpdate, SeriesScope):
    """Only the fields that are sent change. Null also clears `lastDate`."""

    weekdays: Weekdays | None = None
    local_start_time: LocalTime | None = None
    duration_minutes: DurationMinutes | None = None
    last_date: CalendarDate | None = None
    is_organizer_playing: bool | None = None


class SeriesSummary(Schema):
    id: UUID
    venue_id: UUID
    kind: TimeslotKind
    title: str | None
    weekdays: list[int]
    local_start_time: str
    duration_minutes: int
    first_date: date
    last_date: date | None
    capacity: int
    price_minor: int
    currency: str
    currency_decimals: int


class SeriesList(Schema):
    items: list[SeriesSummary]
    next_cursor: str | None = None


class SeriesDetail(SeriesSummary):
    venue_name: str
    notes: str | None
    skill_min: int
    skill_max: int
    is_link_only: bool
    allows_guests: bool
    min_players: int | None
    min_players_lead_minutes: int | None
    is_organizer_playing: bool
    is_ended: bool = Field(description="No timeslot is upcoming and none will be added.")
    is_paused: bool = Field(description="None is added while the organizer may not charge.")
    timeslots: list[TimeslotRow] = Field(description="The upcoming ones, cancelled ones included.")


class TimeslotManagement(Schema):
    """What only a timeslot's organizers see of it."""

    series: SeriesSummary | None
    is_pricing_locked: bool = Field(description="Free or paid, and the currency, cannot change.")
    takings_minor: int = Field(description="What cancelling refunds.")
