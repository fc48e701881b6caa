"""A text is found by a scan, by its index, or by both, and the results are the same."""

from datetime import timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import delete

from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.timeslots.area_pages import MAX_CANDIDATE_COUNT
from floodlit.timeslots.models import Timeslot

WORDS = st.sampled_from(["ab", "abc", "bca", "abca", "cabc", "a%c"])
PHRASES = st.lists(WORDS, min_size=1, max_size=2).map(" ".join)


@pytest.fixture
def list_all_ids(create_client, create_user):
    """Return a function that follows a search to its last page."""
    client = create_client(create_user())

    def list_ids(**query):
        query = {"lat": 51.533, "lng": -0.067, **query}
        page = client.get("/api/v1/timeslots", query_string=query).json
        later_ids = list_ids(**query | {"cursor": page["nextCursor"]}) if page["nextCursor"] else []
        return [item["id"] for item in page["items"]] + later_ids

    return list_ids


@pytest.fixture
def create_game(create_timeslot, create_user):
    organizer = create_user()

    def create(title, hours_ahead, venue):
        starts_at = get_current_time() + timedelta(hours=hours_ahead)
        return create_timeslot(title=title, starts_at=starts_at, venue=venue, organizer=organizer)

    return create


@pytest.fixture
def venues(create_venue):
    """Two in range, on either side of a region's edge, and one out of range."""
    return [create_venue(name="X", lng=lng) for lng in (-0.067, 0.1, 0.9)]


@settings(max_examples=30)
@given(st.lists(st.tuples(PHRASES, st.integers(1, 72), st.integers(0, 2)), max_size=10), PHRASES)
def test_pages_hold_the_games_with_every_word(create_game, venues, list_all_ids, games, query):
    db.session.execute(delete(Timeslot))
    timeslots = [create_game(title, hours, venues[index]) for title, hours, index in games]
    expected_ids = [
        str(timeslot.id)
        for timeslot in sorted(timeslots, key=lambda each: (each.starts_at, each.id))
        if timeslot.venue is not venues[2] and all(word in timeslot.title for word in query.split())
    ]

    assert list_all_ids(query=query, radiusKm=25, limit=2) == expected_ids


def test_text_with_too_many_candidates_is_found(create_game, venues, list_all_ids):
    hours = range(MAX_CANDIDATE_COUNT + 40, 0, -1)
    timeslots = [create_game("Futsal", hours_ahead, venues[0]) for hours_ahead in hours]

    ids = list_all_ids(query="futsal", limit=100)

    assert ids == [str(timeslot.id) for timeslot in reversed(timeslots)]


def test_text_is_found_across_the_antimeridian(create_game, create_venue, list_all_ids):
    timeslot = create_game("Futsal", 72, create_venue(lat=-16.8, lng=-179.99))

    assert list_all_ids(query="futsal", lat=-16.8, lng=179.99) == [str(timeslot.id)]


def test_text_follows_renaming_of_venue(create_game, venues, list_all_ids):
    timeslot = create_game(None, 72, venues[0])

    venues[0].name = "Hackney Marshes"

    assert list_all_ids(query="marsh") == [str(timeslot.id)]
