import random

import pytest
from sqlalchemy import delete, func, select

from floodlit.core.database import db
from floodlit.discovery.models import VenueCell
from floodlit.discovery.pins import MAX_UNCLUSTERED_VENUE_COUNT
from floodlit.venues.models import Surface, Venue, VenueStatus

WORLD = {"west": -180, "south": -90, "east": 180, "north": 90}


def count_venues(response):
    return len(response["pins"]) + sum(cluster["count"] for cluster in response["clusters"])


def test_world_view_clusters_neighbors_at_their_centroid(create_venue, get_pins):
    create_venue(lat=51, lng=-1)
    create_venue(lat=52, lng=-2)

    assert get_pins(**WORLD) == {"pins": [], "clusters": [{"lat": 51.5, "lng": -1.5, "count": 2}]}


def test_world_view_pins_venue_that_is_alone_in_its_cell(create_venue, get_pins):
    venue = create_venue(lat=-23.58741234567, lng=-46.65761234567)

    assert [pin["id"] for pin in get_pins(**WORLD)["pins"]] == [str(venue.id)]


@pytest.mark.parametrize("width", [0.02, 0.2])
def test_dense_box_is_clustered_without_losing_venues(create_venue, get_pins, width):
    venue_count = MAX_UNCLUSTERED_VENUE_COUNT + 1
    for index in range(venue_count):
        create_venue(lat=51.501, lng=0.001 + index * 0.0002)

    response = get_pins(west=0, south=51.5, east=width, north=51.5 + width)

    assert response["clusters"]
    assert count_venues(response) == venue_count


def test_street_level_box_is_never_clustered(create_venue, get_pins):
    for _ in range(MAX_UNCLUSTERED_VENUE_COUNT + 1):
        create_venue(lat=51.501, lng=0.001)

    assert get_pins(west=0, south=51.5, east=0.002, north=51.502)["clusters"] == []


def test_deleting_last_venue_deletes_its_cells(create_venue):
    create_venue()

    db.session.execute(delete(Venue))

    assert db.session.scalar(select(func.count()).select_from(VenueCell)) == 0


@pytest.mark.parametrize("seed", range(3))
def test_counts_match_venues_after_random_edits(create_venue, get_pins, seed):
    generator = random.Random(seed)

    def generate_columns():
        return {
            "lat": generator.choice([-90, 0, 90, generator.uniform(-90, 90)]),
            "lng": generator.choice([-180, 0, 180, generator.uniform(-180, 180)]),
            "surface": generator.choice([None, Surface.GRASS, Surface.SAND]),
            "status": generator.choice(list(VenueStatus)),
        }

    venues = [create_venue(**generate_columns()) for _ in range(40)]
    for venue in generator.choices(venues, k=60):
        setattr(venue, *generator.choice(list(generate_columns().items())))
        db.session.flush()
    live_venues = [venue for venue in venues if venue.is_live]

    assert count_venues(get_pins(**WORLD)) == len(live_venues)
    assert count_venues(get_pins(surface="sand", verifiedOnly="true", **WORLD)) == sum(
        venue.surface is Surface.SAND and venue.status is VenueStatus.VERIFIED for venue in venues
    )
