from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from floodlit.core.database import Base, CreationTime


class VenueFollow(Base):
    __tablename__ = "venue_follows"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id"), primary_key=True, index=True)
    created_at: Mapped[CreationTime]
