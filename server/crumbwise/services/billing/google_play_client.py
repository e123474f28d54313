"""Calls the Google Play Developer API as a service account."""

import logging
from dataclasses import dataclass, field
from datetime import timedelta
from http import HTTPStatus
from typing import Any
from urllib.parse import quote

import jwt
import requests

from crumbwise.clock import get_now
from crumbwise.services.billing.receipts import BillingUnavailableError, InvalidReceiptError

logger = logging.getLogger(__name__)

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
JWT_BEARER_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(hours=1)
ACCESS_TOKEN_RENEWAL_MARGIN = timedelta(minutes=1)
# A verification makes up to three calls, and the app waits ten seconds.
REQUEST_TIMEOUT_SECONDS = 3
UNKNOWN_PURCHASE_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)


@dataclass(frozen=True)
class ServiceAccount:
    client_email: str
    private_key: str = field(repr=False)
    token_uri: str


class GooglePlayClient:
    def __init__(self, api_url: str, package_name: str, service_account: ServiceAccount) -> None:
        self._purchases_url = f"{api_url}/androidpublisher/v3/applications/{package_name}/purchases"
        self._service_account = service_account
        self._access_token = ""
        self._access_token_renews_at = get_now()

    def fetch_subscription(self, purchase_token: str) -> dict[str, Any]:
        """Return the `SubscriptionPurchaseV2` resource of `purchase_token`."""
        url = f"{self._purchases_url}/subscriptionsv2/tokens/{_quote_token(purchase_token)}"
        response = _send_request("GET", url, headers=self._build_headers())
        if response.status_code in UNKNOWN_PURCHASE_STATUSES:
            raise InvalidReceiptError
        _require_success(response)
        return response.json()

    def acknowledge_subscription(self, product_id: str, purchase_token: str) -> None:
        path = f"subscriptions/{product_id}/tokens/{_quote_token(purchase_token)}:acknowledge"
        url = f"{self._purchases_url}/{path}"
        _require_success(_send_request("POST", url, headers=self._build_headers(), json={}))

    def _build_headers(self) -> dict[str, str]:
        if get_now() >= self._access_token_renews_at:
            self._renew_access_token()
        return {"Authorization": f"Bearer {self._access_token}"}

    def _renew_access_token(self) -> None:
        now = get_now()
        account = self._service_account
        claims = {
            "iss": account.client_email,
            "scope": OAUTH_SCOPE,
            "aud": account.token_uri,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        form = {
            "grant_type": JWT_BEARER_GRANT_TYPE,
            "assertion": jwt.encode(claims, account.private_key, algorithm="RS256"),
        }
        response = _send_request("POST", account.token_uri, data=form)
        _require_success(response)
        grant = response.json()
        self._access_token = grant["access_token"]
        lifetime = timedelta(seconds=grant["expires_in"])
        self._access_token_renews_at = now + lifetime - ACCESS_TOKEN_RENEWAL_MARGIN


def _quote_token(purchase_token: str) -> str:
    """Return `purchase_token` as one path segment. Quoting leaves the segment `..` unchanged."""
    if not purchase_token.strip("."):
        raise InvalidReceiptError
    return quote(purchase_token, safe="")


def _send_request(method: str, url: str, **options: Any) -> requests.Response:
    try:
        return requests.request(method, url, timeout=REQUEST_TIMEOUT_SECONDS, **options)
    except requests.RequestException as error:
        # The exception's message holds the URL, and with it the purchase token.
        logger.warning("Google Play request failed with %s", type(error).__name__)
        raise BillingUnavailableError from error


def _require_success(response: requests.Response) -> None:
    if not response.ok:
        logger.warning("Google Play answered with status %d", response.status_code)
        raise BillingUnavailableError
