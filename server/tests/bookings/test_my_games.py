from datetime import timedelta

import pytest

from floodlit.bookings.operations import add_interest, leave_timeslot
from floodlit.core.clock import get_current_time
from floodlit.timeslots.models import AttendanceState


@pytest.fixture
def player(create_user):
    return create_user()


@pytest.fixture
def list_games(create_client, player):
    client = create_client(player)
    return lambda **query: client.get("/api/v1/me/timeslots", query_string=query).json


@pytest.fixture
def create_timeslot_in(create_timeslot):
    return lambda days, **values: create_timeslot(
        starts_at=get_current_time() + timedelta(days=days), **values
    )


def get_ids(page):
    return [item["id"] for item in page["items"]]


def test_upcoming_has_bookings_and_interest_in_order_of_start(
    create_timeslot_in, create_attendance, player, list_games
):
    add_interest(create_timeslot_in(3).id, player)
    create_attendance(create_timeslot_in(1), player)
    create_attendance(create_timeslot_in(2), player, AttendanceState.WAITLISTED)
    create_attendance(create_timeslot_in(-1), player)

    states = [item["viewer"]["state"] for item in list_games()["items"]]

    assert states == ["going", "waitlisted", None]


def test_upcoming_omits_timeslot_after_leave(
    create_timeslot, create_attendance, player, list_games
):
    timeslot = create_timeslot()
    create_attendance(timeslot, player)

    leave_timeslot(timeslot.id, player)

    assert get_ids(list_games()) == []


def test_organizing_has_link_only_timeslot(create_timeslot, player, list_games):
    timeslot = create_timeslot(organizer=player, is_link_only=True)
    create_timeslot()

    assert get_ids(list_games(scope="organizing")) == [str(timeslot.id)]


def test_past_pages_from_latest_to_earliest(
    create_timeslot_in, create_attendance, player, list_games
):
    played = create_attendance(create_timeslot_in(-2), player).timeslot
    organized = create_timeslot_in(-1, organizer=player)

    first_page = list_games(scope="past", limit=1)
    last_page = list_games(scope="past", limit=1, cursor=first_page["nextCursor"])

    assert get_ids(first_page) + get_ids(last_page) == [str(organized.id), str(played.id)]
