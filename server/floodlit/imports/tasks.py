from datetime import timedelta
from uuid import UUID

from celery import shared_task
from celery.schedules import crontab
from sqlalchemy import select

from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.jobs import enqueue_after_commit, periodic_task
from floodlit.imports.feed_runs import record_failed_run, run_feed
from floodlit.imports.models import Feed

RUN_TIMEOUT_SECONDS = 300
RETRY_DELAY = timedelta(minutes=2)


@shared_task(soft_time_limit=RUN_TIMEOUT_SECONDS)
def import_feed(feed_id: str) -> None:
    try:
        run_feed(UUID(feed_id))
        db.session.commit()
    except Exception:
        db.session.rollback()
        record_failed_run(UUID(feed_id))
        db.session.commit()
        raise


def request_run(feed: Feed) -> None:
    """Have the worker import the feed. The caller commits."""
    feed.run_requested_at = get_current_time()
    enqueue_after_commit(import_feed, str(feed.id))


@periodic_task(crontab(minute="0", hour="*/6"))
def request_scheduled_runs() -> None:
    query = select(Feed).where(~Feed.is_paused, Feed.run_requested_at.is_(None))
    for feed in db.session.scalars(query).all():
        request_run(feed)
    db.session.commit()


@periodic_task(RETRY_DELAY)
def enqueue_dropped_runs() -> None:
    query = select(Feed.id).where(Feed.run_requested_at < get_current_time() - RETRY_DELAY)
    for feed_id in db.session.scalars(query).all():
        enqueue_after_commit(import_feed, str(feed_id))
    db.session.commit()
