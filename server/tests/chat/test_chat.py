import pytest

from floodlit.chat.operations import erase_messages, post_message
from floodlit.notifications.kinds import NotificationKind
from floodlit.timeslots.models import AttendanceState
from tests.fixtures.processes import wait_until


@pytest.fixture
def timeslot(create_timeslot):
    return create_timeslot()


@pytest.fixture
def attendee(timeslot, create_attendance):
    return create_attendance(timeslot).user


@pytest.fixture
def client(attendee, create_client):
    return create_client(attendee)


def send_text(client, timeslot, text, **options):
    return client.post(f"/api/v1/timeslots/{timeslot.id}/messages", json={"text": text}, **options)


def list_page(client, timeslot, **query):
    return client.get(f"/api/v1/timeslots/{timeslot.id}/messages", query_string=query)


def list_texts(client, timeslot, **query):
    return [message["text"] for message in list_page(client, timeslot, **query).json["items"]]


def list_unread_counts(client):
    return [chat["unreadCount"] for chat in client.get("/api/v1/me/unread-chats").json["items"]]


def mark_read(client, timeslot, message):
    body = {"readUntil": message.created_at.isoformat()}
    client.put(f"/api/v1/timeslots/{timeslot.id}/read-marker", json=body)


def test_messages_are_paged_newest_first(timeslot, client):
    for text in ("one", "two", "three"):
        send_text(client, timeslot, text)

    cursor = list_page(client, timeslot, limit=2).json["nextCursor"]

    assert list_texts(client, timeslot, limit=2) == ["three", "two"]
    assert list_texts(client, timeslot, cursor=cursor) == ["one"]


@pytest.mark.parametrize(
    ("state", "expected_statuses"),
    [
        (AttendanceState.GOING, (201, 200)),
        (AttendanceState.WAITLISTED, (201, 200)),
        (AttendanceState.HELD, (403, 403)),
        (AttendanceState.LEFT, (403, 403)),
    ],
)
def test_attendance_decides_access(
    timeslot, create_attendance, create_client, state, expected_statuses
):
    if state is AttendanceState.LEFT:
        attendance = create_attendance(timeslot)
        attendance.state = state
    else:
        attendance = create_attendance(timeslot, state=state)
    client = create_client(attendance.user)

    responses = (send_text(client, timeslot, "Hi"), list_page(client, timeslot))

    assert tuple(response.status_code for response in responses) == expected_statuses


@pytest.mark.parametrize("text", [" \n ", "x" * 1001, "a\x00b"])
def test_invalid_text_is_refused(timeslot, client, text):
    assert "text" in send_text(client, timeslot, text).json["fieldErrors"]


def test_retry_posts_once(timeslot, client):
    for _ in range(2):
        send_text(client, timeslot, "Hi", headers={"Idempotency-Key": "key"})

    assert list_texts(client, timeslot) == ["Hi"]


def test_posting_is_rate_limited(timeslot, client):
    statuses = [send_text(client, timeslot, "Hi").status_code for _ in range(31)]

    assert statuses[-2:] == [201, 429]


def test_unread_count_has_others_messages_after_the_marker(timeslot, attendee, client):
    read_message = post_message(timeslot.id, timeslot.organizer, "read")
    post_message(timeslot.id, timeslot.organizer, "unread")
    post_message(timeslot.id, attendee, "own")

    mark_read(client, timeslot, read_message)

    assert list_unread_counts(client) == [1]


def test_read_marker_never_moves_back(timeslot, client):
    messages = [post_message(timeslot.id, timeslot.organizer, text) for text in ("one", "two")]

    for message in reversed(messages):
        mark_read(client, timeslot, message)

    assert list_unread_counts(client) == []


def test_blocked_senders_messages_are_hidden(timeslot, attendee, client, create_block):
    post_message(timeslot.id, timeslot.organizer, "Hi")

    create_block(attendee, timeslot.organizer)

    assert (list_texts(client, timeslot), list_unread_counts(client)) == ([], [])


def test_organizers_message_is_pushed_to_the_others(timeslot, attendee, get_notification_kinds):
    post_message(timeslot.id, timeslot.organizer, "Hi")

    assert get_notification_kinds(attendee) == [NotificationKind.CHAT_MESSAGE]
    assert get_notification_kinds(timeslot.organizer) == []


def test_attendees_message_is_not_pushed(timeslot, attendee, get_notification_kinds):
    post_message(timeslot.id, attendee, "Hi")

    assert get_notification_kinds(timeslot.organizer) == []


def test_sender_deletes_their_message(timeslot, attendee, client):
    message = post_message(timeslot.id, attendee, "Hi")

    client.delete(f"/api/v1/messages/{message.id}")

    assert list_texts(client, timeslot) == []


def test_another_members_message_cannot_be_deleted(timeslot, client):
    message = post_message(timeslot.id, timeslot.organizer, "Hi")

    assert client.delete(f"/api/v1/messages/{message.id}").status_code == 403


def test_erasing_removes_only_that_users_messages(timeslot, attendee, client):
    post_message(timeslot.id, timeslot.organizer, "erased")
    post_message(timeslot.id, attendee, "kept")

    erase_messages(timeslot.organizer_id)

    assert list_texts(client, timeslot) == ["kept"]


def test_message_reaches_only_members_who_have_not_blocked_the_sender(
    timeslot, attendee, client, create_client, create_user, create_block, connect_socket
):
    create_block(timeslot.organizer, attendee)
    stranger, blocker, member = map(connect_socket, (create_user(), timeslot.organizer, attendee))

    send_text(client, timeslot, "blocked")
    send_text(create_client(timeslot.organizer), timeslot, "allowed")

    wait_until(lambda: len(member.received["chat:message"]) == 2 and blocker.received)
    assert [message["text"] for message in blocker.received["chat:message"]] == ["allowed"]
    assert stranger.received == {}
