from datetime import datetime
from typing import Any, TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from floodlit.accounts.models import User
from floodlit.core.database import Base, CreationTime, UuidPrimaryKey
from floodlit.notifications.kinds import Channel, NotificationKind


class NotificationParams(TypedDict, total=False):
    """The values in a notification's text, as they were when it was created."""

    title: str | None
    venue_name: str
    start: datetime
    expires_at: datetime
    time_zone: str
    amount_minor: int
    currency: str
    sender_name: str
    # A moderator's reason, or a chat message.
    text: str | None


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index("ix_notifications_inbox", "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
        Index(
            "uq_notifications_deduplication",
            "user_id",
            "deduplication_key",
            unique=True,
            postgresql_where=text("deduplication_key IS NOT NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    # No foreign keys: these are link targets in higher domains.
    timeslot_id: Mapped[UUID | None]
    venue_id: Mapped[UUID | None]
    params: Mapped[dict[str, Any]]
    deduplication_key: Mapped[str | None]
    created_at: Mapped[CreationTime] = mapped_column(index=True)
    is_in_inbox: Mapped[bool] = mapped_column(default=True)
    read_at: Mapped[datetime | None]

    user: Mapped[User] = relationship()


class NotificationDelivery(Base):
    """The outbox: a push or mail that is still to be sent."""

    __tablename__ = "notification_deliveries"
    __table_args__ = (Index("ix_notification_deliveries_due", "channel", "next_attempt_at"),)

    notification_id: Mapped[UUID] = mapped_column(
        ForeignKey("notifications.id", ondelete="CASCADE"), primary_key=True
    )
    channel: Mapped[Channel] = mapped_column(primary_key=True)
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[CreationTime]

    notification: Mapped[Notification] = relationship()


class NotificationPreferences(Base):
    """Absent for a user who has kept the defaults."""

    __tablename__ = "notification_preferences"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    muted_categories: Mapped[list[str]] = mapped_column(ARRAY(Text))
    is_mail_enabled: Mapped[bool]


class PushToken(Base):
    """A phone's Expo push token. It is deleted with the session that registered it."""

    __tablename__ = "push_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), index=True
    )


class PushTicket(Base):
    """A message that Expo accepted, until its receipt has been read."""

    __tablename__ = "push_tickets"

    id: Mapped[str] = mapped_column(primary_key=True)
    token: Mapped[str]
    created_at: Mapped[CreationTime] = mapped_column(index=True)
