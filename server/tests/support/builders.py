import base64
import json
import zlib
from io import BytesIO
from uuid import uuid4
from zipfile import ZIP_DEFLATED, ZipFile

from PIL import Image

from dotcade_server.settings import Settings

SOURCE_CODE = 'PRINT "HI"\n'
TOKEN_SECRET = "token-secret-for-tests-0123456789abcdef"


def build_settings(**overrides):
    return Settings(**{"token_secret": TOKEN_SECRET, "bcrypt_rounds": 4, **overrides})


def encode_base64(data):
    return base64.b64encode(data).decode()


def build_image(color="teal", size=(160, 128), image_format="PNG"):
    output = BytesIO()
    Image.new("RGB", size, color).save(output, image_format)
    return output.getvalue()


def build_disk(*entries):
    """Each entry is a pair of an index and its data."""
    return b"\x01" + b"".join(
        bytes([index, 4]) + b"DATA" + len(data).to_bytes(2, "little") + data for index, data in entries
    )


DATA_DISK = build_disk((2, b"\xff\xfe\x00"))


def build_archive(*, source=None, disk=DATA_DISK, thumbnail=None, omitted_file=None, **manifest_fields):
    files = {
        "source.bas": source or SOURCE_CODE.encode(),
        "disk.bin": disk,
        "thumbnail.png": thumbnail or build_image(),
    }
    checksums = {file_name: f"{zlib.crc32(data):08x}" for file_name, data in files.items()}
    manifest = {"format": "dotcade", "version": 1, "name": "Hello", "kind": "game", "origin": None}
    files["manifest.json"] = json.dumps(manifest | {"checksums": checksums} | manifest_fields)
    files.pop(omitted_file, None)
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as zip_file:
        for file_name, data in files.items():
            zip_file.writestr(file_name, data)
    return output.getvalue()


def build_remix_archive(origin_id):
    return build_archive(origin={"id": origin_id, "title": "Claimed title", "handle": "claimed"})


def build_upload(archive=None, **fields):
    """Return the keyword arguments of a multipart request that publishes or updates an item."""
    return {
        "data": {"title": "Hello", "kind": "game", **fields},
        "files": {"archive": ("program.dotcade", archive or build_archive())},
    }


def build_program_fields(**overrides):
    return {
        "name": "Hello",
        "kind": "game",
        "sourceCode": SOURCE_CODE,
        "dataDisk": encode_base64(DATA_DISK),
        "thumbnail": None,
        "isThumbnailChosen": False,
        "originId": None,
        "originTitle": None,
        "originHandle": None,
        "publishedItemId": None,
        "deviceId": "phone",
        "createdAt": "2026-01-01T10:00:00.000Z",
        "modifiedAt": "2026-01-02T10:00:00.123Z",
        **overrides,
    }


def build_program_body(**overrides):
    return build_program_fields(revision=1, baseRevision=0, mutationId=str(uuid4())) | overrides
