from functools import partial

import pytest

from floodlit.accounts.models import Role
from floodlit.chat.models import Message
from floodlit.core.database import db

QUEUE_URL = "/api/v1/moderation/safety-reports"
REPORT = {"reason": "harassment", "note": "Shouted at a beginner"}


@pytest.fixture
def player(create_user):
    return create_user(password="correct horse")


@pytest.fixture
def timeslot(create_timeslot):
    return create_timeslot()


@pytest.fixture
def message(timeslot, create_attendance, player):
    create_attendance(timeslot, player)
    message = Message(timeslot_id=timeslot.id, sender_id=player.id, text="Offensive text")
    db.session.add(message)
    db.session.flush()
    return message


@pytest.fixture
def report_player(create_client, create_user, player):
    def report(reporter=None):
        client = create_client(reporter or create_user())
        return client.post(f"/api/v1/players/{player.id}/reports", json=REPORT)

    return report


@pytest.fixture
def report_message(create_client, create_attendance, timeslot, message):
    return lambda: create_client(create_attendance(timeslot).user).post(
        f"/api/v1/messages/{message.id}/reports", json=REPORT
    )


@pytest.fixture
def get_queue(moderator_client):
    return lambda: moderator_client.get(QUEUE_URL).json["items"]


@pytest.fixture
def resolve_first_report(moderator_client, get_queue):
    return lambda resolution: moderator_client.post(
        f"{QUEUE_URL}/{get_queue()[0]['id']}/resolve", json={"resolution": resolution}
    )


def test_repeated_report_is_queued_once(report_player, create_user, get_queue):
    reporter = create_user()

    report_player(reporter)
    report_player(reporter)

    assert len(get_queue()) == 1


def test_queue_counts_reports_of_player(report_player, get_queue):
    report_player()
    report_player()

    assert [item["reportCount"] for item in get_queue()] == [2, 2]


def test_user_cannot_report_self(report_player, player):
    assert report_player(player).json["code"] == "target_is_self"


def test_stranger_cannot_report_message(create_client, create_user, message):
    url = f"/api/v1/messages/{message.id}/reports"

    assert create_client(create_user()).post(url, json=REPORT).status_code == 404


def test_report_keeps_text_that_sender_removes(report_message, message, get_queue):
    report_message()

    message.text = ""

    assert get_queue()[0]["messageText"] == "Offensive text"


def test_dismissal_closes_only_that_report(report_player, resolve_first_report, get_queue):
    report_player()
    report_player()

    resolve_first_report("dismiss")

    assert [item["reportCount"] for item in get_queue()] == [1]


def test_content_removal_erases_message(report_message, resolve_first_report, message):
    report_message()

    resolve_first_report("remove_content")

    assert (message.text, message.removed_at is not None) == ("", True)


def test_content_removal_closes_reports_of_that_message_only(
    report_message, report_player, resolve_first_report, get_queue
):
    report_message()
    report_message()
    report_player()

    resolve_first_report("remove_content")

    assert [item["messageText"] for item in get_queue()] == [None]


def test_content_removal_tells_player(
    report_message, resolve_first_report, player, get_notification_kinds
):
    report_message()

    resolve_first_report("remove_content")

    assert get_notification_kinds(player) == ["content_removed"]


def test_profile_removal_requires_new_name(
    report_player, resolve_first_report, create_client, player
):
    player.photo_url = "https://floodlit.example/photo.jpg"
    report_player()

    resolve_first_report("remove_content")

    me = create_client(player).get("/api/v1/me").json
    assert (me["isProfileComplete"], me["photoUrl"]) == (False, None)


def test_suspension_revokes_sessions(report_player, resolve_first_report, create_client, player):
    client = create_client(player)
    report_player()

    resolve_first_report("suspend")

    assert client.get("/api/v1/me").status_code == 401


def test_suspension_cancels_organized_timeslot(
    report_player, resolve_first_report, create_timeslot, player
):
    timeslot = create_timeslot(organizer=player)
    report_player()

    resolve_first_report("suspend")

    assert timeslot.cancelled_at is not None


def test_moderator_cannot_be_suspended(report_player, resolve_first_report, player):
    player.role = Role.MODERATOR
    report_player()

    assert resolve_first_report("suspend").json["code"] == "moderator_not_suspendable"


def test_lifting_suspension_allows_sign_in(
    report_player, resolve_first_report, moderator_client, anonymous_client, player
):
    report_player()
    resolve_first_report("suspend")
    (suspended_player,) = moderator_client.get("/api/v1/moderation/suspensions").json["items"]

    moderator_client.delete(f"/api/v1/moderation/suspensions/{suspended_player['id']}")

    credentials = {"email": player.email, "password": "correct horse"}
    assert anonymous_client.post("/api/v1/auth/login", json=credentials).status_code == 200


def test_simultaneous_decisions_give_one_result_and_one_conflict(
    report_player, get_queue, create_client, create_user, run_concurrently
):
    report_player()
    url = f"{QUEUE_URL}/{get_queue()[0]['id']}/resolve"
    decisions = [
        partial(
            create_client(create_user(role=Role.MODERATOR)).post, url, json={"resolution": name}
        )
        for name in ("dismiss", "suspend")
    ]

    assert sorted(response.status_code for response in run_concurrently(decisions)) == [204, 409]


def test_moderation_counts_include_only_open_reports(
    report_player, resolve_first_report, moderator_client
):
    report_player()
    report_player()

    resolve_first_report("dismiss")

    assert moderator_client.get("/api/v1/moderation/counts").json["openSafetyReportCount"] == 1
