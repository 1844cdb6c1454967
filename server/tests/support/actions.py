"""Requests that many tests make."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from tests.support.builders import build_program_body, build_upload

PASSWORD = "correct password"
PROGRAM_ID = "00000000-0000-4000-8000-000000000001"


def register_account(client, handle="owner", password=PASSWORD):
    return client.post("/auth/register", json={"handle": handle, "password": password})


def log_in(client, handle="owner", password=PASSWORD):
    return client.post("/auth/login", json={"handle": handle, "password": password})


def build_auth_header(token):
    return {"Authorization": f"Bearer {token}"}


def publish_item(client, archive=None, **fields):
    return client.post("/items", **build_upload(archive, **fields)).raise_for_status().json()


def get_item(client, item):
    return client.get(f"/items/{item['id']}").raise_for_status().json()


def list_titles(client, **parameters):
    return [item["title"] for item in client.get("/items", params=parameters).raise_for_status().json()["items"]]


def add_like(client, item):
    return client.post(f"/items/{item['id']}/like")


def add_comment(client, item, body="Nice", **fields):
    return client.post(f"/items/{item['id']}/comments", json={"body": body, **fields})


def report_item(client, item, **fields):
    return client.post(f"/items/{item['id']}/report", json={"reason": "spam", **fields})


def put_program(client, program_id=PROGRAM_ID, **fields):
    return client.put(f"/programs/{program_id}", json=build_program_body(**fields))


def delete_program(client, base_revision):
    return client.delete(f"/programs/{PROGRAM_ID}", params={"baseRevision": base_revision})


def list_changes(client, since=""):
    return client.get("/sync", params={"since": since}).raise_for_status().json()


def get_error(response):
    return response.status_code, response.json()["code"]


def get_invalid_fields(response):
    assert get_error(response) == (422, "validation_failed")
    return [error["field"] for error in response.json()["fields"]]


def run_concurrently(function, arguments):
    """Call `function` with each argument on its own thread, all starting together."""
    barrier = Barrier(len(arguments))

    def call_after_barrier(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_after_barrier, arguments))
