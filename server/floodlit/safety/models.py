from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from floodlit.accounts.models import User
from floodlit.core.database import Base, CreationTime, UuidPrimaryKey

_IS_OPEN = text("resolved_at IS NULL")


class SafetyReportReason(StrEnum):
    HARASSMENT = "harassment"
    OFFENSIVE_CONTENT = "offensive_content"
    DANGEROUS_BEHAVIOR = "dangerous_behavior"
    SPAM = "spam"
    OTHER = "other"


class SafetyResolution(StrEnum):
    DISMISS = "dismiss"
    REMOVE_CONTENT = "remove_content"
    SUSPEND = "suspend"


class SafetyReport(Base):
    """A report of a player, or of one of their messages."""

    __tablename__ = "safety_reports"
    __table_args__ = (
        Index("ix_safety_reports_queue", "created_at", "id", postgresql_where=_IS_OPEN),
        Index(
            "uq_safety_reports_open",
            *("reporter_id", "player_id", "message_id"),
            unique=True,
            postgresql_nulls_not_distinct=True,
            postgresql_where=_IS_OPEN,
        ),
    )

    id: Mapped[UuidPrimaryKey]
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    player_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The text is copied, so that the evidence outlives the message's removal.
    message_id: Mapped[UUID | None]
    message_text: Mapped[str | None]
    reason: Mapped[SafetyReportReason]
    note: Mapped[str | None]
    created_at: Mapped[CreationTime]

    resolution: Mapped[SafetyResolution | None]
    resolved_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    resolved_at: Mapped[datetime | None]

    reporter: Mapped[User] = relationship(foreign_keys=reporter_id)
    player: Mapped[User] = relationship(foreign_keys=player_id)
