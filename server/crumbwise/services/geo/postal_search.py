"""Finds postal codes as typed: alone, beside a town or a country, or in an address."""

import re
from collections.abc import Iterator, Sequence
from typing import Any, NamedTuple

from sqlalchemy import Row, Text, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY

from crumbwise.extensions import db
from crumbwise.models.postal_code import PostalCode
from crumbwise.services.geo.ranking import Origin, PlaceResult, build_distance
from crumbwise.services.geo.search_terms import QualifierMatch, match_qualifiers
from crumbwise.services.text import normalize_text

MAX_POSTAL_CODE_COUNT = 20
MAX_WORDS_PER_CODE = 2
MIN_LOCALITY_WORD_LENGTH = 4

# The table holds only the area of these countries' codes, which is the pattern's first group.
AREA_PATTERNS = {
    ("AR",): re.compile(r"[a-z](\d{4})(?: ?[a-z]{3})?"),
    ("CA",): re.compile(r"([a-z]\d[a-z]) ?\d(?:[a-z]\d?)?"),
    ("GB", "GG", "IM", "JE"): re.compile(r"([a-z]{1,2}\d[a-z\d]?)(?: \d[a-z]?| ?\d[a-z]{2})"),
    ("IE",): re.compile(r"([a-z]\d[\dw]) ?[a-z\d]{4}"),
    ("MT",): re.compile(r"([a-z]{3}) ?\d{4}"),
    ("NL",): re.compile(r"(\d{4}) ?[a-z]{1,2}"),
    ("PT",): re.compile(r"(\d{4}) ?\d{3}"),
    ("US", "PR", "VI", "GU"): re.compile(r"(\d{5})(?: \d{1,3}| ?\d{4})"),
}

# The order of the countries that share a code when the diner's position is unknown.
# All others follow in alphabetical order.
PREFERRED_COUNTRY_CODES = ("US", "GB", "IE", "CA", "AU", "DE", "FI", "FR", "IT", "ES", "NL")
COUNTRY_RANKS = {country_code: rank for rank, country_code in enumerate(PREFERRED_COUNTRY_CODES)}

SEARCH_STATEMENT = select(
    *PostalCode.__table__.c, build_distance(PostalCode).label("distance")
).where(PostalCode.search_key == any_(bindparam("search_keys", type_=ARRAY(Text))))


class Interpretation(NamedTuple):
    """One way to read a query: a code, the countries that it suits, and the remaining words."""

    search_key: str
    country_codes: tuple[str, ...] | None
    qualifiers: list[str]


class Match(NamedTuple):
    row: Row[Any]
    quality: QualifierMatch


def search_postal_codes(words: list[str], origin: Origin) -> list[PlaceResult]:
    """Return the postal codes that match normalised `words`, nearest first."""
    interpretations = list(_list_interpretations(words))
    if not interpretations:
        return []
    search_keys = [interpretation.search_key for interpretation in interpretations]
    rows = db.session.execute(SEARCH_STATEMENT, {"search_keys": search_keys, **origin._asdict()})
    matches = sorted(_select_best_match_per_country(rows.all(), interpretations), key=_get_sort_key)
    return [
        PlaceResult(row.name, row.region, row.country_code, row.lat, row.lng, row.code)
        for row, _quality in matches[:MAX_POSTAL_CODE_COUNT]
    ]


def _list_interpretations(words: list[str]) -> Iterator[Interpretation]:
    """Yield the most specific interpretation first."""
    for word_count in range(MAX_WORDS_PER_CODE, 0, -1):
        for start in range(len(words) - word_count + 1):
            code = " ".join(words[start : start + word_count])
            if not re.search(r"\d", code):
                continue
            qualifiers = words[:start] + words[start + word_count :]
            yield Interpretation(code.replace(" ", ""), None, qualifiers)
            for country_codes, pattern in AREA_PATTERNS.items():
                if match := pattern.fullmatch(code):
                    yield Interpretation(match[1], country_codes, qualifiers)


def _select_best_match_per_country(
    rows: Sequence[Row[Any]], interpretations: list[Interpretation]
) -> list[Match]:
    matches_by_country: dict[str, Match] = {}
    for search_key, country_codes, qualifiers in interpretations:
        for row in rows:
            suits_country = country_codes is None or row.country_code in country_codes
            if row.search_key != search_key or not suits_country:
                continue
            if quality := _match_row(row, qualifiers):
                matches_by_country.setdefault(row.country_code, Match(row, quality))
    matches = list(matches_by_country.values())
    return [match for match in matches if match.quality > QualifierMatch.SOME_WORDS] or matches


def _match_row(row: Row[Any], qualifiers: list[str]) -> QualifierMatch:
    if quality := match_qualifiers(qualifiers, row.country_code, row.region, row.name):
        return quality
    # A whole address also holds a street, so one word of the locality or region has to suffice.
    row_words = normalize_text(f"{row.name} {row.region or ''}").split()
    is_address = any(len(word) >= MIN_LOCALITY_WORD_LENGTH for word in {*row_words} & {*qualifiers})
    return QualifierMatch.SOME_WORDS if is_address else QualifierMatch.NONE


def _get_sort_key(match: Match) -> tuple[int, float, int, str]:
    row = match.row
    country_rank = COUNTRY_RANKS.get(row.country_code, len(COUNTRY_RANKS))
    return -match.quality, row.distance, country_rank, row.country_code
