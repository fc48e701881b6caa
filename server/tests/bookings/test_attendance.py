from datetime import timedelta

import pytest
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm.attributes import set_committed_value

from floodlit.bookings.operations import join_timeslot, leave_timeslot
from floodlit.core.clock import get_current_time
from floodlit.core.errors import ApiError
from floodlit.notifications.kinds import NotificationKind
from floodlit.timeslots import spots
from floodlit.timeslots.models import AttendanceState, TimeslotSource

GOING, WAITLISTED = AttendanceState.GOING, AttendanceState.WAITLISTED


def get_url(timeslot, suffix="attendance"):
    return f"/api/v1/timeslots/{timeslot.id}/{suffix}"


def test_join_takes_free_spot(create_timeslot, create_client, create_user):
    detail = create_client(create_user()).put(get_url(create_timeslot())).json

    assert (detail["viewer"]["state"], detail["goingCount"]) == ("going", 1)


def test_join_of_full_timeslot_gives_waitlist_position(
    create_full_timeslot, create_attendance, create_client, create_user
):
    timeslot, _ = create_full_timeslot()
    create_attendance(timeslot, state=WAITLISTED)

    viewer = create_client(create_user()).put(get_url(timeslot)).json["viewer"]

    assert (viewer["state"], viewer["waitlistPosition"]) == ("waitlisted", 2)


def test_repeated_join_keeps_waitlist_position(
    create_full_timeslot, create_attendance, create_client
):
    timeslot, _ = create_full_timeslot()
    first = create_attendance(timeslot, state=WAITLISTED)
    create_attendance(timeslot, state=WAITLISTED)

    detail = create_client(first.user).put(get_url(timeslot)).json

    assert (detail["viewer"]["waitlistPosition"], detail["waitlistCount"]) == (1, 2)


def test_rejoin_goes_to_back_of_waitlist(create_full_timeslot, create_attendance, create_client):
    timeslot, _ = create_full_timeslot()
    client = create_client(create_attendance(timeslot, state=WAITLISTED).user)
    create_attendance(timeslot, state=WAITLISTED)

    client.delete(get_url(timeslot))

    assert client.put(get_url(timeslot)).json["viewer"]["waitlistPosition"] == 2


def test_leave_promotes_exactly_first_waitlisted_player(create_full_timeslot, create_attendance):
    timeslot, going = create_full_timeslot()
    waitlist = [create_attendance(timeslot, state=WAITLISTED) for _ in range(2)]

    leave_timeslot(timeslot.id, going[0].user)

    assert [attendance.state for attendance in waitlist] == [GOING, WAITLISTED]


def test_promoted_player_is_notified(
    create_full_timeslot, create_attendance, get_notification_kinds
):
    timeslot, going = create_full_timeslot()
    waitlisted = create_attendance(timeslot, state=WAITLISTED)

    leave_timeslot(timeslot.id, going[0].user)

    assert get_notification_kinds(waitlisted.user) == [NotificationKind.WAITLIST_PROMOTED]


def test_waitlisted_player_leaving_promotes_nobody(create_full_timeslot, create_attendance):
    timeslot, _ = create_full_timeslot()
    first, second = (create_attendance(timeslot, state=WAITLISTED) for _ in range(2))

    leave_timeslot(timeslot.id, first.user)

    assert (second.state, timeslot.going_count, timeslot.waitlist_count) == (WAITLISTED, 2, 1)


def test_repeated_leave_frees_one_spot(create_full_timeslot):
    timeslot, going = create_full_timeslot()

    leave_timeslot(timeslot.id, going[0].user)
    leave_timeslot(timeslot.id, going[0].user)

    assert timeslot.going_count == 1


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        ({"source": TimeslotSource.IMPORTED}, "timeslot_imported"),
        ({"cancelled_at": get_current_time()}, "timeslot_cancelled"),
        ({"starts_at": get_current_time()}, "timeslot_started"),
        ({"price_minor": 650}, "payment_required"),
    ],
    ids=["imported", "cancelled", "started", "paid"],
)
def test_join_is_refused(create_timeslot, create_client, create_user, values, expected_code):
    response = create_client(create_user()).put(get_url(create_timeslot(**values)))

    assert (response.status_code, response.json["code"]) == (409, expected_code)


def test_leave_closes_at_start(create_timeslot, create_attendance):
    timeslot = create_timeslot(starts_at=get_current_time() - timedelta(minutes=1))

    with pytest.raises(ApiError, match="timeslot_started"):
        leave_timeslot(timeslot.id, create_attendance(timeslot).user)


def test_organizer_joins_own_paid_timeslot_without_paying(create_timeslot):
    timeslot = create_timeslot(price_minor=650)

    assert join_timeslot(timeslot.id, timeslot.organizer).state is GOING


def test_blocked_player_cannot_join(create_timeslot, create_block, create_client, create_user):
    timeslot, player = create_timeslot(), create_user()
    create_block(timeslot.organizer, player)

    response = create_client(player).put(get_url(timeslot))

    assert (response.status_code, response.json["code"]) == (403, "join_not_allowed")


def test_interest_is_independent_of_going(create_timeslot, create_attendance, create_client):
    timeslot = create_timeslot()
    client = create_client(create_attendance(timeslot).user)

    viewer = client.put(get_url(timeslot, "interest")).json["viewer"]

    assert (viewer["state"], viewer["isInterested"]) == ("going", True)


def test_repeated_interest_changes_count_once(create_timeslot, create_client, create_user):
    url, client = get_url(create_timeslot(), "interest"), create_client(create_user())

    responses = [client.put(url), client.put(url), client.delete(url), client.delete(url)]

    assert [response.json["interestedCount"] for response in responses] == [1, 1, 0, 0]


def test_200_simultaneous_joins_fill_10_spots(
    create_timeslot, create_client, create_user, run_concurrently
):
    timeslot = create_timeslot(capacity=10)
    url = get_url(timeslot)
    clients = [create_client(create_user()) for _ in range(200)]

    responses = run_concurrently([lambda client=client: client.put(url) for client in clients])

    assert {response.status_code for response in responses} == {200}
    assert len(spots.list_attendances(timeslot, GOING)) == timeslot.going_count == 10
    assert len(spots.list_attendances(timeslot, WAITLISTED)) == timeslot.waitlist_count == 190


def test_database_refuses_oversale_from_stale_counts(create_full_timeslot, create_attendance):
    timeslot, _ = create_full_timeslot()
    set_committed_value(timeslot, "going_count", 0)

    with pytest.raises(IntegrityError, match="ck_timeslots_not_oversold"):
        create_attendance(timeslot)
