"""Creates, migrates and drops databases on the PostgreSQL server that a database URL names."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, Connection, NullPool, create_engine, text

from dotcade_server.database.connection import Database, parse_database_url
from dotcade_server.settings import DatabaseSettings

SERVER_DIRECTORY = Path(__file__).parents[2]
DEFAULTS_FILE = SERVER_DIRECTORY.parent / "dev" / "server" / "defaults.env"


def get_database_url() -> str:
    """Return DATABASE_URL, or else the development default."""
    return DatabaseSettings(_env_file=DEFAULTS_FILE).database_url.get_secret_value()


def create_alembic_config(database: Database) -> Config:
    return Config(toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database": database})


def _connect_to_maintenance_database(url: URL) -> Connection:
    return create_engine(url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool).connect()


def prepare_database(database_url: str) -> Database:
    """Create the database if it does not exist, and apply all migrations."""
    url = parse_database_url(database_url)
    with _connect_to_maintenance_database(url) as connection:
        if not connection.scalar(text("SELECT 1 FROM pg_database WHERE datname = :name"), {"name": url.database}):
            quoted_name = connection.dialect.identifier_preparer.quote(str(url.database))
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
    database = Database(DatabaseSettings(database_url=database_url))
    command.upgrade(create_alembic_config(database), "head")
    return database


def _drop_database(url: URL) -> None:
    # DROP DATABASE WITH (FORCE) is refused to an unprivileged role while autovacuum is connected.
    close_own_connections = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = :name AND usename = current_user"
    )
    with _connect_to_maintenance_database(url) as connection:
        connection.execute(close_own_connections, {"name": url.database})
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {url.database}")


@contextmanager
def create_temporary_database() -> Iterator[Database]:
    """Yield a new, migrated database with a unique name. The database that DATABASE_URL names is not touched."""
    url = parse_database_url(get_database_url()).set(database=f"dotcade_test_{uuid4().hex}")
    try:
        database = prepare_database(url.render_as_string(hide_password=False))
        yield database
        database.engine.dispose()
    finally:
        _drop_database(url)
