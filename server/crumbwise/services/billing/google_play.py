"""Verifies Google Play purchase tokens."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from crumbwise.clock import get_now
from crumbwise.services.billing.google_play_client import GooglePlayClient
from crumbwise.services.billing.receipts import (
    InvalidReceiptError,
    SubscriptionState,
    parse_account_id,
)

# A cancelled subscription runs to the end of the period that was paid for.
ENTITLED_STATES = (
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
)
FINAL_STATES = ("SUBSCRIPTION_STATE_EXPIRED", "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED")


@dataclass(frozen=True)
class GooglePlayVerifier:
    client: GooglePlayClient
    product_ids: Collection[str]

    def verify_receipt(self, receipt: str) -> SubscriptionState:
        requested_at = get_now()
        purchase = self.client.fetch_subscription(receipt)
        line_items = [
            item for item in purchase.get("lineItems", []) if item["productId"] in self.product_ids
        ]
        if not line_items:
            raise InvalidReceiptError

        line_item = max(line_items, key=lambda item: _get_expiry_time(item, requested_at))
        expiry_time = _get_expiry_time(line_item, requested_at)
        is_entitled = purchase["subscriptionState"] in ENTITLED_STATES
        needs_acknowledgement = (
            is_entitled and purchase["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_PENDING"
        )
        return SubscriptionState(
            store_key=receipt,
            account_id=parse_account_id(_get_account_token(purchase)),
            # The API answers with the current state, so the latest request is the authority.
            purchased_at=requested_at,
            issued_at=requested_at,
            expires_at=expiry_time if is_entitled else min(expiry_time, requested_at),
            # An upgrade whose payment is pending has not replaced its predecessor yet.
            replaced_store_key=purchase.get("linkedPurchaseToken") if is_entitled else None,
            unacknowledged_product_id=line_item["productId"] if needs_acknowledgement else None,
            needs_polling=purchase["subscriptionState"] not in FINAL_STATES,
        )

    def acknowledge_purchase(self, state: SubscriptionState) -> None:
        if state.unacknowledged_product_id:
            self.client.acknowledge_subscription(state.unacknowledged_product_id, state.store_key)


def _get_expiry_time(line_item: dict[str, Any], default: datetime) -> datetime:
    """Return the item's `expiryTime`, or `default` for an item that has not been paid for."""
    return datetime.fromisoformat(line_item["expiryTime"]) if "expiryTime" in line_item else default


def _get_account_token(purchase: dict[str, Any]) -> str | None:
    # A resubscription made in the Play Store names only the expired subscription's account.
    identifiers = purchase.get("externalAccountIdentifiers") or purchase.get(
        "outOfAppPurchaseContext", {}
    ).get("expiredExternalAccountIdentifiers", {})
    return identifiers.get("obfuscatedExternalAccountId")
