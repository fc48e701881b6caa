from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import bindparam, func, select

from floodlit.accounts.models import User, UserSession
from floodlit.accounts.translations import get_user_locale
from floodlit.core.database import db
from floodlit.core.pagination import PageQuery, Pager
from floodlit.notifications.kinds import KIND_DEFINITIONS
from floodlit.notifications.models import Notification, NotificationPreferences, PushToken
from floodlit.notifications.schemas import InboxItem, InboxPage, NotificationSettings
from floodlit.notifications.texts import render_notification

DEFAULT_SETTINGS = NotificationSettings(muted_categories=[], is_mail_enabled=True)

_IS_IN_INBOX = (Notification.user_id == bindparam("user_id")) & Notification.is_in_inbox
_INBOX_QUERY = select(
    Notification.id,
    Notification.kind,
    Notification.timeslot_id,
    Notification.venue_id,
    Notification.params,
    Notification.created_at,
    Notification.read_at.is_not(None),
).where(_IS_IN_INBOX)
_INBOX = Pager(_INBOX_QUERY, Notification.created_at, Notification.id, is_descending=True)
_UNREAD_COUNT_QUERY = select(func.count()).where(_IS_IN_INBOX, Notification.read_at.is_(None))


def get_inbox_page(user: User, query: PageQuery) -> InboxPage:
    rows, next_cursor = _INBOX.fetch_page(query, user_id=user.id)
    locale = get_user_locale(user)
    items = [
        InboxItem(
            id=notification_id,
            kind=kind,
            destination=KIND_DEFINITIONS[kind].destination,
            timeslot_id=timeslot_id,
            venue_id=venue_id,
            created_at=created_at,
            is_read=is_read,
            **render_notification(kind, params, locale)._asdict(),
        )
        for notification_id, kind, timeslot_id, venue_id, params, created_at, is_read, *_ in rows
    ]
    return InboxPage(items=items, next_cursor=next_cursor)


def count_unread_notifications(user_id: UUID) -> int:
    return db.session.execute(_UNREAD_COUNT_QUERY, {"user_id": user_id}).scalar_one()


def get_settings_by_user(user_ids: Iterable[UUID]) -> dict[UUID, NotificationSettings]:
    settings_by_user = dict.fromkeys(user_ids, DEFAULT_SETTINGS)
    query = select(NotificationPreferences).where(
        NotificationPreferences.user_id.in_(settings_by_user)
    )
    for preferences in db.session.scalars(query):
        settings_by_user[preferences.user_id] = NotificationSettings.model_validate(preferences)
    return settings_by_user


def get_push_tokens(user_ids: Iterable[UUID]) -> defaultdict[UUID, list[str]]:
    query = (
        select(UserSession.user_id, PushToken.token)
        .join(PushToken)
        .where(UserSession.user_id.in_(user_ids))
    )
    tokens_by_user = defaultdict(list)
    for user_id, token in db.session.execute(query):
        tokens_by_user[user_id].append(token)
    return tokens_by_user
