"""Conversion of an uploaded image in a child process, whose memory the kernel limits.

An image's header does not tell how much memory its pixels and metadata take to decode.
"""

import subprocess
import sys
from typing import BinaryIO

from tackboard.core.errors import InvalidFieldError
from tackboard.photos import conversion

# -P keeps the working directory out of the import path.
CONVERSION_COMMAND = (sys.executable, "-P", "-m", conversion.__name__)

REFUSAL_MESSAGE = (
    "file must be a JPEG, PNG or WebP image of at most "
    f"{conversion.MAX_PIXEL_COUNT // 1_000_000} megapixels that decodes in "
    f"{conversion.MAX_MEMORY_BYTES // 1_000_000} MB, which allows about 24 megapixels for a PNG "
    "with transparency and 12 for a WebP"
)


def convert_to_jpeg(upload: BinaryIO) -> bytes:
    process = subprocess.run(
        CONVERSION_COMMAND, input=upload.read(), stdout=subprocess.PIPE, check=False
    )
    # A negative code is a signal: the CPU limit, or a decoder's crash.
    if process.returncode == conversion.INVALID_IMAGE_EXIT_CODE or process.returncode < 0:
        raise InvalidFieldError("file", REFUSAL_MESSAGE, "unusable_photo")
    process.check_returncode()
    return process.stdout
