import click
import pytest

from dotcade_server.environment import load_environment
from tests.support.builders import TOKEN_SECRET


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch):
    monkeypatch.setenv("TOKEN_SECRET", TOKEN_SECRET)
    monkeypatch.setenv("DATABASE_URL", "postgresql:///dotcade")


@pytest.mark.parametrize("name", ["TOKEN_SECRET", "DATABASE_URL"])
def test_variable_has_no_default(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(click.ClickException, match=f"{name}: Field required"):
        load_environment()


@pytest.mark.parametrize("name", ["TOKEN_SECRET", "DATABASE_URL"])
def test_invalid_secret_is_refused_without_being_shown(monkeypatch, name):
    monkeypatch.setenv(name, "hunter2")

    with pytest.raises(click.ClickException, match=name) as error:
        load_environment()

    assert "hunter2" not in error.value.message


def test_list_must_be_a_json_array(monkeypatch):
    monkeypatch.setenv("TRUSTED_PROXIES", "192.0.2.1")

    with pytest.raises(click.ClickException, match="expected a JSON array"):
        load_environment()
