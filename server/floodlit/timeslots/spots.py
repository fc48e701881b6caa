"""Every change to who holds a spot.

Each function takes locked timeslots and leaves them in one state: no expired hold remains, and no
waitlisted party fits in the free spots. A newcomer who fits therefore passes nobody. The caller
commits, and makes no network call before it does.

Spots that are taken are saved at the session's next flush, so a loop over timeslots is one write.
"""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, Uuid, bindparam, func, select, update
from sqlalchemy.orm.attributes import set_committed_value

from floodlit.core.clock import get_current_time
from floodlit.core.database import db, mark_for_batch_update
from floodlit.core.errors import (
    ConflictError,
    InvalidFieldError,
    NotFoundError,
    TooManyRequestsError,
)
from floodlit.notifications.kinds import NotificationKind
from floodlit.notifications.operations import batch_notifications
from floodlit.timeslots import rules
from floodlit.timeslots.models import (
    Attendance,
    AttendanceState,
    GuestRecord,
    Timeslot,
)
from floodlit.timeslots.notifications import notify_about_timeslot

_COUNT_NAMES = {
    AttendanceState.GOING: "going_count",
    AttendanceState.HELD: "held_count",
    AttendanceState.WAITLISTED: "waitlist_count",
}
_BOOKING_NAMES = ("state", "hold_expires_at", "hold_price_minor", "is_offer", "unpaid_hold_times")

