import os

from flask import Flask
from flask_cors import CORS
from pydantic import SecretStr

from dev.fakes.feeds import create_dev_feed_client
from dev.fakes.google_identity import create_dev_google_identity
from dev.fakes.mail import create_dev_mailer
from dev.fakes.payments import create_dev_payment_gateway
from dev.fakes.photos import create_dev_photo_store
from dev.fakes.push import create_dev_push_client
from dev.services import get_database_url, get_redis_url
from floodlit.adapters import Adapters
from floodlit.app import create_app
from floodlit.core.modules import import_modules
from floodlit.core.settings import Settings


def create_dev_settings() -> Settings:
    return Settings(
        secret_key=SecretStr("development-only-secret-key-0123456789"),
        public_url=os.environ.get("PUBLIC_URL", "http://localhost:8000"),
        database_url=get_database_url(),
        redis_url=get_redis_url(),
        contact_email="support@example.com",
        terms_url="https://example.com/terms",
        privacy_url="https://example.com/privacy",
    )


def create_dev_app() -> Flask:
    settings = create_dev_settings()
    adapters = Adapters(
        feed_client=create_dev_feed_client(settings),
        google_identity=create_dev_google_identity(settings),
        mailer=create_dev_mailer(settings),
        payment_gateway=create_dev_payment_gateway(settings),
        photo_store=create_dev_photo_store(settings),
        push_client=create_dev_push_client(settings),
    )
    app = create_app(settings, adapters)
    for module in import_modules("dev", "routes"):
        app.register_blueprint(module.blueprint)
    # The browser preview is served from another port.
    CORS(app, max_age=600)
    return app
