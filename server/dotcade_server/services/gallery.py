import hmac
from dataclasses import dataclass
from uuid import UUID

from dotcade_server.domain.accounts import Account
from dotcade_server.domain.items import (
    SORT_FIELDS,
    Item,
    ItemActivity,
    ItemContent,
    ItemFilter,
    ItemRepository,
    ItemSort,
    ItemStatus,
    get_sort_key,
)
from dotcade_server.domain.programs import MAX_NAME_LENGTH
from dotcade_server.errors import NotFoundError
from dotcade_server.formats.archive import Archive, ArchiveOrigin, encode_archive
from dotcade_server.services.pagination import Page, build_page, decode_cursor
from dotcade_server.services.signing import sign_value
from dotcade_server.settings import Settings


@dataclass(frozen=True)
class ItemDetail:
    item: Item
    content: ItemContent
    activity: ItemActivity
    origin: Item | None


class GalleryService:
    """Browsing and liking. A hidden item exists only for its owner; `viewer` is None when signed out."""

    def __init__(self, settings: Settings, items: ItemRepository) -> None:
        self._settings = settings
        self._items = items

    def list_items(self, item_filter: ItemFilter, sort: ItemSort, cursor: str) -> Page[Item]:
        page_size = self._settings.page_size
        before = decode_cursor(cursor, len(SORT_FIELDS[sort])) if cursor else None
        items = self._items.list_items(item_filter, sort, before, page_size + 1)
        return build_page(items, page_size, lambda item: get_sort_key(item, sort))

    def find_item(self, item_id: UUID, viewer: Account | None) -> Item | None:
        item = self._items.find_item(item_id)
        if item is None or item.status is ItemStatus.PUBLISHED:
            return item
        return item if viewer and viewer.id == item.owner_id else None

    def get_item(self, item_id: UUID, viewer: Account | None) -> Item:
        item = self.find_item(item_id, viewer)
        if item is None:
            raise NotFoundError(f"item {item_id}")
        return item

    def get_detail(self, item_id: UUID, viewer: Account | None) -> ItemDetail:
        item = self.get_item(item_id, viewer)
        return ItemDetail(
            item=item,
            content=self._get_content(item_id),
            activity=self._items.get_activity(item_id, viewer.id if viewer else None),
            origin=self.find_item(item.origin_id, viewer) if item.origin_id else None,
        )

    def sign_screenshot(self, item_id: UUID) -> str:
        """Return the value that lets an owner's image view, which sends no token, load a hidden screenshot."""
        return sign_value(self._settings, "screenshot", str(item_id))

    def get_screenshot(self, item_id: UUID, signature: str) -> bytes:
        is_signed = hmac.compare_digest(signature.encode(), self.sign_screenshot(item_id).encode())
        screenshot = self._items.find_screenshot(item_id, includes_hidden=is_signed)
        if screenshot is None:
            raise NotFoundError(f"item {item_id}")
        return screenshot

    def export_archive(self, item: Item) -> bytes:
        """Return a `.dotcade` file that imports as a copy of `item`, with `item` as its origin."""
        origin = ArchiveOrigin(id=item.id, title=item.title, handle=item.owner_handle)
        name = item.title[:MAX_NAME_LENGTH].rstrip()
        return encode_archive(Archive(name, item.kind, origin, self._get_content(item.id)))

    def set_like(self, item_id: UUID, account: Account, *, is_liked: bool) -> int:
        item = self.get_item(item_id, account)
        return self._items.set_like(item.id, account.id, is_liked=is_liked)

    def _get_content(self, item_id: UUID) -> ItemContent:
        content = self._items.find_content(item_id)
        if content is None:
            raise NotFoundError(f"item {item_id}")
        return content
