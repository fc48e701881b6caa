import pytest
from sqlalchemy import func, select

from floodlit.core.database import db
from floodlit.payouts.tasks import settle_timeslots
from floodlit.venues.models import Venue, VenueStatus

METERS_PER_DEGREE = 111_257
VENUE_LAT = 51.533


def build_event(day, meters_north=0, **properties):
    return {
        "UID": f"event-{day}",
        "SUMMARY": f"Game {day}",
        "DTSTART": f"203006{day:02}T180000Z",
        "GEO": f"{VENUE_LAT + meters_north / METERS_PER_DEGREE:.6f};-0.067",
        **properties,
    }


def count_venues():
    return db.session.scalar(select(func.count()).select_from(Venue))


@pytest.fixture
def feed(create_feed):
    return create_feed()


def test_event_is_stored_as_an_imported_timeslot(feed, import_events, list_timeslots):
    run = import_events(feed, build_event(4, URL="https://feeds.example/events/4"))

    (timeslot,) = list_timeslots()
    assert run.added_count == 1
    assert (timeslot.source, timeslot.source_name) == ("imported", "Hackney Kickabout")
    assert timeslot.external_url == "https://feeds.example/events/4"


def test_event_without_a_url_links_to_the_feed_page(feed, import_events, list_timeslots):
    import_events(feed, build_event(4))

    assert list_timeslots()[0].external_url == feed.page_url


def test_unchanged_feed_changes_nothing(feed, import_events):
    import_events(feed, build_event(4))

    run = import_events(feed, build_event(4))

    assert (run.added_count, run.updated_count, run.cancelled_count) == (0, 0, 0)


def test_event_edited_at_its_source_stays_one_row(feed, import_events, list_timeslots):
    import_events(feed, build_event(4))

    run = import_events(feed, build_event(4, SUMMARY="Moved", DTSTART="20300609T100000Z"))

    assert run.updated_count == 1
    assert [(each.title, each.starts_at.day) for each in list_timeslots()] == [("Moved", 9)]


def test_event_postponed_after_its_start_is_listed_again(
    feed, import_events, list_timeslots, time_machine
):
    import_events(feed, build_event(4))
    time_machine.move_to("2030-06-05T00:00:00Z")

    import_events(feed, build_event(4, DTSTART="20300609T100000Z"))

    assert [each.starts_at.day for each in list_timeslots()] == [9]


def test_event_postponed_after_its_settlement_is_no_longer_settled(
    feed, import_events, list_timeslots, time_machine, run_task
):
    import_events(feed, build_event(4))
    time_machine.move_to("2030-06-08T00:00:00Z")
    run_task(settle_timeslots)
    assert list_timeslots()[0].settled_at is not None

    import_events(feed, build_event(4, DTSTART="20300612T100000Z"))

    assert [each.settled_at for each in list_timeslots()] == [None]


def test_series_that_changes_time_keeps_its_rows(feed, import_events, list_timeslots):
    import_events(feed, build_event(4, RRULE="FREQ=WEEKLY;COUNT=2"))

    import_events(feed, build_event(4, RRULE="FREQ=WEEKLY;COUNT=2", DTSTART="20300604T200000Z"))

    assert [each.starts_at.hour for each in list_timeslots()] == [20, 20]


def test_event_whose_uid_changes_stays_one_row(feed, import_events, list_timeslots):
    import_events(feed, build_event(4, UID="event_qwxzrtyhc@meetup.example"))

    import_events(feed, build_event(4, UID="event_312345678@meetup.example"))

    assert [each.cancelled_at for each in list_timeslots()] == [None]


def test_event_without_a_location_is_reported(feed, import_events, list_timeslots):
    run = import_events(feed, build_event(4), build_event(5, GEO=""), build_event(6))

    assert [each.title for each in list_timeslots()] == ["Game 4", "Game 6"]
    assert [(each.reason, each.count, each.sample_titles) for each in run.skipped] == [
        ("no_location", 1, ["Game 5"])
    ]


def test_event_without_a_location_takes_the_default_venue(
    create_feed, create_venue, import_events, list_timeslots
):
    venue = create_venue()

    import_events(create_feed(default_venue_id=venue.id), build_event(4, GEO="0;0"))

    assert list_timeslots()[0].venue_id == venue.id


