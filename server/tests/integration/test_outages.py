import pytest

from crumbwise.extensions import db
from tests.factories import create_auth_headers
from tests.integration.api import build_report_body, create_email
from tests.integration.processes import interrupt_service
from tests.polling import wait_until
from tests.venue_factories import create_venue

SEARCH_PATH = "/venues?lat=60.17&lng=24.94"


@pytest.fixture
def reconnect_test_session(app):
    """Replaces the test's own connections, which a PostgreSQL restart breaks."""
    yield
    db.session().invalidate()
    db.engine.dispose()


@pytest.mark.parametrize("path", [SEARCH_PATH, "/ready"])
def test_without_postgresql_a_request_gets_503(api, postgres, reconnect_test_session, path):
    with interrupt_service(postgres):
        response = api.get(path)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_the_same_workers_recover_when_postgresql_returns(api, postgres, reconnect_test_session):
    worker_ids = api.gunicorn.list_child_ids()
    with interrupt_service(postgres):
        api.get(SEARCH_PATH)

    wait_until(lambda: all(api.get(SEARCH_PATH).ok for _ in range(10)))

    assert api.gunicorn.list_child_ids() == worker_ids


def test_without_redis_browsing_works(api, redis):
    with interrupt_service(redis):
        assert api.get(SEARCH_PATH).status_code == 200


def test_without_redis_reporting_works(api, redis):
    with interrupt_service(redis):
        response = api.post("/reports", build_report_body(create_venue()), create_auth_headers())

    assert response.status_code == 201


def test_without_redis_sign_in_fails_clearly(api, redis):
    with interrupt_service(redis):
        response = api.request_code(create_email())

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_without_redis_sign_in_stays_rate_limited(api, redis):
    email = create_email()

    with interrupt_service(redis):
        statuses = {api.request_code(email).status_code for _ in range(12)}

    assert statuses == {429, 503}


def test_sign_in_recovers_when_redis_returns(api, redis, celery_worker, smtp_server):
    email = create_email()
    with interrupt_service(redis):
        api.request_code(create_email())

    api.request_code(email)
    code = wait_until(lambda: smtp_server.find_code(email))

    assert api.post("/auth/verify", {"email": email, "code": code}).status_code == 200


def test_the_mail_is_retried_until_smtp_returns(api, celery_worker, smtp_server):
    email = create_email()
    with interrupt_service(smtp_server):
        api.request_code(email)
        wait_until(lambda: "Sign-in mail was not sent" in celery_worker.log_path.read_text())

    code = wait_until(lambda: smtp_server.find_code(email))

    assert api.post("/auth/verify", {"email": email, "code": code}).status_code == 200
