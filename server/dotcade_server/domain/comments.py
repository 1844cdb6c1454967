from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from dotcade_server.domain.accounts import Account


@dataclass(frozen=True)
class Comment:
    id: UUID
    sequence_number: int
    item_id: UUID
    owner_id: UUID
    owner_handle: str
    body: str
    created_at: datetime


class CommentRepository(Protocol):
    def save_comment(self, comment_id: UUID, item_id: UUID, owner: Account, body: str) -> Comment:
        """Insert the comment, or replace its body if `comment_id` exists."""

    def find_comment(self, comment_id: UUID) -> Comment | None: ...

    def list_comments(self, item_id: UUID, before: int | None, limit: int) -> list[Comment]:
        """Return the comments whose sequence number is less than `before`, newest first."""

    def delete_comment(self, comment_id: UUID) -> None: ...
