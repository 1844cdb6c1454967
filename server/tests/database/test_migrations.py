from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dotcade_server.database.models import Base
from tests.support.databases import create_alembic_config, create_temporary_database


def test_migrations_match_the_models(database):
    with database.engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, Base.metadata) == []


def test_downgrade_removes_every_table():
    with create_temporary_database() as database:
        command.downgrade(create_alembic_config(database), "base")

        assert inspect(database.engine).get_table_names() == ["alembic_version"]
