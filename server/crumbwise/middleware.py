"""What applies to every request: client address, request id, compression, headers and log."""

import logging
import time
import uuid

from flask import Flask, Request, Response, g, request
from flask.sessions import SessionInterface
from werkzeug.middleware.proxy_fix import ProxyFix

from crumbwise.compression import compress_response

access_logger = logging.getLogger("crumbwise.access")

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; img-src 'self'; font-src 'self'; "
        "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "Strict-Transport-Security": "max-age=31536000",
    "X-Content-Type-Options": "nosniff",
}


class NoSessionInterface(SessionInterface):
    """The server sets no cookie, so Flask need not build a cookie signer for each request."""

    def open_session(self, app: Flask, request: Request) -> None:
        return None


def register_middleware(app: Flask) -> None:
    app.session_interface = NoSessionInterface()
    proxy_count = app.config["TRUSTED_PROXY_COUNT"]
    if proxy_count:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count)  # type: ignore[method-assign]
    app.before_request(start_request)
    app.after_request(add_response_headers)
    app.after_request(log_request)
    app.after_request(compress_response)


def start_request() -> None:
    g.request_id = uuid.uuid4().hex
    g.request_start_time = time.perf_counter()


def add_response_headers(response: Response) -> Response:
    response.headers.extend(SECURITY_HEADERS)
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Request-Id"] = g.request_id
    return response


def log_request(response: Response) -> Response:
    # The route pattern replaces the URL, whose query or tile path reveals the diner's position.
    fields = {
        "method": request.method,
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "durationMs": round((time.perf_counter() - g.request_start_time) * 1000, 1),
    }
    access_logger.info("Request handled", extra={"fields": fields})
    return response
