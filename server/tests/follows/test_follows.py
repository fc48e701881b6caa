import pytest

from floodlit.follows.operations import follow_venue, notify_followers
from floodlit.notifications.kinds import NotificationKind

NEW_GAME = NotificationKind.FOLLOWED_VENUE_GAME


@pytest.fixture
def venue(create_venue):
    return create_venue()


@pytest.fixture
def follower(create_user, venue):
    user = create_user()
    follow_venue(venue.id, user)
    return user


def test_following_again_lists_venue_once(venue, follower, create_client):
    client = create_client(follower)

    client.put(f"/api/v1/venues/{venue.id}/follow")

    items = client.get("/api/v1/me/followed-venues").json["items"]
    assert [item["id"] for item in items] == [str(venue.id)]


def test_detail_reflects_unfollow(venue, follower, create_client):
    client, path = create_client(follower), f"/api/v1/venues/{venue.id}"
    assert client.get(path).json["viewer"]["isFollowing"] is True

    client.delete(f"{path}/follow")

    assert client.get(path).json["viewer"]["isFollowing"] is False


def test_link_only_game_is_not_announced(venue, follower, create_timeslot, get_notification_kinds):
    notify_followers(create_timeslot(venue=venue, is_link_only=True), NEW_GAME)

    assert get_notification_kinds(follower) == []


def test_organizer_is_not_told_of_own_game(
    venue, follower, create_timeslot, get_notification_kinds
):
    notify_followers(create_timeslot(venue=venue, organizer=follower), NEW_GAME)

    assert get_notification_kinds(follower) == []


def test_follower_blocked_by_organizer_is_not_told(
    venue, follower, create_timeslot, create_block, get_notification_kinds
):
    timeslot = create_timeslot(venue=venue)
    create_block(timeslot.organizer, follower)

    notify_followers(timeslot, NEW_GAME)

    assert get_notification_kinds(follower) == []


def test_new_timeslot_notifies_follower(post_timeslot, venue, follower, get_notification_kinds):
    post_timeslot(venue=venue)

    assert get_notification_kinds(follower) == [NotificationKind.FOLLOWED_VENUE_GAME]


def test_new_series_notifies_follower_once(post_series, venue, follower, get_notification_kinds):
    post_series(venue=venue, weekdays=[2, 4])

    assert get_notification_kinds(follower) == [NotificationKind.FOLLOWED_VENUE_SERIES]


def test_link_only_series_notifies_nobody(post_series, venue, follower, get_notification_kinds):
    post_series(venue=venue, isLinkOnly=True)

    assert get_notification_kinds(follower) == []
