from floodlit.adapters.feeds import FeedClient
from floodlit.core.settings import Settings


def create_dev_feed_client(settings: Settings) -> FeedClient | None:
    return None
