from uuid import uuid4

import pytest

from tests.support.actions import PROGRAM_ID, list_changes, put_program, run_concurrently
from tests.support.builders import build_image, build_program_fields, encode_base64


def list_pages(client):
    pages = [list_changes(client)]
    while pages[-1]["hasMore"]:
        pages.append(list_changes(client, pages[-1]["cursor"]))
    return [[program["name"] for program in page["programs"]] for page in pages]


def test_every_field_is_returned_verbatim(owner):
    fields = build_program_fields(
        name=" 👾 ",
        sourceCode="\ufeff  CLS\r\n",
        thumbnail=encode_base64(build_image()),
        isThumbnailChosen=True,
        originId=str(uuid4()),
        originTitle="Star Patrol",
        originHandle="other_user",
        publishedItemId=str(uuid4()),
    )

    put_program(owner, **fields)

    assert list_changes(owner)["programs"] == [{**fields, "id": PROGRAM_ID, "revision": 1}]


def test_unchanged_account_gets_an_empty_page(owner):
    put_program(owner)
    cursor = list_changes(owner)["cursor"]

    assert list_changes(owner, cursor) == {"programs": [], "tombstones": [], "cursor": cursor, "hasMore": False}


def test_cursor_selects_later_changes_regardless_of_device_clocks(owner):
    put_program(owner, uuid4(), name="Earlier", modifiedAt="2099-01-01T00:00:00.000Z")
    cursor = list_changes(owner)["cursor"]

    put_program(owner, uuid4(), name="Later", modifiedAt="1970-01-01T00:00:00.000Z")

    assert [program["name"] for program in list_changes(owner, cursor)["programs"]] == ["Later"]


@pytest.mark.settings(sync_page_programs=2)
def test_page_is_limited_by_program_count(owner):
    for name in "ABCD":
        put_program(owner, uuid4(), name=name)

    assert list_pages(owner) == [["A", "B"], ["C", "D"]]


@pytest.mark.settings(sync_page_bytes=250)
def test_page_is_limited_by_size_but_never_empty(owner):
    for name, source_size in [("A", 100), ("B", 100), ("C", 1000), ("D", 100)]:
        put_program(owner, uuid4(), name=name, sourceCode="x" * source_size)

    assert list_pages(owner) == [["A", "B"], ["C"], ["D"]]


@pytest.mark.settings(sync_page_programs=1)
def test_concurrent_writes_each_get_their_own_change_number(owner):
    names = list("ABCDEFGHIJ")

    run_concurrently(lambda name: put_program(owner, uuid4(), name=name), names)

    assert sorted(list_pages(owner)) == [[name] for name in names]
