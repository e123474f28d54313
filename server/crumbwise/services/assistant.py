"""Drafts the questions to ask a venue, by rule, from the topics and the venue's data."""

import re
import uuid
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum

from crumbwise.models.venue import Venue
from crumbwise.services.aggregates import get_statistics
from crumbwise.services.phrases import (
    DEFAULT_LANGUAGE,
    PHRASES,
    QUESTION_TEMPLATES,
    QuestionTemplate,
    Topic,
    get_country_language,
)
from crumbwise.services.venue_details import get_current_venue


class DraftFormat(StrEnum):
    IN_PERSON = "in_person"
    MESSAGE = "message"


class Reason(StrEnum):
    """Why a question suits the venue."""

    DISPUTED = "disputed"
    UNREPORTED = "unreported"
    CUISINE = "cuisine"


@dataclass(frozen=True)
class Question:
    id: str
    topic: Topic
    text: str
    translation: str | None = None
    report_field: str | None = None
    reason: Reason | None = None


@dataclass(frozen=True)
class Draft:
    language: str
    questions: Sequence[Question]
    draft_text: str


def create_draft(
    *,
    topics: Collection[Topic],
    venue_id: uuid.UUID | None,
    draft_format: DraftFormat,
    language: str | None,
    user_language: str,
    custom_text: str,
) -> Draft:
    """Draft in `language`, which defaults to that of the venue's country."""
    venue = get_current_venue(venue_id) if venue_id else None
    language = language or (get_country_language(venue.country_code) if venue else DEFAULT_LANGUAGE)
    questions = [
        Question(
            id=template.id,
            topic=template.topic,
            text=PHRASES[language]["questions"][template.id],
            translation=(
                None
                if user_language == language
                else PHRASES[user_language]["questions"][template.id]
            ),
            report_field=template.report_field,
            reason=_get_reason(template, venue) if venue else None,
        )
        for template in QUESTION_TEMPLATES
        if template.topic in topics and _is_applicable(template, venue)
    ]
    questions.sort(key=_get_sort_key)
    if custom_text:
        questions.append(Question(id="custom", topic=Topic.CUSTOM, text=custom_text))
    return Draft(language, questions, _format_draft_text(questions, draft_format, language))


def _is_applicable(template: QuestionTemplate, venue: Venue | None) -> bool:
    if template.venue_tags:
        return venue is not None and not template.venue_tags.isdisjoint(
            [venue.category, *venue.cuisines]
        )
    if template.requires_claim and template.report_field:
        return venue is not None and _get_tally(venue, template.report_field)["yes"] > 0
    return True


def _get_reason(template: QuestionTemplate, venue: Venue) -> Reason | None:
    if template.venue_tags:
        return Reason.CUISINE
    if template.report_field is None:
        return None
    tally = _get_tally(venue, template.report_field)
    if tally["yes"] and tally["no"]:
        return Reason.DISPUTED
    if not tally["yes"] and not tally["no"]:
        return Reason.UNREPORTED
    return None


def _get_tally(venue: Venue, report_field: str) -> Mapping[str, int]:
    column_name = re.sub("([A-Z])", r"_\1", report_field).lower()
    return get_statistics(venue)["tallies"][column_name]


def _get_sort_key(question: Question) -> tuple[bool, bool]:
    """Sort disputed questions first and unreported ones second."""
    return question.reason != Reason.DISPUTED, question.reason != Reason.UNREPORTED


def _format_draft_text(
    questions: Sequence[Question], draft_format: DraftFormat, language: str
) -> str:
    question_list = "\n".join(
        f"{number}. {question.text}" for number, question in enumerate(questions, start=1)
    )
    if draft_format == DraftFormat.IN_PERSON:
        return question_list
    message = PHRASES[language]["message"]
    return "\n\n".join([message["opening"], question_list, message["closing"]])
