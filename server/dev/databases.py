"""Creates the throwaway databases of development, tests and benchmarks."""

import os

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from crumbwise.config import ConfigError, parse_database_url

DEFAULT_TEST_DATABASE_URL = "postgresql://localhost/crumbwise_test"


def get_test_database_url(suffix: str) -> str:
    """Return TEST_DATABASE_URL with `suffix` added to the name, so that runs do not collide."""
    base_url = os.environ.get("TEST_DATABASE_URL", DEFAULT_TEST_DATABASE_URL)
    name = require_database_name(base_url, "test")
    return make_url(base_url).set(database=f"{name}_{suffix}").render_as_string(hide_password=False)


def require_database_name(database_url: str, required_word: str) -> str:
    """Return the database's name, refusing one that lacks `required_word`."""
    name = parse_database_url(database_url).database or ""
    if required_word not in name:
        raise ConfigError(
            f'Refusing to use the database "{name}": its name must contain "{required_word}".'
        )
    return name


def create_database(database_url: str, required_word: str, *, replace: bool = False) -> None:
    """Create the database if it does not exist. With `replace`, drop it first."""
    name = require_database_name(database_url, required_word)
    with _connect_to_server(database_url) as connection:
        _require_postgis(connection)
        if replace:
            connection.execute(
                sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name))
            )
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(
                sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'").format(
                    sql.Identifier(name)
                )
            )


def _connect_to_server(database_url: str) -> psycopg.Connection:
    server_url = make_url(database_url).set(database="postgres")
    try:
        return psycopg.connect(
            server_url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
        )
    except psycopg.OperationalError as error:
        raise ConfigError(
            f"Cannot connect to {server_url}: start PostgreSQL, or set DATABASE_URL "
            f"(TEST_DATABASE_URL for tests) to its address. {str(error).splitlines()[0]}"
        ) from error


def _require_postgis(connection: psycopg.Connection) -> None:
    if not connection.execute(
        "SELECT 1 FROM pg_available_extensions WHERE name = 'postgis'"
    ).rowcount:
        raise ConfigError("PostgreSQL lacks PostGIS: install it from https://postgis.net.")
