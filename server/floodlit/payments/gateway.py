from floodlit.adapters import get_adapters
from floodlit.adapters.payments import PaymentGateway
from floodlit.core.errors import UnavailableError
from floodlit.timeslots.rules import JoinRefusal


def get_gateway() -> PaymentGateway:
    gateway = get_adapters().payment_gateway
    if gateway is None:
        raise UnavailableError(JoinRefusal.PAYMENTS_UNAVAILABLE, "PAYMENT_GATEWAY_URL is not set")
    return gateway


def build_outage_error() -> UnavailableError:
    return UnavailableError("processor_unavailable", "the payment gateway did not accept the call")
