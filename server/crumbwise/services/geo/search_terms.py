"""The keys under which places and postal codes are stored, and the words that narrow a search."""

import json
from collections.abc import Sequence
from enum import IntEnum
from functools import cache, lru_cache

from crumbwise.config import DATA_DIRECTORY
from crumbwise.services.text import normalize_text

COUNTRY_NAMES_PATH = DATA_DIRECTORY / "country_names.json"


class QualifierMatch(IntEnum):
    """How the words beside a name fit a place: "MI" is Michigan's code, and begins Mississippi."""

    NONE = 0
    SOME_WORDS = 1
    PREFIXES = 2
    WHOLE_WORDS = 3


def create_search_key(text: str) -> str:
    """Return `text` as lower-case ASCII letters and digits: "São Paulo" is "saopaulo"."""
    return normalize_text(text).replace(" ", "")


def get_prefix_upper_bound(prefix: str) -> str:
    """Return a string that sorts after every search key that starts with `prefix`."""
    return f"{prefix}~"


def match_qualifiers(
    qualifiers: Sequence[str], country_code: str, *names: str | None
) -> QualifierMatch:
    """Compare `qualifiers` with the words of the country's names and of `names`."""
    if not qualifiers:
        return QualifierMatch.WHOLE_WORDS
    words = _list_context_words(country_code, names)
    if words.issuperset(qualifiers):
        return QualifierMatch.WHOLE_WORDS
    if all(any(word.startswith(qualifier) for word in words) for qualifier in qualifiers):
        return QualifierMatch.PREFIXES
    return QualifierMatch.NONE


@lru_cache(maxsize=1024)
def _list_context_words(country_code: str, names: tuple[str | None, ...]) -> frozenset[str]:
    country_names = _load_country_names().get(country_code, [])
    phrases = [normalize_text(name) for name in (country_code, *country_names, *names) if name]
    # Initials make "BC" match British Columbia, and "UK" the United Kingdom.
    initials = ["".join(word[0] for word in phrase.split()) for phrase in phrases]
    return frozenset(" ".join([*phrases, *initials]).split())


@cache
def _load_country_names() -> dict[str, list[str]]:
    return json.loads(COUNTRY_NAMES_PATH.read_bytes())
