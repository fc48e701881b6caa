from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from floodlit.core.database import Base, CreationTime, UuidPrimaryKey


class PayoutAccountStatus(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    REJECTED = "rejected"


class PayoutAccount(Base):
    """A reference to an account at the card processor. It holds no bank details."""

    __tablename__ = "payout_accounts"
    __table_args__ = (
        CheckConstraint(
            "(status = 'active') = (processor_reference IS NOT NULL)", name="active_reference"
        ),
        Index("ix_payout_accounts_queue", "status", "requested_at", "user_id"),
        Index(
            "ix_payout_accounts_owed", "requested_at", "user_id", postgresql_where=text("is_owed")
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    status: Mapped[PayoutAccountStatus] = mapped_column(default=PayoutAccountStatus.PENDING)
    holder_name: Mapped[str]
    processor_reference: Mapped[str | None]
    rejection_reason: Mapped[str | None]
    requested_at: Mapped[CreationTime]
    decided_at: Mapped[datetime | None]
    decided_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # Active, with a balance that can be paid out. `payouts.owed_accounts` keeps it current.
    is_owed: Mapped[bool] = mapped_column(server_default=false())


class Payout(Base):
    """A moderator's record of money that the operator sent outside the app."""

    __tablename__ = "payouts"
    __table_args__ = (
        CheckConstraint("amount_minor > 0", name="amount_range"),
        Index("ix_payouts_user", "user_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("payout_accounts.user_id"))
    amount_minor: Mapped[int] = mapped_column(BigInteger)
    currency: Mapped[str]
    reference: Mapped[str | None]
    recorded_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[CreationTime]
