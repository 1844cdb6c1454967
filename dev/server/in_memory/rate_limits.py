from datetime import datetime, timedelta

from dev.server.in_memory.store import InMemoryRepository
from dotcade_server.domain.rate_limits import RateCounter


class InMemoryRateLimitRepository(InMemoryRepository):
    def increment_counter(self, key: str, now: datetime, window: timedelta) -> RateCounter:
        with self._store.lock:
            previous = self._store.rate_counters.get(key)
            if previous and previous.expires_at > now:
                counter = RateCounter(previous.attempt_count + 1, previous.expires_at)
            else:
                counter = RateCounter(1, now + window)
            self._store.rate_counters[key] = counter
            return counter

    def delete_counter(self, key: str) -> None:
        with self._store.lock:
            self._store.rate_counters.pop(key, None)
