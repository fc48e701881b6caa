import pytest

from floodlit.core.clock import get_current_time
from floodlit.notifications.kinds import NotificationKind
from floodlit.payouts.models import PayoutAccountStatus
from floodlit.payouts.queries import has_active_payout_account

ACCOUNT_URL = "/api/v1/me/payout-account"
QUEUE_URL = "/api/v1/moderation/payout-accounts"


@pytest.fixture
def pending_account(organizer, create_payout_account):
    return create_payout_account(organizer, PayoutAccountStatus.PENDING)


def request_account(client):
    return client.put(ACCOUNT_URL, json={"holderName": " Maya Okafor "})


def activate_account(client, user):
    return client.post(f"{QUEUE_URL}/{user.id}/activate", json={"processorReference": "acct_9"})


def reject_account(client, user):
    return client.post(f"{QUEUE_URL}/{user.id}/reject", json={"reason": "Name mismatch"})


def test_request_enters_the_moderators_queue(organizer_client, moderator_client):
    request_account(organizer_client)

    items = moderator_client.get(QUEUE_URL).json["items"]

    assert [item["holderName"] for item in items] == ["Maya Okafor"]


def test_request_needs_a_verified_email(create_client, create_user):
    response = request_account(create_client(create_user()))

    assert (response.status_code, response.json["code"]) == (403, "email_not_verified")


def test_simultaneous_requests_both_succeed(organizer, create_client, run_concurrently):
    clients = [create_client(organizer), create_client(organizer)]

    responses = run_concurrently(
        [lambda client=client: request_account(client) for client in clients]
    )

    assert [response.status_code for response in responses] == [200, 200]


def test_pending_account_is_not_active(organizer, pending_account):
    assert not has_active_payout_account(organizer.id)


def test_activation_enables_the_account(organizer, pending_account, moderator_client):
    activate_account(moderator_client, organizer)

    assert has_active_payout_account(organizer.id)


def test_organizer_is_told_of_activation(
    organizer, pending_account, moderator_client, get_notification_kinds
):
    activate_account(moderator_client, organizer)

    assert get_notification_kinds(organizer) == [NotificationKind.PAYOUT_ACCOUNT_ACTIVATED]


def test_organizer_cannot_activate_their_own_account(organizer, pending_account, organizer_client):
    assert activate_account(organizer_client, organizer).status_code == 403


def test_rejection_shows_its_reason(organizer, pending_account, organizer_client, moderator_client):
    reject_account(moderator_client, organizer)

    account = organizer_client.get(ACCOUNT_URL).json["account"]

    assert (account["status"], account["rejectionReason"]) == ("rejected", "Name mismatch")


def test_rejected_organizer_can_ask_again(
    organizer, pending_account, organizer_client, moderator_client
):
    reject_account(moderator_client, organizer)

    account = request_account(organizer_client).json["account"]

    assert (account["status"], account["rejectionReason"]) == ("pending", None)


def test_second_decision_is_a_conflict(organizer, pending_account, moderator_client):
    activate_account(moderator_client, organizer)

    assert reject_account(moderator_client, organizer).json["code"] == "payout_account_decided"


def test_active_account_keeps_its_holder(organizer, create_payout_account, organizer_client):
    create_payout_account(organizer)

    assert request_account(organizer_client).json["code"] == "payout_account_active"


def test_moderation_counts_include_only_queued_requests(
    pending_account, create_payout_account, create_user, moderator_client
):
    create_payout_account(create_user())
    create_payout_account(create_user(deleted_at=get_current_time()), PayoutAccountStatus.PENDING)

    assert moderator_client.get("/api/v1/moderation/counts").json["payoutRequestCount"] == 1
