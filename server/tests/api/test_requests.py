"""Behavior that all routes share."""

import json

import anyio
import httpx2
import pytest

from tests.support.actions import PASSWORD, PROGRAM_ID, get_error, get_invalid_fields
from tests.support.builders import build_program_body, build_upload

JSON_HEADERS = {"Content-Type": "application/json"}
CREDENTIALS = {"handle": "someone", "password": PASSWORD}

JSON_REQUESTS = [
    ("POST", "/auth/register", CREDENTIALS),
    ("POST", "/auth/login", CREDENTIALS),
    ("PUT", "/me/password", {"currentPassword": PASSWORD, "newPassword": PASSWORD}),
    ("DELETE", "/me", {"password": PASSWORD}),
    ("POST", "/items/{id}/comments", {"body": "Nice", "mutationId": "comment-1"}),
    ("POST", "/items/{id}/report", {"reason": "spam", "details": ""}),
    ("PUT", "/programs/{id}", build_program_body()),
]


def send_chunks(app, headers):
    """Offer 100 chunks of 600 bytes, and return the response and the number of chunks that the server read."""
    chunk_count = 0

    async def generate_chunks():
        nonlocal chunk_count
        while chunk_count < 100:
            chunk_count += 1
            yield b" " * 600

    async def send_request():
        async with httpx2.AsyncClient(transport=httpx2.ASGITransport(app), base_url="http://testserver") as client:
            return await client.post("/auth/login", content=generate_chunks(), headers=JSON_HEADERS | headers)

    return anyio.run(send_request), chunk_count


@pytest.mark.parametrize("character", ["\0", "\ud800"], ids=["NUL", "lone surrogate"])
@pytest.mark.parametrize(("method", "path", "body"), JSON_REQUESTS)
def test_every_field_rejects_an_unstorable_character(owner, item, method, path, body, character):
    content = json.dumps(dict.fromkeys(body, f"abcd{character}efgh"))

    response = owner.request(method, path.format(**item), content=content, headers=JSON_HEADERS)

    assert set(get_invalid_fields(response)) == set(body)


@pytest.mark.parametrize("parameter", ["q", "author", "tab", "sort"])
def test_query_parameter_rejects_nul(anonymous, parameter):
    assert get_invalid_fields(anonymous.get("/items", params={parameter: "a\0b"})) == [parameter]


@pytest.mark.parametrize("cursor", ["abc", "-1", "9" * 19, "1-2-3", "\0", "²"])
@pytest.mark.parametrize(
    ("path", "parameter"), [("/items", "cursor"), ("/items/{id}/comments", "cursor"), ("/sync", "since")]
)
def test_bad_cursor_gets_422(owner, item, path, parameter, cursor):
    assert get_invalid_fields(owner.get(path.format(**item), params={parameter: cursor})) == [parameter]


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 100_000],
    ids=["empty", "truncated", "not text", "deeply nested", "huge integer"],
)
def test_unparsable_json_gets_422(anonymous, content):
    response = anonymous.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_failed")


def test_unparsable_multipart_body_gets_422(owner):
    response = owner.post("/items", content=b"text", headers={"Content-Type": "multipart/form-data; boundary=x"})

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.settings(max_body_bytes=1000)
class TestBodyLimit:
    def test_reads_nothing_if_the_declared_length_is_too_large(self, app):
        response, chunk_count = send_chunks(app, {"Content-Length": "60000"})

        assert (get_error(response), chunk_count) == ((413, "body_too_large"), 0)

    def test_stops_reading_a_chunked_body_at_the_limit(self, app):
        response, chunk_count = send_chunks(app, {})

        assert (get_error(response), chunk_count) == ((413, "body_too_large"), 2)

    def test_applies_to_uploads(self, owner):
        assert get_error(owner.post("/items", **build_upload(bytes(2000)))) == (413, "body_too_large")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/me"),
        ("DELETE", "/me"),
        ("PUT", "/me/password"),
        ("GET", "/me/items"),
        ("POST", "/auth/logout"),
        ("POST", "/items"),
        ("PUT", "/items/{id}"),
        ("DELETE", "/items/{id}"),
        ("POST", "/items/{id}/like"),
        ("DELETE", "/items/{id}/like"),
        ("POST", "/items/{id}/comments"),
        ("DELETE", "/items/{id}/comments/{id}"),
        ("GET", "/sync"),
        ("PUT", "/programs/{id}"),
        ("DELETE", "/programs/{id}"),
    ],
)
def test_route_needs_a_token(anonymous, method, path):
    assert get_error(anonymous.request(method, path.format(id=PROGRAM_ID))) == (401, "unauthorized")


def test_unknown_route_gets_an_error_body(anonymous):
    assert get_error(anonymous.get("/unknown")) == (404, "not_found")


def test_health_route_answers(anonymous):
    assert anonymous.get("/health").json() == {"status": "ok"}


def test_no_origin_is_allowed_by_default(anonymous):
    response = anonymous.get("/items", headers={"Origin": "https://site.example"})

    assert "Access-Control-Allow-Origin" not in response.headers


@pytest.mark.settings(cors_origin_regex=r"https://site\.example")
def test_configured_origin_can_read_errors_too(anonymous):
    response = anonymous.get("/me", headers={"Origin": "https://site.example"})

    assert response.headers["Access-Control-Allow-Origin"] == "https://site.example"
