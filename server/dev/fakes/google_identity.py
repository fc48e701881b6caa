from floodlit.adapters.google_identity import GoogleIdentity
from floodlit.core.settings import Settings


def create_dev_google_identity(settings: Settings) -> GoogleIdentity | None:
    return None
