from io import BytesIO

import pytest
from PIL import ExifTags, Image

from floodlit.adapters.photos import PhotoStoreError
from floodlit.photos.routes import MAX_PHOTO_BYTES


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def open_stored_image(photo_store, url):
    return Image.open(BytesIO((photo_store.directory / url.rsplit("/", 1)[1]).read_bytes()))


@pytest.fixture
def rotated_jpeg():
    """A 400x300 JPEG with a red left half, orientation 6, GPS data, XMP and a comment."""
    image = Image.new("RGB", (400, 300), "blue")
    image.paste("red", (0, 0, 200, 300))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (51.0, 31.0, 58.0)
    return encode_image(image, exif=exif, comment="home", xmp=b"<x:xmpmeta/>")


def test_rotated_jpeg_is_stored_upright(upload_photo, create_user, photo_store, rotated_jpeg):
    image = open_stored_image(photo_store, upload_photo(create_user(), rotated_jpeg).json["url"])

    assert image.size == (300, 400)
    assert image.getpixel((150, 20))[0] > 200


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
def test_stored_images_have_no_metadata(
    upload_photo, create_user, photo_store, rotated_jpeg, url_field
):
    photo = upload_photo(create_user(), rotated_jpeg).json

    segments = open_stored_image(photo_store, photo[url_field]).applist

    assert [name for name, _ in segments] == ["APP0"]


def test_large_image_is_stored_in_two_sizes(upload_photo, create_user, photo_store):
    photo = upload_photo(create_user(), encode_image(Image.new("RGB", (4000, 2000)))).json

    assert open_stored_image(photo_store, photo["url"]).size == (1600, 800)
    assert open_stored_image(photo_store, photo["thumbnailUrl"]).size == (400, 200)


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_level"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", 255),
        ("I;16", 32768, "PNG", 128),
        ("CMYK", (0, 0, 0, 255), "JPEG", 0),
        ("RGB", (90, 90, 90), "WEBP", 90),
    ],
)
def test_other_color_modes_keep_their_brightness(
    upload_photo, create_user, photo_store, mode, color, image_format, expected_level
):
    content = encode_image(Image.new(mode, (20, 20), color), image_format)

    image = open_stored_image(photo_store, upload_photo(create_user(), content).json["url"])

    assert image.getpixel((5, 5))[1] == pytest.approx(expected_level, abs=3)


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"%PDF-1.7 not an image", "photo_unsupported", id="non-image"),
        pytest.param(b"", "photo_unsupported", id="empty"),
        pytest.param(
            encode_image(Image.effect_noise((400, 300), 60))[:3000], "photo_damaged", id="truncated"
        ),
        pytest.param(
            encode_image(Image.new("1", (7100, 7100)), "PNG"), "photo_too_many_pixels", id="pixels"
        ),
    ],
)
def test_unusable_file_is_refused(upload_photo, create_user, content, expected_code):
    response = upload_photo(create_user(), content)

    assert (response.status_code, response.json["code"]) == (422, expected_code)


@pytest.mark.parametrize("excess_bytes", [1, 1024 * 1024])
def test_file_over_size_limit_is_refused(upload_photo, create_user, excess_bytes):
    assert upload_photo(create_user(), bytes(MAX_PHOTO_BYTES + excess_bytes)).status_code == 413


@pytest.mark.parametrize("form", [{}, {"file": "text"}])
def test_request_without_file_part_names_the_field(create_client, create_user, form):
    response = create_client(create_user()).post("/api/v1/photos", data=form)

    assert list(response.json["fieldErrors"]) == ["file"]


def test_upload_without_store_is_unavailable(upload_photo, create_user, adapters):
    adapters.photo_store = None

    assert upload_photo(create_user()).json["code"] == "photos_unavailable"


def test_store_failure_is_unavailable(upload_photo, create_user, photo_store):
    def fail_put(key, content):
        raise PhotoStoreError("connection refused")

    photo_store.put_jpeg = fail_put

    assert upload_photo(create_user()).status_code == 503
