import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from floodlit.accounts.models import User
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.jobs import periodic_task
from floodlit.series.generation import generate_timeslots
from floodlit.series.models import Series
from floodlit.series.queries import lock_series
from floodlit.series.schedule import HORIZON, ONE_DAY
from floodlit.venues.queries import get_live_venue

logger = logging.getLogger(__name__)


@periodic_task(timedelta(hours=1))
def extend_due_series() -> None:
    # A venue's date can be one day ahead of UTC.
    latest_horizon_date = get_current_time().date() + ONE_DAY + HORIZON
    query = select(Series.id).where(Series.next_date <= latest_horizon_date)
    for series_id in db.session.scalars(query).all():
        try:
            _extend_series(series_id)
            db.session.commit()
        except Exception:
            # One series must not stop the others. The next run retries it.
            db.session.rollback()
            logger.exception("series_id=%s was not extended", series_id)


def _extend_series(series_id: UUID) -> None:
    series = db.session.get_one(Series, series_id)
    organizer = db.session.get_one(User, series.organizer_id)
    get_live_venue(series.venue_id, organizer)
    lock_series(series)
    if not organizer.suspended_at:
        generate_timeslots(series)
