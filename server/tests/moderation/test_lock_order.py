"""Each test stops two transactions at one row lock, so that they overlap in the worst order."""

import pytest

from dev.fakes.feeds import build_calendar
from floodlit.bookings.operations import leave_timeslot
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.imports.tasks import import_feed
from floodlit.timeslots.models import AttendanceState, Timeslot
from floodlit.timeslots.spots import lock_timeslot
from floodlit.venues.models import VenueManager


@pytest.fixture
def manager(create_user):
    return create_user()


@pytest.fixture
def venue(create_venue, manager):
    return create_venue([manager])


@pytest.mark.parametrize("locked_model", [Timeslot, VenueManager])
@pytest.mark.parametrize("action", ["reject", "merge"])
def test_manager_deletes_account_during_venue_removal(
    action,
    locked_model,
    venue,
    manager,
    create_venue,
    create_timeslot,
    create_client,
    moderate_venue,
    run_overlapping,
):
    create_timeslot(venue=venue, organizer=manager, is_venue_game=True)
    client, body = create_client(manager), {"reason": "Closed"}
    body["targetVenueId"] = str(create_venue().id)

    responses = run_overlapping(
        locked_model,
        lambda: moderate_venue(venue, action, **body),
        lambda: client.delete("/api/v1/me"),
    )

    assert [response.status_code for response in responses] == [200, 204]


def test_manager_deletes_account_while_losing_management(
    venue, manager, create_client, moderate_venue, run_overlapping
):
    client = create_client(manager)

    responses = run_overlapping(
        VenueManager, lambda: moderate_venue(venue, "unverify"), lambda: client.delete("/api/v1/me")
    )

    assert [response.status_code for response in responses] == [200, 204]


def test_feed_runs_during_merge_of_its_default_venue(
    venue,
    create_venue,
    create_timeslot,
    create_feed,
    feed_client,
    moderate_venue,
    run_overlapping,
    list_timeslots,
):
    feed = create_feed(default_venue_id=venue.id, run_requested_at=get_current_time())
    event = {"UID": "a", "DTSTART": "20270101T180000Z", "RRULE": "FREQ=WEEKLY"}
    feed_client.publish(feed.url, build_calendar(event))
    create_timeslot(venue=venue)
    target = create_venue()

    response, _ = run_overlapping(
        Timeslot,
        lambda: moderate_venue(venue, "merge", targetVenueId=str(target.id)),
        lambda: import_feed(str(feed.id)),
    )

    assert response.status_code == 200
    assert {timeslot.venue_id for timeslot in list_timeslots()} == {target.id}


def test_player_leaves_during_venue_rejection(
    venue, create_full_timeslot, create_attendance, moderate_venue, start_blocked_call
):
    """The promotion updates the timeslot a second time, which rechecks its key to the venue."""
    timeslot, (leaving_attendance, _) = create_full_timeslot(venue=venue)
    create_attendance(timeslot, state=AttendanceState.WAITLISTED)
    db.session.commit()
    lock_timeslot(timeslot.id)
    rejection = start_blocked_call(lambda: moderate_venue(venue, "reject", reason="Closed"))

    leave_timeslot(timeslot.id, leaving_attendance.user)
    db.session.commit()

    assert rejection.result().status_code == 200
