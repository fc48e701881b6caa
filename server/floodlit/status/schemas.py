from typing import Literal

from floodlit.core.schemas import Schema


class Health(Schema):
    status: Literal["ok"]


class ServerConfig(Schema):
    is_google_sign_in_enabled: bool
    is_mail_enabled: bool
    is_payments_enabled: bool
    is_photos_enabled: bool
    is_push_enabled: bool
    contact_email: str | None
    terms_url: str | None
    privacy_url: str | None
