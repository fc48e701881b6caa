"""Two series of the venue manager, and one of the organizer."""

from datetime import time
from random import Random
from typing import Any
from uuid import NAMESPACE_URL, uuid5

from dev.seed.accounts import get_seed_players, get_seed_user
from dev.seed.venues import find_live_venue
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.series.generation import generate_timeslots
from floodlit.series.models import Series
from floodlit.timeslots import spots
from floodlit.timeslots.models import TimeslotKind

BOOKED_TIMESLOT_COUNT = 3

# Login, venue, title, weekdays, start, price.
SERIES = (
    ("manager", "Haggerston Park", "Walking football", [2, 4, 7], time(11), 0),
    ("manager", "Mile End Stadium", "Friday floodlit 6s", [5], time(21, 15), 700),
    ("organizer", "London Fields", "Monday regulars", [1], time(19), 0),
)
COMMON_COLUMNS: dict[str, Any] = {
    "kind": TimeslotKind.PICKUP,
    "duration_minutes": 60,
    "capacity": 12,
    "skill_min": 1,
    "skill_max": 4,
    "is_link_only": False,
    "allows_guests": True,
}


def generate_booked_timeslots(series: Series) -> None:
    random = Random(series.id.int)
    players = [player for player in get_seed_players() if player.id != series.organizer_id]
    timeslots = generate_timeslots(series)
    for timeslot in [] if series.price_minor else timeslots[:BOOKED_TIMESLOT_COUNT]:
        for player in random.sample(players, random.randint(4, 10)):
            spots.take_spot(timeslot, spots.build_attendance(timeslot, player.id))


def seed_series() -> None:
    today = get_current_time().date()
    for login, venue_name, title, weekdays, local_start_time, price_minor in SERIES:
        series_id = uuid5(NAMESPACE_URL, f"floodlit:series:{title}")
        venue = find_live_venue(venue_name)
        if db.session.get(Series, series_id) or venue is None:
            continue
        series = Series(
            id=series_id,
            venue=venue,
            organizer_id=get_seed_user(login).id,
            is_venue_game=login == "manager",
            is_organizer_playing=login == "organizer",
            title=title,
            weekdays=weekdays,
            local_start_time=local_start_time,
            first_date=today,
            next_date=today,
            price_minor=price_minor,
            currency=venue.currency,
            **COMMON_COLUMNS,
        )
        db.session.add(series)
        db.session.flush()
        generate_booked_timeslots(series)
