"""The operator's command, installed as `dotcade-admin`. It reads the same environment as the server."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

import click
from pydantic import ValidationError

from dotcade_server.domain.items import Item, ItemStatus
from dotcade_server.environment import load_environment
from dotcade_server.errors import ServiceError
from dotcade_server.formats.archive import decode_archive
from dotcade_server.schemas.items import ItemFields
from dotcade_server.services.container import Services
from dotcade_server.services.publishing import Submission


@contextmanager
def _report_refusal(subject: object) -> Iterator[None]:
    try:
        yield
    except (ServiceError, ValidationError) as error:
        raise click.ClickException(f"{subject}: {error}") from error


def _read_submission(path: Path, description: str) -> Submission:
    with _report_refusal(path):
        archive = decode_archive(path.read_bytes())
        fields = ItemFields(title=archive.name, description=description, kind=archive.kind)
    return Submission(fields.title, fields.description, fields.kind, archive)


def publish_files(services: Services, handle: str, paths: list[Path], description: str) -> list[Item]:
    """Publish nothing unless every file is valid. A file name that the account has published updates that item."""
    with _report_refusal("--handle"):
        owner = services.accounts.get_account(handle)
    submissions = {path.name: _read_submission(path, description) for path in paths}
    if len(submissions) < len(paths):
        raise click.ClickException("file names must be distinct, because each identifies its item")
    return [
        services.publishing.publish_item(owner, submission, mutation_id=file_name)
        for file_name, submission in submissions.items()
    ]


@click.group()
@click.pass_context
def cli(context: click.Context) -> None:
    """Moderate and fill the gallery."""
    context.obj = context.obj or Services(*load_environment())


@cli.command("reports")
@click.pass_obj
def list_reports(services: Services) -> None:
    """List the open reports, most reported item first."""
    reported_items = services.moderation.list_reported_items()
    if not reported_items:
        click.echo("No open reports.")
    # Users' text is printed with !r, which escapes terminal control characters.
    for reported in reported_items:
        item = reported.item
        click.echo(f"{item.id}  {item.status}  {item.title!r} by @{item.owner_handle}")
        for report in reported.reports:
            trust_label = "counted" if report.is_trusted else "not counted"
            click.echo(f"    {report.created_at:%Y-%m-%d}  {report.reason} ({trust_label})  {report.details!r}")


@cli.command("hide")
@click.argument("item_id", type=click.UUID)
@click.pass_obj
def hide_item(services: Services, item_id: UUID) -> None:
    """Hide an item and close its reports."""
    with _report_refusal("ITEM_ID"):
        services.moderation.review_item(item_id, ItemStatus.HIDDEN)
    click.echo(f"Hid {item_id}")


@cli.command("restore")
@click.argument("item_id", type=click.UUID)
@click.pass_obj
def restore_item(services: Services, item_id: UUID) -> None:
    """Show an item and close its reports. Later reports do not hide it."""
    with _report_refusal("ITEM_ID"):
        services.moderation.review_item(item_id, ItemStatus.PUBLISHED)
    click.echo(f"Restored {item_id}")


@cli.command("export")
@click.argument("item_id", type=click.UUID)
@click.argument("output", type=click.File("xb", lazy=True))
@click.pass_obj
def export_item(services: Services, item_id: UUID, output: BinaryIO) -> None:
    """Write an item, hidden or not, to a new .dotcade file for review, and print its description."""
    with _report_refusal("ITEM_ID"):
        item = services.moderation.get_item(item_id)
        output.write(services.gallery.export_archive(item))
    click.echo(f"Exported {item.title!r}: {item.description!r}")


@cli.command("publish")
@click.option("--handle", required=True, help="The existing account that owns the items.")
@click.option("--description", default="", help="The description of each item.")
@click.argument("paths", nargs=-1, required=True, type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.pass_obj
def publish_programs(services: Services, handle: str, description: str, paths: tuple[Path, ...]) -> None:
    """Publish .dotcade files. Publishing a file name again updates its item."""
    for item in publish_files(services, handle, list(paths), description):
        click.echo(f"Published {item.id}  {item.title!r}")
