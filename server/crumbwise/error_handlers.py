"""Turns every exception into the API's one error format."""

import logging
from collections.abc import Iterator
from typing import Any

from flask import Flask, Response, jsonify
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from crumbwise import errors

logger = logging.getLogger(__name__)

ERROR_CLASS_BY_STATUS: dict[int | None, type[errors.ApiError]] = {
    error_class.status: error_class
    for error_class in (
        errors.NotFoundError,
        errors.MethodNotAllowedError,
        errors.RequestTooLargeError,
        errors.RateLimitedError,
        errors.InternalError,
    )
}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(errors.ApiError, build_error_response)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(OperationalError, handle_database_outage)
    app.register_error_handler(PoolTimeoutError, handle_database_outage)


def build_error_response(error: errors.ApiError) -> Response:
    response = jsonify({"code": error.code, "message": error.message, **error.details})
    response.status_code = error.status
    return response


def handle_http_exception(exception: HTTPException) -> Response:
    if exception.code == errors.ValidationFailedError.status:
        return build_error_response(_build_validation_error(exception))
    error_class = ERROR_CLASS_BY_STATUS.get(exception.code, errors.BadRequestError)
    response = build_error_response(error_class())
    response.headers.extend(header for header in exception.get_headers() if header[0] == "Allow")
    return response


def handle_database_outage(exception: Exception) -> Response:
    logger.error("Database unavailable", exc_info=exception)
    return build_error_response(errors.ServiceUnavailableError())


def _build_validation_error(exception: Any) -> errors.ValidationFailedError:
    """Convert the exception that webargs raises, whose messages are grouped by location."""
    fields = {
        # An unknown field's name is the client's text, and can hold a lone surrogate.
        name.encode(errors="replace").decode(): list(_flatten_messages(messages))
        for messages_by_field in exception.data["messages"].values()
        for name, messages in messages_by_field.items()
    }
    return errors.ValidationFailedError(fields=fields)


def _flatten_messages(messages: Any) -> Iterator[str]:
    if isinstance(messages, str):
        yield messages
        return
    for nested_messages in messages.values() if isinstance(messages, dict) else messages:
        yield from _flatten_messages(nested_messages)
