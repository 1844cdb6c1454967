import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import partial

from dotcade_server.domain.rate_limits import RateLimitRepository
from dotcade_server.errors import RateLimitError
from dotcade_server.services.signing import sign_value
from dotcade_server.settings import Settings


@dataclass(frozen=True)
class RateLimiter:
    """Allows each subject (an account id or a client address) `max_attempts` in a fixed window."""

    settings: Settings
    repository: RateLimitRepository
    name: str
    max_attempts: int
    window: timedelta = timedelta(hours=1)

    def count_attempt(self, subject: object) -> None:
        """Raise RateLimitError if this attempt is above the limit."""
        now = datetime.now(UTC)
        counter = self.repository.increment_counter(self._build_key(subject), now, self.window)
        if counter.attempt_count > self.max_attempts:
            raise RateLimitError(math.ceil((counter.expires_at - now).total_seconds()))

    def reset_attempts(self, subject: object) -> None:
        self.repository.delete_counter(self._build_key(subject))

    def _build_key(self, subject: object) -> str:
        # The key is an HMAC so that the database holds no client addresses.
        return sign_value(self.settings, f"rate-limit-{self.name}", str(subject))


class RateLimiters:
    def __init__(self, settings: Settings, repository: RateLimitRepository) -> None:
        create_limiter = partial(RateLimiter, settings, repository)
        self.logins = create_limiter("logins", settings.failed_logins_per_15_minutes, timedelta(minutes=15))
        self.registrations = create_limiter("registrations", settings.registrations_per_hour)
        self.uploads = create_limiter("uploads", settings.uploads_per_hour)
        self.comments = create_limiter("comments", settings.comments_per_hour)
        self.reports = create_limiter("reports", settings.reports_per_hour)
