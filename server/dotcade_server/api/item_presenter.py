from typing import Annotated

from fastapi import Depends, Request

from dotcade_server.api.dependencies import AppServices
from dotcade_server.domain.items import Item, ItemStatus
from dotcade_server.schemas.items import GalleryItem, ItemOrigin, ItemPage, ItemSummary
from dotcade_server.services.gallery import GalleryService, ItemDetail
from dotcade_server.services.pagination import Page


class ItemPresenter:
    """Converts items to response schemas, which hold absolute URLs."""

    def __init__(self, base_url: str, gallery: GalleryService) -> None:
        self.base_url = base_url.rstrip("/")
        self._gallery = gallery

    def build_summary(self, item: Item) -> ItemSummary:
        return ItemSummary(
            id=item.id,
            owner_id=item.owner_id,
            owner_handle=item.owner_handle,
            title=item.title,
            kind=item.kind,
            status=item.status,
            likes=item.like_count,
            screenshot_url=self._build_screenshot_url(item),
            web_url=f"{self.base_url}/gallery/{item.id}",
            created_at=item.created_at,
            updated_at=item.updated_at,
        )

    def build_page(self, page: Page[Item]) -> ItemPage:
        return ItemPage(items=[self.build_summary(item) for item in page.rows], next_cursor=page.next_cursor)

    def build_detail(self, detail: ItemDetail) -> GalleryItem:
        origin = detail.origin
        return GalleryItem(
            **dict(self.build_summary(detail.item)),
            description=detail.item.description,
            source_code=detail.content.source_code,
            data_disk=detail.content.data_disk,
            is_liked=detail.activity.is_liked,
            comment_count=detail.activity.comment_count,
            remix_count=detail.activity.remix_count,
            origin=ItemOrigin(id=origin.id, title=origin.title, handle=origin.owner_handle) if origin else None,
        )

    def _build_screenshot_url(self, item: Item) -> str:
        url = f"{self.base_url}/items/{item.id}/screenshot.png?v={item.screenshot_digest}"
        if item.status is ItemStatus.HIDDEN:
            return f"{url}&signature={self._gallery.sign_screenshot(item.id)}"
        return url


async def get_presenter(request: Request, services: AppServices) -> ItemPresenter:
    return ItemPresenter(str(services.settings.public_url or request.base_url), services.gallery)


Presenter = Annotated[ItemPresenter, Depends(get_presenter)]
