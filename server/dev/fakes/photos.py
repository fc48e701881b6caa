from floodlit.adapters.photos import PhotoStore
from floodlit.core.settings import Settings


def create_dev_photo_store(settings: Settings) -> PhotoStore | None:
    return None
