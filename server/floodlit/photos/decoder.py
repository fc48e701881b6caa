"""A program that turns the image on stdin into an upright JPEG, without metadata, on stdout.

It imports nothing of the server, so that it starts quickly.
"""

import sys
from enum import IntEnum
from io import BytesIO

from PIL import Image, ImageOps, UnidentifiedImageError

MAX_MEGAPIXELS = 50
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
FULL_SIZE = (1600, 1600)
JPEG_QUALITY = 82


class ExitCode(IntEnum):
    """Python itself exits with 1 or 2."""

    SUCCESS = 0
    UNSUPPORTED = 10
    DAMAGED = 11
    TOO_MANY_PIXELS = 12


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _decode_upright(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # Converting 16-bit grayscale directly would clip it to white.
        image = image.point(lambda value: value / 256).convert("L")
    # With this gap, a JPEG is decoded at the smallest scale that still covers FULL_SIZE.
    image.thumbnail(FULL_SIZE, reducing_gap=1)
    ImageOps.exif_transpose(image, in_place=True)
    # A new image has none of the source's metadata, and gives transparency a background.
    canvas = Image.new("RGBA", image.size, "white")
    canvas.alpha_composite(image.convert("RGBA"))
    return canvas.convert("RGB")


def convert_standard_input() -> ExitCode:
    # The check below replaces Pillow's own, which only warns up to twice its limit.
    Image.MAX_IMAGE_PIXELS = None
    try:
        # This reads the header only, so an oversized image is refused before it is decoded.
        image = Image.open(BytesIO(sys.stdin.buffer.read()), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            return ExitCode.TOO_MANY_PIXELS
        upright_image = _decode_upright(image)
    except UnidentifiedImageError:
        return ExitCode.UNSUPPORTED
    except (OSError, SyntaxError, ValueError):
        return ExitCode.DAMAGED
    sys.stdout.buffer.write(encode_jpeg(upright_image))
    return ExitCode.SUCCESS


if __name__ == "__main__":
    sys.exit(convert_standard_input())
