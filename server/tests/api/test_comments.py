import pytest

from tests.support.actions import add_comment, get_error, get_invalid_fields, publish_item


@pytest.fixture
def comment(other_user, item):
    return add_comment(other_user, item).json()


def get_comment_page(client, item, cursor=""):
    return client.get(f"/items/{item['id']}/comments", params={"cursor": cursor}).json()


def list_bodies(client, item, cursor=""):
    return [comment["body"] for comment in get_comment_page(client, item, cursor)["comments"]]


def delete_comment(client, item, comment):
    return client.delete(f"/items/{item['id']}/comments/{comment['id']}")


def test_comment_is_trimmed_and_listed_with_its_author(other_user, anonymous, item):
    add_comment(other_user, item, "  How does it work?\n")

    (comment,) = get_comment_page(anonymous, item)["comments"]

    assert (comment["body"], comment["ownerHandle"]) == ("How does it work?", "other_user")


@pytest.mark.parametrize("body", ["", " \n ", pytest.param("x" * 501, id="too long")])
def test_invalid_body_is_rejected(owner, item, body):
    assert get_invalid_fields(add_comment(owner, item, body)) == ["body"]


@pytest.mark.settings(page_size=2)
def test_comments_are_paged_newest_first(owner, item):
    for body in "ABC":
        add_comment(owner, item, body)

    cursor = get_comment_page(owner, item)["nextCursor"]

    assert (list_bodies(owner, item), list_bodies(owner, item, cursor)) == (["C", "B"], ["A"])


def test_retried_comment_is_added_once(owner, item):
    add_comment(owner, item, mutationId="comment-1")

    add_comment(owner, item, mutationId="comment-1").raise_for_status()

    assert list_bodies(owner, item) == ["Nice"]


def test_author_may_delete_a_comment(other_user, item, comment):
    delete_comment(other_user, item, comment)

    assert list_bodies(other_user, item) == []


def test_item_owner_may_delete_a_comment(owner, item, comment):
    delete_comment(owner, item, comment)

    assert list_bodies(owner, item) == []


def test_third_account_may_not_delete_a_comment(create_client, item, comment):
    assert get_error(delete_comment(create_client("third_user"), item, comment)) == (403, "forbidden")


def test_comment_cannot_be_deleted_through_another_item(create_client, comment):
    third_user = create_client("third_user")
    own_item = publish_item(third_user)

    assert get_error(delete_comment(third_user, own_item, comment)) == (404, "not_found")
