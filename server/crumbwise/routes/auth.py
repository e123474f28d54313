import uuid
from typing import Any

from flask_jwt_extended import get_jwt_identity

from crumbwise.extensions import limiter
from crumbwise.routes.blueprint import ApiBlueprint
from crumbwise.routes.guards import require_sign_in
from crumbwise.schemas.auth import CodeRequestSchema, CodeVerificationSchema, SessionSchema
from crumbwise.services.sessions import end_session
from crumbwise.services.sign_in import SignInResult, sign_in
from crumbwise.services.sign_in_codes import compute_hmac, issue_code
from crumbwise.tasks import enqueue_code_mail

blueprint = ApiBlueprint("auth", __name__, description="Sign-in by emailed code")


@blueprint.post("/auth/request-code")
@limiter.limit("10/minute;60/hour")
@blueprint.arguments(CodeRequestSchema, as_kwargs=True)
@blueprint.response(204)
def request_code(email: str, language: str) -> None:
    """Email a sign-in code. The response is the same whether or not the account exists."""
    with limiter.limit("5/hour;15/day", key_func=lambda: compute_hmac(email), scope="address"):
        enqueue_code_mail(email, issue_code(email), language)


@blueprint.post("/auth/verify")
@limiter.limit("30/minute;200/hour")
@blueprint.arguments(CodeVerificationSchema)
@blueprint.response(200, SessionSchema)
def verify_code(verification: dict[str, Any]) -> SignInResult:
    """Exchange a code for a session token."""
    return sign_in(**verification)


@blueprint.post("/auth/logout")
@require_sign_in
@blueprint.response(204)
def log_out() -> None:
    """End the caller's session."""
    end_session(uuid.UUID(get_jwt_identity()))
