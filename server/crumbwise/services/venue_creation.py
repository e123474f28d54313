"""Adds a venue for a diner, once for each client key and never as a duplicate."""

import uuid
from collections.abc import Mapping
from typing import Any

from sqlalchemy import func, select

from crumbwise.clock import get_now
from crumbwise.errors import ApiError
from crumbwise.extensions import db
from crumbwise.models.map_point import MapPoint
from crumbwise.models.user import User
from crumbwise.models.venue import Venue
from crumbwise.services.duplicates import are_names_similar
from crumbwise.services.user_locks import lock_user
from crumbwise.services.venue_editing import reject_abusive_venue_text, set_venue_fields
from crumbwise.services.venue_lookup import get_venue
from crumbwise.services.venue_rows import IS_WITHIN_RADIUS, SELECT_NEAREST_ROWS, VenueRow
from crumbwise.services.venue_summaries import summarize_result

DUPLICATE_RADIUS_METERS = 50
CREATION_LOCK_NAME = "venue_creation"
EMPTY_VALUES: tuple[object, ...] = (None, "", [])


class DuplicateVenueError(ApiError):
    status = 409
    code = "duplicate_venue"
    message = "This place seems to be on Crumbwise already."


def create_venue(
    user: User, client_key: uuid.UUID, osm_id: str | None, values: Mapping[str, Any]
) -> tuple[Venue, bool]:
    """Return the venue, and whether it is new rather than the result of a repeated `client_key`."""
    lock_user(user.id)
    replayed_id = db.session.scalar(
        select(Venue.id).where(Venue.created_by_id == user.id, Venue.client_key == client_key)
    )
    if replayed_id:
        return get_venue(replayed_id), False

    reject_abusive_venue_text(values)
    venue = Venue(created_by_id=user.id, client_key=client_key, osm_id=osm_id)
    set_venue_fields(venue, values)
    venue.edited_fields = _list_entered_fields(osm_id, values)
    # No constraint can express similarity, so creations take turns. Each lasts a few milliseconds.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(CREATION_LOCK_NAME))))
    _reject_duplicate(venue)
    db.session.add(venue)
    db.session.commit()
    return venue, True


def _find_similar_neighbors(name: str, lat: float, lng: float) -> list[VenueRow]:
    """Return the searchable venues within 50 m whose names resemble `name`, nearest first."""
    rows = db.session.execute(
        SELECT_NEAREST_ROWS.where(Venue.closed_at.is_(None), IS_WITHIN_RADIUS),
        {"lat": lat, "lng": lng, "radius": DUPLICATE_RADIUS_METERS},
    )
    return [VenueRow(*row) for row in rows if are_names_similar(name, row.name)]


def _list_entered_fields(osm_id: str | None, values: Mapping[str, Any]) -> list[str]:
    """Return the fields that the diner typed or cleared, not those pre-filled from a map point."""
    point = db.session.get(MapPoint, osm_id) if osm_id else None
    return sorted(
        name
        for name, value in values.items()
        if _make_comparable(value) != _make_comparable(getattr(point, name) if point else None)
    )


def _make_comparable(value: Any) -> Any:
    """Equate the empty values, and lists that differ only in order."""
    if value in EMPTY_VALUES:
        return None
    return set(value) if isinstance(value, list) else value


def _reject_duplicate(venue: Venue) -> None:
    rows = _find_same_map_point(venue) or _find_similar_neighbors(venue.name, venue.lat, venue.lng)
    if rows:
        now = get_now()
        raise DuplicateVenueError(matches=[summarize_result(row, now) for row in rows])


def _find_same_map_point(venue: Venue) -> list[VenueRow]:
    if venue.osm_id is None:
        return []
    existing_id = db.session.scalar(
        select(func.coalesce(Venue.merged_into_id, Venue.id)).where(Venue.osm_id == venue.osm_id)
    )
    position = {"lat": venue.lat, "lng": venue.lng}
    rows = db.session.execute(SELECT_NEAREST_ROWS.where(Venue.id == existing_id), position)
    return [VenueRow(*row) for row in rows]
