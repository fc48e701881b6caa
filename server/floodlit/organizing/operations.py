from floodlit.accounts.models import User
from floodlit.bookings.operations import join_timeslot
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.errors import InvalidFieldError
from floodlit.organizing.schemas import TimeslotCreation
from floodlit.timeslots.models import Timeslot
from floodlit.venues.queries import get_live_venue, is_venue_manager


def create_timeslot(creation: TimeslotCreation, organizer: User) -> Timeslot:
    if creation.start <= get_current_time():
        raise InvalidFieldError("start", "start_in_past", f"start={creation.start} has passed")
    if creation.end <= creation.start:
        raise InvalidFieldError("end", "end_before_start", f"end={creation.end} is not after start")

    venue = get_live_venue(creation.venue_id, organizer)
    timeslot = Timeslot(
        venue=venue,
        organizer_id=organizer.id,
        is_venue_game=is_venue_manager(venue.id, organizer.id),
        starts_at=creation.start,
        ends_at=creation.end,
        currency=creation.currency or venue.currency,
        **creation.model_dump(
            by_alias=False, exclude={"venue_id", "start", "end", "currency", "is_organizer_playing"}
        ),
    )
    db.session.add(timeslot)
    db.session.flush()
    if creation.is_organizer_playing:
        join_timeslot(timeslot.id, organizer)
    return timeslot
