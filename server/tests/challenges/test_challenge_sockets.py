import pytest
import requests
from socketio.exceptions import ConnectionError as SocketConnectionError

from dev.challenge_session import ChallengeSession, build_teams
from floodlit.bookings.operations import leave_timeslot
from floodlit.bookings.workflows import remove_attendee
from floodlit.challenges.queries import get_challenge_view
from floodlit.core.database import db
from tests.fixtures.processes import kill_process_group, wait_until


@pytest.fixture
def timeslot(create_timeslot):
    return create_timeslot()


@pytest.fixture
def connect_viewer(timeslot, connect_socket, create_attendance):
    def connect(user=None, api=None):
        viewer = connect_socket(create_attendance(timeslot, user).user, api)
        assert "data" in viewer.join_challenge(timeslot.id)
        return viewer

    return connect


@pytest.fixture
def kick_off(timeslot, connect_socket):
    def start(api=None):
        session = ChallengeSession(timeslot.id, connect_socket(timeslot.organizer, api).send_event)
        session.kick_off(build_teams(3))
        return session

    return start


def wait_for_events(socket, name, count=1):
    wait_until(lambda: len(socket.received[name]) >= count)
    return socket.received[name]


def test_invalid_token_cannot_connect(connect_socket):
    with pytest.raises(SocketConnectionError):
        connect_socket(None)


def test_non_attendee_cannot_join_the_room(
    timeslot, kick_off, connect_socket, connect_viewer, create_user
):
    session, viewer, stranger = kick_off(), connect_viewer(), connect_socket(create_user())

    answer = stranger.join_challenge(timeslot.id)
    session.score_goals(2, 0)

    wait_for_events(viewer, "match:update", 2)
    assert answer["error"]["code"] == "attendee_required"
    assert stranger.received == {}


def test_attendee_cannot_score(kick_off, connect_viewer):
    session = kick_off()
    tap = session.build_event("score:tap", team_id=session.match.home_team_id, delta=1)

    assert connect_viewer().send_event(tap)["error"]["code"] == "organizer_required"


def test_malformed_payloads_are_refused(timeslot, connect_socket):
    socket = connect_socket(timeslot.organizer)

    answers = [socket.call("score:tap", payload) for payload in (None, "x", [], {"action": 1})]

    assert {answer["error"]["code"] for answer in answers} == {"validation_failed"}


def test_tap_on_one_process_reaches_viewer_on_another(kick_off, connect_viewer, start_api_process):
    session = kick_off(start_api_process())
    viewer = connect_viewer(api=start_api_process())

    session.score_goals(1, 0)

    assert wait_for_events(viewer, "match:update")[0]["match"]["homeGoals"] == 1


def test_ending_a_match_sends_its_result_and_the_standings(kick_off, connect_viewer):
    session, viewer = kick_off(), connect_viewer()

    session.play_matches((2, 1))

    assert wait_for_events(viewer, "match:ended")[0]["match"]["status"] == "ended"
    assert wait_for_events(viewer, "standings:update")[0]["standings"][0]["points"] == 3


def test_acknowledged_goal_survives_a_killed_process(timeslot, kick_off, start_api_process):
    api = start_api_process()
    kick_off(api).score_goals(1, 0)

    kill_process_group(api.process)

    state = get_challenge_view(timeslot.id, timeslot.organizer_id).snapshot.state
    assert state.matches[0].home_goals == 1


def test_departed_and_removed_attendees_stop_receiving(
    timeslot, kick_off, connect_viewer, create_user, start_api_process
):
    session, viewer_api = kick_off(), start_api_process()
    leaving_user, removed_user = create_user(), create_user()
    former_viewers = [connect_viewer(user, viewer_api) for user in (leaving_user, removed_user)]
    viewer = connect_viewer(api=viewer_api)

    leave_timeslot(timeslot.id, leaving_user)
    remove_attendee([timeslot], removed_user.id)
    db.session.commit()
    session.play_matches((1, 0))

    wait_for_events(viewer, "standings:update")
    assert [socket.received for socket in former_viewers] == [{}, {}]


def test_sign_out_on_one_process_closes_the_socket_on_another(connect_viewer, start_api_process):
    viewer = connect_viewer()
    headers = {"Authorization": f"Bearer {viewer.token}"}

    requests.post(f"{start_api_process().url}/api/v1/auth/logout", headers=headers, timeout=30)

    assert wait_until(lambda: not viewer.client.connected)
