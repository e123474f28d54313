"""Fails if openapi.json or the migrations lag behind the code: `python -m dev.check`."""

import json

from flask import Flask
from flask_migrate import check, upgrade

from crumbwise import create_app
from crumbwise.config import SERVER_DIRECTORY, load_config
from dev.app import DEFAULT_ENVIRON
from dev.databases import create_database, get_test_database_url


def check_openapi_file(app: Flask) -> None:
    current_description = app.test_cli_runner().invoke(args=["openapi", "print"]).stdout
    stored_description = (SERVER_DIRECTORY / "openapi.json").read_bytes()
    if json.loads(current_description) != json.loads(stored_description):
        raise SystemExit("server/openapi.json is stale: run `npm run generate`.")


def check_generated_files() -> None:
    database_url = get_test_database_url("migrations")
    create_database(database_url, "test", replace=True)
    app = create_app(load_config({**DEFAULT_ENVIRON, "DATABASE_URL": database_url}))
    check_openapi_file(app)
    with app.app_context():
        upgrade()
        check()


if __name__ == "__main__":
    check_generated_files()
