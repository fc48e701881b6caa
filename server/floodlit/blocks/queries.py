from uuid import UUID

from sqlalchemy import Exists, SQLColumnExpression, exists, select

from floodlit.blocks.models import Block
from floodlit.core.database import db

UserIdExpression = UUID | SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None]


def build_block_condition(blocker_id: UserIdExpression, blocked_id: UserIdExpression) -> Exists:
    """Return an EXISTS clause, so that a screen's read needs no query of its own for blocks."""
    return exists().where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)


def has_blocked(blocker_id: UUID, blocked_id: UUID) -> bool:
    return bool(db.session.scalar(select(build_block_condition(blocker_id, blocked_id))))
