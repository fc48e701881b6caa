import pytest
from moto.server import ThreadedMotoServer
from pydantic import SecretStr

from floodlit.adapters.photos import PhotoStoreError, create_photo_store


@pytest.fixture(scope="module")
def s3_settings(settings):
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    yield settings.model_copy(
        update={
            "s3_bucket": "photos",
            "s3_endpoint_url": f"http://127.0.0.1:{server.get_host_and_port()[1]}",
            "s3_access_key_id": "test",
            "s3_secret_access_key": SecretStr("test"),
            "s3_public_url": "https://cdn.example",
        }
    )
    server.stop()


@pytest.fixture(scope="module")
def store(s3_settings):
    store = create_photo_store(s3_settings)
    store.client.create_bucket(Bucket="photos")
    return store


def test_put_stores_jpeg(store):
    store.put_jpeg("put.jpg", b"jpeg")

    stored_object = store.client.get_object(Bucket="photos", Key="put.jpg")

    assert (stored_object["Body"].read(), stored_object["ContentType"]) == (b"jpeg", "image/jpeg")


def test_delete_is_repeatable(store):
    store.put_jpeg("delete.jpg", b"jpeg")

    store.delete_object("delete.jpg")
    store.delete_object("delete.jpg")

    assert store.client.list_objects_v2(Bucket="photos", Prefix="delete")["KeyCount"] == 0


def test_url_is_under_public_url(store):
    assert store.get_url("a.jpg") == "https://cdn.example/a.jpg"


def test_missing_bucket_raises_store_error(s3_settings):
    store = create_photo_store(s3_settings.model_copy(update={"s3_bucket": "missing"}))

    with pytest.raises(PhotoStoreError):
        store.put_jpeg("a.jpg", b"jpeg")


def test_bucket_without_public_url_stops_the_start(s3_settings):
    with pytest.raises(ValueError, match="S3_PUBLIC_URL"):
        create_photo_store(s3_settings.model_copy(update={"s3_public_url": None}))
