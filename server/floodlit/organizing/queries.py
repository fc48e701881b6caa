from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import bindparam, case, func, select

from floodlit.accounts.models import User
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.errors import NotFoundError
from floodlit.core.money import get_currency_decimals
from floodlit.core.pagination import MAX_PAGE_SIZE
from floodlit.core.sql import NOW, VIEWER_ID, fetch_rows
from floodlit.core.time_zones import get_start_of_day, to_local_time
from floodlit.organizing.pricing import get_price_refusal, is_verified_manager
from floodlit.organizing.rows import ROW_QUERY, build_row_fields
from floodlit.organizing.schemas import BookingList, TimeslotOptions, TimeslotRowList
from floodlit.organizing.validation import MAX_DURATION
from floodlit.payments.models import Payment
from floodlit.payments.refunds import IS_TAKING
from floodlit.timeslots.models import Attendance, AttendanceState, Timeslot, TimeslotKind
from floodlit.timeslots.permissions import (
    ManagerRequiredError,
    build_manager_condition,
    find_managed_timeslot,
)
from floodlit.timeslots.rules import is_cancellable
from floodlit.venues.models import Venue

MAX_BOOKING_COUNT = 200

_SCHEDULE_QUERY = ROW_QUERY.where(
    Timeslot.venue_id == bindparam("venue_id"),
    Timeslot.starts_at > bindparam("earliest_start"),
    Timeslot.starts_at < bindparam("range_end"),
    Timeslot.ends_at > bindparam("range_start"),
    Timeslot.cancelled_at.is_(None),
    ~Timeslot.is_link_only | build_manager_condition(VIEWER_ID),
).limit(MAX_PAGE_SIZE)

_PAID_MINOR = (
    select(func.coalesce(func.sum(Payment.amount_minor), 0))
    .where(Payment.attendance_id == Attendance.id, IS_TAKING)
    .scalar_subquery()
)
_STATE_RANK = case(
    (Attendance.state == AttendanceState.GOING, 0),
    (Attendance.hold_expires_at > NOW, 1),
    (Attendance.state == AttendanceState.WAITLISTED, 2),
)
_BOOKINGS_QUERY = (
    select(
        Attendance.user_id,
        User.display_name,
        User.photo_url,
        User.position,
        User.skill,
        Attendance.state,
        (Attendance.spot_count - 1).label("guest_count"),
        _PAID_MINOR.label("paid_minor"),
        _STATE_RANK.is_not(None).label("is_active"),
    )
    .join_from(Attendance, User)
    .where(
        Attendance.timeslot_id == bindparam("timeslot_id"),
        _STATE_RANK.is_not(None) | (_PAID_MINOR > 0),
    )
    .order_by(_STATE_RANK.nulls_last(), Attendance.sequence_number)
    .limit(MAX_BOOKING_COUNT)
)


def get_managed_timeslot(timeslot_id: UUID, user: User) -> Timeslot:
    if timeslot := find_managed_timeslot(timeslot_id, user.id):
        return timeslot
    if db.session.get(Timeslot, timeslot_id) is None:
        raise NotFoundError("timeslot_not_found", f"timeslot_id={timeslot_id} does not exist")
    raise ManagerRequiredError(timeslot_id, user.id)


def get_timeslot_options(venue: Venue, user: User) -> TimeslotOptions:
    summary_names = ("id", "name", "lat", "lng", "status", "surface", "city_name")
    summary = {name: getattr(venue, name) for name in summary_names}
    return TimeslotOptions.model_validate(
        {
            "venue": summary | {"thumbnail_url": venue.cover_thumbnail_url},
            "is_venue_paid": bool(venue.paid),
            "is_manager": is_verified_manager(venue, user.id),
            "time_zone": venue.time_zone,
            "local_now": to_local_time(get_current_time(), venue.time_zone),
            "currency": venue.currency,
            "currency_decimals": get_currency_decimals(venue.currency),
            "price_refusals": {
                kind.value: get_price_refusal(kind, venue, user.id) for kind in TimeslotKind
            },
        }
    )


def get_venue_schedule(venue: Venue, day: date, viewer: User) -> TimeslotRowList:
    now = get_current_time()
    range_start = get_start_of_day(day, venue.time_zone)
    parameters = {
        "venue_id": venue.id,
        "earliest_start": range_start - MAX_DURATION,
        "range_start": range_start,
        "range_end": get_start_of_day(day + timedelta(days=2), venue.time_zone),
        "viewer_id": viewer.id,
        "now": now,
    }
    rows = fetch_rows(_SCHEDULE_QUERY, parameters)
    return TimeslotRowList.model_validate(
        {"items": [build_row_fields(row, venue.time_zone, now) for row in rows]}
    )


def list_bookings(timeslot: Timeslot, viewer: User) -> BookingList:
    now = get_current_time()
    is_removal_open = is_cancellable(timeslot, now)
    manager_ids = (timeslot.organizer_id, viewer.id)
    items = [
        {
            **row._asdict(),
            "state": row.state if row.is_active else AttendanceState.LEFT,
            "is_organizer": row.user_id == timeslot.organizer_id,
            "can_remove": is_removal_open and row.is_active and row.user_id not in manager_ids,
        }
        for row in fetch_rows(_BOOKINGS_QUERY, {"timeslot_id": timeslot.id, "now": now})
    ]
    decimals = get_currency_decimals(timeslot.currency)
    return BookingList.model_validate(
        {"items": items, "currency": timeslot.currency, "currency_decimals": decimals}
    )
