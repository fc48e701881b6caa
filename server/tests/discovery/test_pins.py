from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from floodlit.accounts.models import Role
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.time_zones import get_start_of_day
from floodlit.discovery.schemas import VenuePins
from floodlit.venues.models import Surface, VenueStatus

TOKYO = {"lat": 35.66, "lng": 139.7, "time_zone": "Asia/Tokyo"}
TOKYO_BOX = {"west": 139.6, "south": 35.6, "east": 139.8, "north": 35.7}


def get_names(response):
    return sorted(pin["name"] for pin in response["pins"])


@pytest.fixture
def create_game(create_timeslot):
    def create(venue, starts_at, **overrides):
        ends_at = starts_at + timedelta(hours=1)
        return create_timeslot(venue=venue, starts_at=starts_at, ends_at=ends_at, **overrides)

    return create


def test_box_returns_only_venues_inside_it(create_venue, get_pins):
    create_venue(name="Inside")
    create_venue(name="Outside", lng=0.06)

    assert get_names(get_pins()) == ["Inside"]


@pytest.mark.parametrize(("west", "east"), [(178, -178), (179.5, -179.5)])
def test_box_may_cross_antimeridian(create_venue, get_pins, west, east):
    for lng in (179.5, -179.5, 0):
        create_venue(lat=-17, lng=lng)

    response = get_pins(west=west, south=-18, east=east, north=-16)

    assert sorted(pin["lng"] for pin in response["pins"]) == [-179.5, 179.5]


def test_pin_has_next_listed_game(create_venue, create_game, create_attendance, get_pins):
    venue, now = create_venue(), get_current_time().replace(microsecond=0)
    create_game(venue, now - timedelta(minutes=30))
    create_game(venue, now + timedelta(hours=1), is_link_only=True)
    create_game(venue, now + timedelta(hours=2), cancelled_at=now)
    create_attendance(create_game(venue, now + timedelta(hours=3), capacity=10))
    create_game(venue, now + timedelta(hours=4))

    [pin] = get_pins()["pins"]

    assert datetime.fromisoformat(pin["nextGameStart"]) == now + timedelta(hours=3)
    assert pin["nextGameSpotsLeft"] == 9


def test_next_game_has_venue_offset(create_venue, create_game, get_pins):
    create_game(create_venue(**TOKYO), get_current_time() + timedelta(days=1))

    assert get_pins(**TOKYO_BOX)["pins"][0]["nextGameStart"].endswith("+09:00")


def test_response_equals_its_schema(create_venue, create_game, get_pins):
    create_game(create_venue(**TOKYO), get_current_time() + timedelta(days=1))
    create_venue()
    create_venue()

    response = get_pins(west=-180, south=-85, east=180, north=85)

    assert (len(response["pins"]), len(response["clusters"])) == (1, 1)
    assert VenuePins.model_validate(response).model_dump(mode="json") == response


def test_surface_filter(create_venue, get_pins):
    create_venue(name="Beach", surface=Surface.SAND)
    create_venue(name="Park", surface=Surface.GRASS)

    assert get_names(get_pins(surface="sand")) == ["Beach"]


def test_verified_filter(create_venue, get_pins):
    create_venue(name="Verified", status=VenueStatus.VERIFIED)
    create_venue(name="Approved")

    assert get_names(get_pins(verifiedOnly="true")) == ["Verified"]


def test_today_filter_ends_at_venue_midnight(create_venue, create_game, get_pins, time_machine):
    time_machine.move_to(datetime(2030, 5, 1, 10, tzinfo=UTC))
    create_game(create_venue(name="Tonight", **TOKYO), datetime(2030, 5, 1, 14, 59, tzinfo=UTC))
    create_game(create_venue(name="Tomorrow", **TOKYO), datetime(2030, 5, 1, 15, tzinfo=UTC))
    create_game(create_venue(name="Earlier", **TOKYO), datetime(2030, 5, 1, 9, tzinfo=UTC))

    assert get_names(get_pins(hasSlotsToday="true", **TOKYO_BOX)) == ["Tonight"]


@pytest.mark.parametrize("time_zone", ["Asia/Kathmandu", "Pacific/Kiritimati", "Pacific/Pago_Pago"])
def test_today_filter_holds_until_last_minute_of_day(
    create_venue, create_game, get_pins, time_machine, time_zone
):
    last_minute = datetime(2030, 5, 1, 23, 59, tzinfo=ZoneInfo(time_zone)).astimezone(UTC)
    time_machine.move_to(last_minute)
    create_game(create_venue(name="Late", time_zone=time_zone), last_minute + timedelta(seconds=59))

    assert get_names(get_pins(hasSlotsToday="true")) == ["Late"]


