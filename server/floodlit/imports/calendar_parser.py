"""Reads the upcoming events of an iCalendar document."""

from collections import Counter, defaultdict
from dataclasses import dataclass, field
from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

import recurring_ical_events
from icalendar import Calendar, Component, vGeo
from icalendar.timezone import tzp

from floodlit.adapters.feeds import FeedError, FeedErrorCode
from floodlit.imports.schemas import EventSkipReason
from floodlit.imports.text import clean_line, convert_to_plain_text, truncate_text
from floodlit.imports.urls import parse_web_url
from floodlit.organizing.schemas import MAX_NOTES_LENGTH, MAX_TITLE_LENGTH
from floodlit.organizing.validation import MAX_DURATION

DEFAULT_DURATION = timedelta(minutes=90)
RECURRENCE_WINDOW = timedelta(days=60)
SINGLE_EVENT_WINDOW = timedelta(days=365)
MAX_OCCURRENCE_COUNT = 120
MAX_EVENT_COUNT = 2000
MAX_MARKUP_LENGTH = 10_000
SUPPORTED_FREQUENCIES = {"DAILY", "WEEKLY", "MONTHLY", "YEARLY"}


@dataclass(frozen=True)
class CalendarEvent:
    uid: str
    # Unique in the feed, and stable when the event is edited.
    key: str
    title: str | None
    notes: str | None
    url: str | None
    starts_at: datetime
    ends_at: datetime
    coordinates: tuple[float, float] | None
    location_name: str
    is_cancelled: bool


@dataclass(frozen=True)
class EventSkip:
    uid: str
    title: str | None
    reason: EventSkipReason


@dataclass
class ParsedCalendar:
    events: list[CalendarEvent] = field(default_factory=list)
    skips: list[EventSkip] = field(default_factory=list)


class UnusableEventError(Exception):
    def __init__(self, reason: EventSkipReason) -> None:
        self.reason = reason


def get_key_uid(key: str) -> str:
    return key.rpartition("#")[0]


def parse_calendar(content: bytes, time_zone: ZoneInfo, now: datetime) -> ParsedCalendar:
    """Return the events that start after `now`, earliest first. Floating times use `time_zone`."""
    components_by_uid = defaultdict(list)
    for component in _read_event_components(content):
        components_by_uid[_get_uid(component)].append(component)

    parsed = ParsedCalendar()
    for uid, components in components_by_uid.items():
        title = _get_title(components[0])
        if len(parsed.events) >= MAX_EVENT_COUNT:
            parsed.skips.append(EventSkip(uid, title, EventSkipReason.OVER_LIMIT))
            continue
        try:
            _add_series(parsed, uid, components, time_zone, now)
        except UnusableEventError as error:
            parsed.skips.append(EventSkip(uid, title, error.reason))
        except (ValueError, LookupError, TypeError, AttributeError, OverflowError):
            # The libraries raise each of these for a malformed property.
            parsed.skips.append(EventSkip(uid, title, EventSkipReason.UNREADABLE))
    parsed.events.sort(key=lambda event: event.starts_at)
    return parsed


def _read_event_components(content: bytes) -> list[Component]:
    # This clears the library's cache of custom zones, whose names are unique only in one feed.
    tzp.use_default()
    try:
        calendar = Calendar.from_ical(content)
    except ValueError as error:
        raise FeedError(FeedErrorCode.NOT_A_CALENDAR, "body is not valid iCalendar") from error
    if not isinstance(calendar, Calendar):
        raise FeedError(FeedErrorCode.NOT_A_CALENDAR, "body has no VCALENDAR")
    return list(calendar.walk("VEVENT"))


def _add_series(
    parsed: ParsedCalendar, uid: str, components: list[Component], zone: ZoneInfo, now: datetime
) -> None:
    """Add the occurrences of the components that share `uid`."""
    for component in components:
        _validate_component(component, zone)
    is_recurring = any(
        name in component
        for component in components
        for name in ("RRULE", "RDATE", "RECURRENCE-ID")
    )
    window_end = now + (RECURRENCE_WINDOW if is_recurring else SINGLE_EVENT_WINDOW)
    series = Calendar()
    series.subcomponents = components
    occurrences = recurring_ical_events.of(series).between(
        now.astimezone(zone), window_end.astimezone(zone)
    )
    occurrences.sort(key=lambda each: _to_instant(_get_time(each, "RECURRENCE-ID"), zone))

    # An occurrence is keyed by its original date, so it keeps its row when the series changes time.
    counts_by_date: Counter[date] = Counter()
    for occurrence in occurrences[:MAX_OCCURRENCE_COUNT]:
        original_date = (
            _to_instant(_get_time(occurrence, "RECURRENCE-ID"), zone).astimezone(zone).date()
        )
        counts_by_date[original_date] += 1
        suffix = f"{original_date}/{counts_by_date[original_date]}" if is_recurring else ""
        try:
            event = _build_event(occurrence, uid, f"{uid}#{suffix}", zone)
        except UnusableEventError as error:
            parsed.skips.append(EventSkip(uid, _get_title(occurrence), error.reason))
            continue
        if event.starts_at > now:
            parsed.events.append(event)


