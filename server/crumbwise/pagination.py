"""Keyset pagination: a cursor is the sort key of a page's last row."""

import base64
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any, Generic, TypeVar

import orjson

from crumbwise.errors import ValidationFailedError

Item = TypeVar("Item")


@dataclass(frozen=True)
class Page(Generic[Item]):
    items: Sequence[Item]
    next_cursor: str | None


def build_page(
    rows: Sequence[Item], limit: int, get_sort_key: Callable[[Item], Sequence[object]]
) -> Page[Item]:
    """Build a page from `rows`, which the caller selected with a limit of `limit` + 1."""
    if len(rows) <= limit:
        return Page(rows, None)
    return Page(rows[:limit], encode_cursor(get_sort_key(rows[limit - 1])))


def encode_cursor(sort_key: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(orjson.dumps([str(value) for value in sort_key])).decode()


def decode_cursor(cursor: str, *parsers: Callable[[str], Any]) -> tuple[Any, ...]:
    """Return the sort key in `cursor`, converting each value with its parser, such as `UUID`."""
    try:
        values = orjson.loads(base64.urlsafe_b64decode(cursor))
        return tuple(parse(str(value)) for parse, value in zip(parsers, values, strict=True))
    except (TypeError, ValueError) as error:
        raise ValidationFailedError(fields={"cursor": ["Not a valid cursor."]}) from error


def parse_utc_time(text: str) -> datetime:
    """Parse a cursor's time, replacing its offset: PostgreSQL rejects a forged large one."""
    return datetime.fromisoformat(text).replace(tzinfo=UTC)
