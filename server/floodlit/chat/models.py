from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from floodlit.core.database import Base, CreationTime, UuidPrimaryKey


class Message(Base):
    """A removed message keeps its row, with no text, for the reports that refer to it."""

    __tablename__ = "messages"
    __table_args__ = (Index("ix_messages_order", "timeslot_id", "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    timeslot_id: Mapped[UUID] = mapped_column(ForeignKey("timeslots.id"))
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    text: Mapped[str]
    created_at: Mapped[CreationTime]
    removed_at: Mapped[datetime | None]


class ChatReadMarker(Base):
    __tablename__ = "chat_read_markers"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    timeslot_id: Mapped[UUID] = mapped_column(ForeignKey("timeslots.id"), primary_key=True)
    read_until: Mapped[datetime]
