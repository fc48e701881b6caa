"""Chooses the venue of an imported event."""

from dataclasses import asdict

from sqlalchemy import func, select
from sqlalchemy.orm import aliased

from floodlit.cities.localities import find_locality
from floodlit.core.database import db
from floodlit.core.geography import make_point
from floodlit.imports.calendar_parser import CalendarEvent, UnusableEventError
from floodlit.imports.models import Feed
from floodlit.imports.schemas import EventSkipReason
from floodlit.imports.text import choose_venue_name
from floodlit.venues.models import LIVE_STATUSES, Venue, VenueStatus
from floodlit.venues.queries import share_lock_survivor

MATCH_RADIUS_METERS = 150


class EventVenueResolver:
    """Resolves each distinct location of one run once."""

    def __init__(self, feed: Feed) -> None:
        self.feed = feed
        self.venues_by_coordinates: dict[tuple[float, float] | None, Venue | None] = {}

    def resolve_venue(self, event: CalendarEvent) -> Venue:
        """Return a live venue, which is new if none is in range. Raises UnusableEventError."""
        if event.coordinates not in self.venues_by_coordinates:
            self.venues_by_coordinates[event.coordinates] = self.find_or_create_venue(event)
        venue = self.venues_by_coordinates[event.coordinates]
        if venue is None:
            raise UnusableEventError(EventSkipReason.NO_LOCATION)
        if not venue.is_live:
            raise UnusableEventError(EventSkipReason.VENUE_REJECTED)
        return venue

    def find_or_create_venue(self, event: CalendarEvent) -> Venue | None:
        if event.coordinates is None:
            venue = self.feed.default_venue
            return venue and share_lock_survivor(venue)
        venue = _find_nearest_venue(*event.coordinates)
        if venue:
            return share_lock_survivor(venue)
        return _create_venue(event.location_name, *event.coordinates, credit=self.feed.name)


def _find_nearest_venue(lat: float, lng: float) -> Venue | None:
    """Return the nearest venue that is live or merged into a live one.

    Failing that, return an imported venue that a moderator rejected, so it is not created again.
    """
    point = make_point(lat, lng)
    survivor = aliased(Venue)
    is_live = survivor.status.in_(LIVE_STATUSES)
    return db.session.scalar(
        select(survivor)
        .join_from(Venue, survivor, survivor.id == func.coalesce(Venue.merged_into_id, Venue.id))
        .where(func.ST_DWithin(Venue.location, point, MATCH_RADIUS_METERS))
        .where(is_live | Venue.is_imported)
        .order_by(is_live.desc(), func.ST_Distance(Venue.location, point))
        .limit(1)
    )


def _create_venue(location_name: str, lat: float, lng: float, credit: str) -> Venue:
    locality = find_locality(lat, lng)
    name, is_name_generated = choose_venue_name(location_name, locality.city_name)
    venue = Venue(
        name=name,
        is_name_generated=is_name_generated,
        lat=lat,
        lng=lng,
        status=VenueStatus.APPROVED,
        is_imported=True,
        credit=credit,
        **asdict(locality),
    )
    db.session.add(venue)
    db.session.flush()
    return venue
