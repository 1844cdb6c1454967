"""Runs the fake server as a process, because a dropped connection needs a real socket."""

import subprocess
import sys
from uuid import uuid4

import httpx2
import pytest

from dev.server.faults import CONTROL_PATH
from tests.support.actions import (
    build_auth_header,
    delete_program,
    get_error,
    list_changes,
    put_program,
    register_account,
)


@pytest.fixture(scope="module")
def server_url():
    command = [sys.executable, "-m", "dev.server", "test", "--fake"]
    with subprocess.Popen(command, stdin=subprocess.PIPE, stdout=subprocess.PIPE, text=True) as process:
        yield process.stdout.readline().strip()


@pytest.fixture
def client(server_url):
    with httpx2.Client(base_url=server_url, timeout=60, trust_env=False) as client:
        client.headers.update(build_auth_header(register_account(client, uuid4().hex[:20]).json()["token"]))
        yield client
        client.delete(CONTROL_PATH)


def add_fault(client, **fault):
    client.post(CONTROL_PATH, json={"path": "/programs/.*", **fault}).raise_for_status()


@pytest.mark.parametrize(
    ("status", "code"),
    [(401, "unauthorized"), (413, "body_too_large"), (422, "validation_failed"), (429, "rate_limited")],
)
def test_status_fault_answers_in_place_of_the_route(client, status, code):
    add_fault(client, status=status)

    assert get_error(put_program(client)) == (status, code)
    assert list_changes(client)["programs"] == []


def test_fault_applies_count_times(client):
    add_fault(client, status=413, count=2)

    assert [put_program(client).status_code for _ in range(3)] == [413, 413, 200]


@pytest.mark.parametrize("selector", [{"method": "DELETE"}, {"path": "/programs"}])
def test_fault_ignores_other_requests(client, selector):
    add_fault(client, status=413, **selector)

    assert put_program(client).status_code == 200


def test_fault_without_a_count_lasts_until_cleared(client):
    add_fault(client, status=503, count=None)
    statuses = [put_program(client).status_code for _ in range(2)]

    client.delete(CONTROL_PATH)

    assert [*statuses, put_program(client).status_code] == [503, 503, 200]


def test_conflict_fault_stores_the_remote_version_that_it_reports(client):
    add_fault(client, status=409)

    response = put_program(client)

    assert [response.json()["remote"]] == list_changes(client)["programs"]


def test_conflict_fault_refuses_a_deletion(client):
    put_program(client)
    add_fault(client, status=409)

    assert get_error(delete_program(client, base_revision=1)) == (409, "sync_conflict")


@pytest.mark.parametrize(("drop", "expected_program_count"), [("before", 0), ("after", 1)])
def test_drop_fault_closes_the_connection(client, drop, expected_program_count):
    add_fault(client, drop=drop)

    with pytest.raises(httpx2.TransportError):
        put_program(client)

    assert len(list_changes(client)["programs"]) == expected_program_count


def test_delay_fault_causes_a_timeout(client):
    add_fault(client, path="/health", delayMs=600_000)

    with pytest.raises(httpx2.TimeoutException):
        client.get("/health", timeout=0.5)
