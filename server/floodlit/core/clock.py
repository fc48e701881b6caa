from datetime import UTC, datetime


def get_current_time() -> datetime:
    """Return the time that every rule uses. Queries take it as a parameter instead of now()."""
    return datetime.now(UTC)
