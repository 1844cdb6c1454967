from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Query, Response

from dotcade_server.api.dependencies import OPTIONAL_TOKEN, AppServices, CurrentAccount, Viewer
from dotcade_server.api.error_responses import declare_errors
from dotcade_server.api.item_presenter import Presenter
from dotcade_server.domain.items import ItemFilter, ItemSort
from dotcade_server.formats.archive import decode_archive
from dotcade_server.schemas.items import GalleryItem, ItemCreateForm, ItemPage, ItemQuery, ItemSummary, ItemUpdateForm
from dotcade_server.services.publishing import Submission

# Private, so that no shared cache keeps serving the screenshot of an item after it is hidden.
SCREENSHOT_CACHE_CONTROL = "private, max-age=31536000, immutable"

router = APIRouter(tags=["items"])


def _read_submission(form: ItemUpdateForm) -> Submission:
    return Submission(form.title, form.description, form.kind, decode_archive(form.archive.file.read()))


@router.get("/items", responses=declare_errors(422))
def list_items(query: Annotated[ItemQuery, Query()], services: AppServices, presenter: Presenter) -> ItemPage:
    return presenter.build_page(services.gallery.list_items(query.to_filter(), query.sort, query.cursor))


@router.get("/me/items", responses=declare_errors(401, 422))
def list_own_items(account: CurrentAccount, services: AppServices, presenter: Presenter, cursor: str = "") -> ItemPage:
    """List the account's items of every kind, newest first, including the hidden ones."""
    item_filter = ItemFilter(owner_handle=account.handle, includes_hidden=True)
    return presenter.build_page(services.gallery.list_items(item_filter, ItemSort.NEW, cursor))


@router.post("/items", status_code=201, responses=declare_errors(401, 413, 422, 429))
def publish_item(
    form: Annotated[ItemCreateForm, File()], account: CurrentAccount, services: AppServices, presenter: Presenter
) -> ItemSummary:
    """Publish a program. Requests with the same `mutationId` make one item."""
    services.rate_limiters.uploads.count_attempt(account.id)
    return presenter.build_summary(services.publishing.publish_item(account, _read_submission(form), form.mutation_id))


@router.get("/items/{item_id}", responses=declare_errors(401, 404, 422), openapi_extra=OPTIONAL_TOKEN)
def get_item(item_id: UUID, viewer: Viewer, services: AppServices, presenter: Presenter) -> GalleryItem:
    """Return an item with its content. Only its owner gets a hidden item."""
    return presenter.build_detail(services.gallery.get_detail(item_id, viewer))


@router.put("/items/{item_id}", responses=declare_errors(401, 403, 404, 413, 422, 429))
def update_item(
    item_id: UUID,
    form: Annotated[ItemUpdateForm, File()],
    account: CurrentAccount,
    services: AppServices,
    presenter: Presenter,
) -> ItemSummary:
    """Replace an item's text and content. It keeps its id, status, likes and comments."""
    services.rate_limiters.uploads.count_attempt(account.id)
    return presenter.build_summary(services.publishing.update_item(item_id, account, _read_submission(form)))


@router.delete("/items/{item_id}", status_code=204, responses=declare_errors(401, 403, 404, 422))
def delete_item(item_id: UUID, account: CurrentAccount, services: AppServices) -> None:
    services.publishing.delete_item(item_id, account)


@router.get(
    "/items/{item_id}/screenshot.png",
    response_class=Response,
    responses={200: {"content": {"image/png": {}}}, **declare_errors(404, 422)},
)
def get_screenshot(item_id: UUID, services: AppServices, signature: str = "") -> Response:
    """Return the image behind an item's `screenshotUrl`."""
    screenshot = services.gallery.get_screenshot(item_id, signature)
    return Response(screenshot, media_type="image/png", headers={"Cache-Control": SCREENSHOT_CACHE_CONTROL})
