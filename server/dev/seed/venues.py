"""Venues at real places. Their surfaces, fees and statuses are invented."""

import csv
from dataclasses import asdict
from pathlib import Path
from uuid import NAMESPACE_URL, UUID, uuid5

from dev.seed.accounts import get_seed_user_id
from floodlit.cities.localities import find_locality
from floodlit.core.database import db
from floodlit.venues.models import Surface, Venue, VenueManager, VenueStatus

VENUES_PATH = Path(__file__).with_suffix(".csv")
MANAGED_VENUE_NAMES = ("Haggerston Park", "Mile End Stadium")


def get_venue_id(name: str) -> UUID:
    return uuid5(NAMESPACE_URL, f"floodlit:venue:{name}")


def read_venue_rows() -> list[dict[str, str]]:
    with VENUES_PATH.open(encoding="utf-8") as venues_file:
        return list(csv.DictReader(venues_file))


def find_live_venue(name: str) -> Venue | None:
    """Return the seeded venue, unless a developer has rejected or merged it."""
    venue = db.session.get(Venue, get_venue_id(name))
    return venue if venue and venue.is_live else None


def seed_venues() -> None:
    manager_id = get_seed_user_id("manager")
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
        if row["name"] in MANAGED_VENUE_NAMES:
            db.session.add(VenueManager(venue_id=venue_id, user_id=manager_id))
