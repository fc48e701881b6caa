"""A moderator's changes to feeds. The caller commits."""

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError

from floodlit.accounts.models import User
from floodlit.bookings.workflows import cancel_timeslots
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.errors import InvalidFieldError
from floodlit.imports.event_sync import lock_feed_timeslots
from floodlit.imports.models import Feed
from floodlit.imports.schemas import FeedSettings
from floodlit.imports.tasks import request_run
from floodlit.timeslots.models import CancellationReason
from floodlit.venues.queries import get_live_venue


def save_feed(feed: Feed, settings: FeedSettings, moderator: User) -> None:
    """Create or edit the feed and, unless it is paused, import it with the new settings."""
    venue_id = settings.default_venue_id
    feed.default_venue = get_live_venue(venue_id, moderator) if venue_id else None
    feed.name = settings.name
    feed.url = settings.url
    feed.page_url = settings.page_url
    feed.time_zone = settings.time_zone
    db.session.add(feed)
    try:
        db.session.flush()
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        raise InvalidFieldError("url", "feed_url_taken", "another feed has this url") from None
    if feed.is_running or not feed.is_paused:
        request_run(feed)


def pause_feed(feed: Feed) -> None:
    """Stop scheduled runs. The feed's timeslots stay."""
    feed.is_paused = True


def resume_feed(feed: Feed) -> None:
    feed.is_paused = False
    ensure_run_requested(feed)


def ensure_run_requested(feed: Feed) -> None:
    if not feed.is_running:
        request_run(feed)


def delete_feed(feed: Feed) -> None:
    """Delete the feed and cancel its upcoming timeslots. The venues that it created stay."""
    cancel_timeslots(lock_feed_timeslots(feed, get_current_time()), CancellationReason.SOURCE)
    db.session.delete(feed)
