from datetime import timedelta
from unittest.mock import patch

import pytest
import responses

from dev.fakes.payments.processor import DECLINED_CARD, SETTLING_CARD, TIMEOUT_CARD
from floodlit.bookings.operations import join_timeslot, leave_timeslot
from floodlit.bookings.workflows import cancel_timeslot, remove_attendee
from floodlit.core.clock import get_current_time
from floodlit.notifications.kinds import NotificationKind
from floodlit.payments.models import PaymentStatus, RefundReason
from floodlit.payments.tasks import reconcile_due_payments
from floodlit.timeslots.models import AttendanceState, CancellationReason

GOING, HELD = AttendanceState.GOING, AttendanceState.HELD


@pytest.fixture
def payment(clock, create_timeslot, create_attendance, check_out):
    """A pending payment that holds the last spot."""
    timeslot = create_timeslot(capacity=2, price_minor=650)
    create_attendance(timeslot, timeslot.organizer)
    return check_out(timeslot)


def test_settlement_seats_payer(payment, charge_card):
    charge_card(payment)

    assert (payment.status, payment.attendance.state) == (PaymentStatus.SETTLED, GOING)
    assert (payment.timeslot.going_count, payment.timeslot.held_count) == (2, 0)


def test_repeated_webhook_sends_one_receipt(
    payment, charge_card, deliver_webhook, get_notification_kinds
):
    charge_card(payment)
    deliver_webhook()

    assert get_notification_kinds(payment.attendance.user) == [NotificationKind.PAYMENT_RECEIPT]


def test_simultaneous_webhooks_seat_payer_without_refund(
    payment, processor, webhooks, create_client, run_concurrently
):
    processor.charge_card(str(payment.id), SETTLING_CARD)
    ((body, headers),) = webhooks
    clients = [create_client() for _ in range(5)]

    run_concurrently(
        [
            lambda client=client: client.post("/api/v1/payment-webhook", data=body, headers=headers)
            for client in clients
        ]
    )

    assert (payment.attendance.state, payment.refund) == (GOING, None)


def test_out_of_order_webhook_does_not_undo_settlement(
    payment, processor, charge_card, deliver_webhook
):
    processor.charge_card(str(payment.id), TIMEOUT_CARD)
    charge_card(payment)

    deliver_webhook(index=0)

    assert (payment.status, payment.is_processing) == (PaymentStatus.SETTLED, False)


@pytest.mark.parametrize("signature", [None, "0" * 128, "é"])
def test_unsigned_webhook_seats_nobody(payment, processor, webhooks, anonymous_client, signature):
    processor.charge_card(str(payment.id), SETTLING_CARD)
    headers = {"X-Webhook-Signature-512": signature} if signature else {}

    response = anonymous_client.post(
        "/api/v1/payment-webhook", data=webhooks[0][0], headers=headers
    )

    assert (response.status_code, payment.attendance.state) == (401, HELD)


def test_signed_webhook_is_not_trusted_over_processor(payment, processor, deliver_webhook):
    claimed = processor.get_payment(str(payment.id)).model_copy(update={"status": "succeeded"})
    processor.emit_event("payment_succeeded", "payment_details", claimed)

    deliver_webhook()

    assert payment.attendance.state is HELD


def test_webhook_during_outage_is_refused_so_that_it_repeats(payment, processor, deliver_webhook):
    processor.charge_card(str(payment.id), SETTLING_CARD)

    with responses.RequestsMock():
        assert deliver_webhook().status_code == 503


@pytest.mark.parametrize(("amount", "currency"), [(1, "GBP"), (650, "JPY")])
def test_settlement_for_another_amount_is_refunded_and_seats_nobody(
    payment, processor, charge_card, get_refunded_minor, amount, currency
):
    with processor.edit_payment(str(payment.id)) as charge:
        charge.amount, charge.currency = amount, currency

    charge_card(payment)

    assert payment.attendance.state is HELD
    assert get_refunded_minor(payment) == amount


def test_late_settlement_after_spot_is_taken_is_refunded_once(
    payment, clock, processor, create_payment, charge_card, deliver_webhook, get_refunded_minor
):
    clock.shift(timedelta(minutes=11))
    other_payment = create_payment(payment.timeslot)
    clock.shift(timedelta(minutes=1))

    statuses = [charge_card(payment).status_code, deliver_webhook().status_code]

    assert statuses == [204, 204]
    assert get_refunded_minor(payment) == 650
    assert len(processor.get_payment(str(payment.id)).refunds) == 1
    assert (payment.attendance.state, other_payment.attendance.state) == ("refunded", GOING)


