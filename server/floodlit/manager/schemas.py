from datetime import date
from uuid import UUID

from pydantic import Field

from floodlit.core.schemas import CalendarDate, RequestSchema, Schema
from floodlit.organizing.schemas import TimeslotRow


class ManagedVenue(Schema):
    id: UUID
    name: str


class ManagedVenueList(Schema):
    items: list[ManagedVenue]
    next_cursor: str | None = None


class DashboardQuery(RequestSchema):
    date: CalendarDate | None = Field(default=None, description="Any date of the week.")


class DashboardTimeslot(TimeslotRow):
    takings_minor: int = Field(description="Settled and not owed back.")
    is_repeating: bool


class DashboardDay(Schema):
    date: date
    going_count: int
    capacity: int


class DashboardTakings(Schema):
    amount_minor: int
    currency: str
    currency_decimals: int


class Dashboard(Schema):
    """A week at the venue, Monday to Sunday. Totals leave out cancelled timeslots."""

    today: date
    days: list[DashboardDay]
    going_count: int
    capacity: int
    takings: list[DashboardTakings] = Field(description="One entry per currency; at least one.")
    timeslots: list[DashboardTimeslot]
