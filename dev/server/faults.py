"""Failures on demand for the fake server. e2e/support/servers.js has the client."""

import asyncio
import json
from re import Pattern
from typing import Literal
from uuid import uuid4

from fastapi import Request
from pydantic import ConfigDict, NonNegativeInt, PositiveInt
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dotcade_server.api.error_responses import CODES_BY_STATUS, build_error_response
from dotcade_server.errors import ErrorCode, InvalidFieldError, RateLimitError, ServiceError
from dotcade_server.schemas.common import ApiModel

CONTROL_PATH = "/__faults"
FAULT_MESSAGE = "injected fault"
RETRY_AFTER_SECONDS = 60


class Fault(ApiModel):
    """Applies to the next `count` requests (all, if None) with this method and a path that matches `path` in full."""

    model_config = ConfigDict(extra="forbid")

    method: str | None = None
    path: Pattern[str]
    count: PositiveInt | None = 1
    status: Literal[401, 403, 404, 409, 413, 422, 429, 500, 503] | None = None
    code: ErrorCode | None = None
    field: str = "title"
    delay_ms: NonNegativeInt = 0
    drop: Literal["before", "after"] | None = None

    def matches_request(self, scope: Scope) -> bool:
        return self.method in (None, scope["method"]) and self.path.fullmatch(scope["path"]) is not None

    def build_error(self, status: int) -> ServiceError:
        if status == 422:
            return InvalidFieldError(self.field, "value_error", FAULT_MESSAGE)
        if status == 429:
            return RateLimitError(RETRY_AFTER_SECONDS)
        return ServiceError(self.code or CODES_BY_STATUS[status][0], FAULT_MESSAGE)


def _build_competing_upload(body: bytes) -> bytes:
    upload = json.loads(body)
    changes = {"deviceId": "other-device", "mutationId": str(uuid4())}
    return json.dumps(upload | changes | {"sourceCode": f"'OTHER DEVICE\n{upload['sourceCode']}"}).encode()


async def _collect_response(app: ASGIApp, scope: Scope, body: bytes) -> list[Message]:
    messages: list[Message] = []

    async def receive_body() -> Message:
        return {"type": "http.request", "body": body}

    async def record_message(message: Message) -> None:
        messages.append(message)

    await app(dict(scope), receive_body, record_message)
    return messages


class FaultMiddleware:
    def __init__(self, app: ASGIApp, faults: list[Fault]) -> None:
        self._app = app
        self._faults = faults

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_api_request = scope["type"] == "http" and scope["path"] != CONTROL_PATH
        fault = self._consume_fault(scope) if is_api_request else None
        if fault is None:
            await self._app(scope, receive, send)
            return

        body = await Request(scope, receive).body()
        messages = [] if fault.drop == "before" else await self._handle_request(fault, scope, body)
        await asyncio.sleep(fault.delay_ms / 1000)
        if fault.drop:
            # uvicorn closes the connection after an incomplete response. Closing it before the first byte would
            # let a browser repeat the request by itself, and the app would never see the failure.
            messages = [
                {"type": "http.response.start", "status": 200, "headers": []},
                {"type": "http.response.body", "body": b"{", "more_body": True},
            ]
        for message in messages:
            await send(message)

    def _consume_fault(self, scope: Scope) -> Fault | None:
        fault = next((fault for fault in self._faults if fault.count != 0 and fault.matches_request(scope)), None)
        if fault and fault.count:
            fault.count -= 1
        return fault

    async def _handle_request(self, fault: Fault, scope: Scope, body: bytes) -> list[Message]:
        if fault.status == 409 and scope["path"].startswith("/programs/"):
            return await self._cause_sync_conflict(scope, body)
        handler = build_error_response(fault.build_error(fault.status)) if fault.status else self._app
        return await _collect_response(handler, scope, body)

    async def _cause_sync_conflict(self, scope: Scope, body: bytes) -> list[Message]:
        """Make the real route answer 409, so that the remote version in its body is the stored one."""
        if scope["method"] == "DELETE":
            return await _collect_response(self._app, {**scope, "query_string": b"baseRevision=0"}, body)
        await _collect_response(self._app, scope, _build_competing_upload(body))
        return await _collect_response(self._app, scope, body)
