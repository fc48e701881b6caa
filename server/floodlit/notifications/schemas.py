from datetime import datetime
from uuid import UUID

from pydantic import Field

from floodlit.core.schemas import Instant, RequestSchema, Schema
from floodlit.notifications.kinds import (
    NotificationCategory,
    NotificationDestination,
    NotificationKind,
)


class NotificationLink(Schema):
    """What a tap opens. It is also the `data` of a push message."""

    id: UUID
    kind: NotificationKind
    destination: NotificationDestination
    timeslot_id: UUID | None
    venue_id: UUID | None


class InboxItem(NotificationLink):
    title: str
    body: str
    created_at: datetime
    is_read: bool


class InboxPage(Schema):
    items: list[InboxItem]
    next_cursor: str | None


class UnreadNotificationCount(Schema):
    count: int


class InboxReadMarker(RequestSchema):
    until: Instant = Field(description="The `createdAt` of the newest item that the user saw.")


class NotificationSettings(RequestSchema):
    muted_categories: list[NotificationCategory] = Field(max_length=20)
    is_mail_enabled: bool


class PushTokenRegistration(RequestSchema):
    token: str = Field(pattern=r"^Expo(nent)?PushToken\[[^\]]+\]$", max_length=200)
