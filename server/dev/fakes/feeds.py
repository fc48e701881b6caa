"""A feed source on the reserved host feeds.example. No request leaves the process."""

from datetime import datetime, timedelta
from urllib.parse import urlsplit
from zoneinfo import ZoneInfo

from redis import Redis

from floodlit.adapters.feeds import FeedError, FeedErrorCode
from floodlit.core.clock import get_current_time
from floodlit.core.settings import Settings

FAKE_FEED_ORIGIN = "https://feeds.example"
RETENTION_SECONDS = 24 * 60 * 60


def build_calendar(*events: dict[str, str]) -> str:
    """Return an iCalendar document. Each event maps property names to their raw values."""
    lines = ["BEGIN:VCALENDAR", "VERSION:2.0", "PRODID:-//Floodlit//Fake feed//EN"]
    for event in events:
        lines += ["BEGIN:VEVENT", *(f"{name}:{value}" for name, value in event.items())]
        lines += ["END:VEVENT"]
    return "\r\n".join([*lines, "END:VCALENDAR", ""])


def format_next_weekday(iso_weekday: int, local_time: str) -> str:
    today = get_current_time().astimezone(ZoneInfo("Europe/London"))
    day: datetime = today + timedelta(days=(iso_weekday - today.isoweekday()) % 7)
    return f"{day:%Y%m%d}T{local_time}"


def build_kickabout_feed() -> str:
    """Return a feed with coordinates, as Mobilizon publishes, and one event to skip."""
    return build_calendar(
        {
            "UID": "sunday-kickabout",
            "SUMMARY": "Sunday morning kickabout",
            "DESCRIPTION": r"**All levels welcome.**\n\nBring a dark and a light shirt.",
            "DTSTART;TZID=Europe/London": format_next_weekday(7, "103000"),
            "DURATION": "PT2H",
            "RRULE": "FREQ=WEEKLY",
            "GEO": "51.5367;-0.0393",
            "LOCATION": "Victoria Park",
            "URL": f"{FAKE_FEED_ORIGIN}/east-london-kickabout/sunday",
        },
        {
            "UID": "thursday-sevens",
            "SUMMARY": "Women’s 7-a-side",
            "DESCRIPTION": "<p>Friendly and coached for the first 20 minutes.</p>",
            "DTSTART;TZID=Europe/London": format_next_weekday(4, "190000"),
            "RRULE": "FREQ=WEEKLY",
            "GEO": "51.5476;-0.0341",
            "LOCATION": r"Lee Conservancy pitch\, Lee Conservancy Road",
        },
        {
            "UID": "social",
            "SUMMARY": "End of season social",
            "DTSTART": format_next_weekday(5, "235900"),
        },
    )


def build_lunchtime_feed() -> str:
    """Return a feed without locations, as Meetup publishes."""
    return build_calendar(
        {
            "UID": "lunchtime",
            "SUMMARY": "Lunchtime 5-a-side",
            "STATUS": "TENTATIVE",
            "DTSTART;TZID=GMT Standard Time": format_next_weekday(3, "123000"),
            "DURATION": "PT45M",
            "RRULE": "FREQ=WEEKLY;COUNT=10",
        }
    )


SAMPLE_FEEDS = {
    "/east-london-kickabout.ics": build_kickabout_feed,
    "/shoreditch-lunchtime.ics": build_lunchtime_feed,
}


class FakeFeedClient:
    """Serves the sample feeds, and any content that was published under a URL."""

    def __init__(self, settings: Settings) -> None:
        self.redis = Redis.from_url(settings.redis_url)
        self.key_prefix = f"{settings.redis_key_prefix}:feeds:"

    def publish(self, url: str, content: str) -> None:
        self.redis.set(self.key_prefix + url, content, ex=RETENTION_SECONDS)

    def fetch(self, url: str) -> bytes:
        if content := self.redis.get(self.key_prefix + url):
            return content if isinstance(content, bytes) else content.encode()
        if not url.startswith(f"{FAKE_FEED_ORIGIN}/"):
            raise FeedError(FeedErrorCode.UNREACHABLE, f"the fake serves only {FAKE_FEED_ORIGIN}")
        path = urlsplit(url).path
        if path in SAMPLE_FEEDS:
            return SAMPLE_FEEDS[path]().encode()
        code = FeedErrorCode.REFUSED if path.startswith("/private") else FeedErrorCode.NOT_FOUND
        raise FeedError(code, f"the fake has no feed at path={path}")
