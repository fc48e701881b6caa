"""The columns of TimeslotRow, which the venue's schedule, a series and the dashboard list."""

from datetime import datetime
from typing import Any

from sqlalchemy import select

from floodlit.core.money import get_currency_decimals
from floodlit.core.sql import NOW, AnyRow, AnySelect
from floodlit.core.time_zones import to_local_time
from floodlit.timeslots.models import Timeslot, TimeslotSource
from floodlit.timeslots.queries import select_spots_left
from floodlit.timeslots.rules import get_status

ROW_QUERY: AnySelect = select(
    Timeslot.id,
    Timeslot.title,
    Timeslot.kind,
    Timeslot.source,
    Timeslot.starts_at,
    Timeslot.ends_at,
    Timeslot.cancelled_at,
    Timeslot.capacity,
    Timeslot.going_count,
    select_spots_left(NOW).label("spots_left"),
    Timeslot.waitlist_count,
    Timeslot.interested_count,
    Timeslot.price_minor,
    Timeslot.currency,
).order_by(Timeslot.starts_at, Timeslot.id)


def build_row_fields(row: AnyRow, time_zone: str, now: datetime) -> dict[str, Any]:
    fields = dict(zip(row._fields, row, strict=True))
    fields.update(
        status=get_status(row, fields["spots_left"], now),
        start=to_local_time(fields["starts_at"], time_zone),
        end=to_local_time(fields["ends_at"], time_zone),
        price_minor=None if fields["source"] is TimeslotSource.IMPORTED else fields["price_minor"],
        currency_decimals=get_currency_decimals(fields["currency"]),
    )
    return fields
