"""Re-encodes uploaded photos. This blocks, so callers run it in a thread."""

from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from loadstamp.errors import InvalidInputError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 25_000_000
MAX_SIZE = (2048, 2048)
JPEG_QUALITY = 85


def flatten_to_rgb(image: Image.Image) -> Image.Image:
    """Return a copy without metadata, in which transparent areas are white."""
    flat_image = Image.new("RGB", image.size, "white")
    if image.has_transparency_data:
        image = image.convert("RGBA")
        flat_image.paste(image, mask=image)
    else:
        flat_image.paste(image)
    return flat_image


def encode_clean_jpeg(upload: BinaryIO) -> bytes:
    """Return the image upright and within MAX_SIZE, as a JPEG that holds only its pixels."""
    try:
        with Image.open(upload, formats=ACCEPTED_FORMATS) as image:
            # A large JPEG decodes at a fraction of its size, so the limit applies after this.
            image.draft("RGB", MAX_SIZE)
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise ValueError(f"size {image.size} exceeds {MAX_PIXEL_COUNT} pixels")
            image.thumbnail(MAX_SIZE)
            ImageOps.exif_transpose(image, in_place=True)
            clean_image = flatten_to_rgb(image)
    except (OSError, ValueError, SyntaxError, Image.DecompressionBombError) as error:
        message = f"photo must be a complete JPEG, PNG or WebP of at most {MAX_PIXEL_COUNT} pixels."
        raise InvalidInputError("invalid_photo", message) from error
    output = BytesIO()
    clean_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
