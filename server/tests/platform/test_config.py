import pytest
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from crumbwise import create_app
from crumbwise.config import SERVICE_SETTING_NAMES, ConfigError, load_config, load_service_config
from crumbwise.extensions import db
from dev.databases import require_database_name


@pytest.mark.parametrize("name", SERVICE_SETTING_NAMES)
def test_production_refuses_to_start_without_a_setting(environ, name):
    complete_environ = {**environ, "REDIS_URL": "redis://localhost", "MAIL_SERVER": "localhost"}

    with pytest.raises(ConfigError, match=f"variables {name}\\."):
        load_service_config({**complete_environ, name: ""}, statement_timeout_ms=0)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "short"),
        ("DATABASE_URL", "sqlite://"),
        ("MAIL_PORT", "smtp"),
        ("RATELIMIT_ENABLED", "maybe"),
    ],
)
def test_an_invalid_setting_is_named(environ, name, value):
    with pytest.raises(ConfigError, match=name):
        load_config({**environ, name: value})


def test_a_statement_past_the_timeout_is_cancelled(environ):
    app = create_app(load_config(environ, statement_timeout_ms=200))

    with app.app_context(), pytest.raises(OperationalError, match="statement timeout"):
        db.session.execute(text("SELECT pg_sleep(30)"))


@pytest.mark.parametrize("required_word", ["dev", "test", "benchmark"])
def test_tools_refuse_a_database_whose_name_lacks_their_word(required_word):
    with pytest.raises(ConfigError, match=f'must contain "{required_word}"'):
        require_database_name("postgresql://localhost/crumbwise", required_word)
