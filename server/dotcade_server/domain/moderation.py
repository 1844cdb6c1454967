from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from typing import Protocol
from uuid import UUID

from dotcade_server.domain.items import ItemStatus


class ReportReason(StrEnum):
    INAPPROPRIATE = auto()
    HARASSMENT = auto()
    COPYRIGHT = auto()
    SPAM = auto()
    OTHER = auto()


@dataclass(frozen=True)
class Report:
    """`reporter_id` is None for a signed-out reporter. Only trusted reports count towards hiding an item."""

    item_id: UUID
    reporter_id: UUID | None
    reason: ReportReason
    details: str
    is_trusted: bool
    created_at: datetime


class ModerationRepository(Protocol):
    def save_report(self, report: Report) -> None:
        """Insert the report, replacing an earlier one by the same account on the same item."""

    def count_trusted_reports(self, item_id: UUID) -> int: ...

    def list_reports(self) -> list[Report]:
        """Return all open reports, oldest first."""

    def hide_unreviewed_item(self, item_id: UUID) -> None:
        """Hide the item unless `review_item` was ever called for it."""

    def review_item(self, item_id: UUID, status: ItemStatus) -> None:
        """Store an operator's decision and delete the item's reports."""
