"""The columns that cards and the detail share, and their conversion to response fields.

The statements take the parameters `viewer_id` and `now`.
"""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

import orjson
from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Text,
    case,
    cast,
    exists,
    func,
    null,
    select,
)
from sqlalchemy.orm import aliased

from floodlit.accounts.models import User
from floodlit.core.money import get_currency_decimals
from floodlit.core.pagination import PageQuery, split_page
from floodlit.core.schemas import Unvalidated
from floodlit.core.sql import NOW, VIEWER_ID, AnyRow, AnySelect, aggregate_as_json_array
from floodlit.core.time_zones import to_local_time
from floodlit.timeslots import rules
from floodlit.timeslots.models import (
    Attendance,
    AttendanceState,
    Interest,
    Timeslot,
    TimeslotSource,
)
from floodlit.timeslots.schemas import TimeslotPage
from floodlit.venues.models import Venue, VenueStatus

AVATAR_COUNT = 3

ViewerAttendance = aliased(Attendance, name="viewer_attendance")


def select_held_count(now: datetime | SQLColumnExpression[datetime]) -> ColumnElement[int]:
    """Return the spots under unexpired holds, for the Timeslot of the enclosing query."""
    unexpired_count = (
        select(func.coalesce(func.sum(Attendance.spot_count), 0))
        .where(
            Attendance.timeslot_id == Timeslot.id,
            Attendance.state == AttendanceState.HELD,
            Attendance.hold_expires_at > now,
        )
        .correlate(Timeslot)
        .scalar_subquery()
    )
    return case((Timeslot.held_count == 0, 0), else_=unexpired_count)


def select_spots_left(now: datetime | SQLColumnExpression[datetime]) -> ColumnElement[Any]:
    """Return the free spots of the enclosing query's Timeslot; null for an imported one."""
    return Timeslot.capacity - Timeslot.going_count - select_held_count(now)


def select_players(state: AttendanceState, *columns: SQLColumnExpression[Any]) -> AnySelect:
    """Select the enclosing Timeslot's players in `state`, in the order that they reached it."""
    return (
        select(User.id.label("userId"), User.display_name.label("displayName"))
        .add_columns(User.photo_url.label("photoUrl"), *columns)
        .join_from(Attendance, User)
        .where(Attendance.timeslot_id == Timeslot.id, Attendance.state == state)
        .order_by(Attendance.sequence_number)
        .correlate(Timeslot)
    )


def _select_waitlist_position() -> ColumnElement[int]:
    position = (
        select(func.count())
        .where(
            Attendance.timeslot_id == Timeslot.id,
            Attendance.state == AttendanceState.WAITLISTED,
            Attendance.sequence_number <= ViewerAttendance.sequence_number,
        )
        .correlate(Timeslot, ViewerAttendance)
        .scalar_subquery()
    )
    return case((ViewerAttendance.state == AttendanceState.WAITLISTED, position))


SUMMARY_QUERY: AnySelect = (
    select(
        Timeslot.id,
        Timeslot.title,
        Timeslot.kind,
        Timeslot.source,
        Timeslot.source_name,
        Timeslot.starts_at,
        Timeslot.ends_at,
        Timeslot.cancelled_at,
        Timeslot.capacity,
        Timeslot.going_count,
        select_held_count(NOW).label("held_count"),
        Timeslot.waitlist_count,
        Timeslot.interested_count,
        case((Timeslot.confirmed_at.is_(None), Timeslot.min_players)).label("undecided_minimum"),
        Timeslot.price_minor,
        Timeslot.currency,
        Timeslot.skill_min,
        Timeslot.skill_max,
        Timeslot.is_link_only,
        Timeslot.venue_id,
        Venue.name.label("venue_name"),
        Venue.lat,
        Venue.lng,
        Venue.time_zone,
        Venue.surface,
        (Venue.status == VenueStatus.VERIFIED).label("is_verified"),
        ViewerAttendance.state,
        ViewerAttendance.hold_expires_at,
        ViewerAttendance.is_offer,
        _select_waitlist_position().label("waitlist_position"),
        Timeslot.organizer_id.is_not_distinct_from(VIEWER_ID).label("is_organizer"),
        exists()
        .where(Interest.timeslot_id == Timeslot.id, Interest.user_id == VIEWER_ID)
        .correlate(Timeslot)
        .label("is_interested"),
    )
    .join_from(Timeslot, Venue)
    .outerjoin(
        ViewerAttendance,
        (ViewerAttendance.timeslot_id == Timeslot.id) & (ViewerAttendance.user_id == VIEWER_ID),
    )
)

