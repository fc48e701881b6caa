from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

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
