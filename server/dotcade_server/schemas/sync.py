from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field

from dotcade_server.domain.programs import MAX_NAME_LENGTH, ProgramKind
from dotcade_server.domain.sync import Program, SyncRecord
from dotcade_server.formats.content import validate_data_disk, validate_source, validate_thumbnail
from dotcade_server.schemas.common import ApiModel, Base64Data, MutationId, Storable, Timestamp

# Far below 2^53, so that a revision stays exact in JavaScript.
MAX_REVISION = 10**15

Revision = Annotated[int, Field(ge=0, le=MAX_REVISION)]
OriginText = Annotated[str, Field(max_length=200), Storable]


class ProgramFields(ApiModel):
    name: Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH), Storable]
    kind: ProgramKind
    source_code: str
    data_disk: Base64Data
    thumbnail: Base64Data | None
    is_thumbnail_chosen: bool = Field(description="False for an automatic thumbnail, which never causes a conflict.")
    origin_id: UUID | None
    origin_title: OriginText | None
    origin_handle: OriginText | None
    published_item_id: UUID | None
    device_id: Annotated[str, Field(min_length=1, max_length=64), Storable]
    created_at: Timestamp
    modified_at: Timestamp


class ProgramUpload(ProgramFields):
    source_code: Annotated[str, AfterValidator(validate_source)]
    data_disk: Annotated[Base64Data, AfterValidator(validate_data_disk)]
    thumbnail: Annotated[Base64Data, AfterValidator(validate_thumbnail)] | None
    revision: Revision
    base_revision: Revision = Field(description="The last revision received from the server, or 0.")
    mutation_id: MutationId
    has_edits: bool = Field(default=True, description="False if the content is unchanged since `baseRevision`.")

    def to_program(self) -> Program:
        return Program(**self.model_dump(include=set(ProgramFields.model_fields)))


class ProgramRevision(ApiModel):
    id: UUID
    revision: int


class SyncedProgram(ProgramFields, ProgramRevision):
    @classmethod
    def from_record(cls, record: SyncRecord) -> Self:
        """`record` must not be a tombstone."""
        return cls(id=record.id, revision=record.revision, **vars(record.program))


class SyncPage(ApiModel):
    programs: list[SyncedProgram]
    tombstones: list[ProgramRevision] = Field(description="The programs that were deleted.")
    cursor: str = Field(description="The value of `since` for the next request.")
    has_more: bool
