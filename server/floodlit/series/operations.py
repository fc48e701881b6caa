"""An organizer's actions on a series. The caller commits."""

from collections.abc import Mapping
from datetime import date
from typing import Any
from uuid import UUID

from floodlit.accounts.models import User
from floodlit.bookings.workflows import cancel_timeslots
from floodlit.core.database import db
from floodlit.core.errors import InvalidFieldError
from floodlit.follows.operations import notify_followers
from floodlit.notifications.kinds import NotificationKind
from floodlit.organizing import validation
from floodlit.organizing.editing import merge_settings
from floodlit.organizing.pricing import is_verified_manager, require_price_allowed
from floodlit.series import occurrences
from floodlit.series.generation import generate_timeslots, get_local_today
from floodlit.series.models import Series
from floodlit.series.queries import get_managed_series, lock_series
from floodlit.series.schedule import ONE_DAY
from floodlit.series.schemas import SeriesCreation, SeriesUpdate
from floodlit.timeslots.models import CancellationReason, Timeslot
from floodlit.venues.queries import get_live_venue


def create_series(creation: SeriesCreation, organizer: User) -> Series:
    venue = get_live_venue(creation.venue_id, organizer)
    series = Series(
        **(dict(creation) | creation.get_settings(venue.currency) | {"venue_id": venue.id}),
        venue=venue,
        organizer_id=organizer.id,
        is_venue_game=is_verified_manager(venue, organizer.id),
        next_date=creation.first_date,
    )
    _validate_settings(series)
    _validate_first_date(series)
    _validate_last_date(series, series.first_date)
    require_price_allowed(series.price_minor, series.kind, venue, organizer.id)
    db.session.add(series)
    db.session.flush()

    timeslots = generate_timeslots(series)
    if not timeslots:
        raise InvalidFieldError(
            "weekdays", "series_empty", f"weekdays={series.weekdays} match no future date in range"
        )
    notify_followers(timeslots[0], NotificationKind.FOLLOWED_VENUE_SERIES)
    return series


def update_series(series_id: UUID, update: SeriesUpdate, user: User) -> Series:
    """Change the template and the open timeslots from `from_timeslot_id`: all of them or none."""
    series = get_managed_series(series_id, user)
    venue = get_live_venue(update.venue_id or series.venue_id, user)
    lock_series(series)
    changes = update.get_changes()
    from_timeslot_id = changes.pop("from_timeslot_id", None)
    from_date = occurrences.get_from_date(series, from_timeslot_id)
    timeslots = occurrences.lock_open_timeslots(series, from_date if from_timeslot_id else None)

    _resume_generation(series, changes, from_date)
    for name in changes.keys() - {"venue_id"}:
        setattr(series, name, changes[name])
    if update.venue_id:
        series.venue = venue
        series.is_venue_game = is_verified_manager(venue, series.organizer_id)
    _validate_settings(series)
    if changes.keys() & {"price_minor", "kind", "venue_id"}:
        require_price_allowed(series.price_minor, series.kind, venue, series.organizer_id)
    if "last_date" in changes:
        _validate_last_date(series, max(from_date, series.first_date))

    kept_timeslots: list[Timeslot] = []
    dropped_timeslots: list[Timeslot] = []
    for day, timeslot in timeslots.items():
        is_weekday_dropped = "weekdays" in changes and day.isoweekday() not in series.weekdays
        is_dropped = is_weekday_dropped or day > (series.last_date or date.max)
        (dropped_timeslots if is_dropped else kept_timeslots).append(timeslot)
    occurrences.drop_occurrences(dropped_timeslots)
    occurrences.update_occurrences(series, kept_timeslots, changes)
    generate_timeslots(series)
    return series


def cancel_series(series_id: UUID, from_timeslot_id: UUID | None, user: User) -> Series:
    """End the series, and cancel its open timeslots from `from_timeslot_id`."""
    series = get_managed_series(series_id, user)
    lock_series(series)
    from_date = occurrences.get_from_date(series, from_timeslot_id)
    timeslots = occurrences.lock_open_timeslots(series, from_date if from_timeslot_id else None)
    cancel_timeslots(list(timeslots.values()), CancellationReason.ORGANIZER)
    series.last_date = min(from_date - ONE_DAY, series.last_date or date.max)
    series.next_date = None
    return series


def _resume_generation(series: Series, changes: Mapping[str, Any], from_date: date) -> None:
    """Set `next_date` to the first date that a new schedule can add."""
    if "weekdays" in changes:
        series.next_date = max(from_date, series.first_date)
    elif "last_date" in changes and series.last_date and series.next_date is None:
        series.next_date = max(series.last_date + ONE_DAY, series.first_date)


def _validate_settings(series: Series) -> None:
    lead_time = validation.to_lead_time(series.min_players_lead_minutes)
    validation.validate_settings(merge_settings(series, {}), lead_time)


def _validate_first_date(series: Series) -> None:
    first_date, today = series.first_date, get_local_today(series)
    if first_date < today:
        raise InvalidFieldError("firstDate", "start_in_past", f"first_date={first_date} has passed")
    if first_date >= today + validation.MAX_ADVANCE:
        raise InvalidFieldError(
            "firstDate", "start_too_far", f"first_date={first_date} is over a year ahead"
        )


def _validate_last_date(series: Series, first_date: date) -> None:
    if series.last_date and series.last_date < first_date:
        raise InvalidFieldError(
            "lastDate",
            "last_date_too_early",
            f"last_date={series.last_date} is before first_date={first_date}",
        )
