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

PROJECT_FILE = Path(__file__).parents[2] / "pyproject.toml"


def create_alembic_config(database: Database) -> Config:
    return Config(toml_file=PROJECT_FILE, attributes={"database": database})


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


@contextmanager
def create_temporary_database(database_url: str) -> Iterator[Database]:
    """Yield a new, migrated database with a unique name. The database that `database_url` names is not touched."""
    url = parse_database_url(database_url).set(database=f"dotcade_test_{uuid4().hex}")
    try:
        database = prepare_database(url.render_as_string(hide_password=False))
        yield database
        database.engine.dispose()
    finally:
        with _connect_to_maintenance_database(url) as connection:
            connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {url.database} WITH (FORCE)")
