"""Venue photos, follows, and something in each of the moderators' venue queues."""

from dataclasses import asdict

from sqlalchemy.dialects.postgresql import insert

from dev.seed.accounts import get_seed_players, get_seed_user
from dev.seed.pitch_pictures import SKY_COLORS, draw_pitch_picture
from dev.seed.venues import get_venue_id
from floodlit.accounts.models import User
from floodlit.cities.localities import find_locality
from floodlit.core.database import db
from floodlit.follows.models import VenueFollow
from floodlit.photos.images import encode_photo
from floodlit.photos.operations import store_photo
from floodlit.venues.gallery import add_photos
from floodlit.venues.models import (
    ReportCategory,
    Surface,
    Venue,
    VenueClaim,
    VenueReport,
    VenueStatus,
)

PENDING_VENUES = (
    ("Haggerston pitch", 51.53345, -0.067, Surface.ARTIFICIAL),
    ("Canal Street cage", 51.5372, -0.0755, Surface.FUTSAL),
)


def add_pictures(venue: Venue, uploader: User, times_of_day: list[str]) -> None:
    pictures = (encode_photo(draw_pitch_picture(time_of_day)) for time_of_day in times_of_day)
    add_photos(venue, [store_photo(picture, uploader).id for picture in pictures], uploader)


def seed_moderation() -> None:
    # The pending venues mark an earlier run, whose queues a developer may have worked through.
    if db.session.get(Venue, get_venue_id(PENDING_VENUES[0][0])):
        return
    players = get_seed_players()
    for (name, lat, lng, surface), creator in zip(PENDING_VENUES, players, strict=False):
        db.session.add(
            Venue(
                id=get_venue_id(name),
                name=name,
                lat=lat,
                lng=lng,
                surface=surface,
                lit=True,
                paid=False,
                status=VenueStatus.PENDING,
                created_by_id=creator.id,
                **asdict(find_locality(lat, lng)),
            )
        )
    db.session.add_all(
        [
            VenueReport(
                venue_id=get_venue_id("Barnard Park"),
                user_id=players[2].id,
                category=ReportCategory.WRONG_DETAILS,
                reason="The floodlights have been off since the cage was resurfaced.",
            ),
            VenueClaim(
                venue_id=get_venue_id("Westway Sports Centre"),
                user_id=players[3].id,
                message="I run bookings at the centre. Reception can confirm it on weekdays.",
            ),
        ]
    )
    follow = {"user_id": get_seed_user("player").id, "venue_id": get_venue_id("Haggerston Park")}
    db.session.execute(insert(VenueFollow).values(follow).on_conflict_do_nothing())

    stadium = db.session.get_one(Venue, get_venue_id("Mile End Stadium"))
    add_pictures(stadium, get_seed_user("manager"), list(SKY_COLORS))
    add_pictures(db.session.get_one(Venue, get_venue_id("Canal Street cage")), players[1], ["dusk"])
