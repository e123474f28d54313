"""Writes many rows with PostgreSQL's COPY, inside the session's transaction."""

from collections.abc import Iterable, Sequence
from typing import Any

from psycopg import sql
from sqlalchemy import Column, MetaData, Table, select, text
from sqlalchemy.dialects.postgresql import insert

from crumbwise.extensions import db
from crumbwise.models.base import Model

Rows = Iterable[Sequence[Any]]


def copy_rows(table_name: str, column_names: Sequence[str], rows: Rows) -> None:
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(table_name), sql.SQL(", ").join(map(sql.Identifier, column_names))
    )
    with db.session.connection().connection.cursor().copy(statement) as copy:
        for row in rows:
            copy.write_row(row)


def stage_rows(model: type[Model], column_names: Sequence[str], rows: Rows) -> Table:
    """Return a temporary table of `rows`, with those columns of `model`. A commit drops it."""
    staging_table = Table(
        f"staged_{model.__tablename__}",
        MetaData(),
        *(Column(name, model.__table__.c[name].type) for name in column_names),
        prefixes=["TEMPORARY"],
        postgresql_on_commit="DROP",
    )
    staging_table.create(db.session.connection())
    copy_rows(staging_table.name, column_names, rows)
    analyze_table(staging_table.name)
    return staging_table


def merge_staged_rows(model: type[Model], staging_table: Table, *, overwrite: bool) -> None:
    """Insert the staged rows. One whose primary key exists replaces that row if `overwrite`."""
    key_names = [column.name for column in model.__table__.primary_key]
    distinct_rows = select(staging_table).distinct(*(staging_table.c[name] for name in key_names))
    column_names = staging_table.c.keys()
    statement = insert(model).from_select(column_names, distinct_rows)
    if overwrite:
        new_values = {name: statement.excluded[name] for name in column_names}
        db.session.execute(
            statement.on_conflict_do_update(index_elements=key_names, set_=new_values)
        )
    else:
        db.session.execute(statement.on_conflict_do_nothing())
    analyze_table(model.__tablename__)


def analyze_table(table_name: str) -> None:
    """Update the planner's statistics now, since autovacuum takes up to a minute to do so."""
    db.session.execute(text(f"ANALYZE {table_name}"))
