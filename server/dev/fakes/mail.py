from floodlit.adapters.mail import Mailer
from floodlit.core.settings import Settings


def create_dev_mailer(settings: Settings) -> Mailer | None:
    return None
