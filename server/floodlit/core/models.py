from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from floodlit.core.database import Base, CreationTime


class IdempotencyKey(Base):
    __tablename__ = "idempotency_keys"

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    request_hash: Mapped[str]
    response_body: Mapped[str | None]
    created_at: Mapped[CreationTime] = mapped_column(index=True)
