"""Lists the venues around a position, by distance or by how well their names match."""

import uuid
from collections.abc import Sequence
from datetime import datetime
from typing import Any

from rapidfuzz import fuzz

from crumbwise.clock import get_now
from crumbwise.models.enums import OpenState
from crumbwise.pagination import Page, build_page, decode_cursor
from crumbwise.services.nearest_venues import (
    Area,
    Criteria,
    find_nearest_venues,
    get_sort_key,
)
from crumbwise.services.text import normalize_text
from crumbwise.services.venue_filters import VenueFilters, build_tag_query
from crumbwise.services.venue_rows import VenueRow
from crumbwise.services.venue_summaries import summarize_result

MAX_QUERY_WORD_COUNT = 6
TRIGRAM_LENGTH = 3
NAME_CANDIDATE_COUNT = 100
# With fewer literal matches than this, the query may hold a typo.
MIN_LITERAL_MATCH_COUNT = 3
MIN_TYPO_WORD_LENGTH = 4
MIN_TYPO_SIMILARITY_PERCENT = 75


def search_by_distance(
    area: Area, filters: VenueFilters, limit: int, cursor: str | None
) -> Page[dict[str, Any]]:
    now = get_now()
    after = decode_cursor(cursor, float, uuid.UUID) if cursor else None
    rows = find_nearest_venues(area, _build_criteria(filters), limit + 1, now, after)
    page = build_page(rows, limit, get_sort_key)
    return Page([summarize_result(row, now) for row in page.items], page.next_cursor)


def search_by_name(
    area: Area, filters: VenueFilters, limit: int, query: str
) -> Page[dict[str, Any]]:
    """Return one page: the names that contain every word of `query`, then those with a typo."""
    now = get_now()
    words = tuple(normalize_text(query).split()[:MAX_QUERY_WORD_COUNT])
    if not words:
        return Page([], None)
    criteria = _build_criteria(filters)
    rows = _find_literal_matches(area, criteria, words, now)
    if len(rows) < MIN_LITERAL_MATCH_COUNT:
        literal_ids = {row.id for row in rows}
        typo_matches = _find_typo_matches(area, criteria, words, now)
        rows += [row for row in typo_matches if row.id not in literal_ids]
    return Page([summarize_result(row, now) for row in rows[:limit]], None)


def _build_criteria(filters: VenueFilters) -> Criteria:
    return Criteria(build_tag_query(filters), OpenState.OPEN if filters.open_now else None)


def _find_literal_matches(
    area: Area, criteria: Criteria, words: tuple[str, ...], now: datetime
) -> list[VenueRow]:
    """Rank the whole name first, then matches at the starts of words, each by distance."""
    criteria = criteria._replace(substrings=words)
    if all(len(word) < TRIGRAM_LENGTH for word in words):
        # The index cannot find so short a substring, but it can find the start of a word.
        criteria = criteria._replace(similar_words=words)
    rows = find_nearest_venues(area, criteria, NAME_CANDIDATE_COUNT, now)
    whole_name = " ".join(words)

    def rank_row(row: VenueRow) -> tuple[bool, bool]:
        starts_words = all(f" {word}" in f" {row.search_name}" for word in words)
        return row.search_name != whole_name, not starts_words

    return sorted(rows, key=rank_row)


def _find_typo_matches(
    area: Area, criteria: Criteria, words: Sequence[str], now: datetime
) -> list[VenueRow]:
    """Take candidates by trigrams, which the index holds, and rank them by edit distance."""
    long_words = tuple(word for word in words if len(word) >= MIN_TYPO_WORD_LENGTH)
    if not long_words:
        return []
    short_words = tuple(word for word in words if word not in long_words)
    criteria = criteria._replace(substrings=short_words, similar_words=long_words)
    rows = find_nearest_venues(area, criteria, NAME_CANDIDATE_COUNT, now)

    def measure_similarity(row: VenueRow) -> float:
        return min(fuzz.partial_ratio(word, f" {row.search_name} ") for word in long_words)

    matches = [row for row in rows if measure_similarity(row) >= MIN_TYPO_SIMILARITY_PERCENT]
    return sorted(matches, key=measure_similarity, reverse=True)
