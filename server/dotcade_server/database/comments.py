from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.dialects.postgresql import insert

from dotcade_server.database.connection import SqlRepository
from dotcade_server.database.mapping import map_row
from dotcade_server.database.models import AccountRow, CommentRow
from dotcade_server.domain.accounts import Account
from dotcade_server.domain.comments import Comment

COMMENTS_WITH_HANDLES = select(CommentRow, AccountRow.handle).join(AccountRow)


class SqlCommentRepository(SqlRepository):
    def save_comment(self, comment_id: UUID, item_id: UUID, owner: Account, body: str) -> Comment:
        statement = (
            insert(CommentRow)
            .values(id=comment_id, item_id=item_id, owner_id=owner.id, body=body, created_at=datetime.now(UTC))
            .on_conflict_do_update(index_elements=[CommentRow.id], set_={"body": body})
            .returning(CommentRow)
        )
        with self._begin_transaction() as transaction:
            return map_row(Comment, transaction.scalars(statement).one(), owner_handle=owner.handle)

    def find_comment(self, comment_id: UUID) -> Comment | None:
        comments = self._load_comments(COMMENTS_WITH_HANDLES.where(CommentRow.id == comment_id))
        return comments[0] if comments else None

    def list_comments(self, item_id: UUID, before: int | None, limit: int) -> list[Comment]:
        statement = COMMENTS_WITH_HANDLES.where(CommentRow.item_id == item_id)
        if before is not None:
            statement = statement.where(CommentRow.sequence_number < before)
        return self._load_comments(statement.order_by(CommentRow.sequence_number.desc()).limit(limit))

    def delete_comment(self, comment_id: UUID) -> None:
        with self._begin_transaction() as transaction:
            transaction.execute(delete(CommentRow).filter_by(id=comment_id))

    def _load_comments(self, statement: Select[CommentRow, str]) -> list[Comment]:
        with self._begin_transaction() as transaction:
            return [map_row(Comment, row, owner_handle=handle) for row, handle in transaction.execute(statement)]
