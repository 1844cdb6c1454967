"""The public web gallery."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import HTMLResponse

from dotcade_server.api.dependencies import AppServices
from dotcade_server.api.item_presenter import Presenter
from dotcade_server.domain.items import GalleryTab
from dotcade_server.schemas.items import ItemQuery
from dotcade_server.web.listing import build_listing
from dotcade_server.web.rendering import PageRoute, render_page

router = APIRouter(route_class=PageRoute, include_in_schema=False)


@router.api_route("/", methods=["GET", "HEAD"])
def show_list(query: Annotated[ItemQuery, Query()], services: AppServices, presenter: Presenter) -> HTMLResponse:
    query.tab = query.tab or GalleryTab.PROGRAMS
    page = services.gallery.list_items(query.to_filter(), query.sort, query.cursor)
    return render_page("list.html", query=query, page=presenter.build_page(page))


@router.api_route("/gallery/{item_id}", methods=["GET", "HEAD"])
def show_item(item_id: UUID, services: AppServices, presenter: Presenter, cursor: str = "") -> HTMLResponse:
    item = presenter.build_detail(services.gallery.get_detail(item_id, viewer=None))
    comments = services.comments.list_comments(item_id, viewer=None, cursor=cursor)
    return render_page(
        "item.html", item=item, comments=comments, listing=build_listing(item.source_code), base_url=presenter.base_url
    )
