import pytest

from floodlit.venues.models import VenueStatus

FEEDS_URL = "/api/v1/moderation/feeds"
FEED_SETTINGS = {
    "name": "Hackney Kickabout",
    "url": "https://feeds.example/hackney.ics",
    "pageUrl": "https://feeds.example/hackney",
    "timeZone": "Europe/London",
}
EVENT = {"UID": "a", "DTSTART": "20300604T180000Z", "GEO": "51.533;-0.067"}


def test_new_feed_is_listed_with_a_run_requested(moderator_client):
    moderator_client.post(FEEDS_URL, json=FEED_SETTINGS)

    (feed,) = moderator_client.get(FEEDS_URL).json["items"]
    assert (feed["name"], feed["isRunning"], feed["lastRun"]) == ("Hackney Kickabout", True, None)


@pytest.mark.parametrize(
    "url", ["webcal://feeds.example/a.ics", " feeds.example/a.ics ", "HTTPS://Feeds.Example/a.ics"]
)
def test_pasted_address_is_normalized(moderator_client, url):
    response = moderator_client.post(FEEDS_URL, json=FEED_SETTINGS | {"url": url})

    assert response.json["url"] == "https://feeds.example/a.ics"


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("url", "ftp://feeds.example/a.ics", "invalid_web_address"),
        ("url", "our sunday group", "invalid_web_address"),
        ("pageUrl", "javascript:alert(1)", "invalid_web_address"),
        ("timeZone", "London", "unknown_time_zone"),
    ],
)
def test_invalid_setting_names_its_field(moderator_client, field, value, expected_code):
    response = moderator_client.post(FEEDS_URL, json=FEED_SETTINGS | {field: value})

    assert response.json["fieldErrors"][field]["code"] == expected_code


def test_two_feeds_cannot_share_a_url(moderator_client, create_feed):
    create_feed(url=FEED_SETTINGS["url"])

    assert moderator_client.post(FEEDS_URL, json=FEED_SETTINGS).json["code"] == "feed_url_taken"


def test_default_venue_must_be_live(moderator_client, create_venue):
    venue = create_venue(status=VenueStatus.PENDING)

    response = moderator_client.post(
        FEEDS_URL, json=FEED_SETTINGS | {"defaultVenueId": str(venue.id)}
    )

    assert response.json["code"] == "venue_not_live"


def test_edit_sets_the_default_venue(moderator_client, create_feed, create_venue):
    settings = FEED_SETTINGS | {"defaultVenueId": str(create_venue(name="The Cage").id)}

    response = moderator_client.put(f"{FEEDS_URL}/{create_feed().id}", json=settings)

    assert response.json["defaultVenue"]["name"] == "The Cage"


def test_pause_marks_the_feed(moderator_client, create_feed):
    assert moderator_client.post(f"{FEEDS_URL}/{create_feed().id}/pause").json["isPaused"]


def test_resume_requests_a_run(moderator_client, create_feed):
    feed = moderator_client.post(f"{FEEDS_URL}/{create_feed(is_paused=True).id}/resume").json

    assert (feed["isPaused"], feed["isRunning"]) == (False, True)


def test_paused_feed_can_be_run_once(moderator_client, create_feed):
    feed = moderator_client.post(f"{FEEDS_URL}/{create_feed(is_paused=True).id}/run").json

    assert (feed["isPaused"], feed["isRunning"]) == (True, True)


def test_removing_a_feed_cancels_its_upcoming_events(
    create_feed, import_events, list_timeslots, moderator_client
):
    import_events(feed := create_feed(), EVENT)

    moderator_client.delete(f"{FEEDS_URL}/{feed.id}")

    assert [each.cancellation_reason for each in list_timeslots()] == ["source"]


@pytest.mark.parametrize(("method", "path"), [("put", "attendance"), ("post", "checkout")])
def test_imported_event_cannot_be_booked(
    create_feed, import_events, list_timeslots, create_client, create_user, method, path
):
    import_events(create_feed(), EVENT)
    url = f"/api/v1/timeslots/{list_timeslots()[0].id}/{path}"

    response = create_client(create_user()).open(url, method=method)

    assert (response.status_code, response.json["code"]) == (409, "timeslot_imported")
