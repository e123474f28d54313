"""Finds every matching venue in a map's viewport, as pins or, when too many, as grid clusters."""

from dataclasses import dataclass
from typing import Any

import orjson
from sqlalchemy import ColumnElement, Text, Uuid, any_, func, literal, or_, select
from sqlalchemy.dialects.postgresql import ARRAY

from crumbwise.clock import get_now
from crumbwise.extensions import db
from crumbwise.models.enums import OpenState
from crumbwise.models.venue import Venue
from crumbwise.services.opening_hours import build_weekly_open_condition, get_open_status
from crumbwise.services.venue_filters import MATCHES_TAG_QUERY, VenueFilters, build_tag_query

MAX_PIN_COUNT = 5000
GRID_CELLS_PER_SIDE = 12
MIN_CELL_DEGREES = 1e-6

PIN_COLUMNS = (
    Venue.id,
    Venue.name,
    Venue.lat,
    Venue.lng,
    Venue.guidance,
    (func.jsonb_array_length(Venue.cautions) > 0).label("hasCautions"),
)

Conditions = list[ColumnElement[bool]]


@dataclass(frozen=True)
class Viewport:
    """A box that crosses the antimeridian if `west` is greater than `east`."""

    west: float
    south: float
    east: float
    north: float


def find_pins(viewport: Viewport, filters: VenueFilters) -> dict[str, Any]:
    """Return the JSON form of `PinsSchema`."""
    conditions = _build_conditions(viewport, filters)
    pins = select(*PIN_COLUMNS).where(*conditions).limit(MAX_PIN_COUNT + 1).subquery()
    # PostgreSQL writes the JSON, so that thousands of pins never become Python objects.
    pins_json = func.array_to_json(func.array_agg(pins.table_valued())).cast(Text)
    pin_count, items = db.session.execute(select(func.count(), pins_json)).one()
    if pin_count > MAX_PIN_COUNT:
        return {"items": [], "clusters": _find_clusters(viewport, conditions)}
    return {"items": orjson.Fragment(items or "[]"), "clusters": []}


def _build_conditions(viewport: Viewport, filters: VenueFilters) -> Conditions:
    sides = (Venue.lng >= viewport.west, Venue.lng <= viewport.east)
    conditions: Conditions = [
        Venue.closed_at.is_(None),
        Venue.lat.between(viewport.south, viewport.north),
        *(sides if viewport.west <= viewport.east else [or_(*sides)]),
    ]
    if tag_query := build_tag_query(filters):
        conditions.append(MATCHES_TAG_QUERY.params(tag_query=tag_query))
    if filters.open_now:
        conditions.append(_build_open_condition(conditions))
    return conditions


def _build_open_condition(conditions: Conditions) -> ColumnElement[bool]:
    """PostgreSQL evaluates weekly hours. The others are evaluated here, and passed in by id.

    Their number is capped, so the clusters of a very wide viewport can count too few venues.
    """
    now = get_now()
    irregular_venues = db.session.execute(
        select(
            Venue.id,
            Venue.opening_hours,
            Venue.weekly_hours,
            Venue.time_zone,
            Venue.country_code,
            Venue.lat,
            Venue.lng,
        )
        .where(*conditions, Venue.weekly_hours.is_(None))
        .limit(MAX_PIN_COUNT)
    )
    open_ids = [
        venue.id
        for venue in irregular_venues
        if get_open_status(venue, now).state is OpenState.OPEN
    ]
    return build_weekly_open_condition(literal(now)) | (
        Venue.id == any_(literal(open_ids, ARRAY(Uuid)))
    )


def _find_clusters(viewport: Viewport, conditions: Conditions) -> list[dict[str, Any]]:
    width = viewport.east - viewport.west + (360 if viewport.west > viewport.east else 0)
    cell_width = max(width / GRID_CELLS_PER_SIDE, MIN_CELL_DEGREES)
    cell_height = max((viewport.north - viewport.south) / GRID_CELLS_PER_SIDE, MIN_CELL_DEGREES)
    clusters = db.session.execute(
        select(
            func.avg(Venue.lat).label("lat"),
            func.avg(Venue.lng).label("lng"),
            func.count().label("count"),
        )
        .where(*conditions)
        .group_by(func.floor(Venue.lng / cell_width), func.floor(Venue.lat / cell_height))
    )
    return [cluster._asdict() for cluster in clusters]
