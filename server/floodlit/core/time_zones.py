from datetime import UTC, date, datetime, time
from functools import cache
from typing import Annotated
from zoneinfo import ZoneInfo, available_timezones

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError


@cache
def _get_zone_names() -> dict[str, str]:
    return {name.lower(): name for name in available_timezones() if "/" in name or name == "UTC"}


def _validate_time_zone(text: str) -> str:
    name = _get_zone_names().get(text.lower().replace(" ", "_"))
    if name is None:
        raise PydanticCustomError("unknown_time_zone", "Input should be an IANA time zone")
    return name


TimeZoneName = Annotated[str, Field(max_length=64), AfterValidator(_validate_time_zone)]


@cache
def _load_zone(name: str) -> ZoneInfo:
    """ZoneInfo itself keeps only 8 zones, and reads any other from disk again."""
    return ZoneInfo(name)


def to_local_time(instant: datetime, time_zone: str) -> datetime:
    """Return the instant with the venue's offset, which the app shows without a zone look-up."""
    return instant.astimezone(_load_zone(time_zone))


def to_instant(local_time: datetime, time_zone: str) -> datetime:
    """Convert a naive time: a repeated one is its first pass, a skipped one moves forward."""
    return local_time.replace(tzinfo=_load_zone(time_zone)).astimezone(UTC)


def get_start_of_day(day: date, time_zone: str) -> datetime:
    return to_instant(datetime.combine(day, time.min), time_zone)
