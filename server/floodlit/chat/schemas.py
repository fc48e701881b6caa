from datetime import datetime
from uuid import UUID

from pydantic import Field

from floodlit.core.schemas import Instant, RequestSchema, Schema

MAX_MESSAGE_LENGTH = 1000


class MessageCreation(RequestSchema):
    text: str = Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)


class ChatReadReceipt(RequestSchema):
    read_until: Instant = Field(description="The `createdAt` of the newest message shown.")


class ChatMessage(Schema):
    id: UUID
    timeslot_id: UUID
    sender_id: UUID
    sender_name: str
    sender_photo_url: str | None
    is_from_organizer: bool
    text: str
    created_at: datetime


class ChatMessagePage(Schema):
    items: list[ChatMessage] = Field(description="Newest first.")
    next_cursor: str | None


class MessageRemoval(Schema):
    id: UUID
    timeslot_id: UUID


class UnreadChat(Schema):
    timeslot_id: UUID
    unread_count: int


class UnreadChatList(Schema):
    items: list[UnreadChat]
