"""The real Expo client, against a mock of its two endpoints."""

import json
from datetime import timedelta
from uuid import uuid4

import pytest
import responses
from sqlalchemy import func, select

from floodlit.adapters.push import API_URL, ExpoPushClient, PushMessage
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.notifications.kinds import NotificationKind
from floodlit.notifications.models import Notification, NotificationDelivery, PushTicket
from floodlit.notifications.queries import get_push_tokens
from floodlit.notifications.tasks import deliver_push, read_push_receipts

TOKEN = "ExponentPushToken[phone]"
TOKEN_URL = "/api/v1/me/push-token"
SEND_URL = f"{API_URL}/send"
UNREGISTERED_RESULT = {"status": "error", "details": {"error": "DeviceNotRegistered"}}


def accept_messages(request):
    tickets = [{"status": "ok", "id": str(uuid4())} for _ in json.loads(request.body)]
    return 200, {}, json.dumps({"data": tickets})


@pytest.fixture(autouse=True)
def expo(adapters):
    adapters.push_client = ExpoPushClient("access-token")
    with responses.RequestsMock(assert_all_requests_are_fired=False) as mock:
        mock.add_callback(responses.POST, SEND_URL, accept_messages)
        yield mock


@pytest.fixture
def user(create_user):
    return create_user()


@pytest.fixture(autouse=True)
def client(create_client, user):
    client = create_client(user)
    client.put(TOKEN_URL, json={"token": TOKEN})
    return client


def get_sent_messages(expo):
    return [message for call in expo.calls for message in json.loads(call.request.body)]


def get_tokens(user):
    return get_push_tokens([user.id])[user.id]


def count_pending_pushes():
    return db.session.scalar(select(func.count()).where(NotificationDelivery.channel == "push"))


def test_push_names_its_game(user, create_notification, expo):
    timeslot_id = uuid4()
    create_notification(user, timeslot_id=timeslot_id)

    deliver_push.run()

    (message,) = get_sent_messages(expo)
    assert (message["to"], message["title"]) == (TOKEN, "You’re in!")
    assert message["data"]["timeslotId"] == str(timeslot_id)


def test_push_is_sent_once(user, create_notification, expo):
    create_notification(user)

    deliver_push.run()
    deliver_push.run()

    assert len(get_sent_messages(expo)) == 1


def test_muted_category_reaches_inbox_only(
    client, user, create_notification, expo, get_notification_kinds
):
    settings = {"mutedCategories": ["spots"], "isMailEnabled": True}
    client.put("/api/v1/me/notification-settings", json=settings)
    create_notification(user)

    deliver_push.run()

    assert (get_sent_messages(expo), get_notification_kinds(user)) == ([], ["waitlist_promoted"])


def test_chat_text_is_not_stored_after_push(user, create_notification):
    create_notification(user, NotificationKind.CHAT_MESSAGE, sender_name="Tom", text="Bring bibs")

    deliver_push.run()

    assert db.session.scalars(select(Notification)).all() == []


def test_request_has_at_most_100_messages(adapters, expo):
    adapters.push_client.send([PushMessage(TOKEN, "Title", "Body", {})] * 101)

    assert [len(json.loads(call.request.body)) for call in expo.calls] == [100, 1]


@pytest.mark.parametrize(("status", "expected_pending_count"), [(429, 1), (503, 1), (400, 0)])
def test_only_temporary_refusal_is_retried(
    user, create_notification, expo, status, expected_pending_count
):
    expo.replace(responses.POST, SEND_URL, status=status)
    create_notification(user)

    deliver_push.run()

    assert count_pending_pushes() == expected_pending_count


def test_retries_end_after_twelve_failures(user, create_notification, expo, time_machine):
    expo.replace(responses.POST, SEND_URL, status=503)
    create_notification(user)

    for _ in range(13):
        deliver_push.run()
        time_machine.move_to(get_current_time() + timedelta(days=1))

    assert len(expo.calls) == 12


def test_unregistered_ticket_drops_token(user, create_notification, expo):
    expo.replace(responses.POST, SEND_URL, json={"data": [UNREGISTERED_RESULT]})
    create_notification(user)

    deliver_push.run()

    assert get_tokens(user) == []


def test_unregistered_receipt_drops_token(user, create_notification, expo, time_machine):
    expo.replace(responses.POST, SEND_URL, json={"data": [{"status": "ok", "id": "ticket"}]})
    expo.post(f"{API_URL}/getReceipts", json={"data": {"ticket": UNREGISTERED_RESULT}})
    create_notification(user)
    deliver_push.run()
    time_machine.move_to(get_current_time() + timedelta(minutes=16))

    read_push_receipts.run()

    assert get_tokens(user) == []


def test_sign_out_removes_token(client, user):
    client.post("/api/v1/auth/logout")

    assert get_tokens(user) == []


def test_token_moves_to_next_user_of_phone(user, create_user, create_client):
    next_user = create_user()

    create_client(next_user).put(TOKEN_URL, json={"token": TOKEN})

    assert (get_tokens(user), get_tokens(next_user)) == ([], [TOKEN])


def test_changed_token_replaces_old_one(client, user):
    client.put(TOKEN_URL, json={"token": "ExponentPushToken[new]"})

    assert get_tokens(user) == ["ExponentPushToken[new]"]


def test_message_that_expo_refuses_does_not_drop_its_batch(
    user, create_notification, expo, create_user, create_client
):
    """Expo refuses a whole request that mixes the tokens of two projects."""
    other_user = create_user()
    create_client(other_user).put(TOKEN_URL, json={"token": "ExponentPushToken[other-project]"})
    expo.reset()
    expo.add_callback(
        responses.POST,
        SEND_URL,
        lambda request: (
            (400, {}, "") if b"other-project" in request.body else accept_messages(request)
        ),
    )
    create_notification(other_user)
    create_notification(user)

    deliver_push.run()

    assert db.session.scalars(select(PushTicket.token)).all() == [TOKEN]
