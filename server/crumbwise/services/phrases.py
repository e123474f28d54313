"""Loads `crumbwise/phrases/`, whose JSON files the app bundles as well."""

import json
from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from pathlib import Path
from typing import Any

PHRASES_DIRECTORY = Path(__file__).parent.parent / "phrases"
DEFAULT_LANGUAGE = "en"


class Topic(StrEnum):
    FRYERS = "fryers"
    PREP_AREAS = "prep_areas"
    INGREDIENTS = "ingredients"
    SAUCES = "sauces"
    STAFF_TRAINING = "staff_training"
    CUSTOM = "custom"


@dataclass(frozen=True)
class QuestionTemplate:
    id: str
    topic: Topic
    # The report field, in the API's spelling, that the answer fills.
    report_field: str | None
    # If not empty, the question applies only to a venue with one of these cuisines or categories.
    venue_tags: frozenset[str]
    # If true, the question applies only once a report has answered `report_field` with yes.
    requires_claim: bool


def _read_json(relative_path: str) -> Any:
    return json.loads((PHRASES_DIRECTORY / relative_path).read_bytes())


LANGUAGES: Mapping[str, Mapping[str, Any]] = _read_json("languages.json")

# Indexed by language code, section and key.
PHRASES: Mapping[str, Mapping[str, Mapping[str, str]]] = {
    language: _read_json(f"locales/{language}.json") for language in LANGUAGES
}

QUESTION_TEMPLATES = tuple(
    QuestionTemplate(
        id=entry["id"],
        topic=Topic(entry["topic"]),
        report_field=entry.get("reportField"),
        venue_tags=frozenset(entry.get("venueTags", ())),
        requires_claim=entry.get("requiresClaim", False),
    )
    for entry in _read_json("questions.json")
)


def get_country_language(country_code: str | None) -> str:
    """Return the language of an ISO 3166-1 `country_code`, or English if it has no phrases."""
    for language, details in LANGUAGES.items():
        if country_code in details["countryCodes"]:
            return language
    return DEFAULT_LANGUAGE
