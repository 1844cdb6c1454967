from collections.abc import Callable
from dataclasses import dataclass

from dotcade_server.domain.accounts import AccountRepository
from dotcade_server.domain.comments import CommentRepository
from dotcade_server.domain.items import ItemRepository
from dotcade_server.domain.moderation import ModerationRepository
from dotcade_server.domain.rate_limits import RateLimitRepository
from dotcade_server.domain.sync import SyncRepository


@dataclass(frozen=True)
class Repositories:
    """All of the server's state. Each repository method is one atomic operation."""

    accounts: AccountRepository
    items: ItemRepository
    comments: CommentRepository
    moderation: ModerationRepository
    sync: SyncRepository
    rate_limits: RateLimitRepository
    check_connection: Callable[[], None]
