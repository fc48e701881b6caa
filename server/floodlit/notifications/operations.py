from collections.abc import Iterable
from typing import Unpack
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy.dialects.postgresql import insert

from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.notifications.kinds import KIND_DEFINITIONS, Channel, NotificationKind
from floodlit.notifications.models import Notification, NotificationParams


def create_notifications(
    user_ids: Iterable[UUID],
    kind: NotificationKind,
    *,
    timeslot_id: UUID | None = None,
    venue_id: UUID | None = None,
    deduplication_key: str | None = None,
    **params: Unpack[NotificationParams],
) -> None:
    """Write one row per user in the current transaction. Delivery follows the commit.

    A user gets at most one notification per `deduplication_key`.
    """
    now = get_current_time()
    channels = KIND_DEFINITIONS[kind].channels
    values = {
        "kind": kind,
        "timeslot_id": timeslot_id,
        "venue_id": venue_id,
        "params": to_jsonable_python(params),
        "deduplication_key": deduplication_key,
        "created_at": now,
        "is_in_inbox": Channel.INBOX in channels,
        "is_push_pending": Channel.PUSH in channels,
        "is_mail_pending": Channel.MAIL in channels,
        "next_attempt_at": now,
    }
    if rows := [{"user_id": user_id, **values} for user_id in dict.fromkeys(user_ids)]:
        db.session.execute(insert(Notification).on_conflict_do_nothing(), rows)
