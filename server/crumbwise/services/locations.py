"""Finds the time zone and the country of a position, without a database query."""

from functools import cache
from importlib import resources

from tzfpy import get_tz


def get_time_zone(lat: float, lng: float) -> str:
    """Return the IANA time zone name, which is a nautical `Etc/` zone on the open sea."""
    return get_tz(lng, lat) or "Etc/UTC"


def get_country_code(lat: float, lng: float) -> str | None:
    """Return the ISO 3166-1 alpha-2 code of the time zone's country, or None on the open sea."""
    time_zone = get_time_zone(lat, lng)
    if time_zone == "Asia/Bangkok" and _is_northeast_of_thailand(lat, lng):
        return "VN"
    return _load_country_codes_by_time_zone().get(time_zone)


def _is_northeast_of_thailand(lat: float, lng: float) -> bool:
    """Northern Vietnam shares Thailand's zone. Laos lies between them, and holds this boundary."""
    return (lat > 18.6 and lng > 102) or (lat > 16.5 and lng > 105)


@cache
def _load_country_codes_by_time_zone() -> dict[str, str]:
    zone_table = resources.files("tzdata.zoneinfo").joinpath("zone.tab").read_text("utf-8")
    rows = (line.split("\t") for line in zone_table.splitlines() if not line.startswith("#"))
    return {time_zone: country_code for country_code, _coordinates, time_zone, *_comment in rows}
