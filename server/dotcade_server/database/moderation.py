from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from dotcade_server.database.connection import SqlRepository
from dotcade_server.database.mapping import map_row
from dotcade_server.database.models import ItemRow, ReportRow
from dotcade_server.domain.items import ItemStatus
from dotcade_server.domain.moderation import Report


class SqlModerationRepository(SqlRepository):
    def save_report(self, report: Report) -> None:
        with self._begin_transaction() as transaction:
            transaction.execute(
                insert(ReportRow)
                .values(vars(report))
                .on_conflict_do_update(index_elements=[ReportRow.item_id, ReportRow.reporter_id], set_=vars(report))
            )

    def count_trusted_reports(self, item_id: UUID) -> int:
        statement = select(func.count()).where(ReportRow.item_id == item_id, ReportRow.is_trusted)
        with self._begin_transaction() as transaction:
            return transaction.scalars(statement).one()

    def list_reports(self) -> list[Report]:
        with self._begin_transaction() as transaction:
            return [
                map_row(Report, row) for row in transaction.scalars(select(ReportRow).order_by(ReportRow.created_at))
            ]

    def hide_unreviewed_item(self, item_id: UUID) -> None:
        with self._begin_transaction() as transaction:
            transaction.execute(
                update(ItemRow).filter_by(id=item_id, is_reviewed=False).values(status=ItemStatus.HIDDEN)
            )

    def review_item(self, item_id: UUID, status: ItemStatus) -> None:
        with self._begin_transaction() as transaction:
            transaction.execute(update(ItemRow).filter_by(id=item_id).values(status=status, is_reviewed=True))
            transaction.execute(delete(ReportRow).filter_by(item_id=item_id))