def test_late_settlement_takes_spot_that_is_still_free(payment, clock, charge_card):
    clock.shift(timedelta(minutes=12))

    charge_card(payment)

    assert (payment.attendance.state, payment.refund) == (GOING, None)


def test_late_settlement_does_not_pass_waitlist(payment, clock, charge_card, create_user):
    waitlisted = join_timeslot(payment.timeslot_id, create_user())
    clock.shift(timedelta(minutes=12))

    charge_card(payment)

    assert (payment.refund.reason, waitlisted.state) == (RefundReason.LATE, HELD)


@pytest.mark.parametrize(
    "event", ["left", "left_after_expiry", "removed", "blocked", "deleted", "cancelled", "started"]
)
def test_settlement_is_refunded_after(
    payment, clock, charge_card, create_block, get_refunded_minor, event
):
    timeslot, user = payment.timeslot, payment.attendance.user
    match event:
        case "left":
            leave_timeslot(timeslot.id, user)
        case "left_after_expiry":
            clock.shift(timedelta(minutes=11))
            leave_timeslot(timeslot.id, user)
        case "removed":
            remove_attendee([timeslot], user.id)
        case "blocked":
            create_block(timeslot.organizer, user)
        case "deleted":
            user.deleted_at = get_current_time()
        case "cancelled":
            cancel_timeslot(timeslot, CancellationReason.ORGANIZER)
        case "started":
            clock.move_to(timeslot.starts_at)

    charge_card(payment)

    assert payment.attendance.state is not GOING
    assert get_refunded_minor(payment) == 650


def test_second_settlement_under_one_hold_is_refunded_and_spot_is_kept(
    payment, check_out, charge_card, get_refunded_minor
):
    second_payment = check_out(payment.timeslot, payment.attendance.user)

    charge_card(payment)
    charge_card(second_payment)

    assert (get_refunded_minor(payment), get_refunded_minor(second_payment)) == (0, 650)
    assert payment.attendance.state is GOING


def test_payment_for_smaller_party_does_not_seat_larger_one(
    clock, create_timeslot, check_out, charge_card
):
    payment = check_out(create_timeslot(price_minor=650, allows_guests=True))
    clock.shift(timedelta(minutes=11))
    check_out(payment.timeslot, payment.attendance.user, guest_count=2)

    charge_card(payment)

    assert (payment.refund.reason, payment.attendance.state) == (RefundReason.LATE, HELD)


@pytest.mark.parametrize(("is_spot_taken", "expected_state"), [(False, GOING), (True, "refunded")])
def test_reconciliation_resolves_settlement_whose_commit_was_lost(
    payment,
    clock,
    charge_card,
    create_payment,
    run_task,
    get_refunded_minor,
    is_spot_taken,
    expected_state,
):
    # The receipt is the last write before the commit.
    with patch("floodlit.payments.settlement.notify_about_timeslot", side_effect=RuntimeError):
        charge_card(payment)
    assert payment.status is PaymentStatus.PENDING
    clock.shift(timedelta(minutes=11))
    if is_spot_taken:
        create_payment(payment.timeslot)

    run_task(reconcile_due_payments)

    assert get_refunded_minor(payment) == (650 if is_spot_taken else 0)
    assert payment.attendance.state == expected_state


def test_reconciliation_leaves_form_open_during_hold(payment, clock, processor, run_task):
    clock.shift(timedelta(minutes=9))

    run_task(reconcile_due_payments)

    assert processor.get_payment(str(payment.id)).status == "requires_payment_method"


def test_reconciliation_closes_form_after_hold(payment, clock, processor, run_task):
    clock.shift(timedelta(minutes=10))

    run_task(reconcile_due_payments)

    assert processor.get_payment(str(payment.id)).status == "cancelled"
    assert payment.status is PaymentStatus.FAILED


def test_reconciliation_finds_charge_that_cancellation_did_not_stop(
    payment, clock, processor, run_task
):
    clock.shift(timedelta(minutes=10))
    run_task(reconcile_due_payments)
    processor.charge_card(str(payment.id), SETTLING_CARD)
    clock.shift(timedelta(minutes=5))

    run_task(reconcile_due_payments)

    assert payment.attendance.state is GOING


def test_reconciliation_stops_after_decline(payment, charge_card):
    charge_card(payment, DECLINED_CARD)

    assert payment.next_check_at is None
