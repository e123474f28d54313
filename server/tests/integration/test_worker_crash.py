import os
import signal
from concurrent.futures import ThreadPoolExecutor, as_completed

import pytest
import requests
from sqlalchemy import select

from crumbwise.extensions import db
from crumbwise.models.report import Report
from crumbwise.services.aggregates import recompute_aggregates
from crumbwise.services.venue_lookup import lock_venue
from tests.factories import create_auth_headers
from tests.integration.api import build_report_body
from tests.polling import wait_until
from tests.venue_factories import create_venue

SUBMISSION_COUNT = 240
ACKNOWLEDGEMENTS_PER_KILL = 50


@pytest.fixture
def venues(app):
    return [create_venue(name=f"Venue {index}") for index in range(3)]


@pytest.fixture
def acknowledged_ids(api, venues):
    """The ids of reports submitted concurrently, with retries, while workers are killed."""
    submissions = [
        (
            build_report_body(venues[index % 3], dedicatedFryer=("yes", "no")[index % 2]),
            create_auth_headers(),
        )
        for index in range(SUBMISSION_COUNT)
    ]
    failures = []

    def try_submission(body, headers):
        try:
            response = api.post("/reports", body, headers)
            response.raise_for_status()
        except requests.RequestException as error:
            failures.append(error)
            return None
        return response.json()["id"]

    def submit_with_retries(submission):
        return wait_until(lambda: try_submission(*submission))

    report_ids = []
    with ThreadPoolExecutor(16) as executor:
        futures = [executor.submit(submit_with_retries, submission) for submission in submissions]
        for future in as_completed(futures):
            report_ids.append(future.result())
            if len(report_ids) % ACKNOWLEDGEMENTS_PER_KILL == 0:
                os.kill(min(api.gunicorn.list_child_ids()), signal.SIGKILL)
    assert failures, "No kill interrupted a request"
    return report_ids


def test_every_acknowledged_report_exists_once(acknowledged_ids):
    stored_ids = [str(report_id) for report_id in db.session.scalars(select(Report.id))]

    assert sorted(stored_ids) == sorted(acknowledged_ids)


def test_every_aggregate_equals_a_recomputation(api, venues, acknowledged_ids):
    stored_details = [api.get(f"/venues/{venue.id}").json() for venue in venues]

    for venue in venues:
        recompute_aggregates(lock_venue(venue.id))
        db.session.commit()

    assert [api.get(f"/venues/{venue.id}").json() for venue in venues] == stored_details
