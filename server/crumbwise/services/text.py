"""Text normalisation for matching names."""

import re

from anyascii import anyascii


def normalize_text(text: str) -> str:
    """Return lower-case ASCII words without accents or punctuation: "Joe's Café" is "joes cafe"."""
    ascii_text = anyascii(text).lower()
    return " ".join(re.findall(r"[a-z0-9]+", re.sub(r"['`]", "", ascii_text)))
