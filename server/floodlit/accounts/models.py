from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from floodlit.core.database import Base, CreationTime, UuidPrimaryKey


class Position(StrEnum):
    GK = "GK"
    DEF = "DEF"
    MID = "MID"
    FWD = "FWD"
    ANY = "ANY"


class Role(StrEnum):
    PLAYER = "player"
    VENUE_MANAGER = "venue_manager"
    MODERATOR = "moderator"


class Language(StrEnum):
    EN = "en"
    ES = "es"
    PT = "pt"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (CheckConstraint("skill BETWEEN 1 AND 5", name="skill_range"),)

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str | None] = mapped_column(unique=True)
    email_verified_at: Mapped[datetime | None]
    display_name: Mapped[str] = mapped_column(default="")
    photo_url: Mapped[str | None]
    position: Mapped[Position] = mapped_column(default=Position.ANY)
    skill: Mapped[int] = mapped_column(default=3)
    role: Mapped[Role] = mapped_column(default=Role.PLAYER)
    language: Mapped[Language] = mapped_column(default=Language.EN)
    created_at: Mapped[CreationTime]
    suspended_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]


class UserSession(Base):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[CreationTime]

    user: Mapped[User] = relationship()
