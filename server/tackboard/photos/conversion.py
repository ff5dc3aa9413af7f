"""The child process that converts an image on stdin to the stored JPEG on stdout.

It imports only Pillow, so that nearly all of its memory limit is left for the image.
"""

import resource
import sys
from io import BytesIO

from PIL import ExifTags, Image, ImageCms, ImageOps

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
# A 50-megapixel camera saves up to 8160x6144 pixels.
MAX_PIXEL_COUNT = 51_000_000
MAX_MEMORY_BYTES = 280_000_000
MAX_CPU_SECONDS = 20
MAX_STORED_SIZE = (1600, 1600)
JPEG_QUALITY = 85
INVALID_IMAGE_EXIT_CODE = 65
# The color space of the ICC profile of each image mode; that of any other mode is RGB.
PROFILE_MODES = {"CMYK": "CMYK", "L": "L", "LA": "L"}


def main() -> None:
    resource.setrlimit(resource.RLIMIT_CPU, (MAX_CPU_SECONDS, MAX_CPU_SECONDS))
    # macOS, which is only for development, refuses a limit this low.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_AS, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))
    try:
        image = decode_image(sys.stdin.buffer.read())
    # Pillow's decoders report corrupt data, and a failed allocation, with several exception types.
    except (
        EOFError,
        IndexError,
        MemoryError,
        OSError,
        SyntaxError,
        ValueError,
        Image.DecompressionBombError,
    ):
        sys.exit(INVALID_IMAGE_EXIT_CODE)
    image.save(sys.stdout.buffer, "JPEG", quality=JPEG_QUALITY)


def decode_image(content: bytes) -> Image.Image:
    """Return the image upright, opaque, in sRGB, without metadata and within `MAX_STORED_SIZE`."""
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
        # Only the header has been read at this point.
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise ValueError(f"size {image.size} exceeds {MAX_PIXEL_COUNT} pixels")
        # With the smallest gap, a JPEG is decoded at the smallest scale that is large enough.
        image.thumbnail(MAX_STORED_SIZE, reducing_gap=1)
        canvas = Image.new("RGB", image.size, "white")
        canvas.paste(convert_to_srgb(image), mask=image.convert("RGBA"))
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    # Copy only this tag, because `exif_transpose` fails on any other that is malformed.
    canvas.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(canvas)


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """Treat an image whose ICC profile is missing or unusable as sRGB, as browsers do."""
    colors = image.convert(PROFILE_MODES.get(image.mode, "RGB"))
    try:
        profile = ImageCms.getOpenProfile(BytesIO(image.info.get("icc_profile") or b""))
        srgb_profile = ImageCms.createProfile("sRGB")
        return ImageCms.buildTransform(profile, srgb_profile, colors.mode, "RGB").apply(colors)
    except ImageCms.PyCMSError:
        return colors


if __name__ == "__main__":
    main()
