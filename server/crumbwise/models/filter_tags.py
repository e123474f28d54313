"""The tags that PostgreSQL derives from a venue's columns, one for each filter that it passes.

They are a `tsvector` because a GiST index can hold that type beside the location, so that a nearest
search skips the venues that fail a filter without reading their rows. A cuisine is its own tag.
"""

from enum import StrEnum

from crumbwise.models.enums import CautionKind, DietaryTag, Guidance, MealType


class FeatureTag(StrEnum):
    REPORTS = "has:reports"
    OPENING_HOURS = "has:opening_hours"
    DEDICATED_FRYER = "has:dedicated_fryer"
    SEPARATE_PREP = "has:separate_prep"
    NO_GF_OPTIONS_CAUTION = "has:no_gf_options_caution"


def format_meal_tag(meal_type: MealType) -> str:
    return f"meal:{meal_type}"


def format_diet_tag(dietary_tag: DietaryTag) -> str:
    return f"diet:{dietary_tag}"


def format_guidance_tag(guidance: Guidance) -> str:
    return f"guidance:{guidance}"


def build_filter_tags_sql() -> str:
    """Return the column's expression, with the casts that PostgreSQL prints for Alembic."""
    cases = ", ".join(
        f"CASE WHEN {condition} THEN '{tag}'::text ELSE NULL::text END"
        for tag, condition in _map_tags_to_conditions().items()
    )
    return f"array_to_tsvector(cuisines || array_remove(ARRAY[{cases}], NULL::text))"


def _map_tags_to_conditions() -> dict[str, str]:
    has_guidance = {guidance: f"guidance::text = '{guidance}'::text" for guidance in Guidance}
    has_diet = {diet: f"'{diet}'::text = ANY (dietary_tags)" for diet in DietaryTag}
    is_dedicated = has_guidance[Guidance.DEDICATED]
    has_no_options = f"""cautions @> '[{{"kind": "{CautionKind.NO_GF_OPTIONS}"}}]'::jsonb"""
    has_diet[DietaryTag.GLUTEN_FREE] = (
        f"{is_dedicated} OR (({has_diet[DietaryTag.GLUTEN_FREE]} OR has_reported_gf_options) "
        f"AND NOT {has_no_options})"
    )
    return {
        **{format_guidance_tag(guidance): sql for guidance, sql in has_guidance.items()},
        **{format_diet_tag(diet): sql for diet, sql in has_diet.items()},
        **{
            format_meal_tag(meal): f"'{meal}'::text = ANY (meal_types || reported_meal_types)"
            for meal in MealType
        },
        FeatureTag.REPORTS: "report_count > 0",
        FeatureTag.OPENING_HOURS: "opening_hours IS NOT NULL",
        FeatureTag.DEDICATED_FRYER: f"{is_dedicated} OR has_reported_dedicated_fryer",
        FeatureTag.SEPARATE_PREP: f"{is_dedicated} OR has_reported_separate_prep",
        FeatureTag.NO_GF_OPTIONS_CAUTION: has_no_options,
    }
