from typing import Literal

from fastapi import APIRouter

from dotcade_server.api.dependencies import AppServices
from dotcade_server.schemas.common import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def check_health(services: AppServices) -> Health:
    """Answer 200 if the server can reach its database."""
    services.check_connection()
    return Health(status="ok")
