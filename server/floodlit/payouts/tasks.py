from datetime import timedelta

from floodlit.core.database import db
from floodlit.core.jobs import periodic_task
from floodlit.payouts.owed_accounts import settle_due_timeslots


@periodic_task(timedelta(minutes=5))
def settle_timeslots() -> None:
    """The moderators' list settles them too. This leaves it little to do."""
    settle_due_timeslots()
    db.session.commit()
