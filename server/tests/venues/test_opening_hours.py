from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from crumbwise.models.venue import Venue
from crumbwise.services.opening_hours import compile_weekly_hours, get_open_status, list_week_hours
from tests.venue_factories import HELSINKI

WEEKDAYS = ["Mo", "Tu", "We", "Th", "Fr", "Sa", "Su"]
MONDAY = datetime(2027, 1, 11, tzinfo=ZoneInfo("Europe/Helsinki"))


def build_hours(expression, **values):
    defaults = {"time_zone": "Europe/Helsinki", "country_code": "FI", **HELSINKI}
    weekly_hours = compile_weekly_hours(expression)
    return Venue(opening_hours=expression, **{"weekly_hours": weekly_hours, **defaults, **values})


def parse_time(text):
    """Return a Helsinki time such as "Tu 01:00", in the week of `MONDAY`, in UTC."""
    offset = timedelta(days=WEEKDAYS.index(text[:2]), hours=int(text[3:5]), minutes=int(text[6:]))
    return (MONDAY + offset).astimezone(UTC)


def format_week(expression, now):
    return [
        [f"{interval.start:%H:%M}-{interval.end:%H:%M}" for interval in day.intervals]
        for day in list_week_hours(build_hours(expression), now)
    ]


@pytest.mark.parametrize(
    ("expression", "time", "expected_state"),
    [
        ("Mo 19:00-02:00", "Tu 01:00", "open"),
        ("Mo 19:00-02:00", "Tu 02:00", "closed"),
        ("Su 19:00-02:00", "Mo 01:00", "open"),
        ("Mo-Th 07:00-01:00, Fr 07:00-02:00", "Fr 12:00", "open"),
        ("11:00-14:00,17:00-22:00; We off", "We 12:00", "closed"),
        ("11:00-14:00,17:00-22:00; We off", "Th 11:00", "open"),
        ("19:00-2:00", "Tu 01:00", "open"),
        ("09:00-05:00", "Tu 03:00", "open"),
        ("10:00-0:30", "Tu 00:15", "open"),
        ("9:00-9:30", "Mo 09:15", "open"),
        ("24/7", "Su 23:59", "open"),
        ("off", "Mo 12:00", "closed"),
        ("mo-fr  9:00–17:00; ", "Mo 12:00", "open"),
        ("Tu-Fr 12:00-21:00,Sa 15:00-24:00", "Sa 16:00", "open"),
        ("Apr-Sep 10:00-18:00", "Mo 12:00", "closed"),
        ("12:00-22:00+", "Mo 13:00", "open"),
        ("17:00+", "Mo 12:00", "closed"),
        ("sunrise-sunset", "Mo 12:00", "open"),
        ("sunrise-sunset", "Mo 17:00", "closed"),
    ],
)
def test_state(expression, time, expected_state):
    assert get_open_status(build_hours(expression), parse_time(time)).state == expected_state


@pytest.mark.parametrize(
    "expression",
    [
        None,
        "ask at the bar",
        ";",
        '"summer only"',
        '10:00-20:00 "by appointment"',
        'Su 10:00-12:00 || "call ahead"',
        "Mo-Su",
        "Tu off",
        "Tu-Su 10:00-20:00; Mo",
        "10:00+",
        "10:00-20:00 unknown",
        "Mo-Fr 9:00-5:00",
        "9:00 – 9:00",
        "11:30-2:30,6:00-10:00",
    ],
)
def test_state_is_unknown_rather_than_guessed(expression):
    venue = build_hours(expression)

    assert get_open_status(venue, parse_time("Mo 12:00")).state == "unknown"
    assert list_week_hours(venue, parse_time("Mo 12:00")) is None


def test_hours_are_local_to_the_venue():
    venue = build_hours("09:00-18:00", time_zone="America/New_York")

    status = get_open_status(venue, datetime(2026, 8, 17, 19, tzinfo=UTC))

    assert status.state == "open"
    assert status.next_change_at.isoformat() == "2026-08-17T18:00:00-04:00"


def test_next_change_has_the_offset_after_a_clock_change():
    status = get_open_status(build_hours("09:00-18:00"), datetime(2027, 3, 27, 20, tzinfo=UTC))

    assert status.next_change_at.isoformat() == "2027-03-28T09:00:00+03:00"


@pytest.mark.parametrize(
    ("country_code", "expected_state"), [("FI", "closed"), ("XK", "open"), (None, "open")]
)
def test_public_holidays_follow_the_country(country_code, expected_state):
    venue = build_hours("10:00-20:00; PH off", country_code=country_code)

    assert get_open_status(venue, datetime(2027, 12, 6, 12, tzinfo=UTC)).state == expected_state


@pytest.mark.parametrize(
    "expression",
    [
        "24/7",
        "off",
        "Mo 00:00-01:00",
        "Su 19:00-02:00",
        "Fr-Mo 00:00-24:00",
        "Mo-Fr 11:00-14:30,17:00-22:00; Sa 12:00-24:00; We off",
    ],
)
def test_compiled_hours_agree_with_the_library(expression):
    compiled, uncompiled = build_hours(expression), build_hours(expression, weekly_hours=None)
    times = [MONDAY.astimezone(UTC) + timedelta(minutes=30 * index) for index in range(7 * 48)]

    assert compiled.weekly_hours is not None
    assert [get_open_status(compiled, time) for time in times] == [
        get_open_status(uncompiled, time) for time in times
    ]


@pytest.mark.parametrize(
    "expression", ["10:00-18:00; PH off", "Jul 10:00-18:00", "Su[1] 10:00-18:00", "10:00-sunset"]
)
def test_hours_that_vary_by_date_are_not_compiled(expression):
    assert compile_weekly_hours(expression) is None


def test_week_starts_on_the_local_date():
    week = list_week_hours(build_hours("24/7"), parse_time("Tu 00:30"))

    assert [day.date.day for day in week] == [12, 13, 14, 15, 16, 17, 18]


def test_overnight_interval_belongs_to_its_first_day():
    week = format_week("Mo 11:00-14:00,19:00-02:00", parse_time("Tu 01:00"))

    assert week == [[], [], [], [], [], [], ["11:00-14:00", "19:00-02:00"]]


def test_continuous_opening_is_split_into_days():
    assert format_week("24/7", parse_time("Mo 12:00")) == [["00:00-00:00"]] * 7
