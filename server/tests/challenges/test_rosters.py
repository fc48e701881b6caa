import pytest
from pydantic import ValidationError

from dev.challenge_session import ChallengeSession, build_player, build_teams
from floodlit.challenges.operations import submit_event
from floodlit.challenges.queries import get_challenge_view
from floodlit.challenges.rosters import anonymize_rosters
from floodlit.core.clock import get_current_time
from floodlit.timeslots.models import AttendanceState


@pytest.fixture
def timeslot(create_timeslot):
    return create_timeslot()


def kick_off_with(timeslot, *players):
    event = ChallengeSession(timeslot.id).kick_off(build_teams(2, players))
    submit_event(event, timeslot.organizer_id)


def read_players(timeslot):
    state = get_challenge_view(timeslot.id, timeslot.organizer_id).snapshot.state
    return [player for team in state.teams for player in team.players]


def test_account_name_and_photo_replace_the_phones_copy(timeslot, create_attendance):
    user = create_attendance(timeslot).user

    kick_off_with(timeslot, build_player(user, display_name="Old name", photo_url="old.jpg"))

    player = read_players(timeslot)[0]
    assert (player.display_name, player.photo_url) == (user.display_name, None)


def test_user_who_never_booked_becomes_a_walk_in(timeslot, create_user):
    kick_off_with(timeslot, build_player(create_user()))

    assert read_players(timeslot)[0].user_id is None


def test_user_who_left_after_the_roster_was_cached_is_kept(timeslot, create_attendance):
    attendance = create_attendance(timeslot)
    attendance.state = AttendanceState.LEFT

    kick_off_with(timeslot, build_player(attendance.user))

    assert read_players(timeslot)[0].user_id == attendance.user_id


def test_walk_ins_do_not_change_booking_counts(timeslot):
    kick_off_with(timeslot, build_player(), build_player())

    assert timeslot.going_count == 0


def test_player_cannot_be_in_two_teams(timeslot):
    player = build_player()

    with pytest.raises(ValidationError, match="player id must be unique"):
        kick_off_with(timeslot, player, player)


def test_name_with_nul_is_refused():
    with pytest.raises(ValidationError, match="pattern"):
        build_player(display_name="a\x00b")


def test_anonymizing_erases_the_user_and_their_guest(timeslot, create_attendance):
    user = create_attendance(timeslot).user
    kick_off_with(timeslot, build_player(user), build_player(), build_player(host_id=user.id))

    anonymize_rosters(user.id)

    assert [player.display_name for player in read_players(timeslot)] == ["", "", "Walk-in"]


def test_late_sync_does_not_restore_a_deleted_users_guest(timeslot, create_attendance):
    host = create_attendance(timeslot).user
    host.deleted_at = get_current_time()

    kick_off_with(timeslot, build_player(host_id=host.id))

    assert read_players(timeslot)[0].display_name == ""
