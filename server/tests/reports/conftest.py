import json
import uuid
from datetime import UTC, datetime

import pytest

from tests.factories import create_auth_headers, create_user
from tests.venue_factories import create_venue


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to(datetime(2026, 8, 15, 20, tzinfo=UTC))


@pytest.fixture
def venue(app):
    return create_venue()


@pytest.fixture
def author(app):
    return create_user(display_name="Ana")


@pytest.fixture
def headers(author):
    return create_auth_headers(author)


@pytest.fixture
def submit_report(app, venue, headers):
    """Request `POST /reports` for `venue`, as `author` unless other headers are given."""
    defaults = {"venueId": str(venue.id), "visitDate": "2026-08-15", "mealType": "lunch"}

    def send_request(headers=headers, **values):
        # The standard library escapes a lone surrogate, as JavaScript's JSON.stringify does.
        body = json.dumps({"clientKey": str(uuid.uuid4()), **defaults, **values})
        return app.test_client().post(
            "/reports", data=body, content_type="application/json", headers=headers
        )

    return send_request
