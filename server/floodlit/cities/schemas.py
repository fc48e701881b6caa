from pydantic import Field

from floodlit.core.schemas import RequestSchema, Schema


class CitySearchQuery(RequestSchema):
    query: str = Field(max_length=100)


class CityResult(Schema):
    id: int
    name: str
    region_name: str | None
    country_name: str
    lat: float
    lng: float
    time_zone: str


class CityList(Schema):
    items: list[CityResult]
    next_cursor: str | None = None
