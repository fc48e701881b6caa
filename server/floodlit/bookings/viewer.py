"""What the viewer of a timeslot may do, from a row of the detail query."""

from datetime import datetime
from typing import Any

from floodlit.adapters import get_adapters
from floodlit.bookings.schemas import JoinAction
from floodlit.core.sql import AnyRow
from floodlit.payments.rules import get_refund_deadline
from floodlit.timeslots import rules
from floodlit.timeslots.models import ACTIVE_STATES, AttendanceState
from floodlit.timeslots.rules import JoinRefusal


def build_viewer_fields(
    row: AnyRow, state: AttendanceState | None, now: datetime
) -> dict[str, Any]:
    """`state` is the viewer's state at `now`, so an expired hold is not `held`."""
    is_open = rules.get_closure(row, now) is None
    is_active = state in ACTIVE_STATES
    is_holding = state is AttendanceState.HELD
    can_leave = is_open and is_active
    refusal = _get_join_refusal(row, state, now)
    refund_deadline = get_viewer_refund_deadline(row)
    is_refundable = can_leave and refund_deadline is not None and now < refund_deadline
    paid_minor = row.paid_minor or 0
    return {
        "guests": row.guests if is_active else [],
        "joinAction": None if refusal else _get_join_action(row, state),
        "joinRefusal": refusal,
        "maxGuestCount": 0 if refusal else _get_max_guest_count(row, state),
        "canLeave": can_leave,
        "canManage": row.is_manager,
        "canEdit": row.is_manager and is_open,
        "canCancel": row.is_manager and rules.is_cancellable(row, now),
        "amountDueMinor": row.hold_price_minor * row.spot_count if is_holding else None,
        "pendingPaymentId": row.pending_payment_id if is_holding else None,
        "paidMinor": paid_minor,
        "refundMinor": paid_minor if is_refundable else 0,
    }


def get_viewer_refund_deadline(row: AnyRow) -> datetime | None:
    if not row.price_minor:
        return None
    return get_refund_deadline(row.starts_at, is_timeslot_moved=bool(row.is_timeslot_moved))


def _is_payment_required(row: AnyRow) -> bool:
    return bool(row.price_minor) and not row.is_organizer


def _get_join_refusal(
    row: AnyRow, state: AttendanceState | None, now: datetime
) -> JoinRefusal | None:
    if closure := rules.get_closure(row, now):
        return closure
    if state in ACTIVE_STATES:
        return None
    if row.is_removed or row.is_blocked:
        return JoinRefusal.NOT_ALLOWED
    if _is_payment_required(row) and get_adapters().payment_gateway is None:
        return JoinRefusal.PAYMENTS_UNAVAILABLE
    return None


def _get_join_action(row: AnyRow, state: AttendanceState | None) -> JoinAction | None:
    if state is AttendanceState.HELD:
        return JoinAction.PAY
    if state in ACTIVE_STATES:
        return None
    if row.going_count + row.held_count >= row.capacity:
        return JoinAction.WAITLIST
    return JoinAction.PAY if _is_payment_required(row) else JoinAction.JOIN


def _get_max_guest_count(row: AnyRow, state: AttendanceState | None) -> int:
    has_spots = state in (AttendanceState.HELD, AttendanceState.GOING)
    if has_spots and _is_payment_required(row):
        return 0
    if row.allows_guests:
        return min(rules.MAX_GUEST_COUNT, int(row.capacity) - 1)
    return len(row.guests) if state in ACTIVE_STATES else 0
