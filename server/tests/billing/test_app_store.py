import uuid
from datetime import timedelta

import jwt
import pytest

from crumbwise.clock import get_now
from crumbwise.models.subscription import Store
from crumbwise.services.billing.app_store import AppStoreVerifier
from tests.billing.app_store_signer import (
    APP_APPLE_ID,
    BUNDLE_ID,
    PRODUCT_ID,
    AppStoreSigner,
    get_timestamp,
)
from tests.concurrency import run_concurrently
from tests.factories import create_auth_headers, create_user


@pytest.fixture
def store():
    return Store.APP_STORE


@pytest.fixture
def signer():
    return AppStoreSigner()


@pytest.fixture
def receipt_verifiers(signer):
    verifier = AppStoreVerifier(
        [signer.root], BUNDLE_ID, APP_APPLE_ID, ["Production"], [PRODUCT_ID]
    )
    return {Store.APP_STORE: verifier}


def post_notification(client, signed_payload):
    return client.post("/billing/app-store-notifications", json={"signedPayload": signed_payload})


def sign_refund(signer, user, **fields):
    transaction = signer.sign_transaction(
        user.id, signedDate=get_timestamp(seconds=1), revocationDate=get_timestamp(), **fields
    )
    return signer.sign_notification("REFUND", signedTransactionInfo=transaction)


def sign_renewal(signer, user):
    transaction = signer.sign_transaction(
        user.id, purchaseDate=get_timestamp(), expiresDate=get_timestamp(days=60)
    )
    return signer.sign_notification("DID_RENEW", signedTransactionInfo=transaction)


def test_a_signed_transaction_grants_its_period(redeem_receipt, signer, user):
    response = redeem_receipt(user, signer.sign_transaction(user.id))

    assert response.json["supporter"] is True
    assert user.supporter_until == get_now() + timedelta(days=29)


def test_an_expired_transaction_grants_nothing(redeem_receipt, signer, user):
    receipt = signer.sign_transaction(user.id, expiresDate=get_timestamp(hours=-1))

    assert redeem_receipt(user, receipt).json["supporter"] is False


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "org.example.other"},
        {"environment": "Sandbox"},
        {"productId": "other_product"},
        {"expiresDate": None},
        {"appAccountToken": None},
        {"appAccountToken": str(uuid.UUID(int=1))},
        {"signedDate": None},
        {"signedDate": "yesterday"},
        {"signedDate": 10**30},
        pytest.param({"signedDate": 1_000}, id="signed before the certificates were valid"),
    ],
    ids=str,
)
def test_a_transaction_with_a_wrong_field_is_invalid(redeem_receipt, signer, user, fields):
    response = redeem_receipt(user, signer.sign_transaction(user.id, **fields))

    assert (response.status_code, response.json["code"]) == (400, "invalid_receipt")


def test_a_chain_to_the_senders_own_root_is_invalid(redeem_receipt, user):
    response = redeem_receipt(user, AppStoreSigner().sign_transaction(user.id))

    assert response.json["code"] == "invalid_receipt"


@pytest.mark.parametrize(
    "signer", [AppStoreSigner(leaf_oid=None), AppStoreSigner(intermediate_oid=None)]
)
def test_a_certificate_without_its_marker_is_invalid(redeem_receipt, signer, user):
    assert redeem_receipt(user, signer.sign_transaction(user.id)).json["code"] == "invalid_receipt"


def test_a_signature_by_another_key_is_invalid(redeem_receipt, signer, user):
    signer.leaf_key = AppStoreSigner().leaf_key

    assert redeem_receipt(user, signer.sign_transaction(user.id)).json["code"] == "invalid_receipt"


@pytest.mark.parametrize("chain", [None, [], "abc", [1, 2, 3], ["AAAA", "AAAA", "AAAA"]])
def test_a_malformed_chain_is_invalid(redeem_receipt, signer, user, chain):
    signer.chain = chain

    assert redeem_receipt(user, signer.sign_transaction(user.id)).json["code"] == "invalid_receipt"


def test_an_unsigned_transaction_is_invalid(redeem_receipt, signer, user):
    claims = jwt.decode(signer.sign_transaction(user.id), options={"verify_signature": False})
    receipt = jwt.encode(claims, None, "none", headers={"x5c": signer.chain})

    assert redeem_receipt(user, receipt).json["code"] == "invalid_receipt"


