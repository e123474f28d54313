"""Tells when a venue is open, in its own time zone.

Most expressions repeat every week. `compile_weekly_hours` evaluates those once, when the venue is
saved, so that a search neither parses them nor loads a venue only to learn that it is closed.
"""

import re
from bisect import bisect_left, bisect_right
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from functools import cache, lru_cache
from typing import Any, NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Integer, Row, SmallInteger, cast, extract, func

from crumbwise.models.enums import OpenState
from crumbwise.models.venue import Venue
from crumbwise.services.schedules import (
    Interval,
    Schedule,
    SolarPosition,
    has_holiday_calendar,
    parse_schedule,
)
from crumbwise.services.venue_rows import VenueRow

ONE_MINUTE = timedelta(minutes=1)
ONE_DAY = timedelta(days=1)
ONE_WEEK = timedelta(weeks=1)
MINUTES_PER_WEEK = ONE_WEEK // ONE_MINUTE
REFERENCE_MONDAY = datetime.combine(date(2024, 1, 8), time.min)

WEEKLY_PATTERN = re.compile(
    r"(?:Mo|Tu|We|Th|Fr|Sa|Su|\d\d?:\d\d|24/7|off|closed|open|[\s,;–-])+", re.IGNORECASE
)
HOLIDAY_PATTERN = re.compile(r"PH|SH")
SOLAR_EVENT_PATTERN = re.compile(r"sunrise|sunset|dawn|dusk", re.IGNORECASE)


# ZoneInfo itself keeps only eight zones, and reads any other from disk again.
load_zone = cache(ZoneInfo)

# A venue, or a row with its hours, time zone, country and position.
VenueHours = Venue | VenueRow | Row[Any]


class OpenStatus(NamedTuple):
    state: OpenState
    next_change_at: datetime | None


@dataclass(frozen=True)
class DayHours:
    date: date
    intervals: list[Interval]


UNKNOWN_STATUS = OpenStatus(OpenState.UNKNOWN, None)
CLOSED_STATUS = OpenStatus(OpenState.CLOSED, None)


def get_open_status(venue: VenueHours, now: datetime) -> OpenStatus:
    """Return the state at `now`, and the time of its next change with the venue's UTC offset."""
    if (weekly_hours := venue.weekly_hours) is not None:
        return _get_weekly_status(weekly_hours, venue.time_zone, now)
    schedule = _load_schedule(venue)
    if schedule is None:
        return UNKNOWN_STATUS
    zone = load_zone(venue.time_zone)
    interval = next(schedule.iterate_intervals(now.astimezone(zone).replace(tzinfo=None)))
    return OpenStatus(interval.state, interval.end and interval.end.replace(tzinfo=zone))


def list_week_hours(venue: VenueHours, now: datetime) -> list[DayHours] | None:
    """Return the open intervals of seven days from the venue's today, or None if any is unknown.

    An interval that passes midnight belongs to the day on which it starts.
    """
    schedule = _load_schedule(venue)
    if schedule is None:
        return None
    today = now.astimezone(load_zone(venue.time_zone)).date()
    midnight = datetime.combine(today, time.min)
    intervals = _list_open_intervals(schedule, midnight - ONE_DAY, midnight + ONE_WEEK + ONE_DAY)
    if intervals is None:
        return None
    parts = [part for start, end in intervals for part in _split_into_days(start, end)]
    dates = [today + offset * ONE_DAY for offset in range(7)]
    return [DayHours(day, [part for part in parts if part.start.date() == day]) for day in dates]


def compile_weekly_hours(expression: str | None) -> list[int] | None:
    """Return the minutes since Monday 00:00 at which the venue alternately opens and closes.

    The list ends with the first change of the following week. The result is None unless
    `expression` is the same every week and its state is always known.
    """
    if expression is None or not WEEKLY_PATTERN.fullmatch(expression):
        return None
    schedule = parse_schedule(expression)
    if schedule is None:
        return None
    period_end = REFERENCE_MONDAY + 2 * ONE_WEEK
    intervals = _list_open_intervals(schedule, REFERENCE_MONDAY, period_end)
    if intervals is None:
        return None
    minutes = [
        (change - REFERENCE_MONDAY) // ONE_MINUTE
        for interval in intervals
        for change in interval
        if change < period_end
    ]
    return minutes[: bisect_left(minutes, MINUTES_PER_WEEK) + 1]


def build_weekly_open_condition(now: ColumnElement[datetime]) -> ColumnElement[bool]:
    """Return whether `weekly_hours` is open at `now`, which is NULL for a venue without them."""
    local_now = func.timezone(Venue.time_zone, now)
    since_monday = local_now - func.date_trunc("week", local_now)
    minute_of_week = cast(func.floor(extract("epoch", since_monday) / 60), SmallInteger)
    # For an array of thresholds, `width_bucket` is `bisect_right`.
    return func.width_bucket(minute_of_week, Venue.weekly_hours, type_=Integer) % 2 == 1


def _get_weekly_status(weekly_hours: list[int], time_zone: str, now: datetime) -> OpenStatus:
    week_start, minute_of_week = _locate_in_week(time_zone, now)
    index = bisect_right(weekly_hours, minute_of_week)
    state = OpenState.OPEN if index % 2 else OpenState.CLOSED
    if index == len(weekly_hours):
        return OpenStatus(state, None)
    return OpenStatus(state, week_start + weekly_hours[index] * ONE_MINUTE)


@lru_cache(maxsize=16)
def _locate_in_week(time_zone: str, now: datetime) -> tuple[datetime, int]:
    """Return the local Monday 00:00 and the wall-clock minutes since. A page's rows share both."""
    local_now = now.astimezone(load_zone(time_zone))
    monday = local_now.date() - local_now.weekday() * ONE_DAY
    week_start = datetime.combine(monday, time.min, local_now.tzinfo)
    return week_start, (local_now - week_start) // ONE_MINUTE


def _load_schedule(venue: VenueHours) -> Schedule | None:
    expression = venue.opening_hours
    if expression is None:
        return None
    # `parse_schedule` caches by its arguments, so it gets only those that can change the result.
    needs_country = HOLIDAY_PATTERN.search(expression) and has_holiday_calendar(venue.country_code)
    needs_position = SOLAR_EVENT_PATTERN.search(expression)
    return parse_schedule(
        expression,
        venue.country_code if needs_country else None,
        SolarPosition(venue.lat, venue.lng, venue.time_zone) if needs_position else None,
    )


def _list_open_intervals(
    schedule: Schedule, start: datetime, end: datetime
) -> list[tuple[datetime, datetime]] | None:
    """Return None if the state is unknown at any time from `start` to `end`."""
    intervals = list(schedule.iterate_intervals(start, end))
    if any(interval.state is OpenState.UNKNOWN for interval in intervals):
        return None
    return [
        (interval.start, interval.end or end)
        for interval in intervals
        if interval.state is OpenState.OPEN
    ]


def _split_into_days(start: datetime, end: datetime) -> Iterator[Interval]:
    """Split a period of 24 hours or more at each midnight, and yield a shorter one whole."""
    if end - start >= ONE_DAY:
        while (midnight := datetime.combine(start.date() + ONE_DAY, time.min)) < end:
            yield Interval(start, midnight, OpenState.OPEN)
            start = midnight
    yield Interval(start, end, OpenState.OPEN)
