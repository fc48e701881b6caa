from datetime import timedelta

import pytest
from sqlalchemy import select

from floodlit.accounts.models import Role
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.notifications.kinds import NotificationKind
from floodlit.series.models import Series
from floodlit.timeslots.models import AttendanceState, CancellationReason
from floodlit.venues.models import VenueStatus

MODERATION = "/api/v1/moderation"


@pytest.fixture
def creator(create_user):
    return create_user(display_name="Maya Okafor")


@pytest.fixture
def pending_venue(create_venue, creator):
    return create_venue(
        name="Haggerston pitch", status=VenueStatus.PENDING, created_by_id=creator.id
    )


def test_player_cannot_moderate(pending_venue, creator, create_client):
    response = create_client(creator).post(f"{MODERATION}/venues/{pending_venue.id}/approve")

    assert response.status_code == 403


def test_queue_shows_creator_and_likely_duplicate(pending_venue, create_venue, moderator_client):
    create_venue(name="Haggerston Park", lat=51.5334)

    [item] = moderator_client.get(f"{MODERATION}/venues").json["items"]

    assert item["creatorName"] == "Maya Okafor"
    assert [(venue["name"], venue["isDuplicate"]) for venue in item["nearbyVenues"]] == [
        ("Haggerston Park", True)
    ]


def test_queue_finds_a_nearby_venue_across_the_antimeridian(create_venue, moderator_client):
    create_venue(lat=-16.8, lng=179.999, status=VenueStatus.PENDING)
    create_venue(name="Across the line", lat=-16.8, lng=-179.998)
    create_venue(name="Beyond 400 m", lat=-16.803, lng=179.996)

    [item] = moderator_client.get(f"{MODERATION}/venues").json["items"]

    assert [venue["name"] for venue in item["nearbyVenues"]] == ["Across the line"]


def test_queue_pages_oldest_first(create_venue, moderator_client):
    for name in ("First", "Second"):
        create_venue(name=name, status=VenueStatus.PENDING)
    first_page = moderator_client.get(f"{MODERATION}/venues?limit=1").json

    second_page = moderator_client.get(
        f"{MODERATION}/venues", query_string={"cursor": first_page["nextCursor"]}
    ).json

    assert [item["name"] for item in first_page["items"] + second_page["items"]] == [
        "First",
        "Second",
    ]


def test_approval_puts_venue_on_the_map(pending_venue, moderate_venue, get_pins):
    moderate_venue(pending_venue, "approve")

    assert [pin["status"] for pin in get_pins()["pins"]] == ["approved"]


@pytest.mark.parametrize(
    ("action", "expected_kind"),
    [("approve", NotificationKind.VENUE_APPROVED), ("reject", NotificationKind.VENUE_REJECTED)],
)
def test_creator_is_told_the_decision(
    pending_venue, creator, moderate_venue, get_notification_kinds, action, expected_kind
):
    moderate_venue(pending_venue, action, reason="Private garden")

    assert get_notification_kinds(creator) == [expected_kind]


def test_action_records_moderator_and_reason(pending_venue, moderate_venue, moderator_client):
    moderate_venue(pending_venue, "reject", reason="Private garden")

    [action] = moderator_client.get(f"{MODERATION}/venues/{pending_venue.id}").json["actions"]

    assert (action["kind"], action["moderatorName"], action["note"]) == (
        "rejected",
        "Jonas Berg",
        "Private garden",
    )


def test_rejection_needs_a_reason(pending_venue, moderate_venue):
    assert list(moderate_venue(pending_venue, "reject", reason=" ").json["fieldErrors"]) == [
        "reason"
    ]


def test_rejection_from_stale_queue_conflicts(pending_venue, moderate_venue):
    moderate_venue(pending_venue, "approve")

    response = moderate_venue(pending_venue, "reject", reason="Closed", expectedStatus="pending")

    assert (response.status_code, response.json["code"]) == (409, "venue_already_decided")


