"""Writes a venue's own fields together with the columns derived from them."""

from collections.abc import Mapping
from typing import Any

from crumbwise.models.map_point import MapPoint
from crumbwise.models.venue import Venue
from crumbwise.services.abusive_text import reject_abusive_text
from crumbwise.services.locations import get_country_code, get_time_zone
from crumbwise.services.opening_hours import compile_weekly_hours
from crumbwise.services.text import normalize_text

EMPTY_VALUES: tuple[object, ...] = (None, "", [])


def reject_abusive_venue_text(values: Mapping[str, Any]) -> None:
    """Check each field of `values` that is shown as free text."""
    reject_abusive_text(
        name=values.get("name"),
        address=values.get("address"),
        cuisines=", ".join(values.get("cuisines", [])).replace("_", " "),
        openingHours=values.get("opening_hours"),
        phone=values.get("phone"),
    )


def select_changed_values(
    values: Mapping[str, Any], original: Venue | MapPoint | None
) -> dict[str, Any]:
    """Return the `values` that differ from `original`'s, or that are not empty if it is None."""
    return {
        name: value
        for name, value in values.items()
        if _make_comparable(value) != _make_comparable(original and getattr(original, name))
    }


def apply_venue_changes(venue: Venue, changes: Mapping[str, Any]) -> None:
    """Set fields that a person entered, which later imports then leave alone."""
    set_venue_fields(venue, changes)
    venue.edited_fields = sorted({*(venue.edited_fields or []), *changes})


def set_venue_fields(venue: Venue, values: Mapping[str, Any]) -> None:
    """Set the columns named in `values`, on a stored venue or a new one."""
    for name, value in values.items():
        setattr(venue, name, value)
    if "name" in values:
        venue.search_name = normalize_text(venue.name)
    if "opening_hours" in values:
        venue.weekly_hours = compile_weekly_hours(venue.opening_hours)
    if "lat" in values or "lng" in values:
        venue.time_zone = get_time_zone(venue.lat, venue.lng)
        venue.country_code = get_country_code(venue.lat, venue.lng)


def _make_comparable(value: Any) -> Any:
    """Equate the empty values, and lists that differ only in order."""
    if value in EMPTY_VALUES:
        return None
    return set(value) if isinstance(value, list) else value
