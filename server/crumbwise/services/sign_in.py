"""Exchanges an emailed code for a session."""

from dataclasses import dataclass
from datetime import datetime

from crumbwise.models.user import User
from crumbwise.services.sessions import start_session
from crumbwise.services.sign_in_codes import redeem_code
from crumbwise.services.users import get_or_create_user, record_disclaimer_acceptance


@dataclass(frozen=True)
class SignInResult:
    token: str
    user: User


def sign_in(email: str, code: str, disclaimer_accepted_at: datetime | None = None) -> SignInResult:
    """Start a session for `email`, creating the account at its first sign-in."""
    redeem_code(email, code)
    user = get_or_create_user(email)
    record_disclaimer_acceptance(user, disclaimer_accepted_at)
    return SignInResult(start_session(user), user)
