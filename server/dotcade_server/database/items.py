from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, exists, func, select, tuple_, update
from sqlalchemy.dialects.postgresql import insert

from dotcade_server.database.connection import SqlRepository
from dotcade_server.database.mapping import map_row
from dotcade_server.database.models import AccountRow, CommentRow, ItemContentRow, ItemRow, LikeRow
from dotcade_server.domain.items import (
    SORT_FIELDS,
    Item,
    ItemActivity,
    ItemContent,
    ItemFilter,
    ItemSort,
    ItemStatus,
    ItemUpload,
)

ITEMS_WITH_HANDLES = select(ItemRow, AccountRow.handle).join(AccountRow)
IS_PUBLISHED = ItemRow.status == ItemStatus.PUBLISHED


def _build_conditions(item_filter: ItemFilter) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = [
        ItemRow.search_text.contains(term, autoescape=True) for term in item_filter.search_terms
    ]
    if item_filter.tab:
        conditions.append(ItemRow.tab == item_filter.tab)
    if item_filter.owner_handle:
        conditions.append(AccountRow.handle == item_filter.owner_handle)
    if not item_filter.includes_hidden:
        conditions.append(IS_PUBLISHED)
    return conditions


class SqlItemRepository(SqlRepository):
    def save_item(self, upload: ItemUpload) -> None:
        now = datetime.now(UTC)
        item_values = {
            "title": upload.title,
            "description": upload.description,
            "search_text": upload.search_text,
            "kind": upload.kind,
            "tab": upload.tab,
            "origin_id": upload.origin_id,
            "screenshot_digest": upload.screenshot_digest,
            "updated_at": now,
        }
        content_values = vars(upload.content)
        with self._begin_transaction() as transaction:
            transaction.execute(
                insert(ItemRow)
                .values(id=upload.id, owner_id=upload.owner.id, created_at=now, **item_values)
                .on_conflict_do_update(index_elements=[ItemRow.id], set_=item_values)
            )
            transaction.execute(
                insert(ItemContentRow)
                .values(item_id=upload.id, **content_values)
                .on_conflict_do_update(index_elements=[ItemContentRow.item_id], set_=content_values)
            )

    def find_item(self, item_id: UUID) -> Item | None:
        items = self._load_items(ITEMS_WITH_HANDLES.where(ItemRow.id == item_id))
        return items[0] if items else None

    def find_content(self, item_id: UUID) -> ItemContent | None:
        with self._begin_transaction() as transaction:
            row = transaction.get(ItemContentRow, item_id)
            return map_row(ItemContent, row) if row else None

    def find_screenshot(self, item_id: UUID, *, includes_hidden: bool) -> bytes | None:
        statement = select(ItemContentRow.screenshot).filter_by(item_id=item_id)
        if not includes_hidden:
            statement = statement.join(ItemRow).where(IS_PUBLISHED)
        with self._begin_transaction() as transaction:
            return transaction.scalar(statement)

    def get_activity(self, item_id: UUID, viewer_id: UUID | None) -> ItemActivity:
        statement = select(
            select(func.count()).where(CommentRow.item_id == item_id).label("comment_count"),
            select(func.count()).where(ItemRow.origin_id == item_id, IS_PUBLISHED).label("remix_count"),
            exists().where(LikeRow.item_id == item_id, LikeRow.account_id == viewer_id).label("is_liked"),
        )
        with self._begin_transaction() as transaction:
            return map_row(ItemActivity, transaction.execute(statement).one())

    def list_items(
        self, item_filter: ItemFilter, sort: ItemSort, before: tuple[int, ...] | None, limit: int
    ) -> list[Item]:
        sort_columns = [getattr(ItemRow, field) for field in SORT_FIELDS[sort]]
        statement = ITEMS_WITH_HANDLES.where(*_build_conditions(item_filter))
        if before:
            statement = statement.where(tuple_(*sort_columns) < before)
        return self._load_items(statement.order_by(*(column.desc() for column in sort_columns)).limit(limit))

    def delete_item(self, item_id: UUID) -> None:
        with self._begin_transaction() as transaction:
            transaction.execute(delete(ItemRow).filter_by(id=item_id))

    def set_like(self, item_id: UUID, account_id: UUID, *, is_liked: bool) -> int:
        key = {"item_id": item_id, "account_id": account_id}
        change = insert(LikeRow).values(key).on_conflict_do_nothing() if is_liked else delete(LikeRow).filter_by(**key)
        with self._begin_transaction() as transaction:
            # Of concurrent duplicates, only one changes a row, so only that one moves the count.
            changed_count = len(transaction.execute(change.returning(LikeRow.item_id)).all())
            like_count = ItemRow.like_count + (changed_count if is_liked else -changed_count)
            update_count = update(ItemRow).filter_by(id=item_id).values(like_count=like_count)
            return transaction.scalar(update_count.returning(ItemRow.like_count)) or 0

    def _load_items(self, statement: Select[ItemRow, str]) -> list[Item]:
        with self._begin_transaction() as transaction:
            return [map_row(Item, row, owner_handle=handle) for row, handle in transaction.execute(statement)]
