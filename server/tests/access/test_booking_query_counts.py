"""Requests that change the spots of many games, each with its own waitlist, holds and payments."""

from datetime import timedelta

import pytest

from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.payments.models import Payment, PaymentStatus
from floodlit.timeslots.models import AttendanceState, Interest
from tests.fixtures.app import delete_all_rows


@pytest.fixture
def count_queries(statements, processor):
    """Return the query counts for 2 and for 7 games. `prepare(game_count)` returns the request."""

    def count(prepare):
        query_counts = []
        for game_count in (2, 7):
            delete_all_rows()
            send_request = prepare(game_count)
            db.session.commit()
            statements.clear()
            response = send_request()
            assert response.status_code < 300, response.json
            query_counts.append(len(statements))
        return query_counts

    return count


@pytest.fixture
def fill_game(create_attendance, create_user):
    """Fill a game for 2 with the player and an expired hold, and add three waiting players."""

    def fill(timeslot, player):
        attendance = create_attendance(timeslot, player)
        hold = create_attendance(timeslot, state=AttendanceState.HELD)
        hold.hold_expires_at = get_current_time() - timedelta(minutes=1)
        for _ in range(3):
            create_attendance(timeslot, state=AttendanceState.WAITLISTED)
        db.session.add(Interest(timeslot_id=timeslot.id, user_id=player.id))
        timeslot.interested_count = 1
        if timeslot.price_minor:
            values = {"timeslot": timeslot, "attendance": attendance, "user_id": player.id}
            values |= {"amount_minor": 650, "currency": "GBP", "hold_expires_at": timeslot.ends_at}
            db.session.add(Payment(**values))
            db.session.add(Payment(**values, status=PaymentStatus.SETTLED, is_covering_spot=True))

    return fill


@pytest.fixture
def create_booked_player(create_user, create_timeslot, fill_game):
    """Return a player with free and paid games in turn, each at its own venue."""

    def create(game_count, **overrides):
        player = create_user()
        for index in range(game_count):
            fill_game(
                create_timeslot(capacity=2, price_minor=650 * (index % 2), **overrides), player
            )
        return player

    return create


@pytest.fixture
def create_series(create_user, create_payout_account, post_series):
    """Return the organizer, and a function that posts their daily series."""

    def create(game_count, **overrides):
        organizer = create_user()
        create_payout_account(organizer)
        first_date = get_current_time().date() + timedelta(days=3)
        schedule = {
            "weekdays": [1, 2, 3, 4, 5, 6, 7],
            "firstDate": first_date.isoformat(),
            "lastDate": (first_date + timedelta(days=game_count - 1)).isoformat(),
        }
        return organizer, lambda: post_series(organizer, capacity=2, **schedule, **overrides)

    return create


def test_account_deletion_query_count_does_not_grow(
    count_queries, create_booked_player, create_client
):
    def prepare(game_count):
        client = create_client(create_booked_player(game_count))
        return lambda: client.delete("/api/v1/me")

    small_count, large_count = count_queries(prepare)

    assert large_count <= small_count


def test_block_query_count_does_not_grow(
    count_queries, create_booked_player, create_client, create_user
):
    def prepare(game_count):
        organizer = create_user()
        path = f"/api/v1/me/blocks/{create_booked_player(game_count, organizer=organizer).id}"
        client = create_client(organizer)
        return lambda: client.put(path)

    small_count, large_count = count_queries(prepare)

    assert large_count <= small_count


def test_query_count_of_series_whose_organizer_plays_does_not_grow(count_queries, create_series):
    small_count, large_count = count_queries(
        lambda game_count: create_series(game_count, isOrganizerPlaying=True)[1]
    )

    assert large_count <= small_count


@pytest.mark.parametrize(
    "changes",
    [
        {"capacity": 4},
        {"localStartTime": "20:00"},
        {"priceMinor": 900},
        {"venueId": "another venue"},
        {"isOrganizerPlaying": True},
        {"lastDate": "first date"},
    ],
    ids=lambda changes: next(iter(changes)),
)
def test_series_edit_query_count_does_not_grow(
    changes,
    count_queries,
    create_series,
    fill_game,
    create_user,
    create_venue,
    create_client,
    list_series_timeslots,
):
    def prepare(game_count):
        organizer, post = create_series(game_count, priceMinor=650)
        series = post().json
        for timeslot in list_series_timeslots():
            fill_game(timeslot, create_user())
        values = {"another venue": str(create_venue().id), "first date": series["firstDate"]}
        body = {name: values.get(value, value) for name, value in changes.items()}
        client = create_client(organizer)
        return lambda: client.patch(f"/api/v1/timeslot-series/{series['id']}", json=body)

    small_count, large_count = count_queries(prepare)

    assert large_count <= small_count
