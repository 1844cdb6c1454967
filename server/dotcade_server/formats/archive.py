"""Reads and writes `.dotcade` archives, the format of src/core/program/archive.js."""

import zlib
from dataclasses import dataclass
from io import BytesIO
from typing import Literal
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile

from pydantic import BaseModel, ValidationError

from dotcade_server.domain.items import ItemContent
from dotcade_server.domain.programs import MAX_SOURCE_BYTES, MAX_THUMBNAIL_BYTES, ProgramKind
from dotcade_server.errors import ErrorCode, InvalidFieldError, ServiceError
from dotcade_server.formats.content import (
    MAX_ENCODED_DISK_BYTES,
    validate_data_disk,
    validate_source,
    validate_thumbnail,
)

MANIFEST_FILE = "manifest.json"
SOURCE_FILE = "source.bas"
DISK_FILE = "disk.bin"
THUMBNAIL_FILE = "thumbnail.png"

MAX_MANIFEST_BYTES = 16 * 1024
FILE_LIMITS = {
    MANIFEST_FILE: (MAX_MANIFEST_BYTES, ErrorCode.BODY_TOO_LARGE),
    SOURCE_FILE: (MAX_SOURCE_BYTES, ErrorCode.SOURCE_TOO_LARGE),
    DISK_FILE: (MAX_ENCODED_DISK_BYTES, ErrorCode.DISK_TOO_LARGE),
    THUMBNAIL_FILE: (MAX_THUMBNAIL_BYTES, ErrorCode.THUMBNAIL_TOO_LARGE),
}
# zipfile has no common base class for the errors that damaged input causes.
DAMAGED_ARCHIVE_ERRORS = (BadZipFile, EOFError, KeyError, OverflowError, RuntimeError, ValueError, zlib.error)


class ArchiveOrigin(BaseModel):
    id: UUID
    title: str | None = None
    handle: str | None = None


class Manifest(BaseModel):
    format: Literal["dotcade"]
    version: Literal[1]
    name: str
    kind: ProgramKind
    origin: ArchiveOrigin | None = None
    checksums: dict[str, str]


@dataclass(frozen=True)
class Archive:
    name: str
    kind: ProgramKind
    origin: ArchiveOrigin | None
    content: ItemContent


def _compute_checksum(data: bytes) -> str:
    return f"{zlib.crc32(data):08x}"


def _read_file(zip_file: ZipFile, file_name: str) -> bytes:
    max_bytes, error_code = FILE_LIMITS[file_name]
    info = zip_file.getinfo(file_name)
    if info.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
        raise ValueError(f"{file_name} has unsupported compression method {info.compress_type}")
    if info.file_size > max_bytes:
        raise ServiceError(error_code, f"{file_name} inflates to more than {max_bytes} bytes")
    with zip_file.open(info) as file:
        # The argument bounds the inflated size even if the header understates it.
        return file.read(max_bytes + 1)


def _read_archive(zip_file: ZipFile) -> Archive:
    files = {file_name: _read_file(zip_file, file_name) for file_name in FILE_LIMITS}
    manifest = Manifest.model_validate_json(files.pop(MANIFEST_FILE).decode("utf-8-sig"))
    for file_name, data in files.items():
        if manifest.checksums.get(file_name) != _compute_checksum(data):
            raise ValueError(f"{file_name} does not match its checksum")
    source_code = files[SOURCE_FILE].decode("utf-8-sig").replace("\r\n", "\n").replace("\r", "\n")
    content = ItemContent(
        source_code=validate_source(source_code),
        data_disk=validate_data_disk(files[DISK_FILE]),
        screenshot=validate_thumbnail(files[THUMBNAIL_FILE]),
    )
    return Archive(manifest.name, manifest.kind, manifest.origin, content)


def decode_archive(data: bytes) -> Archive:
    """Validate and unpack an archive, which must have a thumbnail. Raise ServiceError if it is refused."""
    try:
        with ZipFile(BytesIO(data)) as zip_file:
            return _read_archive(zip_file)
    except ValidationError as error:
        raise InvalidFieldError("archive", "invalid_archive", f"{MANIFEST_FILE} is not a version 1 manifest") from error
    except DAMAGED_ARCHIVE_ERRORS as error:
        raise InvalidFieldError("archive", "invalid_archive", f"invalid archive: {error}") from error


def encode_archive(archive: Archive) -> bytes:
    files = {
        SOURCE_FILE: archive.content.source_code.encode(),
        DISK_FILE: archive.content.data_disk,
        THUMBNAIL_FILE: archive.content.screenshot,
    }
    checksums = {file_name: _compute_checksum(data) for file_name, data in files.items()}
    manifest = Manifest(
        format="dotcade", version=1, name=archive.name, kind=archive.kind, origin=archive.origin, checksums=checksums
    )
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as zip_file:
        zip_file.writestr(MANIFEST_FILE, manifest.model_dump_json())
        for file_name, data in files.items():
            zip_file.writestr(file_name, data)
    return output.getvalue()
