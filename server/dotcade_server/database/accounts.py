from uuid import UUID

from sqlalchemy import delete, func, select, union, update
from sqlalchemy.dialects.postgresql import insert

from dotcade_server.database.connection import SqlRepository
from dotcade_server.database.mapping import map_row
from dotcade_server.database.models import AccountRow, ItemRow, LikeRow, SessionRow
from dotcade_server.domain.accounts import Account, LoginSession


class SqlAccountRepository(SqlRepository):
    def add_account(self, account: Account) -> bool:
        statement = insert(AccountRow).values(vars(account)).on_conflict_do_nothing().returning(AccountRow.id)
        with self._begin_transaction() as transaction:
            return transaction.scalar(statement) is not None

    def find_account(self, handle: str) -> Account | None:
        with self._begin_transaction() as transaction:
            row = transaction.scalar(select(AccountRow).filter_by(handle=handle))
            return map_row(Account, row) if row else None

    def set_password_hash(self, session: LoginSession, password_hash: str) -> None:
        account_id = session.account.id
        with self._begin_transaction() as transaction:
            transaction.execute(update(AccountRow).filter_by(id=account_id).values(password_hash=password_hash))
            transaction.execute(delete(SessionRow).filter_by(account_id=account_id).where(SessionRow.id != session.id))

    def delete_account(self, account_id: UUID) -> None:
        liked_ids = select(LikeRow.item_id).filter_by(account_id=account_id)
        owned_ids = select(ItemRow.id).filter_by(owner_id=account_id)
        affected_items = select(ItemRow.id).where(ItemRow.id.in_(union(liked_ids, owned_ids))).order_by(ItemRow.id)
        with self._begin_transaction() as transaction:
            # The account's lock blocks new likes by it. Locking items in id order keeps two deletions from deadlocking.
            transaction.get(AccountRow, account_id, with_for_update=True)
            transaction.execute(affected_items.with_for_update())
            transaction.execute(
                update(ItemRow).where(ItemRow.id.in_(liked_ids)).values(like_count=ItemRow.like_count - 1)
            )
            transaction.execute(delete(AccountRow).filter_by(id=account_id))

    def add_session(self, session: LoginSession) -> None:
        account_id = session.account.id
        with self._begin_transaction() as transaction:
            transaction.execute(
                delete(SessionRow).filter_by(account_id=account_id).where(SessionRow.expires_at < func.now())
            )
            transaction.add(SessionRow(id=session.id, account_id=account_id, expires_at=session.expires_at))

    def find_session(self, session_id: UUID) -> LoginSession | None:
        statement = select(SessionRow, AccountRow).join(AccountRow).where(SessionRow.id == session_id)
        with self._begin_transaction() as transaction:
            rows = transaction.execute(statement).one_or_none()
            return map_row(LoginSession, rows.SessionRow, account=map_row(Account, rows.AccountRow)) if rows else None

    def delete_session(self, session_id: UUID) -> None:
        with self._begin_transaction() as transaction:
            transaction.execute(delete(SessionRow).filter_by(id=session_id))
