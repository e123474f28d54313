"""Stores the towns of the gazetteer and the names under which they are found."""

from collections.abc import Iterable, Iterator
from typing import NamedTuple

from sqlalchemy import delete
from tqdm import tqdm

from crumbwise.extensions import db
from crumbwise.models.place import Place
from crumbwise.models.place_name import MAX_SIZE_CLASS, PlaceName
from crumbwise.services.geo.bulk_load import analyze_table, copy_rows
from crumbwise.services.geo.search_terms import create_search_key

# A metropolis has a hundred alternate names, which would crowd out other cities' own names.
ALTERNATE_NAME_CLASS_PENALTY = 2


class PlaceRow(NamedTuple):
    id: int
    name: str
    region: str | None
    region_code: str | None
    country_code: str
    lat: float
    lng: float
    population: int
    alternate_names: list[str]


def replace_places(rows: Iterable[PlaceRow]) -> None:
    db.session.execute(delete(PlaceName))
    db.session.execute(delete(Place))
    name_rows: list[tuple[int, str, int]] = []

    def generate_place_values() -> Iterator[tuple[object, ...]]:
        for row in rows:
            search_key = create_search_key(row.name)
            name_rows.extend(_list_name_rows(row, search_key))
            yield (*row[:-1], search_key)

    copy_rows(Place.__tablename__, [*PlaceRow._fields[:-1], "search_key"], generate_place_values())
    # Rows in index order load faster, and a prefix then reads adjacent pages.
    name_rows.sort()
    copy_rows(
        PlaceName.__tablename__,
        ["size_class", "search_key", "place_id"],
        tqdm(name_rows, "Place names", unit=" names"),
    )
    analyze_table(Place.__tablename__)
    analyze_table(PlaceName.__tablename__)


def _list_name_rows(row: PlaceRow, search_key: str) -> list[tuple[int, str, int]]:
    size_class = min(len(str(row.population)) - 1, MAX_SIZE_CLASS)
    alternate_class = max(size_class - ALTERNATE_NAME_CLASS_PENALTY, 0)
    alternate_keys = set(map(create_search_key, row.alternate_names)) - {search_key}
    return [
        (size_class, search_key, row.id),
        *((alternate_class, alternate_key, row.id) for alternate_key in alternate_keys),
    ]
