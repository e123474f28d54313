import re

import pytest

from crumbwise.clock import get_now
from crumbwise.models.user import Role
from tests.factories import create_auth_headers, create_user
from tests.permissions.route_table import ROUTE_CASES, Statuses, create_scenario


def send_request_as(caller, case, client, owner):
    """Use a new scenario, since the previous caller may have changed or deleted theirs."""
    values = create_scenario(owner)
    if caller == "guest":
        return case.send_request(client, values, headers={})
    role = Role.MODERATOR if caller == "moderator" else Role.DINER
    user = owner if caller in ("owner", "suspended_owner") else create_user(role=role)
    return case.send_request(client, values, create_auth_headers(user))


def test_the_table_lists_every_route(app):
    routes = {
        f"{method} {re.sub(r'<[a-z]+:', '<', rule.rule)}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert {case.route for case in ROUTE_CASES} == routes


@pytest.mark.parametrize("case", ROUTE_CASES, ids=str)
def test_each_caller_gets_the_listed_status(client, case):
    statuses = {}
    for caller in Statuses._fields:
        owner = create_user(suspended_at=get_now() if caller == "suspended_owner" else None)
        statuses[caller] = send_request_as(caller, case, client, owner).status_code

    assert statuses == case.statuses._asdict()


@pytest.mark.parametrize("case", ROUTE_CASES, ids=str)
def test_no_response_reveals_another_users_address(client, case):
    owner = create_user()

    response = send_request_as("moderator", case, client, owner)

    assert owner.email not in response.text
