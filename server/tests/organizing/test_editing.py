from datetime import timedelta

import pytest

from floodlit.core.clock import get_current_time
from floodlit.notifications.kinds import NotificationKind
from floodlit.timeslots.models import AttendanceState

GOING, WAITLISTED = AttendanceState.GOING, AttendanceState.WAITLISTED


def get_time_from_now(**duration):
    return (get_current_time() + timedelta(**duration)).isoformat()


def test_capacity_below_taken_spots_is_refused_with_count(
    create_timeslot, create_attendance, patch_timeslot
):
    timeslot = create_timeslot(capacity=10)
    for _ in range(9):
        create_attendance(timeslot)

    error = patch_timeslot(timeslot, capacity=8).json["fieldErrors"]["capacity"]

    assert (error["code"], error["params"]) == ("capacity_below_occupied", {"count": 9})


def test_larger_capacity_promotes_first_waitlisted_players(
    create_full_timeslot, create_attendance, patch_timeslot
):
    timeslot, _ = create_full_timeslot(capacity=10)
    waitlist = [create_attendance(timeslot, state=WAITLISTED) for _ in range(3)]

    patch_timeslot(timeslot, capacity=12)

    assert [attendance.state for attendance in waitlist] == [GOING, GOING, WAITLISTED]


def test_refused_edit_changes_nothing_and_notifies_nobody(
    create_timeslot, create_attendance, patch_timeslot, get_notification_kinds
):
    timeslot = create_timeslot()
    attendance = create_attendance(timeslot, guest_count=2)
    original_start = timeslot.starts_at

    response = patch_timeslot(timeslot, start=get_time_from_now(days=5), capacity=2)

    assert (response.status_code, timeslot.starts_at) == (422, original_start)
    assert get_notification_kinds(attendance.user) == []


def test_new_start_keeps_duration(create_timeslot, patch_timeslot):
    timeslot = create_timeslot()

    patch_timeslot(timeslot, start=get_time_from_now(days=5))

    assert timeslot.ends_at - timeslot.starts_at == timedelta(minutes=90)


def test_new_time_notifies_attendee(
    create_timeslot, create_attendance, patch_timeslot, get_notification_kinds
):
    timeslot = create_timeslot()
    attendance = create_attendance(timeslot)

    patch_timeslot(timeslot, start=get_time_from_now(days=5))

    assert get_notification_kinds(attendance.user) == [NotificationKind.GAME_CHANGED]


def test_new_venue_notifies_attendee(
    create_timeslot, create_attendance, create_venue, patch_timeslot, get_notification_kinds
):
    timeslot = create_timeslot()
    attendance = create_attendance(timeslot)

    detail = patch_timeslot(timeslot, venueId=str(create_venue(name="Mile End").id)).json

    assert detail["venue"]["name"] == "Mile End"
    assert get_notification_kinds(attendance.user) == [NotificationKind.GAME_CHANGED]


def test_other_edit_notifies_nobody(
    create_timeslot, create_attendance, patch_timeslot, get_notification_kinds
):
    timeslot = create_timeslot()
    attendance = create_attendance(timeslot)

    patch_timeslot(timeslot, title="New title", start=timeslot.starts_at.isoformat())

    assert get_notification_kinds(attendance.user) == []


def test_null_clears_title_but_not_capacity(create_timeslot, patch_timeslot):
    detail = patch_timeslot(create_timeslot(title="Old"), title=None, capacity=None).json

    assert (detail["title"], detail["capacity"]) == (None, 10)


def test_timeslot_with_payer_cannot_be_brought_within_24_hours(
    create_timeslot, create_payment, patch_timeslot
):
    timeslot = create_timeslot(price_minor=650)
    create_payment(timeslot)

    response = patch_timeslot(timeslot, start=get_time_from_now(hours=23))

    assert response.json["code"] == "start_too_soon_for_payers"


def test_payer_may_leave_moved_timeslot_with_refund_until_start(
    create_timeslot, create_payment, patch_timeslot, create_client
):
    timeslot = create_timeslot(price_minor=650, starts_at=get_current_time() + timedelta(hours=2))
    attendance = create_payment(timeslot).attendance

    patch_timeslot(timeslot, start=get_time_from_now(hours=3))

    detail = create_client(attendance.user).get(f"/api/v1/timeslots/{timeslot.id}").json
    assert detail["viewer"]["refundMinor"] == 650


@pytest.fixture
def timeslot_with_minimum(create_timeslot):
    timeslot = create_timeslot(min_players=4)
    timeslot.min_players_deadline = timeslot.starts_at - timedelta(hours=6)
    return timeslot


def test_minimum_deadline_moves_with_start(timeslot_with_minimum, patch_timeslot):
    timeslot = timeslot_with_minimum

    patch_timeslot(timeslot, start=get_time_from_now(days=5))

    assert timeslot.starts_at - timeslot.min_players_deadline == timedelta(hours=6)


def test_move_past_undecided_deadline_is_refused(timeslot_with_minimum, patch_timeslot):
    response = patch_timeslot(timeslot_with_minimum, start=get_time_from_now(hours=5))

    assert response.json["code"] == "deadline_in_past"


def test_confirmation_survives_move(timeslot_with_minimum, patch_timeslot):
    timeslot_with_minimum.confirmed_at = get_current_time()

    detail = patch_timeslot(timeslot_with_minimum, start=get_time_from_now(hours=5)).json

    assert detail["isConfirmed"]


def test_null_minimum_clears_deadline(timeslot_with_minimum, patch_timeslot):
    assert patch_timeslot(timeslot_with_minimum, minPlayers=None).json["minPlayersDeadline"] is None


def test_started_timeslot_cannot_be_edited(create_timeslot, patch_timeslot):
    timeslot = create_timeslot(starts_at=get_current_time() - timedelta(minutes=1))

    assert patch_timeslot(timeslot, title="Late").json["code"] == "timeslot_started"


def test_stranger_cannot_edit(create_timeslot, create_user, patch_timeslot):
    assert patch_timeslot(create_timeslot(), create_user(), title="Mine").status_code == 403


@pytest.mark.parametrize(("is_venue_game", "expected_status"), [(True, 200), (False, 403)])
def test_manager_edits_only_venue_games(
    create_timeslot, create_user, create_venue, patch_timeslot, is_venue_game, expected_status
):
    manager = create_user()
    timeslot = create_timeslot(venue=create_venue([manager]), is_venue_game=is_venue_game)

    assert patch_timeslot(timeslot, manager, title="Ours").status_code == expected_status
