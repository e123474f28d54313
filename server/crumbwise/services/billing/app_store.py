"""Verifies StoreKit 2 signed transactions and App Store Server Notifications V2."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from typing import Any

from cryptography import x509

from crumbwise.services.billing.app_store_signature import decode_signed_payload, parse_timestamp
from crumbwise.services.billing.receipts import (
    InvalidReceiptError,
    SubscriptionState,
    parse_account_id,
)

PRODUCTION_ENVIRONMENT = "Production"
SANDBOX_ENVIRONMENT = "Sandbox"


@dataclass(frozen=True)
class AppStoreVerifier:
    root_certificates: Sequence[x509.Certificate]
    bundle_id: str
    app_apple_id: int
    environments: Collection[str]
    product_ids: Collection[str]

    def verify_receipt(self, receipt: str) -> SubscriptionState:
        transaction = self._decode_transaction(receipt)
        if not self._is_supporter_transaction(transaction):
            raise InvalidReceiptError
        return _build_state(transaction, renewal_info={})

    def acknowledge_purchase(self, state: SubscriptionState) -> None:
        """The app finishes a StoreKit transaction; the server has nothing to acknowledge."""

    def verify_notification(self, signed_payload: str) -> SubscriptionState | None:
        """Return the state in a notification, or None if it concerns no Supporter subscription."""
        data = decode_signed_payload(signed_payload, self.root_certificates).get("data")
        if data is None:
            return None
        self._check_app(data)
        # Sandbox notifications carry no `appAppleId`.
        is_production = data["environment"] == PRODUCTION_ENVIRONMENT
        if is_production and data.get("appAppleId") != self.app_apple_id:
            raise InvalidReceiptError
        if "signedTransactionInfo" not in data:
            return None

        transaction = self._decode_transaction(data["signedTransactionInfo"])
        if not self._is_supporter_transaction(transaction):
            return None
        renewal_info = {}
        if "signedRenewalInfo" in data:
            renewal_info = decode_signed_payload(data["signedRenewalInfo"], self.root_certificates)
        return _build_state(transaction, renewal_info)

    def _decode_transaction(self, signed_transaction: str) -> dict[str, Any]:
        transaction = decode_signed_payload(signed_transaction, self.root_certificates)
        self._check_app(transaction)
        return transaction

    def _check_app(self, payload: dict[str, Any]) -> None:
        if payload.get("bundleId") != self.bundle_id:
            raise InvalidReceiptError
        if payload.get("environment") not in self.environments:
            raise InvalidReceiptError

    def _is_supporter_transaction(self, transaction: dict[str, Any]) -> bool:
        return transaction.get("productId") in self.product_ids and "expiresDate" in transaction


def _build_state(transaction: dict[str, Any], renewal_info: dict[str, Any]) -> SubscriptionState:
    expires_date = transaction["expiresDate"]
    grace_expires_date = renewal_info.get("gracePeriodExpiresDate")
    if "revocationDate" in transaction:
        expires_date = grace_expires_date = min(expires_date, transaction["revocationDate"])
    return SubscriptionState(
        store_key=transaction["originalTransactionId"],
        account_id=parse_account_id(transaction.get("appAccountToken")),
        purchased_at=parse_timestamp(transaction["purchaseDate"]),
        issued_at=parse_timestamp(transaction["signedDate"]),
        expires_at=parse_timestamp(expires_date),
        grace_expires_at=parse_timestamp(grace_expires_date) if grace_expires_date else None,
    )
