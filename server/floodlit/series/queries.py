from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, func, inspect, select
from sqlalchemy.orm import joinedload

from floodlit.accounts.models import User
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.errors import ForbiddenError, NotFoundError
from floodlit.core.money import get_currency_decimals
from floodlit.core.pagination import MAX_PAGE_SIZE
from floodlit.core.sql import NOW, fetch_rows
from floodlit.organizing.pricing import find_pricing_locked_ids
from floodlit.organizing.rows import ROW_QUERY, build_row_fields
from floodlit.payments.models import Payment
from floodlit.payments.refunds import IS_TAKING
from floodlit.series.generation import is_paused
from floodlit.series.models import Occurrence, Series
from floodlit.series.schemas import SeriesDetail, SeriesList, TimeslotManagement
from floodlit.timeslots.models import Timeslot
from floodlit.venues.queries import is_venue_manager

_SERIES_QUERY = (
    select(Series).where(Series.id == bindparam("series_id")).options(joinedload(Series.venue))
)
_UPCOMING_ROWS_QUERY = ROW_QUERY.join_from(Timeslot, Occurrence).where(
    Occurrence.series_id == bindparam("series_id"), Timeslot.starts_at > NOW
)
_TIMESLOT_SERIES_QUERY = (
    select(Series).join(Occurrence).where(Occurrence.timeslot_id == bindparam("timeslot_id"))
)
_TAKINGS_QUERY = select(func.sum(Payment.amount_minor)).where(
    Payment.timeslot_id == bindparam("timeslot_id"), IS_TAKING
)


def is_series_manager(series: Series, user_id: UUID) -> bool:
    if series.organizer_id == user_id:
        return True
    return series.is_venue_game and is_venue_manager(series.venue_id, user_id)


def get_managed_series(series_id: UUID, user: User) -> Series:
    series = db.session.scalar(_SERIES_QUERY, {"series_id": series_id})
    if series is None:
        raise NotFoundError("series_not_found", f"series_id={series_id} does not exist")
    if not is_series_manager(series, user.id):
        raise ForbiddenError(
            "organizer_required", f"user_id={user.id} does not manage series_id={series_id}"
        )
    return series


def lock_series(series: Series) -> None:
    """Lock order: the venue, the series, then its timeslots."""
    db.session.refresh(series, with_for_update={"key_share": True, "of": Series})


def get_series_detail(series: Series) -> SeriesDetail:
    now = get_current_time()
    rows = fetch_rows(_UPCOMING_ROWS_QUERY, {"series_id": series.id, "now": now})
    is_generating = series.next_date is not None
    return SeriesDetail.model_validate(
        {
            **_build_series_fields(series),
            "venue_name": series.venue.name,
            "is_ended": not is_generating and all(row.cancelled_at for row in rows),
            "is_paused": is_generating and is_paused(series),
            "timeslots": [build_row_fields(row, series.venue.time_zone, now) for row in rows],
        }
    )


def list_venue_series(venue_id: UUID, manager: User, today: date) -> SeriesList:
    """Return the running series that `manager` manages at the venue."""
    query = (
        select(Series)
        .where(
            Series.venue_id == venue_id,
            Series.is_venue_game | (Series.organizer_id == manager.id),
            Series.next_date.is_not(None) | (Series.last_date >= today),
        )
        .order_by(Series.weekdays, Series.local_start_time, Series.id)
        .limit(MAX_PAGE_SIZE)
    )
    items = [_build_series_fields(series) for series in db.session.scalars(query)]
    return SeriesList.model_validate({"items": items})


def get_timeslot_management(timeslot: Timeslot, user: User) -> TimeslotManagement:
    parameters = {"timeslot_id": timeslot.id}
    series = db.session.scalar(_TIMESLOT_SERIES_QUERY, parameters)
    if series and not is_series_manager(series, user.id):
        series = None
    takings_minor = db.session.scalar(_TAKINGS_QUERY, parameters)
    return TimeslotManagement.model_validate(
        {
            "series": series and _build_series_fields(series),
            "is_pricing_locked": bool(find_pricing_locked_ids([timeslot])),
            "takings_minor": takings_minor or 0,
        }
    )


def _build_series_fields(series: Series) -> dict[str, Any]:
    return {
        **{column.key: getattr(series, column.key) for column in inspect(Series).column_attrs},
        "local_start_time": series.local_start_time.isoformat("minutes"),
        "currency_decimals": get_currency_decimals(series.currency),
    }
