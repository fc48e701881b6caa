from typing import Protocol

from floodlit.core.settings import Settings


class FeedClient(Protocol): ...


def create_feed_client(settings: Settings) -> FeedClient | None:
    return None