def test_simultaneous_decisions_give_one_result_and_one_conflict(
    pending_venue, create_client, create_user, run_concurrently
):
    path = f"{MODERATION}/venues/{pending_venue.id}"
    first, second = (create_client(create_user(role=Role.MODERATOR)) for _ in range(2))
    rejection = {"reason": "Closed", "expectedStatus": "pending"}

    responses = run_concurrently(
        [
            lambda: first.post(f"{path}/approve"),
            lambda: second.post(f"{path}/reject", json=rejection),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_rejecting_live_venue_cancels_only_future_games(
    create_venue, create_timeslot, moderate_venue
):
    venue, now = create_venue(), get_current_time()
    future_game = create_timeslot(venue=venue)
    past_game = create_timeslot(venue=venue, starts_at=now - timedelta(hours=2), ends_at=now)

    moderate_venue(venue, "reject", reason="Built over")

    assert future_game.cancellation_reason is CancellationReason.VENUE_REMOVED
    assert past_game.cancelled_at is None


def test_rejecting_live_venue_refunds_payers(
    create_timeslot, create_payment, moderate_venue, get_refunded_minor
):
    timeslot = create_timeslot(price_minor=650)
    payment = create_payment(timeslot)

    moderate_venue(timeslot.venue, "reject", reason="Built over")

    assert get_refunded_minor(payment) == 650


def test_rejecting_live_venue_ends_its_series(create_venue, post_series, moderate_venue):
    venue = create_venue()
    post_series(venue=venue)

    moderate_venue(venue, "reject", reason="Built over")

    assert db.session.scalars(select(Series.next_date)).all() == [None]


def test_edit_corrects_zone_and_currency_as_typed(pending_venue, moderator_client):
    body = {"timeZone": "america/new york", "currency": "usd"}

    venue = moderator_client.patch(f"{MODERATION}/venues/{pending_venue.id}", json=body).json

    assert (venue["timeZone"], venue["currency"]) == ("America/New_York", "USD")


def test_move_to_another_zone_derives_locality(pending_venue, moderator_client):
    body = {"lat": 40.41, "lng": -3.69}

    venue = moderator_client.patch(f"{MODERATION}/venues/{pending_venue.id}", json=body).json

    assert (venue["timeZone"], venue["currency"], venue["cityName"]) == (
        "Europe/Madrid",
        "EUR",
        "Madrid",
    )


@pytest.fixture
def open_report(create_venue, creator, create_client, moderator_client):
    path = f"/api/v1/venues/{create_venue().id}/reports"
    create_client(creator).post(path, json={"category": "closed", "reason": "Gate is locked"})
    return moderator_client.get(f"{MODERATION}/venue-reports").json["items"][0]


def test_report_enters_the_queue(open_report):
    assert (open_report["venue"]["name"], open_report["reason"], open_report["reporterName"]) == (
        "Haggerston Park",
        "Gate is locked",
        "Maya Okafor",
    )


def test_resolved_report_leaves_the_count(open_report, moderator_client):
    moderator_client.post(f"{MODERATION}/venue-reports/{open_report['id']}/resolve")

    assert moderator_client.get(f"{MODERATION}/counts").json["openReportCount"] == 0


def test_resolving_twice_conflicts(open_report, moderator_client):
    path = f"{MODERATION}/venue-reports/{open_report['id']}/resolve"
    moderator_client.post(path)

    assert moderator_client.post(path).json["code"] == "report_already_resolved"


def test_report_without_category_needs_a_reason(create_venue, creator, create_client):
    response = create_client(creator).post(f"/api/v1/venues/{create_venue().id}/reports", json={})

    assert list(response.json["fieldErrors"]) == ["reason"]


def test_rejecting_live_venue_ends_holds(create_timeslot, create_attendance, moderate_venue):
    timeslot = create_timeslot(price_minor=650)
    hold = create_attendance(timeslot, state=AttendanceState.HELD)

    moderate_venue(timeslot.venue, "reject", reason="Built over")

    assert (hold.state, timeslot.held_count) == (AttendanceState.LEFT, 0)
