"""Streams the tagged elements of an OpenStreetMap file, each reduced to one position."""

import tempfile
from collections.abc import Iterator, Sequence
from pathlib import Path
from typing import Any, NamedTuple

import osmium
from osmium.osm import NODE, RELATION, WAY

from crumbwise.services.geo.errors import InvalidFileError

Position = tuple[float, float]


class OsmElement(NamedTuple):
    type: str
    id: int
    tags: dict[str, str]
    position: Position | None


class Relation(NamedTuple):
    id: int
    tags: dict[str, str]
    way_ids: list[int]


def read_osm_elements(path: Path, tags: Sequence[tuple[str, str]]) -> Iterator[OsmElement]:
    """Yield every node, way and relation that has one of `tags`. Raise InvalidFileError.

    Each element type gets its own pass, so the order within the file does not matter.
    """
    tag_filter = osmium.filter.TagFilter(*tags)
    with tempfile.TemporaryDirectory() as directory_name:
        # A country's node positions do not fit in memory, and neither does an osmium IdFilter.
        locations = osmium.index.create_map(f"sparse_file_array,{directory_name}/locations")
        location_handler = osmium.NodeLocationsForWays(locations)
        location_handler.ignore_errors()

        for node in _read_file(path, NODE, location_handler, tag_filter):
            yield OsmElement(
                "node", node.id, dict(node.tags), _find_center(_list_positions([node]))
            )
        for way in _read_file(path, WAY, tag_filter, location_handler):
            yield OsmElement(
                "way", way.id, dict(way.tags), _find_center(_list_positions(way.nodes))
            )

        relations = [
            _copy_relation(relation) for relation in _read_file(path, RELATION, tag_filter)
        ]
        yield from _locate_relations(path, relations, location_handler)


def _locate_relations(
    path: Path, relations: list[Relation], location_handler: Any
) -> Iterator[OsmElement]:
    if not relations:
        return
    member_filter = osmium.filter.IdFilter(
        way_id for relation in relations for way_id in relation.way_ids
    )
    positions_by_way_id = {
        way.id: _list_positions(way.nodes)
        for way in _read_file(path, WAY, member_filter, location_handler)
    }
    for relation in relations:
        positions = [
            position
            for way_id in relation.way_ids
            for position in positions_by_way_id.get(way_id, [])
        ]
        yield OsmElement("relation", relation.id, relation.tags, _find_center(positions))


def _read_file(path: Path, element_type: Any, *filters: Any) -> Iterator[Any]:
    file_format = "".join(path.suffixes[-2:]).lower()
    try:
        processor = osmium.FileProcessor(osmium.io.File(path, file_format), element_type)
        for element_filter in filters:
            processor.with_filter(element_filter)
        yield from processor
    except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
        raise InvalidFileError(
            f"The file is truncated, or is not an .osm.pbf or .osm file: {error}"
        ) from error


def _copy_relation(relation: osmium.osm.Relation) -> Relation:
    way_ids = [member.ref for member in relation.members if member.type == "w" and member.ref > 0]
    return Relation(relation.id, dict(relation.tags), way_ids)


def _list_positions(nodes: Any) -> list[Position]:
    """Leave out the nodes beyond the edge of the extract."""
    return [(node.lat, node.lon) for node in nodes if node.location.valid()]


def _find_center(positions: list[Position]) -> Position | None:
    if not positions:
        return None
    lats, lngs = zip(*positions, strict=True)
    return round((min(lats) + max(lats)) / 2, 7), round((min(lngs) + max(lngs)) / 2, 7)
