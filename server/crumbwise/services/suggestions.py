"""Answers "Where should I eat?"."""

from itertools import product
from typing import Any

from crumbwise.clock import get_now
from crumbwise.models.enums import Guidance, OpenState
from crumbwise.models.filter_tags import FeatureTag, format_guidance_tag
from crumbwise.services.nearest_venues import Area, Criteria, find_nearest_venues
from crumbwise.services.venue_filters import VenueFilters, build_tag_query
from crumbwise.services.venue_rows import VenueRow
from crumbwise.services.venue_summaries import summarize_result

SUGGESTION_COUNT = 3
SUGGESTION_RADIUS_METERS = 2000
SUGGESTED_GUIDANCE = (
    Guidance.DEDICATED,
    Guidance.WELL_PREPARED,
    Guidance.SOME_SAFEGUARDS,
    Guidance.UNKNOWN,
)


def suggest_venues(lat: float, lng: float, filters: VenueFilters) -> list[dict[str, Any]]:
    """Return open venues by guidance and then distance. Those with unknown hours fill the rest."""
    now = get_now()
    area = Area(lat, lng, SUGGESTION_RADIUS_METERS)
    open_states = [OpenState.OPEN] if filters.open_now else [OpenState.OPEN, OpenState.UNKNOWN]
    rows: list[VenueRow] = []
    for open_state, guidance in product(open_states, SUGGESTED_GUIDANCE):
        criteria = _build_criteria(filters, open_state, guidance)
        rows += find_nearest_venues(area, criteria, SUGGESTION_COUNT - len(rows), now)
        if len(rows) == SUGGESTION_COUNT:
            break
    return [summarize_result(row, now) for row in rows]


def _build_criteria(filters: VenueFilters, open_state: OpenState, guidance: Guidance) -> Criteria:
    required_tags = [format_guidance_tag(guidance)]
    if open_state is OpenState.OPEN:
        required_tags.append(FeatureTag.OPENING_HOURS)
    excluded_tags = [FeatureTag.NO_GF_OPTIONS_CAUTION]
    return Criteria(build_tag_query(filters, required_tags, excluded_tags), open_state)
