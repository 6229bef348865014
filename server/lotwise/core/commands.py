"""What the `lotwise` commands share."""

from collections.abc import Iterator
from contextlib import contextmanager

import typer
from psycopg.errors import UndefinedColumn, UndefinedTable
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError, ProgrammingError

from lotwise.core.error_handlers import convert_validation_issue
from lotwise.core.errors import ApiError


@contextmanager
def exit_on_error() -> Iterator[None]:
    """Report an expected failure as one line on standard error, with exit status 1."""
    try:
        yield
    except ApiError as error:
        message = error.detail
    except ValidationError as error:
        issue = error.errors()[0]
        message = convert_validation_issue({**issue, "loc": ("options", *issue["loc"])}).detail
    except OperationalError as error:
        message = f"the database at DATABASE_URL is unavailable: {error.orig}"
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable | UndefinedColumn):
            raise
        message = "the database at DATABASE_URL is not migrated: run `alembic upgrade head`"
    else:
        return
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)
