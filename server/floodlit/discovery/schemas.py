from datetime import datetime
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from floodlit.core.geography import Latitude, Longitude
from floodlit.core.schemas import RequestSchema, Schema
from floodlit.venues.models import Surface, VenueStatus


class VenuePinsQuery(RequestSchema):
    west: Longitude
    south: Latitude
    east: Longitude
    north: Latitude
    surface: Surface | None = None
    verified_only: bool = False
    has_slots_today: bool = False

    @field_validator("north")
    @classmethod
    def reject_inverted_box(cls, north: float, info: ValidationInfo) -> float:
        if north < info.data.get("south", north):
            raise PydanticCustomError("inverted_box", "north must not be less than south")
        return north


class VenuePin(Schema):
    id: UUID
    name: str
    lat: float
    lng: float
    status: VenueStatus
    surface: Surface | None
    lit: bool | None
    thumbnail_url: str | None
    next_game_start: datetime | None = Field(description="With the venue's UTC offset.")
    next_game_spots_left: int | None = Field(description="Null also for an imported game.")


class VenueCluster(Schema):
    lat: float
    lng: float
    count: int


class VenuePins(Schema):
    pins: list[VenuePin]
    clusters: list[VenueCluster]
