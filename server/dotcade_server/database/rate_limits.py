from datetime import datetime, timedelta

from sqlalchemy import case, delete, select
from sqlalchemy.dialects.postgresql import insert

from dotcade_server.database.connection import SqlRepository
from dotcade_server.database.mapping import map_row
from dotcade_server.database.models import RateCounterRow
from dotcade_server.domain.rate_limits import RateCounter

# Each increment also deletes up to this many expired counters, so the table needs no cleanup job.
CLEANUP_BATCH_SIZE = 10


class SqlRateLimitRepository(SqlRepository):
    def increment_counter(self, key: str, now: datetime, window: timedelta) -> RateCounter:
        is_expired = RateCounterRow.expires_at <= now
        updated_values = {
            "attempt_count": case((is_expired, 1), else_=RateCounterRow.attempt_count + 1),
            "expires_at": case((is_expired, now + window), else_=RateCounterRow.expires_at),
        }
        increment = (
            insert(RateCounterRow)
            .values(key=key, attempt_count=1, expires_at=now + window)
            .on_conflict_do_update(index_elements=[RateCounterRow.key], set_=updated_values)
            .returning(RateCounterRow)
        )
        expired_keys = (
            select(RateCounterRow.key).where(is_expired).limit(CLEANUP_BATCH_SIZE).with_for_update(skip_locked=True)
        )
        with self._begin_transaction() as transaction:
            counter = map_row(RateCounter, transaction.scalars(increment).one())
            transaction.execute(delete(RateCounterRow).where(RateCounterRow.key.in_(expired_keys)))
            return counter

    def delete_counter(self, key: str) -> None:
        with self._begin_transaction() as transaction:
            transaction.execute(delete(RateCounterRow).filter_by(key=key))
