from dotcade_server.domain.repositories import Repositories
from dotcade_server.services.accounts import AccountService
from dotcade_server.services.comments import CommentService
from dotcade_server.services.gallery import GalleryService
from dotcade_server.services.moderation import ModerationService
from dotcade_server.services.publishing import PublishingService
from dotcade_server.services.rate_limits import RateLimiters
from dotcade_server.services.sync import SyncService
from dotcade_server.settings import Settings


class Services:
    """The composition root. Services hold no state of their own, so any number of workers can share a database."""

    def __init__(self, settings: Settings, repositories: Repositories) -> None:
        self.settings = settings
        self.check_connection = repositories.check_connection
        self.rate_limiters = RateLimiters(settings, repositories.rate_limits)
        self.accounts = AccountService(settings, repositories.accounts, self.rate_limiters)
        self.gallery = GalleryService(settings, repositories.items)
        self.publishing = PublishingService(repositories.items, self.gallery)
        self.comments = CommentService(settings, repositories.comments, self.gallery)
        self.moderation = ModerationService(settings, repositories.moderation, repositories.items)
        self.sync = SyncService(settings, repositories.sync)
