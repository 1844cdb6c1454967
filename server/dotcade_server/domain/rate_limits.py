from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Protocol


@dataclass(frozen=True)
class RateCounter:
    attempt_count: int
    expires_at: datetime


class RateLimitRepository(Protocol):
    def increment_counter(self, key: str, now: datetime, window: timedelta) -> RateCounter:
        """Count one attempt atomically. A missing or expired counter restarts at 1 and expires at `now + window`."""

    def delete_counter(self, key: str) -> None: ...
