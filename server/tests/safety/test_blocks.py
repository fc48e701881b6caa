import pytest

from floodlit.timeslots.models import AttendanceState


@pytest.fixture
def organizer(create_user):
    return create_user()


@pytest.fixture
def player(create_user):
    return create_user()


@pytest.fixture
def client(create_client, organizer):
    return create_client(organizer)


@pytest.fixture
def block_url(player):
    return f"/api/v1/me/blocks/{player.id}"


@pytest.fixture
def join_timeslot(create_client, player):
    return lambda timeslot: create_client(player).put(f"/api/v1/timeslots/{timeslot.id}/attendance")


def test_repeated_block_is_listed_once(client, block_url, player):
    client.put(block_url)
    client.put(block_url)

    items = client.get("/api/v1/me/blocks").json["items"]

    assert [item["id"] for item in items] == [str(player.id)]


def test_blocked_player_does_not_see_block(client, block_url, create_client, player, organizer):
    client.put(block_url)

    response = create_client(player).get(f"/api/v1/me/blocks/{organizer.id}")

    assert response.json == {"isBlocked": False}


def test_blocked_player_cannot_join(client, block_url, create_timeslot, organizer, join_timeslot):
    client.put(block_url)

    assert join_timeslot(create_timeslot(organizer=organizer)).json["code"] == "join_not_allowed"


def test_unblocked_player_can_join(client, block_url, create_timeslot, organizer, join_timeslot):
    client.put(block_url)
    client.delete(block_url)

    assert join_timeslot(create_timeslot(organizer=organizer)).status_code == 200


def test_block_refunds_spot_in_upcoming_timeslot(
    client, block_url, create_timeslot, create_payment, get_refunded_minor, organizer, player
):
    payment = create_payment(create_timeslot(organizer=organizer, price_minor=650), player)

    client.put(block_url)

    assert get_refunded_minor(payment) == 650


def test_block_keeps_spot_in_timeslot_of_another_organizer(
    client, block_url, create_timeslot, create_attendance, player
):
    attendance = create_attendance(create_timeslot(), player)

    client.put(block_url)

    assert attendance.state is AttendanceState.GOING


def test_user_cannot_block_self(client, organizer):
    assert client.put(f"/api/v1/me/blocks/{organizer.id}").json["code"] == "target_is_self"
