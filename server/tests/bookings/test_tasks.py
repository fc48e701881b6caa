from datetime import timedelta

import pytest

from floodlit.bookings.operations import leave_timeslot
from floodlit.bookings.tasks import decide_due_minimums, send_reminders
from floodlit.bookings.workflows import record_timeslot_moves
from floodlit.core.clock import get_current_time
from floodlit.notifications.kinds import NotificationKind
from floodlit.timeslots.models import AttendanceState, CancellationReason


@pytest.fixture
def timeslot(clock, create_timeslot):
    deadline = get_current_time() + timedelta(days=1)
    return create_timeslot(price_minor=650, min_players=3, min_players_deadline=deadline)


def test_detail_shows_how_many_players_are_needed(timeslot, create_attendance, create_client):
    client = create_client(create_attendance(timeslot).user)

    assert client.get(f"/api/v1/timeslots/{timeslot.id}").json["playersNeeded"] == 2


def test_minimum_is_undecided_before_deadline(timeslot, clock, run_task):
    clock.move_to(timeslot.min_players_deadline - timedelta(seconds=1))

    run_task(decide_due_minimums)

    assert (timeslot.confirmed_at, timeslot.cancelled_at) == (None, None)


def test_missed_minimum_cancels_and_refunds(
    timeslot, clock, create_payment, run_task, get_refunded_minor, get_notification_kinds
):
    payment = create_payment(timeslot)
    clock.move_to(timeslot.min_players_deadline)

    run_task(decide_due_minimums)

    assert timeslot.cancellation_reason is CancellationReason.TOO_FEW_PLAYERS
    assert get_refunded_minor(payment) == 650
    assert get_notification_kinds(timeslot.organizer) == [NotificationKind.GAME_BELOW_MINIMUM]


def test_confirmation_counts_guests_and_is_final(
    timeslot, clock, create_attendance, run_task, get_notification_kinds
):
    host = create_attendance(timeslot, guest_count=2)
    clock.move_to(timeslot.min_players_deadline)
    run_task(decide_due_minimums)

    leave_timeslot(timeslot.id, host.user)
    run_task(decide_due_minimums)

    assert timeslot.cancelled_at is None
    assert get_notification_kinds(host.user) == [NotificationKind.GAME_CONFIRMED]


def test_reminder_goes_once_to_going_players(
    timeslot, clock, create_attendance, run_task, get_notification_kinds
):
    going = create_attendance(timeslot)
    waitlisted = create_attendance(timeslot, state=AttendanceState.WAITLISTED, guest_count=3)
    timeslot.capacity = 2

    for minutes_to_start in (121, 120, 60):
        clock.move_to(timeslot.starts_at - timedelta(minutes=minutes_to_start))
        run_task(send_reminders)

    assert get_notification_kinds(going.user) == [NotificationKind.GAME_REMINDER]
    assert get_notification_kinds(waitlisted.user) == []


def test_moved_timeslot_is_reminded_again(
    timeslot, clock, create_attendance, run_task, get_notification_kinds
):
    user = create_attendance(timeslot).user
    clock.move_to(timeslot.starts_at - timedelta(hours=1))
    run_task(send_reminders)

    timeslot.starts_at += timedelta(minutes=30)
    record_timeslot_moves([timeslot], is_by_organizer=True)
    run_task(send_reminders)

    assert get_notification_kinds(user).count(NotificationKind.GAME_REMINDER) == 2
