from contextlib import AbstractContextManager
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from dotcade_server.domain.programs import ProgramKind


@dataclass(frozen=True)
class Program:
    """The fields that travel between a user's devices."""

    name: str
    kind: ProgramKind
    source_code: str
    data_disk: bytes
    thumbnail: bytes | None
    is_thumbnail_chosen: bool
    origin_id: UUID | None
    origin_title: str | None
    origin_handle: str | None
    published_item_id: UUID | None
    device_id: str
    created_at: datetime
    modified_at: datetime

    @property
    def byte_count(self) -> int:
        return len(self.source_code.encode()) + len(self.data_disk) + len(self.thumbnail or b"")

    @property
    def content(self) -> tuple[object, ...]:
        """The user's own work. Only a difference in these values can cause a conflict."""
        chosen_thumbnail = self.thumbnail if self.is_thumbnail_chosen else None
        return (self.name, self.kind, self.source_code, self.data_disk, self.origin_id, chosen_thumbnail)


@dataclass(frozen=True)
class AppliedMutation:
    """A device's latest accepted upload, kept so that a retry gets the same answer."""

    device_id: str
    mutation_id: str
    revision: int


@dataclass(frozen=True)
class SyncRecord:
    """A stored program, or its tombstone if `program` is None.

    `content_revision` is the revision at which `program.content` last changed.
    """

    id: UUID
    revision: int
    content_revision: int
    program: Program | None
    mutations: tuple[AppliedMutation, ...]


@dataclass(frozen=True)
class StorageUsage:
    program_count: int
    byte_count: int


@dataclass(frozen=True)
class ChangeSize:
    change_number: int
    byte_count: int


class SyncTransaction(Protocol):
    def find_record(self, program_id: UUID) -> SyncRecord | None: ...

    def get_usage(self) -> StorageUsage:
        """Return the account's totals, without tombstones."""

    def save_record(self, record: SyncRecord) -> None:
        """Insert or replace the record under the account's next change number."""


class SyncRepository(Protocol):
    def begin_transaction(self, owner_id: UUID) -> AbstractContextManager[SyncTransaction]:
        """Lock the account's programs, so that its writes commit in order of change number."""

    def list_change_sizes(self, owner_id: UUID, since: int, limit: int) -> list[ChangeSize]:
        """Return the sizes of the records with a change number above `since`, in ascending order."""

    def list_records(self, owner_id: UUID, since: int, until: int) -> list[SyncRecord]:
        """Return the records with `since` < change number <= `until`, in ascending order."""
