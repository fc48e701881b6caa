"""PostgreSQL advisory locks. Each lasts until its transaction ends, also if the process dies."""

from uuid import UUID

from sqlalchemy import func, select

from floodlit.core.database import db


def try_lock_feed_run(feed_id: UUID) -> bool:
    """Return False if another run of the feed is in progress."""
    key = func.hashtextextended(f"imports:feed:{feed_id}", 0)
    return bool(db.session.scalar(select(func.pg_try_advisory_xact_lock(key))))


def lock_venue_creation() -> None:
    """Wait for other imports, which could otherwise create the same venue at once."""
    key = func.hashtextextended("imports:venues", 0)
    db.session.execute(select(func.pg_advisory_xact_lock(key)))
