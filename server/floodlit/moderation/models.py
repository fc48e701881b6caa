from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from floodlit.core.database import Base, CreationTime


class VenueActionKind(StrEnum):
    EDITED = "edited"
    APPROVED = "approved"
    REJECTED = "rejected"
    MERGED = "merged"
    VERIFIED = "verified"
    UNVERIFIED = "unverified"
    MANAGER_ADDED = "manager_added"
    MANAGER_REMOVED = "manager_removed"
    CLAIM_REJECTED = "claim_rejected"
    REPORT_RESOLVED = "report_resolved"
    PHOTO_REMOVED = "photo_removed"


class VenueAction(Base):
    """What a moderator did to a venue, and when."""

    __tablename__ = "venue_actions"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id"), index=True)
    moderator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[VenueActionKind]
    # The manager or claimant whom the action concerns.
    subject_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # A reason, or the name of the venue that was merged in.
    note: Mapped[str | None]
    created_at: Mapped[CreationTime]
