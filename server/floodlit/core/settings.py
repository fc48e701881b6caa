from typing import Annotated

from flask import current_app
from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

BaseUrl = Annotated[str, Field(pattern=r"^https?://"), AfterValidator(lambda url: url.rstrip("/"))]


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    secret_key: SecretStr = Field(min_length=32)
    public_url: BaseUrl
    database_url: str
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str
    redis_key_prefix: str = "floodlit"
    trusted_proxy_count: int = Field(default=0, ge=0)
    ratelimit_enabled: bool = True
    log_level: str = "INFO"

    mail_server: str | None = None
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_sender: str | None = None

    google_client_id: str | None = None

    push_enabled: bool = False
    expo_access_token: SecretStr | None = None

    s3_bucket: str | None = None
    s3_endpoint_url: BaseUrl | None = None
    s3_region: str = "us-east-1"
    s3_access_key_id: str | None = None
    s3_secret_access_key: SecretStr | None = None
    s3_public_url: BaseUrl | None = None

    payment_gateway_url: BaseUrl | None = None
    payment_api_key: SecretStr | None = None
    payment_webhook_secret: SecretStr | None = None
    payment_profile_id: str | None = None

    contact_email: str | None = None
    terms_url: str | None = None
    privacy_url: str | None = None

    ios_app_id: str | None = None
    android_package: str | None = None
    android_certificate_fingerprint: str | None = None


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
