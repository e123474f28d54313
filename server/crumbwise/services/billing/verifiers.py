"""Builds a receipt verifier for each store whose settings are in the environment."""

import json
from collections.abc import Mapping, Sequence
from pathlib import Path

from cryptography import x509
from cryptography.hazmat.primitives.serialization import load_pem_private_key

from crumbwise.config import ConfigError, require_settings
from crumbwise.models.subscription import Store
from crumbwise.services.billing.app_store import (
    PRODUCTION_ENVIRONMENT,
    SANDBOX_ENVIRONMENT,
    AppStoreVerifier,
)
from crumbwise.services.billing.google_play import GooglePlayVerifier
from crumbwise.services.billing.google_play_client import GooglePlayClient, ServiceAccount
from crumbwise.services.billing.receipts import ReceiptVerifier

GOOGLE_PLAY_API_URL = "https://androidpublisher.googleapis.com"

APP_STORE_SETTING_NAMES = (
    "APP_STORE_BUNDLE_ID",
    "APP_STORE_APP_ID",
    "APP_STORE_PRODUCT_IDS",
    "APP_STORE_ROOT_CERTIFICATES",
)
GOOGLE_PLAY_SETTING_NAMES = (
    "GOOGLE_PLAY_PACKAGE_NAME",
    "GOOGLE_PLAY_PRODUCT_IDS",
    "GOOGLE_PLAY_SERVICE_ACCOUNT_FILE",
)


def create_receipt_verifiers(environ: Mapping[str, str]) -> dict[Store, ReceiptVerifier]:
    verifiers: dict[Store, ReceiptVerifier] = {}
    if _has_settings(environ, APP_STORE_SETTING_NAMES):
        verifiers[Store.APP_STORE] = _create_app_store_verifier(environ)
    if _has_settings(environ, GOOGLE_PLAY_SETTING_NAMES):
        verifiers[Store.GOOGLE_PLAY] = _create_google_play_verifier(environ)
    return verifiers


def _has_settings(environ: Mapping[str, str], names: Sequence[str]) -> bool:
    """Return whether all of `names` are set. Setting only some of them is an error."""
    if not any(environ.get(name) for name in names):
        return False
    require_settings(environ, names)
    return True


def _create_app_store_verifier(environ: Mapping[str, str]) -> AppStoreVerifier:
    app_id = environ["APP_STORE_APP_ID"].strip()
    if not app_id.isdecimal():
        raise ConfigError(f"APP_STORE_APP_ID must be a number, not {app_id!r}.")
    environments = _split_list(environ.get("APP_STORE_ENVIRONMENTS") or PRODUCTION_ENVIRONMENT)
    if not set(environments) <= {PRODUCTION_ENVIRONMENT, SANDBOX_ENVIRONMENT}:
        raise ConfigError("APP_STORE_ENVIRONMENTS must list Production, Sandbox or both.")
    certificate_paths = _split_list(environ["APP_STORE_ROOT_CERTIFICATES"])
    return AppStoreVerifier(
        root_certificates=[_read_root_certificate(Path(path)) for path in certificate_paths],
        bundle_id=environ["APP_STORE_BUNDLE_ID"].strip(),
        app_apple_id=int(app_id),
        environments=environments,
        product_ids=_split_list(environ["APP_STORE_PRODUCT_IDS"]),
    )


def _create_google_play_verifier(environ: Mapping[str, str]) -> GooglePlayVerifier:
    client = GooglePlayClient(
        GOOGLE_PLAY_API_URL,
        environ["GOOGLE_PLAY_PACKAGE_NAME"].strip(),
        _read_service_account(Path(environ["GOOGLE_PLAY_SERVICE_ACCOUNT_FILE"])),
    )
    return GooglePlayVerifier(client, _split_list(environ["GOOGLE_PLAY_PRODUCT_IDS"]))


def _read_root_certificate(path: Path) -> x509.Certificate:
    try:
        return x509.load_der_x509_certificate(path.read_bytes())
    except (OSError, ValueError) as error:
        raise ConfigError(
            f"APP_STORE_ROOT_CERTIFICATES: {path} is not a readable DER certificate."
        ) from error


def _read_service_account(path: Path) -> ServiceAccount:
    try:
        key = json.loads(path.read_bytes())
        load_pem_private_key(key["private_key"].encode(), password=None)
        return ServiceAccount(key["client_email"], key["private_key"], key["token_uri"])
    except (OSError, KeyError, TypeError, ValueError) as error:
        raise ConfigError(
            f"GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: {path} is not a readable service account key."
        ) from error


def _split_list(value: str) -> list[str]:
    return [item.strip() for item in value.split(",") if item.strip()]
