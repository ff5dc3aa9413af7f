"""Conversion of an uploaded image in a child process, whose memory the kernel limits.

An image's header does not tell how much memory its pixels and metadata take to decode.
"""

import asyncio
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from typing import BinaryIO

from tackboard.core.errors import InvalidFieldError
from tackboard.photos import conversion

# -P keeps the working directory out of the import path.
CONVERSION_COMMAND = (sys.executable, "-P", "-m", conversion.__name__)

conversion_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="photo-conversion")


async def convert_upload(upload: BinaryIO) -> bytes:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(conversion_executor, convert_to_jpeg, upload)


def convert_to_jpeg(upload: BinaryIO) -> bytes:
    process = subprocess.run(
        CONVERSION_COMMAND, input=upload.read(), stdout=subprocess.PIPE, check=False
    )
    # A negative code is a signal: the CPU limit, or a decoder's crash.
    if process.returncode == conversion.INVALID_IMAGE_EXIT_CODE or process.returncode < 0:
        raise InvalidFieldError(
            "file",
            f"file must be a JPEG, PNG or WebP image of at most {conversion.MAX_PIXEL_COUNT} "
            f"pixels that decodes within {conversion.MAX_MEMORY_BYTES} bytes of memory",
            "unusable_photo",
        )
    process.check_returncode()
    return process.stdout
