"""The class of every `flask` command group."""

from typing import Any

import click
from flask.cli import AppGroup
from psycopg.errors import UndefinedColumn, UndefinedTable
from sqlalchemy.exc import OperationalError, ProgrammingError


class CommandGroup(AppGroup):
    """Reports an unreachable or unmigrated database in one line, without a traceback."""

    def invoke(self, ctx: click.Context) -> Any:
        try:
            return super().invoke(ctx)
        except OperationalError as error:
            reason = str(error.orig).partition("\n")[0]
            raise click.ClickException(f"Cannot use DATABASE_URL: {reason}") from error
        except ProgrammingError as error:
            if not isinstance(error.orig, UndefinedTable | UndefinedColumn):
                raise
            raise click.ClickException(
                "The database is not up to date: run `flask --app crumbwise db upgrade`."
            ) from error
