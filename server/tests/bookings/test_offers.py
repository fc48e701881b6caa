from datetime import timedelta

import pytest

from floodlit.bookings.operations import join_timeslot, leave_timeslot
from floodlit.core.clock import get_current_time
from floodlit.core.errors import ApiError
from floodlit.notifications.kinds import NotificationKind
from floodlit.timeslots.models import AttendanceState
from floodlit.timeslots.rules import get_offer_expiry
from floodlit.timeslots.tasks import release_expired_holds

HELD, WAITLISTED = AttendanceState.HELD, AttendanceState.WAITLISTED


@pytest.fixture
def waitlist(clock, create_full_timeslot, create_user):
    """Two players who waited for a paid game. The first has just been offered a spot."""
    timeslot, going = create_full_timeslot(price_minor=650)
    waitlist = [join_timeslot(timeslot.id, create_user()) for _ in range(2)]
    leave_timeslot(timeslot.id, going[0].user)
    return waitlist


def test_freed_spot_is_offered_to_first_in_line(waitlist, get_notification_kinds):
    first, second = waitlist

    assert (first.state, first.is_offer, second.state) == (HELD, True, WAITLISTED)
    assert get_notification_kinds(first.user) == [NotificationKind.SPOT_OFFERED]


@pytest.mark.parametrize(("minutes_to_start", "expected_minutes"), [(361, 120), (360, 10), (4, 4)])
def test_offer_duration_depends_on_start(minutes_to_start, expected_minutes):
    now = get_current_time()

    expires_at = get_offer_expiry(now + timedelta(minutes=minutes_to_start), now)

    assert expires_at - now == timedelta(minutes=expected_minutes)


def test_newcomer_cannot_take_offered_spot(waitlist, check_out):
    with pytest.raises(ApiError) as refusal:
        check_out(waitlist[0].timeslot)

    assert refusal.value.code == "timeslot_full"


def test_player_who_pays_then_leaves_is_not_queued_again(waitlist, create_payment):
    first, second = waitlist
    create_payment(first.timeslot, first.user)
    assert first.state is AttendanceState.GOING

    leave_timeslot(first.timeslot_id, first.user)

    assert (first.state, second.state) == (AttendanceState.LEFT, HELD)
    assert first.timeslot.waitlist_count == 0


def test_checkout_keeps_expiry_of_offer(waitlist, check_out):
    payment = check_out(waitlist[0].timeslot, waitlist[0].user)

    assert payment.hold_expires_at == get_current_time() + timedelta(hours=2)


def test_declined_offer_passes_on(waitlist):
    first, second = waitlist

    leave_timeslot(first.timeslot_id, first.user)

    assert second.state is HELD


def test_missed_offer_passes_on(waitlist, clock, run_task):
    first, second = waitlist
    clock.move_to(first.hold_expires_at)

    run_task(release_expired_holds)

    assert (first.state, second.state) == (AttendanceState.LEFT, HELD)


def test_detail_shows_offer_before_any_job_has_run(waitlist, clock, create_client):
    first, second = waitlist
    clock.move_to(first.hold_expires_at)

    detail = create_client(second.user).get(f"/api/v1/timeslots/{second.timeslot_id}").json

    assert (detail["viewer"]["isOffer"], detail["spotsLeft"]) == (True, 0)
