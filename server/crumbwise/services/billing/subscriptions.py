"""Records what the stores say about subscriptions, and derives each user's Supporter period."""

import logging
import uuid
from collections.abc import Mapping
from datetime import datetime, timedelta

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert

from crumbwise.clock import get_now
from crumbwise.errors import ApiError
from crumbwise.extensions import db
from crumbwise.models.subscription import Store, Subscription
from crumbwise.models.user import User
from crumbwise.services.billing.app_store import AppStoreVerifier
from crumbwise.services.billing.receipts import (
    BillingUnavailableError,
    InvalidReceiptError,
    ReceiptVerifier,
    SubscriptionState,
)
from crumbwise.services.user_locks import lock_user

logger = logging.getLogger(__name__)

Verifiers = Mapping[Store, ReceiptVerifier]

POLL_INTERVAL = timedelta(days=1)
SHORT_POLL_INTERVAL = timedelta(minutes=10)
# Google Play answers for a purchase token until this long after its expiry.
PURCHASE_TOKEN_RETENTION = timedelta(days=60)


class ReceiptInUseError(ApiError):
    status = 409
    code = "receipt_in_use"
    message = "This purchase belongs to another Crumbwise account."


def redeem_receipt(verifiers: Verifiers, user: User, store: Store, receipt: str) -> User:
    verifier = verifiers.get(store)
    if verifier is None:
        raise BillingUnavailableError
    state = verifier.verify_receipt(receipt)

    subscription = _record_state(store, state)
    if subscription is None:
        raise InvalidReceiptError
    if subscription.user_id is None:
        # The buyer deleted their account, and the store still bills them.
        _assign_owner(subscription, lock_user(user.id).id)
    if subscription.user_id != user.id:
        raise ReceiptInUseError
    db.session.commit()
    _acknowledge_purchase(verifier, state)
    return user


def apply_app_store_notification(verifiers: Verifiers, signed_payload: str) -> None:
    verifier = verifiers.get(Store.APP_STORE)
    if not isinstance(verifier, AppStoreVerifier):
        raise BillingUnavailableError
    state = verifier.verify_notification(signed_payload)
    if state is not None:
        _record_state(Store.APP_STORE, state)
        db.session.commit()


def refresh_play_subscriptions(verifiers: Verifiers) -> None:
    """Ask Google Play about each subscription that is due, to follow renewals and refunds."""
    verifier = verifiers.get(Store.GOOGLE_PLAY)
    if verifier is None:
        return
    due_subscriptions = db.session.scalars(
        select(Subscription)
        .where(Subscription.store == Store.GOOGLE_PLAY, Subscription.next_poll_at <= get_now())
        .order_by(Subscription.next_poll_at)
    ).all()
    for subscription in due_subscriptions:
        try:
            _poll_subscription(verifier, subscription)
        except BillingUnavailableError:
            logger.warning("Google Play is unavailable; the due subscriptions wait for a later run")
            return


def _poll_subscription(verifier: ReceiptVerifier, subscription: Subscription) -> None:
    try:
        state = verifier.verify_receipt(subscription.store_key)
    except InvalidReceiptError:
        # A wrong package name has the same effect, so the paid period is left to run out.
        is_retained = subscription.expires_at + PURCHASE_TOKEN_RETENTION > get_now()
        subscription.next_poll_at = get_now() + POLL_INTERVAL if is_retained else None
        db.session.commit()
        return
    _record_state(subscription.store, state)
    db.session.commit()
    _acknowledge_purchase(verifier, state)


def _acknowledge_purchase(verifier: ReceiptVerifier, state: SubscriptionState) -> None:
    try:
        verifier.acknowledge_purchase(state)
    except BillingUnavailableError:
        logger.warning("A purchase was not acknowledged; the next poll repeats the attempt")


def _record_state(store: Store, state: SubscriptionState) -> Subscription | None:
    """Apply `state` and return the locked row, or None if it is new and names no account."""
    buyer = _lock_buyer_and_owner(store, state).get(state.account_id)
    if buyer is not None:
        _insert_subscription(store, state)
    subscription = db.session.get(
        Subscription, (store, state.store_key), with_for_update=True, populate_existing=True
    )
    if subscription is None or not _is_current(state, subscription):
        return subscription

    subscription.purchased_at = state.purchased_at
    subscription.issued_at = state.issued_at
    subscription.expires_at = state.expires_at
    subscription.grace_expires_at = state.grace_expires_at or subscription.grace_expires_at
    subscription.next_poll_at = _get_next_poll_time(state)
    if state.replaced_store_key:
        _retire_subscription(store, state.replaced_store_key)
    # The App Store keeps one key when a buyer subscribes again under another account.
    _assign_owner(subscription, buyer.id if buyer else subscription.user_id)
    return subscription


def _lock_buyer_and_owner(store: Store, state: SubscriptionState) -> dict[uuid.UUID | None, User]:
    """Return the existing accounts by id. Deleting one also locks it before its subscriptions."""
    owner_id = db.session.scalar(
        select(Subscription.user_id).filter_by(store=store, store_key=state.store_key)
    )
    users = db.session.scalars(
        select(User)
        .where(User.id.in_([state.account_id, owner_id]))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    return {user.id: user for user in users}


def _insert_subscription(store: Store, state: SubscriptionState) -> None:
    db.session.execute(
        insert(Subscription)
        .values(
            store=store,
            store_key=state.store_key,
            purchased_at=state.purchased_at,
            issued_at=state.issued_at,
            expires_at=state.expires_at,
        )
        .on_conflict_do_nothing()
    )


def _is_current(state: SubscriptionState, subscription: Subscription) -> bool:
    """Return False for a receipt signed before a refund, or one about an earlier period."""
    stored_order = (subscription.purchased_at, subscription.issued_at)
    return not subscription.is_replaced and (state.purchased_at, state.issued_at) >= stored_order


def _get_next_poll_time(state: SubscriptionState) -> datetime | None:
    if not state.needs_polling:
        return None
    now = get_now()
    is_renewal_expected = now - POLL_INTERVAL < state.expires_at < now + POLL_INTERVAL
    if is_renewal_expected or state.unacknowledged_product_id:
        return now + SHORT_POLL_INTERVAL
    return now + POLL_INTERVAL


def _retire_subscription(store: Store, store_key: str) -> None:
    owner_id = db.session.scalar(
        update(Subscription)
        .where(Subscription.store == store, Subscription.store_key == store_key)
        .values(is_replaced=True, next_poll_at=None)
        .returning(Subscription.user_id)
    )
    if owner_id is not None:
        _update_supporter_period(owner_id)


def _assign_owner(subscription: Subscription, owner_id: uuid.UUID | None) -> None:
    affected_ids = {user_id for user_id in (subscription.user_id, owner_id) if user_id is not None}
    subscription.user_id = owner_id
    for user_id in sorted(affected_ids):
        _update_supporter_period(user_id)


def _update_supporter_period(user_id: uuid.UUID) -> None:
    user = lock_user(user_id)
    user.supporter_until = db.session.scalar(
        select(
            func.max(func.greatest(Subscription.expires_at, Subscription.grace_expires_at))
        ).where(Subscription.user_id == user_id, ~Subscription.is_replaced)
    )
