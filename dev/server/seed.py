import json
from contextlib import suppress
from pathlib import Path

from dotcade_server.admin import publish_files
from dotcade_server.errors import ServiceError
from dotcade_server.services.container import Services

TEST_LOGINS = json.loads(Path(__file__).with_name("test_logins.json").read_bytes())


def seed_server(services: Services, seed_directory: Path) -> None:
    """Create the test logins, and publish under the first the files that dev/writeSeedFiles.js wrote."""
    for login in TEST_LOGINS:
        with suppress(ServiceError):  # The account exists from an earlier run.
            services.accounts.register_account(login["handle"], login["password"], client_address="seed")
    for entry in json.loads((seed_directory / "index.json").read_bytes()):
        publish_files(services, TEST_LOGINS[0]["handle"], [seed_directory / entry["fileName"]], entry["description"])
