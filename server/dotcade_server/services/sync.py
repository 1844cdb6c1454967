from dataclasses import dataclass, replace
from itertools import accumulate
from uuid import UUID

from dotcade_server.domain.sync import AppliedMutation, Program, SyncRecord, SyncRepository, SyncTransaction
from dotcade_server.errors import ErrorCode, NotFoundError, ServiceError, SyncConflictError
from dotcade_server.services.pagination import decode_cursor, encode_cursor
from dotcade_server.settings import Settings

# A record keeps the latest mutation of this many devices.
MAX_TRACKED_DEVICES = 16


@dataclass(frozen=True)
class Upload:
    id: UUID
    program: Program
    revision: int
    base_revision: int
    mutation_id: str
    has_edits: bool


@dataclass(frozen=True)
class ChangePage:
    records: list[SyncRecord]
    cursor: str
    has_more: bool


def _load_record(transaction: SyncTransaction, program_id: UUID) -> SyncRecord:
    """A program that was never stored behaves as a tombstone at revision 0."""
    record = transaction.find_record(program_id)
    return record or SyncRecord(program_id, revision=0, content_revision=0, program=None, mutations=())


def _has_seen_content(stored: SyncRecord, base_revision: int) -> bool:
    """Return whether a device at `base_revision` has the stored content, even if it missed a newer thumbnail."""
    return stored.content_revision <= base_revision <= stored.revision


def _apply_upload(stored: SyncRecord, upload: Upload) -> SyncRecord:
    """Return the record that replaces `stored`. An edit beats a deletion, but a new automatic thumbnail does not."""
    if stored.program is None and stored.revision > upload.base_revision and not upload.has_edits:
        raise NotFoundError(f"program {stored.id}")

    program = upload.program
    has_same_content = stored.program is not None and stored.program.content == program.content
    if stored.program and upload.base_revision != stored.revision:
        if not has_same_content and not _has_seen_content(stored, upload.base_revision):
            raise SyncConflictError(stored)
        # The device missed a revision, which may be the one that recorded the program's publication.
        program = replace(program, published_item_id=program.published_item_id or stored.program.published_item_id)

    revision = max(upload.revision, stored.revision + 1)
    mutations = [mutation for mutation in stored.mutations if mutation.device_id != program.device_id]
    mutations.append(AppliedMutation(program.device_id, upload.mutation_id, revision))
    return SyncRecord(
        id=stored.id,
        revision=revision,
        content_revision=stored.content_revision if has_same_content else revision,
        program=program,
        mutations=tuple(mutations[-MAX_TRACKED_DEVICES:]),
    )


class SyncService:
    def __init__(self, settings: Settings, repository: SyncRepository) -> None:
        self._settings = settings
        self._repository = repository

    def put_program(self, owner_id: UUID, upload: Upload) -> int:
        """Store the upload by compare-and-set and return its revision. A repeated mutation changes nothing."""
        with self._repository.begin_transaction(owner_id) as transaction:
            stored = _load_record(transaction, upload.id)
            for mutation in stored.mutations:
                if mutation.mutation_id == upload.mutation_id:
                    return mutation.revision
            record = _apply_upload(stored, upload)
            self._check_quota(transaction, stored.program, upload.program)
            transaction.save_record(record)
            return record.revision

    def delete_program(self, owner_id: UUID, program_id: UUID, base_revision: int) -> int:
        """Replace the program with a tombstone and return its revision. Repeating the call changes nothing."""
        with self._repository.begin_transaction(owner_id) as transaction:
            stored = _load_record(transaction, program_id)
            if stored.program is None:
                return stored.revision
            if not _has_seen_content(stored, base_revision):
                raise SyncConflictError(stored)
            revision = stored.revision + 1
            transaction.save_record(replace(stored, revision=revision, content_revision=revision, program=None))
            return revision

    def list_changes(self, owner_id: UUID, cursor: str) -> ChangePage:
        """Return one page of what changed after `cursor`. A program above the page's byte limit gets its own page."""
        since = decode_cursor(cursor, key_length=1, field="since")[0] if cursor else 0
        max_count = self._settings.sync_page_programs
        changes = self._repository.list_change_sizes(owner_id, since, max_count + 1)
        if not changes:
            return ChangePage([], encode_cursor((since,)), has_more=False)

        running_totals = accumulate(change.byte_count for change in changes[:max_count])
        change_count = max(1, sum(total <= self._settings.sync_page_bytes for total in running_totals))
        until = changes[change_count - 1].change_number
        records = self._repository.list_records(owner_id, since, until)
        return ChangePage(records, encode_cursor((until,)), has_more=change_count < len(changes))

    def _check_quota(self, transaction: SyncTransaction, previous: Program | None, program: Program) -> None:
        added_bytes = program.byte_count - (previous.byte_count if previous else 0)
        if previous and added_bytes <= 0:
            return
        usage = transaction.get_usage()
        max_programs, max_bytes = self._settings.sync_quota_programs, self._settings.sync_quota_bytes
        if previous is None and usage.program_count >= max_programs:
            raise ServiceError(ErrorCode.QUOTA_EXCEEDED, f"an account may sync at most {max_programs} programs")
        if usage.byte_count + added_bytes > max_bytes:
            raise ServiceError(ErrorCode.QUOTA_EXCEEDED, f"an account may sync at most {max_bytes} bytes")
