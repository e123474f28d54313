import uuid

import pytest

from tests.factories import create_auth_headers


@pytest.fixture
def headers(app):
    return create_auth_headers()


def test_a_blocked_contributor_is_listed_once(author, client, headers):
    client.put(f"/me/blocks/{author.id}", headers=headers)
    client.put(f"/me/blocks/{author.id}", headers=headers)

    assert client.get("/me/blocks", headers=headers).json == {
        "items": [{"userId": str(author.id), "displayName": "Ana"}]
    }


def test_a_block_leaves_the_venue_unchanged(author, client, headers, report, venue):
    detail = client.get(f"/venues/{venue.id}", headers=headers).json

    client.put(f"/me/blocks/{author.id}", headers=headers)

    assert client.get(f"/venues/{venue.id}", headers=headers).json == detail


def test_the_text_is_hidden_until_the_block_is_removed(author, client, headers, report, venue):
    def get_comment():
        return client.get(f"/venues/{venue.id}/reports", headers=headers).json["items"][0][
            "comment"
        ]

    client.put(f"/me/blocks/{author.id}", headers=headers)
    assert get_comment() == ""

    client.delete(f"/me/blocks/{author.id}", headers=headers)
    assert get_comment() == report.comment


def test_a_user_cannot_block_themselves(author, client):
    response = client.put(f"/me/blocks/{author.id}", headers=create_auth_headers(author))

    assert response.status_code == 422


def test_blocking_an_unknown_user_is_not_found(client, headers):
    assert client.put(f"/me/blocks/{uuid.uuid4()}", headers=headers).status_code == 404
