"""Locks many timeslots with one statement, for the workflows that change them together.

Unlike `spots.lock_timeslot`, these leave expired holds in place until `spots.expire_holds`.
"""

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import selectinload

from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.timeslots.models import Timeslot


def lock_timeslots(*conditions: ColumnElement[bool]) -> list[Timeslot]:
    query = (
        select(Timeslot)
        .where(*conditions)
        .options(selectinload(Timeslot.venue))
        .order_by(Timeslot.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return list(db.session.scalars(query))


def lock_upcoming_timeslots(condition: ColumnElement[bool]) -> list[Timeslot]:
    """Lock the matching timeslots that have neither started nor been cancelled."""
    return lock_timeslots(
        condition, Timeslot.starts_at > get_current_time(), Timeslot.cancelled_at.is_(None)
    )
