from uuid import UUID

from floodlit.accounts.authentication import get_current_session_id, get_current_user
from floodlit.core.pagination import PageQuery
from floodlit.core.routing import ApiBlueprint
from floodlit.notifications.queries import (
    count_unread_notifications,
    get_inbox_page,
    get_settings_by_user,
)
from floodlit.notifications.recipients import (
    mark_read_by_id,
    mark_read_until,
    save_push_token,
    save_settings,
)
from floodlit.notifications.schemas import (
    InboxPage,
    InboxReadMarker,
    NotificationSettings,
    PushTokenRegistration,
    UnreadNotificationCount,
)

blueprint = ApiBlueprint(__name__)


@blueprint.get("/notifications")
def list_notifications(query: PageQuery) -> InboxPage:
    """Return the inbox, newest first, in the user's language."""
    return get_inbox_page(get_current_user(), query)


@blueprint.get("/notifications/unread-count")
def get_unread_notification_count() -> UnreadNotificationCount:
    return UnreadNotificationCount(count=count_unread_notifications(get_current_user().id))


@blueprint.put("/notifications/read")
def mark_inbox_read(body: InboxReadMarker) -> None:
    mark_read_until(get_current_user().id, body.until)


@blueprint.put("/notifications/<notification_id>/read")
def mark_notification_read(notification_id: UUID) -> None:
    """Answer 204 also for an id that is not in the user's inbox."""
    mark_read_by_id(get_current_user().id, notification_id)


@blueprint.get("/me/notification-settings")
def get_notification_settings() -> NotificationSettings:
    user_id = get_current_user().id
    return get_settings_by_user([user_id])[user_id]


@blueprint.put("/me/notification-settings")
def update_notification_settings(body: NotificationSettings) -> NotificationSettings:
    save_settings(get_current_user().id, body)
    return body


@blueprint.put("/me/push-token")
def register_push_token(body: PushTokenRegistration) -> None:
    save_push_token(get_current_session_id(), body.token)
