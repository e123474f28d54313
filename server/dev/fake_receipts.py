"""Verifies the fake Billing's receipts: `fake:active:<userId>` and `fake:expired:<userId>`."""

import hashlib
import re
from datetime import timedelta

from crumbwise.clock import get_now
from crumbwise.models.subscription import Store
from crumbwise.services.billing.receipts import (
    InvalidReceiptError,
    ReceiptVerifier,
    SubscriptionState,
    parse_account_id,
)

RECEIPT_PATTERN = re.compile(r"fake:(?P<status>active|expired):(?P<user_id>[0-9a-f-]{36})")
REMAINING_TIME_BY_STATUS = {"active": timedelta(days=30), "expired": timedelta(days=-1)}


class FakeReceiptVerifier:
    def verify_receipt(self, receipt: str) -> SubscriptionState:
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if match is None:
            raise InvalidReceiptError
        now = get_now()
        return SubscriptionState(
            # Like a real store's key, it does not reveal the user id.
            store_key=hashlib.sha256(match["user_id"].encode()).hexdigest(),
            account_id=parse_account_id(match["user_id"]),
            purchased_at=now,
            issued_at=now,
            expires_at=now + REMAINING_TIME_BY_STATUS[match["status"]],
        )

    def acknowledge_purchase(self, state: SubscriptionState) -> None:
        """The fake store needs no acknowledgement."""


def create_fake_receipt_verifiers() -> dict[Store, ReceiptVerifier]:
    return {store: FakeReceiptVerifier() for store in Store}
