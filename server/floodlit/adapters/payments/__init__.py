from floodlit.adapters.payments.gateway import PaymentGateway
from floodlit.adapters.payments.hyperswitch import HyperswitchGateway
from floodlit.core.settings import Settings

__all__ = ["PaymentGateway", "create_payment_gateway"]


def create_payment_gateway(settings: Settings) -> PaymentGateway | None:
    if settings.payment_gateway_url is None:
        return None
    if settings.payment_api_key is None or settings.payment_webhook_secret is None:
        raise ValueError("PAYMENT_GATEWAY_URL needs PAYMENT_API_KEY and PAYMENT_WEBHOOK_SECRET")
    return HyperswitchGateway(
        base_url=settings.payment_gateway_url,
        api_key=settings.payment_api_key.get_secret_value(),
        webhook_secret=settings.payment_webhook_secret.get_secret_value(),
        profile_id=settings.payment_profile_id,
    )
