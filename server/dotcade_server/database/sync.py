from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, func, select
from sqlalchemy.orm import Session

from dotcade_server.database.connection import SqlRepository
from dotcade_server.database.mapping import map_row
from dotcade_server.database.models import AccountRow, ProgramRow, SyncRecordRow
from dotcade_server.domain.sync import AppliedMutation, ChangeSize, Program, StorageUsage, SyncRecord
from dotcade_server.errors import ErrorCode, ServiceError

IS_RECORD_PROGRAM = and_(ProgramRow.owner_id == SyncRecordRow.owner_id, ProgramRow.id == SyncRecordRow.id)


def _load_records(transaction: Session, owner_id: UUID, *conditions: ColumnElement[bool]) -> list[SyncRecord]:
    statement = (
        select(SyncRecordRow, ProgramRow)
        .outerjoin(ProgramRow, IS_RECORD_PROGRAM)
        .where(SyncRecordRow.owner_id == owner_id, *conditions)
        .order_by(SyncRecordRow.change_number)
    )
    return [
        map_row(
            SyncRecord,
            record_row,
            program=map_row(Program, program_row) if program_row else None,
            mutations=tuple(AppliedMutation(**values) for values in record_row.mutations),
        )
        for record_row, program_row in transaction.execute(statement)
    ]


class SqlSyncTransaction:
    def __init__(self, transaction: Session, locked_account: AccountRow) -> None:
        self._transaction = transaction
        self._account = locked_account

    def find_record(self, program_id: UUID) -> SyncRecord | None:
        records = _load_records(self._transaction, self._account.id, SyncRecordRow.id == program_id)
        return records[0] if records else None

    def get_usage(self) -> StorageUsage:
        totals = select(func.count(), func.sum(ProgramRow.byte_count)).where(ProgramRow.owner_id == self._account.id)
        program_count, byte_count = self._transaction.execute(totals).one()
        return StorageUsage(program_count, int(byte_count or 0))

    def save_record(self, record: SyncRecord) -> None:
        key = {"owner_id": self._account.id, "id": record.id}
        self._account.last_change_number += 1
        self._transaction.merge(
            SyncRecordRow(
                **key,
                change_number=self._account.last_change_number,
                revision=record.revision,
                content_revision=record.content_revision,
                mutations=[vars(mutation) for mutation in record.mutations],
            )
        )
        if record.program:
            self._transaction.merge(ProgramRow(**key, byte_count=record.program.byte_count, **vars(record.program)))
        else:
            self._transaction.execute(delete(ProgramRow).filter_by(**key))


class SqlSyncRepository(SqlRepository):
    @contextmanager
    def begin_transaction(self, owner_id: UUID) -> Iterator[SqlSyncTransaction]:
        # FOR NO KEY UPDATE excludes other sync writes, but not inserts that only reference the account.
        lock_account = select(AccountRow).filter_by(id=owner_id).with_for_update(key_share=True)
        with self._begin_transaction() as transaction:
            account = transaction.scalar(lock_account)
            if account is None:
                raise ServiceError(ErrorCode.UNAUTHORIZED, f"account {owner_id} was deleted")
            yield SqlSyncTransaction(transaction, account)

    def list_change_sizes(self, owner_id: UUID, since: int, limit: int) -> list[ChangeSize]:
        statement = (
            select(SyncRecordRow.change_number, func.coalesce(ProgramRow.byte_count, 0).label("byte_count"))
            .outerjoin(ProgramRow, IS_RECORD_PROGRAM)
            .where(SyncRecordRow.owner_id == owner_id, SyncRecordRow.change_number > since)
            .order_by(SyncRecordRow.change_number)
            .limit(limit)
        )
        with self._begin_transaction() as transaction:
            return [map_row(ChangeSize, row) for row in transaction.execute(statement)]

    def list_records(self, owner_id: UUID, since: int, until: int) -> list[SyncRecord]:
        with self._begin_transaction() as transaction:
            return _load_records(transaction, owner_id, SyncRecordRow.change_number.between(since + 1, until))
