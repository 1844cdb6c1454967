from typing import Annotated
from uuid import UUID

from pydantic import Field

from dotcade_server.schemas.common import ApiModel, MutationId, Storable, Timestamp, Trimmed, Visible


class NewComment(ApiModel):
    body: Annotated[str, Field(min_length=1, max_length=500), Trimmed, Storable, Visible]
    mutation_id: MutationId | None = None


class Comment(ApiModel):
    id: UUID
    item_id: UUID
    owner_id: UUID
    owner_handle: str
    body: str
    created_at: Timestamp


class CommentPage(ApiModel):
    comments: list[Comment]
    next_cursor: str | None
