from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from dotcade_server.domain.items import GalleryTab, ItemFilter, ItemSort, ItemStatus
from dotcade_server.domain.moderation import ReportReason
from dotcade_server.domain.programs import ProgramKind
from dotcade_server.schemas.accounts import Handle
from dotcade_server.schemas.common import (
    ApiModel,
    Base64Data,
    MutationId,
    SingleLine,
    Storable,
    Timestamp,
    Trimmed,
    Visible,
)


class ItemQuery(ApiModel):
    tab: GalleryTab | None = Field(default=None, description="Omit to list both tabs.")
    sort: ItemSort = ItemSort.NEW
    q: Annotated[str, Field(max_length=100), Storable] = Field(
        default="", description="Words that must all occur in the title, the description or the owner's handle."
    )
    author: Handle = Field(default="", description="The owner's handle.")
    cursor: str = Field(default="", description="`nextCursor` of the previous page.")

    def to_filter(self) -> ItemFilter:
        return ItemFilter(tab=self.tab, owner_handle=self.author or None, query=self.q)


class ItemFields(ApiModel):
    title: Annotated[str, Field(min_length=1, max_length=60), SingleLine, Storable, Visible]
    description: Annotated[str, Field(max_length=2000), Trimmed, Storable] = ""
    kind: ProgramKind


class ItemUpdateForm(ItemFields):
    archive: UploadFile = Field(description="A `.dotcade` file. It supplies the screenshot and the origin.")


class ItemCreateForm(ItemUpdateForm):
    mutation_id: MutationId | None = None


class ItemSummary(ApiModel):
    id: UUID
    owner_id: UUID
    owner_handle: str
    title: str
    kind: ProgramKind
    status: ItemStatus
    likes: int
    screenshot_url: str = Field(description="Absolute, needs no token, and changes when the screenshot does.")
    web_url: str = Field(description="The item's page in the public web gallery.")
    created_at: Timestamp
    updated_at: Timestamp


class ItemOrigin(ApiModel):
    id: UUID
    title: str
    handle: str


class GalleryItem(ItemSummary):
    description: str
    source_code: str
    data_disk: Base64Data
    is_liked: bool = Field(description="Whether the signed-in account likes the item.")
    comment_count: int
    remix_count: int
    origin: ItemOrigin | None = Field(description="The item that this one is based on, unless it was removed.")


class ItemPage(ApiModel):
    items: list[ItemSummary]
    next_cursor: str | None


class LikeState(ApiModel):
    likes: int
    is_liked: bool


class NewReport(ApiModel):
    reason: ReportReason
    details: Annotated[str, Field(max_length=500), Trimmed, Storable] = ""
