"""A production deployment on loopback: PostgreSQL, Redis, SMTP, Celery and gunicorn."""

import shutil

import pytest
from flask_migrate import upgrade

from crumbwise import create_app
from crumbwise.config import load_config
from crumbwise.extensions import db
from dev.databases import create_database
from tests.integration.api import Api
from tests.integration.processes import (
    PostgresCluster,
    create_celery_worker,
    create_gunicorn,
    create_redis,
)
from tests.smtp_server import SmtpServer


@pytest.fixture(scope="session")
def postgres():
    cluster = PostgresCluster()
    cluster.start()
    yield cluster
    cluster.stop()
    shutil.rmtree(cluster.directory)


@pytest.fixture(scope="session")
def environ(environ, postgres):
    """Points the `app` fixture, and with it the factories, at the deployment's database."""
    variables = {**environ, "DATABASE_URL": postgres.get_url("crumbwise_test")}
    create_database(variables["DATABASE_URL"], "test")
    with create_app(load_config(variables)).app_context():
        upgrade()
        db.engine.dispose()
    return variables


@pytest.fixture
def start_service():
    """Starts a service, and stops it when the test ends."""
    services = []

    def start_and_track(service):
        service.start()
        services.append(service)
        return service

    yield start_and_track
    for service in reversed(services):
        service.stop()


@pytest.fixture
def redis(start_service, tmp_path):
    return start_service(create_redis(tmp_path / "redis.out"))


@pytest.fixture
def smtp_server(start_service):
    return start_service(SmtpServer())


@pytest.fixture
def production_environ(environ, redis, smtp_server):
    return {
        **environ,
        "REDIS_URL": f"redis://127.0.0.1:{redis.port}",
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": str(smtp_server.port),
        "RATELIMIT_ENABLED": "true",
    }


@pytest.fixture
def start_api(app, start_service, production_environ, tmp_path):
    """Starts a gunicorn with two workers. Keyword arguments override environment variables."""

    def start_gunicorn(**variables):
        gunicorn = create_gunicorn(tmp_path / "gunicorn.log", {**production_environ, **variables})
        return Api(start_service(gunicorn))

    return start_gunicorn


@pytest.fixture
def api(start_api):
    return start_api()


@pytest.fixture
def celery_worker(start_service, production_environ, tmp_path):
    return start_service(create_celery_worker(tmp_path / "celery.log", production_environ))
