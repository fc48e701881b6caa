from datetime import UTC, datetime

import pytest

from floodlit.bookings.workflows import cancel_timeslot, remove_attendee
from floodlit.timeslots.models import CancellationReason

# A Monday.
pytestmark = pytest.mark.time_machine(datetime(2027, 1, 11, 12, tzinfo=UTC))


@pytest.fixture
def manager(create_user):
    return create_user()


@pytest.fixture
def venue(create_venue, manager):
    return create_venue([manager])


@pytest.fixture
def create_venue_game(create_timeslot, venue, manager):
    return lambda **overrides: create_timeslot(
        venue=venue, organizer=manager, is_venue_game=True, **overrides
    )


@pytest.fixture
def get_dashboard(create_client, manager, venue):
    url = f"/api/v1/manager/venues/{venue.id}/dashboard"
    return lambda user=manager, **query: create_client(user).get(url, query_string=query).json


def test_list_has_only_managed_venues(create_client, create_user, create_venue, manager, venue):
    create_venue([create_user()])

    items = create_client(manager).get("/api/v1/manager/venues").json["items"]

    assert [item["id"] for item in items] == [str(venue.id)]


def test_fill_is_summed_by_day(create_venue_game, create_attendance, get_dashboard):
    create_attendance(create_venue_game(capacity=10), guest_count=2)
    create_attendance(create_venue_game(capacity=6))

    assert get_dashboard()["days"][3] == {"date": "2027-01-14", "goingCount": 4, "capacity": 16}


def test_week_follows_venue_zone(create_venue_game, venue, get_dashboard):
    venue.time_zone = "Asia/Tokyo"
    create_venue_game(starts_at=datetime(2027, 1, 17, 16, tzinfo=UTC))

    assert get_dashboard()["timeslots"] == []
    assert get_dashboard(date="2027-01-20")["days"][0]["capacity"] == 10


def test_takings_leave_out_refunds(create_venue_game, create_payment, get_dashboard):
    timeslot = create_venue_game(price_minor=650)
    create_payment(timeslot)
    remove_attendee([timeslot], create_payment(timeslot).user_id)

    assert get_dashboard()["takings"][0]["amountMinor"] == 650


def test_takings_keep_currencies_apart(create_venue_game, create_payment, get_dashboard):
    create_payment(create_venue_game(price_minor=650))
    create_payment(create_venue_game(price_minor=1500, currency="JPY"))

    takings = get_dashboard()["takings"]

    assert {each["currency"]: each["amountMinor"] for each in takings} == {"GBP": 650, "JPY": 1500}


def test_totals_leave_out_cancelled_timeslot(create_venue_game, get_dashboard):
    cancel_timeslot(create_venue_game(), CancellationReason.ORGANIZER)

    dashboard = get_dashboard()

    assert (len(dashboard["timeslots"]), dashboard["capacity"]) == (1, 0)


def test_player_game_at_venue_is_absent(create_timeslot, venue, get_dashboard):
    create_timeslot(venue=venue)

    assert get_dashboard()["timeslots"] == []


def test_manager_of_other_venue_is_refused(create_user, create_venue, get_dashboard):
    other_manager = create_user()
    create_venue([other_manager])

    assert get_dashboard(other_manager)["code"] == "manager_required"


def test_series_list_has_only_running_venue_series(post_series, create_client, manager, venue):
    client = create_client(manager)
    running_id = post_series(manager, venue).json["id"]
    client.post(f"/api/v1/timeslot-series/{post_series(manager, venue).json['id']}/cancel")
    post_series(venue=venue)

    items = client.get(f"/api/v1/manager/venues/{venue.id}/series").json["items"]

    assert [item["id"] for item in items] == [running_id]
