"""Clients of outside services. The entry point chooses them; None turns the feature off."""

from dataclasses import dataclass

from flask import current_app

from floodlit.adapters.feeds import FeedClient, HttpFeedClient
from floodlit.adapters.google_identity import GoogleIdentity, create_google_identity
from floodlit.adapters.mail import Mailer, create_mailer
from floodlit.adapters.payments import PaymentGateway, create_payment_gateway
from floodlit.adapters.photos import PhotoStore, create_photo_store
from floodlit.adapters.push import PushClient, create_push_client
from floodlit.core.settings import Settings


@dataclass
class Adapters:
    feed_client: FeedClient | None = None
    google_identity: GoogleIdentity | None = None
    mailer: Mailer | None = None
    payment_gateway: PaymentGateway | None = None
    photo_store: PhotoStore | None = None
    push_client: PushClient | None = None


def create_adapters(settings: Settings) -> Adapters:
    return Adapters(
        feed_client=HttpFeedClient(),
        google_identity=create_google_identity(settings),
        mailer=create_mailer(settings),
        payment_gateway=create_payment_gateway(settings),
        photo_store=create_photo_store(settings),
        push_client=create_push_client(settings),
    )


def get_adapters() -> Adapters:
    adapters: Adapters = current_app.extensions["adapters"]
    return adapters
