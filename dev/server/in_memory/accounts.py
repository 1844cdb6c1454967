from dataclasses import replace
from uuid import UUID

from dev.server.in_memory.store import InMemoryRepository
from dotcade_server.domain.accounts import Account, LoginSession


class InMemoryAccountRepository(InMemoryRepository):
    def add_account(self, account: Account) -> bool:
        with self._store.lock:
            return self._store.accounts_by_handle.setdefault(account.handle, account) is account

    def find_account(self, handle: str) -> Account | None:
        with self._store.lock:
            return self._store.accounts_by_handle.get(handle)

    def set_password_hash(self, session: LoginSession, password_hash: str) -> None:
        account = replace(session.account, password_hash=password_hash)
        with self._store.lock:
            self._store.accounts_by_handle[account.handle] = account
            self._delete_sessions(account.id)
            self.add_session(replace(session, account=account))

    def delete_account(self, account_id: UUID) -> None:
        store = self._store
        with store.lock:
            store.accounts_by_handle = {
                handle: account for handle, account in store.accounts_by_handle.items() if account.id != account_id
            }
            self._delete_sessions(account_id)
            store.sync_records.pop(account_id, None)
            store.comments = {key: comment for key, comment in store.comments.items() if comment.owner_id != account_id}
            store.reports = [report for report in store.reports if report.reporter_id != account_id]
            for item in list(store.items.values()):
                if item.owner_id == account_id:
                    store.delete_item(item.id)
                else:
                    store.set_like(item.id, account_id, is_liked=False)

    def add_session(self, session: LoginSession) -> None:
        with self._store.lock:
            self._store.sessions[session.id] = session

    def find_session(self, session_id: UUID) -> LoginSession | None:
        with self._store.lock:
            return self._store.sessions.get(session_id)

    def delete_session(self, session_id: UUID) -> None:
        with self._store.lock:
            self._store.sessions.pop(session_id, None)

    def _delete_sessions(self, account_id: UUID) -> None:
        sessions = self._store.sessions.values()
        self._store.sessions = {session.id: session for session in sessions if session.account.id != account_id}
