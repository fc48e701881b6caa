from typing import Protocol

from floodlit.core.settings import Settings


class PhotoStore(Protocol): ...


def create_photo_store(settings: Settings) -> PhotoStore | None:
    return None
