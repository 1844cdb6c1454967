from contextlib import ExitStack
from pkgutil import resolve_name

import pytest
from click.testing import CliRunner
from fastapi.testclient import TestClient

from dotcade_server.admin import cli
from dotcade_server.app import create_app
from dotcade_server.database.models import Base
from dotcade_server.database.repositories import create_sql_repositories
from tests.support.actions import build_auth_header, publish_item, register_account
from tests.support.builders import build_settings
from tests.support.databases import create_temporary_database


def pytest_addoption(parser):
    parser.addoption("--repository-factory", help="MODULE:FUNCTION that returns Repositories, in place of PostgreSQL")


@pytest.fixture(scope="session")
def database():
    with create_temporary_database() as database:
        yield database


@pytest.fixture
def repositories(request):
    if factory_name := request.config.getoption("--repository-factory"):
        return resolve_name(factory_name)()
    database = request.getfixturevalue("database")
    with database.engine.begin() as connection:
        for table in Base.metadata.sorted_tables:
            connection.execute(table.delete())
    return create_sql_repositories(database)


@pytest.fixture
def settings(request):
    marker = request.node.get_closest_marker("settings")
    return build_settings(**(marker.kwargs if marker else {}))


@pytest.fixture
def app(settings, repositories):
    return create_app(settings, repositories)


@pytest.fixture
def create_client(app):
    """Return a function that makes a client, signed in to a new account if it is given a handle."""
    with ExitStack() as stack:

        def build_client(handle=None, address="192.0.2.1"):
            client = stack.enter_context(TestClient(app, client=(address, 50000)))
            if handle:
                client.headers.update(build_auth_header(register_account(client, handle).json()["token"]))
            return client

        yield build_client


@pytest.fixture
def anonymous(create_client):
    return create_client()


@pytest.fixture
def owner(create_client):
    return create_client("owner")


@pytest.fixture
def other_user(create_client):
    return create_client("other_user")


@pytest.fixture
def item(owner):
    return publish_item(owner)


@pytest.fixture
def run_admin(app):
    return lambda *arguments: CliRunner().invoke(cli, arguments, obj=app.state.services, catch_exceptions=False)


@pytest.fixture
def hidden_item(item, run_admin):
    run_admin("hide", item["id"])
    return item
