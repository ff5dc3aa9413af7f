"""Conversion of an uploaded image to the JPEG that is stored."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps

from tackboard.core.errors import InvalidFieldError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 50_000_000
MAX_STORED_SIZE = (1600, 1600)
JPEG_QUALITY = 85

# A decoded image takes up to 200 MB, so only two are converted at a time.
conversion_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="photo-conversion")


async def convert_upload(upload: BinaryIO) -> bytes:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(conversion_executor, convert_to_jpeg, upload)


def convert_to_jpeg(upload: BinaryIO) -> bytes:
    output = BytesIO()
    try:
        decode_image(upload).save(output, "JPEG", quality=JPEG_QUALITY)
    # Pillow's decoders report corrupt data with several exception types.
    except (IndexError, OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        raise InvalidFieldError(
            "file", f"file must be a JPEG, PNG or WebP image of at most {MAX_PIXEL_COUNT} pixels"
        ) from error
    return output.getvalue()


def decode_image(upload: BinaryIO) -> Image.Image:
    """Return the image upright, opaque, without metadata and within `MAX_STORED_SIZE`."""
    with Image.open(upload, formats=ACCEPTED_FORMATS) as image:
        # Only the header has been read at this point.
        pixel_count = image.width * image.height
        if pixel_count > MAX_PIXEL_COUNT:
            raise InvalidFieldError(
                "file", f"file must have at most {MAX_PIXEL_COUNT} pixels, got {pixel_count}"
            )
        image.thumbnail(MAX_STORED_SIZE)
        pixels = image.convert("RGBA")
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    canvas = Image.new("RGB", pixels.size, "white")
    canvas.paste(pixels, mask=pixels)
    # Copy only this tag, because `exif_transpose` fails on any other that is malformed.
    canvas.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(canvas)
