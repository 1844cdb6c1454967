from collections.abc import Callable, Coroutine
from datetime import UTC, datetime
from functools import cache
from hashlib import sha256
from pathlib import Path
from urllib.parse import urlencode

from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import HTMLResponse
from fastapi.routing import APIRoute
from jinja2 import Environment, PackageLoader, StrictUndefined

from dotcade_server.errors import ErrorCode, ServiceError
from dotcade_server.schemas.items import ItemQuery

STATIC_DIRECTORY = Path(__file__).with_name("static")


@cache
def build_static_url(file_name: str) -> str:
    """The URL changes with the file, so a browser never pairs a new page with an old style sheet."""
    return f"/static/{file_name}?v={sha256((STATIC_DIRECTORY / file_name).read_bytes()).hexdigest()[:8]}"


def build_list_url(query: ItemQuery, **changes: str) -> str:
    """Return the URL of the list's first page with `changes` applied to `query`."""
    parameters = query.model_dump(mode="json", exclude={"cursor"}) | changes
    return "/?" + urlencode({name: value for name, value in parameters.items() if value})


def format_date(timestamp: datetime) -> str:
    date = timestamp.astimezone(UTC)
    return f"{date.day} {date:%b %Y}"


templates = Environment(
    loader=PackageLoader("dotcade_server.web"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
templates.globals.update(build_static_url=build_static_url, build_list_url=build_list_url, format_date=format_date)


def render_page(template_name: str, status_code: int = 200, **context: object) -> HTMLResponse:
    return HTMLResponse(templates.get_template(template_name).render(context), status_code)


class PageRoute(APIRoute):
    """A route that a person opens in a browser: it fails with a page instead of an ErrorBody."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[object, object, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except (RequestValidationError, ServiceError) as error:
                if isinstance(error, ServiceError) and error.code is ErrorCode.UNAVAILABLE:
                    return render_page("unavailable.html", 503)
                return render_page("not_found.html", 404)

        return handle_page_request
