from uuid import uuid4

import pytest

from dotcade_server.domain.programs import MAX_DISK_BYTES, MAX_SOURCE_BYTES
from tests.support.actions import delete_program, get_error, get_invalid_fields, put_program
from tests.support.builders import DATA_DISK, SOURCE_CODE, build_disk, encode_base64


def test_source_limit_counts_bytes(owner):
    response = put_program(owner, sourceCode="é" * (MAX_SOURCE_BYTES // 2 + 1))

    assert get_error(response) == (413, "source_too_large")


def test_oversized_disk_gets_413(owner):
    response = put_program(owner, dataDisk=encode_base64(build_disk((0, bytes(MAX_DISK_BYTES + 1)))))

    assert get_error(response) == (413, "disk_too_large")


def test_largest_program_fits_in_a_request_even_with_every_character_escaped(owner):
    data_disk = encode_base64(build_disk((0, bytes(MAX_DISK_BYTES))))

    assert put_program(owner, sourceCode="\x01" * MAX_SOURCE_BYTES, dataDisk=data_disk).status_code == 200


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", ""),
        ("name", "x" * 41),
        ("dataDisk", "not base64!"),
        ("dataDisk", encode_base64(DATA_DISK[:-1])),
        ("thumbnail", encode_base64(b"not a PNG")),
        ("revision", 2**63),
        ("baseRevision", -1),
        ("modifiedAt", "2026-01-01T00:00:00"),
        ("modifiedAt", "0001-01-01T00:00:00+14:00"),
    ],
)
def test_invalid_field_is_named(owner, field, value):
    assert get_invalid_fields(put_program(owner, **{field: value})) == [field]


@pytest.mark.settings(sync_quota_programs=1)
class TestProgramQuota:
    @pytest.fixture(autouse=True)
    def stored_program(self, owner):
        put_program(owner).raise_for_status()

    def test_refuses_another_program(self, owner):
        assert get_error(put_program(owner, uuid4())) == (413, "quota_exceeded")

    def test_allows_an_edit(self, owner):
        assert put_program(owner, sourceCode=SOURCE_CODE * 2, baseRevision=1).status_code == 200

    def test_ignores_tombstones(self, owner):
        delete_program(owner, base_revision=1)

        assert put_program(owner, uuid4()).status_code == 200

    def test_applies_to_each_account_separately(self, other_user):
        assert put_program(other_user).status_code == 200


@pytest.mark.settings(sync_quota_bytes=1000 + len(DATA_DISK))
@pytest.mark.parametrize(("source_size", "expected_status"), [(1000, 200), (1001, 413)])
def test_byte_quota_counts_only_the_latest_version(owner, source_size, expected_status):
    put_program(owner, sourceCode="x" * 900)

    assert put_program(owner, sourceCode="x" * source_size, baseRevision=1).status_code == expected_status
