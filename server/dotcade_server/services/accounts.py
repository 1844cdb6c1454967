from datetime import UTC, datetime
from uuid import UUID, uuid4

import jwt
from passlib.context import CryptContext

from dotcade_server.domain.accounts import Account, AccountRepository, LoginSession, normalize_handle
from dotcade_server.errors import ErrorCode, NotFoundError, ServiceError
from dotcade_server.services.rate_limits import RateLimiters
from dotcade_server.settings import Settings

TOKEN_ALGORITHM = "HS256"


class AccountService:
    def __init__(self, settings: Settings, accounts: AccountRepository, rate_limiters: RateLimiters) -> None:
        self._settings = settings
        self._accounts = accounts
        self._rate_limiters = rate_limiters
        self._token_key = jwt.Key.load(settings.token_secret.get_secret_value(), TOKEN_ALGORITHM)
        # Plain bcrypt ignores everything after byte 72 of a password; bcrypt_sha256 does not.
        self._passwords = CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=settings.bcrypt_rounds)

    def register_account(self, handle: str, password: str, client_address: str) -> LoginSession:
        # Trying a taken handle does not count against the limit, which a whole classroom may share.
        if self._accounts.find_account(handle) is None:
            self._rate_limiters.registrations.count_attempt(client_address)
            account = Account(uuid4(), handle, self._passwords.hash(password), datetime.now(UTC))
            if self._accounts.add_account(account):
                return self._start_session(account)
        raise ServiceError(ErrorCode.HANDLE_TAKEN, f"handle {handle!r} is taken")

    def log_in(self, handle: str, password: str, client_address: str) -> LoginSession:
        account = self._verify_credentials(handle, password, client_address)
        if account is None:
            raise ServiceError(ErrorCode.INVALID_CREDENTIALS, "handle or password is incorrect")
        return self._start_session(account)

    def log_out(self, session: LoginSession) -> None:
        self._accounts.delete_session(session.id)

    def issue_token(self, session: LoginSession) -> str:
        claims = {"sub": str(session.account.id), "jti": str(session.id), "exp": session.expires_at}
        return jwt.encode(claims, self._token_key, TOKEN_ALGORITHM)

    def authenticate_token(self, token: str) -> LoginSession:
        try:
            claims = jwt.decode(token, self._token_key, [TOKEN_ALGORITHM], options={"require": ["exp", "jti"]})
        except jwt.InvalidTokenError as error:
            raise ServiceError(ErrorCode.UNAUTHORIZED, "bearer token is invalid or expired") from error
        session = self._accounts.find_session(UUID(claims["jti"]))
        if session is None:
            raise ServiceError(ErrorCode.UNAUTHORIZED, "bearer token was revoked")
        return session

    def get_account(self, handle: str) -> Account:
        account = self._accounts.find_account(normalize_handle(handle))
        if account is None:
            raise NotFoundError(f"account {handle!r}")
        return account

    def confirm_password(self, account: Account, password: str, client_address: str) -> None:
        """Raise WRONG_PASSWORD, which is not a 401: the token is still valid and the app must stay signed in."""
        if self._verify_credentials(account.handle, password, client_address) is None:
            raise ServiceError(ErrorCode.WRONG_PASSWORD, "password is incorrect")

    def change_password(self, session: LoginSession, new_password: str) -> None:
        self._accounts.set_password_hash(session, self._passwords.hash(new_password))

    def delete_account(self, account: Account) -> None:
        self._accounts.delete_account(account.id)

    def _verify_credentials(self, handle: str, password: str, client_address: str) -> Account | None:
        # The attempt is counted before the password is checked, so that parallel guesses cannot exceed the limit.
        subject = f"{handle} {client_address}"
        self._rate_limiters.logins.count_attempt(subject)
        account = self._accounts.find_account(handle)
        # Handles are public, so answering sooner for an unknown one reveals nothing.
        if account is None or not self._passwords.verify(password, account.password_hash):
            return None
        self._rate_limiters.logins.reset_attempts(subject)
        return account

    def _start_session(self, account: Account) -> LoginSession:
        session = LoginSession(uuid4(), account, datetime.now(UTC) + self._settings.token_lifetime)
        self._accounts.add_session(session)
        return session
