from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from floodlit.accounts.models import Position
from floodlit.bookings.schemas import TimeslotDetail
from floodlit.core.clock import get_current_time
from floodlit.timeslots.models import AttendanceState, TimeslotSource


@pytest.fixture
def get_detail(create_client, create_user):
    def get(timeslot, viewer=None):
        client = create_client(viewer or create_user())
        return client.get(f"/api/v1/timeslots/{timeslot.id}").json

    return get


def test_response_equals_its_schema(create_timeslot, create_attendance, create_user, get_detail):
    viewer, deadline = create_user(), get_current_time() + timedelta(days=1)
    timeslot = create_timeslot(
        capacity=4, price_minor=650, min_players=2, min_players_deadline=deadline
    )
    create_attendance(timeslot, create_user(display_name='Zoë "Z" \\'), guest_count=1)
    create_attendance(timeslot, viewer, state=AttendanceState.HELD, guest_count=1)
    create_attendance(timeslot, state=AttendanceState.WAITLISTED)

    detail = get_detail(timeslot, viewer)

    assert (len(detail["attendees"]), len(detail["waitlist"])) == (1, 1)
    assert TimeslotDetail.model_validate(detail).model_dump(mode="json") == detail


def test_imported_response_equals_its_schema(create_timeslot, get_detail):
    detail = get_detail(create_timeslot(source=TimeslotSource.IMPORTED))

    assert TimeslotDetail.model_validate(detail).model_dump(mode="json") == detail


def test_attendees_have_position_and_skill(
    create_timeslot, create_attendance, create_user, get_detail
):
    timeslot = create_timeslot()
    profiles = [(Position.GK, 2), (Position.MID, 4), (Position.FWD, 5)]
    for position, skill in profiles:
        create_attendance(timeslot, create_user(position=position, skill=skill))

    detail = get_detail(timeslot)

    assert [(each["position"], each["skill"]) for each in detail["attendees"]] == profiles
    assert detail["goingCount"] == 3


def test_detail_has_no_email_address(create_timeslot, create_attendance, get_detail):
    timeslot = create_timeslot()
    create_attendance(timeslot)

    assert "@" not in str(get_detail(timeslot))


def test_unknown_timeslot_is_not_found(create_client, create_user):
    response = create_client(create_user()).get(f"/api/v1/timeslots/{uuid4()}")

    assert (response.status_code, response.json["code"]) == (404, "timeslot_not_found")


def test_link_only_timeslot_opens_by_its_link(create_timeslot, get_detail):
    timeslot = create_timeslot(is_link_only=True)

    assert get_detail(timeslot)["shareUrl"] == f"https://floodlit.example/games/{timeslot.id}"


def test_status_is_full_until_hold_expires(create_timeslot, create_attendance, get_detail):
    timeslot = create_timeslot(capacity=2, price_minor=650)
    create_attendance(timeslot)
    expires_at = create_attendance(timeslot, state=AttendanceState.HELD).hold_expires_at

    assert get_detail(timeslot)["status"] == "full"
    with time_machine.travel(expires_at, tick=False):
        assert get_detail(timeslot)["status"] == "open"


def test_status_is_finished_after_end(create_timeslot, get_detail):
    timeslot = create_timeslot(starts_at=get_current_time() - timedelta(hours=2))

    assert get_detail(timeslot)["status"] == "finished"


def test_viewer_of_full_timeslot_may_join_waitlist(create_full_timeslot, get_detail):
    timeslot, _ = create_full_timeslot()

    assert get_detail(timeslot)["viewer"]["joinAction"] == "waitlist"


@pytest.mark.parametrize(
    ("values", "expected_refusal"),
    [
        ({"source": TimeslotSource.IMPORTED}, "timeslot_imported"),
        ({"price_minor": 650}, "payments_unavailable"),
    ],
)
def test_viewer_is_told_why_joining_is_refused(
    create_timeslot, get_detail, values, expected_refusal
):
    viewer = get_detail(create_timeslot(**values))["viewer"]

    assert (viewer["joinAction"], viewer["joinRefusal"]) == (None, expected_refusal)


@pytest.mark.parametrize("is_venue_game", [True, False])
def test_venue_manager_may_edit_only_games_of_venue(
    create_timeslot, create_venue, create_user, get_detail, is_venue_game
):
    manager = create_user()
    timeslot = create_timeslot(venue=create_venue(managers=[manager]), is_venue_game=is_venue_game)

    assert get_detail(timeslot, manager)["viewer"]["canEdit"] is is_venue_game


@pytest.mark.parametrize("is_venue_game", [True, False])
def test_venue_manager_still_manages_only_a_cancelled_venue_game(
    create_timeslot, create_venue, create_user, get_detail, is_venue_game
):
    manager = create_user()
    timeslot = create_timeslot(
        venue=create_venue([manager]), is_venue_game=is_venue_game, cancelled_at=get_current_time()
    )

    assert get_detail(timeslot, manager)["viewer"]["canManage"] is is_venue_game
