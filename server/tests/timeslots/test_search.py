from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from floodlit.core.clock import get_current_time
from floodlit.timeslots.models import AttendanceState, TimeslotKind, TimeslotSource
from floodlit.timeslots.schemas import TimeslotPage
from floodlit.venues.models import VenueStatus

LONDON = {"lat": 51.533, "lng": -0.067}


@pytest.fixture
def search(create_client, create_user):
    client = create_client(create_user())
    return lambda **query: client.get("/api/v1/timeslots", query_string=query)


@pytest.fixture
def search_ids(search):
    return lambda **query: [item["id"] for item in search(**query).json["items"]]


def get_ids(*timeslots):
    return [str(timeslot.id) for timeslot in timeslots]


def get_future_time(**duration):
    return get_current_time() + timedelta(**duration)


def test_results_from_several_cells_are_ordered_by_start(create_timeslot, create_venue, search_ids):
    third = create_timeslot(starts_at=get_future_time(days=3))
    first = create_timeslot(starts_at=get_future_time(days=1))
    second = create_timeslot(starts_at=get_future_time(days=2), venue=create_venue(lng=0.1))

    assert search_ids(**LONDON) == get_ids(first, second, third)


def test_response_equals_its_schema(create_timeslot, create_attendance, create_user, create_client):
    viewer, timeslot = create_user(), create_timeslot(price_minor=650)
    create_attendance(timeslot, create_user(display_name='Zoë "Z" \\'))
    create_attendance(timeslot, viewer, state=AttendanceState.HELD)

    response = create_client(viewer).get("/api/v1/timeslots", query_string=LONDON).json

    assert len(response["items"][0]["avatars"]) == 1
    assert TimeslotPage.model_validate(response).model_dump(mode="json") == response


def test_radius_excludes_farther_venue(create_timeslot, create_venue, search_ids):
    inside = create_timeslot(venue=create_venue(lat=51.577))
    create_timeslot(venue=create_venue(lat=51.579))

    assert search_ids(**LONDON, radiusKm=5) == get_ids(inside)


@pytest.mark.parametrize(
    ("origin", "venue_position"),
    [((-16.8, 179.9), (-16.8, -179.9)), ((0, -179.9), (0, 180)), ((89.9, 10), (89.9, -170))],
)
def test_search_crosses_antimeridian_and_pole(
    create_timeslot, create_venue, search_ids, origin, venue_position
):
    timeslot = create_timeslot(venue=create_venue(lat=venue_position[0], lng=venue_position[1]))

    assert search_ids(lat=origin[0], lng=origin[1]) == get_ids(timeslot)


def test_pages_hold_each_timeslot_once_when_starts_are_equal(create_timeslot, search):
    starts_at = get_future_time(days=1)
    timeslots = [create_timeslot(starts_at=starts_at) for _ in range(3)]

    first_page = search(**LONDON, limit=2).json
    last_page = search(**LONDON, limit=2, cursor=first_page["nextCursor"]).json

    found_ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert found_ids == sorted(get_ids(*timeslots))
    assert last_page["nextCursor"] is None


def test_date_range_limits_results(create_timeslot, search_ids):
    _, middle, _ = (create_timeslot(starts_at=get_future_time(days=days)) for days in (1, 3, 5))

    found_ids = search_ids(
        **LONDON,
        startFrom=get_future_time(days=2).isoformat(),
        startTo=get_future_time(days=4).isoformat(),
    )

    assert found_ids == get_ids(middle)


def test_started_timeslot_is_not_found_by_earlier_range(create_timeslot, search_ids):
    create_timeslot(starts_at=get_future_time(minutes=-5))

    assert search_ids(**LONDON, startFrom=get_future_time(days=-1).isoformat()) == []


def test_kind_filter_takes_several_kinds(create_timeslot, search):
    for kind in TimeslotKind:
        create_timeslot(kind=kind)

    items = search(**LONDON, kind=["pickup", "sub_needed"]).json["items"]

    assert {item["kind"] for item in items} == {"pickup", "sub_needed"}


@pytest.mark.parametrize("query", ["sao paulo", "PELADA", "paulo pelada", "100%", "足球"])
def test_text_matches_title_and_venue_name(create_timeslot, create_venue, search_ids, query):
    timeslot = create_timeslot(title="Pelada 100% 足球", venue=create_venue(name="Arena São Paulo"))
    create_timeslot(title="1000 touches")

    assert search_ids(**LONDON, query=query) == get_ids(timeslot)


