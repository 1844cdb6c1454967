from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dotcade_server.api.dependencies import AppServices, CurrentAccount
from dotcade_server.api.error_responses import declare_errors
from dotcade_server.schemas.errors import SyncConflictBody
from dotcade_server.schemas.sync import MAX_REVISION, ProgramRevision, ProgramUpload, SyncedProgram, SyncPage
from dotcade_server.services.sync import Upload

CONFLICT_RESPONSE = declare_errors(409, model=SyncConflictBody)

router = APIRouter(tags=["sync"], responses=declare_errors(401, 422))


@router.get("/sync")
def list_changes(account: CurrentAccount, services: AppServices, since: str = "") -> SyncPage:
    """List what changed after the cursor `since`, or everything if it is omitted."""
    page = services.sync.list_changes(account.id, since)
    programs = [SyncedProgram.from_record(record) for record in page.records if record.program]
    tombstones = [
        ProgramRevision(id=record.id, revision=record.revision) for record in page.records if record.program is None
    ]
    return SyncPage(programs=programs, tombstones=tombstones, cursor=page.cursor, has_more=page.has_more)


@router.put("/programs/{program_id}", responses=CONFLICT_RESPONSE | declare_errors(404, 413))
def put_program(
    program_id: UUID, body: ProgramUpload, account: CurrentAccount, services: AppServices
) -> ProgramRevision:
    """Store a program, unless its content changed on the server after `baseRevision`.

    There is no conflict with identical content or with a change of the automatic thumbnail.
    A program that was deleted after `baseRevision` is stored again if `hasEdits` is true, and gets 404 otherwise.
    Repeating a `mutationId` returns the revision that it made the first time.
    """
    upload = Upload(program_id, body.to_program(), body.revision, body.base_revision, body.mutation_id, body.has_edits)
    return ProgramRevision(id=program_id, revision=services.sync.put_program(account.id, upload))


@router.delete("/programs/{program_id}", responses=CONFLICT_RESPONSE)
def delete_program(
    program_id: UUID,
    base_revision: Annotated[int, Query(alias="baseRevision", ge=0, le=MAX_REVISION)],
    account: CurrentAccount,
    services: AppServices,
) -> ProgramRevision:
    """Replace a program with a tombstone, unless its content changed after `baseRevision`. Safe to repeat."""
    return ProgramRevision(id=program_id, revision=services.sync.delete_program(account.id, program_id, base_revision))
