from typing import Protocol

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from floodlit.core.settings import Settings

# A key is never written twice.
CACHE_CONTROL = "public, max-age=31536000, immutable"


class PhotoStoreError(Exception):
    pass


class PhotoStore(Protocol):
    def get_url(self, key: str) -> str: ...

    def put_jpeg(self, key: str, content: bytes) -> None: ...

    def delete_object(self, key: str) -> None:
        """A missing key is not an error."""


class S3PhotoStore:
    def __init__(self, settings: Settings) -> None:
        secret_key = settings.s3_secret_access_key
        required_values = {
            "S3_PUBLIC_URL": settings.s3_public_url,
            "S3_ACCESS_KEY_ID": settings.s3_access_key_id,
            "S3_SECRET_ACCESS_KEY": secret_key,
        }
        missing_names = [name for name, value in required_values.items() if value is None]
        if missing_names or secret_key is None or settings.s3_bucket is None:
            raise ValueError(f"S3_BUCKET requires {', '.join(missing_names)}")
        self.bucket = settings.s3_bucket
        self.public_url = settings.s3_public_url
        self.client = boto3.client(
            "s3",
            endpoint_url=settings.s3_endpoint_url,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=secret_key.get_secret_value(),
            config=Config(connect_timeout=3, read_timeout=10, retries={"total_max_attempts": 2}),
        )

    def get_url(self, key: str) -> str:
        return f"{self.public_url}/{key}"

    def put_jpeg(self, key: str, content: bytes) -> None:
        try:
            self.client.put_object(
                Bucket=self.bucket,
                Key=key,
                Body=content,
                ContentType="image/jpeg",
                CacheControl=CACHE_CONTROL,
            )
        except (BotoCoreError, ClientError) as error:
            raise PhotoStoreError(f"put of key={key} failed: {error}") from error

    def delete_object(self, key: str) -> None:
        try:
            self.client.delete_object(Bucket=self.bucket, Key=key)
        except (BotoCoreError, ClientError) as error:
            raise PhotoStoreError(f"delete of key={key} failed: {error}") from error


def create_photo_store(settings: Settings) -> PhotoStore | None:
    return S3PhotoStore(settings) if settings.s3_bucket else None
