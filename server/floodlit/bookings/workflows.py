"""Changes that others make to a player's booking. The caller authorizes them and commits."""

from uuid import UUID

from sqlalchemy import select

from floodlit.accounts.models import User
from floodlit.bookings.operations import leave_timeslot, remove_interest
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.errors import ConflictError
from floodlit.notifications.kinds import NotificationKind
from floodlit.payments.models import RefundReason
from floodlit.payments.refunds import close_payments, extend_refund_deadline, refund_timeslot
from floodlit.timeslots import rules, spots
from floodlit.timeslots.models import (
    ACTIVE_STATES,
    Attendance,
    CancellationReason,
    Interest,
    Timeslot,
)
from floodlit.timeslots.notifications import notify_about_timeslot


def cancel_timeslot(timeslot: Timeslot, reason: CancellationReason) -> None:
    """Cancel the locked timeslot, refund every payer and notify. A repeat does nothing."""
    if timeslot.cancelled_at:
        return
    _require_cancellable(timeslot)
    recipient_ids = _list_player_ids(timeslot)
    if reason is not CancellationReason.ORGANIZER and timeslot.organizer_id:
        recipient_ids.append(timeslot.organizer_id)

    timeslot.cancelled_at = get_current_time()
    timeslot.cancellation_reason = reason
    spots.release_holds(timeslot)
    refund_timeslot(timeslot)

    is_below_minimum = reason is CancellationReason.TOO_FEW_PLAYERS
    kind = (
        NotificationKind.GAME_BELOW_MINIMUM if is_below_minimum else NotificationKind.GAME_CANCELLED
    )
    notify_about_timeslot(timeslot, recipient_ids, kind)


def remove_attendee(timeslot: Timeslot, user_id: UUID) -> None:
    """Remove a party from the locked timeslot for good, with a refund. A repeat does nothing."""
    attendance = spots.find_attendance(timeslot, user_id)
    if attendance is None or not attendance.is_active:
        return
    _require_cancellable(timeslot)
    attendance.is_removed = True
    spots.release_spot(timeslot, attendance)
    close_payments(timeslot, attendance, RefundReason.REMOVED)
    notify_about_timeslot(timeslot, [user_id], NotificationKind.REMOVED_FROM_GAME)


def record_timeslot_move(timeslot: Timeslot) -> None:
    """Apply the effects of the locked timeslot's new time or venue."""
    timeslot.reminded_at = None
    extend_refund_deadline(timeslot)
    db.session.expire(timeslot, ["venue"])
    notify_about_timeslot(timeslot, _list_player_ids(timeslot), NotificationKind.GAME_CHANGED)


def leave_future_timeslots(user: User) -> None:
    """Leave the user's open timeslots under the normal refund rule, and withdraw their interest."""
    booked_ids = select(Attendance.timeslot_id).where(Attendance.user_id == user.id)
    interest_ids = select(Interest.timeslot_id).where(Interest.user_id == user.id)
    query = select(Timeslot.id).where(
        Timeslot.id.in_(booked_ids.union(interest_ids)),
        Timeslot.starts_at > get_current_time(),
        Timeslot.cancelled_at.is_(None),
    )
    for timeslot_id in db.session.scalars(query.order_by(Timeslot.id)).all():
        leave_timeslot(timeslot_id, user)
        remove_interest(timeslot_id, user)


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
        organizer_ids = [timeslot.organizer_id] if timeslot.organizer_id else []
        recipient_ids = _list_player_ids(timeslot) + organizer_ids
        notify_about_timeslot(timeslot, recipient_ids, NotificationKind.GAME_CONFIRMED)


def _list_player_ids(timeslot: Timeslot) -> list[UUID]:
    """Return who is going, holding or waiting, except the organizer."""
    attendances = spots.list_attendances(timeslot, *ACTIVE_STATES)
    return [each.user_id for each in attendances if each.user_id != timeslot.organizer_id]


def _require_cancellable(timeslot: Timeslot) -> None:
    if timeslot.cancelled_at:
        raise ConflictError(rules.JoinRefusal.CANCELLED, f"timeslot_id={timeslot.id} is cancelled")
    if not rules.is_cancellable(timeslot, get_current_time()):
        raise ConflictError(
            "cancellation_closed",
            f"timeslot_id={timeslot.id} ended more than {rules.SETTLEMENT_DELAY} ago",
        )
