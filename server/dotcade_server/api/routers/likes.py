from uuid import UUID

from fastapi import APIRouter

from dotcade_server.api.dependencies import AppServices, CurrentAccount
from dotcade_server.api.error_responses import declare_errors
from dotcade_server.schemas.items import LikeState

router = APIRouter(tags=["likes"], responses=declare_errors(401, 404, 422))


@router.post("/items/{item_id}/like")
def add_like(item_id: UUID, account: CurrentAccount, services: AppServices) -> LikeState:
    """Like an item. Repeating the request changes nothing."""
    return LikeState(likes=services.gallery.set_like(item_id, account, is_liked=True), is_liked=True)


@router.delete("/items/{item_id}/like")
def remove_like(item_id: UUID, account: CurrentAccount, services: AppServices) -> LikeState:
    """Remove the account's like. Repeating the request changes nothing."""
    return LikeState(likes=services.gallery.set_like(item_id, account, is_liked=False), is_liked=False)
