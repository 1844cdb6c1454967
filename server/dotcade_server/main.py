"""The production entry point, installed as `dotcade-server`."""

import click
import uvicorn
from fastapi import FastAPI

from dotcade_server.app import create_app
from dotcade_server.environment import load_environment


def create_production_app() -> FastAPI:
    return create_app(*load_environment())


@click.command(context_settings={"show_default": True})
@click.option("--host", default="127.0.0.1", help="Address to listen on.")
@click.option("--port", default=8000, envvar="PORT", help="Port to listen on.")
@click.option("--workers", default=1, envvar="WEB_CONCURRENCY", help="Number of worker processes.")
def run_server(host: str, port: int, workers: int) -> None:
    """Serve the API and the public web gallery."""
    load_environment()  # Reports a bad setting once, before any worker starts.
    # uvicorn would trust forwarded headers from loopback; create_app trusts only TRUSTED_PROXIES.
    uvicorn.run(
        f"{__name__}:create_production_app", factory=True, host=host, port=port, workers=workers, proxy_headers=False
    )
