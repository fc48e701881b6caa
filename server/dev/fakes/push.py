from floodlit.adapters.push import PushClient
from floodlit.core.settings import Settings


def create_dev_push_client(settings: Settings) -> PushClient | None:
    return None
