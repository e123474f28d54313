"""The errors that the API returns. A feature declares its own by subclassing `ApiError`."""

from typing import Any, ClassVar


class ApiError(Exception):
    """A refusal. `message` is text for a diner; `details` are added to the JSON body."""

    status: ClassVar[int]
    code: ClassVar[str]
    message: ClassVar[str]

    def __init__(self, **details: Any) -> None:
        super().__init__(self.code)
        self.details = details


class BadRequestError(ApiError):
    status = 400
    code = "bad_request"
    message = "We couldn’t read that request."


class UnauthorizedError(ApiError):
    status = 401
    code = "unauthorized"
    message = "Please sign in to continue."


class ForbiddenError(ApiError):
    status = 403
    code = "forbidden"
    message = "You don’t have permission to do that."


class AccountSuspendedError(ApiError):
    status = 403
    code = "account_suspended"
    message = "Your account is suspended, so you can’t contribute at the moment."


class NotFoundError(ApiError):
    status = 404
    code = "not_found"
    message = "We couldn’t find that."


class MethodNotAllowedError(ApiError):
    status = 405
    code = "method_not_allowed"
    message = "That action isn’t available here."


class RequestTooLargeError(ApiError):
    status = 413
    code = "request_too_large"
    message = "That’s too much to send at once."


class ValidationFailedError(ApiError):
    """Raise with `fields={"visitDate": ["..."]}`, keyed by the request's field names."""

    status = 422
    code = "validation_failed"
    message = "Some details need another look."


class RateLimitedError(ApiError):
    status = 429
    code = "rate_limited"
    message = "Too many attempts. Please wait a little and try again."


class InternalError(ApiError):
    status = 500
    code = "internal_error"
    message = "Something went wrong on our side. Please try again."


class ServiceUnavailableError(ApiError):
    status = 503
    code = "service_unavailable"
    message = "Crumbwise is unavailable at the moment. Please try again shortly."


def list_error_codes(error_class: type[ApiError] = ApiError) -> set[str]:
    """Return the code of every imported subclass of `error_class`."""
    return {
        code
        for subclass in error_class.__subclasses__()
        for code in (subclass.code, *list_error_codes(subclass))
    }
