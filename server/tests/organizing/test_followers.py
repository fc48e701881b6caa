import pytest

from floodlit.follows.operations import follow_venue
from floodlit.notifications.kinds import NotificationKind


@pytest.fixture
def venue(create_venue):
    return create_venue()


@pytest.fixture
def follower(create_user, venue):
    user = create_user()
    follow_venue(venue.id, user)
    return user


def test_new_timeslot_notifies_follower(post_timeslot, venue, follower, get_notification_kinds):
    post_timeslot(venue=venue)

    assert get_notification_kinds(follower) == [NotificationKind.FOLLOWED_VENUE_GAME]


def test_new_series_notifies_follower_once(post_series, venue, follower, get_notification_kinds):
    post_series(venue=venue, weekdays=[2, 4])

    assert get_notification_kinds(follower) == [NotificationKind.FOLLOWED_VENUE_SERIES]


def test_link_only_series_notifies_nobody(post_series, venue, follower, get_notification_kinds):
    post_series(venue=venue, isLinkOnly=True)

    assert get_notification_kinds(follower) == []
