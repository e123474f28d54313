"""Finds towns by the start of a name, or by a whole name followed by a region or a country."""

from itertools import islice
from typing import Any

from sqlalchemy import Select, Subquery, Text, any_, bindparam, case, func, select, true, union_all
from sqlalchemy.dialects.postgresql import ARRAY

from crumbwise.extensions import db
from crumbwise.models.place import Place
from crumbwise.models.place_name import MAX_SIZE_CLASS, PlaceName
from crumbwise.services.geo.ranking import (
    ORIGIN_LAT,
    ORIGIN_LNG,
    Origin,
    PlaceResult,
    build_distance,
)
from crumbwise.services.geo.search_terms import get_prefix_upper_bound, match_qualifiers

MAX_TOWN_COUNT = 10
MAX_PREFIX_CANDIDATES = 120
NEARBY_LAT_DEGREES = 0.5
NEARBY_LNG_DEGREES = 0.75

# score = match weight * (population + POPULATION_OFFSET) / (distance + DISTANCE_OFFSET_METERS)
EXACT_NAME_WEIGHT = 50
EXACT_ALTERNATE_WEIGHT = 10
NAME_PREFIX_WEIGHT = 1
ABBREVIATION_WEIGHT = 0.3
ALTERNATE_PREFIX_WEIGHT = 0.02
# An alternate name this short is usually an airport code.
MAX_ABBREVIATION_LENGTH = 3
POPULATION_OFFSET = 500
DISTANCE_OFFSET_METERS = 10_000

EXACT_KEYS = bindparam("exact_keys", type_=ARRAY(Text))
PREFIX = bindparam("prefix", type_=Text)
PREFIX_UPPER_BOUND = bindparam("prefix_upper_bound", type_=Text)


def search_towns(words: list[str], origin: Origin) -> list[PlaceResult]:
    """Return the towns that match normalised `words`, best first."""
    # Any leading words can be the name: "paris texas" is one name, or "paris" in "texas".
    qualifiers_by_key = {
        "".join(words[:count]): words[count:] for count in range(1, len(words) + 1)
    }
    prefix = "".join(words)
    parameters = {
        "exact_keys": list(qualifiers_by_key),
        "prefix": prefix,
        "prefix_upper_bound": get_prefix_upper_bound(prefix),
        **origin._asdict(),
    }
    matches = []
    for row in db.session.execute(SEARCH_STATEMENT, parameters).all():
        qualifiers = qualifiers_by_key.get(row.search_key, [])
        if quality := match_qualifiers(qualifiers, row.country_code, row.region, row.region_code):
            matches.append((quality, row))
    matches.sort(key=lambda match: -match[0])
    rows_by_id = {row.id: row for _quality, row in matches}
    return [
        PlaceResult(row.name, row.region, row.country_code, row.lat, row.lng)
        for row in islice(rows_by_id.values(), MAX_TOWN_COUNT)
    ]


def _build_search_statement() -> Select[Any]:
    candidates = union_all(
        _select_exact_names(), select(_select_largest_names()), _select_nearby_names()
    ).subquery()
    is_exact = candidates.c.search_key == any_(EXACT_KEYS)
    is_primary = candidates.c.search_key == Place.search_key
    is_abbreviation = func.length(candidates.c.search_key) <= MAX_ABBREVIATION_LENGTH
    match_weight = case(
        (is_exact & is_primary, EXACT_NAME_WEIGHT),
        (is_exact & is_abbreviation, ABBREVIATION_WEIGHT),
        (is_exact, EXACT_ALTERNATE_WEIGHT),
        (is_primary, NAME_PREFIX_WEIGHT),
        else_=ALTERNATE_PREFIX_WEIGHT,
    )
    score = (
        match_weight
        * (Place.population + POPULATION_OFFSET)
        / (build_distance(Place) + DISTANCE_OFFSET_METERS)
    )
    return (
        select(
            candidates.c.search_key,
            Place.id,
            Place.name,
            Place.region,
            Place.region_code,
            Place.country_code,
            Place.lat,
            Place.lng,
        )
        .join_from(candidates, Place, Place.id == candidates.c.place_id)
        .order_by(score.desc(), Place.id)
    )


def _select_exact_names() -> Select[Any]:
    return select(PlaceName.place_id, PlaceName.search_key).where(
        PlaceName.size_class.in_(range(MAX_SIZE_CLASS + 1)),
        PlaceName.search_key == any_(EXACT_KEYS),
    )


def _select_largest_names() -> Subquery:
    """Read a bounded number of index entries from each size class, however short the prefix."""
    size_classes = func.generate_series(0, MAX_SIZE_CLASS).table_valued("value").render_derived()
    names = (
        select(PlaceName.place_id, PlaceName.search_key)
        .where(
            PlaceName.size_class == size_classes.c.value,
            PlaceName.search_key.between(PREFIX, PREFIX_UPPER_BOUND),
        )
        .order_by(PlaceName.search_key)
        .limit(MAX_PREFIX_CANDIDATES)
        .lateral()
    )
    return (
        select(names)
        .join_from(size_classes, names, true())
        .order_by(size_classes.c.value.desc())
        .limit(MAX_PREFIX_CANDIDATES)
        .subquery()
    )


def _select_nearby_names() -> Select[Any]:
    return select(Place.id, Place.search_key).where(
        Place.lat.between(ORIGIN_LAT - NEARBY_LAT_DEGREES, ORIGIN_LAT + NEARBY_LAT_DEGREES),
        Place.lng.between(ORIGIN_LNG - NEARBY_LNG_DEGREES, ORIGIN_LNG + NEARBY_LNG_DEGREES),
        Place.search_key.between(PREFIX, PREFIX_UPPER_BOUND),
    )


SEARCH_STATEMENT = _build_search_statement()
