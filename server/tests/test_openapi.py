"""Sends valid and invalid requests, generated from openapi.json, to the server on PostgreSQL."""

from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support.builders import DATA_DISK, build_archive, encode_base64

CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]

# Random bytes never pass the format checks, so these replace them to let requests reach the database.
VALID_BINARY_FIELDS = {"archive": build_archive(), "dataDisk": encode_base64(DATA_DISK), "thumbnail": None}

schema = schemathesis.openapi.from_path(Path(__file__).parents[1] / "openapi.json")


def use_existing_data(case, item):
    if "item_id" in case.path_parameters:
        case.path_parameters["item_id"] = item["id"]
    if isinstance(case.body, dict):
        case.body = {name: VALID_BINARY_FIELDS.get(name, value) for name, value in case.body.items()}


@pytest.mark.settings(uploads_per_hour=1000, comments_per_hour=1000, reports_per_hour=1000)
@schema.parametrize()
@settings(max_examples=50, deadline=None, derandomize=True, suppress_health_check=list(HealthCheck))
def test_response_is_declared_and_never_a_server_error(case, app, owner, item):
    options = {"app": app, "headers": {"Authorization": owner.headers["Authorization"]}, "checks": CHECKS}

    case.call_and_validate(**options)
    use_existing_data(case, item)
    case.call_and_validate(**options)
