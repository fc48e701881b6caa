"""Venues at real places. Their surfaces, fees and statuses are invented."""

import csv
import json
from dataclasses import asdict
from pathlib import Path
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy import select

from floodlit.accounts.models import User
from floodlit.cities.localities import find_locality
from floodlit.core.database import db
from floodlit.venues.models import LIVE_STATUSES, Surface, Venue, VenueManager, VenueStatus

VENUES_PATH = Path(__file__).with_suffix(".csv")
LOGINS_PATH = Path(__file__).parents[3] / "dev" / "logins.json"
MANAGED_VENUE_NAMES = ("Haggerston Park", "Mile End Stadium")


def get_venue_id(name: str) -> UUID:
    return uuid5(NAMESPACE_URL, f"floodlit:venue:{name}")


def read_venue_rows() -> list[dict[str, str]]:
    with VENUES_PATH.open(encoding="utf-8") as venues_file:
        return list(csv.DictReader(venues_file))


def list_seeded_venues() -> list[Venue]:
    """Return the seeded venues that are still live, in the file's order."""
    venues = (db.session.get(Venue, get_venue_id(row["name"])) for row in read_venue_rows())
    return [venue for venue in venues if venue and venue.status in LIVE_STATUSES]


def seed_venues() -> None:
    manager_email = json.loads(LOGINS_PATH.read_text())["manager"]["email"]
    manager_id = db.session.scalar(select(User.id).where(User.email == manager_email))
    for row in read_venue_rows():
        venue_id = get_venue_id(row["name"])
        if db.session.get(Venue, venue_id):
            continue
        lat, lng = float(row["lat"]), float(row["lng"])
        db.session.add(
            Venue(
                id=venue_id,
                name=row["name"],
                lat=lat,
                lng=lng,
                surface=Surface(row["surface"]),
                lit=row["lit"] == "yes",
                paid=row["paid"] == "yes",
                status=VenueStatus(row["status"]),
                **asdict(find_locality(lat, lng)),
            )
        )
        db.session.flush()
        if manager_id and row["name"] in MANAGED_VENUE_NAMES:
            db.session.add(VenueManager(venue_id=venue_id, user_id=manager_id))
