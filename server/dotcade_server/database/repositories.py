from dotcade_server.database.accounts import SqlAccountRepository
from dotcade_server.database.comments import SqlCommentRepository
from dotcade_server.database.connection import Database
from dotcade_server.database.items import SqlItemRepository
from dotcade_server.database.moderation import SqlModerationRepository
from dotcade_server.database.rate_limits import SqlRateLimitRepository
from dotcade_server.database.sync import SqlSyncRepository
from dotcade_server.domain.repositories import Repositories


def create_sql_repositories(database: Database) -> Repositories:
    return Repositories(
        accounts=SqlAccountRepository(database),
        items=SqlItemRepository(database),
        comments=SqlCommentRepository(database),
        moderation=SqlModerationRepository(database),
        sync=SqlSyncRepository(database),
        rate_limits=SqlRateLimitRepository(database),
        check_connection=database.check_connection,
    )
