import pytest

from floodlit.adapters.photos import PhotoStoreError, create_photo_store


def test_put_stores_jpeg(s3_store):
    s3_store.put_jpeg("put.jpg", b"jpeg")

    stored_object = s3_store.client.get_object(Bucket="photos", Key="put.jpg")

    assert (stored_object["Body"].read(), stored_object["ContentType"]) == (b"jpeg", "image/jpeg")


def test_delete_is_repeatable(s3_store):
    s3_store.put_jpeg("delete.jpg", b"jpeg")

    s3_store.delete_object("delete.jpg")
    s3_store.delete_object("delete.jpg")

    assert s3_store.client.list_objects_v2(Bucket="photos", Prefix="delete")["KeyCount"] == 0


def test_url_is_under_public_url(s3_store):
    assert s3_store.get_url("a.jpg") == "https://cdn.example/a.jpg"


def test_missing_bucket_raises_store_error(s3_settings):
    store = create_photo_store(s3_settings.model_copy(update={"s3_bucket": "missing"}))

    with pytest.raises(PhotoStoreError):
        store.put_jpeg("a.jpg", b"jpeg")


def test_bucket_without_public_url_stops_the_start(s3_settings):
    with pytest.raises(ValueError, match="S3_PUBLIC_URL"):
        create_photo_store(s3_settings.model_copy(update={"s3_public_url": None}))
