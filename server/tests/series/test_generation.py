from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from floodlit.core.database import db
from floodlit.series import lifecycle, schedule
from floodlit.series.tasks import extend_due_series
from floodlit.venues.models import VenueManager

# A Monday.
pytestmark = pytest.mark.time_machine(datetime(2027, 3, 1, 12, tzinfo=UTC))


def test_series_keeps_local_time_across_daylight_saving_change(
    post_series, create_venue, list_series_timeslots
):
    venue = create_venue(lat=40.73, lng=-74.01, time_zone="America/New_York")

    post_series(venue=venue, weekdays=[7], localStartTime="10:00", firstDate="2027-03-07")

    assert [timeslot.starts_at for timeslot in list_series_timeslots()[:2]] == [
        datetime(2027, 3, 7, 15, tzinfo=UTC),
        datetime(2027, 3, 14, 14, tzinfo=UTC),
    ]


def test_skipped_local_time_moves_forward():
    start, _ = schedule.get_times(date(2027, 3, 28), time(1, 30), timedelta(), "Europe/London")

    assert start.astimezone(ZoneInfo("Europe/London")).time() == time(2, 30)


@settings(derandomize=True, max_examples=100, deadline=None)
@given(
    weekdays=st.sets(st.integers(1, 7), min_size=1),
    first_date=st.dates(date(2027, 1, 1), date(2030, 1, 1)),
    local_start_time=st.times(time(4), time(22)),
    time_zone=st.sampled_from(["America/New_York", "Australia/Lord_Howe", "America/Santiago"]),
)
def test_first_eight_weeks_have_each_weekday_at_local_time(
    weekdays, first_date, local_start_time, time_zone
):
    last_date = schedule.get_horizon_date(first_date, today=date(2026, 12, 1))

    local_starts = [
        schedule.get_times(day, local_start_time, timedelta(), time_zone)[0].astimezone(
            ZoneInfo(time_zone)
        )
        for day in schedule.list_dates(weekdays, first_date, last_date)
    ]

    assert sorted(start.isoweekday() for start in local_starts) == sorted([*weekdays] * 8)
    assert {start.time() for start in local_starts} == {local_start_time}


def test_series_starts_with_eight_weeks(post_series):
    assert len(post_series(weekdays=[2, 4]).json["timeslots"]) == 16


def test_beat_keeps_eight_weeks_ahead(run_task, post_series, list_series_timeslots, time_machine):
    post_series()
    time_machine.shift(timedelta(weeks=2))

    run_task(extend_due_series)
    run_task(extend_due_series)

    assert len(list_series_timeslots()) == 10


def test_concurrent_beats_create_each_timeslot_once(
    post_series, list_series_timeslots, time_machine, run_concurrently, caplog
):
    post_series()
    time_machine.shift(timedelta(weeks=2))

    run_concurrently([extend_due_series] * 4)

    assert len(list_series_timeslots()) == 10
    assert "was not extended" not in caplog.text


def test_beat_skips_dates_that_passed_during_outage(
    run_task, post_series, list_series_timeslots, time_machine
):
    post_series()
    time_machine.shift(timedelta(weeks=20))

    run_task(extend_due_series)

    assert len(list_series_timeslots()) == 16


def test_series_stops_at_last_date(run_task, post_series, list_series_timeslots, time_machine):
    post_series(lastDate="2027-03-16")
    time_machine.shift(timedelta(weeks=2))

    run_task(extend_due_series)

    assert len(list_series_timeslots()) == 3


def test_passed_time_of_first_date_is_skipped(post_series):
    detail = post_series(weekdays=[1], localStartTime="09:00", firstDate="2027-03-01").json

    assert detail["timeslots"][0]["start"] == "2027-03-08T09:00:00Z"


def test_playing_organizer_takes_spot_in_each_timeslot(post_series):
    timeslots = post_series(isOrganizerPlaying=True).json["timeslots"]

    assert {timeslot["goingCount"] for timeslot in timeslots} == {1}


def test_timeslot_past_its_deadline_has_no_minimum(post_series, list_series_timeslots):
    post_series(minPlayers=6, minPlayersLeadMinutes=48 * 60)

    assert [timeslot.min_players for timeslot in list_series_timeslots()[:2]] == [None, 6]


@pytest.mark.parametrize(
    ("overrides", "field", "code"),
    [
        ({"weekdays": []}, "weekdays", "too_short"),
        ({"weekdays": [8]}, "weekdays.0", "less_than_equal"),
        ({"localStartTime": "24:00"}, "localStartTime", "string_pattern_mismatch"),
        ({"durationMinutes": 1441}, "durationMinutes", "less_than_equal"),
        ({"firstDate": "2027-02-28"}, "firstDate", "start_in_past"),
        ({"firstDate": "2028-03-10"}, "firstDate", "start_too_far"),
        ({"lastDate": "2027-03-01"}, "lastDate", "last_date_too_early"),
        ({"weekdays": [5], "lastDate": "2027-03-04"}, "weekdays", "series_empty"),
        ({"priceMinor": 500}, "priceMinor", "priced_games_unavailable"),
    ],
)
def test_invalid_field_is_refused_with_reason(post_series, overrides, field, code):
    assert post_series(**overrides).json["fieldErrors"][field]["code"] == code


@pytest.mark.usefixtures("processor")
def test_priced_series_pauses_while_organizer_may_not_charge(
    run_task, post_series, create_user, create_venue, adapters, list_series_timeslots, time_machine
):
    manager = create_user()
    post_series(manager, create_venue([manager]), priceMinor=500)
    adapters.payment_gateway = None
    time_machine.shift(timedelta(weeks=2))

    run_task(extend_due_series)

    assert len(list_series_timeslots()) == 8


@pytest.fixture
def generate_next_week(run_task, time_machine, list_series_timeslots):
    """Return a function that runs beat a week later and returns the timeslots that it added."""

    def generate():
        previous_count = len(list_series_timeslots())
        time_machine.shift(timedelta(weeks=1))
        run_task(extend_due_series)
        return list_series_timeslots()[previous_count:]

    return generate


def test_series_of_removed_venue_ends(post_series, create_venue, generate_next_week):
    venue = create_venue()
    post_series(venue=venue)

    lifecycle.end_venue_series(venue.id)

    assert generate_next_week() == []


def test_series_follows_merged_venue(post_series, create_venue, generate_next_week):
    source, target = create_venue(), create_venue()
    post_series(venue=source)

    lifecycle.move_venue_series(source.id, target.id)

    assert [timeslot.venue_id for timeslot in generate_next_week()] == [target.id]


def test_series_of_released_organizer_ends(post_series, create_user, generate_next_week):
    organizer = create_user()
    post_series(organizer)

    lifecycle.release_organizer_series(organizer.id)

    assert generate_next_week() == []


def test_venue_series_passes_to_other_manager(
    post_series, create_user, create_venue, generate_next_week
):
    manager, successor = create_user(), create_user()
    post_series(manager, create_venue([manager, successor]))

    lifecycle.release_organizer_series(manager.id)

    assert [timeslot.organizer_id for timeslot in generate_next_week()] == [successor.id]


def test_later_manager_cannot_restart_series_of_released_organizer(
    post_series, create_user, create_venue, create_client
):
    manager, later_manager = create_user(), create_user()
    venue = create_venue([manager])
    url = f"/api/v1/timeslot-series/{post_series(manager, venue).json['id']}"
    lifecycle.release_organizer_series(manager.id)
    db.session.add(VenueManager(venue_id=venue.id, user_id=later_manager.id))

    assert create_client(later_manager).patch(url, json={"weekdays": [3]}).status_code == 403
