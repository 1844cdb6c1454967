from datetime import UTC, datetime
from uuid import UUID

from dev.server.in_memory.store import InMemoryRepository
from dotcade_server.domain.accounts import Account
from dotcade_server.domain.comments import Comment


class InMemoryCommentRepository(InMemoryRepository):
    def save_comment(self, comment_id: UUID, item_id: UUID, owner: Account, body: str) -> Comment:
        with self._store.lock:
            previous = self._store.comments.get(comment_id)
            comment = Comment(
                id=comment_id,
                sequence_number=previous.sequence_number if previous else next(self._store.sequence_numbers),
                item_id=item_id,
                owner_id=owner.id,
                owner_handle=owner.handle,
                body=body,
                created_at=previous.created_at if previous else datetime.now(UTC),
            )
            self._store.comments[comment_id] = comment
            return comment

    def find_comment(self, comment_id: UUID) -> Comment | None:
        with self._store.lock:
            return self._store.comments.get(comment_id)

    def list_comments(self, item_id: UUID, before: int | None, limit: int) -> list[Comment]:
        with self._store.lock:
            comments = [comment for comment in reversed(self._store.comments.values()) if comment.item_id == item_id]
        return [comment for comment in comments if before is None or comment.sequence_number < before][:limit]

    def delete_comment(self, comment_id: UUID) -> None:
        with self._store.lock:
            self._store.comments.pop(comment_id, None)
