"""Creates, migrates and fills the development database: `python -m dev.prepare`."""

import click
from flask_migrate import upgrade

from crumbwise.services.aggregates import refresh_expired_aggregates
from crumbwise.services.bundled_data import load_bundled_data
from dev.app import create_app, get_dev_environ
from dev.databases import create_database
from dev.demo_data import load_demo_data
from dev.logins import TEST_LOGINS, create_test_logins


@click.command()
@click.option("--empty", is_flag=True, help="Skip the demo venues and reports.")
@click.option("--reset", is_flag=True, help="Drop the database first.")
def prepare_database(empty: bool, reset: bool) -> None:
    create_database(get_dev_environ()["DATABASE_URL"], "dev", replace=reset)
    with create_app().app_context():
        upgrade()
        load_bundled_data()
        create_test_logins()
        if not empty:
            load_demo_data()
        # Development runs no scheduler.
        refresh_expired_aggregates()
    click.echo(f"Test logins: {', '.join(TEST_LOGINS)}. Each emailed code is printed here.")


if __name__ == "__main__":
    prepare_database()
