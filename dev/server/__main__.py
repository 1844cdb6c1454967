"""Starts a server for development or for tests. Run `python -m dev.server --help` in the repository's root."""

import logging
import signal
import socket
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path
from threading import Thread

import click
import uvicorn
from sqlalchemy.exc import DBAPIError

from dev.server.apps import create_fake_app, create_real_app
from dev.server.seed import seed_server
from dev.server.settings import DevelopmentSettings, EndToEndSettings
from dotcade_server.database.connection import parse_database_url
from tests.support.databases import create_temporary_database, get_database_url, prepare_database

LOOPBACK_HOST = "127.0.0.1"

fake_option = click.option("--fake", "is_fake", is_flag=True, help="Keep all data in memory and accept faults.")
seed_option = click.option("--seed-directory", type=click.Path(exists=True, path_type=Path))


@contextmanager
def explain_database_failure() -> Iterator[None]:
    try:
        yield
    except DBAPIError as error:
        url = parse_database_url(get_database_url()).set(drivername="postgresql")
        raise click.ClickException(
            f"Cannot use PostgreSQL at {url}: {str(error.orig).splitlines()[0]}\n"
            "Start PostgreSQL, or set DATABASE_URL to a role that may create databases. "
            "`npm run dev:fake-server` needs no database."
        ) from error


def stop_on_stdin_close(server: uvicorn.Server) -> None:
    sys.stdin.read()
    logging.disable()  # uvicorn would log each delayed response that the shutdown cancels.
    server.should_exit = server.force_exit = True


@click.group()
def cli() -> None:
    pass


@cli.command("develop")
@fake_option
@seed_option
@click.option("--host", default=LOOPBACK_HOST, envvar="API_HOST", help="0.0.0.0 admits a phone on the same network.")
@click.option("--port", default=8000)
def run_development_server(is_fake: bool, seed_directory: Path | None, host: str, port: int) -> None:
    """Create, migrate and serve the development database."""
    settings = DevelopmentSettings()
    with explain_database_failure():
        app = create_fake_app(settings) if is_fake else create_real_app(settings, prepare_database(get_database_url()))
    if seed_directory:
        seed_server(app.state.services, seed_directory)
    uvicorn.run(app, host=host, port=port, proxy_headers=False, timeout_graceful_shutdown=1)


@cli.command("test")
@fake_option
@seed_option
def run_test_server(is_fake: bool, seed_directory: Path | None) -> None:
    """Serve a temporary database on a free port, print the URL, and stop when standard input closes."""
    signal.signal(signal.SIGTERM, signal.default_int_handler)  # Drops the database on SIGTERM too.
    settings = EndToEndSettings()
    with explain_database_failure(), ExitStack() as stack:
        if is_fake:
            app = create_fake_app(settings)
        else:
            app = create_real_app(settings, stack.enter_context(create_temporary_database()))
        if seed_directory:
            seed_server(app.state.services, seed_directory)
        listener = stack.enter_context(socket.create_server((LOOPBACK_HOST, 0)))
        # The long keep-alive keeps a slow test from reusing a connection just as the server closes it.
        server = uvicorn.Server(uvicorn.Config(app, log_level="error", proxy_headers=False, timeout_keep_alive=600))
        logging.getLogger("uvicorn.error").addFilter(lambda record: "without completing" not in record.getMessage())
        Thread(target=stop_on_stdin_close, args=(server,), daemon=True).start()
        click.echo(f"http://{LOOPBACK_HOST}:{listener.getsockname()[1]}")
        server.run(sockets=[listener])


cli()
