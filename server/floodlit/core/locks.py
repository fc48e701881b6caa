"""PostgreSQL advisory locks. Each lasts until its transaction ends, also if the process dies."""

from sqlalchemy import func, select

from floodlit.core.database import db


def acquire_lock(name: str) -> None:
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


def try_acquire_lock(name: str) -> bool:
    """Return False, without waiting, if another transaction holds the lock."""
    query = select(func.pg_try_advisory_xact_lock(func.hashtextextended(name, 0)))
    return bool(db.session.scalar(query))


def lock_workflows() -> None:
    """Serialize account deletions, moderators' decisions and feed changes. Call it first.

    These lock users, feeds and venues, and learn from one row which to lock next, so they cannot
    share an order of row locks. Browsing, booking and organizing never take this lock.
    """
    acquire_lock("workflows")
