"""Checks of a program's source, data disk and thumbnail.

Each raises ServiceError for data above a size limit and ValueError for malformed data.
"""

import struct
from io import BytesIO

from PIL.PngImagePlugin import PngImageFile

from dotcade_server.domain.programs import MAX_DISK_BYTES, MAX_SOURCE_BYTES, MAX_THUMBNAIL_BYTES, SCREEN_SIZE
from dotcade_server.errors import ErrorCode, ServiceError

DISK_FORMAT_VERSION = 1
DISK_ENTRY_COUNT = 16
# The version byte, then for each entry an index, a comment length, the longest comment and a data length.
MAX_ENCODED_DISK_BYTES = 1 + DISK_ENTRY_COUNT * (1 + 1 + 255 + 2) + MAX_DISK_BYTES


def validate_text(text: str) -> str:
    """Reject the two things that PostgreSQL cannot store as text: NUL and lone surrogates."""
    if b"\0" in text.encode():
        raise ValueError("text contains a NUL character")
    return text


def validate_source(source_code: str) -> str:
    if len(validate_text(source_code).encode()) > MAX_SOURCE_BYTES:
        raise ServiceError(ErrorCode.SOURCE_TOO_LARGE, f"source exceeds {MAX_SOURCE_BYTES} bytes")
    return source_code


def _read_bytes(stream: BytesIO, byte_count: int) -> bytes:
    data = stream.read(byte_count)
    if len(data) < byte_count:
        raise ValueError("data disk is truncated")
    return data


def validate_data_disk(data_disk: bytes) -> bytes:
    stream = BytesIO(data_disk)
    (version,) = _read_bytes(stream, 1)
    if version != DISK_FORMAT_VERSION:
        raise ValueError(f"data disk has version {version}, expected {DISK_FORMAT_VERSION}")
    previous_index = -1
    total_size = 0
    while stream.tell() < len(data_disk):
        index, comment_size = _read_bytes(stream, 2)
        _read_bytes(stream, comment_size)
        entry_size = int.from_bytes(_read_bytes(stream, 2), "little")
        _read_bytes(stream, entry_size)
        if not previous_index < index < DISK_ENTRY_COUNT or entry_size == 0:
            raise ValueError(f"data disk entry {index} is empty, out of order or out of range")
        previous_index = index
        total_size += entry_size
    if total_size > MAX_DISK_BYTES:
        raise ServiceError(ErrorCode.DISK_TOO_LARGE, f"data disk exceeds {MAX_DISK_BYTES} bytes")
    return data_disk


def validate_thumbnail(png: bytes) -> bytes:
    if len(png) > MAX_THUMBNAIL_BYTES:
        raise ServiceError(ErrorCode.THUMBNAIL_TOO_LARGE, f"thumbnail exceeds {MAX_THUMBNAIL_BYTES} bytes")
    try:
        with PngImageFile(BytesIO(png)) as image:
            # The size comes from the header, so an enormous image is refused before it is decoded.
            if image.size != SCREEN_SIZE:
                raise ValueError(f"thumbnail has size {image.size}, expected {SCREEN_SIZE}")
            image.load()
    except (OSError, SyntaxError, struct.error) as error:
        raise ValueError("thumbnail is not a valid PNG image") from error
    return png
