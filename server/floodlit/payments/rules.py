from datetime import datetime, timedelta

REFUND_NOTICE = timedelta(hours=24)


def get_refund_deadline(starts_at: datetime, *, is_timeslot_moved: bool) -> datetime:
    """Return the time strictly before which leaving is refunded."""
    return starts_at if is_timeslot_moved else starts_at - REFUND_NOTICE
