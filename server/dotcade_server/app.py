from collections.abc import Sequence

from fastapi import FastAPI
from fastapi.middleware import Middleware
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.staticfiles import StaticFiles
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from dotcade_server.api.error_responses import add_error_handlers, declare_errors
from dotcade_server.api.middleware import BodyLimitMiddleware, SecurityHeadersMiddleware
from dotcade_server.api.routers import accounts, comments, health, items, likes, reports, sync
from dotcade_server.domain.repositories import Repositories
from dotcade_server.services.container import Services
from dotcade_server.settings import Settings
from dotcade_server.web import associations, files, pages
from dotcade_server.web.rendering import STATIC_DIRECTORY


def create_api(middleware: Sequence[Middleware] = ()) -> FastAPI:
    """Return an app with the API routes but no services, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Dotcade API",
        version="1.0.0",
        docs_url=None,
        redoc_url=None,
        middleware=middleware,
        generate_unique_id_function=lambda route: route.name,
    )
    for resource in (accounts, items, likes, comments, reports, sync, health):
        app.include_router(resource.router, responses=declare_errors(503))
    add_error_handlers(app)
    return app


def create_app(settings: Settings, repositories: Repositories, middleware: Sequence[Middleware] = ()) -> FastAPI:
    """Return the complete server. `middleware` runs innermost, just before the routes."""
    app = create_api(middleware)
    app.state.services = Services(settings, repositories)
    for resource in (pages, files, associations):
        app.include_router(resource.router)
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))

    # The middleware that is added last sees a request first.
    app.add_middleware(BodyLimitMiddleware, max_bytes=settings.max_body_bytes)
    app.add_middleware(GZipMiddleware, compresslevel=5)
    app.add_middleware(SecurityHeadersMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=settings.cors_origin_regex,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    app.add_middleware(ProxyHeadersMiddleware, trusted_hosts=[str(network) for network in settings.trusted_proxies])
    return app
