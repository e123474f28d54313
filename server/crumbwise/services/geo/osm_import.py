"""Imports the places to eat of an OpenStreetMap file as map points, and some as venues."""

from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass, field
from pathlib import Path

from sqlalchemy import Table, exists, select
from tqdm import tqdm

from crumbwise.extensions import db
from crumbwise.models.enums import DietaryTag
from crumbwise.models.map_point import MapPoint
from crumbwise.models.venue import Venue
from crumbwise.services.geo.bulk_load import merge_staged_rows, stage_rows
from crumbwise.services.geo.osm_reader import read_osm_elements
from crumbwise.services.geo.osm_tags import FOOD_TAGS, MapPointRow, SkipReason, convert_element
from crumbwise.services.geo.venue_sync import SyncOutcome, sync_venues


@dataclass
class OsmImportSummary:
    point_count: int = 0
    skip_counts: Counter[SkipReason] = field(default_factory=Counter)
    venue_counts: Counter[SyncOutcome] = field(default_factory=Counter)


def import_osm_file(path: Path) -> OsmImportSummary:
    """Add or update map points, then their venues. Raise InvalidFileError before any change."""
    summary = OsmImportSummary()
    points = _stage_points(path, summary)
    merge_staged_rows(MapPoint, points, overwrite=True)
    is_gluten_free = points.c.dietary_tags.contains([DietaryTag.GLUTEN_FREE.value])
    has_venue = exists().where(Venue.osm_id == points.c.osm_id)
    osm_ids = db.session.scalars(select(points.c.osm_id).where(is_gluten_free | has_venue)).all()
    db.session.commit()
    summary.venue_counts = sync_venues(sorted(set(osm_ids)))
    return summary


def add_missing_map_points(path: Path) -> None:
    """Add the file's map points, keeping stored ones, which can be newer. The caller commits."""
    merge_staged_rows(MapPoint, _stage_points(path, OsmImportSummary()), overwrite=False)


def _stage_points(path: Path, summary: OsmImportSummary) -> Table:
    return stage_rows(MapPoint, MapPointRow._fields, _read_points(path, summary))


def _read_points(path: Path, summary: OsmImportSummary) -> Iterator[MapPointRow]:
    for element in tqdm(read_osm_elements(path, FOOD_TAGS), "Map points", unit=" places"):
        result = convert_element(element)
        if isinstance(result, SkipReason):
            summary.skip_counts[result] += 1
        else:
            summary.point_count += 1
            yield result
