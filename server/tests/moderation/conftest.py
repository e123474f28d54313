import uuid

import pytest

from crumbwise.models.user import Role
from tests.factories import create_auth_headers, create_user
from tests.venue_factories import ALL_PRACTICES_YES, create_report, create_venue


@pytest.fixture
def moderator(app):
    return create_user(role=Role.MODERATOR, display_name="Mira")


@pytest.fixture
def moderator_headers(moderator):
    return create_auth_headers(moderator)


@pytest.fixture
def author(app):
    return create_user(display_name="Ana")


@pytest.fixture
def venue(app):
    return create_venue(name="Café Verde")


@pytest.fixture
def report(venue, author):
    return create_report(venue, author, comment="They changed gloves.", **ALL_PRACTICES_YES)


@pytest.fixture
def flag_report(client):
    """Flag a report as `user`, or as a new diner."""

    def post_flag(report, user=None, reason="spam"):
        headers = create_auth_headers(user)
        return client.post(f"/reports/{report.id}/flag", json={"reason": reason}, headers=headers)

    return post_flag


@pytest.fixture
def get_queue(client, moderator_headers):
    def fetch_page(**query):
        return client.get("/moderation/queue", query_string=query, headers=moderator_headers).json

    return fetch_page


@pytest.fixture
def propose_correction(client, author):
    def post_correction(venue, kind, **fields):
        body = {"clientKey": str(uuid.uuid4()), "kind": kind, **fields}
        headers = create_auth_headers(author)
        return client.post(f"/venues/{venue.id}/corrections", json=body, headers=headers)

    return post_correction


@pytest.fixture
def resolve_correction(client, moderator_headers):
    """Apply or dismiss the correction in the response of `propose_correction`."""

    def post_decision(proposal, decision="apply"):
        path = f"/moderation/corrections/{proposal.json['id']}/{decision}"
        return client.post(path, headers=moderator_headers)

    return post_decision


@pytest.fixture
def list_corrections(client, moderator_headers):
    def fetch_page(**query):
        path = "/moderation/corrections"
        return client.get(path, query_string=query, headers=moderator_headers).json

    return fetch_page
