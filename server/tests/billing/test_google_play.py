from datetime import timedelta

import pytest

from crumbwise.clock import get_now
from crumbwise.models.subscription import Store
from crumbwise.services.billing.google_play import GooglePlayVerifier
from crumbwise.services.billing.google_play_client import GooglePlayClient
from crumbwise.services.billing.subscriptions import refresh_play_subscriptions
from tests.billing.play_server import PACKAGE_NAME, PRODUCT_ID, PlayServer
from tests.factories import create_user

TOKEN = "purchase.AO-J1_token"


@pytest.fixture
def store():
    return Store.GOOGLE_PLAY


@pytest.fixture
def play_server():
    server = PlayServer()
    yield server
    server.stop()


@pytest.fixture
def receipt_verifiers(play_server):
    client = GooglePlayClient(play_server.url, PACKAGE_NAME, play_server.service_account)
    return {Store.GOOGLE_PLAY: GooglePlayVerifier(client, [PRODUCT_ID])}


@pytest.fixture
def subscriber(play_server, redeem_receipt, user):
    play_server.set_purchase(TOKEN, user.id)
    redeem_receipt(user, TOKEN)
    return user


@pytest.fixture
def poll_after(receipt_verifiers, time_machine):
    def shift_clock_and_poll(**duration):
        time_machine.shift(timedelta(**duration))
        refresh_play_subscriptions(receipt_verifiers)

    return shift_clock_and_poll


def test_an_active_purchase_grants_its_period(subscriber):
    assert subscriber.supporter_until == get_now() + timedelta(days=30)


@pytest.mark.parametrize(
    ("state", "is_supporter"),
    [
        ("IN_GRACE_PERIOD", True),
        ("CANCELED", True),
        ("PENDING", False),
        ("PAUSED", False),
        ("ON_HOLD", False),
        ("EXPIRED", False),
    ],
)
def test_the_state_decides_the_entitlement(play_server, redeem_receipt, user, state, is_supporter):
    play_server.set_purchase(TOKEN, user.id, state)

    assert redeem_receipt(user, TOKEN).json["supporter"] is is_supporter


def test_a_granted_purchase_is_acknowledged(play_server, subscriber):
    assert play_server.is_acknowledged(TOKEN)


def test_a_failed_acknowledgement_is_repeated(play_server, poll_after, redeem_receipt, user):
    play_server.set_purchase(TOKEN, user.id)
    play_server.failing_endpoints = {"acknowledge"}
    assert redeem_receipt(user, TOKEN).json["supporter"] is True
    play_server.failing_endpoints = set()

    poll_after(minutes=15)

    assert play_server.is_acknowledged(TOKEN)


@pytest.mark.parametrize("token", ["unknown", "..", "a?b#c", "fake:active:1"])
def test_an_unknown_token_is_invalid(redeem_receipt, user, token):
    assert redeem_receipt(user, token).json["code"] == "invalid_receipt"


def test_a_purchase_of_another_product_is_invalid(play_server, redeem_receipt, user):
    play_server.set_purchase(TOKEN, user.id, lineItems=[{"productId": "other_product"}])

    assert redeem_receipt(user, TOKEN).json["code"] == "invalid_receipt"


def test_a_token_serves_only_its_buyer(redeem_receipt, subscriber):
    assert redeem_receipt(create_user(), TOKEN).json["code"] == "receipt_in_use"


def test_a_resubscription_made_in_the_store_is_granted(play_server, redeem_receipt, user):
    play_server.set_purchase(TOKEN, user.id)
    purchase = play_server.purchases[TOKEN]
    purchase["outOfAppPurchaseContext"] = {
        "expiredExternalAccountIdentifiers": purchase.pop("externalAccountIdentifiers")
    }

    assert redeem_receipt(user, TOKEN).json["supporter"] is True


def test_a_replaced_token_grants_nothing(play_server, redeem_receipt, subscriber):
    play_server.set_purchase("new", subscriber.id, remaining_days=7, linkedPurchaseToken=TOKEN)
    redeem_receipt(subscriber, "new")

    redeem_receipt(subscriber, TOKEN)

    assert subscriber.supporter_until == get_now() + timedelta(days=7)


def test_a_pending_upgrade_keeps_the_current_period(play_server, redeem_receipt, subscriber):
    play_server.set_purchase("new", subscriber.id, "PENDING", linkedPurchaseToken=TOKEN)

    assert redeem_receipt(subscriber, "new").json["supporter"] is True


@pytest.mark.parametrize("endpoint", ["token", "get"])
def test_a_store_error_answers_503(play_server, redeem_receipt, user, endpoint):
    play_server.failing_endpoints = {endpoint}

    response = redeem_receipt(user, TOKEN)

    assert (response.status_code, response.json["code"]) == (503, "billing_unavailable")


def test_an_unreachable_store_answers_503(play_server, redeem_receipt, user):
    play_server.stop()

    assert redeem_receipt(user, TOKEN).json["code"] == "billing_unavailable"


def test_the_access_token_is_reused(play_server, redeem_receipt, subscriber):
    redeem_receipt(subscriber, TOKEN)

    assert play_server.called_endpoints.count("token") == 1


def test_polling_follows_a_renewal(play_server, poll_after, subscriber):
    play_server.set_purchase(TOKEN, subscriber.id, remaining_days=60)

    poll_after(days=31)

    assert subscriber.supporter_until == get_now() + timedelta(days=29)


def test_polling_follows_a_refund(play_server, poll_after, subscriber):
    play_server.set_purchase(TOKEN, subscriber.id, "EXPIRED", remaining_days=0)

    poll_after(days=1)

    assert not subscriber.is_supporter


def test_polling_grants_a_pending_purchase_once_paid(play_server, poll_after, redeem_receipt, user):
    play_server.set_purchase(TOKEN, user.id, "PENDING", lineItems=[{"productId": PRODUCT_ID}])
    redeem_receipt(user, TOKEN)
    play_server.set_purchase(TOKEN, user.id)

    poll_after(minutes=15)

    assert user.is_supporter


def test_polling_skips_a_subscription_that_is_not_due(play_server, poll_after, subscriber):
    poll_after(minutes=15)
    play_server.called_endpoints.clear()

    poll_after(minutes=15)

    assert play_server.called_endpoints == []


def test_an_outage_during_polling_keeps_the_period(play_server, poll_after, subscriber):
    play_server.failing_endpoints = {"get"}

    poll_after(days=2)

    assert subscriber.is_supporter


def test_an_unknown_token_during_polling_keeps_the_period(play_server, poll_after, subscriber):
    play_server.purchases.clear()

    poll_after(days=2)

    assert subscriber.is_supporter
