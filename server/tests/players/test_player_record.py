from datetime import timedelta

import pytest

from dev.challenge_session import build_player
from floodlit.core.clock import get_current_time


@pytest.fixture
def player(create_user):
    return create_user()


@pytest.fixture
def book_game(player, create_timeslot, create_attendance):
    def book(days_from_now=-1, **overrides):
        starts_at = get_current_time() + timedelta(days=days_from_now)
        timeslot = create_timeslot(starts_at=starts_at, **overrides)
        create_attendance(timeslot, player)
        return timeslot

    return book


@pytest.fixture
def read_profile(player, create_client, create_user):
    return lambda viewer=None: (
        create_client(viewer or create_user()).get(f"/api/v1/players/{player.id}").json
    )


def test_new_player_has_an_empty_record(read_profile):
    profile = read_profile()

    assert (profile["gameCount"], profile["turnUpRate"], profile["recentForm"]) == (0, None, [])


def test_profile_has_no_email(player, read_profile):
    assert player.email not in str(read_profile())


def test_only_finished_uncancelled_games_count(book_game, read_profile):
    book_game()
    book_game(days_from_now=1)
    book_game(cancelled_at=get_current_time())

    assert read_profile()["gameCount"] == 1


def test_turn_up_rate_counts_only_games_with_check_in(
    player, book_game, start_challenge, read_profile
):
    book_game()
    start_challenge(book_game(), [player])
    start_challenge(book_game())

    assert read_profile()["turnUpRate"] == 0.5


def test_no_show_is_not_a_game_played(book_game, start_challenge, read_profile):
    start_challenge(book_game())

    assert read_profile()["gameCount"] == 0


def test_challenge_before_the_games_start_makes_no_no_show(
    book_game, start_challenge, read_profile
):
    session = start_challenge(book_game(days_from_now=1))
    session.play_matches((1, 0))
    session.end_league()

    assert read_profile()["turnUpRate"] is None


def test_only_the_best_team_gets_a_win(player, book_game, start_challenge, read_profile):
    for score in ((1, 0), (0, 1)):
        session = start_challenge(book_game(), [player])
        session.play_matches(score)
        session.end_league()

    assert read_profile()["bestTeamCount"] == 1


def test_form_has_the_last_five_matches_oldest_first(
    player, book_game, start_challenge, read_profile
):
    session = start_challenge(book_game(), [player])

    session.play_matches((0, 1), (1, 0), (1, 0), (0, 0), (0, 1), (1, 0))

    assert read_profile()["recentForm"] == ["win", "win", "draw", "loss", "win"]


def test_late_arrival_has_no_share_in_earlier_matches(
    player, book_game, start_challenge, read_profile
):
    session = start_challenge(book_game())
    session.play_matches((0, 1))

    session.apply_action("player:add", player=build_player(player))
    session.play_matches((1, 0))

    assert read_profile()["recentForm"] == ["win"]


def test_profile_says_whether_the_viewer_blocked_the_player(
    player, create_user, create_block, read_profile
):
    blocker = create_user()
    create_block(blocker, player)

    assert (read_profile(blocker)["isBlocked"], read_profile()["isBlocked"]) == (True, False)


def test_deleted_player_has_no_profile(player, read_profile):
    player.deleted_at = get_current_time()

    assert read_profile()["code"] == "player_not_found"
