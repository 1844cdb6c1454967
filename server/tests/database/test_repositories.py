"""Behavior of the PostgreSQL repositories that the API does not show."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from dotcade_server.database.models import Base, RateCounterRow
from dotcade_server.errors import NotFoundError
from tests.support.actions import add_comment, add_like, put_program, report_item


def list_nonempty_tables(database):
    with database.engine.connect() as connection:
        tables = Base.metadata.sorted_tables
        return [table.name for table in tables if connection.scalar(select(func.count()).select_from(table))]


def test_account_deletion_leaves_only_anonymous_counters(database, repositories, owner, item):
    for send_request in (add_like, add_comment, report_item):
        send_request(owner, item).raise_for_status()
    put_program(owner).raise_for_status()

    repositories.accounts.delete_account(repositories.accounts.find_account("owner").id)

    assert list_nonempty_tables(database) == ["rate_counters"]


def test_write_that_references_a_deleted_item_raises_not_found(repositories, owner):
    account = repositories.accounts.find_account("owner")

    with pytest.raises(NotFoundError):
        repositories.items.set_like(uuid4(), account.id, is_liked=True)


def test_increment_deletes_expired_counters(database, repositories):
    start, window = datetime(2026, 1, 1, tzinfo=UTC), timedelta(hours=1)
    repositories.rate_limits.increment_counter("expired", start, window)

    repositories.rate_limits.increment_counter("current", start + window, window)

    with database.engine.connect() as connection:
        assert connection.scalars(select(RateCounterRow.key)).all() == ["current"]
