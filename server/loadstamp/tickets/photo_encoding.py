"""Re-encodes uploaded photos. Pillow is imported inside functions, for the child process alone."""

import asyncio
from io import BytesIO
from typing import Protocol

from loadstamp.process_pool import ProcessPool

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 25_000_000
MAX_SIZE = (2048, 2048)
JPEG_QUALITY = 85


class InvalidPhotoError(ValueError):
    pass


class Upload(Protocol):
    async def read(self) -> bytes: ...


def encode_clean_jpeg(content: bytes) -> bytes:
    """Return the image upright and within MAX_SIZE, as a JPEG that holds only its pixels."""
    from PIL import Image, ImageOps

    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            # A large JPEG decodes at a fraction of its size, so the limit applies after this.
            image.draft("RGB", MAX_SIZE)
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise ValueError(f"size {image.size} exceeds {MAX_PIXEL_COUNT} pixels")
            image.thumbnail(MAX_SIZE)
            upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    except (OSError, ValueError, SyntaxError, Image.DecompressionBombError) as error:
        message = f"photo must be a complete JPEG, PNG or WebP of at most {MAX_PIXEL_COUNT} pixels."
        raise InvalidPhotoError(message) from error
    # A new image carries no metadata, and gives transparent areas a background.
    clean_image = Image.new("RGB", upright_image.size, "white")
    clean_image.paste(upright_image, mask=upright_image)
    output = BytesIO()
    clean_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


class PhotoEncoder(ProcessPool):
    """Encodes in a child process, because one upload can decode to hundreds of megabytes."""

    def __init__(self) -> None:
        super().__init__(process_count=1)
        self._lock = asyncio.Lock()

    async def encode_upload(self, upload: Upload) -> bytes:
        """Raises InvalidPhotoError. Only the upload whose turn has come is read into memory."""
        async with self._lock:
            return await self.run_function(encode_clean_jpeg, await upload.read())
