from datetime import UTC, datetime, timedelta

import pytest

from floodlit.notifications.kinds import NotificationKind
from floodlit.series.tasks import extend_due_series

# A Monday. The series is on Tuesdays at 19:00.
pytestmark = pytest.mark.time_machine(datetime(2027, 1, 4, 12, tzinfo=UTC))


@pytest.fixture
def organizer(create_user):
    return create_user()


@pytest.fixture
def client(create_client, organizer):
    return create_client(organizer)


@pytest.fixture
def series_url(post_series, organizer):
    return f"/api/v1/timeslot-series/{post_series(organizer).json['id']}"


@pytest.fixture
def timeslots(series_url, list_series_timeslots):
    return list_series_timeslots()


def list_open_dates(detail):
    return [each["start"][5:10] for each in detail["timeslots"] if each["status"] != "cancelled"]


def test_change_applies_from_given_timeslot(client, series_url, timeslots):
    client.patch(
        series_url, json={"fromTimeslotId": str(timeslots[2].id), "localStartTime": "20:00"}
    )

    assert [timeslot.starts_at.hour for timeslot in timeslots] == [19] * 2 + [20] * 6


def test_change_applies_to_timeslots_generated_later(
    run_task, client, series_url, list_series_timeslots, time_machine
):
    client.patch(series_url, json={"title": "Renamed"})
    time_machine.shift(timedelta(weeks=1))

    run_task(extend_due_series)

    assert [timeslot.title for timeslot in list_series_timeslots()] == ["Renamed"] * 9


def test_change_keeps_own_edits_of_other_fields(client, series_url, timeslots, patch_timeslot):
    patch_timeslot(timeslots[1], localStart="2027-01-13T18:00", capacity=14)

    client.patch(series_url, json={"title": "Renamed"})

    assert (timeslots[1].title, timeslots[1].capacity) == ("Renamed", 14)
    assert timeslots[1].starts_at == datetime(2027, 1, 13, 18, tzinfo=UTC)


def test_new_time_notifies_attendee(
    client, series_url, timeslots, create_attendance, get_notification_kinds
):
    attendance = create_attendance(timeslots[3])

    client.patch(series_url, json={"localStartTime": "20:00"})

    assert get_notification_kinds(attendance.user) == [NotificationKind.GAME_CHANGED]


def test_new_venue_applies_to_each_timeslot(client, series_url, timeslots, create_venue):
    venue = create_venue()

    detail = client.patch(series_url, json={"venueId": str(venue.id)}).json

    assert {timeslot.venue_id for timeslot in timeslots} == {venue.id}
    assert detail["venueId"] == str(venue.id)


def test_refusal_by_one_timeslot_names_its_date_and_changes_none(
    client, series_url, timeslots, create_attendance
):
    create_attendance(timeslots[3], guest_count=2)

    error = client.patch(series_url, json={"capacity": 2}).json

    assert (error["code"], error["params"]["date"]) == ("capacity_below_occupied", "2027-01-26")
    assert {timeslot.capacity for timeslot in timeslots} == {10}


def test_new_minimum_skips_timeslot_past_its_deadline(client, series_url, timeslots):
    client.patch(series_url, json={"minPlayers": 6, "minPlayersLeadMinutes": 48 * 60})

    assert [timeslot.min_players for timeslot in timeslots] == [None] + [6] * 7


def test_organizer_joins_each_timeslot(client, series_url, timeslots):
    client.patch(series_url, json={"isOrganizerPlaying": True})

    assert {timeslot.going_count for timeslot in timeslots} == {1}


def test_new_weekdays_replace_timeslots_from_given_one(client, series_url, timeslots):
    body = {"fromTimeslotId": str(timeslots[2].id), "weekdays": [3]}

    detail = client.patch(series_url, json=body).json

    assert list_open_dates(detail)[:4] == ["01-05", "01-12", "01-20", "01-27"]
    assert timeslots[2].cancelled_at


def test_later_last_date_adds_timeslots_only_at_end(client, series_url, timeslots):
    body = {"fromTimeslotId": str(timeslots[1].id), "weekdays": [3], "lastDate": "2027-01-14"}
    client.patch(series_url, json=body)

    detail = client.patch(series_url, json={"lastDate": "2027-01-21"}).json

    assert list_open_dates(detail) == ["01-05", "01-13", "01-20"]


def test_cancelled_occurrence_never_returns(run_task, client, series_url, timeslots, time_machine):
    client.post(f"/api/v1/timeslots/{timeslots[2].id}/cancel")

    client.patch(series_url, json={"weekdays": [3]})
    client.patch(series_url, json={"weekdays": [2], "localStartTime": "20:00"})
    time_machine.shift(timedelta(hours=1))
    run_task(extend_due_series)

    assert list_open_dates(client.get(series_url).json)[:3] == ["01-05", "01-12", "01-26"]


def test_cancelling_rest_keeps_earlier_timeslots_and_adds_none(
    run_task, client, series_url, timeslots, time_machine
):
    client.post(f"{series_url}/cancel", json={"fromTimeslotId": str(timeslots[2].id)})
    time_machine.shift(timedelta(weeks=1))

    run_task(extend_due_series)

    assert list_open_dates(client.get(series_url).json) == ["01-12"]


def test_cancelling_all_ends_series(client, series_url):
    assert client.post(f"{series_url}/cancel").json["isEnded"]


def test_timeslot_of_other_series_is_refused(client, series_url, create_timeslot):
    body = {"fromTimeslotId": str(create_timeslot().id)}

    assert client.post(f"{series_url}/cancel", json=body).status_code == 404


def test_stranger_cannot_change_series(series_url, create_client, create_user):
    assert create_client(create_user()).patch(series_url, json={"title": "X"}).status_code == 403


def test_management_names_series_of_timeslot(client, timeslots):
    management = client.get(f"/api/v1/timeslots/{timeslots[0].id}/management").json

    assert management["series"]["weekdays"] == [2]


@pytest.mark.usefixtures("processor")
def test_new_price_is_in_currency_of_series(
    client, series_url, timeslots, organizer, create_payout_account
):
    create_payout_account(organizer)
    timeslots[1].currency = "JPY"

    client.patch(series_url, json={"priceMinor": 650})

    assert (timeslots[1].price_minor, timeslots[1].currency) == (650, "GBP")
