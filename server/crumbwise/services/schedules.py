"""Parses OpenStreetMap `opening_hours` expressions, and marks the library's guesses as unknown."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from functools import cache, lru_cache
from typing import NamedTuple
from zoneinfo import ZoneInfo

# The library's type stubs omit its exceptions.
from opening_hours import (  # type: ignore[attr-defined]
    OpeningHours,
    ParserError,
    State,
    UnknownCountryError,
)

from crumbwise.models.enums import OpenState

MAX_LOOKAHEAD_DAYS = 366
SCHEDULE_CACHE_SIZE = 10_000

UNSPACED_RULE_COMMA_PATTERN = re.compile(r"(?<=:\d\d),(?=[A-Z])")
COMMENT_PATTERN = re.compile(r'"[^"]*"')
TIME_PATTERN = re.compile(r"\d:\d\d|24/7|sunrise|sunset|dawn|dusk", re.IGNORECASE)
CLOSED_PATTERN = re.compile(r"off|closed", re.IGNORECASE)
TIME_RANGE_PATTERN = re.compile(r"\d:\d\d ?- ?\d\d?:\d\d\+?")
UNPADDED_CLOSING_PATTERN = re.compile(r"(\d+):(\d\d) ?- ?([1-9]):(\d\d)")
OPEN_END_PATTERN = re.compile(r"\d:\d\d ?\+")


class Interval(NamedTuple):
    """A period of one state, in naive wall-clock time. An `end` of None is unbounded."""

    start: datetime
    end: datetime | None
    state: OpenState


class SolarPosition(NamedTuple):
    lat: float
    lng: float
    time_zone: str


@dataclass(frozen=True)
class Schedule:
    hours: OpeningHours
    # The library closes "17:00+" at midnight, although the closing time is not stated.
    has_open_end: bool
    # A fallback such as `|| "by appointment"` applies whenever the other rules say closed.
    has_fallback: bool

    def iterate_intervals(self, start: datetime, end: datetime | None = None) -> Iterator[Interval]:
        for opening, closing, state, comment in self.hours.intervals(start, end):
            yield Interval(
                opening.replace(tzinfo=None),
                closing and closing.replace(tzinfo=None),
                self._convert_state(state, comment),
            )

    def _convert_state(self, state: State, comment: str) -> OpenState:
        # A comment can withdraw the times, as in "by appointment" or "summer only".
        if state == State.OPEN and not comment and not self.has_open_end:
            return OpenState.OPEN
        if state == State.CLOSED and not self.has_fallback:
            return OpenState.CLOSED
        return OpenState.UNKNOWN


@lru_cache(maxsize=SCHEDULE_CACHE_SIZE)
def parse_schedule(
    expression: str, country_code: str | None = None, position: SolarPosition | None = None
) -> Schedule | None:
    """Return None if `expression` is invalid or does not state its times unambiguously.

    `country_code`, which must pass `has_holiday_calendar`, selects the public holidays.
    `position` selects the times of sunrise and sunset.
    """
    expression = _normalize_punctuation(expression)
    rules = COMMENT_PATTERN.sub("", expression)
    if not _are_times_stated(rules) or _has_twelve_hour_range(rules):
        return None
    try:
        hours = OpeningHours(
            expression,
            country=country_code,
            coords=position and (position.lat, position.lng),
            timezone=position and ZoneInfo(position.time_zone),
            auto_country=False,
            max_interval_days=MAX_LOOKAHEAD_DAYS,
        )
    except ParserError:
        return None
    has_open_end = OPEN_END_PATTERN.search(TIME_RANGE_PATTERN.sub("", rules)) is not None
    return Schedule(hours, has_open_end, has_fallback="||" in rules)


@cache
def has_holiday_calendar(country_code: str | None) -> bool:
    try:
        OpeningHours("24/7", country=country_code)
    except UnknownCountryError:
        return False
    return country_code is not None


def _normalize_punctuation(expression: str) -> str:
    """Repair the slips of spacing and dashes that leave no doubt about the meaning."""
    expression = " ".join(expression.replace("–", "-").split()).strip("; ")
    return UNSPACED_RULE_COMMA_PATTERN.sub(", ", expression)


def _are_times_stated(rules: str) -> bool:
    """Reject "Tu-Su", which the library reads as open all day, and "Mo off", as never open."""
    if CLOSED_PATTERN.fullmatch(rules):
        return True
    return TIME_PATTERN.search(rules) is not None and all(
        TIME_PATTERN.search(rule) or CLOSED_PATTERN.search(rule) for rule in rules.split(";")
    )


def _has_twelve_hour_range(rules: str) -> bool:
    """Detect "9:00-5:00", which the library reads as open overnight, unlike "19:00-2:00"."""
    for match in UNPADDED_CLOSING_PATTERN.finditer(rules):
        opening_hour, opening_minute, closing_hour, closing_minute = map(int, match.groups())
        if opening_hour <= 12 and (closing_hour, closing_minute) <= (opening_hour, opening_minute):
            return True
    return False
