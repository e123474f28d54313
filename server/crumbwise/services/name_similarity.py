"""Decides whether two names of neighbouring venues denote the same business."""

import re
from dataclasses import dataclass

from rapidfuzz import fuzz

from crumbwise.services.text import normalize_text

MIN_SIMILARITY_PERCENT = 85

STOP_WORDS = frozenset(
    ["and", "das", "de", "der", "die", "el", "et", "il", "la", "le", "les", "the", "und"]
)
WORDS_BY_BUSINESS_TYPE = {
    "bakery": "bageri backerei bakery bakkerij boulangerie leipomo panaderia patisserie",
    "bar": "baari bar inn pub tavern",
    "cafe": "cafe cafeteria caffe coffee kafe kaffee kahvila",
    "restaurant": (
        "bistro brasserie diner grill kitchen osteria pizza pizzeria ravintola restaurang "
        "restaurant restaurante ristorante trattoria"
    ),
}
BUSINESS_TYPE_BY_WORD = {
    word: business_type
    for business_type, words in WORDS_BY_BUSINESS_TYPE.items()
    for word in words.split()
}


@dataclass(frozen=True)
class ParsedName:
    words: list[str]
    distinctive_words: list[str]
    business_types: set[str]
    numbers: list[str]


def are_names_similar(first_name: str, second_name: str) -> bool:
    """Ignore case, accents, punctuation, word order, a typo, and a word such as "Restaurant".

    The diner cannot overrule a match, so names that differ in a number or in the type of business
    ("Eagle Cafe" and "Eagle Bakery") never match.
    """
    first, second = _parse_name(first_name), _parse_name(second_name)
    if not first.words or not second.words:
        return first_name.casefold() == second_name.casefold()
    if not first.distinctive_words or not second.distinctive_words:
        return first.words == second.words
    if _are_conflicting(first, second):
        return False
    return _is_prefix(first.words, second.words) or _are_words_similar(
        first.distinctive_words, second.distinctive_words
    )


def _parse_name(name: str) -> ParsedName:
    text = normalize_text(name)
    words = [word for word in text.split() if word not in STOP_WORDS]
    return ParsedName(
        words=words,
        distinctive_words=[word for word in words if word not in BUSINESS_TYPE_BY_WORD],
        business_types={
            BUSINESS_TYPE_BY_WORD[word] for word in words if word in BUSINESS_TYPE_BY_WORD
        },
        numbers=re.findall(r"\d+", text),
    )


def _are_conflicting(first: ParsedName, second: ParsedName) -> bool:
    if first.numbers and second.numbers and first.numbers != second.numbers:
        return True
    are_types_stated = bool(first.business_types and second.business_types)
    return are_types_stated and first.business_types.isdisjoint(second.business_types)


def _is_prefix(first_words: list[str], second_words: list[str]) -> bool:
    """Match a name with a suffix for its branch, as in "Fazer" and "Fazer Kamppi"."""
    return all(first == second for first, second in zip(first_words, second_words, strict=False))


def _are_words_similar(first_words: list[str], second_words: list[str]) -> bool:
    similarity = max(
        fuzz.ratio("".join(first_words), "".join(second_words)),
        fuzz.ratio("".join(sorted(first_words)), "".join(sorted(second_words))),
    )
    return similarity >= MIN_SIMILARITY_PERCENT
