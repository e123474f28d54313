"""Finds the map points around a position, from which a diner picks a venue to add."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Double, Row, Text, all_, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY

from crumbwise.models.map_point import MapPoint
from crumbwise.models.venue import Venue
from crumbwise.services.search_pool import fetch_search_rows
from crumbwise.services.text import normalize_text
from crumbwise.services.venue_rows import ORIGIN, SCAN_ORIGIN

BROWSING_RADIUS_METERS = 5_000
NAME_SEARCH_RADIUS_METERS = 25_000
MIN_TYPO_SIMILARITY = 0.5

DISTANCE = MapPoint.location.op("<->", return_type=Double)(SCAN_ORIGIN).label("distance_meters")
VENUE_ID = (
    select(func.coalesce(Venue.merged_into_id, Venue.id))
    .where(Venue.osm_id == MapPoint.osm_id)
    .label("venue_id")
)
POINT_COLUMNS = [column for column in MapPoint.__table__.c if column.name != "location"]
IS_IN_NAME_SEARCH_RADIUS = func.ST_DWithin(
    MapPoint.location, ORIGIN, NAME_SEARCH_RADIUS_METERS, False
)
SEARCH_NAME = bindparam("search_name", type_=Text)

SELECT_NEAREST = (
    select(*POINT_COLUMNS, DISTANCE, VENUE_ID).order_by(DISTANCE).limit(bindparam("limit"))
)
# The index cannot evaluate LIKE ALL, so it gets the longest word as a condition of its own.
SELECT_LITERAL_MATCHES = SELECT_NEAREST.where(
    IS_IN_NAME_SEARCH_RADIUS,
    MapPoint.search_name.like(bindparam("longest_pattern")),
    MapPoint.search_name.like(all_(bindparam("patterns", type_=ARRAY(Text)))),
)
SELECT_TYPO_MATCHES = SELECT_NEAREST.where(
    IS_IN_NAME_SEARCH_RADIUS,
    MapPoint.search_name.bool_op("%>")(SEARCH_NAME),
    func.word_similarity(SEARCH_NAME, MapPoint.search_name) >= MIN_TYPO_SIMILARITY,
)


def find_nearby_points(lat: float, lng: float, query: str, limit: int) -> Sequence[Row[Any]]:
    """Return the nearest points whose names contain every word of `query`, or else resemble it."""
    parameters = {"lat": lat, "lng": lng, "limit": limit}
    if not query:
        rows = fetch_search_rows(SELECT_NEAREST, parameters)
        return [row for row in rows if row.distance_meters <= BROWSING_RADIUS_METERS]

    search_name = normalize_text(query)
    if not search_name:
        return []
    patterns = [f"%{word}%" for word in search_name.split()]
    literal_matches = fetch_search_rows(
        SELECT_LITERAL_MATCHES,
        {**parameters, "patterns": patterns, "longest_pattern": max(patterns, key=len)},
    )
    return literal_matches or fetch_search_rows(
        SELECT_TYPO_MATCHES, {**parameters, "search_name": search_name}
    )
