"""The test's session plays one transaction, and a request in another thread plays the other."""

import uuid
from functools import partial

import pytest

from crumbwise.services.account_deletion import delete_account
from crumbwise.services.user_locks import lock_user
from crumbwise.services.venue_lookup import lock_venue
from dev.fake_receipts import create_fake_receipt_verifiers
from tests.concurrency import start_blocked_request
from tests.factories import create_auth_headers, create_user
from tests.venue_factories import create_report, create_venue


@pytest.fixture
def receipt_verifiers():
    return create_fake_receipt_verifiers()


@pytest.fixture
def user(app):
    return create_user()


@pytest.fixture
def send_request(client, user):
    headers = create_auth_headers(user)
    return lambda method, path, body=None: client.open(
        path, method=method, json=body, headers=headers
    )


def send_during_deletion(user, send_request):
    """Return the response to a request that arrives after the deletion has locked the account."""
    lock_user(user.id)
    with start_blocked_request(send_request) as request:
        delete_account(user, delete_reports=False)
    return request.result()


def test_deletion_locks_venues_in_the_order_of_a_merge(send_request, user):
    added_venue = create_venue(id=uuid.UUID(int=1), created_by_id=user.id)
    reported_venue = create_venue(id=uuid.UUID(int=2))
    create_report(reported_venue, user)

    lock_venue(added_venue.id)
    with start_blocked_request(partial(send_request, "DELETE", "/me")) as deletion:
        lock_venue(reported_venue.id)

    assert deletion.result().status_code == 204


def test_a_receipt_sent_during_deletion_finds_no_account(send_request, user):
    receipt = {"store": "app_store", "receipt": f"fake:active:{user.id}"}
    verify_receipt = partial(send_request, "POST", "/billing/verify", receipt)
    verify_receipt()

    assert send_during_deletion(user, verify_receipt).status_code == 404


def test_a_flag_sent_during_deletion_finds_no_account(send_request, user):
    report = create_report(create_venue())
    send_flag = partial(send_request, "POST", f"/reports/{report.id}/flag", {"reason": "spam"})

    assert send_during_deletion(user, send_flag).status_code == 404


def test_a_block_sent_during_deletion_finds_no_account(send_request, user):
    send_block = partial(send_request, "PUT", f"/me/blocks/{create_user().id}")

    assert send_during_deletion(user, send_block).status_code == 404
