"""A request that overlaps its account's deletion leaves no booking or game behind."""

import pytest
from sqlalchemy import select

from floodlit.account_deletion.operations import delete_account
from floodlit.core.database import db
from floodlit.timeslots.models import Timeslot
from floodlit.venues.models import Venue


@pytest.fixture
def player(create_user):
    return create_user()


@pytest.fixture
def client(create_client, player):
    return create_client(player)


def test_join_before_deletion_is_withdrawn(client, create_timeslot, run_overlapping):
    timeslot = create_timeslot()

    responses = run_overlapping(
        Timeslot,
        lambda: client.put(f"/api/v1/timeslots/{timeslot.id}/attendance"),
        lambda: client.delete("/api/v1/me"),
    )

    db.session.refresh(timeslot)
    assert [response.status_code for response in responses] == [200, 204]
    assert timeslot.going_count == 0


def test_join_during_deletion_is_refused(client, player, create_timeslot, start_blocked_call):
    timeslot = create_timeslot()
    db.session.commit()
    delete_account(player.id)

    join = start_blocked_call(lambda: client.put(f"/api/v1/timeslots/{timeslot.id}/attendance"))
    db.session.commit()

    assert join.result().status_code == 401


def test_game_created_before_deletion_is_cancelled(
    client, player, create_venue, post_timeslot, run_overlapping
):
    venue = create_venue()

    run_overlapping(
        Venue,
        lambda: post_timeslot(db.session.merge(player), venue),
        lambda: client.delete("/api/v1/me"),
    )

    assert db.session.scalars(select(Timeslot)).one().cancelled_at is not None
