from enum import StrEnum, auto

from dotcade_server.domain.sync import SyncRecord


class ErrorCode(StrEnum):
    """Why a request was refused. Clients choose their own text from this code."""

    UNAUTHORIZED = auto()
    INVALID_CREDENTIALS = auto()
    FORBIDDEN = auto()
    WRONG_PASSWORD = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    HANDLE_TAKEN = auto()
    SYNC_CONFLICT = auto()
    BODY_TOO_LARGE = auto()
    SOURCE_TOO_LARGE = auto()
    DISK_TOO_LARGE = auto()
    THUMBNAIL_TOO_LARGE = auto()
    QUOTA_EXCEEDED = auto()
    VALIDATION_FAILED = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    UNAVAILABLE = auto()


class ServiceError(Exception):
    """A refusal that is reported to the caller."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code


class NotFoundError(ServiceError):
    def __init__(self, resource: str) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{resource} does not exist")


class InvalidFieldError(ServiceError):
    def __init__(self, field: str, field_code: str, message: str) -> None:
        super().__init__(ErrorCode.VALIDATION_FAILED, message)
        self.field = field
        self.field_code = field_code


class RateLimitError(ServiceError):
    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(ErrorCode.RATE_LIMITED, f"rate limit exceeded; retry after {retry_after_seconds} s")
        self.retry_after_seconds = retry_after_seconds


class SyncConflictError(ServiceError):
    def __init__(self, remote: SyncRecord) -> None:
        super().__init__(ErrorCode.SYNC_CONFLICT, f"baseRevision does not match revision {remote.revision}")
        self.remote = remote