@pytest.mark.parametrize(
    ("time_zone", "day"),
    [
        pytest.param("America/Havana", date(2024, 11, 3), id="repeated midnight"),
        pytest.param("America/Havana", date(2024, 3, 10), id="skipped midnight"),
        pytest.param("America/Santiago", date(2024, 4, 7), id="repeated last hour"),
        pytest.param("America/Nuuk", date(2024, 3, 31), id="skipped last hour"),
    ],
)
def test_game_day_starts_at_first_instant_around_clock_change(
    create_venue, create_game, time_zone, day
):
    day_start = get_start_of_day(day, time_zone)

    game = create_game(create_venue(time_zone=time_zone), day_start + timedelta(hours=12))

    assert game.day_starts_at == day_start


def test_today_filter_follows_moved_game(create_venue, create_game, get_pins, time_machine):
    time_machine.move_to(datetime(2030, 5, 1, 10, tzinfo=UTC))
    game = create_game(create_venue(name="Moved", **TOKYO), datetime(2030, 5, 1, 15, tzinfo=UTC))

    game.starts_at = datetime(2030, 5, 1, 14, tzinfo=UTC)
    db.session.commit()

    assert get_names(get_pins(hasSlotsToday="true", **TOKYO_BOX)) == ["Moved"]


def test_today_filter_follows_corrected_zone(create_venue, create_game, get_pins, time_machine):
    time_machine.move_to(datetime(2030, 5, 1, 10, tzinfo=UTC))
    venue = create_venue(name="Corrected", **TOKYO)
    create_game(venue, datetime(2030, 5, 1, 15, tzinfo=UTC))

    venue.time_zone = "Asia/Shanghai"
    db.session.commit()

    assert get_names(get_pins(hasSlotsToday="true", **TOKYO_BOX)) == ["Corrected"]


@pytest.mark.parametrize(
    ("name", "value", "query"),
    [
        ("surface", Surface.SAND, {"surface": "sand"}),
        ("status", VenueStatus.VERIFIED, {"verifiedOnly": "true"}),
    ],
)
def test_today_filter_follows_edited_venue(
    create_venue, create_game, get_pins, time_machine, name, value, query
):
    time_machine.move_to(datetime(2030, 5, 1, 10, tzinfo=UTC))
    venue = create_venue(name="Edited", status=VenueStatus.APPROVED, **TOKYO)
    create_game(venue, datetime(2030, 5, 1, 11, tzinfo=UTC))
    assert get_names(get_pins(hasSlotsToday="true", **query, **TOKYO_BOX)) == []

    setattr(venue, name, value)

    assert get_names(get_pins(hasSlotsToday="true", **query, **TOKYO_BOX)) == ["Edited"]


def test_today_cluster_counts_each_matching_venue_once(
    create_venue, create_game, get_pins, time_machine
):
    time_machine.move_to(datetime(2030, 5, 1, 10, tzinfo=UTC))
    for surface in (Surface.SAND, Surface.SAND, Surface.GRASS):
        venue = create_venue(surface=surface, **TOKYO)
        create_game(venue, datetime(2030, 5, 1, 11, tzinfo=UTC))
        create_game(venue, datetime(2030, 5, 1, 13, tzinfo=UTC))

    response = get_pins(
        hasSlotsToday="true", surface="sand", west=120, south=20, east=150, north=50
    )

    assert [cluster["count"] for cluster in response["clusters"]] == [2]


def test_pending_venue_is_pinned_for_creator(create_venue, create_user, get_pins):
    creator = create_user()
    create_venue(status=VenueStatus.PENDING, created_by_id=creator.id)

    assert [pin["status"] for pin in get_pins(creator)["pins"]] == ["pending"]


def test_pending_venue_is_pinned_for_moderator(create_venue, create_user, get_pins):
    create_venue(status=VenueStatus.PENDING)

    assert len(get_pins(create_user(role=Role.MODERATOR))["pins"]) == 1


def test_rejected_venue_has_no_pin(create_venue, create_user, get_pins):
    creator = create_user()
    create_venue(status=VenueStatus.REJECTED, created_by_id=creator.id)

    assert get_pins(creator) == {"pins": [], "clusters": []}


@pytest.mark.parametrize(
    ("field", "value"), [("north", 40), ("west", 181), ("south", "nan"), ("surface", "ice")]
)
def test_invalid_parameter_is_named(get_pins, field, value):
    assert list(get_pins(**{field: value})["fieldErrors"]) == [field]


@pytest.mark.parametrize("radius", [0.001, 0.1, 3, 40])
def test_today_filter_finds_venue_at_any_zoom(
    create_venue, create_game, get_pins, time_machine, radius
):
    time_machine.move_to(datetime(2030, 5, 1, 10, tzinfo=UTC))
    create_game(
        create_venue(name="Taveuni", lat=-17, lng=-179.9999), datetime(2030, 5, 1, 18, tzinfo=UTC)
    )
    create_venue(name="Idle", lat=-17, lng=-179.9999)
    box = {"west": 180 - radius, "south": -17 - radius, "east": radius - 180, "north": radius - 17}

    assert get_names(get_pins(hasSlotsToday="true", **box)) == ["Taveuni"]
