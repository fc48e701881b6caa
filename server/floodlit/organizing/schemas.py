from uuid import UUID

from pydantic import Field

from floodlit.core.money import AmountMinor, CurrencyCode
from floodlit.core.schemas import Instant, RequestSchema
from floodlit.timeslots.models import TimeslotKind
from floodlit.timeslots.schemas import SkillLevel


class TimeslotCreation(RequestSchema):
    venue_id: UUID
    kind: TimeslotKind = TimeslotKind.PICKUP
    start: Instant
    end: Instant
    capacity: int = Field(ge=2, le=60)
    price_minor: AmountMinor = 0
    currency: CurrencyCode | None = Field(default=None, description="Defaults to the venue's.")
    skill_min: SkillLevel = 1
    skill_max: SkillLevel = 5
    is_organizer_playing: bool = False
    title: str | None = Field(default=None, max_length=60)
    notes: str | None = Field(default=None, max_length=500)
    is_link_only: bool = False
    allows_guests: bool = False
