"""Keeps push messages in Redis, where the API and the worker share them."""

import dataclasses
import json
from collections.abc import Sequence
from uuid import uuid4

from redis import Redis

from floodlit.adapters.push import PushMessage, PushResult
from floodlit.core.settings import Settings

RETENTION_SECONDS = 24 * 60 * 60


class PushCatcher:
    def __init__(self, settings: Settings) -> None:
        self.redis = Redis.from_url(settings.redis_url)
        self.key_prefix = f"{settings.redis_key_prefix}:push:"

    def send(self, messages: Sequence[PushMessage]) -> list[PushResult]:
        for message in messages:
            key = self.key_prefix + message.token
            self.redis.lpush(key, json.dumps(dataclasses.asdict(message)))
            self.redis.expire(key, RETENTION_SECONDS)
        return [PushResult(ticket_id=str(uuid4())) for _ in messages]

    def get_receipts(self, ticket_ids: Sequence[str]) -> dict[str, PushResult]:
        return dict.fromkeys(ticket_ids, PushResult())

    def list_messages(self, token: str) -> list[PushMessage]:
        """Return the messages to one token, newest first."""
        entries = self.redis.lrange(self.key_prefix + token, 0, -1)
        return [PushMessage(**json.loads(entry)) for entry in entries]
