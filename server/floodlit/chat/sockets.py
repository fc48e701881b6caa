"""The server sends `chat:message` and `chat:removed`. Messages are posted over HTTP."""

from floodlit.chat.schemas import ChatMessage, MessageRemoval

SERVER_PAYLOADS = [ChatMessage, MessageRemoval]
