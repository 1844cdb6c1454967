from dataclasses import replace
from itertools import count
from threading import RLock
from uuid import UUID

from dotcade_server.domain.accounts import Account, LoginSession
from dotcade_server.domain.comments import Comment
from dotcade_server.domain.items import Item, ItemUpload
from dotcade_server.domain.moderation import Report
from dotcade_server.domain.rate_limits import RateCounter
from dotcade_server.domain.sync import SyncRecord


class InMemoryStore:
    """The records that the in-memory repositories share. Hold `lock` to read or change them."""

    def __init__(self) -> None:
        self.lock = RLock()
        self.sequence_numbers = count(1)
        self.accounts_by_handle: dict[str, Account] = {}
        self.sessions: dict[UUID, LoginSession] = {}
        self.items: dict[UUID, Item] = {}
        self.uploads_by_item: dict[UUID, ItemUpload] = {}
        self.liker_ids_by_item: dict[UUID, set[UUID]] = {}
        self.reviewed_item_ids: set[UUID] = set()
        self.comments: dict[UUID, Comment] = {}
        self.reports: list[Report] = []
        self.rate_counters: dict[str, RateCounter] = {}
        # For each account, its records by change number, in ascending order.
        self.sync_records: dict[UUID, dict[int, SyncRecord]] = {}

    def set_like(self, item_id: UUID, account_id: UUID, *, is_liked: bool) -> int:
        liker_ids = self.liker_ids_by_item.setdefault(item_id, set())
        if is_liked:
            liker_ids.add(account_id)
        else:
            liker_ids.discard(account_id)
        self.items[item_id] = replace(self.items[item_id], like_count=len(liker_ids))
        return len(liker_ids)

    def delete_item(self, item_id: UUID) -> None:
        """Do what the foreign keys do in PostgreSQL."""
        self.items.pop(item_id, None)
        self.uploads_by_item.pop(item_id, None)
        self.liker_ids_by_item.pop(item_id, None)
        self.reviewed_item_ids.discard(item_id)
        self.comments = {key: comment for key, comment in self.comments.items() if comment.item_id != item_id}
        self.reports = [report for report in self.reports if report.item_id != item_id]
        for item in self.items.values():
            if item.origin_id == item_id:
                self.items[item.id] = replace(item, origin_id=None)


class InMemoryRepository:
    def __init__(self, store: InMemoryStore) -> None:
        self._store = store
