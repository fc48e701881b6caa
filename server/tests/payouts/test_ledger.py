from datetime import timedelta

import pytest

from floodlit.core.clock import get_current_time
from floodlit.notifications.kinds import NotificationKind
from floodlit.payments.models import PaymentStatus, RefundReason
from floodlit.payments.refunds import refund_payment
from floodlit.payouts.models import PayoutAccountStatus
from floodlit.payouts.tasks import settle_timeslots

QUEUE_URL = "/api/v1/moderation/payout-accounts"


@pytest.fixture
def active_account(organizer, create_payout_account):
    return create_payout_account(organizer)


def get_balances(client):
    """Return (pending, owed, paid) by currency."""
    return {
        balance["currency"]: (balance["pendingMinor"], balance["owedMinor"], balance["paidMinor"])
        for balance in client.get("/api/v1/me/payout-account").json["balances"]
    }


def record_payout(client, user, amount_minor, currency="GBP"):
    body = {"amountMinor": amount_minor, "currency": currency}
    return client.post(f"{QUEUE_URL}/{user.id}/payouts", json=body)


def get_owed_user_ids(client):
    return [item["userId"] for item in client.get(f"{QUEUE_URL}?queue=owed").json["items"]]


def test_takings_are_owed_from_48_hours_after_the_end(create_takings, organizer_client):
    create_takings(500, hours_ago=47.9)
    create_takings(650, hours_ago=48)

    assert get_balances(organizer_client) == {"GBP": (500, 650, 0)}


def test_currencies_are_not_added(create_takings, organizer_client):
    create_takings(650)
    create_takings(1500, currency="JPY")

    assert get_balances(organizer_client) == {"GBP": (0, 650, 0), "JPY": (0, 1500, 0)}


def test_payment_with_an_unconfirmed_refund_is_not_a_taking(create_takings, organizer_client):
    refund_payment(create_takings(650), RefundReason.LEFT)

    assert get_balances(organizer_client) == {}


def test_pending_payment_is_not_a_taking(create_takings, organizer_client):
    create_takings(650, status=PaymentStatus.PENDING)

    assert get_balances(organizer_client) == {}


def test_another_user_sees_no_takings(create_takings, create_client, create_user):
    create_takings(650)
    client = create_client(create_user())

    assert get_balances(client) == {}
    assert client.get("/api/v1/me/ledger").json["items"] == []


def test_payout_reduces_the_owed_amount(
    organizer, active_account, create_takings, organizer_client, moderator_client
):
    create_takings(650)

    record_payout(moderator_client, organizer, 400)

    assert get_balances(organizer_client) == {"GBP": (0, 250, 400)}


def test_organizer_is_told_of_a_payout(
    organizer, active_account, create_takings, moderator_client, get_notification_kinds
):
    create_takings(650)

    record_payout(moderator_client, organizer, 400)

    assert get_notification_kinds(organizer) == [NotificationKind.PAYOUT_RECORDED]


@pytest.mark.parametrize(("amount_minor", "currency"), [(651, "GBP"), (650, "EUR")])
def test_payout_cannot_exceed_the_owed_amount(
    organizer, active_account, create_takings, moderator_client, amount_minor, currency
):
    create_takings(650)
    create_takings(650, hours_ago=1)

    response = record_payout(moderator_client, organizer, amount_minor, currency)

    assert response.json["code"] == "payout_exceeds_balance"


def test_simultaneous_payouts_record_the_balance_once(
    organizer, active_account, create_takings, moderator_client, run_concurrently
):
    create_takings(650)

    responses = run_concurrently([lambda: record_payout(moderator_client, organizer, 650)] * 4)

    assert sorted(response.status_code for response in responses) == [201, 422, 422, 422]


def test_balance_waits_for_an_active_account(
    organizer, create_payout_account, create_takings, moderator_client
):
    create_payout_account(organizer, PayoutAccountStatus.PENDING)
    create_takings(650)

    assert get_owed_user_ids(moderator_client) == []
    assert record_payout(moderator_client, organizer, 650).json["code"] == "payout_account_inactive"


def test_owed_queue_lists_only_accounts_with_a_balance(
    organizer, active_account, create_takings, create_payout_account, create_user, moderator_client
):
    create_payout_account(create_user())
    create_takings(650)

    assert get_owed_user_ids(moderator_client) == [str(organizer.id)]


def test_full_payout_leaves_the_owed_queue(
    organizer, active_account, create_takings, moderator_client
):
    create_takings(650)

    record_payout(moderator_client, organizer, 650)

    assert get_owed_user_ids(moderator_client) == []


def test_partial_payout_stays_in_the_owed_queue(
    organizer, active_account, create_takings, moderator_client
):
    create_takings(650)
    get_owed_user_ids(moderator_client)

    record_payout(moderator_client, organizer, 400)

    assert get_owed_user_ids(moderator_client) == [str(organizer.id)]


def test_paid_account_returns_to_the_owed_queue_when_more_falls_due(
    organizer, active_account, create_takings, moderator_client, time_machine
):
    create_takings(650)
    create_takings(500, hours_ago=47)
    record_payout(moderator_client, organizer, 650)
    assert get_owed_user_ids(moderator_client) == []

    time_machine.move_to(get_current_time() + timedelta(hours=2))

    assert get_owed_user_ids(moderator_client) == [str(organizer.id)]


def test_activation_adds_earlier_takings_to_the_owed_queue(
    organizer, create_payout_account, create_takings, moderator_client
):
    create_payout_account(organizer, PayoutAccountStatus.PENDING)
    create_takings(650)
    assert get_owed_user_ids(moderator_client) == []

    moderator_client.post(f"{QUEUE_URL}/{organizer.id}/activate", json={"processorReference": "a"})

    assert get_owed_user_ids(moderator_client) == [str(organizer.id)]


def test_task_marks_owed_account(active_account, create_takings, run_task):
    create_takings(650)

    run_task(settle_timeslots)

    assert active_account.is_owed


def test_deleted_organizer_is_still_owed(
    organizer, active_account, create_takings, moderator_client
):
    create_takings(650)
    organizer.deleted_at = get_current_time()

    assert get_owed_user_ids(moderator_client) == [str(organizer.id)]


def test_ledger_pages_takings_and_payouts_newest_first(
    organizer, active_account, create_takings, organizer_client, moderator_client
):
    create_takings(650)
    create_takings(500, hours_ago=1)
    record_payout(moderator_client, organizer, 400)

    first_page = organizer_client.get("/api/v1/me/ledger?limit=2").json
    second_page = organizer_client.get(f"/api/v1/me/ledger?cursor={first_page['nextCursor']}").json

    entries = first_page["items"] + second_page["items"]
    assert [(entry["kind"], entry["amountMinor"]) for entry in entries] == [
        ("payout", 400),
        ("pending_takings", 500),
        ("takings", 650),
    ]
