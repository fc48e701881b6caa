from datetime import timedelta

from floodlit.core.database import db
from floodlit.core.jobs import periodic_task
from floodlit.payouts.owed_accounts import settle_due_timeslots


@periodic_task(timedelta(minutes=1))
def settle_timeslots() -> None:
    """The moderators' list of payouts does this too, so it is exact between two runs."""
    settle_due_timeslots()
    db.session.commit()
