from datetime import datetime, timedelta

REFUND_NOTICE = timedelta(hours=24)
MIN_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(hours=24)
# The processor allows few refund ids per payment, so each is used much later than the one before.
FIRST_REFUND_RESUBMISSION_DELAY = timedelta(minutes=5)


def get_refund_deadline(starts_at: datetime, *, is_timeslot_moved: bool) -> datetime:
    """Return the time strictly before which leaving is refunded."""
    return starts_at if is_timeslot_moved else starts_at - REFUND_NOTICE


def get_retry_time(created_at: datetime, now: datetime) -> datetime:
    """Return when to ask the processor again: the older the record, the longer the delay."""
    return now + min(max((now - created_at) / 4, MIN_RETRY_DELAY), MAX_RETRY_DELAY)


def get_refund_resubmission_time(failed_request_number: int, now: datetime) -> datetime:
    factor: int = 3 ** min(failed_request_number - 1, 6)
    return now + min(FIRST_REFUND_RESUBMISSION_DELAY * factor, MAX_RETRY_DELAY)
