"""No venue, report, search or assistant route depends on Supporter status."""

from datetime import timedelta

import pytest

from crumbwise.clock import get_now
from crumbwise.extensions import db
from tests.factories import create_auth_headers, create_user
from tests.permissions.route_table import ROUTE_CASES, create_scenario

FREE_PATH_PREFIXES = ("/venues", "/reports", "/me/reports", "/geo", "/tiles", "/assist", "/share")
FREE_CASES = [case for case in ROUTE_CASES if case.route.split()[1].startswith(FREE_PATH_PREFIXES)]
READ_CASES = [
    case
    for case in FREE_CASES
    if case.route.startswith("GET") or case.route in ("POST /venues/lookup", "POST /assist")
]
WRITE_CASES = [case for case in FREE_CASES if case not in READ_CASES]


def list_supporter_periods():
    """Return `supporter_until` for a free user, a lapsed Supporter and a Supporter."""
    return [None, get_now() - timedelta(days=1), get_now() + timedelta(days=1)]


@pytest.mark.parametrize("case", READ_CASES, ids=str)
def test_a_read_returns_the_same_whatever_the_status(client, case):
    user = create_user()
    values = create_scenario(user)
    responses = set()

    for supporter_until in list_supporter_periods():
        user.supporter_until = supporter_until
        db.session.commit()
        response = case.send_request(client, values, create_auth_headers(user))
        responses.add((response.status_code, response.data))

    assert [status for status, _ in responses] == [case.statuses.owner]


@pytest.mark.parametrize("case", WRITE_CASES, ids=str)
def test_a_write_succeeds_whatever_the_status(client, case):
    is_for_owner = case.statuses.owner < 400

    for supporter_until in list_supporter_periods():
        user = create_user(supporter_until=supporter_until)
        values = create_scenario(user if is_for_owner else create_user())
        response = case.send_request(client, values, create_auth_headers(user))

        assert response.status_code == min(case.statuses)
