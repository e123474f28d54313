"""Refuses text that holds plainly abusive words."""

from functools import cache
from pathlib import Path

from glin_profanity import Filter, normalize_unicode

from crumbwise.errors import ApiError

ALLOWED_WORDS_PATH = Path(__file__).with_name("allowed_words.txt")
# The filter matches whole words, and its dictionaries lack these inflections and insults.
ADDITIONAL_WORDS = [
    *("arseholes", "assholes", "cunts", "dickhead", "dickheads", "fucked", "fuckers"),
    *("motherfuckers", "niggas", "niggers", "sluts", "twats", "wanker", "wankers", "whore"),
    *("whores", "connards", "salopes", "putas", "maricones", "stronzi", "arschlöcher"),
]


class AbusiveTextError(ApiError):
    status = 422
    code = "abusive_text"
    message = "Please remove the offensive language and try again."


def reject_abusive_text(**text_by_field: str | None) -> None:
    """Raise `AbusiveTextError` for the offending fields. Keywords are the request's field names."""
    fields = {
        field_name: [f"Please remove or reword “{words[0]}”."]
        for field_name, text in text_by_field.items()
        if text and (words := _find_abusive_words(text))
    }
    if fields:
        raise AbusiveTextError(fields=fields)


def _find_abusive_words(text: str) -> list[str]:
    # The filter reads an accented letter as a word boundary, and would find "culo" in "artículo".
    return _get_filter().check_profanity(normalize_unicode(text))["profane_words"]


@cache
def _get_filter() -> Filter:
    lines = ALLOWED_WORDS_PATH.read_text(encoding="utf-8").splitlines()
    entries = [entry for line in lines if not line.startswith("#") for entry in line.split(",")]
    allowed_entries = [entry.strip() for entry in entries if entry.strip()]
    return Filter(
        {
            "languages": ["arabic", "english", "french", "german", "italian", "spanish"],
            "custom_words": ADDITIONAL_WORDS,
            # `ignore_words` removes dictionary entries; `whitelist` protects longer phrases.
            "ignore_words": [*allowed_entries, *map(normalize_unicode, allowed_entries)],
            "whitelist": [entry for entry in allowed_entries if " " in entry],
        }
    )
