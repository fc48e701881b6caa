from uuid import UUID

from floodlit.core.locks import acquire_lock, try_acquire_lock


def try_lock_feed_run(feed_id: UUID) -> bool:
    """Return False if another run of the feed is in progress."""
    return try_acquire_lock(f"imports:feed:{feed_id}")


def lock_venue_creation() -> None:
    """Wait for other imports, which could otherwise create the same venue at once."""
    acquire_lock("imports:venues")
