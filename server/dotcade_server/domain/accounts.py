from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID


@dataclass(frozen=True)
class Account:
    id: UUID
    handle: str
    password_hash: str
    created_at: datetime


@dataclass(frozen=True)
class LoginSession:
    """One signed-in device. Its token is valid only while this record exists."""

    id: UUID
    account: Account
    expires_at: datetime


def normalize_handle(handle: str) -> str:
    return handle.strip().lower()


class AccountRepository(Protocol):
    def add_account(self, account: Account) -> bool:
        """Return False, and store nothing, if `account.handle` is taken."""

    def find_account(self, handle: str) -> Account | None: ...

    def set_password_hash(self, session: LoginSession, password_hash: str) -> None:
        """Also delete every session of the account except `session`."""

    def delete_account(self, account_id: UUID) -> None:
        """Also delete the account's sessions, items, likes, comments, reports and synced programs."""

    def add_session(self, session: LoginSession) -> None: ...

    def find_session(self, session_id: UUID) -> LoginSession | None: ...

    def delete_session(self, session_id: UUID) -> None: ...
