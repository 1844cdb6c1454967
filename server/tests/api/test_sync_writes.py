from uuid import uuid4

import pytest

from tests.support.actions import PROGRAM_ID, delete_program, get_error, list_changes, put_program, run_concurrently
from tests.support.builders import SOURCE_CODE, build_disk, build_image, build_program_fields, encode_base64

THUMBNAIL = encode_base64(build_image())


@pytest.fixture(autouse=True)
def stored_program(owner):
    """Every test starts with PROGRAM_ID at revision 1."""
    put_program(owner).raise_for_status()


def get_stored_program(client):
    (program,) = list_changes(client)["programs"]
    return program


@pytest.mark.parametrize(("sent_revision", "expected_revision"), [(1, 2), (7, 7)])
def test_revision_only_rises(owner, sent_revision, expected_revision):
    response = put_program(owner, sourceCode="CLS", baseRevision=1, revision=sent_revision)

    assert response.json() == {"id": PROGRAM_ID, "revision": expected_revision}


@pytest.mark.parametrize("base_revision", [0, 2])
def test_other_base_revision_gets_409_with_the_remote_version(owner, base_revision):
    response = put_program(owner, sourceCode="CLS", baseRevision=base_revision)

    assert get_error(response) == (409, "sync_conflict")
    assert response.json()["remote"] == build_program_fields(id=PROGRAM_ID, revision=1)


def test_conflict_stores_nothing(owner):
    put_program(owner, sourceCode="CLS", baseRevision=0)

    assert get_stored_program(owner)["sourceCode"] == SOURCE_CODE


@pytest.mark.parametrize(
    "change",
    [
        {"name": "Renamed"},
        {"kind": "tool"},
        {"dataDisk": encode_base64(build_disk())},
        {"originId": PROGRAM_ID},
        {"thumbnail": THUMBNAIL, "isThumbnailChosen": True},
    ],
)
def test_each_kind_of_remote_edit_conflicts(owner, change):
    put_program(owner, baseRevision=1, deviceId="tablet", **change)

    assert put_program(owner, sourceCode="CLS", baseRevision=1).status_code == 409


def test_exactly_one_of_20_concurrent_puts_wins(owner):
    sources = [f"PRINT {index}" for index in range(20)]

    statuses = run_concurrently(
        lambda source: put_program(owner, sourceCode=source, baseRevision=1).status_code, sources
    )

    assert sorted(statuses) == [200] + [409] * 19
    assert get_stored_program(owner)["sourceCode"] == sources[statuses.index(200)]


def test_identical_content_never_conflicts(owner):
    assert put_program(owner, baseRevision=0, deviceId="tablet", thumbnail=THUMBNAIL).status_code == 200


def test_remote_automatic_thumbnail_never_conflicts(owner):
    put_program(owner, baseRevision=1, deviceId="tablet", thumbnail=THUMBNAIL)

    assert put_program(owner, sourceCode="CLS", baseRevision=1).json()["revision"] == 3


def test_edit_keeps_a_publication_that_its_device_has_not_seen(owner):
    item_id = str(uuid4())
    put_program(owner, baseRevision=1, deviceId="tablet", publishedItemId=item_id)

    put_program(owner, sourceCode="CLS", baseRevision=1).raise_for_status()

    assert get_stored_program(owner)["publishedItemId"] == item_id


def test_repeated_mutation_returns_its_first_revision(owner):
    put_program(owner, sourceCode="CLS", baseRevision=1, mutationId="edit-1")

    response = put_program(owner, sourceCode="CLS", baseRevision=1, mutationId="edit-1")

    assert response.json()["revision"] == 2


def test_repeated_mutation_keeps_a_later_edit_by_another_device(owner):
    put_program(owner, sourceCode="CLS", baseRevision=1, mutationId="edit-1")
    put_program(owner, sourceCode="END", baseRevision=2, deviceId="tablet")

    response = put_program(owner, sourceCode="CLS", baseRevision=1, mutationId="edit-1")

    assert response.json()["revision"] == 2
    assert get_stored_program(owner)["sourceCode"] == "END"


def test_deletion_leaves_a_tombstone(owner):
    delete_program(owner, base_revision=1)

    page = list_changes(owner)

    assert (page["programs"], page["tombstones"]) == ([], [{"id": PROGRAM_ID, "revision": 2}])


def test_repeated_deletion_returns_the_same_revision(owner):
    responses = [delete_program(owner, base_revision=1) for _ in range(2)]

    assert [response.json()["revision"] for response in responses] == [2, 2]


def test_deletion_after_a_remote_edit_gets_409(owner):
    put_program(owner, sourceCode="CLS", baseRevision=1, deviceId="tablet")

    assert get_error(delete_program(owner, base_revision=1)) == (409, "sync_conflict")


def test_edit_after_a_remote_deletion_restores_the_program(owner):
    delete_program(owner, base_revision=1)

    put_program(owner, sourceCode="CLS", baseRevision=1)

    assert get_stored_program(owner)["revision"] == 3


def test_automatic_thumbnail_does_not_restore_a_deleted_program(owner):
    delete_program(owner, base_revision=1)

    response = put_program(owner, baseRevision=1, thumbnail=THUMBNAIL, hasEdits=False)

    assert get_error(response) == (404, "not_found")


def test_another_account_cannot_read_the_program(other_user):
    assert list_changes(other_user)["programs"] == []


def test_another_account_cannot_overwrite_the_program(owner, other_user):
    put_program(other_user, sourceCode="CLS", baseRevision=1).raise_for_status()

    assert get_stored_program(owner)["sourceCode"] == SOURCE_CODE


def test_another_account_cannot_delete_the_program(owner, other_user):
    delete_program(other_user, base_revision=1)

    assert get_stored_program(owner)["revision"] == 1
