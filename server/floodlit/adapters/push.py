from typing import Protocol

from floodlit.core.settings import Settings


class PushClient(Protocol): ...


def create_push_client(settings: Settings) -> PushClient | None:
    return None
