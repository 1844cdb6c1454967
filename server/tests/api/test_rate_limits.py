from datetime import UTC, datetime, timedelta

import pytest
from fastapi.testclient import TestClient

from dotcade_server.app import create_app
from tests.support.actions import add_comment, get_error, log_in, register_account, report_item, run_concurrently
from tests.support.builders import build_upload


def fail_login(client):
    return log_in(client, password="wrong password")


@pytest.mark.settings(failed_logins_per_15_minutes=2)
@pytest.mark.usefixtures("owner")
class TestLoginLimit:
    def test_blocks_the_correct_password_too(self, anonymous):
        fail_login(anonymous)
        fail_login(anonymous)

        response = log_in(anonymous)

        assert get_error(response) == (429, "rate_limited")
        assert 0 < int(response.headers["Retry-After"]) <= 15 * 60

    def test_does_not_count_successful_logins(self, anonymous):
        assert [log_in(anonymous).status_code for _ in range(3)] == [200] * 3

    def test_does_not_block_another_address(self, anonymous, create_client):
        fail_login(anonymous)
        fail_login(anonymous)

        assert log_in(create_client(address="192.0.2.2")).status_code == 200

    def test_does_not_block_another_handle(self, anonymous, other_user):
        fail_login(anonymous)
        fail_login(anonymous)

        assert log_in(anonymous, "other_user").status_code == 200

    def test_holds_for_concurrent_attempts(self, anonymous):
        responses = run_concurrently(fail_login, [anonymous] * 10)

        assert sorted(response.status_code for response in responses) == [401] * 2 + [429] * 8

    def test_is_shared_between_workers(self, settings, repositories):
        workers = [TestClient(create_app(settings, repositories)) for _ in range(3)]

        assert [fail_login(worker).status_code for worker in workers] == [401, 401, 429]


@pytest.mark.settings(registrations_per_hour=2)
def test_registration_limit_does_not_count_taken_handles(anonymous):
    handles = ["first", "first", "second", "third"]

    assert [register_account(anonymous, handle).status_code for handle in handles] == [201, 409, 201, 429]


@pytest.mark.settings(uploads_per_hour=1)
def test_upload_limit_covers_publishing_and_updating(owner, item):
    assert owner.post("/items", **build_upload()).status_code == 429
    assert owner.put(f"/items/{item['id']}", **build_upload()).status_code == 429


@pytest.mark.settings(comments_per_hour=1)
def test_comment_limit_applies_to_each_account(owner, other_user, item):
    assert [add_comment(client, item).status_code for client in (owner, owner, other_user)] == [201, 429, 201]


@pytest.mark.settings(reports_per_hour=1)
@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 202),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 202),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 202),
    ],
)
def test_report_limit_applies_to_each_network(create_client, item, first_address, second_address, expected_status):
    report_item(create_client(address=first_address), item)

    assert report_item(create_client(address=second_address), item).status_code == expected_status


@pytest.mark.settings(reports_per_hour=1, trusted_proxies=["198.51.100.0/24"])
@pytest.mark.parametrize(("peer_address", "expected_status"), [("198.51.100.7", 202), ("192.0.2.1", 429)])
def test_forwarded_address_is_used_only_behind_a_trusted_proxy(create_client, item, peer_address, expected_status):
    client = create_client(address=peer_address)
    client.headers["X-Forwarded-For"] = "203.0.113.1"
    report_item(client, item)

    client.headers["X-Forwarded-For"] = "203.0.113.2"

    assert report_item(client, item).status_code == expected_status


def test_counter_restarts_after_its_window(repositories):
    start = datetime(2026, 1, 1, tzinfo=UTC)
    times = [start + timedelta(minutes=minutes) for minutes in (0, 59, 60, 61)]

    counters = [repositories.rate_limits.increment_counter("key", now, timedelta(hours=1)) for now in times]

    assert [counter.attempt_count for counter in counters] == [1, 2, 1, 2]
