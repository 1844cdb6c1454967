import click
from pydantic import ValidationError
from pydantic_settings import SettingsError
from sqlalchemy.exc import ArgumentError

from dotcade_server.database.connection import Database
from dotcade_server.database.repositories import create_sql_repositories
from dotcade_server.domain.repositories import Repositories
from dotcade_server.settings import DatabaseSettings, Settings


def load_environment() -> tuple[Settings, Repositories]:
    """Read the environment for a command. An error names the variable but never its value, which may be a secret."""
    try:
        return Settings(), create_sql_repositories(Database(DatabaseSettings()))
    except ValidationError as error:
        problems = [f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise click.ClickException(f"invalid environment variable {'; '.join(problems)}") from None
    except ArgumentError:
        raise click.ClickException("invalid environment variable DATABASE_URL: expected a postgresql:// URL") from None
    except SettingsError as error:
        raise click.ClickException(f"{error}: expected a JSON array") from None
