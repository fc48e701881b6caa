"""Changes that others make to a player's booking. The caller authorizes them and commits."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.errors import ConflictError
from floodlit.notifications.kinds import NotificationKind
from floodlit.notifications.operations import batch_notifications
from floodlit.payments.models import RefundReason
from floodlit.payments.refunds import close_payments, extend_refund_deadlines, refund_timeslots
from floodlit.timeslots import rules, spots
from floodlit.timeslots.models import (
    ACTIVE_STATES,
    Attendance,
    CancellationReason,
    Timeslot,
)
from floodlit.timeslots.notifications import notify_about_timeslot


def cancel_timeslots(timeslots: Sequence[Timeslot], reason: CancellationReason) -> None:
    """Cancel the locked timeslots, refund every payer and notify. A repeat does nothing."""
    timeslots = [timeslot for timeslot in timeslots if not timeslot.cancelled_at]
    if not timeslots:
        return
    for timeslot in timeslots:
        _require_cancellable(timeslot)
        timeslot.cancelled_at = get_current_time()
        timeslot.cancellation_reason = reason
    is_below_minimum = reason is CancellationReason.TOO_FEW_PLAYERS
    kind = (
        NotificationKind.GAME_BELOW_MINIMUM if is_below_minimum else NotificationKind.GAME_CANCELLED
    )
    # Before the holds end, so that their players are told too.
    _notify_players(timeslots, kind, is_by_organizer=reason is CancellationReason.ORGANIZER)
    spots.release_holds(timeslots)
    refund_timeslots(timeslots)


def cancel_timeslot(timeslot: Timeslot, reason: CancellationReason) -> None:
    cancel_timeslots([timeslot], reason)


def remove_attendee(timeslots: Sequence[Timeslot], user_id: UUID) -> None:
    """Remove a party from the locked timeslots for good, with a refund. A repeat does nothing."""
    attendances = [each for each in spots.find_attendances(timeslots, user_id) if each.is_active]
    with batch_notifications():
        for attendance in attendances:
            _require_cancellable(attendance.timeslot)
            attendance.is_removed = True
            notify_about_timeslot(
                attendance.timeslot, [user_id], NotificationKind.REMOVED_FROM_GAME
            )
        spots.release_spots(attendances)
        close_payments(attendances, RefundReason.REMOVED)


def record_timeslot_moves(timeslots: Sequence[Timeslot], *, is_by_organizer: bool) -> None:
    """Apply the effects of the locked timeslots' new time or venue."""
    extend_refund_deadlines(timeslots)
    for timeslot in timeslots:
        timeslot.reminded_at = None
        db.session.expire(timeslot, ["venue"])
    _notify_players(timeslots, NotificationKind.GAME_CHANGED, is_by_organizer=is_by_organizer)


def decide_minimum(timeslot: Timeslot) -> None:
    """Confirm or cancel the locked timeslot if the deadline of its minimum has passed."""
    now = get_current_time()
    deadline = timeslot.min_players_deadline
    if deadline is None or now < deadline or timeslot.confirmed_at or timeslot.cancelled_at:
        return
    # A decision that an outage delayed until after the end must not undo a game that was played.
    if timeslot.ends_at <= now:
        timeslot.confirmed_at = now
    elif timeslot.going_count < (timeslot.min_players or 0):
        cancel_timeslot(timeslot, CancellationReason.TOO_FEW_PLAYERS)
    else:
        timeslot.confirmed_at = now
        _notify_players([timeslot], NotificationKind.GAME_CONFIRMED, is_by_organizer=False)


def _notify_players(
    timeslots: Sequence[Timeslot], kind: NotificationKind, *, is_by_organizer: bool
) -> None:
    """Notify each timeslot's players, and its organizer unless they made the change."""
    player_ids = _find_player_ids(timeslots)
    with batch_notifications():
        for timeslot in timeslots:
            if timeslot.organizer_id and not is_by_organizer:
                player_ids[timeslot.id].append(timeslot.organizer_id)
            notify_about_timeslot(timeslot, player_ids[timeslot.id], kind)


def _find_player_ids(timeslots: Sequence[Timeslot]) -> defaultdict[UUID, list[UUID]]:
    """Return who is going, holding or waiting, except the organizer, by timeslot id."""
    query = (
        select(Attendance.timeslot_id, Attendance.user_id)
        .join(Timeslot)
        .where(
            Timeslot.id.in_([timeslot.id for timeslot in timeslots]),
            Attendance.user_id != Timeslot.organizer_id,
            Attendance.state.in_(ACTIVE_STATES),
            Attendance.hold_expires_at.is_(None)
            | (Attendance.hold_expires_at > get_current_time()),
        )
    )
    player_ids = defaultdict(list)
    for timeslot_id, user_id in db.session.execute(query):
        player_ids[timeslot_id].append(user_id)
    return player_ids


def _require_cancellable(timeslot: Timeslot) -> None:
    if timeslot.cancelled_at:
        raise ConflictError(rules.JoinRefusal.CANCELLED, f"timeslot_id={timeslot.id} is cancelled")
    if not rules.is_cancellable(timeslot, get_current_time()):
        raise ConflictError(
            "cancellation_closed",
            f"timeslot_id={timeslot.id} ended more than {rules.SETTLEMENT_DELAY} ago",
        )
