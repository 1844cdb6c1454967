import pytest

from tests.support.actions import add_comment, add_like, get_item, list_titles, publish_item, report_item
from tests.support.builders import build_remix_archive, build_upload

pytestmark = pytest.mark.settings(reporter_min_age_days=0)


@pytest.fixture
def send_reports(create_client, item):
    def send_from_accounts(account_count):
        for index in range(account_count):
            report_item(create_client(f"reporter_{index}"), item).raise_for_status()

    return send_from_accounts


@pytest.mark.parametrize(("account_count", "expected_status"), [(2, "published"), (3, "hidden")])
def test_three_accounts_hide_an_item(owner, item, send_reports, account_count, expected_status):
    send_reports(account_count)

    assert get_item(owner, item)["status"] == expected_status


@pytest.mark.settings(reporter_min_age_days=7)
def test_new_accounts_do_not_hide_an_item(owner, item, send_reports):
    send_reports(3)

    assert get_item(owner, item)["status"] == "published"


def test_signed_out_reports_are_accepted_but_hide_nothing(anonymous, item):
    responses = [report_item(anonymous, item) for _ in range(3)]

    assert [response.status_code for response in responses] == [202] * 3
    assert get_item(anonymous, item)["status"] == "published"


def test_repeated_reports_by_one_account_count_once(other_user, item):
    for _ in range(3):
        report_item(other_user, item).raise_for_status()

    assert get_item(other_user, item)["status"] == "published"


def test_restored_item_is_not_hidden_again(owner, hidden_item, run_admin, send_reports):
    run_admin("restore", hidden_item["id"])

    send_reports(3)

    assert get_item(owner, hidden_item)["status"] == "published"


def test_hidden_item_is_not_listed(hidden_item, anonymous):
    assert list_titles(anonymous) == []


@pytest.mark.parametrize(
    "path",
    [
        "/items/{id}",
        "/items/{id}/comments",
        "/items/{id}/screenshot.png",
        "/items/{id}/screenshot.png?signature=é",
        "/gallery/{id}",
        "/files/{id}/program.dotcade",
        "/files/{id}/source.txt",
        "/files/{id}/preview.png",
    ],
)
def test_hidden_item_is_not_found_by_others(hidden_item, other_user, path):
    assert other_user.get(path.format(**hidden_item)).status_code == 404


@pytest.mark.parametrize("send_request", [add_like, add_comment, report_item])
def test_hidden_item_accepts_nothing_from_others(hidden_item, other_user, send_request):
    assert send_request(other_user, hidden_item).status_code == 404


def test_owner_sees_that_an_item_is_hidden(owner, hidden_item):
    assert [item["status"] for item in owner.get("/me/items").json()["items"]] == ["hidden"]


def test_owners_screenshot_url_of_a_hidden_item_needs_no_token(owner, anonymous, hidden_item):
    screenshot_url = get_item(owner, hidden_item)["screenshotUrl"]

    assert anonymous.get(screenshot_url).status_code == 200


def test_update_keeps_an_item_hidden(owner, hidden_item):
    assert owner.put(f"/items/{hidden_item['id']}", **build_upload()).json()["status"] == "hidden"


def test_hidden_origin_is_not_shown(other_user, hidden_item):
    remix = publish_item(other_user, build_remix_archive(hidden_item["id"]))

    assert get_item(other_user, remix)["origin"] is None
