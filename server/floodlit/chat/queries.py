from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, select

from floodlit.accounts.models import User
from floodlit.blocks.queries import build_block_condition
from floodlit.chat.members import TIMESLOT_ID, VIEWER_TIMESLOT_IDS, require_member
from floodlit.chat.models import ChatReadMarker, Message
from floodlit.chat.schemas import ChatMessagePage, UnreadChatList
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.errors import ForbiddenError, NotFoundError
from floodlit.core.pagination import PageQuery, Pager
from floodlit.core.sql import VIEWER_ID, fetch_rows
from floodlit.timeslots.models import Timeslot

# Older messages no longer count as unread.
UNREAD_TIMEOUT = timedelta(days=30)

_IS_VISIBLE = Message.removed_at.is_(None) & ~build_block_condition(VIEWER_ID, Message.sender_id)

_MESSAGES_QUERY = (
    select(
        Message.id,
        Message.timeslot_id,
        Message.sender_id,
        User.display_name.label("sender_name"),
        User.photo_url.label("sender_photo_url"),
        (Message.sender_id == Timeslot.organizer_id).label("is_from_organizer"),
        Message.text,
        Message.created_at,
    )
    .join(User, User.id == Message.sender_id)
    .join(Timeslot, Timeslot.id == Message.timeslot_id)
    .where(Message.timeslot_id == TIMESLOT_ID, _IS_VISIBLE)
)
_MESSAGES = Pager(_MESSAGES_QUERY, Message.created_at, Message.id, is_descending=True)

_UNREAD_QUERY = (
    select(Message.timeslot_id, func.count().label("unread_count"))
    .outerjoin(
        ChatReadMarker,
        (ChatReadMarker.user_id == VIEWER_ID) & (ChatReadMarker.timeslot_id == Message.timeslot_id),
    )
    .where(
        Message.timeslot_id.in_(VIEWER_TIMESLOT_IDS),
        Message.created_at > bindparam("created_after"),
        ChatReadMarker.read_until.is_(None) | (Message.created_at > ChatReadMarker.read_until),
        Message.sender_id != VIEWER_ID,
        _IS_VISIBLE,
    )
    .group_by(Message.timeslot_id)
)


def find_messages(timeslot_id: UUID, viewer_id: UUID, query: PageQuery) -> ChatMessagePage:
    require_member(timeslot_id, viewer_id)
    rows, next_cursor = _MESSAGES.fetch_page(query, timeslot_id=timeslot_id, viewer_id=viewer_id)
    items = [row._asdict() for row in rows]
    return ChatMessagePage.model_validate({"items": items, "next_cursor": next_cursor})


def find_unread_chats(viewer_id: UUID) -> UnreadChatList:
    parameters = {"viewer_id": viewer_id, "created_after": get_current_time() - UNREAD_TIMEOUT}
    rows = fetch_rows(_UNREAD_QUERY, parameters)
    items = [{"timeslotId": timeslot_id, "unreadCount": count} for timeslot_id, count in rows]
    return UnreadChatList.model_validate({"items": items})


def get_visible_message(message_id: UUID, viewer_id: UUID) -> Message:
    """Return a message of a chat that the viewer is in. For anyone else it does not exist."""
    error = NotFoundError("message_not_found", f"message_id={message_id} does not exist")
    message = db.session.get(Message, message_id)
    if message is None or message.removed_at:
        raise error
    try:
        require_member(message.timeslot_id, viewer_id)
    except ForbiddenError:
        raise error from None
    return message
