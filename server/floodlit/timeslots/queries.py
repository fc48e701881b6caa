"""The columns that cards and the detail share, and their conversion to response fields.

The statements take the parameters `viewer_id` and `now`.
"""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    case,
    exists,
    func,
    select,
)
from sqlalchemy.orm import aliased

from floodlit.accounts.models import User
from floodlit.core.money import get_currency_decimals
from floodlit.core.pagination import PageQuery, split_page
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

_AVATARS = aggregate_as_json_array(select_players(AttendanceState.GOING).limit(AVATAR_COUNT))


def select_cards(page: AnySelect, *, is_descending: bool = False) -> AnySelect:
    """Select the cards of `page`, which has each timeslot's `id` and `starts_at`."""
    keys = page.subquery("page")
    order = [key.desc() if is_descending else key for key in (keys.c.starts_at, keys.c.id)]
    cards = SUMMARY_QUERY.add_columns(_AVATARS.label("avatars"))
    return cards.join(keys, keys.c.id == Timeslot.id).order_by(*order)


def build_summary_fields(row: AnyRow, now: datetime) -> dict[str, Any]:
    """Return the fields of TimeslotSummary and of its viewer, from a row of SUMMARY_QUERY."""
    fields = dict(zip(row._fields, row, strict=True))
    is_imported = fields["source"] is TimeslotSource.IMPORTED
    going_count, minimum = fields["going_count"], fields["undecided_minimum"]
    spots_left = None if is_imported else fields["capacity"] - going_count - fields["held_count"]
    fields.update(
        status=rules.get_status(row, spots_left, now),
        start=to_local_time(fields["starts_at"], fields["time_zone"]),
        end=to_local_time(fields["ends_at"], fields["time_zone"]),
        spots_left=spots_left,
        players_needed=None if minimum is None else max(minimum - going_count, 0),
        price_minor=None if is_imported else fields["price_minor"],
        currency_decimals=get_currency_decimals(fields["currency"]),
        venue={
            "id": fields["venue_id"],
            "name": fields["venue_name"],
            "lat": fields["lat"],
            "lng": fields["lng"],
            "time_zone": fields["time_zone"],
            "is_verified": fields["is_verified"],
            "surface": fields["surface"],
        },
        viewer=_build_viewer_fields(fields, now),
    )
    return fields


def _build_viewer_fields(fields: dict[str, Any], now: datetime) -> dict[str, Any]:
    state, hold_expires_at = fields["state"], fields["hold_expires_at"]
    if hold_expires_at and hold_expires_at <= now:
        state, hold_expires_at = AttendanceState.LEFT, None
    return {
        "state": state,
        "is_interested": fields["is_interested"],
        "is_organizer": fields["is_organizer"],
        "waitlist_position": fields["waitlist_position"],
        "hold_expires_at": hold_expires_at and to_local_time(hold_expires_at, fields["time_zone"]),
        "is_offer": bool(hold_expires_at and fields["is_offer"]),
    }


def build_card_page(rows: Sequence[AnyRow], query: PageQuery, now: datetime) -> TimeslotPage:
    """Return a page from the rows of `select_cards`."""
    page_rows, next_cursor = split_page(rows, query, ("starts_at", "id"))
    cards = [build_summary_fields(row, now) for row in page_rows]
    for card in cards:
        card.setdefault("distance_meters", None)
    return TimeslotPage.model_validate({"items": cards, "next_cursor": next_cursor})
