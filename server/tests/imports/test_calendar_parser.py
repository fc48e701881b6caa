from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from dev.fakes.feeds import build_calendar
from floodlit.adapters.feeds import FeedError
from floodlit.imports.calendar_parser import MAX_EVENT_COUNT, MAX_OCCURRENCE_COUNT, parse_calendar

NOW = datetime(2030, 6, 1, 12, tzinfo=UTC)
START = {"DTSTART": "20300604T180000Z"}


def parse_content(content):
    return parse_calendar(content.encode(), ZoneInfo("America/Sao_Paulo"), NOW)


def parse_events(*events):
    return parse_content(build_calendar(*({"UID": "a", "SUMMARY": "Game"} | e for e in events)))


def parse_event(properties):
    (event,) = parse_events(properties).events
    return event


@pytest.mark.parametrize("geo", ["51.533;-0.067", r"51.533\;-0.067", "51.533,-0.067"])
def test_reads_each_spelling_of_coordinates(geo):
    assert parse_event(START | {"GEO": geo}).coordinates == (51.533, -0.067)


@pytest.mark.parametrize("geo", [None, "0;0", "51.53;-0.07", "95.123;0.123", "nan;nan", "north"])
def test_unusable_coordinates_are_none(geo):
    assert parse_event(START | ({"GEO": geo} if geo else {})).coordinates is None


@pytest.mark.parametrize(
    ("name", "value", "expected_hour"),
    [
        ("DTSTART;TZID=Europe/London", "20300604T190000", 18),
        ("DTSTART;TZID=W. Europe Standard Time", "20300604T190000", 17),
        ("DTSTART", "20300604T190000Z", 19),
        ("DTSTART", "20300604T190000", 22),
    ],
    ids=["IANA zone", "Windows zone", "UTC", "floating time in the feed's zone"],
)
def test_reads_each_form_of_start_time(name, value, expected_hour):
    assert parse_event({name: value}).starts_at == datetime(2030, 6, 4, expected_hour, tzinfo=UTC)


@pytest.mark.parametrize(
    ("properties", "expected_reason"),
    [
        ({"DTSTART;VALUE=DATE": "20300604"}, "all_day"),
        (START | {"DTEND": "20300606T180000Z"}, "too_long"),
        ({"DTSTART;TZID=Nowhere": "20300604T190000"}, "unknown_time_zone"),
        (START | {"RRULE": "FREQ=SECONDLY"}, "too_frequent"),
        (START | {"RRULE": "FREQ=DAILY;BYMINUTE=0,1,2"}, "too_frequent"),
        (START | {"DTEND": "20300604T170000Z"}, "unreadable"),
        (START | {"DURATION": "-PT1H"}, "unreadable"),
        ({"DTSTART": "tomorrow"}, "unreadable"),
        ({}, "unreadable"),
    ],
)
def test_unusable_event_is_skipped_and_the_next_is_read(properties, expected_reason):
    parsed = parse_events(properties, START | {"UID": "b"})

    assert [(skip.uid, skip.reason) for skip in parsed.skips] == [("a", expected_reason)]
    assert [event.uid for event in parsed.events] == ["b"]


@pytest.mark.parametrize(
    ("properties", "expected_minutes"),
    [({}, 90), ({"DURATION": "PT45M"}, 45), ({"DTEND": "20300604T200000Z"}, 120)],
)
def test_duration_defaults_to_90_minutes(properties, expected_minutes):
    event = parse_event(START | properties)

    assert event.ends_at - event.starts_at == timedelta(minutes=expected_minutes)


def test_past_events_are_ignored():
    parsed = parse_events({"DTSTART": "20300501T180000Z"}, {"UID": "b", "DTSTART": "20300501"})

    assert (parsed.events, parsed.skips) == ([], [])


def test_recurrence_expands_60_days_ahead():
    events = parse_events({"DTSTART": "20300101T180000Z", "RRULE": "FREQ=DAILY"}).events

    assert len({event.key for event in events}) == 60
    assert events[-1].starts_at == datetime(2030, 7, 30, 18, tzinfo=UTC)


