"""Sends generated requests, valid and invalid, to every operation in openapi.json."""

import uuid
from contextlib import suppress

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, seed, settings

from crumbwise.config import SERVER_DIRECTORY
from crumbwise.models.user import Role
from tests.factories import create_auth_headers, create_user
from tests.integration.api import Api
from tests.integration.processes import create_gunicorn, create_redis
from tests.venue_factories import create_report, create_venue

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
schemathesis.checks.load_all_checks()


@pytest.fixture(scope="module")
def api(environ, tmp_path_factory):
    """One server for all operations, without rate limits."""
    log_directory = tmp_path_factory.mktemp("logs")
    redis = create_redis(log_directory / "redis.out")
    variables = {"REDIS_URL": f"redis://127.0.0.1:{redis.port}", "MAIL_SERVER": "127.0.0.1"}
    gunicorn = create_gunicorn(log_directory / "gunicorn.log", {**environ, **variables})
    redis.start()
    gunicorn.start()
    yield Api(gunicorn)
    gunicorn.stop()
    redis.stop()


def substitute_existing_ids(values, existing_ids):
    """Replace half of the generated ids, so that requests get past the 404 to the rules."""
    for name, existing_id in existing_ids.items():
        with suppress(AttributeError, KeyError, TypeError, ValueError):
            if uuid.UUID(values[name]).int % 2 == 0:
                values[name] = str(existing_id)


def check_for_crash(_context, response, _case):
    # Without store credentials, the billing routes answer 503 by design.
    assert response.status_code < 500 or response.json()["code"] == "billing_unavailable"


@schema.parametrize()
@seed(1)
@settings(
    max_examples=50,
    phases=[Phase.explicit, Phase.generate],
    deadline=None,
    database=None,
    suppress_health_check=list(HealthCheck),
)
def test_every_response_matches_the_description(app, api, case):
    moderator = create_user(role=Role.MODERATOR)
    venue = create_venue()
    existing_ids = {
        "venue_id": venue.id,
        "venueId": venue.id,
        "report_id": create_report(venue, moderator).id,
        "user_id": create_user().id,
    }
    substitute_existing_ids(case.path_parameters, existing_ids)
    substitute_existing_ids(case.body, existing_ids)

    case.call_and_validate(
        base_url=api.url,
        headers=create_auth_headers(moderator),
        checks=[
            check_for_crash,
            schemathesis.checks.status_code_conformance,
            schemathesis.checks.content_type_conformance,
            schemathesis.checks.response_schema_conformance,
        ],
    )
