from fastapi import FastAPI
from fastapi.middleware import Middleware

from dev.server.faults import CONTROL_PATH, Fault, FaultMiddleware
from dev.server.in_memory.repositories import create_in_memory_repositories
from dotcade_server.app import create_app
from dotcade_server.database.connection import Database
from dotcade_server.database.repositories import create_sql_repositories
from dotcade_server.settings import Settings


def create_real_app(settings: Settings, database: Database) -> FastAPI:
    return create_app(settings, create_sql_repositories(database))


def create_fake_app(settings: Settings) -> FastAPI:
    """Return the real routes on in-memory repositories, with two more routes that control faults."""
    faults: list[Fault] = []
    app = create_app(settings, create_in_memory_repositories(), [Middleware(FaultMiddleware, faults=faults)])

    @app.post(CONTROL_PATH, status_code=204, include_in_schema=False)
    async def add_fault(fault: Fault) -> None:
        faults.append(fault)

    @app.delete(CONTROL_PATH, status_code=204, include_in_schema=False)
    async def clear_faults() -> None:
        faults.clear()

    return app
