from pydantic import Field

from dotcade_server.errors import ErrorCode
from dotcade_server.schemas.common import ApiModel
from dotcade_server.schemas.sync import SyncedProgram


class FieldError(ApiModel):
    field: str = Field(description="The name of the body field or parameter.")
    code: str = Field(description="For example `missing`, `string_too_short`, `string_too_long` or `invalid_archive`.")
    message: str


class ErrorBody(ApiModel):
    code: ErrorCode
    message: str = Field(description="For developers and logs, not for display.")
    fields: list[FieldError] = Field(description="Empty unless `code` is `validation_failed`.")


class SyncConflictBody(ErrorBody):
    remote: SyncedProgram
