from typing import Protocol

from floodlit.core.settings import Settings


class GoogleIdentity(Protocol): ...


def create_google_identity(settings: Settings) -> GoogleIdentity | None:
    return None
