"""Writes the venues as GeoJSON, which the Open Database License asks an operator to offer."""

from typing import Any, BinaryIO

import orjson
from sqlalchemy import Row, select

from crumbwise.extensions import db
from crumbwise.models.venue import Venue

BATCH_SIZE = 1_000
COLLECTION_MEMBERS = {
    "type": "FeatureCollection",
    "license": "ODbL-1.0",
    "attribution": "© OpenStreetMap contributors, Crumbwise contributors",
}
# Nothing about a person or derived from reports is exported: a level must not travel without the
# cautions and the disclaimer that the app shows beside it.
PROPERTY_COLUMNS = {
    "osmId": Venue.osm_id,
    "name": Venue.name,
    "category": Venue.category,
    "cuisines": Venue.cuisines,
    "mealTypes": Venue.meal_types,
    "dietaryTags": Venue.dietary_tags,
    "address": Venue.address,
    "countryCode": Venue.country_code,
    "openingHours": Venue.opening_hours,
    "phone": Venue.phone,
    "website": Venue.website,
    "isClosed": Venue.closed_at.is_not(None),
}


def export_venues(output: BinaryIO) -> int:
    """Stream every venue that was not merged into another, and return their number."""
    rows = db.session.execute(
        select(Venue.id, Venue.lat, Venue.lng, *PROPERTY_COLUMNS.values())
        .where(Venue.merged_into_id.is_(None))
        .order_by(Venue.id)
        .execution_options(yield_per=BATCH_SIZE)
    )
    output.write(orjson.dumps(COLLECTION_MEMBERS).removesuffix(b"}") + b',"features":[\n')
    venue_count = 0
    for row in rows:
        output.write((b",\n" if venue_count else b"") + orjson.dumps(_build_feature(row)))
        venue_count += 1
    output.write(b"\n]}\n")
    return venue_count


def _build_feature(row: Row[Any]) -> dict[str, Any]:
    venue_id, lat, lng, *property_values = row
    return {
        "type": "Feature",
        "id": venue_id,
        "geometry": {"type": "Point", "coordinates": [lng, lat]},
        "properties": dict(zip(PROPERTY_COLUMNS, property_values, strict=True)),
    }
