"""Changes to one user's inbox, settings and push token. The caller commits."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    delete,
    update,
)
from sqlalchemy.dialects.postgresql import insert

from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.notifications.models import (
    Notification,
    NotificationPreferences,
    PushToken,
)
from floodlit.notifications.schemas import NotificationSettings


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
