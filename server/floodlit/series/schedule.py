"""The dates and times of a series, as pure functions."""

from collections.abc import Collection
from datetime import date, datetime, time, timedelta

from floodlit.core.time_zones import to_instant

HORIZON = timedelta(weeks=8)
ONE_DAY = timedelta(days=1)


def get_horizon_date(first_date: date, today: date) -> date:
    """Return the last date to generate: eight weeks from today, or the series' first eight."""
    return max(today, first_date - ONE_DAY) + HORIZON


def list_dates(weekdays: Collection[int], first_date: date, last_date: date) -> list[date]:
    dates = (first_date + ONE_DAY * index for index in range((last_date - first_date).days + 1))
    return [day for day in dates if day.isoweekday() in weekdays]


def get_times(
    day: date, local_start_time: time, duration: timedelta, time_zone: str
) -> tuple[datetime, datetime]:
    start = to_instant(datetime.combine(day, local_start_time), time_zone)
    return start, start + duration
