from datetime import UTC, datetime
from uuid import uuid4

import pytest
from bs4 import BeautifulSoup

from floodlit.timeslots.models import TimeslotSource
from floodlit.venues.models import VenueStatus

pytestmark = pytest.mark.time_machine(datetime(2027, 6, 1, 12, tzinfo=UTC))


@pytest.fixture
def get_page(anonymous_client):
    def get(path, language="en-GB"):
        response = anonymous_client.get(path, headers={"Accept-Language": language})
        return BeautifulSoup(response.text, "html.parser")

    return get


def get_preview_tag(page, name):
    return page.find("meta", property=f"og:{name}")["content"]


def test_game_preview_has_local_time_venue_spots_and_price(
    create_timeslot, create_attendance, get_page
):
    timeslot = create_timeslot(starts_at=datetime(2027, 6, 4, 18, tzinfo=UTC), price_minor=650)
    create_attendance(timeslot)

    description = get_preview_tag(get_page(f"/games/{timeslot.id}"), "description")

    assert description.split(" · ") == [
        "Fri 4 Jun, 19:00 (local time)",
        "Haggerston Park, London",
        "9 spots left",
        "£6.50",
    ]


def test_game_page_names_no_player(create_timeslot, create_attendance, get_page):
    timeslot = create_timeslot()
    attendance = create_attendance(timeslot)

    html = str(get_page(f"/games/{timeslot.id}"))

    assert attendance.user.display_name not in html
    assert timeslot.organizer.display_name not in html


def test_title_with_markup_and_line_break_stays_text(create_timeslot, get_page):
    title = '"><script>alert(1)</script>\n<b>5s</b> & {{ 7*7 }}'

    page = get_page(f"/games/{create_timeslot(title=title).id}")

    assert (page.h1.text, get_preview_tag(page, "title")) == (title, title)
    assert page.select("script, b") == []


def test_game_page_opens_app(create_timeslot, get_page):
    timeslot = create_timeslot()

    link = get_page(f"/games/{timeslot.id}").select_one("a.action")

    assert link["href"] == f"floodlit://games/{timeslot.id}"


def test_preview_image_is_served(create_timeslot, get_page, anonymous_client):
    image_url = get_preview_tag(get_page(f"/games/{create_timeslot().id}"), "image")

    with anonymous_client.get(image_url) as response:
        assert response.mimetype == "image/png"


def test_spanish_page_shows_no_numeric_offset(create_timeslot, get_page):
    timeslot = create_timeslot(starts_at=datetime(2028, 1, 4, 19, tzinfo=UTC))

    assert get_page(f"/games/{timeslot.id}", "es").dd.text == "Mar, 4 ene, 19:00 (hora local)"


@pytest.mark.parametrize(
    ("columns", "expected_text"),
    [
        ({"cancelled_at": datetime(2027, 6, 1, tzinfo=UTC)}, "Cancelled"),
        ({"starts_at": datetime(2027, 6, 1, 11, 30, tzinfo=UTC)}, "Already started"),
        ({"starts_at": datetime(2027, 5, 1, tzinfo=UTC)}, "Finished"),
    ],
)
def test_closed_game_shows_its_status_instead_of_spots(
    create_timeslot, get_page, columns, expected_text
):
    page = get_page(f"/games/{create_timeslot(**columns).id}")

    assert [each.text for each in page.select("dt, dd")][4:6] == ["Status", expected_text]


def test_imported_game_has_no_spots_or_price(create_timeslot, get_page):
    page = get_page(f"/games/{create_timeslot(source=TimeslotSource.IMPORTED).id}")

    assert [term.text for term in page.select("dt")] == ["When", "Where"]


def test_link_only_game_is_not_indexed(create_timeslot, get_page):
    page = get_page(f"/games/{create_timeslot(is_link_only=True).id}")

    assert page.find("meta", attrs={"name": "robots"})["content"] == "noindex"


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        ("pt-BR,en;q=0.5", "pt"),
        ("ES-419", "es"),
        ("de", "en"),
        ("de-DE,es;q=0.8,en;q=0.5", "es"),
        ("*", "en"),
        ("en-../x", "en"),
    ],
)
def test_page_follows_browser_language(create_timeslot, get_page, header, expected):
    assert get_page(f"/games/{create_timeslot().id}", header).html["lang"] == expected


def test_venue_page_lists_only_listed_games(create_timeslot, get_page):
    venue = create_timeslot(title="Open game").venue
    create_timeslot(venue=venue, title="Private game", is_link_only=True)

    assert [link.text for link in get_page(f"/venues/{venue.id}").select("dd a")] == ["Open game"]


def test_pending_venue_has_no_page(create_venue, anonymous_client):
    venue = create_venue(status=VenueStatus.PENDING)

    assert anonymous_client.get(f"/venues/{venue.id}").status_code == 404


@pytest.mark.parametrize("timeslot_id", [str(uuid4()), "malformed"], ids=["unknown", "malformed"])
def test_unknown_game_gets_html_not_found(anonymous_client, timeslot_id):
    response = anonymous_client.get(f"/games/{timeslot_id}")

    assert (response.status_code, response.mimetype) == (404, "text/html")


def test_imported_venue_page_has_its_credit(create_venue, get_page):
    venue = create_venue(credit="© OpenStreetMap contributors")

    assert "© OpenStreetMap contributors" in get_page(f"/venues/{venue.id}").main.text
