from collections import defaultdict
from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from dotcade_server.domain.accounts import Account
from dotcade_server.domain.items import Item, ItemRepository, ItemStatus
from dotcade_server.domain.moderation import ModerationRepository, Report, ReportReason
from dotcade_server.errors import NotFoundError
from dotcade_server.settings import Settings


@dataclass(frozen=True)
class ReportedItem:
    item: Item
    reports: list[Report]


class ModerationService:
    def __init__(self, settings: Settings, moderation: ModerationRepository, items: ItemRepository) -> None:
        self._settings = settings
        self._moderation = moderation
        self._items = items

    def handle_report(self, item_id: UUID, reporter: Account | None, reason: ReportReason, details: str) -> None:
        """Store the report, and hide the item once `reports_to_hide` established accounts have reported it."""
        now = datetime.now(UTC)
        is_trusted = reporter is not None and now - reporter.created_at >= self._settings.reporter_min_age
        report = Report(item_id, reporter.id if reporter else None, reason, details, is_trusted, now)
        try:
            self._moderation.save_report(report)
        except NotFoundError:
            return  # The item or the reporter was deleted after the response was sent.
        if self._moderation.count_trusted_reports(item_id) >= self._settings.reports_to_hide:
            self._moderation.hide_unreviewed_item(item_id)

    def list_reported_items(self) -> list[ReportedItem]:
        """Return the items with open reports, most reported first."""
        reports_by_item: dict[UUID, list[Report]] = defaultdict(list)
        for report in self._moderation.list_reports():
            reports_by_item[report.item_id].append(report)
        reported_items = [
            ReportedItem(item, reports)
            for item_id, reports in reports_by_item.items()
            if (item := self._items.find_item(item_id))
        ]
        return sorted(reported_items, key=lambda reported_item: len(reported_item.reports), reverse=True)

    def get_item(self, item_id: UUID) -> Item:
        """Return the item even if it is hidden."""
        item = self._items.find_item(item_id)
        if item is None:
            raise NotFoundError(f"item {item_id}")
        return item

    def review_item(self, item_id: UUID, status: ItemStatus) -> None:
        """Apply an operator's decision, which later reports do not override."""
        self._moderation.review_item(self.get_item(item_id).id, status)
