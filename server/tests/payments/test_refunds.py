from datetime import timedelta

import pytest
import responses

from floodlit.bookings.operations import leave_timeslot
from floodlit.bookings.workflows import (
    cancel_timeslot,
    record_timeslot_moves,
    remove_attendee,
)
from floodlit.core.database import db
from floodlit.core.errors import ApiError
from floodlit.notifications.kinds import NotificationKind
from floodlit.payments.models import PaymentStatus
from floodlit.payments.refund_tasks import submit_due_refunds
from floodlit.timeslots.models import CancellationReason
from floodlit.timeslots.spots import lock_timeslot


@pytest.fixture
def timeslot(create_timeslot):
    return create_timeslot(price_minor=650)


@pytest.fixture
def payment(timeslot, create_payment):
    return create_payment(timeslot)


@pytest.fixture
def move_before_start(clock, timeslot):
    return lambda **duration: clock.move_to(timeslot.starts_at - timedelta(**duration))


@pytest.fixture
def set_refund_status(processor, payment):
    def set_status(status):
        with processor.edit_payment(str(payment.id)) as charge:
            charge.next_refund_status = status

    return set_status


def leave_as_payer(payment):
    leave_timeslot(payment.timeslot_id, payment.attendance.user)


@pytest.mark.parametrize(("extra_seconds", "expected_minor"), [(1, 650), (0, 0)])
def test_leave_refunds_strictly_more_than_24_hours_ahead(
    payment, move_before_start, create_client, get_refunded_minor, extra_seconds, expected_minor
):
    move_before_start(hours=24, seconds=extra_seconds)
    client = create_client(payment.attendance.user)
    url = f"/api/v1/timeslots/{payment.timeslot_id}"
    announced_minor = client.get(url).json["viewer"]["refundMinor"]

    client.delete(f"{url}/attendance")

    assert get_refunded_minor(payment) == announced_minor == expected_minor


def test_move_extends_refund_only_for_earlier_payers(
    timeslot, payment, create_payment, move_before_start, get_refunded_minor
):
    record_timeslot_moves([lock_timeslot(timeslot.id)], is_by_organizer=True)
    later_payment = create_payment(timeslot)
    move_before_start(minutes=1)

    leave_as_payer(payment)
    leave_as_payer(later_payment)

    assert (get_refunded_minor(payment), get_refunded_minor(later_payment)) == (650, 0)


def test_removed_player_is_refunded_even_after_start(
    timeslot, payment, move_before_start, get_refunded_minor
):
    move_before_start(hours=-1)

    remove_attendee([lock_timeslot(timeslot.id)], payment.user_id)

    assert get_refunded_minor(payment) == 650


def test_cancel_refunds_late_leaver(timeslot, payment, move_before_start, get_refunded_minor):
    move_before_start(hours=1)
    leave_as_payer(payment)

    cancel_timeslot(lock_timeslot(timeslot.id), CancellationReason.ORGANIZER)

    assert get_refunded_minor(payment) == 650


def test_cancel_closes_48_hours_after_end(timeslot, clock):
    clock.move_to(timeslot.ends_at + timedelta(hours=48))

    with pytest.raises(ApiError) as refusal:
        cancel_timeslot(lock_timeslot(timeslot.id), CancellationReason.ORGANIZER)

    assert refusal.value.code == "cancellation_closed"


def test_two_simultaneous_cancels_and_leave_give_three_refunds(
    timeslot, create_payment, create_client, run_concurrently, run_task, processor
):
    payments = [create_payment(timeslot) for _ in range(3)]
    timeslot_id, leaver = timeslot.id, create_client(payments[0].attendance.user)

    def cancel():
        cancel_timeslot(lock_timeslot(timeslot_id), CancellationReason.ORGANIZER)
        db.session.commit()

    run_concurrently(
        [cancel, cancel, lambda: leaver.delete(f"/api/v1/timeslots/{timeslot_id}/attendance")]
    )
    run_concurrently([submit_due_refunds] * 3)

    assert [len(charge.refunds) for charge in processor.list_payments()] == [1, 1, 1]
    assert {payment.status for payment in payments} == {PaymentStatus.REFUNDED}


def test_pending_refund_is_confirmed_only_by_processor(
    payment, set_refund_status, run_task, processor, deliver_webhook
):
    set_refund_status("pending")
    leave_as_payer(payment)
    run_task(submit_due_refunds)
    assert payment.status is PaymentStatus.SETTLED

    with processor.edit_payment(str(payment.id)) as charge:
        charge.refunds[0].status = "succeeded"
    processor.emit_event("refund_succeeded", "refund_details", charge.refunds[0])
    deliver_webhook()

    assert payment.status is PaymentStatus.REFUNDED


def test_failed_refund_is_retried_under_new_id(
    payment, set_refund_status, clock, get_refunded_minor
):
    set_refund_status("failed")
    leave_as_payer(payment)
    assert get_refunded_minor(payment) == 0

    set_refund_status("succeeded")
    clock.shift(timedelta(minutes=5))

    assert get_refunded_minor(payment) == 650


def test_refund_is_retried_after_outage(payment, clock, run_task, get_refunded_minor):
    leave_as_payer(payment)
    with responses.RequestsMock():
        run_task(submit_due_refunds)
    assert payment.refund.failure_count == 1

    clock.shift(timedelta(seconds=10))

    assert get_refunded_minor(payment) == 650


@pytest.mark.parametrize("is_own_id", [True, False], ids=["answer_lost", "made_by_operator"])
def test_refund_that_processor_already_made_is_confirmed(payment, processor, run_task, is_own_id):
    leave_as_payer(payment)
    db.session.flush()
    processor.create_refund(str(payment.id), payment.refund.processor_id if is_own_id else "manual")

    run_task(submit_due_refunds)

    assert payment.status is PaymentStatus.REFUNDED
    assert len(processor.get_payment(str(payment.id)).refunds) == 1


def test_confirmed_refund_is_notified(payment, run_task, get_notification_kinds):
    leave_as_payer(payment)

    run_task(submit_due_refunds)

    assert (
        get_notification_kinds(payment.attendance.user).count(NotificationKind.REFUND_ISSUED) == 1
    )
