"""The timeslot detail, read in one query."""

from datetime import datetime
from typing import Any
from uuid import UUID

import orjson
from sqlalchemy import ColumnElement, Text, bindparam, case, cast, select
from sqlalchemy.orm import aliased

from floodlit.accounts.models import User
from floodlit.blocks.queries import build_block_condition
from floodlit.bookings.schemas import TimeslotDetail
from floodlit.bookings.viewer import build_viewer_fields, get_viewer_refund_deadline
from floodlit.core.clock import get_current_time
from floodlit.core.errors import NotFoundError
from floodlit.core.schemas import Unvalidated
from floodlit.core.settings import get_settings
from floodlit.core.sql import VIEWER_ID, AnyRow, AnySelect, aggregate_as_json_array, fetch_rows
from floodlit.core.time_zones import to_local_time
from floodlit.payments.models import Payment, PaymentStatus
from floodlit.timeslots.models import Attendance, AttendanceState, Timeslot
from floodlit.timeslots.permissions import build_manager_condition
from floodlit.timeslots.queries import (
    SUMMARY_QUERY,
    ViewerAttendance,
    build_summary_fields,
    select_players,
)
from floodlit.timeslots.spots import lock_timeslot
from floodlit.venues.models import Venue

VISIBLE_WAITLIST_LENGTH = 20

_Organizer = aliased(User, name="organizer")
_CoveringPayment = aliased(Payment, name="covering_payment")


def _select_attendees(state: AttendanceState) -> AnySelect:
    is_organizer = (User.id == Timeslot.organizer_id).label("isOrganizer")
    return select_players(state, User.position, User.skill, is_organizer, Attendance.guests)


def _select_pending_payment_id() -> ColumnElement[Any]:
    payment_id = (
        select(Payment.id)
        .where(
            Payment.attendance_id == ViewerAttendance.id,
            Payment.status == PaymentStatus.PENDING,
            Payment.hold_expires_at == ViewerAttendance.hold_expires_at,
            Payment.form_url.is_not(None),
            ~Payment.is_abandoned,
        )
        .order_by(Payment.created_at.desc())
        .limit(1)
        .scalar_subquery()
    )
    return case((ViewerAttendance.state == AttendanceState.HELD, payment_id))


_ATTENDEES = aggregate_as_json_array(_select_attendees(AttendanceState.GOING))
_WAITLIST = aggregate_as_json_array(
    _select_attendees(AttendanceState.WAITLISTED).limit(VISIBLE_WAITLIST_LENGTH)
)
_DETAIL_QUERY = (
    SUMMARY_QUERY.add_columns(
        Timeslot.notes,
        Timeslot.external_url,
        Timeslot.organizer_id,
        Timeslot.is_venue_game,
        Timeslot.allows_guests,
        Timeslot.min_players,
        Timeslot.min_players_deadline,
        Timeslot.confirmed_at.is_not(None).label("is_confirmed"),
        Timeslot.cancellation_reason,
        Timeslot.held_count.label("stored_held_count"),
        Venue.paid.label("is_venue_paid"),
        Venue.cover_thumbnail_url,
        _Organizer.display_name.label("organizer_name"),
        _Organizer.photo_url.label("organizer_photo_url"),
        cast(_ATTENDEES, Text).label("attendees"),
        cast(_WAITLIST, Text).label("waitlist"),
        ViewerAttendance.guests,
        ViewerAttendance.is_removed,
        ViewerAttendance.spot_count,
        ViewerAttendance.hold_price_minor,
        build_block_condition(Timeslot.organizer_id, VIEWER_ID).label("is_blocked"),
        build_manager_condition(VIEWER_ID).label("is_manager"),
        _select_pending_payment_id().label("pending_payment_id"),
        _CoveringPayment.amount_minor.label("paid_minor"),
        _CoveringPayment.is_timeslot_moved,
    )
    .outerjoin(_Organizer, _Organizer.id == Timeslot.organizer_id)
    .outerjoin(
        _CoveringPayment,
        (_CoveringPayment.attendance_id == ViewerAttendance.id) & _CoveringPayment.is_covering_spot,
    )
    .where(Timeslot.id == bindparam("timeslot_id"))
)


def get_timeslot_detail(timeslot_id: UUID, viewer_id: UUID) -> Unvalidated[TimeslotDetail]:
    now = get_current_time()
    row = _read_row(timeslot_id, viewer_id, now)
    if row.waitlist_count and row.held_count < row.stored_held_count:
        # A hold has expired, and the waitlist may be owed its spot: offer it before showing it.
        lock_timeslot(timeslot_id)
        row = _read_row(timeslot_id, viewer_id, now)

    fields = build_summary_fields(row, now)
    fields["venue"].update(paid=row.is_venue_paid, photoUrl=row.cover_thumbnail_url)
    fields["viewer"].update(build_viewer_fields(row, fields["viewer"]["state"], now))
    refund_deadline = get_viewer_refund_deadline(row)
    minimum_deadline = row.min_players_deadline
    fields.update(
        notes=row.notes,
        externalUrl=row.external_url,
        organizerId=row.organizer_id,
        organizer=_build_organizer_fields(row),
        isVenueGame=row.is_venue_game,
        allowsGuests=row.allows_guests,
        minPlayers=row.min_players,
        minPlayersDeadline=minimum_deadline and to_local_time(minimum_deadline, row.time_zone),
        isConfirmed=row.is_confirmed,
        cancellationReason=row.cancellation_reason,
        refundDeadline=refund_deadline and to_local_time(refund_deadline, row.time_zone),
        attendees=orjson.Fragment(row.attendees),
        waitlist=orjson.Fragment(row.waitlist),
        shareUrl=f"{get_settings().public_url}/games/{timeslot_id}",
        serverTime=now,
    )
    return Unvalidated(fields)


def _read_row(timeslot_id: UUID, viewer_id: UUID, now: datetime) -> AnyRow:
    parameters = {"timeslot_id": timeslot_id, "viewer_id": viewer_id, "now": now}
    rows = fetch_rows(_DETAIL_QUERY, parameters)
    if not rows:
        raise NotFoundError("timeslot_not_found", f"timeslot_id={timeslot_id} does not exist")
    return rows[0]


def _build_organizer_fields(row: AnyRow) -> dict[str, Any] | None:
    if row.organizer_id is None:
        return None
    return {
        "userId": row.organizer_id,
        "displayName": row.organizer_name,
        "photoUrl": row.organizer_photo_url,
    }
