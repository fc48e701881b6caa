from uuid import UUID

from sqlalchemy import ColumnElement, select

from floodlit.accounts.models import User
from floodlit.core.database import db
from floodlit.core.errors import NotFoundError

# The columns of a PlayerSummary.
PLAYER_COLUMNS = (User.id, User.display_name, User.photo_url, User.position, User.skill)


def lock_matching_user(condition: ColumnElement[bool]) -> User | None:
    """Lock the user, so that sign-in cannot overlap a reset, a suspension or a deletion.

    FOR NO KEY UPDATE still lets other transactions insert rows that reference the user.
    """
    query = select(User).where(condition, User.deleted_at.is_(None)).with_for_update(key_share=True)
    return db.session.scalar(query.execution_options(populate_existing=True))


def lock_user(user_id: UUID) -> User:
    user = lock_matching_user(User.id == user_id)
    if user is None:
        raise NotFoundError("player_not_found", f"user_id={user_id} does not exist")
    return user


def get_user(user_id: UUID) -> User:
    user = db.session.get(User, user_id)
    if user is None or user.deleted_at:
        raise NotFoundError("player_not_found", f"user_id={user_id} does not exist")
    return user