def _validate_component(component: Component, zone: ZoneInfo) -> None:
    start = _get_time(component, "DTSTART")
    is_floating = isinstance(start, datetime) and start.tzinfo is None
    if is_floating and "TZID" in component.get("DTSTART").params:
        raise UnusableEventError(EventSkipReason.UNKNOWN_TIME_ZONE)
    # The expansion would swap the two, which moves the start.
    end = _get_time(component, "DTEND") if "DTEND" in component else start
    is_duration_negative = "DURATION" in component and component.get("DURATION").dt < timedelta(0)
    if is_duration_negative or _to_instant(end, zone) < _to_instant(start, zone):
        raise UnusableEventError(EventSkipReason.UNREADABLE)
    rules = component.get("RRULE", [])
    for rule in rules if isinstance(rules, list) else [rules]:
        has_several_per_hour = any(len(rule.get(part, ())) > 1 for part in ("BYMINUTE", "BYSECOND"))
        if rule["FREQ"][0].upper() not in SUPPORTED_FREQUENCIES or has_several_per_hour:
            raise UnusableEventError(EventSkipReason.TOO_FREQUENT)


def _get_time(component: Component, name: str) -> date:
    value: date = component.get(name).dt
    return value


def _to_instant(value: date, zone: ZoneInfo) -> datetime:
    if not isinstance(value, datetime):
        value = datetime(value.year, value.month, value.day, tzinfo=zone)
    return value.replace(tzinfo=value.tzinfo or zone).astimezone(UTC)


def _build_event(occurrence: Component, uid: str, key: str, zone: ZoneInfo) -> CalendarEvent:
    if not isinstance(_get_time(occurrence, "DTSTART"), datetime):
        raise UnusableEventError(EventSkipReason.ALL_DAY)
    starts_at = _to_instant(_get_time(occurrence, "DTSTART"), zone)
    duration = _to_instant(_get_time(occurrence, "DTEND"), zone) - starts_at
    if duration > MAX_DURATION:
        raise UnusableEventError(EventSkipReason.TOO_LONG)
    notes = convert_to_plain_text(_get_text(occurrence, "DESCRIPTION")[:MAX_MARKUP_LENGTH])
    return CalendarEvent(
        uid=uid,
        key=key,
        title=_get_title(occurrence),
        notes=truncate_text(notes, MAX_NOTES_LENGTH) or None,
        url=parse_web_url(_get_text(occurrence, "URL")),
        starts_at=starts_at,
        ends_at=starts_at + (duration if duration > timedelta(0) else DEFAULT_DURATION),
        coordinates=_get_coordinates(occurrence),
        location_name=_get_text(occurrence, "LOCATION").partition(",")[0],
        is_cancelled=_get_text(occurrence, "STATUS").upper() == "CANCELLED",
    )


def _get_text(component: Component, name: str) -> str:
    value = component.get(name, "")
    return str(value[0] if isinstance(value, list) else value).strip()


def _get_title(component: Component) -> str | None:
    return truncate_text(clean_line(_get_text(component, "SUMMARY")), MAX_TITLE_LENGTH) or None


def _get_uid(component: Component) -> str:
    uid = _get_text(component, "UID")
    return clean_line(uid or _get_text(component, "DTSTART") + _get_text(component, "SUMMARY"))


def _get_coordinates(component: Component) -> tuple[float, float] | None:
    geo = component.get("GEO")
    try:
        # The library leaves "lat,lng" as text.
        parts = (geo.latitude, geo.longitude) if isinstance(geo, vGeo) else str(geo).split(",")
        lat, lng = map(float, parts)
    except ValueError:
        return None
    # Two decimals place an event only to about a kilometre. This also excludes 0;0.
    is_precise = (round(lat, 2), round(lng, 2)) != (lat, lng)
    return (lat, lng) if is_precise and abs(lat) <= 90 and abs(lng) <= 180 else None
