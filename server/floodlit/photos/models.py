from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from floodlit.core.database import Base, CreationTime, UuidPrimaryKey


class Photo(Base):
    __tablename__ = "photos"
    __table_args__ = (
        Index(
            "ix_photos_expires_at", "expires_at", postgresql_where=text("expires_at IS NOT NULL")
        ),
    )

    id: Mapped[UuidPrimaryKey]
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    url: Mapped[str]
    thumbnail_url: Mapped[str]
    # Null while a venue or a profile uses the photo. After this time a task deletes it.
    expires_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
