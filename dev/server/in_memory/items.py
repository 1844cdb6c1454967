from datetime import UTC, datetime
from uuid import UUID

from dev.server.in_memory.store import InMemoryRepository
from dotcade_server.domain.items import (
    Item,
    ItemActivity,
    ItemContent,
    ItemFilter,
    ItemSort,
    ItemStatus,
    ItemUpload,
    get_sort_key,
)


class InMemoryItemRepository(InMemoryRepository):
    def save_item(self, upload: ItemUpload) -> None:
        now = datetime.now(UTC)
        with self._store.lock:
            previous = self._store.items.get(upload.id)
            self._store.uploads_by_item[upload.id] = upload
            self._store.items[upload.id] = Item(
                id=upload.id,
                sequence_number=previous.sequence_number if previous else next(self._store.sequence_numbers),
                owner_id=upload.owner.id,
                owner_handle=upload.owner.handle,
                title=upload.title,
                description=upload.description,
                kind=upload.kind,
                status=previous.status if previous else ItemStatus.PUBLISHED,
                like_count=previous.like_count if previous else 0,
                origin_id=upload.origin_id,
                screenshot_digest=upload.screenshot_digest,
                created_at=previous.created_at if previous else now,
                updated_at=now,
            )

    def find_item(self, item_id: UUID) -> Item | None:
        with self._store.lock:
            return self._store.items.get(item_id)

    def find_content(self, item_id: UUID) -> ItemContent | None:
        with self._store.lock:
            upload = self._store.uploads_by_item.get(item_id)
            return upload.content if upload else None

    def find_screenshot(self, item_id: UUID, *, includes_hidden: bool) -> bytes | None:
        with self._store.lock:
            item = self._store.items.get(item_id)
            if item is None or not self._matches_filter(item, ItemFilter(includes_hidden=includes_hidden)):
                return None
            return self._store.uploads_by_item[item_id].content.screenshot

    def get_activity(self, item_id: UUID, viewer_id: UUID | None) -> ItemActivity:
        with self._store.lock:
            return ItemActivity(
                comment_count=sum(comment.item_id == item_id for comment in self._store.comments.values()),
                remix_count=sum(item.origin_id == item_id for item in self._filter_items(ItemFilter())),
                is_liked=viewer_id in self._store.liker_ids_by_item.get(item_id, ()),
            )

    def list_items(
        self, item_filter: ItemFilter, sort: ItemSort, before: tuple[int, ...] | None, limit: int
    ) -> list[Item]:
        with self._store.lock:
            items = [
                item for item in self._filter_items(item_filter) if not before or get_sort_key(item, sort) < before
            ]
        return sorted(items, key=lambda item: get_sort_key(item, sort), reverse=True)[:limit]

    def delete_item(self, item_id: UUID) -> None:
        with self._store.lock:
            self._store.delete_item(item_id)

    def set_like(self, item_id: UUID, account_id: UUID, *, is_liked: bool) -> int:
        with self._store.lock:
            return self._store.set_like(item_id, account_id, is_liked=is_liked)

    def _filter_items(self, item_filter: ItemFilter) -> list[Item]:
        return [item for item in self._store.items.values() if self._matches_filter(item, item_filter)]

    def _matches_filter(self, item: Item, item_filter: ItemFilter) -> bool:
        upload = self._store.uploads_by_item[item.id]
        return (
            item_filter.tab in (None, upload.tab)
            and item_filter.owner_handle in (None, item.owner_handle)
            and (item_filter.includes_hidden or item.status is ItemStatus.PUBLISHED)
            and all(term in upload.search_text for term in item_filter.search_terms)
        )
