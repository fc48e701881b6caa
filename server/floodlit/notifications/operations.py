from collections.abc import Iterable
from datetime import datetime
from typing import Unpack
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import ColumnElement, delete, func, literal, select, update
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
    NotificationPreferences,
    PushToken,
)
from floodlit.notifications.schemas import NotificationSettings
from floodlit.notifications.tasks import deliver_mail, deliver_push
from floodlit.notifications.texts import render_notification

_DELIVERY_TASKS = {Channel.PUSH: deliver_push, Channel.MAIL: deliver_mail}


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
    recipient_ids = list(user_ids)
    if not recipient_ids:
        return
    json_params = to_jsonable_python(params)
    # A missing param fails here, instead of breaking the inbox and blocking the outbox.
    render_notification(kind, json_params, resolve_locale(Language.EN, "en"))

    definition = KIND_DEFINITIONS[kind]
    columns = {
        "id": func.gen_random_uuid(),
        "user_id": User.id,
        "kind": literal(kind.value),
        "timeslot_id": literal(timeslot_id, Notification.timeslot_id.type),
        "venue_id": literal(venue_id, Notification.venue_id.type),
        "params": literal(json_params, JSONB),
        "deduplication_key": literal(deduplication_key, Notification.deduplication_key.type),
        "created_at": literal(get_current_time()),
        "is_in_inbox": literal(definition.is_in_inbox),
    }
    rows = select(*columns.values()).where(User.id.in_(recipient_ids), User.deleted_at.is_(None))
    statement = insert(Notification).from_select(list(columns), rows).on_conflict_do_nothing()
    notification_ids = db.session.scalars(statement.returning(Notification.id)).all()
    _queue_deliveries(notification_ids, definition.channels)


def _queue_deliveries(notification_ids: Iterable[UUID], channels: tuple[Channel, ...]) -> None:
    deliveries = [
        {"notification_id": notification_id, "channel": channel}
        for notification_id in notification_ids
        for channel in channels
    ]
    if not deliveries:
        return
    db.session.execute(insert(NotificationDelivery), deliveries)
    for channel in channels:
        enqueue_after_commit(_DELIVERY_TASKS[channel])


def _mark_read(user_id: UUID, condition: ColumnElement[bool]) -> None:
    db.session.execute(
        update(Notification)
        .where(Notification.user_id == user_id, Notification.read_at.is_(None), condition)
        .values(read_at=get_current_time())
    )


def mark_read_by_id(user_id: UUID, notification_id: UUID) -> None:
    _mark_read(user_id, Notification.id == notification_id)


def mark_read_until(user_id: UUID, until: datetime) -> None:
    _mark_read(user_id, Notification.created_at <= until)


def save_settings(user_id: UUID, settings: NotificationSettings) -> None:
    values = dict(settings)
    db.session.execute(
        insert(NotificationPreferences)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=["user_id"], set_=values)
    )


def save_push_token(session_id: UUID, token: str) -> None:
    """Make `token` the session's only token, taking it from any earlier session on that phone."""
    db.session.execute(delete(PushToken).where(PushToken.session_id == session_id))
    db.session.execute(
        insert(PushToken)
        .values(token=token, session_id=session_id)
        .on_conflict_do_update(index_elements=["token"], set_={"session_id": session_id})
    )


def erase_notifications(user_id: UUID) -> None:
    db.session.execute(delete(Notification).where(Notification.user_id == user_id))
    db.session.execute(
        delete(NotificationPreferences).where(NotificationPreferences.user_id == user_id)
    )
