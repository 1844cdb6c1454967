from uuid import uuid4

import pytest

from dotcade_server.formats.archive import decode_archive
from tests.support.actions import list_titles, report_item
from tests.support.builders import SOURCE_CODE, build_archive


@pytest.fixture
def write_file(tmp_path):
    def write_temporary_file(file_name, data):
        (tmp_path / file_name).write_bytes(data)
        return str(tmp_path / file_name)

    return write_temporary_file


def test_reports_lists_the_item_and_each_reason(run_admin, anonymous, item):
    report_item(anonymous, item, reason="copyright", details="Copied art")

    output = run_admin("reports").output

    assert f"{item['id']}  published  'Hello' by @owner" in output
    assert "copyright (not counted)  'Copied art'" in output


def test_reports_escapes_terminal_control_characters(run_admin, anonymous, item):
    report_item(anonymous, item, details="\x1b[2J")

    assert r"\x1b[2J" in run_admin("reports").output


@pytest.mark.parametrize("command", ["hide", "restore"])
def test_decision_closes_the_reports(run_admin, anonymous, item, command):
    report_item(anonymous, item)

    run_admin(command, item["id"])

    assert run_admin("reports").output == "No open reports.\n"


def test_hide_fails_for_an_unknown_item(run_admin):
    result = run_admin("hide", str(uuid4()))

    assert result.exit_code == 1
    assert "does not exist" in result.output


def test_export_writes_a_hidden_item(run_admin, hidden_item, tmp_path):
    output_path = tmp_path / "review.dotcade"

    run_admin("export", hidden_item["id"], str(output_path))

    assert decode_archive(output_path.read_bytes()).content.source_code == SOURCE_CODE


def test_publish_takes_the_title_and_kind_from_the_file(run_admin, owner, write_file):
    path = write_file("tiles.dotcade", build_archive(name="Tiles", kind="asset"))

    run_admin("publish", "--handle", "Owner", path)

    assert list_titles(owner, tab="assets", author="owner") == ["Tiles"]


def test_publishing_a_file_name_again_updates_its_item(run_admin, owner, write_file):
    run_admin("publish", "--handle", "owner", write_file("game.dotcade", build_archive(name="Version 1")))

    run_admin("publish", "--handle", "owner", write_file("game.dotcade", build_archive(name="Version 2")))

    assert list_titles(owner) == ["Version 2"]


def test_one_invalid_file_publishes_nothing(run_admin, owner, write_file):
    paths = [write_file("valid.dotcade", build_archive()), write_file("damaged.dotcade", b"text")]

    result = run_admin("publish", "--handle", "owner", *paths)

    assert "damaged.dotcade: invalid archive" in result.output
    assert list_titles(owner) == []


def test_publish_needs_an_existing_account(run_admin, write_file):
    result = run_admin("publish", "--handle", "nobody", write_file("game.dotcade", build_archive()))

    assert "account 'nobody' does not exist" in result.output
