import json

import pytest
from cryptography.hazmat.primitives.serialization import Encoding

from crumbwise import create_app
from crumbwise.config import ConfigError
from crumbwise.models.subscription import Store
from crumbwise.services.billing.verifiers import create_receipt_verifiers
from dev.fake_receipts import create_fake_receipt_verifiers
from tests.billing.app_store_signer import APP_APPLE_ID, BUNDLE_ID, PRODUCT_ID, AppStoreSigner
from tests.billing.play_server import CLIENT_EMAIL, PACKAGE_NAME, PRIVATE_KEY_PEM
from tests.factories import create_auth_headers

SIGNER = AppStoreSigner()


@pytest.fixture
def store_settings(tmp_path):
    root_path = tmp_path / "root.cer"
    root_path.write_bytes(SIGNER.root.public_bytes(Encoding.DER))
    key_path = tmp_path / "service-account.json"
    key = {"client_email": CLIENT_EMAIL, "private_key": PRIVATE_KEY_PEM, "token_uri": "unused"}
    key_path.write_text(json.dumps(key))
    return {
        "APP_STORE_BUNDLE_ID": BUNDLE_ID,
        "APP_STORE_APP_ID": str(APP_APPLE_ID),
        "APP_STORE_PRODUCT_IDS": f"supporter_yearly, {PRODUCT_ID}",
        "APP_STORE_ROOT_CERTIFICATES": str(root_path),
        "GOOGLE_PLAY_PACKAGE_NAME": PACKAGE_NAME,
        "GOOGLE_PLAY_PRODUCT_IDS": PRODUCT_ID,
        "GOOGLE_PLAY_SERVICE_ACCOUNT_FILE": str(key_path),
    }


def test_each_configured_store_gets_a_verifier(store_settings):
    assert set(create_receipt_verifiers(store_settings)) == set(Store)


def test_the_configured_root_verifies_a_receipt(store_settings, user):
    verifier = create_receipt_verifiers(store_settings)[Store.APP_STORE]

    assert verifier.verify_receipt(SIGNER.sign_transaction(user.id)).account_id == user.id


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("APP_STORE_BUNDLE_ID", ""),
        ("APP_STORE_APP_ID", "crumbwise"),
        ("APP_STORE_ENVIRONMENTS", "Xcode"),
        ("APP_STORE_ROOT_CERTIFICATES", "missing.cer"),
        ("GOOGLE_PLAY_PRODUCT_IDS", ""),
        ("GOOGLE_PLAY_SERVICE_ACCOUNT_FILE", __file__),
    ],
)
def test_a_wrong_setting_stops_the_start_and_is_named(store_settings, name, value):
    with pytest.raises(ConfigError, match=name):
        create_receipt_verifiers({**store_settings, name: value})


@pytest.mark.parametrize("store", Store)
def test_production_rejects_the_fake_receipt(config, monkeypatch, store, store_settings, user):
    for name in store_settings:
        monkeypatch.delenv(name, raising=False)
    body = {"store": store, "receipt": f"fake:active:{user.id}"}
    client = create_app(config).test_client()

    response = client.post("/billing/verify", json=body, headers=create_auth_headers(user))

    assert (response.status_code, response.json["code"]) == (503, "billing_unavailable")


@pytest.mark.parametrize("receipt_verifiers", [create_fake_receipt_verifiers()])
@pytest.mark.parametrize("store", Store)
def test_the_development_verifier_follows_the_fake_receipts(redeem_receipt, user):
    assert redeem_receipt(user, f"fake:active:{user.id}").json["supporter"] is True
    assert redeem_receipt(user, f"fake:expired:{user.id}").json["supporter"] is False
