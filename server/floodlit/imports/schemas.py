from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from floodlit.adapters.feeds import FeedErrorCode
from floodlit.core.schemas import RequestSchema, Schema
from floodlit.core.time_zones import TimeZoneName
from floodlit.imports.urls import MAX_URL_LENGTH, parse_web_url


def validate_typed_url(text: str) -> str:
    """Accept an address as people paste it: with `webcal://` or with no scheme, it is https."""
    scheme, separator, remainder = text.partition("://")
    if not separator:
        text = f"https://{text}"
    elif scheme.lower() in ("webcal", "webcals"):
        text = f"https://{remainder}"
    url = parse_web_url(text)
    if url is None:
        raise PydanticCustomError("invalid_web_address", "Input should be an http or https URL")
    return url


WebUrl = Annotated[str, Field(max_length=MAX_URL_LENGTH), AfterValidator(validate_typed_url)]


class FeedSettings(RequestSchema):
    name: str = Field(min_length=1, max_length=40)
    url: WebUrl
    page_url: WebUrl
    time_zone: TimeZoneName
    default_venue_id: UUID | None = None


class EventSkipReason(StrEnum):
    NO_LOCATION = "no_location"
    VENUE_REJECTED = "venue_rejected"
    ALL_DAY = "all_day"
    TOO_LONG = "too_long"
    UNKNOWN_TIME_ZONE = "unknown_time_zone"
    TOO_FREQUENT = "too_frequent"
    OVER_LIMIT = "over_limit"
    UNREADABLE = "unreadable"


class SkippedEvents(Schema):
    """The events that a run skipped for one reason."""

    reason: EventSkipReason
    count: int
    sample_titles: list[str]


class FeedRun(Schema):
    finished_at: datetime
    error_code: FeedErrorCode | None = None
    added_count: int = 0
    updated_count: int = 0
    cancelled_count: int = 0
    skipped: list[SkippedEvents] = Field(default_factory=list)


class FeedVenue(Schema):
    id: UUID
    name: str
    city_name: str | None


class FeedDetail(Schema):
    id: UUID
    name: str
    url: str
    page_url: str
    time_zone: str
    default_venue: FeedVenue | None
    is_paused: bool
    is_running: bool
    last_run: FeedRun | None


class FeedList(Schema):
    items: list[FeedDetail]
    next_cursor: str | None
