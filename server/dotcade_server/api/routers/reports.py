from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Response

from dotcade_server.api.dependencies import OPTIONAL_TOKEN, AppServices, ClientAddress, Viewer
from dotcade_server.api.error_responses import declare_errors
from dotcade_server.schemas.items import NewReport

router = APIRouter(tags=["reports"], responses=declare_errors(401, 404, 413, 422, 429))


@router.post("/items/{item_id}/report", status_code=202, response_class=Response, openapi_extra=OPTIONAL_TOKEN)
def report_item(
    item_id: UUID,
    body: NewReport,
    reporter: Viewer,
    client_address: ClientAddress,
    services: AppServices,
    background_tasks: BackgroundTasks,
) -> None:
    """Report an item to the operator. This needs no account."""
    item = services.gallery.get_item(item_id, reporter)
    services.rate_limiters.reports.count_attempt(reporter.id if reporter else client_address)
    background_tasks.add_task(services.moderation.handle_report, item.id, reporter, body.reason, body.details)
