"""The two ages, in calendar months, at which a report loses weight."""

from collections.abc import Collection
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

RECENT_PERIOD = relativedelta(months=6)
COUNTED_PERIOD = relativedelta(months=24)


def get_recent_cutoff(today: date) -> date:
    """Return the earliest visit date that has double weight."""
    return today - RECENT_PERIOD


def get_counted_cutoff(today: date) -> date:
    """Return the earliest visit date that counts."""
    return today - COUNTED_PERIOD


def find_next_expiry(visit_dates: Collection[date], today: date) -> date | None:
    """Return the first day after `today` on which one of `visit_dates` passes a cutoff."""
    expiry_dates = []
    for period in (RECENT_PERIOD, COUNTED_PERIOD):
        cutoff = today - period
        oldest_date = min((day for day in visit_dates if day >= cutoff), default=None)
        if oldest_date:
            expiry_dates.append(_find_first_day_outside(oldest_date, period))
    return min(expiry_dates, default=None)


def _find_first_day_outside(visit_date: date, period: relativedelta) -> date:
    # Months differ in length: 28 February is six months before each of 28 to 31 August.
    day = visit_date + period
    while day - period <= visit_date:
        day += timedelta(days=1)
    return day
