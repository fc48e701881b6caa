from typing import Protocol

from floodlit.core.settings import Settings


class PaymentGateway(Protocol): ...


def create_payment_gateway(settings: Settings) -> PaymentGateway | None:
    return None
