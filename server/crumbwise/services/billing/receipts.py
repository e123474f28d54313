"""What every store's verifier accepts, returns and raises."""

import uuid
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from crumbwise.errors import ApiError


class InvalidReceiptError(ApiError):
    status = 400
    code = "invalid_receipt"
    message = "The store couldn’t confirm this purchase."


class BillingUnavailableError(ApiError):
    status = 503
    code = "billing_unavailable"
    message = "We can’t check purchases at the moment. Please try again later."


@dataclass(frozen=True)
class SubscriptionState:
    """A store's authenticated statement about one subscription."""

    # The App Store's `originalTransactionId`, or Google Play's purchase token.
    store_key: str
    # The user id that the app passed to the store with the purchase.
    account_id: uuid.UUID | None
    # Statements are ordered by `purchased_at`, then by `issued_at`.
    purchased_at: datetime
    issued_at: datetime
    # The end of the paid period, or the time of its revocation.
    expires_at: datetime
    # None if the statement says nothing about a billing grace period.
    grace_expires_at: datetime | None = None
    replaced_store_key: str | None = None
    # The product id to acknowledge, if the store still waits for that.
    unacknowledged_product_id: str | None = None
    needs_polling: bool = False


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> SubscriptionState:
        """Return the state, or raise `InvalidReceiptError` or `BillingUnavailableError`."""

    def acknowledge_purchase(self, state: SubscriptionState) -> None:
        """Tell the store that the purchase was granted, if the store requires it."""


def parse_account_id(account_token: str | None) -> uuid.UUID | None:
    """Return the user id in `account_token`, or None if it is absent or not a UUID."""
    try:
        return uuid.UUID(account_token or "")
    except ValueError:
        return None
