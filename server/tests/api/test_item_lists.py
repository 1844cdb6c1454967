import pytest

from tests.support.actions import add_like, get_invalid_fields, list_titles, publish_item


def list_pages(client, **parameters):
    pages = []
    cursor = ""
    while cursor is not None:
        page = client.get("/items", params={**parameters, "cursor": cursor}).json()
        pages.append([item["title"] for item in page["items"]])
        cursor = page["nextCursor"]
    return pages


@pytest.mark.parametrize(("tab", "expected"), [("programs", ["tool", "game"]), ("assets", ["asset"])])
def test_tab_selects_kinds(owner, tab, expected):
    for kind in ("game", "tool", "asset"):
        publish_item(owner, title=kind, kind=kind)

    assert list_titles(owner, tab=tab) == expected


def test_summaries_carry_no_content(item, anonymous):
    (summary,) = anonymous.get("/items").json()["items"]

    assert summary.keys().isdisjoint({"sourceCode", "dataDisk"})


@pytest.mark.settings(page_size=2)
def test_newest_pages_end_without_an_empty_page(owner):
    for title in "ABCD":
        publish_item(owner, title=title)

    assert list_pages(owner, sort="new") == [["D", "C"], ["B", "A"]]


@pytest.mark.settings(page_size=2)
def test_popular_pages_order_by_likes_then_newest(owner):
    items = {title: publish_item(owner, title=title) for title in "ABCDE"}

    add_like(owner, items["B"])

    assert list_pages(owner, sort="popular") == [["B", "E"], ["D", "C"], ["A"]]


@pytest.mark.settings(page_size=2)
def test_new_item_does_not_shift_the_next_page(owner):
    for title in "ABC":
        publish_item(owner, title=title)
    cursor = owner.get("/items").json()["nextCursor"]

    publish_item(owner, title="D")

    assert list_titles(owner, cursor=cursor) == ["A"]


@pytest.mark.settings(page_size=1)
def test_cursor_of_another_sort_is_rejected(owner, item):
    publish_item(owner)
    cursor = owner.get("/items", params={"sort": "new"}).json()["nextCursor"]

    response = owner.get("/items", params={"sort": "popular", "cursor": cursor})

    assert get_invalid_fields(response) == ["cursor"]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("PATR", ["Star Patrol"]),
        ("waves star", ["Star Patrol"]),
        ("star cafe", []),
        ("cafe", ["Café 100%"]),
        ("@other_user", ["Café 100%"]),
        ("%", ["Café 100%"]),
        ("st_r", []),
        ("\\", []),
        ("' OR 1=1 --", []),
        ("  ", ["Café 100%", "Star Patrol"]),
    ],
)
def test_search_matches_every_word_literally(owner, other_user, query, expected):
    publish_item(owner, title="Star Patrol", description="Eight waves")
    publish_item(other_user, title="Café 100%")

    assert list_titles(owner, q=query) == expected


def test_author_filter_ignores_case(owner, other_user):
    publish_item(owner, title="By owner")
    publish_item(other_user, title="By other user")

    assert list_titles(owner, author="Other_User") == ["By other user"]


def test_own_list_has_only_the_accounts_items(owner, other_user, item):
    publish_item(other_user)

    assert owner.get("/me/items").json()["items"] == [item]
