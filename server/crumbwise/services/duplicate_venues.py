"""Finds the stored venues that a new or changed venue duplicates."""

from sqlalchemy import func, select

from crumbwise.clock import get_now
from crumbwise.errors import ApiError
from crumbwise.extensions import db
from crumbwise.models.venue import Venue
from crumbwise.services.name_similarity import are_names_similar
from crumbwise.services.venue_rows import IS_WITHIN_RADIUS, SELECT_NEAREST_ROWS, VenueRow
from crumbwise.services.venue_summaries import summarize_result

DUPLICATE_RADIUS_METERS = 50
CREATION_LOCK_NAME = "venue_creation"


class DuplicateVenueError(ApiError):
    status = 409
    code = "duplicate_venue"
    message = "This place seems to be on Crumbwise already."


def lock_venue_creation() -> None:
    """Serialise duplicate checks until the transaction ends: no constraint can express them.

    Take this lock after a user's and before any venue's.
    """
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(CREATION_LOCK_NAME))))


def reject_duplicates(matches: list[VenueRow]) -> None:
    if matches:
        now = get_now()
        raise DuplicateVenueError(matches=[summarize_result(row, now) for row in matches])


def find_similar_neighbors(venue: Venue) -> list[VenueRow]:
    """Return the other searchable venues within 50 m that have a similar name, nearest first."""
    rows = db.session.execute(
        SELECT_NEAREST_ROWS.where(Venue.closed_at.is_(None), IS_WITHIN_RADIUS),
        {"lat": venue.lat, "lng": venue.lng, "radius": DUPLICATE_RADIUS_METERS},
    )
    return [
        row
        for row in map(VenueRow._make, rows)
        if row.id != venue.id and are_names_similar(venue.name, row.name)
    ]


def find_same_map_point(venue: Venue) -> list[VenueRow]:
    """Return the venue that `venue.osm_id` already is, or was merged into."""
    if venue.osm_id is None:
        return []
    existing_id = db.session.scalar(
        select(func.coalesce(Venue.merged_into_id, Venue.id)).where(Venue.osm_id == venue.osm_id)
    )
    position = {"lat": venue.lat, "lng": venue.lng}
    rows = db.session.execute(SELECT_NEAREST_ROWS.where(Venue.id == existing_id), position)
    return [VenueRow(*row) for row in rows]
