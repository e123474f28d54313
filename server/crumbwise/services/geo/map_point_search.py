"""Finds the map points around a position, from which a diner picks a venue to add."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, Double, Row, func, select

from crumbwise.extensions import db
from crumbwise.models.map_point import MapPoint
from crumbwise.models.venue import Venue
from crumbwise.services.nearest_venues import CONFIGURE_FILTERED_SCAN, ORIGIN
from crumbwise.services.text import normalize_text

BROWSING_RADIUS_METERS = 5_000
NAME_SEARCH_RADIUS_METERS = 25_000
MIN_TYPO_SIMILARITY = 0.5

DISTANCE = MapPoint.location.op("<->", return_type=Double)(ORIGIN).label("distance_meters")
VENUE_ID = (
    select(func.coalesce(Venue.merged_into_id, Venue.id))
    .where(Venue.osm_id == MapPoint.osm_id)
    .label("venue_id")
)
POINT_COLUMNS = [column for column in MapPoint.__table__.c if column.name != "location"]
SELECT_NEAREST_POINTS = select(*POINT_COLUMNS, DISTANCE, VENUE_ID).order_by(DISTANCE)


def find_nearby_points(lat: float, lng: float, query: str, limit: int) -> Sequence[Row[Any]]:
    """Return the nearest points whose names contain every word of `query`, or else resemble it."""

    def fetch_points(*conditions: ColumnElement[bool]) -> Sequence[Row[Any]]:
        statement = SELECT_NEAREST_POINTS.where(*conditions).limit(limit)
        return db.session.execute(statement, {"lat": lat, "lng": lng}).all()

    if not query:
        return [row for row in fetch_points() if row.distance_meters <= BROWSING_RADIUS_METERS]
    search_name = normalize_text(query)
    if not search_name:
        return []

    db.session.execute(CONFIGURE_FILTERED_SCAN)
    is_in_range = func.ST_DWithin(MapPoint.location, ORIGIN, NAME_SEARCH_RADIUS_METERS, False)
    contains_words = [MapPoint.search_name.like(f"%{word}%") for word in search_name.split()]
    return fetch_points(is_in_range, *contains_words) or fetch_points(
        is_in_range,
        MapPoint.search_name.bool_op("%>")(search_name),
        func.word_similarity(search_name, MapPoint.search_name) >= MIN_TYPO_SIMILARITY,
    )
