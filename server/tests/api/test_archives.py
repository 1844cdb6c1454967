import pytest

from dotcade_server.domain.programs import MAX_DISK_BYTES, MAX_SOURCE_BYTES, MAX_THUMBNAIL_BYTES
from tests.support.actions import get_error, get_invalid_fields, get_item, publish_item
from tests.support.builders import DATA_DISK, build_archive, build_disk, build_image, build_upload

INVALID_ARCHIVES = {
    "not a zip": b"PRINT 1",
    "truncated zip": build_archive()[:-30],
    "no manifest": build_archive(omitted_file="manifest.json"),
    "no thumbnail": build_archive(omitted_file="thumbnail.png"),
    "other format": build_archive(format="other"),
    "newer version": build_archive(version=2),
    "wrong checksum": build_archive(checksums={"source.bas": "00000000"}),
    "source not UTF-8": build_archive(source=b"\xff\xfe"),
    "source with NUL": build_archive(source=b"A\0B"),
    "empty disk file": build_archive(disk=b""),
    "newer disk version": build_archive(disk=b"\x02"),
    "truncated disk": build_archive(disk=DATA_DISK[:-1]),
    "disk index 16": build_archive(disk=build_disk((16, b"x"))),
    "repeated disk index": build_archive(disk=build_disk((1, b"x"), (1, b"y"))),
    "empty disk entry": build_archive(disk=build_disk((1, b""))),
    "thumbnail of the wrong size": build_archive(thumbnail=build_image(size=(160, 129))),
    "JPEG thumbnail": build_archive(thumbnail=build_image(image_format="JPEG")),
    "truncated thumbnail": build_archive(thumbnail=build_image()[:80]),
}

OVERSIZED_ARCHIVES = {
    "source_too_large": build_archive(source=b"A" * (MAX_SOURCE_BYTES + 1)),
    "disk_too_large": build_archive(disk=build_disk((0, bytes(MAX_DISK_BYTES)), (1, b"x"))),
    "thumbnail_too_large": build_archive(thumbnail=build_image() + bytes(MAX_THUMBNAIL_BYTES)),
    "body_too_large": build_archive(name="x" * 1_000_000),
}


@pytest.mark.parametrize("case", INVALID_ARCHIVES)
def test_invalid_archive_gets_422(owner, case):
    assert get_invalid_fields(owner.post("/items", **build_upload(INVALID_ARCHIVES[case]))) == ["archive"]


@pytest.mark.parametrize("code", OVERSIZED_ARCHIVES)
def test_archive_that_inflates_past_a_limit_gets_413(owner, code):
    assert get_error(owner.post("/items", **build_upload(OVERSIZED_ARCHIVES[code]))) == (413, code)


def test_archive_at_the_limits_is_accepted(owner):
    archive = build_archive(source=b"A" * MAX_SOURCE_BYTES, disk=build_disk((15, bytes(MAX_DISK_BYTES))))

    assert owner.post("/items", **build_upload(archive)).status_code == 201


def test_byte_order_mark_and_crlf_are_normalized(owner):
    item = publish_item(owner, build_archive(source=b"\xef\xbb\xbfCLS\r\nEND\r\n"))

    assert get_item(owner, item)["sourceCode"] == "CLS\nEND\n"
