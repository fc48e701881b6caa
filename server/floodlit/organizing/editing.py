"""Applies an edit to a locked, open timeslot, whether it stands alone or belongs to a series."""

from collections.abc import Mapping
from datetime import datetime, timedelta
from typing import Any

from floodlit.bookings.workflows import record_timeslot_move
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.errors import InvalidFieldError
from floodlit.organizing import pricing, validation
from floodlit.organizing.schemas import SETTING_NAMES
from floodlit.payments.refunds import has_payers
from floodlit.payments.rules import REFUND_NOTICE
from floodlit.timeslots import spots
from floodlit.timeslots.models import Timeslot
from floodlit.venues.models import Venue


def merge_settings(current: object, changes: Mapping[str, Any]) -> dict[str, Any]:
    """Return each of SETTING_NAMES from `changes`, or else from the timeslot or series."""
    return {name: changes.get(name, getattr(current, name)) for name in SETTING_NAMES}


def apply_changes(
    timeslot: Timeslot, changes: Mapping[str, Any], *, venue: Venue, start: datetime, end: datetime
) -> None:
    """`changes` comes from `BaseUpdate.get_changes`; the keyword arguments may be unchanged."""
    settings = merge_settings(timeslot, changes)
    lead_time = validation.to_lead_time(changes.get("min_players_lead_minutes"))
    lead_time = lead_time or _get_lead_time(timeslot)
    is_moved = (venue.id, start, end) != (timeslot.venue_id, timeslot.starts_at, timeslot.ends_at)

    validation.validate_times(start, end)
    _require_notice_for_payers(timeslot, start)
    validation.validate_settings(settings, lead_time)
    _change_venue_and_price(timeslot, venue, settings)
    _change_minimum(timeslot, settings["min_players"], lead_time, start)

    capacity = settings.pop("capacity")
    for name, value in settings.items():
        setattr(timeslot, name, value)
    timeslot.starts_at, timeslot.ends_at = start, end
    db.session.flush()
    if is_moved:
        record_timeslot_move(timeslot)
    # Last, so that a promoted player gets the new time and price.
    spots.set_capacity(timeslot, capacity)


def _get_lead_time(timeslot: Timeslot) -> timedelta | None:
    deadline = timeslot.min_players_deadline
    return timeslot.starts_at - deadline if deadline else None


def _require_notice_for_payers(timeslot: Timeslot, start: datetime) -> None:
    is_brought_forward = start < timeslot.starts_at
    if is_brought_forward and start < get_current_time() + REFUND_NOTICE and has_payers(timeslot):
        raise InvalidFieldError(
            "start",
            "start_too_soon_for_payers",
            f"start={start} is less than {REFUND_NOTICE} ahead and the timeslot has payers",
        )


def _change_venue_and_price(timeslot: Timeslot, venue: Venue, settings: dict[str, Any]) -> None:
    organizer_id = timeslot.organizer_id
    assert organizer_id, "an open timeslot is native, so it has an organizer"
    price_minor, kind = settings["price_minor"], settings["kind"]
    pricing.require_pricing_unlocked(timeslot, price_minor, settings["currency"])
    if (price_minor, kind, venue.id) != (timeslot.price_minor, timeslot.kind, timeslot.venue_id):
        pricing.require_price_allowed(price_minor, kind, venue, organizer_id)
    if venue.id != timeslot.venue_id:
        timeslot.is_venue_game = pricing.is_verified_manager(venue, organizer_id)
        timeslot.venue = venue


def _change_minimum(
    timeslot: Timeslot, min_players: int | None, lead_time: timedelta | None, start: datetime
) -> None:
    """The deadline moves with the start. A confirmation stands until the minimum is changed."""
    deadline = start - lead_time if min_players and lead_time else None
    is_minimum_changed = (min_players, lead_time) != (
        timeslot.min_players,
        _get_lead_time(timeslot),
    )
    if is_minimum_changed:
        timeslot.confirmed_at = None
    if not timeslot.confirmed_at and (is_minimum_changed or start != timeslot.starts_at):
        validation.validate_deadline(deadline)
    timeslot.min_players_deadline = deadline
