from floodlit.adapters.payments import PaymentGateway
from floodlit.core.settings import Settings


def create_dev_payment_gateway(settings: Settings) -> PaymentGateway | None:
    return None
