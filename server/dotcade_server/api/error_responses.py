"""Turns every failure into an ErrorBody, and declares those responses in the OpenAPI document."""

from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from dotcade_server.errors import ErrorCode, InvalidFieldError, RateLimitError, ServiceError, SyncConflictError
from dotcade_server.schemas.errors import ErrorBody, FieldError, SyncConflictBody
from dotcade_server.schemas.sync import SyncedProgram

# The first code of each status is the general one.
CODES_BY_STATUS = {
    401: [ErrorCode.UNAUTHORIZED, ErrorCode.INVALID_CREDENTIALS],
    403: [ErrorCode.FORBIDDEN, ErrorCode.WRONG_PASSWORD],
    404: [ErrorCode.NOT_FOUND],
    405: [ErrorCode.METHOD_NOT_ALLOWED],
    409: [ErrorCode.HANDLE_TAKEN, ErrorCode.SYNC_CONFLICT],
    413: [
        ErrorCode.BODY_TOO_LARGE,
        ErrorCode.SOURCE_TOO_LARGE,
        ErrorCode.DISK_TOO_LARGE,
        ErrorCode.THUMBNAIL_TOO_LARGE,
        ErrorCode.QUOTA_EXCEEDED,
    ],
    422: [ErrorCode.VALIDATION_FAILED],
    429: [ErrorCode.RATE_LIMITED],
    500: [ErrorCode.INTERNAL_ERROR],
    503: [ErrorCode.UNAVAILABLE],
}
STATUS_BY_CODE = {code: status for status, codes in CODES_BY_STATUS.items() for code in codes}

STATUS_DESCRIPTIONS = {
    401: "The token or the credentials are not valid",
    403: "The account may not do this, or the password is wrong",
    404: "The resource does not exist or is hidden",
    409: "The request conflicts with stored data",
    413: "A size limit or the sync quota is exceeded",
    422: "A field or parameter is not valid",
    429: "A rate limit is exceeded",
    503: "The database is unavailable",
}
RETRY_AFTER_HEADER = {"Retry-After": {"description": "Seconds until the limit resets", "schema": {"type": "integer"}}}


def declare_errors(*statuses: int, model: type[ErrorBody] = ErrorBody) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument of a route that can answer with `statuses`."""
    responses: dict[int | str, dict[str, Any]] = {
        status: {"model": model, "description": STATUS_DESCRIPTIONS[status]} for status in statuses
    }
    if 429 in responses:
        responses[429]["headers"] = RETRY_AFTER_HEADER
    return responses


def _render_body(body: ErrorBody) -> JSONResponse:
    return JSONResponse(body.model_dump(mode="json", by_alias=True), STATUS_BY_CODE[body.code])


def build_error_response(error: ServiceError) -> JSONResponse:
    body = ErrorBody(code=error.code, message=str(error), fields=[])
    if isinstance(error, InvalidFieldError):
        body.fields.append(FieldError(field=error.field, code=error.field_code, message=str(error)))
    if isinstance(error, SyncConflictError):
        body = SyncConflictBody(**dict(body), remote=SyncedProgram.from_record(error.remote))

    response = _render_body(body)
    if isinstance(error, RateLimitError):
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    if response.status_code == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ServiceError)
    async def handle_service_error(_request: Request, error: ServiceError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        # FastAPI's default handler echoes the input, which may be a password or text that cannot be encoded.
        fields = [
            FieldError(field=str(detail["loc"][-1]), code=detail["type"], message=detail["msg"])
            for detail in error.errors()
        ]
        return _render_body(ErrorBody(code=ErrorCode.VALIDATION_FAILED, message="request is not valid", fields=fields))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        # The only unlisted status that FastAPI raises is 400, for a body that cannot be parsed.
        code = CODES_BY_STATUS.get(error.status_code, [ErrorCode.VALIDATION_FAILED])[0]
        response = build_error_response(ServiceError(code, error.detail))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(ServiceError(ErrorCode.INTERNAL_ERROR, "internal server error"))
