"""The production web process: `gunicorn crumbwise.wsgi:app`."""

import os

from crumbwise import create_app
from crumbwise.config import REQUEST_STATEMENT_TIMEOUT_MS, load_service_config
from crumbwise.logs import configure_logging

configure_logging()
config = load_service_config(os.environ, REQUEST_STATEMENT_TIMEOUT_MS)
app = create_app({**config, "SOCKETIO": {"async_mode": "gevent"}})
