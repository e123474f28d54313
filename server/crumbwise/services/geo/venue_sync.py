"""Creates and updates venues from their map points."""

from collections import Counter
from collections.abc import Sequence
from enum import StrEnum

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.orm import aliased
from tqdm import tqdm

from crumbwise.extensions import db
from crumbwise.models.map_point import MapPoint
from crumbwise.models.venue import Venue
from crumbwise.services.duplicate_venues import DUPLICATE_RADIUS_METERS, lock_venue_creation
from crumbwise.services.geo.bulk_load import analyze_table
from crumbwise.services.name_similarity import are_names_similar
from crumbwise.services.venue_editing import set_venue_fields
from crumbwise.services.venue_rows import IS_WITHIN_RADIUS

# Each batch is one transaction, for which a diner who adds a venue has to wait.
BATCH_SIZE = 50
IMPORTED_FIELD_NAMES = (
    "name",
    "category",
    "cuisines",
    "meal_types",
    "dietary_tags",
    "lat",
    "lng",
    "address",
    "opening_hours",
    "phone",
    "website",
)


class SyncOutcome(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    RENAMED = "not updated: the venue has reports, and the map gives it a different name"
    DUPLICATE = "not created: a venue with a similar name is within 50 m"


def sync_venues(osm_ids: Sequence[str]) -> Counter[SyncOutcome]:
    """Update the venue of each map point in `osm_ids`, or create it if there is none."""
    outcome_counts: Counter[SyncOutcome] = Counter()
    with tqdm(desc="Venues", total=len(osm_ids), unit=" venues") as progress:
        for batch_number, start in enumerate(range(0, len(osm_ids), BATCH_SIZE), start=1):
            outcomes = _sync_batch(osm_ids[start : start + BATCH_SIZE])
            outcome_counts.update(outcomes)
            progress.update(len(outcomes))
            # With the statistics of an empty table, each duplicate check would read every venue.
            is_power_of_two = batch_number.bit_count() == 1
            if is_power_of_two:
                analyze_table(Venue.__tablename__)
            db.session.commit()
    analyze_table(Venue.__tablename__)
    db.session.commit()
    return outcome_counts


def _sync_batch(osm_ids: Sequence[str]) -> list[SyncOutcome]:
    lock_venue_creation()
    venues = db.session.scalars(
        select(Venue)
        .where(Venue.osm_id.in_(osm_ids))
        .order_by(Venue.id)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    venues_by_osm_id = {venue.osm_id: venue for venue in venues}
    points = db.session.execute(
        select(MapPoint, _build_neighbor_condition(osm_ids))
        .where(MapPoint.osm_id.in_(osm_ids))
        .order_by(MapPoint.osm_id)
        .execution_options(populate_existing=True)
    )
    return [
        _update_venue(venues_by_osm_id[point.osm_id], point)
        if point.osm_id in venues_by_osm_id
        else _create_venue(point, has_neighbor)
        for point, has_neighbor in points.all()
    ]


def _build_neighbor_condition(osm_ids: Sequence[str]) -> ColumnElement[bool]:
    """Whether a venue or another point of the batch is close enough to be a point's duplicate."""
    other_point = aliased(MapPoint)
    return exists().where(
        func.ST_DWithin(Venue.location, MapPoint.location, DUPLICATE_RADIUS_METERS, False)
    ) | exists().where(
        func.ST_DWithin(other_point.location, MapPoint.location, DUPLICATE_RADIUS_METERS, False),
        other_point.osm_id.in_(osm_ids),
        other_point.osm_id != MapPoint.osm_id,
    )


def _update_venue(venue: Venue, point: MapPoint) -> SyncOutcome:
    changes = {
        name: getattr(point, name)
        for name in IMPORTED_FIELD_NAMES
        if name not in venue.edited_fields and getattr(point, name) != getattr(venue, name)
    }
    # Mappers reuse an element for the next tenant, who must not inherit the venue's guidance.
    has_reports = venue.report_count or venue.under_review_count
    if has_reports and "name" in changes and not are_names_similar(venue.name, point.name):
        return SyncOutcome.RENAMED
    set_venue_fields(venue, changes)
    return SyncOutcome.UPDATED if changes else SyncOutcome.UNCHANGED


def _create_venue(point: MapPoint, has_neighbor: bool) -> SyncOutcome:
    if has_neighbor and _has_similar_venue(point):
        return SyncOutcome.DUPLICATE
    venue = Venue(osm_id=point.osm_id, is_imported=True)
    set_venue_fields(venue, {name: getattr(point, name) for name in IMPORTED_FIELD_NAMES})
    db.session.add(venue)
    return SyncOutcome.CREATED


def _has_similar_venue(point: MapPoint) -> bool:
    """Closed and merged venues match too: a map that is out of date must not bring them back."""
    names = db.session.scalars(
        select(Venue.name).where(IS_WITHIN_RADIUS),
        {"lat": point.lat, "lng": point.lng, "radius": DUPLICATE_RADIUS_METERS},
    )
    return any(are_names_similar(point.name, name) for name in names)
