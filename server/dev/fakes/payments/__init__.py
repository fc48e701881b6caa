"""A fake card processor that speaks Hyperswitch's API, so the real adapter runs against it."""

from dev.fakes.payments.processor import API_KEY, URL_PREFIX, WEBHOOK_SECRET
from floodlit.adapters.payments.hyperswitch import HyperswitchGateway


def connect_gateway(origin: str) -> HyperswitchGateway:
    """Return the real adapter, pointed at the fake processor that `origin` serves."""
    gateway = HyperswitchGateway(origin + URL_PREFIX, API_KEY, WEBHOOK_SECRET)
    gateway.session.trust_env = False  # The origin is this computer, so no proxy applies.
    return gateway
