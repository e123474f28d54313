import pytest

from crumbwise import create_app
from crumbwise.config import load_config
from dev.databases import create_database, get_test_database_url


@pytest.fixture
def export_venues(environ):
    def invoke_export(database_url):
        app = create_app(load_config({**environ, "DATABASE_URL": database_url}))
        return app.test_cli_runner().invoke(args=["venues", "export"], catch_exceptions=False)

    return invoke_export


def test_a_missing_database_is_named(export_venues):
    result = export_venues(get_test_database_url("missing"))

    assert result.stderr.startswith("Error: Cannot use DATABASE_URL: ")


def test_an_unmigrated_database_asks_for_the_upgrade(export_venues):
    database_url = get_test_database_url("unmigrated")
    create_database(database_url, "test")

    assert "db upgrade" in export_venues(database_url).stderr
