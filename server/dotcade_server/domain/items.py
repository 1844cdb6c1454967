import unicodedata
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from hashlib import sha256
from typing import Protocol
from uuid import UUID

from dotcade_server.domain.accounts import Account
from dotcade_server.domain.programs import ProgramKind


class ItemStatus(StrEnum):
    PUBLISHED = auto()
    HIDDEN = auto()


class GalleryTab(StrEnum):
    PROGRAMS = auto()
    ASSETS = auto()


class ItemSort(StrEnum):
    NEW = auto()
    POPULAR = auto()


@dataclass(frozen=True)
class Item:
    """A gallery item without its content. `sequence_number` rises in order of publication."""

    id: UUID
    sequence_number: int
    owner_id: UUID
    owner_handle: str
    title: str
    description: str
    kind: ProgramKind
    status: ItemStatus
    like_count: int
    origin_id: UUID | None
    screenshot_digest: str
    created_at: datetime
    updated_at: datetime


# The fields of Item that each sort orders by, all descending.
SORT_FIELDS = {ItemSort.NEW: ("sequence_number",), ItemSort.POPULAR: ("like_count", "sequence_number")}


def get_sort_key(item: Item, sort: ItemSort) -> tuple[int, ...]:
    return tuple(getattr(item, field) for field in SORT_FIELDS[sort])


def normalize_search_text(text: str) -> str:
    """Remove case and accents, so that matching does not depend on the database's locale."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    return "".join(character for character in decomposed if not unicodedata.combining(character))


@dataclass(frozen=True)
class ItemContent:
    source_code: str
    data_disk: bytes
    screenshot: bytes


@dataclass(frozen=True)
class ItemUpload:
    """Everything that an owner sets when publishing or updating an item."""

    id: UUID
    owner: Account
    title: str
    description: str
    kind: ProgramKind
    origin_id: UUID | None
    content: ItemContent

    @property
    def tab(self) -> GalleryTab:
        return GalleryTab.ASSETS if self.kind is ProgramKind.ASSET else GalleryTab.PROGRAMS

    @property
    def search_text(self) -> str:
        return normalize_search_text(f"{self.title} @{self.owner.handle} {self.description}")

    @property
    def screenshot_digest(self) -> str:
        return sha256(self.content.screenshot).hexdigest()[:16]


@dataclass(frozen=True)
class ItemActivity:
    comment_count: int
    remix_count: int
    is_liked: bool


@dataclass(frozen=True)
class ItemFilter:
    tab: GalleryTab | None = None
    owner_handle: str | None = None
    query: str = ""
    includes_hidden: bool = False

    @property
    def search_terms(self) -> list[str]:
        """An item matches if its search text contains all of these."""
        return normalize_search_text(self.query).split()


class ItemRepository(Protocol):
    def save_item(self, upload: ItemUpload) -> None:
        """Insert the item, or update it if `upload.id` exists. An update keeps the status, likes and comments."""

    def find_item(self, item_id: UUID) -> Item | None: ...

    def find_content(self, item_id: UUID) -> ItemContent | None: ...

    def find_screenshot(self, item_id: UUID, *, includes_hidden: bool) -> bytes | None: ...

    def get_activity(self, item_id: UUID, viewer_id: UUID | None) -> ItemActivity: ...

    def list_items(
        self, item_filter: ItemFilter, sort: ItemSort, before: tuple[int, ...] | None, limit: int
    ) -> list[Item]:
        """Return the items whose sort key is less than `before`, in descending order."""

    def delete_item(self, item_id: UUID) -> None: ...

    def set_like(self, item_id: UUID, account_id: UUID, *, is_liked: bool) -> int:
        """Add or remove the account's like, idempotently, and return the item's like count."""
