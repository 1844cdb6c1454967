from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from dev.server.in_memory.store import InMemoryRepository
from dotcade_server.domain.sync import ChangeSize, StorageUsage, SyncRecord


class InMemorySyncTransaction:
    def __init__(self, records_by_change_number: dict[int, SyncRecord]) -> None:
        self.records = records_by_change_number

    def find_record(self, program_id: UUID) -> SyncRecord | None:
        return next((record for record in self.records.values() if record.id == program_id), None)

    def get_usage(self) -> StorageUsage:
        byte_counts = [record.program.byte_count for record in self.records.values() if record.program]
        return StorageUsage(len(byte_counts), sum(byte_counts))

    def save_record(self, record: SyncRecord) -> None:
        change_number = max(self.records, default=0) + 1
        self.records = {number: other for number, other in self.records.items() if other.id != record.id}
        self.records[change_number] = record


class InMemorySyncRepository(InMemoryRepository):
    @contextmanager
    def begin_transaction(self, owner_id: UUID) -> Iterator[InMemorySyncTransaction]:
        with self._store.lock:
            transaction = InMemorySyncTransaction(self._store.sync_records.get(owner_id, {}))
            yield transaction
            self._store.sync_records[owner_id] = transaction.records

    def list_change_sizes(self, owner_id: UUID, since: int, limit: int) -> list[ChangeSize]:
        with self._store.lock:
            return [
                ChangeSize(number, record.program.byte_count if record.program else 0)
                for number, record in self._store.sync_records.get(owner_id, {}).items()
                if number > since
            ][:limit]

    def list_records(self, owner_id: UUID, since: int, until: int) -> list[SyncRecord]:
        with self._store.lock:
            records = self._store.sync_records.get(owner_id, {})
            return [record for number, record in records.items() if since < number <= until]
