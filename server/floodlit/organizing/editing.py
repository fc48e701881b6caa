"""Applies edits to locked, open timeslots, whether they stand alone or belong to a series."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from functools import cache
from typing import Any

from floodlit.bookings.workflows import record_timeslot_moves
from floodlit.core.clock import get_current_time
from floodlit.core.database import db, mark_for_batch_update
from floodlit.core.errors import ApiError, InvalidFieldError
from floodlit.organizing import pricing, validation
from floodlit.organizing.schemas import SETTING_NAMES
from floodlit.payments.refunds import has_payers
from floodlit.payments.rules import REFUND_NOTICE
from floodlit.timeslots import spots
from floodlit.timeslots.models import Timeslot
from floodlit.venues.models import Venue

_EDITED_NAMES = (
    *SETTING_NAMES,
    *("search_title", "venue_id", "is_venue_game", "starts_at", "ends_at"),
    *("min_players_deadline", "confirmed_at"),
)


@dataclass(frozen=True)
class TimeslotEdit:
    """`changes` comes from `BaseUpdate.get_changes`. The venue and the times may be unchanged."""

    timeslot: Timeslot
    changes: Mapping[str, Any]
    venue: Venue
    start: datetime
    end: datetime
    # Added to the params of an error that refuses this edit.
    error_params: Mapping[str, str] = field(default_factory=dict)

    @property
    def is_move(self) -> bool:
        current = (self.timeslot.venue_id, self.timeslot.starts_at, self.timeslot.ends_at)
        return (self.venue.id, self.start, self.end) != current


class _PricingChecks:
    """Queries once for all of the edits, which usually share a venue and an organizer."""

    def __init__(self, timeslots: Sequence[Timeslot]) -> None:
        self.locked_ids = pricing.find_pricing_locked_ids(timeslots)
        self.require_price_allowed = cache(pricing.require_price_allowed)
        self.is_verified_manager = cache(pricing.is_verified_manager)


def merge_settings(current: object, changes: Mapping[str, Any]) -> dict[str, Any]:
    """Return each of SETTING_NAMES from `changes`, or else from the timeslot or series."""
    return {name: changes.get(name, getattr(current, name)) for name in SETTING_NAMES}


def apply_edits(edits: Sequence[TimeslotEdit]) -> None:
    timeslots = [edit.timeslot for edit in edits]
    moved_timeslots = [edit.timeslot for edit in edits if edit.is_move]
    checks = _PricingChecks(timeslots)
    for edit in edits:
        try:
            _apply_edit(edit, checks)
        except ApiError as error:
            error.params = {**error.params, **edit.error_params}
            raise
    db.session.flush()
    if moved_timeslots:
        record_timeslot_moves(moved_timeslots, is_by_organizer=True)
    # Last, so that a promoted player gets the new time and price.
    spots.promote_waitlists(timeslots)


def _apply_edit(edit: TimeslotEdit, checks: _PricingChecks) -> None:
    timeslot = edit.timeslot
    settings = merge_settings(timeslot, edit.changes)
    lead_time = validation.to_lead_time(edit.changes.get("min_players_lead_minutes"))
    lead_time = lead_time or _get_lead_time(timeslot)

    validation.validate_times(edit.start, edit.end)
    _require_notice_for_payers(timeslot, edit.start)
    validation.validate_settings(settings, lead_time)
    _change_venue_and_price(timeslot, edit.venue, settings, checks)
    _change_minimum(timeslot, settings["min_players"], lead_time, edit.start)
    spots.set_capacity(timeslot, settings.pop("capacity"))

    for name, value in settings.items():
        setattr(timeslot, name, value)
    timeslot.starts_at, timeslot.ends_at = edit.start, edit.end
    mark_for_batch_update(timeslot, _EDITED_NAMES)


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


def _change_venue_and_price(
    timeslot: Timeslot, venue: Venue, settings: dict[str, Any], checks: _PricingChecks
) -> None:
    organizer_id = timeslot.organizer_id
    assert organizer_id, "an open timeslot is native, so it has an organizer"
    price_minor, kind = settings["price_minor"], settings["kind"]
    if timeslot.id in checks.locked_ids:
        pricing.require_same_pricing(timeslot, price_minor, settings["currency"])
    if (price_minor, kind, venue.id) != (timeslot.price_minor, timeslot.kind, timeslot.venue_id):
        checks.require_price_allowed(price_minor, kind, venue, organizer_id)
    if venue.id != timeslot.venue_id:
        timeslot.is_venue_game = checks.is_verified_manager(venue, organizer_id)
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
