"""Turns an upload into upright JPEGs that carry no metadata."""

from dataclasses import dataclass
from io import BytesIO
from threading import Lock

from gevent import get_hub
from gevent.util import wrap_errors
from PIL import Image, ImageOps, UnidentifiedImageError

from floodlit.core.errors import InvalidFieldError

MAX_MEGAPIXELS = 50
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
FULL_SIZE = (1600, 1600)
THUMBNAIL_SIZE = (400, 400)
JPEG_QUALITY = 82

# The stricter check in `_open_image` replaces Pillow's own, which only warns up to twice its limit.
Image.MAX_IMAGE_PIXELS = None

# One image at a time bounds a worker's memory.
_encoding_lock = Lock()


@dataclass(frozen=True)
class EncodedPhoto:
    full_size: bytes
    thumbnail: bytes


def _open_image(content: bytes) -> Image.Image:
    """Read the header only, so that an oversized image is refused before it is decoded."""
    image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
    if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
        raise InvalidFieldError(
            "file",
            "photo_too_many_pixels",
            f"size={image.width}x{image.height} exceeds max_megapixels={MAX_MEGAPIXELS}",
            maxMegapixels=MAX_MEGAPIXELS,
        )
    return image


def _decode_upright(content: bytes) -> Image.Image:
    image = _open_image(content)
    if image.mode == "I;16":
        # Converting 16-bit grayscale directly would clip it to white.
        image = image.point(lambda value: value / 256).convert("L")
    image.thumbnail(FULL_SIZE)
    ImageOps.exif_transpose(image, in_place=True)
    # A new image has none of the source's metadata, and gives transparency a background.
    canvas = Image.new("RGBA", image.size, "white")
    canvas.alpha_composite(image.convert("RGBA"))
    return canvas.convert("RGB")


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def encode_photo(content: bytes) -> EncodedPhoto:
    try:
        image = _decode_upright(content)
    except UnidentifiedImageError:
        raise InvalidFieldError(
            "file", "photo_unsupported", f"file is not one of {', '.join(ACCEPTED_FORMATS)}"
        ) from None
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidFieldError("file", "photo_damaged", f"decoding failed: {error}") from None
    full_size = _encode_jpeg(image)
    image.thumbnail(THUMBNAIL_SIZE)
    return EncodedPhoto(full_size, _encode_jpeg(image))


def encode_photo_in_thread(content: bytes) -> EncodedPhoto:
    """Keep the decoding off the event loop, where it would block every other request."""
    # gevent prints a traceback for an exception that leaves a thread, so a refusal is returned.
    with _encoding_lock:
        result = get_hub().threadpool.apply(
            wrap_errors((InvalidFieldError,), encode_photo), (content,)
        )
    if isinstance(result, InvalidFieldError):
        raise result
    return result
