"""Creates the timeslots of a series. The caller holds the series' lock and commits."""

from datetime import date, datetime, timedelta

from sqlalchemy import select

from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.time_zones import to_local_time
from floodlit.organizing.editing import merge_settings
from floodlit.organizing.pricing import get_price_refusal
from floodlit.organizing.validation import MAX_ADVANCE, to_lead_time
from floodlit.series import schedule
from floodlit.series.models import Occurrence, Series
from floodlit.timeslots import spots
from floodlit.timeslots.models import Timeslot


def get_local_today(series: Series) -> date:
    return to_local_time(get_current_time(), series.venue.time_zone).date()


def is_paused(series: Series) -> bool:
    """Whether the series has a price that its organizer may no longer charge."""
    if not series.price_minor:
        return False
    return get_price_refusal(series.kind, series.venue, series.organizer_id) is not None


def generate_timeslots(series: Series) -> list[Timeslot]:
    """Create a timeslot for each date up to the horizon that has never had one."""
    if series.next_date is None or is_paused(series):
        return []
    now, today = get_current_time(), get_local_today(series)
    first_date = max(series.next_date, today)
    last_date = min(
        schedule.get_horizon_date(series.first_date, today),
        today + MAX_ADVANCE - schedule.ONE_DAY,
        series.last_date or date.max,
    )
    used_dates = _list_used_dates(series, first_date)
    candidates = {
        day: _build_timeslot(series, day, now)
        for day in schedule.list_dates(series.weekdays, first_date, last_date)
        if day not in used_dates
    }
    timeslots = {day: each for day, each in candidates.items() if each.starts_at > now}
    _save_timeslots(series, timeslots)
    is_complete = last_date == series.last_date
    series.next_date = None if is_complete else max(first_date, last_date + schedule.ONE_DAY)
    return list(timeslots.values())


def _list_used_dates(series: Series, first_date: date) -> set[date]:
    query = select(Occurrence.local_date).where(
        Occurrence.series_id == series.id, Occurrence.local_date >= first_date
    )
    return set(db.session.scalars(query))


def _build_timeslot(series: Series, day: date, now: datetime) -> Timeslot:
    duration = timedelta(minutes=series.duration_minutes)
    start, end = schedule.get_times(day, series.local_start_time, duration, series.venue.time_zone)
    timeslot = Timeslot(
        venue_id=series.venue_id,
        organizer_id=series.organizer_id,
        is_venue_game=series.is_venue_game,
        starts_at=start,
        ends_at=end,
        **merge_settings(series, {}),
    )
    lead_time = to_lead_time(series.min_players_lead_minutes)
    # A deadline that has already passed would cancel the timeslot before anyone could join.
    if series.min_players and lead_time and start - lead_time > now:
        timeslot.min_players_deadline = start - lead_time
    else:
        timeslot.min_players = None
    return timeslot


def _save_timeslots(series: Series, timeslots: dict[date, Timeslot]) -> None:
    db.session.add_all(timeslots.values())
    db.session.flush()
    db.session.add_all(
        Occurrence(series_id=series.id, local_date=day, timeslot_id=timeslot.id)
        for day, timeslot in timeslots.items()
    )
    if series.is_organizer_playing:
        for timeslot in timeslots.values():
            spots.take_spot(timeslot, spots.build_attendance(timeslot, series.organizer_id))
