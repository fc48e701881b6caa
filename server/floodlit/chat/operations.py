from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from floodlit.accounts.models import SessionSocket, User, UserSession
from floodlit.chat.members import find_recipient_ids, require_member
from floodlit.chat.models import ChatReadMarker, Message
from floodlit.chat.queries import get_visible_message
from floodlit.chat.schemas import ChatMessage, MessageRemoval
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.errors import ForbiddenError
from floodlit.core.realtime import emit_after_commit
from floodlit.core.schemas import Schema
from floodlit.notifications.kinds import NotificationKind
from floodlit.timeslots.models import Timeslot
from floodlit.timeslots.notifications import notify_about_timeslot

PUSH_TEXT_LENGTH = 200


def _emit_to_users(event_name: str, payload: Schema, user_ids: list[UUID]) -> None:
    """Address sockets instead of a room, so that membership and blocks are checked each time."""
    socket_query = (
        select(SessionSocket.socket_id).join(UserSession).where(UserSession.user_id.in_(user_ids))
    )
    emit_after_commit(event_name, payload, list(db.session.scalars(socket_query)))


def post_message(timeslot_id: UUID, sender: User, text: str) -> ChatMessage:
    require_member(timeslot_id, sender.id)
    timeslot = db.session.get_one(Timeslot, timeslot_id)
    message = Message(timeslot_id=timeslot_id, sender_id=sender.id, text=text)
    db.session.add(message)
    db.session.flush()

    chat_message = ChatMessage(
        id=message.id,
        timeslot_id=timeslot_id,
        sender_id=sender.id,
        sender_name=sender.display_name,
        sender_photo_url=sender.photo_url,
        is_from_organizer=sender.id == timeslot.organizer_id,
        text=text,
        created_at=message.created_at,
    )
    recipient_ids = find_recipient_ids(timeslot_id, sender.id)
    _emit_to_users("chat:message", chat_message, recipient_ids)
    if chat_message.is_from_organizer:
        notify_about_timeslot(
            timeslot,
            [user_id for user_id in recipient_ids if user_id != sender.id],
            NotificationKind.CHAT_MESSAGE,
            sender_name=sender.display_name,
            text=text if len(text) <= PUSH_TEXT_LENGTH else f"{text[:PUSH_TEXT_LENGTH]}…",
        )
    return chat_message


def save_read_marker(timeslot_id: UUID, user_id: UUID, read_until: datetime) -> None:
    """The marker never moves back, and never past the present."""
    require_member(timeslot_id, user_id)
    read_until = min(read_until, get_current_time())
    db.session.execute(
        insert(ChatReadMarker)
        .values(user_id=user_id, timeslot_id=timeslot_id, read_until=read_until)
        .on_conflict_do_update(
            index_elements=["user_id", "timeslot_id"],
            set_={"read_until": func.greatest(ChatReadMarker.read_until, read_until)},
        )
    )


def remove_message(message_id: UUID) -> None:
    message = db.session.get_one(Message, message_id)
    message.text = ""
    message.removed_at = message.removed_at or get_current_time()
    recipient_ids = find_recipient_ids(message.timeslot_id, message.sender_id)
    _emit_to_users("chat:removed", MessageRemoval.model_validate(message), recipient_ids)


def remove_own_message(message_id: UUID, user_id: UUID) -> None:
    if get_visible_message(message_id, user_id).sender_id != user_id:
        raise ForbiddenError("forbidden", f"user_id={user_id} did not send message_id={message_id}")
    remove_message(message_id)


def erase_messages(user_id: UUID) -> None:
    db.session.execute(
        update(Message)
        .where(Message.sender_id == user_id, Message.removed_at.is_(None))
        .values(text="", removed_at=get_current_time())
    )
    db.session.execute(delete(ChatReadMarker).where(ChatReadMarker.user_id == user_id))
