from datetime import timedelta

import pytest
import requests
import responses
import time_machine

from dev.fakes.payments.processor import DECLINED_CARD, TIMEOUT_CARD
from floodlit.bookings.operations import leave_timeslot
from floodlit.core.clock import get_current_time
from floodlit.core.errors import ApiError
from floodlit.payments.models import PaymentStatus
from floodlit.timeslots import spots
from floodlit.timeslots.models import AttendanceState

pytestmark = pytest.mark.usefixtures("processor")


@pytest.fixture
def timeslot(create_timeslot, create_attendance):
    """A paid game with one spot left."""
    timeslot = create_timeslot(capacity=2, price_minor=650)
    create_attendance(timeslot, timeslot.organizer)
    return timeslot


@pytest.fixture
def post_checkout(create_client, create_user):
    def post(timeslot, user=None, **options):
        client = create_client(user or create_user())
        return client.post(f"/api/v1/timeslots/{timeslot.id}/checkout", **options)

    return post


@pytest.fixture
def get_payment(create_client):
    def get(payment):
        return create_client(payment.attendance.user).get(f"/api/v1/payments/{payment.id}").json

    return get


def test_hold_lasts_ten_minutes(timeslot, check_out):
    with time_machine.travel(get_current_time(), tick=False):
        assert check_out(timeslot).hold_expires_at == get_current_time() + timedelta(minutes=10)


def test_hold_blocks_last_spot_until_its_timestamp(timeslot, check_out, post_checkout):
    expires_at = check_out(timeslot).hold_expires_at

    with time_machine.travel(expires_at - timedelta(seconds=1), tick=False):
        assert post_checkout(timeslot).json["code"] == "timeslot_full"
    with time_machine.travel(expires_at, tick=False):
        assert post_checkout(timeslot).status_code == 201


def test_20_simultaneous_checkouts_for_one_spot_give_one_hold(
    timeslot, create_client, create_user, run_concurrently
):
    url = f"/api/v1/timeslots/{timeslot.id}/checkout"
    clients = [create_client(create_user()) for _ in range(20)]

    results = run_concurrently([lambda client=client: client.post(url) for client in clients])

    assert sorted(response.status_code for response in results) == [201] + [409] * 19
    assert len(spots.list_attendances(timeslot, AttendanceState.HELD)) == 1


@pytest.mark.parametrize(("price_minor", "currency"), [(1500, "JPY"), (1999, "USD"), (1250, "KWD")])
def test_processor_is_asked_for_minor_units(
    create_timeslot, post_checkout, processor, price_minor, currency
):
    checkout = post_checkout(create_timeslot(price_minor=price_minor, currency=currency)).json

    charge = processor.get_payment(checkout["paymentId"])
    assert (charge.amount, charge.currency) == (price_minor, currency)


def test_decline_keeps_hold(timeslot, check_out, charge_card, get_payment):
    payment = check_out(timeslot)

    charge_card(payment, DECLINED_CARD)

    assert get_payment(payment)["checkoutState"] == "declined"
    assert payment.attendance.state is AttendanceState.HELD


def test_retry_is_new_payment_under_same_hold_and_price(timeslot, check_out, charge_card):
    declined = check_out(timeslot)
    charge_card(declined, DECLINED_CARD)
    timeslot.price_minor = 900

    retry = check_out(timeslot, declined.attendance.user)

    assert retry.id != declined.id
    assert (retry.hold_expires_at, retry.amount_minor) == (declined.hold_expires_at, 650)


def test_repeated_idempotency_key_creates_one_payment(
    timeslot, post_checkout, create_user, processor
):
    user = create_user()

    for _ in range(2):
        post_checkout(timeslot, user, headers={"Idempotency-Key": "attempt-1"})

    assert len(processor.list_payments()) == 1


def test_fourth_unpaid_hold_is_refused_for_an_hour(timeslot, check_out, create_user):
    user = create_user()
    for _ in range(3):
        check_out(timeslot, user)
        leave_timeslot(timeslot.id, user)

    with pytest.raises(ApiError) as refusal:
        check_out(timeslot, user)
    assert (refusal.value.status, refusal.value.code) == (429, "hold_limit_reached")
    with time_machine.travel(timedelta(hours=1)):
        assert check_out(timeslot, user).status is PaymentStatus.PENDING


def test_free_timeslot_has_no_checkout(create_timeslot, post_checkout):
    assert post_checkout(create_timeslot()).json["code"] == "payment_not_required"


def test_going_player_cannot_pay_again(timeslot, create_payment, post_checkout):
    payer = create_payment(timeslot).attendance.user

    assert post_checkout(timeslot, payer).json["code"] == "already_going"


def test_checkout_without_gateway_takes_no_hold(timeslot, post_checkout, adapters):
    adapters.payment_gateway = None

    assert post_checkout(timeslot).json["code"] == "payments_unavailable"
    assert timeslot.held_count == 0


@responses.activate
def test_processor_outage_keeps_hold_for_retry(timeslot, post_checkout):
    response = post_checkout(timeslot)

    assert (response.status_code, response.json["code"]) == (503, "processor_unavailable")
    assert timeslot.held_count == 1


def test_detail_lets_payer_resume_checkout(timeslot, check_out, create_client):
    payment = check_out(timeslot)

    detail = create_client(payment.attendance.user).get(f"/api/v1/timeslots/{timeslot.id}").json

    viewer = detail["viewer"]
    assert (viewer["joinAction"], viewer["amountDueMinor"]) == ("pay", 650)
    assert viewer["pendingPaymentId"] == str(payment.id)


def test_poll_settles_timed_out_payment_without_webhook(
    timeslot, check_out, charge_card, get_payment
):
    payment = check_out(timeslot)
    charge_card(payment, TIMEOUT_CARD)

    assert get_payment(payment)["checkoutState"] == "processing"
    with time_machine.travel(timedelta(minutes=1)):
        assert get_payment(payment)["checkoutState"] == "paid"


def test_poll_reports_expired_hold(timeslot, check_out, get_payment):
    payment = check_out(timeslot)

    with time_machine.travel(payment.hold_expires_at):
        detail = get_payment(payment)

    assert (detail["checkoutState"], detail["formUrl"]) == ("hold_expired", None)


def test_payment_of_another_user_is_not_found(timeslot, check_out, create_client):
    payment = check_out(timeslot)

    response = create_client(timeslot.organizer).get(f"/api/v1/payments/{payment.id}")

    assert response.status_code == 404


def test_list_has_own_submitted_payments(create_timeslot, check_out, create_payment, create_client):
    payment = create_payment(create_timeslot(price_minor=650))
    check_out(create_timeslot(price_minor=650), payment.attendance.user)
    create_payment(payment.timeslot)

    items = create_client(payment.attendance.user).get("/api/v1/payments").json["items"]

    assert [item["id"] for item in items] == [str(payment.id)]


def test_card_form_charges_card_and_returns(timeslot, check_out, processor):
    payment = check_out(timeslot)
    card = {"cardNumber": "4242 4242 4242 4242"}

    with requests.Session() as session:
        session.trust_env = False
        response = session.post(payment.form_url, data=card, allow_redirects=False)

    assert response.headers["Location"] == "https://floodlit.example/checkout/return"
    assert processor.get_payment(str(payment.id)).charged_minor == 650