def test_event_140_meters_from_a_venue_attaches_to_it(
    feed, create_venue, import_events, list_timeslots
):
    venue = create_venue(lat=VENUE_LAT)

    import_events(feed, build_event(4, meters_north=140))

    assert list_timeslots()[0].venue_id == venue.id


def test_event_160_meters_from_a_venue_creates_a_flagged_one(
    feed, create_venue, import_events, list_timeslots
):
    create_venue(lat=VENUE_LAT)

    import_events(feed, build_event(4, meters_north=160, LOCATION=r"The Cage\, 1 Mare Street"))

    venue = list_timeslots()[0].venue
    assert (venue.name, venue.status, venue.is_imported) == ("The Cage", "approved", True)


def test_event_attaches_to_the_nearest_venue(feed, create_venue, import_events, list_timeslots):
    create_venue(lat=VENUE_LAT)
    nearest_venue = create_venue(lat=VENUE_LAT + 130 / METERS_PER_DEGREE)

    import_events(feed, build_event(4, meters_north=100))

    assert list_timeslots()[0].venue_id == nearest_venue.id


def test_event_never_attaches_to_a_pending_venue(feed, create_venue, import_events, list_timeslots):
    pending_venue = create_venue(lat=VENUE_LAT, status=VenueStatus.PENDING)

    import_events(feed, build_event(4))

    assert list_timeslots()[0].venue_id != pending_venue.id


def test_events_at_one_new_place_share_a_venue(feed, import_events):
    import_events(feed, build_event(4), build_event(5, meters_north=20))

    assert count_venues() == 1


def test_import_after_a_merge_does_not_bring_the_duplicate_back(
    feed, create_venue, import_events, list_timeslots, merge_venues
):
    survivor = create_venue(lat=VENUE_LAT)
    import_events(feed, build_event(4, meters_north=400))
    merge_venues(list_timeslots()[0].venue, survivor)

    import_events(feed, build_event(4, meters_north=400), build_event(5, meters_north=400))

    assert [each.venue_id for each in list_timeslots()] == [survivor.id, survivor.id]
    assert count_venues() == 2


def test_rejected_venue_is_not_created_again(feed, create_venue, import_events):
    create_venue(lat=VENUE_LAT, status=VenueStatus.REJECTED, is_imported=True)

    run = import_events(feed, build_event(4))

    assert [each.reason for each in run.skipped] == ["venue_rejected"]
    assert count_venues() == 1


def test_event_cancelled_at_its_source_is_cancelled(feed, import_events, list_timeslots):
    import_events(feed, build_event(4))

    run = import_events(feed, build_event(4, STATUS="CANCELLED"))

    assert run.cancelled_count == 1
    assert list_timeslots()[0].cancellation_reason == "source"


def test_missing_event_is_cancelled_only_before_the_last_listed_one(
    feed, import_events, list_timeslots
):
    import_events(feed, build_event(4), build_event(5), build_event(6))

    import_events(feed, build_event(5))

    assert [each.cancelled_at is not None for each in list_timeslots()] == [True, False, False]


def test_empty_calendar_cancels_nothing(feed, import_events):
    import_events(feed, build_event(4))

    assert import_events(feed).cancelled_count == 0


def test_event_that_became_unreadable_is_not_cancelled(feed, import_events):
    import_events(feed, build_event(4), build_event(5))

    run = import_events(feed, build_event(4, DTSTART="soon"), build_event(5))

    assert run.cancelled_count == 0


def test_event_that_is_listed_again_is_restored(feed, import_events, list_timeslots):
    import_events(feed, build_event(4), build_event(5))
    import_events(feed, build_event(5))

    import_events(feed, build_event(4), build_event(5))

    assert [each.cancelled_at for each in list_timeslots()] == [None, None]


def test_failed_fetch_leaves_the_last_data(feed, import_events, list_timeslots):
    import_events(feed, build_event(4))

    run = import_events(feed, content="<html>Down for maintenance</html>")

    assert run.error_code == "not_a_calendar"
    assert [each.cancelled_at for each in list_timeslots()] == [None]


def test_feeds_with_equal_uids_do_not_share_rows(feed, create_feed, import_events, list_timeslots):
    import_events(feed, build_event(4))

    import_events(create_feed(url="https://feeds.example/other.ics"), build_event(4))

    assert len(list_timeslots()) == 2
