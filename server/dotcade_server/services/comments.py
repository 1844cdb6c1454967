from uuid import UUID, uuid4, uuid5

from dotcade_server.domain.accounts import Account
from dotcade_server.domain.comments import Comment, CommentRepository
from dotcade_server.errors import ErrorCode, NotFoundError, ServiceError
from dotcade_server.services.gallery import GalleryService
from dotcade_server.services.pagination import Page, build_page, decode_cursor
from dotcade_server.settings import Settings


class CommentService:
    def __init__(self, settings: Settings, comments: CommentRepository, gallery: GalleryService) -> None:
        self._settings = settings
        self._comments = comments
        self._gallery = gallery

    def list_comments(self, item_id: UUID, viewer: Account | None, cursor: str) -> Page[Comment]:
        item = self._gallery.get_item(item_id, viewer)
        page_size = self._settings.page_size
        before = decode_cursor(cursor, key_length=1)[0] if cursor else None
        comments = self._comments.list_comments(item.id, before, page_size + 1)
        return build_page(comments, page_size, lambda comment: (comment.sequence_number,))

    def add_comment(self, item_id: UUID, author: Account, body: str, mutation_id: str | None) -> Comment:
        """Add a comment. Its id derives from `mutation_id`, so a retry adds no second one."""
        item = self._gallery.get_item(item_id, author)
        comment_id = uuid5(author.id, f"{item.id} {mutation_id}") if mutation_id else uuid4()
        return self._comments.save_comment(comment_id, item.id, author, body)

    def delete_comment(self, item_id: UUID, comment_id: UUID, account: Account) -> None:
        item = self._gallery.get_item(item_id, account)
        comment = self._comments.find_comment(comment_id)
        if comment is None or comment.item_id != item.id:
            raise NotFoundError(f"comment {comment_id}")
        if account.id not in (comment.owner_id, item.owner_id):
            raise ServiceError(ErrorCode.FORBIDDEN, "only its author or the item's owner may delete a comment")
        self._comments.delete_comment(comment.id)
