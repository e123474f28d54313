"""A mock of Google's token endpoint and of the Play Developer API, on loopback."""

import threading
from datetime import timedelta

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from flask import Flask, abort, request
from werkzeug.serving import make_server

from crumbwise.clock import get_now
from crumbwise.services.billing.google_play_client import ServiceAccount

PACKAGE_NAME = "org.example.crumbwise"
PRODUCT_ID = "supporter_monthly"
PURCHASES_PATH = f"/androidpublisher/v3/applications/{PACKAGE_NAME}/purchases"
ACCESS_TOKEN = "mock-access-token"
CLIENT_EMAIL = "billing@example.org"
PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
PRIVATE_KEY_PEM = PRIVATE_KEY.private_bytes(
    serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
).decode()


class PlayServer:
    def __init__(self):
        self.purchases = {}
        self.failing_endpoints = set()
        self.called_endpoints = []

        app = Flask(__name__)
        app.before_request(self._check_request)
        app.add_url_rule("/token", "token", self._issue_access_token, methods=["POST"])
        app.add_url_rule(
            f"{PURCHASES_PATH}/subscriptionsv2/tokens/<token>", "get", self._get_subscription
        )
        app.add_url_rule(
            f"{PURCHASES_PATH}/subscriptions/{PRODUCT_ID}/tokens/<token>:acknowledge",
            "acknowledge",
            self._acknowledge_subscription,
            methods=["POST"],
        )
        self._server = make_server("127.0.0.1", 0, app)
        self.url = f"http://127.0.0.1:{self._server.port}"
        self.service_account = ServiceAccount(CLIENT_EMAIL, PRIVATE_KEY_PEM, f"{self.url}/token")
        threading.Thread(target=self._server.serve_forever, args=[0.01]).start()

    def stop(self):
        self._server.shutdown()
        self._server.server_close()

    def set_purchase(self, token, user_id, state="ACTIVE", remaining_days=30, **fields):
        expiry_time = get_now() + timedelta(days=remaining_days)
        self.purchases[token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(user_id)},
            "lineItems": [
                {"productId": PRODUCT_ID, "expiryTime": f"{expiry_time:%Y-%m-%dT%H:%M:%S.%f}000Z"}
            ],
            **fields,
        }

    def is_acknowledged(self, token):
        return self.purchases[token]["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"

    def _check_request(self):
        self.called_endpoints.append(request.endpoint)
        if request.endpoint in self.failing_endpoints:
            abort(503)
        is_authorised = request.headers.get("Authorization") == f"Bearer {ACCESS_TOKEN}"
        if request.endpoint != "token" and not is_authorised:
            abort(401)

    def _issue_access_token(self):
        claims = jwt.decode(
            request.form["assertion"],
            PRIVATE_KEY.public_key(),
            algorithms=["RS256"],
            audience=request.base_url,
            issuer=CLIENT_EMAIL,
        )
        assert request.form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
        assert claims["scope"].endswith("/auth/androidpublisher")
        return {"access_token": ACCESS_TOKEN, "expires_in": 3599, "token_type": "Bearer"}

    def _get_subscription(self, token):
        return self.purchases.get(token) or abort(400)

    def _acknowledge_subscription(self, token):
        self.purchases[token]["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return "", 204
