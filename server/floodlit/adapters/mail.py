from typing import Protocol

from floodlit.core.settings import Settings


class Mailer(Protocol): ...


def create_mailer(settings: Settings) -> Mailer | None:
    return None
