import tracemalloc
from contextlib import suppress

import pytest
from hypothesis import given, settings, strategies

from dotcade_server.errors import InvalidFieldError, ServiceError
from dotcade_server.formats.archive import decode_archive
from dotcade_server.settings import MEGABYTE
from tests.support.builders import build_archive

ARCHIVE = build_archive()
CENTRAL_HEADER_SIGNATURE = b"PK\x01\x02"
INFLATED_SIZE_OFFSET = 24


def overwrite_bytes(data, offset, replacement):
    return data[:offset] + replacement + data[offset + len(replacement) :]


@settings(max_examples=2000, deadline=None, derandomize=True)
@given(offset=strategies.integers(0, len(ARCHIVE)), replacement=strategies.binary(min_size=1, max_size=4))
def test_damaged_archive_is_refused_or_decodes_unchanged(offset, replacement):
    with suppress(ServiceError):
        assert decode_archive(overwrite_bytes(ARCHIVE, offset, replacement)) == decode_archive(ARCHIVE)


def test_file_that_understates_its_size_is_not_inflated():
    archive = build_archive(source=b"A" * (50 * MEGABYTE))
    size_offset = archive.index(CENTRAL_HEADER_SIGNATURE) + INFLATED_SIZE_OFFSET
    archive = overwrite_bytes(archive, size_offset, (10).to_bytes(4, "little"))

    tracemalloc.start()
    with pytest.raises(InvalidFieldError):
        decode_archive(archive)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert peak_bytes < 2 * MEGABYTE
