"""Booking rules, as pure functions that the operations and the viewer's permissions share."""

from datetime import datetime, timedelta
from enum import StrEnum
from typing import Protocol

from floodlit.timeslots.models import TimeslotSource

MAX_GUEST_COUNT = 3
HOLD_DURATION = timedelta(minutes=10)
OFFER_DURATION = timedelta(hours=2)
# Within this time of the start, an offer lasts only HOLD_DURATION.
SHORT_OFFER_WINDOW = timedelta(hours=6)
MAX_UNPAID_HOLD_COUNT = 3
UNPAID_HOLD_WINDOW = timedelta(hours=1)
# For this long after the end, the organizer may still cancel and remove, and takings are pending.
SETTLEMENT_DELAY = timedelta(hours=48)


class TimeslotStatus(StrEnum):
    OPEN = "open"
    FULL = "full"
    CANCELLED = "cancelled"
    FINISHED = "finished"


class JoinRefusal(StrEnum):
    """Why a player cannot book. Each value is also the code of the API error."""

    IMPORTED = "timeslot_imported"
    CANCELLED = "timeslot_cancelled"
    STARTED = "timeslot_started"
    # Removed or blocked: one code, so that a block is not disclosed.
    NOT_ALLOWED = "join_not_allowed"
    PAYMENTS_UNAVAILABLE = "payments_unavailable"


class Schedule(Protocol):
    """A Timeslot, or a row with these columns."""

    @property
    def source(self) -> TimeslotSource: ...
    @property
    def starts_at(self) -> datetime: ...
    @property
    def ends_at(self) -> datetime: ...
    @property
    def cancelled_at(self) -> datetime | None: ...


def get_status(timeslot: Schedule, spots_left: int | None, now: datetime) -> TimeslotStatus:
    if timeslot.cancelled_at:
        return TimeslotStatus.CANCELLED
    if timeslot.ends_at <= now:
        return TimeslotStatus.FINISHED
    return TimeslotStatus.FULL if spots_left == 0 else TimeslotStatus.OPEN


def get_closure(timeslot: Schedule, now: datetime) -> JoinRefusal | None:
    """Return why nobody can join, leave or edit the timeslot, or None while they can."""
    if timeslot.source is TimeslotSource.IMPORTED:
        return JoinRefusal.IMPORTED
    if timeslot.cancelled_at:
        return JoinRefusal.CANCELLED
    if timeslot.starts_at <= now:
        return JoinRefusal.STARTED
    return None


def is_cancellable(timeslot: Schedule, now: datetime) -> bool:
    """Whether the organizer may still cancel the timeslot or remove an attendee."""
    return timeslot.cancelled_at is None and now < timeslot.ends_at + SETTLEMENT_DELAY


def get_hold_expiry(starts_at: datetime, now: datetime) -> datetime:
    return min(now + HOLD_DURATION, starts_at)


def get_offer_expiry(starts_at: datetime, now: datetime) -> datetime:
    if starts_at - now <= SHORT_OFFER_WINDOW:
        return get_hold_expiry(starts_at, now)
    return now + OFFER_DURATION
