import pytest

from dotcade_server.database.connection import Database
from dotcade_server.database.repositories import create_sql_repositories
from dotcade_server.settings import DatabaseSettings
from tests.support.actions import get_error


@pytest.fixture
def repositories(tmp_path):
    """No PostgreSQL server has a socket in the empty directory `tmp_path`."""
    return create_sql_repositories(Database(DatabaseSettings(database_url=f"postgres:///dotcade?host={tmp_path}")))


@pytest.mark.parametrize("path", ["/health", "/items"])
def test_api_answers_503(anonymous, path):
    assert get_error(anonymous.get(path)) == (503, "unavailable")


def test_web_gallery_explains_the_outage(anonymous):
    response = anonymous.get("/")

    assert response.status_code == 503
    assert "Try again in a few minutes" in response.text
