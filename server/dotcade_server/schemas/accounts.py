from typing import Annotated, Self
from uuid import UUID

from pydantic import BeforeValidator, Field

from dotcade_server.domain.accounts import Account, normalize_handle
from dotcade_server.schemas.common import ApiModel, Storable

Normalized = BeforeValidator(lambda value: normalize_handle(value) if isinstance(value, str) else value)

NewHandle = Annotated[str, Field(min_length=3, max_length=20, pattern=r"^[a-z0-9_]+$"), Normalized]
NewPassword = Annotated[str, Field(min_length=8, max_length=128), Storable]
# Text that is only looked up or compared need not follow the rules above: it matches nothing.
Handle = Annotated[str, Field(max_length=128), Normalized, Storable]
Password = Annotated[str, Field(max_length=128), Storable]


class Registration(ApiModel):
    handle: NewHandle = Field(description="Case and surrounding spaces are ignored.")
    password: NewPassword


class Credentials(ApiModel):
    handle: Handle = Field(description="Case and surrounding spaces are ignored.")
    password: Password


class PasswordChange(ApiModel):
    current_password: Password
    new_password: NewPassword


class AccountDeletion(ApiModel):
    password: Password


class Profile(ApiModel):
    user_id: UUID
    handle: str

    @classmethod
    def from_account(cls, account: Account) -> Self:
        return cls(user_id=account.id, handle=account.handle)


class Session(ApiModel):
    token: str = Field(description="A JWT: `sub` is the user id and `exp` the expiry.")
    profile: Profile
