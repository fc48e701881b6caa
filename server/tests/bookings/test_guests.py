import pytest

from floodlit.bookings.operations import join_timeslot, leave_timeslot
from floodlit.timeslots.models import AttendanceState
from floodlit.timeslots.parties import erase_guest_names

GOING, WAITLISTED = AttendanceState.GOING, AttendanceState.WAITLISTED


@pytest.fixture
def put_guests(create_client, create_user):
    def put(timeslot, names, user=None):
        guests = [{"name": name, "position": "GK", "skill": 2} for name in names]
        url = f"/api/v1/timeslots/{timeslot.id}/attendance"
        return create_client(user or create_user()).put(url, json={"guests": guests}).json

    return put


def test_guests_take_spots_and_are_listed_with_host(create_timeslot, put_guests):
    detail = put_guests(create_timeslot(allows_guests=True), ["Sam", "Jo"])

    (host,) = detail["attendees"]
    assert detail["goingCount"] == 3
    assert [(guest["name"], guest["skill"]) for guest in host["guests"]] == [("Sam", 2), ("Jo", 2)]


@pytest.mark.parametrize(
    ("values", "guest_count", "expected_code"),
    [
        ({"allows_guests": False}, 1, "guests_not_allowed"),
        ({"allows_guests": True}, 4, "too_long"),
        ({"allows_guests": True, "capacity": 2}, 2, "party_exceeds_capacity"),
    ],
)
def test_party_is_refused(create_timeslot, put_guests, values, guest_count, expected_code):
    error = put_guests(create_timeslot(**values), ["Sam"] * guest_count)

    assert error["fieldErrors"]["guests"]["code"] == expected_code


def test_party_keeps_position_until_it_fits(create_full_timeslot, create_attendance):
    timeslot, going = create_full_timeslot(capacity=4)
    party = create_attendance(timeslot, state=WAITLISTED, guest_count=1)
    single = create_attendance(timeslot, state=WAITLISTED)
    later_party = create_attendance(timeslot, state=WAITLISTED, guest_count=1)

    leave_timeslot(timeslot.id, going[0].user)
    assert (party.state, single.state) == (WAITLISTED, GOING)

    leave_timeslot(timeslot.id, going[1].user)
    leave_timeslot(timeslot.id, going[2].user)
    assert (party.state, later_party.state) == (GOING, WAITLISTED)


def test_dropping_guest_promotes_waitlist(create_timeslot, create_attendance, put_guests):
    timeslot = create_timeslot(capacity=2, allows_guests=True)
    host = create_attendance(timeslot, guest_count=1)
    waitlisted = create_attendance(timeslot, state=WAITLISTED)

    put_guests(timeslot, [], host.user)

    assert waitlisted.state is GOING


def test_adding_guest_to_full_timeslot_is_refused(create_full_timeslot, put_guests):
    timeslot, going = create_full_timeslot(allows_guests=True)

    assert put_guests(timeslot, ["Sam"], going[0].user)["code"] == "timeslot_full"


def test_repeated_join_keeps_guests(create_timeslot, create_attendance):
    host = create_attendance(create_timeslot(allows_guests=True), guest_count=2)

    assert join_timeslot(host.timeslot_id, host.user).spot_count == 3


def test_rejoin_starts_without_guests(create_timeslot, create_attendance):
    host = create_attendance(create_timeslot(allows_guests=True), guest_count=2)
    leave_timeslot(host.timeslot_id, host.user)

    assert join_timeslot(host.timeslot_id, host.user).spot_count == 1


def test_guest_keeps_id_when_another_is_dropped(create_timeslot, create_attendance, put_guests):
    host = create_attendance(create_timeslot(allows_guests=True), guest_count=2)
    kept_guest = host.guests[1]

    detail = put_guests(host.timeslot, [kept_guest["name"]], host.user)

    assert detail["viewer"]["guests"][0]["id"] == kept_guest["id"]


def test_guests_are_paid_for_and_refunded_with_host(
    create_timeslot, create_payment, get_refunded_minor
):
    payment = create_payment(create_timeslot(price_minor=650, allows_guests=True), guest_count=2)

    leave_timeslot(payment.timeslot_id, payment.attendance.user)

    assert get_refunded_minor(payment) == 1950


def test_payer_cannot_add_unpaid_guest(create_timeslot, create_payment, put_guests):
    payment = create_payment(create_timeslot(price_minor=650, allows_guests=True))

    error = put_guests(payment.timeslot, ["Sam"], payment.attendance.user)

    assert error["code"] == "party_size_locked"


def test_erasing_names_keeps_spots(create_timeslot, create_attendance):
    host = create_attendance(create_timeslot(), guest_count=2)

    erase_guest_names(host.user_id)

    assert [guest["name"] for guest in host.guests] == ["", ""]
