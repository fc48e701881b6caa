"""Changes to the timeslots that a series already has. The caller holds the series' lock."""

from collections.abc import Mapping, Sequence
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import delete, select

from floodlit.bookings.locking import lock_upcoming_timeslots
from floodlit.bookings.operations import join_timeslots, leave_timeslots
from floodlit.bookings.workflows import cancel_timeslots
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.errors import NotFoundError
from floodlit.core.time_zones import to_local_time
from floodlit.organizing.editing import TimeslotEdit, apply_edits
from floodlit.series import schedule
from floodlit.series.generation import get_local_today
from floodlit.series.models import Occurrence, Series
from floodlit.timeslots.models import CancellationReason, Timeslot
from floodlit.timeslots.spots import expire_holds


def get_from_date(series: Series, from_timeslot_id: UUID | None) -> date:
    """Return the first date of the series that a change from that timeslot affects."""
    if from_timeslot_id is None:
        return get_local_today(series)
    query = select(Occurrence.local_date).filter_by(
        series_id=series.id, timeslot_id=from_timeslot_id
    )
    from_date = db.session.scalar(query)
    if from_date is None:
        raise NotFoundError(
            "timeslot_not_found", f"timeslot_id={from_timeslot_id} is not in series_id={series.id}"
        )
    return from_date


def lock_open_timeslots(series: Series, from_date: date | None) -> dict[date, Timeslot]:
    """Lock the uncancelled, unstarted timeslots from `from_date`, or all; return them by date."""
    query = select(Occurrence.timeslot_id, Occurrence.local_date).where(
        Occurrence.series_id == series.id, Occurrence.local_date >= (from_date or date.min)
    )
    dates_by_id = dict(db.session.execute(query).all())
    timeslots = lock_upcoming_timeslots(Timeslot.id.in_(dates_by_id))
    return dict(sorted((dates_by_id[timeslot.id], timeslot) for timeslot in timeslots))


def drop_occurrences(timeslots: Sequence[Timeslot]) -> None:
    """Cancel timeslots whose dates have left the schedule. A later schedule may reuse the dates."""
    cancel_timeslots(timeslots, CancellationReason.ORGANIZER)
    timeslot_ids = [timeslot.id for timeslot in timeslots]
    db.session.execute(delete(Occurrence).where(Occurrence.timeslot_id.in_(timeslot_ids)))


def update_occurrences(
    series: Series, timeslots: Sequence[Timeslot], changes: Mapping[str, Any]
) -> None:
    """Apply only `changes`, so that each timeslot keeps its own edits of other fields."""
    expire_holds(timeslots)  # They would count against a new capacity.
    apply_edits([_build_edit(series, timeslot, changes) for timeslot in timeslots])
    if "is_organizer_playing" in changes:
        set_attendances = join_timeslots if series.is_organizer_playing else leave_timeslots
        set_attendances(timeslots, series.organizer_id)


def _build_edit(series: Series, timeslot: Timeslot, changes: Mapping[str, Any]) -> TimeslotEdit:
    local_start = to_local_time(timeslot.starts_at, timeslot.venue.time_zone)
    venue = series.venue if "venue_id" in changes else timeslot.venue
    duration = timeslot.ends_at - timeslot.starts_at
    if "duration_minutes" in changes:
        duration = timedelta(minutes=series.duration_minutes)
    local_start_time = changes.get("local_start_time", local_start.time())
    start, end = schedule.get_times(local_start.date(), local_start_time, duration, venue.time_zone)
    timeslot_changes = _get_timeslot_changes(series, changes, start)
    if changes.get("price_minor"):
        timeslot_changes["currency"] = series.currency
    error_params = {"date": local_start.date().isoformat()}
    return TimeslotEdit(timeslot, timeslot_changes, venue, start, end, error_params)


def _get_timeslot_changes(
    series: Series, changes: Mapping[str, Any], start: datetime
) -> dict[str, Any]:
    """Return `changes` with the series' whole minimum, or without it past its deadline."""
    minimum = {
        "min_players": series.min_players,
        "min_players_lead_minutes": series.min_players_lead_minutes,
    }
    other_changes = {name: value for name, value in changes.items() if name not in minimum}
    if minimum.keys().isdisjoint(changes):
        return other_changes
    deadline = start - timedelta(minutes=series.min_players_lead_minutes or 0)
    is_too_late = series.min_players and deadline <= get_current_time()
    return other_changes if is_too_late else other_changes | minimum
