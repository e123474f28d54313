"""The index-ordered nearest-neighbour scan behind every venue search."""

import uuid
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from itertools import islice
from operator import attrgetter
from typing import Any, NamedTuple

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Double,
    Integer,
    Select,
    Text,
    Uuid,
    bindparam,
    tuple_,
)

from crumbwise.models.enums import OpenState
from crumbwise.models.venue import Venue
from crumbwise.services.opening_hours import build_weekly_open_condition, get_open_status
from crumbwise.services.search_pool import fetch_search_rows
from crumbwise.services.venue_filters import MATCHES_TAG_QUERY
from crumbwise.services.venue_rows import DISTANCE, IS_WITHIN_RADIUS, SELECT_NEAREST_ROWS, VenueRow

BATCH_GROWTH_FACTOR = 4

SortKey = tuple[float, uuid.UUID]
get_sort_key = attrgetter("distance", "id")


@dataclass(frozen=True)
class Area:
    lat: float
    lng: float
    radius_meters: float


class Criteria(NamedTuple):
    """What a venue must match besides lying in the area. Words come from `normalize_text`."""

    tag_query: str = ""
    open_state: OpenState | None = None
    substrings: tuple[str, ...] = ()
    similar_words: tuple[str, ...] = ()


def find_nearest_venues(
    area: Area, criteria: Criteria, limit: int, now: datetime, after: SortKey | None = None
) -> list[VenueRow]:
    """Return the first `limit` matches that sort after `after`, by distance and then id."""
    rows = _iterate_rows(area, criteria, limit, now, after)
    if criteria.open_state:
        rows = (row for row in rows if get_open_status(row, now).state is criteria.open_state)
    return list(islice(rows, limit))


def _iterate_rows(
    area: Area, criteria: Criteria, batch_size: int, now: datetime, after: SortKey | None
) -> Iterator[VenueRow]:
    """Yield the candidates in order, from batches that grow while the caller asks for more."""
    parameters = {
        "lat": area.lat,
        "lng": area.lng,
        "radius": area.radius_meters,
        "tag_query": criteria.tag_query,
        "now": now,
        **{f"pattern_{index}": f"%{word}%" for index, word in enumerate(criteria.substrings)},
        **{f"word_{index}": word for index, word in enumerate(criteria.similar_words)},
    }
    while True:
        statement = _build_statement(
            has_tag_query=bool(criteria.tag_query),
            open_state=criteria.open_state,
            substring_count=len(criteria.substrings),
            similar_word_count=len(criteria.similar_words),
            has_cursor=after is not None,
        )
        position = {"after_distance": after[0], "after_id": after[1]} if after else {}
        rows = map(
            VenueRow._make,
            fetch_search_rows(statement, {**parameters, **position, "size": batch_size}),
        )
        batch = sorted(
            (row for row in rows if row.distance <= area.radius_meters), key=get_sort_key
        )
        yield from batch
        if len(batch) < batch_size:
            return
        after = get_sort_key(batch[-1])
        batch_size *= BATCH_GROWTH_FACTOR


@cache
def _build_statement(
    has_tag_query: bool,
    open_state: OpenState | None,
    substring_count: int,
    similar_word_count: int,
    has_cursor: bool,
) -> Select[Any]:
    """Build each shape of the statement once: building it takes as long as running it."""
    conditions: list[ColumnElement[bool]] = [
        *(Venue.search_name.like(bindparam(f"pattern_{i}")) for i in range(substring_count)),
        *(
            Venue.search_name.bool_op("%>")(bindparam(f"word_{i}", type_=Text))
            for i in range(similar_word_count)
        ),
    ]
    if has_tag_query:
        conditions.append(MATCHES_TAG_QUERY)
    if open_state is OpenState.OPEN:
        now = bindparam("now", type_=DateTime(timezone=True))
        conditions.append(build_weekly_open_condition(now).is_not(False))
    if open_state is OpenState.UNKNOWN:
        conditions.append(Venue.weekly_hours.is_(None))
    # Only a filtered scan needs the radius to stop; an unfiltered one stops after one batch.
    if conditions:
        conditions.append(IS_WITHIN_RADIUS)
    if has_cursor:
        cursor = tuple_(
            bindparam("after_distance", type_=Double), bindparam("after_id", type_=Uuid)
        )
        conditions.append(tuple_(DISTANCE, Venue.id) > cursor)

    # Ordering by id too would disable the index scan, so the caller sorts the ties.
    return SELECT_NEAREST_ROWS.where(Venue.closed_at.is_(None), *conditions).fetch(
        bindparam("size", type_=Integer), with_ties=True
    )
