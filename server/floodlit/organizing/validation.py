"""Rules on a timeslot's times and settings. Each function raises InvalidFieldError."""

from collections.abc import Mapping
from datetime import datetime, timedelta
from typing import Any

from floodlit.core.clock import get_current_time
from floodlit.core.errors import InvalidFieldError
from floodlit.core.time_zones import to_instant, to_local_time

MAX_ADVANCE = timedelta(days=366)
MAX_DURATION = timedelta(hours=24)


def parse_local_time(field: str, local_time: datetime | None, time_zone: str) -> datetime | None:
    """Return the instant of a time that a user entered, which must exist in `time_zone`."""
    if local_time is None:
        return None
    instant = to_instant(local_time, time_zone)
    if to_local_time(instant, time_zone).replace(tzinfo=None) != local_time:
        raise InvalidFieldError(
            field, "local_time_skipped", f"{field}={local_time} does not exist in {time_zone}"
        )
    return instant


def require_time(field: str, instant: datetime | None) -> datetime:
    if instant is None:
        raise InvalidFieldError(field, "missing", f"{field} is required")
    return instant


def validate_times(start: datetime, end: datetime) -> None:
    now = get_current_time()
    if start <= now:
        raise InvalidFieldError("start", "start_in_past", f"start={start} has passed")
    if start > now + MAX_ADVANCE:
        raise InvalidFieldError("start", "start_too_far", f"start={start} is over a year ahead")
    if end <= start:
        raise InvalidFieldError("end", "end_before_start", f"end={end} is not after start={start}")
    if end - start > MAX_DURATION:
        raise InvalidFieldError("end", "duration_too_long", f"duration={end - start} exceeds 24 h")


def validate_settings(settings: Mapping[str, Any], lead_time: timedelta | None) -> None:
    """Check the rules that span several of SETTING_NAMES. `lead_time` is the minimum's."""
    skill_min, skill_max = settings["skill_min"], settings["skill_max"]
    if skill_min > skill_max:
        raise InvalidFieldError(
            "skillMax", "skill_range_reversed", f"skill_max={skill_max} is below {skill_min=}"
        )
    min_players, capacity = settings["min_players"], settings["capacity"]
    if min_players and min_players > capacity:
        raise InvalidFieldError(
            "minPlayers", "minimum_above_capacity", f"{min_players=} exceeds {capacity=}"
        )
    if min_players and lead_time is None:
        raise InvalidFieldError(
            "minPlayersLeadMinutes", "missing", "minPlayers requires minPlayersLeadMinutes"
        )


def validate_deadline(deadline: datetime | None) -> None:
    if deadline and deadline <= get_current_time():
        raise InvalidFieldError(
            "minPlayersLeadMinutes", "deadline_in_past", f"deadline={deadline} has passed"
        )


def to_lead_time(lead_minutes: int | None) -> timedelta | None:
    return timedelta(minutes=lead_minutes) if lead_minutes else None
