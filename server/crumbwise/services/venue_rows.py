"""A venue as a plain tuple, which loads and reads many times faster than an ORM object."""

import uuid
from datetime import datetime
from typing import Any, NamedTuple

from geoalchemy2 import Geography
from sqlalchemy import ColumnElement, Double, bindparam, cast, func, select, type_coerce
from sqlalchemy.types import NullType

from crumbwise.models.venue import Venue


class VenueRow(NamedTuple):
    """Every field but `distance`, in metres from `ORIGIN`, is the column of that name."""

    distance: float
    id: uuid.UUID
    osm_id: str | None
    name: str
    search_name: str
    category: str
    cuisines: list[str]
    meal_types: list[str]
    reported_meal_types: list[str]
    dietary_tags: list[str]
    lat: float
    lng: float
    address: str
    country_code: str | None
    is_imported: bool
    created_by_id: uuid.UUID | None
    created_at: datetime
    guidance: str
    info_level: str
    report_count: int
    contributor_count: int
    last_report_at: datetime | None
    dedicated_gf_claim_count: int
    cautions: list[dict[str, Any]]
    opening_hours: str | None
    weekly_hours: list[int] | None
    time_zone: str
    phone: str | None
    website: str | None
    closed_at: datetime | None


def _select_geography(geometry: ColumnElement[Any]) -> ColumnElement[Any]:
    """Return a subquery, so that a generic plan builds the value once and not for each row."""
    return select(cast(geometry, Geography(geometry_type=None))).scalar_subquery()


_POINT = func.ST_Point(bindparam("lng", type_=Double), bindparam("lat", type_=Double), 4326)
ORIGIN = _select_geography(_POINT)
# The same position, for `<->`. PostGIS stores no bounding box with a single point, and would
# compute one for every index entry that the scan visits. It stores one with a pair of points.
SCAN_ORIGIN = _select_geography(func.ST_Collect(_POINT, _POINT))
# Spherical, unlike ST_Distance. The order, the cursor and the response all use this expression.
DISTANCE = Venue.location.op("<->", return_type=Double)(SCAN_ORIGIN)
IS_WITHIN_RADIUS = func.ST_DWithin(Venue.location, ORIGIN, bindparam("radius", type_=Double), False)

# Untyped columns skip SQLAlchemy's conversion of values that psycopg has already loaded.
SELECT_NEAREST_ROWS = select(
    DISTANCE.label("distance"),
    *(type_coerce(Venue.__table__.c[name], NullType()) for name in VenueRow._fields[1:]),
).order_by("distance")
