from dev.server.in_memory.accounts import InMemoryAccountRepository
from dev.server.in_memory.comments import InMemoryCommentRepository
from dev.server.in_memory.items import InMemoryItemRepository
from dev.server.in_memory.moderation import InMemoryModerationRepository
from dev.server.in_memory.rate_limits import InMemoryRateLimitRepository
from dev.server.in_memory.store import InMemoryStore
from dev.server.in_memory.sync import InMemorySyncRepository
from dotcade_server.domain.repositories import Repositories


def create_in_memory_repositories() -> Repositories:
    store = InMemoryStore()
    return Repositories(
        accounts=InMemoryAccountRepository(store),
        items=InMemoryItemRepository(store),
        comments=InMemoryCommentRepository(store),
        moderation=InMemoryModerationRepository(store),
        sync=InMemorySyncRepository(store),
        rate_limits=InMemoryRateLimitRepository(store),
        check_connection=lambda: None,
    )
