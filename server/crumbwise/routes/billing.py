from flask import current_app
from flask_jwt_extended import get_current_user

from crumbwise.extensions import limiter
from crumbwise.models.subscription import Store
from crumbwise.models.user import User
from crumbwise.routes.blueprint import ApiBlueprint
from crumbwise.routes.guards import get_user_limit_key, require_sign_in
from crumbwise.schemas.billing import AppStoreNotificationSchema, ReceiptSchema
from crumbwise.schemas.users import UserSchema
from crumbwise.services.billing.subscriptions import apply_app_store_notification, redeem_receipt

blueprint = ApiBlueprint("billing", __name__, description="Supporter subscriptions")


@blueprint.post("/billing/verify")
@require_sign_in
@limiter.limit("10/minute;100/day", key_func=get_user_limit_key)
@blueprint.arguments(ReceiptSchema, as_kwargs=True)
@blueprint.response(200, UserSchema)
def verify_receipt(store: Store, receipt: str) -> User:
    """Verify a store receipt and record the Supporter period that it grants."""
    verifiers = current_app.extensions["receipt_verifiers"]
    return redeem_receipt(verifiers, get_current_user(), store, receipt)


@blueprint.post("/billing/app-store-notifications")
@blueprint.arguments(AppStoreNotificationSchema, as_kwargs=True)
@blueprint.response(204)
def receive_app_store_notification(signed_payload: str) -> None:
    """Receive an App Store Server Notification V2. Its signature authenticates it."""
    apply_app_store_notification(current_app.extensions["receipt_verifiers"], signed_payload)
