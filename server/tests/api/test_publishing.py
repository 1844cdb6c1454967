from uuid import uuid4

import pytest

from tests.support.actions import (
    add_comment,
    add_like,
    get_error,
    get_invalid_fields,
    get_item,
    list_titles,
    publish_item,
    run_concurrently,
)
from tests.support.builders import (
    DATA_DISK,
    SOURCE_CODE,
    build_archive,
    build_image,
    build_remix_archive,
    build_upload,
    encode_base64,
)


def test_published_item_has_the_forms_fields(owner, anonymous):
    item = publish_item(owner, title="  Star \n Patrol ", description=" One\r\nTwo ", kind="tool")

    detail = get_item(anonymous, item)

    assert (detail["title"], detail["description"], detail["kind"]) == ("Star Patrol", "One\nTwo", "tool")


def test_published_item_has_the_archives_content(item, anonymous):
    detail = get_item(anonymous, item)

    assert (detail["sourceCode"], detail["dataDisk"]) == (SOURCE_CODE, encode_base64(DATA_DISK))
    assert anonymous.get(detail["screenshotUrl"]).content == build_image()


@pytest.mark.settings(public_url="https://gallery.example")
def test_urls_start_with_the_public_url(item):
    assert item["webUrl"] == f"https://gallery.example/gallery/{item['id']}"
    assert item["screenshotUrl"].startswith("https://gallery.example/items/")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", ""),
        ("title", "   "),
        ("title", "\u200b"),
        ("title", "x" * 61),
        ("title", "a\0b"),
        pytest.param("description", "x" * 2001, id="long description"),
        ("description", "a\0b"),
        ("kind", "film"),
    ],
)
def test_invalid_field_is_named(owner, field, value):
    assert get_invalid_fields(owner.post("/items", **build_upload(**{field: value}))) == [field]


def test_length_limits_count_characters(owner):
    item = publish_item(owner, title="👾" * 60, description="x\r\n" * 999 + "xx")

    assert len(get_item(owner, item)["description"]) == 2000


def test_retried_upload_makes_one_item_with_the_latest_fields(owner):
    publish_item(owner, title="First try", mutationId="upload-1")

    publish_item(owner, title="Second try", mutationId="upload-1")

    assert list_titles(owner) == ["Second try"]


def test_concurrent_retries_make_one_item(owner):
    run_concurrently(lambda client: publish_item(client, mutationId="upload-1"), [owner] * 10)

    assert list_titles(owner) == ["Hello"]


def test_accounts_do_not_share_mutation_ids(owner, other_user):
    publish_item(owner, title="First", mutationId="upload-1")

    publish_item(other_user, title="Second", mutationId="upload-1")

    assert list_titles(owner) == ["Second", "First"]


def test_update_replaces_the_fields_and_the_content(owner, item):
    owner.put(f"/items/{item['id']}", **build_upload(build_archive(source=b"CLS"), title="Version 2"))

    detail = get_item(owner, item)

    assert (detail["title"], detail["sourceCode"]) == ("Version 2", "CLS")


def test_update_keeps_likes_and_comments(owner, other_user, item):
    add_like(other_user, item)
    add_comment(other_user, item)

    owner.put(f"/items/{item['id']}", **build_upload()).raise_for_status()

    detail = get_item(owner, item)
    assert (detail["likes"], detail["commentCount"]) == (1, 1)


def test_update_does_not_make_an_item_the_newest(owner, item):
    publish_item(owner, title="Newest")

    owner.put(f"/items/{item['id']}", **build_upload(title="Updated"))

    assert list_titles(owner) == ["Newest", "Updated"]


def test_new_screenshot_gets_a_new_url(owner, item):
    response = owner.put(f"/items/{item['id']}", **build_upload(build_archive(thumbnail=build_image("red"))))

    assert response.json()["screenshotUrl"] != item["screenshotUrl"]


def test_only_the_owner_may_update(other_user, item):
    assert get_error(other_user.put(f"/items/{item['id']}", **build_upload())) == (403, "forbidden")


def test_only_the_owner_may_delete(other_user, item):
    assert get_error(other_user.delete(f"/items/{item['id']}")) == (403, "forbidden")


def test_deleted_item_is_not_found(owner, item):
    owner.delete(f"/items/{item['id']}")

    assert get_error(owner.get(f"/items/{item['id']}")) == (404, "not_found")


def test_remix_shows_the_origins_stored_title_and_handle(other_user, item):
    remix = publish_item(other_user, build_remix_archive(item["id"]))

    assert get_item(other_user, remix)["origin"] == {"id": item["id"], "title": "Hello", "handle": "owner"}


def test_origin_counts_its_published_remixes(other_user, item, run_admin):
    remixes = [publish_item(other_user, build_remix_archive(item["id"])) for _ in range(3)]

    run_admin("hide", remixes[0]["id"])

    assert get_item(other_user, item)["remixCount"] == 2


def test_unknown_origin_is_ignored(owner):
    remix = publish_item(owner, build_remix_archive(str(uuid4())))

    assert get_item(owner, remix)["origin"] is None


def test_deleting_the_origin_keeps_the_remix(owner, other_user, item):
    remix = publish_item(other_user, build_remix_archive(item["id"]))

    owner.delete(f"/items/{item['id']}")

    assert get_item(owner, remix)["origin"] is None


def test_item_is_never_its_own_origin(owner, item):
    owner.put(f"/items/{item['id']}", **build_upload(build_remix_archive(item["id"]))).raise_for_status()

    assert get_item(owner, item)["origin"] is None
