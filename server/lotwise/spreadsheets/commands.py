"""The `lotwise import-products` command."""

import sys
from collections.abc import Iterator
from contextlib import closing, contextmanager
from pathlib import Path
from typing import Annotated
from uuid import UUID

import typer

from lotwise.auth.context import open_center_context
from lotwise.auth.users import get_user_by_email
from lotwise.core.commands import exit_on_error
from lotwise.core.database import Database
from lotwise.core.settings import Settings, load_settings
from lotwise.notifications.publisher import RedisPublisher
from lotwise.spreadsheets import service
from lotwise.spreadsheets.parsing.dates import DateOrder
from lotwise.spreadsheets.parsing.errors import describe_row_error
from lotwise.spreadsheets.parsing.limits import check_file_size
from lotwise.spreadsheets.parsing.numbers import DecimalSeparator
from lotwise.spreadsheets.schemas import COLUMNS_DESCRIPTION, ImportOptions, ImportResponse
from lotwise.spreadsheets.statistics import refresh_statistics


def import_products(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    center_id: Annotated[UUID, typer.Option()],
    email: Annotated[str, typer.Option(help="The manager who is recorded on the opening stock.")],
    sheet: str | None = None,
    headings: Annotated[bool, typer.Option(help="Whether the file has a header row.")] = True,
    columns: Annotated[str | None, typer.Option(help=COLUMNS_DESCRIPTION)] = None,
    date_order: DateOrder | None = None,
    decimal_separator: DecimalSeparator | None = None,
    skip_invalid_rows: Annotated[bool, typer.Option("--skip-invalid-rows")] = False,
    dry_run: Annotated[bool, typer.Option("--dry-run", help="Report, and write nothing.")] = False,
) -> None:
    """Import products and opening stock from CSV, XLSX or XLS. Needs the server's configuration."""
    with exit_on_error():
        check_file_size(file.stat().st_size)
        options = ImportOptions(
            sheet=sheet,
            has_headings=headings,
            columns=columns,
            date_order=date_order,
            decimal_separator=decimal_separator,
            skip_invalid_rows=skip_invalid_rows,
            dry_run=dry_run,
        )
        try:
            report = import_with_progress(file, options, email=email, center_id=center_id)
        except service.InvalidRowsError as error:
            print_errors(error.report)
            raise

    print_errors(report)
    for name, count in report.model_dump(exclude={"errors"}).items():
        typer.echo(f"{name}\t{count}")
    if report.errors and not skip_invalid_rows:
        raise typer.Exit(1)


def import_with_progress(
    file: Path, options: ImportOptions, *, email: str, center_id: UUID
) -> ImportResponse:
    with open_database() as database:
        user = get_user_by_email(database, email)
        user.get_center(center_id).require_role("manager")
        with (
            open_center_context(database, user=user, center_id=center_id) as context,
            typer.progressbar(length=100, label=file.name, file=sys.stderr) as bar,
        ):
            report = service.import_products(
                context,
                file.read_bytes(),
                options,
                lambda ratio: bar.update(int(100 * ratio) - bar.pos),
            )
            bar.update(100 - bar.pos)
        refresh_statistics(database, options, report)
        return report


@contextmanager
def open_database() -> Iterator[Database]:
    settings = load_settings(Settings)
    with closing(RedisPublisher(settings.redis_url)) as publisher:
        database = Database(settings.database_url, session_info={"publisher": publisher})
        try:
            yield database
        finally:
            database.dispose_engines()


def print_errors(report: ImportResponse) -> None:
    for error in report.errors:
        typer.echo(describe_row_error(error.row, error.column, error.detail), err=True)