@pytest.mark.parametrize("query", ["%", "_", "\\"])
def test_pattern_characters_are_text(create_timeslot, search_ids, query):
    create_timeslot(title="Tuesday 7s")

    assert search_ids(**LONDON, query=query) == []


def test_skill_filter_keeps_ranges_that_contain_it(create_timeslot, search_ids):
    suitable = create_timeslot(skill_min=2, skill_max=3)
    create_timeslot(skill_min=4, skill_max=5)

    assert search_ids(**LONDON, skill=3) == get_ids(suitable)


def test_has_spots_counts_hold_until_it_expires(create_timeslot, create_attendance, search_ids):
    timeslot = create_timeslot(capacity=2, price_minor=500)
    create_attendance(timeslot)
    hold = create_attendance(timeslot, state=AttendanceState.HELD)

    assert search_ids(**LONDON, hasSpots=True) == []
    with time_machine.travel(hold.hold_expires_at, tick=False):
        assert search_ids(**LONDON, hasSpots=True) == get_ids(timeslot)


@pytest.mark.parametrize(
    "values", [{"is_link_only": True}, {"cancelled_at": datetime(2020, 1, 1, tzinfo=UTC)}]
)
def test_unlisted_timeslot_is_absent(create_timeslot, search_ids, values):
    timeslot = create_timeslot(**values)

    assert search_ids(**LONDON) == []
    assert search_ids(venueId=timeslot.venue_id) == []


def test_venue_search_follows_merge(create_timeslot, create_venue, search_ids):
    timeslot = create_timeslot()
    create_timeslot()
    merged_venue = create_venue(status=VenueStatus.REJECTED, merged_into_id=timeslot.venue_id)

    assert search_ids(venueId=merged_venue.id) == get_ids(timeslot)


def test_search_follows_edit_of_venue(create_timeslot, search_ids):
    timeslot = create_timeslot()

    timeslot.venue.name, timeslot.venue.lat = "Riverside", 40.0

    assert search_ids(lat=40, lng=LONDON["lng"], query="riverside") == get_ids(timeslot)


def test_card_has_distance_and_first_three_avatars(
    create_timeslot, create_attendance, create_venue, search
):
    timeslot = create_timeslot(venue=create_venue(lat=51.543))
    user_ids = [str(create_attendance(timeslot).user_id) for _ in range(4)]

    (card,) = search(**LONDON).json["items"]

    assert card["distanceMeters"] == 1112
    assert [avatar["userId"] for avatar in card["avatars"]] == user_ids[:3]


def test_times_carry_offset_of_venue(create_timeslot, create_venue, search):
    starts_at = datetime(2099, 6, 1, 17, tzinfo=UTC)
    create_timeslot(starts_at=starts_at, venue=create_venue(time_zone="Europe/Madrid"))

    assert search(**LONDON).json["items"][0]["start"] == "2099-06-01T19:00:00+02:00"


def test_imported_card_has_no_capacity_or_price(create_timeslot, search):
    create_timeslot(source=TimeslotSource.IMPORTED)

    (card,) = search(**LONDON).json["items"]

    assert (card["capacity"], card["spotsLeft"], card["priceMinor"]) == (None, None, None)


@pytest.mark.parametrize(
    ("query", "field"),
    [
        ({}, "lat"),
        ({"lat": 51}, "lng"),
        ({**LONDON, "radiusKm": 101}, "radiusKm"),
        ({**LONDON, "cursor": "x"}, "cursor"),
        ({**LONDON, "startFrom": "tomorrow"}, "startFrom"),
    ],
)
def test_malformed_query_names_field(search, query, field):
    response = search(**query)

    assert response.status_code == 422
    assert field in response.json["fieldErrors"]


@time_machine.travel(datetime(2027, 3, 20, tzinfo=UTC))
def test_date_is_the_venues_after_a_daylight_saving_change(create_timeslot, search_ids):
    starts = [(28, 22, 30), (28, 23, 30), (29, 22, 30), (29, 23, 30)]
    timeslots = [create_timeslot(starts_at=datetime(2027, 3, *each, tzinfo=UTC)) for each in starts]

    found_ids = search_ids(**LONDON, firstDate="2027-03-29", lastDate="2027-03-29")

    assert found_ids == get_ids(*timeslots[1:3])
