"""Translates a search's filters to a query on `Venue.filter_tags`."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import TSQUERY

from crumbwise.models.enums import DietaryTag, Guidance, MealType
from crumbwise.models.filter_tags import (
    FeatureTag,
    format_diet_tag,
    format_guidance_tag,
    format_meal_tag,
)
from crumbwise.models.venue import Venue

RANKED_GUIDANCE = (
    Guidance.DEDICATED,
    Guidance.WELL_PREPARED,
    Guidance.SOME_SAFEGUARDS,
    Guidance.HIGHER_RISK,
)

MATCHES_TAG_QUERY = Venue.filter_tags.bool_op("@@")(bindparam("tag_query", type_=TSQUERY))


@dataclass(frozen=True)
class VenueFilters:
    # Slugs of letters, digits and underscores, which need no escaping in a `tsquery`.
    cuisine: Sequence[str] = ()
    meal: Sequence[MealType] = ()
    diet: Sequence[DietaryTag] = ()
    min_guidance: Guidance | None = None
    has_reports: bool = False
    open_now: bool = False
    dedicated_fryer: bool = False
    separate_prep: bool = False


def build_tag_query(
    filters: VenueFilters, required_tags: Sequence[str] = (), excluded_tags: Sequence[str] = ()
) -> str:
    """Return the `tag_query` of `MATCHES_TAG_QUERY`, or "" if every venue passes.

    Open now only requires opening hours here; the caller evaluates them.
    """
    is_required_by_tag = {
        FeatureTag.REPORTS: filters.has_reports,
        FeatureTag.OPENING_HOURS: filters.open_now,
        FeatureTag.DEDICATED_FRYER: filters.dedicated_fryer,
        FeatureTag.SEPARATE_PREP: filters.separate_prep,
    }
    alternatives: list[Sequence[str]] = [
        filters.cuisine,
        [format_meal_tag(meal_type) for meal_type in filters.meal],
        [format_guidance_tag(guidance) for guidance in _list_guidance_from(filters.min_guidance)],
        *([format_diet_tag(dietary_tag)] for dietary_tag in filters.diet),
        *([tag] for tag, is_required in is_required_by_tag.items() if is_required),
        *([tag] for tag in required_tags),
    ]
    terms = [f"({' | '.join(map(_quote_tag, tags))})" for tags in alternatives if tags]
    return " & ".join([*terms, *(f"!{_quote_tag(tag)}" for tag in excluded_tags)])


def _list_guidance_from(min_guidance: Guidance | None) -> Sequence[Guidance]:
    return RANKED_GUIDANCE[: RANKED_GUIDANCE.index(min_guidance) + 1] if min_guidance else ()


def _quote_tag(tag: str) -> str:
    return f"'{tag}'"
