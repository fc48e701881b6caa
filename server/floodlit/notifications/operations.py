"""Creates notifications."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from typing import Any, Unpack
from uuid import UUID, uuid4

from pydantic_core import to_jsonable_python
from sqlalchemy import (
    bindparam,
    func,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import JSONB, insert

from floodlit.accounts.models import Language, User
from floodlit.accounts.translations import resolve_locale
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.jobs import enqueue_after_commit
from floodlit.notifications.kinds import KIND_DEFINITIONS, Channel, NotificationKind
from floodlit.notifications.models import (
    Notification,
    NotificationDelivery,
    NotificationParams,
)
from floodlit.notifications.tasks import deliver_mail, deliver_push
from floodlit.notifications.texts import render_notification

_DELIVERY_TASKS = {Channel.PUSH: deliver_push, Channel.MAIL: deliver_mail}
_BATCH_KEY = "notification_batch"
_COLUMN_NAMES = Notification.__table__.columns.keys()
_NEW_ROWS = func.jsonb_populate_recordset(
    literal_column("NULL::notifications"), bindparam("rows", type_=JSONB)
).table_valued(*_COLUMN_NAMES)
_INSERT_STATEMENT = (
    insert(Notification)
    .from_select(
        _COLUMN_NAMES,
        select(_NEW_ROWS)
        .join(User, User.id == _NEW_ROWS.c.user_id)
        .where(User.deleted_at.is_(None)),
    )
    .on_conflict_do_nothing()
    .returning(Notification.id, Notification.kind)
)


def create_notifications(
    user_ids: Iterable[UUID],
    kind: NotificationKind,
    *,
    timeslot_id: UUID | None = None,
    venue_id: UUID | None = None,
    deduplication_key: str | None = None,
    **params: Unpack[NotificationParams],
) -> None:
    """Write the inbox and outbox rows in the current transaction. Delivery follows the commit.

    Deleted users are skipped. A user gets at most one notification per `deduplication_key`.
    """
    json_params = to_jsonable_python(params)
    # A missing param fails here, instead of breaking the inbox and blocking the outbox.
    render_notification(kind, json_params, resolve_locale(Language.EN, "en"))
    columns = {
        "kind": kind,
        "timeslot_id": timeslot_id,
        "venue_id": venue_id,
        "params": json_params,
        "deduplication_key": deduplication_key,
        "created_at": get_current_time(),
        "is_in_inbox": KIND_DEFINITIONS[kind].is_in_inbox,
    }
    rows = [{"id": uuid4(), "user_id": user_id, **columns} for user_id in user_ids]
    if _BATCH_KEY in db.session.info:
        db.session.info[_BATCH_KEY] += rows
    else:
        _insert_rows(rows)


@contextmanager
def batch_notifications() -> Iterator[None]:
    """Write the notifications that the block creates together, when the outermost one ends."""
    if _BATCH_KEY in db.session.info:
        yield
        return
    db.session.info[_BATCH_KEY] = []
    try:
        yield
    finally:
        rows = db.session.info.pop(_BATCH_KEY)
    _insert_rows(rows)


def _insert_rows(rows: list[dict[str, Any]]) -> None:
    if not rows:
        return
    db.session.flush()
    result = db.session.connection().execute(_INSERT_STATEMENT, {"rows": to_jsonable_python(rows)})
    deliveries: list[dict[str, Any]] = [
        {"notification_id": notification_id, "channel": channel}
        for notification_id, kind in result
        for channel in KIND_DEFINITIONS[kind].channels
    ]
    if deliveries:
        db.session.execute(insert(NotificationDelivery), deliveries)
    for channel in {delivery["channel"] for delivery in deliveries}:
        enqueue_after_commit(_DELIVERY_TASKS[channel])
