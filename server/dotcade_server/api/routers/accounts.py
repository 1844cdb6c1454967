from fastapi import APIRouter

from dotcade_server.api.dependencies import AppServices, ClientAddress, CurrentAccount, CurrentSession
from dotcade_server.api.error_responses import declare_errors
from dotcade_server.schemas.accounts import AccountDeletion, Credentials, PasswordChange, Profile, Registration, Session

router = APIRouter(tags=["accounts"])


@router.post("/auth/register", status_code=201, responses=declare_errors(409, 413, 422, 429))
def register_account(body: Registration, client_address: ClientAddress, services: AppServices) -> Session:
    """Create an account and sign in to it."""
    session = services.accounts.register_account(body.handle, body.password, client_address)
    return Session(token=services.accounts.issue_token(session), profile=Profile.from_account(session.account))


@router.post("/auth/login", responses=declare_errors(401, 413, 422, 429))
def log_in(body: Credentials, client_address: ClientAddress, services: AppServices) -> Session:
    session = services.accounts.log_in(body.handle, body.password, client_address)
    return Session(token=services.accounts.issue_token(session), profile=Profile.from_account(session.account))


@router.post("/auth/logout", status_code=204, responses=declare_errors(401))
def log_out(session: CurrentSession, services: AppServices) -> None:
    """Revoke the request's token."""
    services.accounts.log_out(session)


@router.get("/me", responses=declare_errors(401))
async def get_profile(account: CurrentAccount) -> Profile:
    return Profile.from_account(account)


@router.put("/me/password", status_code=204, responses=declare_errors(401, 403, 413, 422, 429))
def change_password(
    body: PasswordChange, session: CurrentSession, client_address: ClientAddress, services: AppServices
) -> None:
    """Change the password and revoke every token except the request's own."""
    services.accounts.confirm_password(session.account, body.current_password, client_address)
    services.accounts.change_password(session, body.new_password)


@router.delete("/me", status_code=204, responses=declare_errors(401, 403, 413, 422, 429))
def delete_account(
    body: AccountDeletion, account: CurrentAccount, client_address: ClientAddress, services: AppServices
) -> None:
    """Delete the account with its items, likes, comments, reports and synced programs."""
    services.accounts.confirm_password(account, body.password, client_address)
    services.accounts.delete_account(account)
