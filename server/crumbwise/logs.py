"""Structured logging for production processes: one JSON object a line."""

import logging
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
            "message": record.getMessage(),
            **getattr(record, "fields", {}),
        }
        if has_request_context():
            entry["requestId"] = g.get("request_id")
        if record.exc_info and record.exc_info[1]:
            entry["exception"] = _describe_exception(record.exc_info[1])
        return orjson.dumps(entry).decode()


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)


def _describe_exception(exception: BaseException) -> dict[str, Any]:
    """Return the type and stack without the message, in which drivers quote users' values."""
    frames = traceback.extract_tb(exception.__traceback__)
    return {
        "type": type(exception).__qualname__,
        "cause": type(exception.__cause__).__qualname__ if exception.__cause__ else None,
        "stack": [f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in frames],
    }