def test_the_fake_receipt_is_invalid(redeem_receipt, user):
    assert redeem_receipt(user, f"fake:active:{user.id}").json["code"] == "invalid_receipt"


def test_a_receipt_serves_only_its_buyer(redeem_receipt, signer, user):
    other_user = create_user()

    response = redeem_receipt(other_user, signer.sign_transaction(user.id))

    assert (response.status_code, response.json["code"]) == (409, "receipt_in_use")
    assert not other_user.is_supporter


def test_subscribing_again_under_another_account_moves_the_period(redeem_receipt, signer, user):
    other_user = create_user()
    redeem_receipt(user, signer.sign_transaction(user.id))

    redeem_receipt(other_user, signer.sign_transaction(other_user.id, purchaseDate=get_timestamp()))

    assert (user.is_supporter, other_user.is_supporter) == (False, True)


def test_one_new_account_can_restore_a_deleted_accounts_purchase(client, signer, user):
    body = {"store": "app_store", "receipt": signer.sign_transaction(user.id)}
    client.post("/billing/verify", json=body, headers=create_auth_headers(user))
    client.delete("/me", headers=create_auth_headers(user))
    first_headers, second_headers = create_auth_headers(), create_auth_headers()

    responses = run_concurrently(
        lambda: client.post("/billing/verify", json=body, headers=first_headers),
        lambda: client.post("/billing/verify", json=body, headers=second_headers),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_a_renewal_notification_extends_the_period(client, redeem_receipt, signer, user):
    redeem_receipt(user, signer.sign_transaction(user.id))

    assert post_notification(client, sign_renewal(signer, user)).status_code == 204
    assert user.supporter_until == get_now() + timedelta(days=60)


def test_a_refund_notification_ends_the_period(client, redeem_receipt, signer, user):
    redeem_receipt(user, signer.sign_transaction(user.id))

    post_notification(client, sign_refund(signer, user))

    assert not user.is_supporter


def test_a_receipt_replayed_after_its_refund_grants_nothing(client, redeem_receipt, signer, user):
    receipt = signer.sign_transaction(user.id)
    post_notification(client, sign_refund(signer, user))

    assert redeem_receipt(user, receipt).json["supporter"] is False


def test_a_notification_repeated_after_a_refund_changes_nothing(client, signer, user):
    renewal = sign_renewal(signer, user)
    post_notification(client, renewal)
    post_notification(client, sign_refund(signer, user, purchaseDate=get_timestamp()))

    post_notification(client, renewal)

    assert not user.is_supporter


def test_refunding_an_earlier_period_keeps_the_current_one(client, signer, user):
    post_notification(client, sign_renewal(signer, user))

    post_notification(client, sign_refund(signer, user))

    assert user.is_supporter


def test_a_grace_period_survives_restoring_the_receipt(client, redeem_receipt, signer, user):
    transaction = signer.sign_transaction(user.id, expiresDate=get_timestamp(hours=-1))
    renewal_info = signer.sign_payload({"gracePeriodExpiresDate": get_timestamp(days=6)})
    notification = signer.sign_notification(
        "DID_FAIL_TO_RENEW", signedTransactionInfo=transaction, signedRenewalInfo=renewal_info
    )
    post_notification(client, notification)

    redeem_receipt(user, transaction)

    assert user.supporter_until == get_now() + timedelta(days=6)


def test_a_notification_without_a_transaction_is_accepted(client, signer):
    assert post_notification(client, signer.sign_notification("TEST")).status_code == 204


@pytest.mark.parametrize("data", [{"appAppleId": 1}, {"bundleId": "org.example.other"}])
def test_a_notification_for_another_app_is_invalid(client, signer, data):
    assert post_notification(client, signer.sign_notification("TEST", **data)).status_code == 400


def test_a_notifications_nested_transaction_is_verified_too(client, signer, user):
    transaction = AppStoreSigner().sign_transaction(user.id)
    notification = signer.sign_notification("SUBSCRIBED", signedTransactionInfo=transaction)

    assert post_notification(client, notification).status_code == 400
    assert not user.is_supporter
