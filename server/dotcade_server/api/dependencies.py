from ipaddress import IPv6Address, ip_network
from typing import Annotated, cast

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from dotcade_server.domain.accounts import Account, LoginSession
from dotcade_server.errors import ErrorCode, ServiceError
from dotcade_server.services.container import Services

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]

# Passed as `openapi_extra` of a route that uses Viewer: the empty requirement makes the token optional.
OPTIONAL_TOKEN: dict[str, object] = {"security": [{}]}


async def get_services(request: Request) -> Services:
    return cast(Services, request.app.state.services)


AppServices = Annotated[Services, Depends(get_services)]


def get_session(credentials: BearerCredentials, services: AppServices) -> LoginSession:
    if credentials is None:
        raise ServiceError(ErrorCode.UNAUTHORIZED, "Authorization header has no bearer token")
    return services.accounts.authenticate_token(credentials.credentials)


CurrentSession = Annotated[LoginSession, Depends(get_session)]


async def get_account(session: CurrentSession) -> Account:
    return session.account


CurrentAccount = Annotated[Account, Depends(get_account)]


def get_viewer(credentials: BearerCredentials, services: AppServices) -> Account | None:
    return get_session(credentials, services).account if credentials else None


Viewer = Annotated[Account | None, Depends(get_viewer)]


async def get_client_address(request: Request) -> str:
    """Return the address that rate limits apply to. An IPv6 client controls a whole /64 network."""
    host = request.client.host if request.client else "unknown"
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or ip_network((address, 64), strict=False))


ClientAddress = Annotated[str, Depends(get_client_address)]
