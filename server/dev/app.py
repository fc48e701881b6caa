import os

from flask import Flask
from flask_cors import CORS
from pydantic import SecretStr

from dev.fakes.feeds import FakeFeedClient
from dev.fakes.google_identity import FakeGoogleIdentity
from dev.fakes.mail import MailCatcher
from dev.fakes.payments import connect_gateway
from dev.fakes.photos import PHOTO_DIRECTORY, LocalPhotoStore
from dev.fakes.push import PushCatcher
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
        feed_client=FakeFeedClient(settings),
        google_identity=FakeGoogleIdentity(),
        mailer=MailCatcher(settings),
        payment_gateway=connect_gateway(settings.public_url),
        photo_store=LocalPhotoStore(PHOTO_DIRECTORY, f"{settings.public_url}/dev/photos"),
        push_client=PushCatcher(settings),
    )
    app = create_app(settings, adapters)
    for module in import_modules("dev", "routes"):
        app.register_blueprint(module.blueprint)
    # The browser preview is served from another port.
    CORS(app, max_age=600)
    return app
