"""The files that let iOS and Android open a gallery link in the app. Each exists only if it is configured."""

from fastapi import APIRouter
from fastapi.responses import JSONResponse

from dotcade_server.api.dependencies import AppServices
from dotcade_server.errors import NotFoundError

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
async def get_universal_links(services: AppServices) -> JSONResponse:
    app_ids = services.settings.ios_app_ids
    if not app_ids:
        raise NotFoundError("an iOS app association")
    return JSONResponse({"applinks": {"details": [{"appIDs": app_ids, "components": [{"/": "/gallery/*"}]}]}})


@router.get("/assetlinks.json")
async def get_app_links(services: AppServices) -> JSONResponse:
    settings = services.settings
    if not settings.android_certificate_fingerprints:
        raise NotFoundError("an Android app association")
    target = {
        "namespace": "android_app",
        "package_name": settings.android_package_name,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return JSONResponse([{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}])
