"""Runs nearest-neighbour queries on the connections that `config` sets up for them."""

from collections.abc import Mapping, Sequence
from typing import Any

from sqlalchemy import Row, Select

from crumbwise.config import SEARCH_BIND_KEY
from crumbwise.extensions import db


def fetch_search_rows(statement: Select[Any], parameters: Mapping[str, Any]) -> Sequence[Row[Any]]:
    """Return the rows, outside the session's transaction: its uncommitted writes are not seen."""
    with db.engines[SEARCH_BIND_KEY].connect() as connection:
        return connection.execute(statement, parameters).all()
