"""Structured logging for production processes: one JSON object a line."""

import logging
import logging.config
import traceback
from datetime import UTC, datetime
from typing import Any

import orjson
from flask import g, has_request_context


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC),
            "level": record.levelname,
            "logger": record.name,
            # With an exception, gunicorn and Celery pass URLs and users' values as arguments.
            "message": str(record.msg) if record.exc_info else record.getMessage(),
            **getattr(record, "fields", {}),
        }
        if has_request_context():
            entry["requestId"] = g.get("request_id")
        if record.exc_info and record.exc_info[1]:
            entry["exception"] = _describe_exception(record.exc_info[1])
        return orjson.dumps(entry).decode()


LOGGING_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": JsonFormatter}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    # Reroutes what gunicorn logs inside a worker. Its master process keeps its own format.
    "loggers": {"gunicorn.error": {"handlers": [], "propagate": True}},
    "root": {"level": "INFO", "handlers": ["stderr"]},
}


def configure_logging() -> None:
    logging.config.dictConfig(LOGGING_CONFIG)


def _describe_exception(exception: BaseException) -> dict[str, Any]:
    """Return the type and stack without the message, in which drivers quote users' values."""
    frames = traceback.extract_tb(exception.__traceback__)
    return {
        "type": type(exception).__qualname__,
        "cause": type(exception.__cause__).__qualname__ if exception.__cause__ else None,
        "stack": [f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in frames],
    }
