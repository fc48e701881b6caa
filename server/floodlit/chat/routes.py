from uuid import UUID

from floodlit.accounts.authentication import get_current_user
from floodlit.chat.operations import post_message, remove_own_message, save_read_marker
from floodlit.chat.queries import find_messages, find_unread_chats
from floodlit.chat.schemas import (
    ChatMessage,
    ChatMessagePage,
    ChatReadReceipt,
    MessageCreation,
    UnreadChatList,
)
from floodlit.core.pagination import PageQuery
from floodlit.core.rate_limits import limiter
from floodlit.core.routing import ApiBlueprint

blueprint = ApiBlueprint(__name__)


@blueprint.get("/timeslots/<timeslot_id>/messages")
def list_messages(timeslot_id: UUID, query: PageQuery) -> ChatMessagePage:
    return find_messages(timeslot_id, get_current_user().id, query)


@blueprint.post("/timeslots/<timeslot_id>/messages", status=201, locks_session=True)
@limiter.limit("30/minute")
def create_message(timeslot_id: UUID, body: MessageCreation) -> ChatMessage:
    return post_message(timeslot_id, get_current_user(), body.text)


@blueprint.delete("/messages/<message_id>")
def delete_message(message_id: UUID) -> None:
    remove_own_message(message_id, get_current_user().id)


@blueprint.put("/timeslots/<timeslot_id>/read-marker")
def mark_chat_read(timeslot_id: UUID, body: ChatReadReceipt) -> None:
    save_read_marker(timeslot_id, get_current_user().id, body.read_until)


@blueprint.get("/me/unread-chats")
def list_unread_chats() -> UnreadChatList:
    return find_unread_chats(get_current_user().id)
