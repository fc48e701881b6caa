from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from floodlit.core.database import Base, CreationTime, UuidPrimaryKey
from floodlit.timeslots.models import Attendance, Timeslot


class PaymentStatus(StrEnum):
    PENDING = "pending"
    SETTLED = "settled"
    FAILED = "failed"
    REFUNDED = "refunded"


class PaymentFailure(StrEnum):
    DECLINED = "declined"
    CANCELLED = "cancelled"


class RefundReason(StrEnum):
    LEFT = "left"
    REMOVED = "removed"
    CANCELLED = "cancelled"
    LATE = "late"
    DUPLICATE = "duplicate"
    WRONG_AMOUNT = "wrong_amount"


class Payment(Base):
    """One attempt to pay for a hold. It stays `settled` until its refund is confirmed."""

    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint("amount_minor > 0", name="amount_range"),
        Index("ix_payments_user", "user_id", "created_at", "id"),
        Index("ix_payments_attendance", "attendance_id", "created_at"),
        Index(
            "uq_payments_covering_spot",
            "attendance_id",
            unique=True,
            postgresql_where=text("is_covering_spot"),
        ),
        Index(
            "ix_payments_next_check_at",
            "next_check_at",
            postgresql_where=text("next_check_at IS NOT NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    attendance_id: Mapped[UUID] = mapped_column(ForeignKey("attendances.id"))
    timeslot_id: Mapped[UUID] = mapped_column(ForeignKey("timeslots.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    amount_minor: Mapped[int]
    currency: Mapped[str]
    spot_count: Mapped[int] = mapped_column(default=1)
    status: Mapped[PaymentStatus] = mapped_column(default=PaymentStatus.PENDING)
    failure: Mapped[PaymentFailure | None]
    # The payer has submitted a card, and the processor has not yet decided.
    is_processing: Mapped[bool] = mapped_column(default=False)
    processor_txn_id: Mapped[str | None]
    form_url: Mapped[str | None]

    # This payment is the one that pays for the attendance's current spots.
    is_covering_spot: Mapped[bool] = mapped_column(default=False)
    # The payer left after starting it, so a settlement is refunded.
    is_abandoned: Mapped[bool] = mapped_column(default=False)
    # The time or venue changed after it began, so leaving refunds it until the start.
    is_timeslot_moved: Mapped[bool] = mapped_column(default=False)

    hold_expires_at: Mapped[datetime]
    created_at: Mapped[CreationTime]
    settled_at: Mapped[datetime | None]
    checked_at: Mapped[CreationTime]
    # When reconciliation next asks the processor; null once the result is final.
    next_check_at: Mapped[datetime | None]

    attendance: Mapped[Attendance] = relationship()
    timeslot: Mapped[Timeslot] = relationship()
    refund: Mapped["Refund | None"] = relationship(back_populates="payment")

    def has_hold(self, now: datetime) -> bool:
        """Whether the hold that this payment began under is still running."""
        is_same_hold = self.attendance.hold_expires_at == self.hold_expires_at
        return is_same_hold and now < self.hold_expires_at and not self.is_abandoned


class Refund(Base):
    """A whole payment that is owed back. It is retried until the processor confirms it."""

    __tablename__ = "refunds"
    __table_args__ = (
        Index(
            "ix_refunds_next_attempt_at",
            "next_attempt_at",
            postgresql_where=text("confirmed_at IS NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), unique=True)
    reason: Mapped[RefundReason]
    # Increases only when the processor has failed the previous request for good.
    request_number: Mapped[int] = mapped_column(default=1)
    failure_count: Mapped[int] = mapped_column(default=0)
    last_error: Mapped[str | None]
    next_attempt_at: Mapped[CreationTime]
    created_at: Mapped[CreationTime]
    confirmed_at: Mapped[datetime | None]

    payment: Mapped[Payment] = relationship(back_populates="refund")

    @property
    def processor_id(self) -> str:
        return f"{self.id}_{self.request_number}"