# FOR NO KEY UPDATE: rows that only reference the timeslot, such as messages, are not blocked.
_LOCK_QUERY = (
    select(Timeslot)
    .where(Timeslot.id == bindparam("timeslot_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)
_TIMESLOT_IDS = bindparam("timeslot_ids", type_=Uuid(), expanding=True)
_ATTENDANCES_QUERY = (
    select(Attendance)
    .where(Attendance.timeslot_id.in_(_TIMESLOT_IDS))
    .execution_options(populate_existing=True)
)
_USER_ATTENDANCES_QUERY = _ATTENDANCES_QUERY.where(Attendance.user_id == bindparam("user_id"))
_HOLDS_QUERY = _ATTENDANCES_QUERY.where(Attendance.state == AttendanceState.HELD)


def _select_promotion_candidates() -> Select[Attendance]:
    """Select, of each party size, as many of the earliest waiting parties as could all fit."""
    spot_total = func.sum(Attendance.spot_count).over(
        partition_by=(Attendance.timeslot_id, Attendance.spot_count),
        order_by=Attendance.sequence_number,
    )
    free_spot_count = Timeslot.capacity - Timeslot.going_count - Timeslot.held_count
    parties = (
        select(Attendance.id, (spot_total <= free_spot_count).label("can_fit"))
        .join(Timeslot)
        .where(Timeslot.id.in_(_TIMESLOT_IDS), Attendance.state == AttendanceState.WAITLISTED)
        .subquery()
    )
    return (
        select(Attendance)
        .join(parties, (parties.c.id == Attendance.id) & parties.c.can_fit)
        .order_by(Attendance.sequence_number)
        .execution_options(populate_existing=True)
    )


_PROMOTION_CANDIDATES_QUERY = _select_promotion_candidates()


def lock_timeslot(timeslot_id: UUID) -> Timeslot:
    """Lock the timeslot until the transaction ends, and pass on the spots of expired holds.

    A transaction that locks several timeslots takes them in order of id.
    """
    timeslot = db.session.scalar(_LOCK_QUERY, {"timeslot_id": timeslot_id})
    if timeslot is None:
        raise NotFoundError("timeslot_not_found", f"timeslot_id={timeslot_id} does not exist")
    expire_holds([timeslot])
    return timeslot


def expire_holds(timeslots: Sequence[Timeslot]) -> None:
    """End the holds that have expired, and promote the waitlists."""
    now = get_current_time()
    holds = _load_attendances(_HOLDS_QUERY, [each for each in timeslots if each.held_count])
    with batch_notifications():
        for hold in holds:
            if hold.hold_expires_at and hold.hold_expires_at <= now:
                _expire_hold(hold.timeslot, hold)
        promote_waitlists(timeslots)


def find_attendances(timeslots: Sequence[Timeslot], user_id: UUID) -> Sequence[Attendance]:
    return _load_attendances(_USER_ATTENDANCES_QUERY, timeslots, user_id=user_id)


def list_attendances(timeslot: Timeslot, *states: AttendanceState) -> Sequence[Attendance]:
    query = _ATTENDANCES_QUERY.where(Attendance.state.in_(states))
    return _load_attendances(query.order_by(Attendance.sequence_number), [timeslot])


def build_attendance(timeslot: Timeslot, user_id: UUID) -> Attendance:
    """Return an unsaved attendance with no spot. Its first change of state adds it."""
    return Attendance(
        timeslot=timeslot,
        user_id=user_id,
        state=AttendanceState.LEFT,
        guests=[],
        spot_count=1,
        unpaid_hold_times=[],
    )


def is_payment_required(timeslot: Timeslot, user_id: UUID) -> bool:
    return timeslot.price_minor > 0 and user_id != timeslot.organizer_id


def has_room(timeslot: Timeslot, attendance: Attendance) -> bool:
    """Whether the party already has its spots, or fits in the free ones."""
    has_spots = attendance.state in (AttendanceState.GOING, AttendanceState.HELD)
    return has_spots or attendance.spot_count <= timeslot.free_spot_count


def take_spot(timeslot: Timeslot, attendance: Attendance) -> None:
    _require_room(timeslot, attendance)
    attendance.unpaid_hold_times = []
    _change_state(timeslot, attendance, AttendanceState.GOING)


def hold_spot(timeslot: Timeslot, attendance: Attendance) -> None:
    _require_room(timeslot, attendance)
    now = get_current_time()
    window_start = now - rules.UNPAID_HOLD_WINDOW
    recent_hold_times = [time for time in attendance.unpaid_hold_times if time > window_start]
    if len(recent_hold_times) >= rules.MAX_UNPAID_HOLD_COUNT:
        raise TooManyRequestsError(
            "hold_limit_reached",
            f"unpaid holds in the last hour reached max_count={rules.MAX_UNPAID_HOLD_COUNT}",
            maxCount=rules.MAX_UNPAID_HOLD_COUNT,
        )
    attendance.unpaid_hold_times = [*recent_hold_times, now]
    expires_at = rules.get_hold_expiry(timeslot.starts_at, now)
    _change_state(timeslot, attendance, AttendanceState.HELD, expires_at)


def join_waitlist(timeslot: Timeslot, attendance: Attendance) -> None:
    _change_state(timeslot, attendance, AttendanceState.WAITLISTED)


def release_spots(attendances: Sequence[Attendance]) -> None:
    """Give up each party's spots, hold or waitlist position, and promote the waitlists."""
    for attendance in attendances:
        _change_state(attendance.timeslot, attendance, AttendanceState.LEFT)
    promote_waitlists([attendance.timeslot for attendance in attendances])


def release_holds(timeslots: list[Timeslot]) -> None:
    """End every hold of the cancelled timeslots."""
    db.session.execute(
        update(Attendance)
        .where(Attendance.timeslot_id.in_([timeslot.id for timeslot in timeslots]))
        .filter_by(state=AttendanceState.HELD)
        .values(
            state=AttendanceState.LEFT, hold_expires_at=None, hold_price_minor=None, is_offer=False
        )
    )
    for timeslot in timeslots:
        set_committed_value(timeslot, "held_count", 0)


def mark_refunded(attendance: Attendance) -> None:
    """Record the refund of a player who has left. A player who has booked again is unchanged."""
    if attendance.state is AttendanceState.LEFT:
        attendance.state = AttendanceState.REFUNDED


def set_guests(timeslot: Timeslot, attendance: Attendance, guests: list[GuestRecord]) -> None:
    """Replace the party's guests, keeping its state and its waitlist position."""
    spot_delta = 1 + len(guests) - attendance.spot_count
    has_spots = attendance.state in (AttendanceState.GOING, AttendanceState.HELD)
    if has_spots and spot_delta > timeslot.free_spot_count:
        raise _build_full_error(timeslot, spot_delta)
    attendance.guests, attendance.spot_count = guests, 1 + len(guests)
    if attendance.is_active and spot_delta:
        _add_to_counts(timeslot, {attendance.state: spot_delta})
        promote_waitlists([timeslot])


def set_capacity(timeslot: Timeslot, capacity: int) -> None:
    """The caller calls `promote_waitlists` once the timeslot has its other changes too."""
    if capacity < timeslot.occupied_count:
        raise InvalidFieldError(
            "capacity",
            "capacity_below_occupied",
            f"capacity={capacity} is below occupied_count={timeslot.occupied_count}",
            count=timeslot.occupied_count,
        )
    timeslot.capacity = capacity


def promote_waitlists(timeslots: Sequence[Timeslot]) -> None:
    """Give free spots to the earliest parties that fit: outright, or as offers if they must pay."""
    # A flush orders its updates by id, so freed spots must be saved before any is taken again.
    db.session.flush()
    now = get_current_time()
    promotable_timeslots = [
        each
        for each in timeslots
        if each.waitlist_count and each.free_spot_count and not rules.get_closure(each, now)
    ]
    with batch_notifications():
        for attendance in _load_attendances(_PROMOTION_CANDIDATES_QUERY, promotable_timeslots):
            if has_room(attendance.timeslot, attendance):
                _promote_party(attendance.timeslot, attendance, now)


def _load_attendances(
    query: Select[Attendance], timeslots: Sequence[Timeslot], **parameters: object
) -> Sequence[Attendance]:
    if not timeslots:
        return []
    parameters["timeslot_ids"] = [timeslot.id for timeslot in timeslots]
    return db.session.scalars(query, parameters).all()


def _promote_party(timeslot: Timeslot, attendance: Attendance, now: datetime) -> None:
    if is_payment_required(timeslot, attendance.user_id):
        _offer_spot(timeslot, attendance, rules.get_offer_expiry(timeslot.starts_at, now))
    else:
        take_spot(timeslot, attendance)
        notify_about_timeslot(timeslot, [attendance.user_id], NotificationKind.WAITLIST_PROMOTED)


def _offer_spot(timeslot: Timeslot, attendance: Attendance, expires_at: datetime) -> None:
    _change_state(timeslot, attendance, AttendanceState.HELD, expires_at)
    notify_about_timeslot(
        timeslot, [attendance.user_id], NotificationKind.SPOT_OFFERED, expires_at=expires_at
    )


def _expire_hold(timeslot: Timeslot, attendance: Attendance) -> None:
    if attendance.is_offer:
        notify_about_timeslot(timeslot, [attendance.user_id], NotificationKind.OFFER_EXPIRED)
    _change_state(timeslot, attendance, AttendanceState.LEFT)


def _require_room(timeslot: Timeslot, attendance: Attendance) -> None:
    if not has_room(timeslot, attendance):
        raise _build_full_error(timeslot, attendance.spot_count)


def _build_full_error(timeslot: Timeslot, spot_count: int) -> ConflictError:
    return ConflictError(
        "not_enough_spots" if timeslot.free_spot_count else "timeslot_full",
        f"spot_count={spot_count} exceeds free_spot_count={timeslot.free_spot_count}",
        count=timeslot.free_spot_count,
    )


def _change_state(
    timeslot: Timeslot,
    attendance: Attendance,
    state: AttendanceState,
    hold_expires_at: datetime | None = None,
) -> None:
    previous_state = attendance.state
    if state is previous_state:
        return
    is_hold = state is AttendanceState.HELD
    attendance.state = state
    attendance.hold_expires_at = hold_expires_at
    attendance.hold_price_minor = timeslot.price_minor if is_hold else None
    attendance.is_offer = is_hold and previous_state is AttendanceState.WAITLISTED
    db.session.add(attendance)
    mark_for_batch_update(attendance, _BOOKING_NAMES)
    _add_to_counts(timeslot, {previous_state: -attendance.spot_count, state: attendance.spot_count})


def _add_to_counts(timeslot: Timeslot, spot_deltas: dict[AttendanceState, int]) -> None:
    """Update the loaded counts. The attendance's trigger updates the stored ones."""
    for state, name in _COUNT_NAMES.items():
        set_committed_value(timeslot, name, getattr(timeslot, name) + spot_deltas.get(state, 0))
