"""Reads a GeoNames postal code dump, and reduces its rows to one per code."""

import math
import re
import unicodedata
from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping
from statistics import median
from typing import NamedTuple

from crumbwise.services.geo.errors import InvalidFileError
from crumbwise.services.geo.search_terms import create_search_key

COLUMN_COUNT = 12
# "L-9776" and "LV-4838" carry a country prefix, which people leave out.
COUNTRY_PREFIX_PATTERN = re.compile(r"^[A-Z]{1,2}[- ](?=\d{4}$)")

TownKey = tuple[str, int, int]


class PostalRow(NamedTuple):
    country_code: str
    code: str
    name: str
    region: str | None
    lat: float
    lng: float


def create_postal_key(code: str) -> str:
    return create_search_key(COUNTRY_PREFIX_PATTERN.sub("", code))


def create_town_key(name: str, lat: float, lng: float) -> TownKey:
    """Identify a town across data sets, by its name and its position to the nearest degree."""
    return name, round(lat), round(lng)


def parse_postal_dump(lines: Iterable[str]) -> Iterator[PostalRow | None]:
    """Yield each row, or None for a row without coordinates. Raise InvalidFileError."""
    digit_counts: dict[str, int] = {}
    for line_number, line in enumerate(lines, start=1):
        if not line.strip():
            continue
        try:
            row = _parse_line(line)
            if row and row.code.isdecimal():
                _check_digit_count(row, digit_counts.setdefault(row.country_code, len(row.code)))
        except ValueError as error:
            raise InvalidFileError(f"Line {line_number} {error}") from error
        yield row


def merge_postal_rows(
    rows: Iterable[PostalRow], populations: Mapping[TownKey, int]
) -> list[PostalRow]:
    """Return one row per code, at the median of its localities and named for the largest.

    `populations` is keyed by `create_town_key`.
    """
    localities_by_code = defaultdict(list)
    for row in rows:
        localities_by_code[row.country_code, create_postal_key(row.code)].append(row)
    return [_merge_localities(group, populations) for group in localities_by_code.values()]


def _merge_localities(localities: list[PostalRow], populations: Mapping[TownKey, int]) -> PostalRow:
    lat = round(median(row.lat for row in localities), 4)
    lng = round(median(row.lng for row in localities), 4)
    main_locality = min(
        localities,
        key=lambda row: (
            -populations.get(create_town_key(row.name, row.lat, row.lng), 0),
            math.dist((row.lat, row.lng), (lat, lng)),
            row.name,
        ),
    )
    return main_locality._replace(lat=lat, lng=lng)


def _parse_line(line: str) -> PostalRow | None:
    fields = [field.strip() for field in unicodedata.normalize("NFC", line).split("\t")]
    if len(fields) < COLUMN_COUNT or any(fields[COLUMN_COUNT:]):
        raise ValueError(
            f"has {len(fields)} tab-separated columns instead of {COLUMN_COUNT}: "
            "the file is truncated, or is not a GeoNames postal code dump."
        )
    if "\0" in line:
        raise ValueError("contains a NUL character.")
    country_code, code, name, region, _, county, _, _, _, lat, lng = fields[:11]
    if not re.fullmatch("[A-Za-z]{2}", country_code):
        raise ValueError(f"starts with {country_code!r} instead of a two-letter country code.")
    if not create_postal_key(code):
        raise ValueError(f"has the invalid postal code {code!r}.")
    if not lat or not lng:
        return None
    country_code = country_code.upper()
    # In the UK, the first-level region is all of England.
    region = county or region if country_code == "GB" else region
    return PostalRow(
        country_code,
        code.upper(),
        name or code,
        region or None,
        _parse_degrees("latitude", lat, 90),
        _parse_degrees("longitude", lng, 180),
    )


def _parse_degrees(column_name: str, value: str, limit: int) -> float:
    try:
        degrees = float(value)
    except ValueError:
        degrees = math.nan
    if not -limit <= degrees <= limit:
        raise ValueError(f"has the {column_name} {value!r}, not a number from -{limit} to {limit}.")
    return degrees


def _check_digit_count(row: PostalRow, expected_count: int) -> None:
    if len(row.code) != expected_count:
        raise ValueError(
            f"has the code {row.code!r}, but earlier {row.country_code} codes have "
            f"{expected_count} digits. A spreadsheet drops leading zeros: import the original file."
        )
