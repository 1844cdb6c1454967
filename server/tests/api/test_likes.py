from uuid import uuid4

from tests.support.actions import add_like, get_error, get_item, run_concurrently


def remove_like(client, item):
    return client.delete(f"/items/{item['id']}/like")


def test_repeated_like_counts_once(other_user, item):
    add_like(other_user, item)

    assert add_like(other_user, item).json() == {"likes": 1, "isLiked": True}


def test_repeated_removal_counts_once(owner, other_user, item):
    add_like(owner, item)
    add_like(other_user, item)
    remove_like(other_user, item)

    assert remove_like(other_user, item).json() == {"likes": 1, "isLiked": False}


def test_is_liked_depends_on_the_viewer(owner, other_user, anonymous, item):
    add_like(other_user, item)

    assert [get_item(client, item)["isLiked"] for client in (other_user, owner, anonymous)] == [True, False, False]


def test_like_of_an_unknown_item_gets_404(owner):
    assert get_error(add_like(owner, {"id": uuid4()})) == (404, "not_found")


def test_concurrent_likes_count_once_for_each_account(create_client, owner, item):
    clients = [create_client(f"user_{index}") for index in range(10)]

    run_concurrently(lambda client: add_like(client, item).raise_for_status(), clients * 3)

    assert get_item(owner, item)["likes"] == 10


def test_concurrent_likes_and_removals_keep_the_count_consistent(owner, item):
    run_concurrently(lambda send_request: send_request(owner, item).raise_for_status(), [add_like, remove_like] * 10)

    detail = get_item(owner, item)

    assert detail["likes"] == int(detail["isLiked"])
