"""A weekly programme, applied from last week to two weeks ahead."""

import csv
from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from pathlib import Path
from random import Random
from uuid import NAMESPACE_URL, UUID, uuid5
from zoneinfo import ZoneInfo

from sqlalchemy import select

from dev.seed.accounts import get_seed_players, get_seed_user
from dev.seed.venues import find_live_venue
from floodlit.accounts.models import User
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.timeslots import spots
from floodlit.timeslots.models import GuestRecord, Interest, Timeslot, TimeslotKind
from floodlit.venues.models import Venue

PROGRAMME_PATH = Path(__file__).with_suffix(".csv")
DAY_OFFSETS = range(-7, 15)
GUEST_NAMES = ("Sam", "Alex", "Jo", "Dani", "Robin")

ProgrammeRow = dict[str, str]


def list_occurrences() -> Iterator[tuple[UUID, ProgrammeRow, date]]:
    with PROGRAMME_PATH.open(encoding="utf-8") as programme_file:
        rows = list(csv.DictReader(programme_file))
    for offset in DAY_OFFSETS:
        day = get_current_time().date() + timedelta(days=offset)
        for row in rows:
            if str(day.isoweekday()) in row["weekdays"]:
                name = f"floodlit:timeslot:{row['venue']}:{day}:{row['time']}"
                yield uuid5(NAMESPACE_URL, name), row, day


def list_seeded_timeslots() -> list[Timeslot]:
    """Return the programme's uncancelled timeslots in order of start."""
    timeslot_ids = [timeslot_id for timeslot_id, _, _ in list_occurrences()]
    query = select(Timeslot).where(Timeslot.id.in_(timeslot_ids), Timeslot.cancelled_at.is_(None))
    return list(db.session.scalars(query.order_by(Timeslot.starts_at, Timeslot.id)))


def build_timeslot(row: ProgrammeRow, day: date, venue: Venue, organizer: User) -> Timeslot:
    options = row["options"].split()
    starts_at = datetime.combine(day, time.fromisoformat(row["time"]), ZoneInfo(venue.time_zone))
    minimum_deadline = starts_at - timedelta(hours=6)
    has_minimum = "minimum" in options and minimum_deadline > get_current_time()
    return Timeslot(
        venue=venue,
        organizer_id=organizer.id,
        is_venue_game=row["host"] == "manager",
        kind=TimeslotKind(row["kind"]),
        title=row["title"] or None,
        notes=row["notes"] or None,
        starts_at=starts_at,
        ends_at=starts_at + timedelta(minutes=int(row["minutes"])),
        capacity=int(row["capacity"]),
        price_minor=int(row["price_minor"]),
        currency=venue.currency,
        skill_min=int(row["skill_min"]),
        skill_max=int(row["skill_max"]),
        is_link_only="link_only" in options,
        allows_guests="guests" in options,
        min_players=8 if has_minimum else None,
        min_players_deadline=minimum_deadline if has_minimum else None,
    )


def build_guest(random: Random) -> GuestRecord:
    guest_id = UUID(int=random.getrandbits(128), version=4)
    return GuestRecord(id=str(guest_id), name=random.choice(GUEST_NAMES), position="ANY", skill=3)


def choose_fill(timeslot: Timeslot, usual_fill: float, random: Random) -> float:
    """Return the share of spots taken: it varies by date, and grows as the start nears."""
    days_to_start = max((timeslot.starts_at - get_current_time()).days, 0)
    if usual_fill == 1 and days_to_start < 7:
        return 1
    return min(usual_fill * (1 - days_to_start / 20) + random.uniform(-0.12, 0.12), 1)


def add_players(timeslot: Timeslot, row: ProgrammeRow, players: list[User], random: Random) -> None:
    """Book `players` in order, until the timeslot's fill is reached."""
    fill = choose_fill(timeslot, float(row["fill"]), random)
    going_count = max(round(int(row["capacity"]) * fill), 1)
    waitlist_count = int(row["waitlist"]) if fill == 1 else 0
    for index, player in enumerate(players):
        attendance = spots.build_attendance(timeslot, player.id)
        if timeslot.going_count < going_count:
            if timeslot.allows_guests and index == 3 and timeslot.going_count + 2 <= going_count:
                spots.set_guests(timeslot, attendance, [build_guest(random)])
            spots.take_spot(timeslot, attendance)
        elif timeslot.waitlist_count < waitlist_count:
            spots.join_waitlist(timeslot, attendance)


def add_interest(timeslot: Timeslot, players: list[User]) -> None:
    db.session.add_all(Interest(timeslot_id=timeslot.id, user_id=player.id) for player in players)
    timeslot.interested_count = len(players)


def seed_timeslots() -> None:
    hosts = {role: get_seed_user(role) for role in ("organizer", "manager")}
    test_player = get_seed_user("player")
    login_ids = {test_player.id, *(host.id for host in hosts.values())}
    other_players = [player for player in get_seed_players() if player.id not in login_ids]

    for timeslot_id, row, day in list_occurrences():
        venue = find_live_venue(row["venue"])
        if db.session.get(Timeslot, timeslot_id) or venue is None:
            continue
        random = Random(timeslot_id.int)
        players = random.sample(other_players, len(other_players))
        organizer = hosts.get(row["host"]) or players.pop()
        timeslot = build_timeslot(row, day, venue, organizer)
        timeslot.id = timeslot_id
        db.session.add(timeslot)
        db.session.flush()

        add_interest(timeslot, players[len(players) - random.randint(0, 12) :])
        if timeslot.kind is TimeslotKind.PICKUP and not timeslot.is_venue_game:
            players.insert(0, organizer)
        if "player" in row["options"].split():
            # In a game that fills, the test login lands on the waitlist.
            players.insert(int(row["capacity"]) + 1 if int(row["waitlist"]) else 2, test_player)
        add_players(timeslot, row, players, random)
