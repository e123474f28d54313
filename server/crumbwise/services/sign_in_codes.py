"""Issues and checks the one-time codes that sign a diner in."""

import hmac
import secrets
from datetime import timedelta

from flask import current_app
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from crumbwise.clock import get_now
from crumbwise.errors import ApiError
from crumbwise.extensions import db
from crumbwise.models.sign_in_code import SignInCode

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


class InvalidCodeError(ApiError):
    status = 400
    code = "invalid_code"
    message = "That code is wrong or has expired."


def issue_code(email: str) -> str:
    """Store and return a new code for `email`, which replaces any earlier one."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    values = {
        "code_hmac": compute_hmac(email, code),
        "attempt_count": 0,
        "expires_at": get_now() + CODE_LIFETIME,
    }
    db.session.execute(
        insert(SignInCode)
        .values(email_hmac=compute_hmac(email), **values)
        .on_conflict_do_update(index_elements=[SignInCode.email_hmac], set_=values)
    )
    db.session.commit()
    return code


def redeem_code(email: str, typed_code: str) -> None:
    """Delete the code in the caller's transaction, or count the attempt and raise."""
    stored_code = db.session.get(SignInCode, compute_hmac(email), with_for_update=True)
    if stored_code is None or not _is_usable(stored_code):
        raise InvalidCodeError
    # Drops spaces and dashes, and converts the digits of any script to ASCII.
    code = "".join(str(int(character)) for character in typed_code if character.isdecimal())
    if not hmac.compare_digest(stored_code.code_hmac, compute_hmac(email, code)):
        stored_code.attempt_count += 1
        db.session.commit()
        raise InvalidCodeError
    db.session.delete(stored_code)


def is_code_current(email: str, code: str) -> bool:
    stored_code = db.session.get(SignInCode, compute_hmac(email))
    return (
        stored_code is not None
        and _is_usable(stored_code)
        and stored_code.code_hmac == compute_hmac(email, code)
    )


def delete_expired_codes() -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_now()))
    db.session.commit()


def compute_hmac(*values: str) -> str:
    secret_key = current_app.config["SECRET_KEY"].encode()
    return hmac.new(secret_key, "\n".join(values).encode(), "sha256").hexdigest()


def _is_usable(stored_code: SignInCode) -> bool:
    return stored_code.expires_at > get_now() and stored_code.attempt_count < MAX_ATTEMPT_COUNT
