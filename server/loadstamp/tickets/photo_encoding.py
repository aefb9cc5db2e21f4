"""Re-encodes uploaded photos. This blocks, so callers run it in a thread."""

from io import BytesIO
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
