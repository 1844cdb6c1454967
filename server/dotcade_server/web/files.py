"""The files that an item's page links to. They are outside /gallery/, whose links a phone opens in the app."""

import re
from io import BytesIO
from urllib.parse import quote
from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.responses import PlainTextResponse
from PIL import Image

from dotcade_server.api.dependencies import AppServices
from dotcade_server.web.rendering import PageRoute

# Sites that show link previews refuse or blur an image as small as the screenshot.
PREVIEW_SCALE = 4

router = APIRouter(prefix="/files", route_class=PageRoute, include_in_schema=False)


def build_content_disposition(title: str) -> str:
    printable_title = "".join(filter(str.isprintable, title))
    file_stem = re.sub(r'[\\/:*?"<>|]', "", printable_title).strip(". ") or "Program"
    return f"attachment; filename*=UTF-8''{quote(file_stem, safe='')}.dotcade"


@router.get("/{item_id}/program.dotcade")
def download_archive(item_id: UUID, services: AppServices) -> Response:
    item = services.gallery.get_item(item_id, viewer=None)
    headers = {"Content-Disposition": build_content_disposition(item.title)}
    return Response(services.gallery.export_archive(item), media_type="application/octet-stream", headers=headers)


@router.get("/{item_id}/source.txt")
def show_source(item_id: UUID, services: AppServices) -> PlainTextResponse:
    return PlainTextResponse(services.gallery.get_detail(item_id, viewer=None).content.source_code)


@router.api_route("/{item_id}/preview.png", methods=["GET", "HEAD"])
def render_preview(item_id: UUID, services: AppServices) -> Response:
    output = BytesIO()
    with Image.open(BytesIO(services.gallery.get_screenshot(item_id, signature=""))) as screenshot:
        size = (screenshot.width * PREVIEW_SCALE, screenshot.height * PREVIEW_SCALE)
        screenshot.convert("RGB").resize(size, Image.Resampling.NEAREST).save(output, "PNG")
    return Response(output.getvalue(), media_type="image/png")
