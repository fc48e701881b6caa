from datetime import timedelta

import pytest
import time_machine

from floodlit.core.clock import get_current_time
from floodlit.timeslots.models import AttendanceState


@pytest.fixture
def timeslot(create_timeslot):
    return create_timeslot()


@pytest.fixture
def attendee_client(timeslot, create_attendance, create_client):
    return create_client(create_attendance(timeslot).user)


def list_live_ids(client):
    items = client.get("/api/v1/me/live-challenges").json["items"]
    return [item["snapshot"]["challengeId"] for item in items]


def test_state_is_null_before_kick_off(timeslot, create_client):
    view = create_client(timeslot.organizer).get(f"/api/v1/timeslots/{timeslot.id}/challenge").json

    assert (view["snapshot"]["state"], view["canWrite"]) == (None, True)


def test_attendee_reads_but_cannot_write(timeslot, attendee_client, start_challenge):
    start_challenge(timeslot)

    view = attendee_client.get(f"/api/v1/timeslots/{timeslot.id}/challenge").json

    assert (view["snapshot"]["state"]["phase"], view["canWrite"]) == ("league", False)


def test_waitlisted_player_cannot_read(timeslot, create_attendance, create_client):
    user = create_attendance(timeslot, state=AttendanceState.WAITLISTED).user

    response = create_client(user).get(f"/api/v1/timeslots/{timeslot.id}/challenge")

    assert (response.status_code, response.json["code"]) == (403, "attendee_required")


def test_live_list_has_only_the_viewers_games(
    timeslot, attendee_client, start_challenge, create_timeslot
):
    start_challenge(timeslot)
    start_challenge(create_timeslot())

    assert list_live_ids(attendee_client) == [str(timeslot.id)]


def test_finished_challenge_is_not_live(timeslot, attendee_client, start_challenge):
    session = start_challenge(timeslot)
    session.play_matches((1, 0))
    session.end_league()

    assert list_live_ids(attendee_client) == []


def test_abandoned_challenge_is_not_live(timeslot, attendee_client, start_challenge):
    start_challenge(timeslot)

    with time_machine.travel(get_current_time() + timedelta(hours=4)):
        assert list_live_ids(attendee_client) == []