def test_recurrence_is_capped():
    events = parse_events(START | {"RRULE": "FREQ=DAILY;BYHOUR=9,12,15,18"}).events

    assert len({event.key for event in events}) == MAX_OCCURRENCE_COUNT


def test_excluded_date_is_left_out():
    series = START | {"RRULE": "FREQ=WEEKLY;COUNT=3", "EXDATE": "20300611T180000Z"}

    assert [event.starts_at.day for event in parse_events(series).events] == [4, 18]


def test_moved_occurrence_keeps_its_key():
    series = START | {"RRULE": "FREQ=WEEKLY;COUNT=2"}
    override = {"RECURRENCE-ID": "20300611T180000Z", "DTSTART": "20300612T200000Z"}

    moved_event = parse_events(series, override).events[1]

    assert moved_event.starts_at == datetime(2030, 6, 12, 20, tzinfo=UTC)
    assert moved_event.key == parse_events(series).events[1].key


def test_events_beyond_the_limit_are_reported():
    daily_series = {"DTSTART": "20300101T180000Z", "RRULE": "FREQ=DAILY"}
    series_count = MAX_EVENT_COUNT // 60 + 2

    parsed = parse_events(*(daily_series | {"UID": str(index)} for index in range(series_count)))

    assert [skip.reason for skip in parsed.skips] == ["over_limit"]


def test_events_without_a_uid_stay_separate():
    content = build_calendar(START, {"DTSTART": "20300605T180000Z"})

    assert len({event.key for event in parse_content(content).events}) == 2


@pytest.mark.parametrize(("status", "expected"), [("CANCELLED", True), ("TENTATIVE", False)])
def test_only_cancelled_status_cancels(status, expected):
    assert parse_event(START | {"STATUS": status}).is_cancelled is expected


@pytest.mark.parametrize(
    "description",
    [
        r"# Bring **boots**\n\n[Tea & cake](https://example.com)",
        "<p>Bring <b>boots</b></p><script>alert(1)</script><div>Tea &amp; cake</div>",
        r"Bring boots\nTea & cake",
    ],
    ids=["Markdown", "HTML", "plain"],
)
def test_description_becomes_plain_text(description):
    assert parse_event(START | {"DESCRIPTION": description}).notes == "Bring boots\nTea & cake"


def test_title_and_description_are_cut_to_their_limits():
    event = parse_event(START | {"SUMMARY": "x" * 100, "DESCRIPTION": "y" * 1000})

    assert (len(event.title), len(event.notes)) == (60, 500)


@pytest.mark.parametrize("url", ["javascript:alert(1)", "file:///notes.txt", "/events/1"])
def test_only_web_links_are_kept(url):
    assert parse_event(START | {"URL": url}).url is None


@pytest.mark.parametrize(
    "content",
    ["<html><body>Service unavailable</body></html>", "", build_calendar(START)[:-20]],
    ids=["error page", "empty", "truncated"],
)
def test_incomplete_calendar_is_a_failed_fetch(content):
    with pytest.raises(FeedError) as error:
        parse_content(content)

    assert error.value.code == "not_a_calendar"


def test_feeds_may_define_the_same_zone_name_differently():
    """Outlook gives this name to any zone that it has no other name for."""
    content = build_calendar({"UID": "a", "DTSTART;TZID=Customized Time Zone": "20300604T190000"})

    def parse_start_hour(offset):
        zone_lines = [
            *("BEGIN:VTIMEZONE", "TZID:Customized Time Zone", "BEGIN:STANDARD"),
            *("DTSTART:16010101T000000", f"TZOFFSETFROM:{offset}", f"TZOFFSETTO:{offset}"),
            *("END:STANDARD", "END:VTIMEZONE", "BEGIN:VEVENT"),
        ]
        (event,) = parse_content(content.replace("BEGIN:VEVENT", "\r\n".join(zone_lines))).events
        return event.starts_at.hour

    assert [parse_start_hour(offset) for offset in ("+0100", "-0300")] == [18, 22]
