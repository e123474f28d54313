"""The application factory."""

import os
from collections.abc import Mapping
from typing import Any

from flask import Flask

from crumbwise.commands import register_commands
from crumbwise.config import load_config
from crumbwise.error_handlers import register_error_handlers
from crumbwise.extensions import init_extensions
from crumbwise.json_provider import OrjsonProvider
from crumbwise.middleware import register_middleware
from crumbwise.routes import register_routes
from crumbwise.services.billing.subscriptions import Verifiers
from crumbwise.services.billing.verifiers import create_receipt_verifiers
from crumbwise.task_queue import init_task_queue


def create_app(
    config: Mapping[str, Any] | None = None,
    *,
    receipt_verifiers: Verifiers | None = None,
) -> Flask:
    """Build the application. `config` and `receipt_verifiers` default to the environment's."""
    app = Flask("crumbwise")
    app.config.update(load_config(os.environ) if config is None else config)
    app.json = OrjsonProvider(app)
    app.extensions["receipt_verifiers"] = (
        create_receipt_verifiers(os.environ) if receipt_verifiers is None else receipt_verifiers
    )

    # The middleware comes first, so that a rate-limited request has a request id too.
    register_middleware(app)
    init_extensions(app)
    init_task_queue(app)
    register_routes(app)
    register_error_handlers(app)
    register_commands(app)
    return app
