"""One run of a feed: fetch, parse, store and record the result. The caller commits."""

import logging
from uuid import UUID
from zoneinfo import ZoneInfo

from floodlit.adapters import get_adapters
from floodlit.adapters.feeds import FeedError, FeedErrorCode
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.locks import lock_workflows
from floodlit.imports.calendar_parser import ParsedCalendar, parse_calendar
from floodlit.imports.event_sync import sync_events
from floodlit.imports.locks import lock_venue_creation, try_lock_feed_run
from floodlit.imports.models import Feed
from floodlit.imports.schemas import FeedRun

logger = logging.getLogger(__name__)


def run_feed(feed_id: UUID) -> None:
    """Serve the feed's pending run request, unless another run of it is in progress."""
    feed = db.session.get(Feed, feed_id) if try_lock_feed_run(feed_id) else None
    if feed is None or feed.run_requested_at is None:
        return
    requested_at = feed.run_requested_at
    result = _fetch_calendar(feed)

    lock_venue_creation()
    lock_workflows()
    # The row was not locked during the fetch. An edit since then has requested another run.
    feed = db.session.get(Feed, feed_id, with_for_update=True, populate_existing=True)
    if feed is None or feed.run_requested_at != requested_at:
        return
    now = get_current_time()
    if isinstance(result, ParsedCalendar):
        run = sync_events(feed, result, now)
    else:
        run = FeedRun(finished_at=now, error_code=result)
    _record_run(feed, run)


def record_failed_run(feed_id: UUID) -> None:
    """End the pending request after an unexpected error, so that it is not retried without end."""
    if feed := db.session.get(Feed, feed_id):
        _record_run(
            feed, FeedRun(finished_at=get_current_time(), error_code=FeedErrorCode.INTERNAL)
        )


def _fetch_calendar(feed: Feed) -> ParsedCalendar | FeedErrorCode:
    feed_client = get_adapters().feed_client
    if feed_client is None:
        raise RuntimeError("adapters.feed_client is None")
    try:
        content = feed_client.fetch(feed.url)
        return parse_calendar(content, ZoneInfo(feed.time_zone), get_current_time())
    except FeedError as error:
        logger.warning("feed_id=%s failed with code=%s: %s", feed.id, error.code, error)
        return error.code


def _record_run(feed: Feed, run: FeedRun) -> None:
    feed.last_run = run.model_dump(mode="json")
    feed.run_requested_at = None