_NO_DISTANCE = null()
_AVATARS = aggregate_as_json_array(select_players(AttendanceState.GOING).limit(AVATAR_COUNT))


def select_cards(
    page: AnySelect, *, distance: ColumnElement[Any] = _NO_DISTANCE, is_descending: bool = False
) -> AnySelect:
    """Select the cards of `page`, which has each timeslot's `id` and `starts_at`."""
    keys = page.subquery("page")
    order = [key.desc() if is_descending else key for key in (keys.c.starts_at, keys.c.id)]
    cards = SUMMARY_QUERY.add_columns(
        cast(_AVATARS, Text).label("avatars"), distance.label("distance_meters")
    )
    return cards.join(keys, keys.c.id == Timeslot.id).order_by(*order)


def build_summary_fields(row: AnyRow, now: datetime) -> dict[str, Any]:
    """Return the JSON fields of TimeslotSummary and its viewer, from a row of SUMMARY_QUERY."""
    is_imported = row.source is TimeslotSource.IMPORTED
    going_count, minimum, time_zone = row.going_count, row.undecided_minimum, row.time_zone
    spots_left = None if is_imported else row.capacity - going_count - row.held_count
    return {
        "id": row.id,
        "title": row.title,
        "kind": row.kind,
        "source": row.source,
        "sourceName": row.source_name,
        "status": rules.get_status(row, spots_left, now),
        "start": to_local_time(row.starts_at, time_zone),
        "end": to_local_time(row.ends_at, time_zone),
        "venueId": row.venue_id,
        "venue": {
            "id": row.venue_id,
            "name": row.venue_name,
            "lat": row.lat,
            "lng": row.lng,
            "timeZone": time_zone,
            "isVerified": row.is_verified,
            "surface": row.surface,
        },
        "capacity": row.capacity,
        "goingCount": going_count,
        "heldCount": row.held_count,
        "spotsLeft": spots_left,
        "waitlistCount": row.waitlist_count,
        "interestedCount": row.interested_count,
        "playersNeeded": None if minimum is None else max(minimum - going_count, 0),
        "priceMinor": None if is_imported else row.price_minor,
        "currency": row.currency,
        "currencyDecimals": get_currency_decimals(row.currency),
        "skillMin": row.skill_min,
        "skillMax": row.skill_max,
        "isLinkOnly": row.is_link_only,
        "viewer": _build_viewer_fields(row, now),
    }


def _build_viewer_fields(row: AnyRow, now: datetime) -> dict[str, Any]:
    state, hold_expires_at = row.state, row.hold_expires_at
    if hold_expires_at and hold_expires_at <= now:
        state, hold_expires_at = AttendanceState.LEFT, None
    return {
        "state": state,
        "isInterested": row.is_interested,
        "isOrganizer": row.is_organizer,
        "waitlistPosition": row.waitlist_position,
        "holdExpiresAt": hold_expires_at and to_local_time(hold_expires_at, row.time_zone),
        "isOffer": bool(hold_expires_at and row.is_offer),
    }


def _build_card(row: AnyRow, now: datetime) -> dict[str, Any]:
    card = build_summary_fields(row, now)
    card.update(avatars=orjson.Fragment(row.avatars), distanceMeters=row.distance_meters)
    return card


def build_card_page(
    rows: Sequence[AnyRow], query: PageQuery, now: datetime
) -> Unvalidated[TimeslotPage]:
    """Return a page from the rows of `select_cards`."""
    page_rows, next_cursor = split_page(rows, query, ("starts_at", "id"))
    cards = [_build_card(row, now) for row in page_rows]
    return Unvalidated({"items": cards, "nextCursor": next_cursor})
