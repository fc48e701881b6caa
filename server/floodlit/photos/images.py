"""Turns an upload into its two JPEGs.

Decoding takes up to 600 MB and several seconds, so it runs in a child process: the worker's memory
does not grow, its event loop is not blocked, and a crash fails only that upload.
"""

import subprocess
import sys
from dataclasses import dataclass
from io import BytesIO
from threading import Lock
from typing import IO

from PIL import Image

from floodlit.core.errors import InvalidFieldError
from floodlit.photos import decoder
from floodlit.photos.decoder import ACCEPTED_FORMATS, MAX_MEGAPIXELS, ExitCode

THUMBNAIL_SIZE = (400, 400)
DECODER_TIMEOUT_SECONDS = 60

# A worker has one child process, and one upload in memory, at a time.
_decoder_lock = Lock()


@dataclass(frozen=True)
class EncodedPhoto:
    full_size: bytes
    thumbnail: bytes


def _run_decoder(file: IO[bytes]) -> bytes:
    with _decoder_lock:
        # -P keeps the script's directory, whose modules could shadow others, off the import path.
        result = subprocess.run(
            [sys.executable, "-P", decoder.__file__],
            input=file.read(),
            stdout=subprocess.PIPE,
            timeout=DECODER_TIMEOUT_SECONDS,
        )
    match result.returncode:
        case ExitCode.UNSUPPORTED:
            raise InvalidFieldError(
                "file", "photo_unsupported", f"file is not one of {', '.join(ACCEPTED_FORMATS)}"
            )
        case ExitCode.DAMAGED:
            raise InvalidFieldError("file", "photo_damaged", "file is truncated or corrupt")
        case ExitCode.TOO_MANY_PIXELS:
            raise InvalidFieldError(
                "file",
                "photo_too_many_pixels",
                f"image exceeds max_megapixels={MAX_MEGAPIXELS}",
                maxMegapixels=MAX_MEGAPIXELS,
            )
    result.check_returncode()
    return result.stdout


def encode_photo(file: IO[bytes]) -> EncodedPhoto:
    full_size = _run_decoder(file)
    thumbnail = Image.open(BytesIO(full_size))
    thumbnail.thumbnail(THUMBNAIL_SIZE)
    return EncodedPhoto(full_size, decoder.encode_jpeg(thumbnail))
