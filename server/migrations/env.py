"""Migrates the database at DATABASE_URL, or the one that a caller passes as the `database` attribute."""

from alembic import context

from dotcade_server.database.connection import Database
from dotcade_server.database.models import Base
from dotcade_server.settings import DatabaseSettings

database = context.config.attributes.get("database") or Database(DatabaseSettings())

with database.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata, compare_server_default=True)
    with context.begin_transaction():
        context.run_migrations()
