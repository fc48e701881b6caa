"""Keeps mail in Redis, where the API and the worker share it, and logs each message."""

import dataclasses
import json
import logging

from redis import Redis

from floodlit.adapters.mail import MailMessage
from floodlit.core.settings import Settings

logger = logging.getLogger(__name__)

RETENTION_SECONDS = 24 * 60 * 60


class MailCatcher:
    def __init__(self, settings: Settings) -> None:
        self.redis = Redis.from_url(settings.redis_url)
        self.key_prefix = f"{settings.redis_key_prefix}:mail:"

    def send(self, message: MailMessage) -> None:
        key = self.key_prefix + message.to
        self.redis.lpush(key, json.dumps(dataclasses.asdict(message)))
        self.redis.expire(key, RETENTION_SECONDS)
        logger.info("caught mail; read it at /dev/mail?to=%s", message.to)

    def list_messages(self, to: str) -> list[MailMessage]:
        """Return the messages to one address, newest first."""
        entries = self.redis.lrange(self.key_prefix + to.strip().lower(), 0, -1)
        return [MailMessage(**json.loads(entry)) for entry in entries]
