from collections import Counter
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, case, exists, func, select

from floodlit.accounts.models import User
from floodlit.core.clock import get_current_time
from floodlit.core.errors import ForbiddenError
from floodlit.core.money import get_currency_decimals
from floodlit.core.sql import VIEWER_ID, AnyRow, fetch_rows
from floodlit.core.time_zones import get_start_of_day, to_local_time
from floodlit.manager.schemas import Dashboard, ManagedVenueList
from floodlit.organizing.rows import ROW_QUERY, build_row_fields
from floodlit.payments.models import Payment
from floodlit.payments.refunds import IS_TAKING
from floodlit.series.models import Occurrence
from floodlit.timeslots.models import Timeslot
from floodlit.venues.models import IS_LIVE, Venue, VenueManager

WEEK = timedelta(weeks=1)

_VENUES_QUERY = (
    select(Venue.id, Venue.name, Venue.time_zone, Venue.currency)
    .join(VenueManager)
    .where(VenueManager.user_id == VIEWER_ID, IS_LIVE)
)
_SORTED_VENUES_QUERY = _VENUES_QUERY.order_by(Venue.normalized_name)
_VENUE_QUERY = _VENUES_QUERY.where(Venue.id == bindparam("venue_id"))

_TAKINGS_MINOR = (
    select(func.coalesce(func.sum(Payment.amount_minor), 0))
    .where(Payment.timeslot_id == Timeslot.id, IS_TAKING)
    .scalar_subquery()
)
_WEEK_QUERY = ROW_QUERY.add_columns(
    case((Timeslot.price_minor == 0, 0), else_=_TAKINGS_MINOR).label("takings_minor"),
    exists().where(Occurrence.timeslot_id == Timeslot.id).label("is_repeating"),
).where(
    Timeslot.venue_id == bindparam("venue_id"),
    Timeslot.starts_at >= bindparam("range_start"),
    Timeslot.starts_at < bindparam("range_end"),
    Timeslot.is_venue_game | (Timeslot.organizer_id == VIEWER_ID),
)


def list_managed_venues(user: User) -> ManagedVenueList:
    rows = fetch_rows(_SORTED_VENUES_QUERY, {"viewer_id": user.id})
    return ManagedVenueList.model_validate({"items": rows})


def get_managed_venue(venue_id: UUID, user: User) -> AnyRow:
    rows = fetch_rows(_VENUE_QUERY, {"venue_id": venue_id, "viewer_id": user.id})
    if not rows:
        raise ForbiddenError(
            "manager_required", f"user_id={user.id} does not manage venue_id={venue_id}"
        )
    return rows[0]


def get_venue_today(venue: AnyRow) -> date:
    return to_local_time(get_current_time(), venue.time_zone).date()


def get_dashboard(venue: AnyRow, day: date | None, manager: User) -> Dashboard:
    now, today, time_zone = get_current_time(), get_venue_today(venue), venue.time_zone
    day = day or today
    monday = day - timedelta(days=day.weekday())
    parameters = {
        "venue_id": venue.id,
        "range_start": get_start_of_day(monday, time_zone),
        "range_end": get_start_of_day(monday + WEEK, time_zone),
        "viewer_id": manager.id,
        "now": now,
    }
    rows = fetch_rows(_WEEK_QUERY, parameters)
    timeslots = [build_row_fields(row, time_zone, now) for row in rows]
    uncancelled_timeslots = [each for each in timeslots if not each["cancelled_at"]]
    days = _sum_by_day(uncancelled_timeslots, monday)
    return Dashboard.model_validate(
        {
            "today": today,
            "days": days,
            "going_count": sum(each["going_count"] for each in days),
            "capacity": sum(each["capacity"] for each in days),
            "takings": _sum_takings(uncancelled_timeslots, venue.currency),
            "timeslots": timeslots,
        }
    )


def _sum_by_day(timeslots: list[dict[str, Any]], monday: date) -> list[dict[str, Any]]:
    days: list[dict[str, Any]] = [
        {"date": monday + timedelta(days=index), "going_count": 0, "capacity": 0}
        for index in range(WEEK.days)
    ]
    for timeslot in timeslots:
        day = days[timeslot["start"].weekday()]
        day["going_count"] += timeslot["going_count"]
        day["capacity"] += timeslot["capacity"]
    return days


def _sum_takings(timeslots: list[dict[str, Any]], venue_currency: str) -> list[dict[str, Any]]:
    amounts: Counter[str] = Counter()
    for timeslot in timeslots:
        amounts[timeslot["currency"]] += timeslot["takings_minor"]
    nonzero_amounts = +amounts or {venue_currency: 0}
    return [
        {"amount_minor": amount, "currency": code, "currency_decimals": get_currency_decimals(code)}
        for code, amount in nonzero_amounts.items()
    ]
