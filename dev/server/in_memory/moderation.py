from dataclasses import replace
from uuid import UUID

from dev.server.in_memory.store import InMemoryRepository
from dotcade_server.domain.items import ItemStatus
from dotcade_server.domain.moderation import Report


class InMemoryModerationRepository(InMemoryRepository):
    def save_report(self, report: Report) -> None:
        key = (report.item_id, report.reporter_id)
        with self._store.lock:
            if report.reporter_id:
                self._store.reports = [
                    other for other in self._store.reports if (other.item_id, other.reporter_id) != key
                ]
            self._store.reports.append(report)

    def count_trusted_reports(self, item_id: UUID) -> int:
        return sum(report.item_id == item_id and report.is_trusted for report in self.list_reports())

    def list_reports(self) -> list[Report]:
        with self._store.lock:
            return list(self._store.reports)

    def hide_unreviewed_item(self, item_id: UUID) -> None:
        with self._store.lock:
            if item_id not in self._store.reviewed_item_ids:
                self._set_status(item_id, ItemStatus.HIDDEN)

    def review_item(self, item_id: UUID, status: ItemStatus) -> None:
        with self._store.lock:
            self._set_status(item_id, status)
            self._store.reviewed_item_ids.add(item_id)
            self._store.reports = [report for report in self._store.reports if report.item_id != item_id]

    def _set_status(self, item_id: UUID, status: ItemStatus) -> None:
        if item := self._store.items.get(item_id):
            self._store.items[item_id] = replace(item, status=status)
