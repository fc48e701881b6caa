from sqlalchemy import select

from floodlit.adapters import get_adapters
from floodlit.core.database import db
from floodlit.core.routing import API_PREFIX, ApiBlueprint
from floodlit.core.settings import get_settings
from floodlit.status.schemas import Health, ServerConfig

blueprint = ApiBlueprint(__name__, url_prefix="")


@blueprint.get("/health", is_public=True)
def get_health() -> Health:
    """Answer 503 without the database. Browsing and joining work without Redis."""
    db.session.execute(select(1))
    return Health(status="ok")


@blueprint.get(f"{API_PREFIX}/config", is_public=True)
def get_server_config() -> ServerConfig:
    """Say which optional features this deployment offers."""
    adapters = get_adapters()
    settings = get_settings()
    return ServerConfig(
        is_google_sign_in_enabled=adapters.google_identity is not None,
        is_mail_enabled=adapters.mailer is not None,
        is_payments_enabled=adapters.payment_gateway is not None,
        is_photos_enabled=adapters.photo_store is not None,
        is_push_enabled=adapters.push_client is not None,
        contact_email=settings.contact_email,
        terms_url=settings.terms_url,
        privacy_url=settings.privacy_url,
    )
