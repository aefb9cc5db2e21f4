"""Decodes and stores photos. These functions block, so callers run them in a thread."""

import os
from io import BytesIO
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import BinaryIO

from PIL import Image, ImageOps

from loadstamp.errors import InvalidInputError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 25_000_000
MAX_SIZE = (2048, 2048)
JPEG_QUALITY = 85


def encode_clean_jpeg(upload: BinaryIO) -> bytes:
    """Return the image upright and within MAX_SIZE, as a JPEG that holds only its pixels."""
    try:
        with Image.open(upload, formats=ACCEPTED_FORMATS) as image:
            # A large JPEG decodes at a fraction of its size, so the limit applies after this.
            image.draft("RGB", MAX_SIZE)
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise ValueError(f"size {image.size} exceeds {MAX_PIXEL_COUNT} pixels")
            image.thumbnail(MAX_SIZE)
            upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    except (OSError, ValueError, SyntaxError, Image.DecompressionBombError) as error:
        message = f"photo must be a complete JPEG, PNG or WebP of at most {MAX_PIXEL_COUNT} pixels."
        raise InvalidInputError("invalid_photo", message) from error
    # A new image carries no metadata, and gives transparent areas a background.
    clean_image = Image.new("RGB", upright_image.size, "white")
    clean_image.paste(upright_image, mask=upright_image)
    output = BytesIO()
    clean_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def write_durably(path: Path, content: bytes) -> None:
    """Write `path` so that a crash leaves either no file or the whole file."""
    path.parent.mkdir(parents=True, exist_ok=True)
    with NamedTemporaryFile(dir=path.parent, delete=False) as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())
    os.replace(file.name, path)
    sync_directory(path.parent)
    sync_directory(path.parent.parent)
