from uuid import UUID

from fastapi import APIRouter

from dotcade_server.api.dependencies import OPTIONAL_TOKEN, AppServices, CurrentAccount, Viewer
from dotcade_server.api.error_responses import declare_errors
from dotcade_server.schemas.comments import Comment, CommentPage, NewComment

router = APIRouter(tags=["comments"], responses=declare_errors(401, 404, 422))


@router.get("/items/{item_id}/comments", openapi_extra=OPTIONAL_TOKEN)
def list_comments(item_id: UUID, viewer: Viewer, services: AppServices, cursor: str = "") -> CommentPage:
    """List an item's comments, newest first."""
    page = services.comments.list_comments(item_id, viewer, cursor)
    comments = [Comment.model_validate(comment, from_attributes=True) for comment in page.rows]
    return CommentPage(comments=comments, next_cursor=page.next_cursor)


@router.post("/items/{item_id}/comments", status_code=201, responses=declare_errors(413, 429))
def add_comment(item_id: UUID, body: NewComment, account: CurrentAccount, services: AppServices) -> Comment:
    """Add a comment. Requests with the same `mutationId` make one comment."""
    services.rate_limiters.comments.count_attempt(account.id)
    comment = services.comments.add_comment(item_id, account, body.body, body.mutation_id)
    return Comment.model_validate(comment, from_attributes=True)


@router.delete("/items/{item_id}/comments/{comment_id}", status_code=204, responses=declare_errors(403))
def delete_comment(item_id: UUID, comment_id: UUID, account: CurrentAccount, services: AppServices) -> None:
    """Delete a comment, as its author or as the item's owner."""
    services.comments.delete_comment(item_id, comment_id, account)
