"""Decorators that declare who may call a view. Each goes directly below the route decorator."""

import uuid
from collections.abc import Callable
from functools import wraps
from typing import Any

from flask import Response
from flask_jwt_extended import get_current_user, verify_jwt_in_request
from flask_smorest import Blueprint

from crumbwise.error_handlers import build_error_response
from crumbwise.errors import AccountSuspendedError, ForbiddenError, UnauthorizedError
from crumbwise.extensions import jwt
from crumbwise.models.user import User
from crumbwise.services.sessions import find_session_user

View = Callable[..., Any]

SECURITY_SCHEME_NAME = "bearerAuth"


def allow_guest(view: View) -> View:
    """Admit anyone. `get_current_user()` returns None for a guest."""
    return _guard_view(view, is_optional=True)


def require_sign_in(view: View) -> View:
    return _guard_view(view)


def require_contributor(view: View) -> View:
    """Admit a signed-in user who is not suspended."""
    return _guard_view(view, _reject_suspended_user)


def require_moderator(view: View) -> View:
    return _guard_view(view, _reject_diner, _reject_suspended_user)


def get_user_limit_key() -> str:
    """Return the key of a per-user rate limit, which goes below the guard."""
    return str(get_current_user().id)


def _guard_view(view: View, *checks: Callable[[User], None], is_optional: bool = False) -> View:
    @wraps(view)
    def run_guarded_view(*args: Any, **kwargs: Any) -> Any:
        verify_jwt_in_request(optional=is_optional)
        for check in checks:
            check(get_current_user())
        return view(*args, **kwargs)

    security: list[dict[str, list[str]]] = [{SECURITY_SCHEME_NAME: []}]
    return Blueprint.doc(security=[*security, {}] if is_optional else security)(run_guarded_view)


def _reject_suspended_user(user: User) -> None:
    if user.suspended_at:
        raise AccountSuspendedError


def _reject_diner(user: User) -> None:
    if not user.is_moderator:
        raise ForbiddenError


@jwt.user_lookup_loader
def _load_user(_header: dict[str, Any], claims: dict[str, Any]) -> User | None:
    return find_session_user(uuid.UUID(claims["sub"]))


@jwt.expired_token_loader
@jwt.invalid_token_loader
@jwt.unauthorized_loader
@jwt.user_lookup_error_loader
def _refuse_token(*_details: Any) -> Response:
    return build_error_response(UnauthorizedError())
