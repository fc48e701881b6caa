from sqlalchemy import select, true

from floodlit.accounts.models import User
from floodlit.core.database import db
from floodlit.timeslots.models import Timeslot
from floodlit.timeslots.permissions import build_manager_condition


def test_manager_condition_takes_column_of_enclosing_query(
    create_timeslot, create_user, create_venue
):
    manager = create_user()
    create_user(display_name="Stranger")
    timeslot = create_timeslot(venue=create_venue(managers=[manager]), is_venue_game=True)

    query = select(User.id).join(Timeslot, true()).where(build_manager_condition(User.id))

    assert set(db.session.scalars(query)) == {manager.id, timeslot.organizer_id}
