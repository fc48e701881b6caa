from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from floodlit.core.database import db
from floodlit.timeslots.models import Timeslot
from floodlit.venues.models import VenueStatus

pytestmark = pytest.mark.time_machine(datetime(2027, 3, 1, 12, tzinfo=UTC))


@pytest.fixture
def madrid_venue(create_venue):
    return create_venue(lat=40.41, lng=-3.69, time_zone="Europe/Madrid", currency="EUR")


def test_local_time_is_stored_in_utc_and_returned_at_venue_offset(post_timeslot, madrid_venue):
    response = post_timeslot(
        venue=madrid_venue, localStart="2027-06-01T19:00", localEnd="2027-06-01T20:30"
    )

    assert db.session.scalar(select(Timeslot.starts_at)) == datetime(2027, 6, 1, 17, tzinfo=UTC)
    assert response.json["start"] == "2027-06-01T19:00:00+02:00"


def test_timeslot_may_run_past_midnight(post_timeslot):
    response = post_timeslot(localStart="2027-03-05T23:30", localEnd="2027-03-06T00:30")

    assert response.json["end"] == "2027-03-06T00:30:00Z"


def test_currency_defaults_to_venue_currency(post_timeslot, madrid_venue):
    assert post_timeslot(venue=madrid_venue).json["currency"] == "EUR"


def test_playing_organizer_takes_spot(post_timeslot):
    detail = post_timeslot(isOrganizerPlaying=True).json

    assert (detail["goingCount"], detail["viewer"]["state"]) == (1, "going")


def test_blank_title_is_stored_as_null(post_timeslot):
    assert post_timeslot(title="  ").json["title"] is None


def test_minimum_deadline_precedes_start_by_lead_time(post_timeslot):
    detail = post_timeslot(
        localStart="2027-03-05T19:00",
        localEnd="2027-03-05T20:00",
        minPlayers=6,
        minPlayersLeadMinutes=120,
    ).json

    assert (detail["playersNeeded"], detail["minPlayersDeadline"]) == (6, "2027-03-05T17:00:00Z")


@pytest.mark.parametrize(
    ("overrides", "field", "code"),
    [
        ({"start": None}, "start", "missing"),
        ({"start": "2027-03-01T11:59:00Z"}, "start", "start_in_past"),
        ({"start": "2028-03-05T12:00:00Z"}, "start", "start_too_far"),
        ({"start": "2027-03-04T12:00"}, "start", "timezone_aware"),
        ({"localStart": "2027-03-28T01:30"}, "start", "local_time_skipped"),
        ({"localStart": "9999-12-31T23:59"}, "localStart", "less_than_equal"),
        ({"end": "2027-03-04T11:00:00Z"}, "end", "end_before_start"),
        ({"end": "2027-03-05T12:05:00Z"}, "end", "duration_too_long"),
        ({"capacity": 1}, "capacity", "greater_than_equal"),
        ({"capacity": 61}, "capacity", "less_than_equal"),
        ({"title": "x" * 61}, "title", "string_too_long"),
        ({"notes": "x" * 501}, "notes", "string_too_long"),
        ({"skillMin": 4, "skillMax": 2}, "skillMax", "skill_range_reversed"),
        ({"minPlayers": 11, "minPlayersLeadMinutes": 60}, "minPlayers", "minimum_above_capacity"),
        ({"minPlayers": 6}, "minPlayersLeadMinutes", "missing"),
        (
            {"minPlayers": 6, "minPlayersLeadMinutes": 4 * 24 * 60},
            "minPlayersLeadMinutes",
            "deadline_in_past",
        ),
    ],
)
def test_invalid_field_is_refused_with_reason(post_timeslot, overrides, field, code):
    response = post_timeslot(**overrides)

    assert (response.status_code, response.json["fieldErrors"][field]["code"]) == (422, code)


def test_pending_venue_takes_no_timeslot(post_timeslot, create_user, create_venue):
    creator = create_user()
    venue = create_venue(status=VenueStatus.PENDING, created_by_id=creator.id)

    assert post_timeslot(creator, venue).json["code"] == "venue_not_live"


def test_schedule_includes_timeslot_that_runs_into_date(
    create_timeslot, create_client, create_user
):
    timeslot = create_timeslot(starts_at=datetime(2027, 3, 4, 23, 30, tzinfo=UTC))
    url = f"/api/v1/venues/{timeslot.venue_id}/schedule?date=2027-03-05"

    items = create_client(create_user()).get(url).json["items"]

    assert [item["id"] for item in items] == [str(timeslot.id)]


def test_schedule_shows_link_only_timeslot_to_organizer_alone(
    create_timeslot, create_client, create_user
):
    timeslot = create_timeslot(is_link_only=True)
    url = f"/api/v1/venues/{timeslot.venue_id}/schedule?date=2027-03-04"

    viewers = [timeslot.organizer, create_user()]
    item_counts = [len(create_client(viewer).get(url).json["items"]) for viewer in viewers]

    assert item_counts == [1, 0]
