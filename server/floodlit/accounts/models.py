from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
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


class AuthProvider(StrEnum):
    PASSWORD = "password"
    GOOGLE = "google"


class CodePurpose(StrEnum):
    PASSWORD_RESET = "password_reset"
    EMAIL_VERIFICATION = "email_verification"


class User(Base):
    """A deleted user keeps the row, with no email and an empty `display_name`."""

    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("skill BETWEEN 1 AND 5", name="skill_range"),
        Index(
            "ix_users_suspended",
            "suspended_at",
            "id",
            postgresql_where=text("suspended_at IS NOT NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str | None] = mapped_column(unique=True)
    email_verified_at: Mapped[datetime | None]
    password_hash: Mapped[str | None]
    google_subject: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str] = mapped_column(default="")
    photo_url: Mapped[str | None]
    position: Mapped[Position] = mapped_column(default=Position.ANY)
    skill: Mapped[int] = mapped_column(default=3)
    role: Mapped[Role] = mapped_column(default=Role.PLAYER)
    # A copy of the city, so that authentication and GET /me need no join.
    home_city: Mapped[dict[str, Any] | None]
    # None follows `device_locale`.
    language: Mapped[Language | None]
    device_locale: Mapped[str] = mapped_column(default="en")
    created_at: Mapped[CreationTime]
    suspended_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    @property
    def auth_provider(self) -> AuthProvider:
        return AuthProvider.GOOGLE if self.google_subject else AuthProvider.PASSWORD

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None

    @property
    def is_email_verified(self) -> bool:
        return self.email_verified_at is not None

    @property
    def is_profile_complete(self) -> bool:
        return bool(self.display_name)


class UserSession(Base):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[CreationTime]

    user: Mapped[User] = relationship()


class SessionSocket(Base):
    """An open socket, recorded so that any process can disconnect it on revocation."""

    __tablename__ = "session_sockets"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), index=True
    )


class AccountCode(Base):
    """The latest mailed code of each purpose."""

    __tablename__ = "account_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    failed_attempt_count: Mapped[int]
