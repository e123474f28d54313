"""Input fields that several schemas share."""

import re
import unicodedata
from typing import Any

from marshmallow import fields, validate

# Control characters other than tab and line ends, and surrogates, which UTF-8 cannot encode.
INVALID_CHARACTER_PATTERN = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\x7f\ud800-\udfff]")
# These come with pasted text: the zero-width space, word joiner and byte order mark, direction
# overrides, and direction marks at either end.
INVISIBLE_CHARACTER_PATTERN = re.compile(
    r"[\u200b\u2060\ufeff\u202a-\u202e]|^[\s\u200e\u200f]+|[\u200e\u200f]$"
)


class Text(fields.String):
    """Text that a person typed: trimmed, in NFC, and on one line unless `is_multiline`."""

    default_error_messages = {"invalid_character": "Contains a character that isn’t allowed."}  # noqa: RUF012

    def __init__(
        self, max_length: int, *, min_length: int = 0, is_multiline: bool = False, **kwargs: Any
    ) -> None:
        super().__init__(**kwargs)
        self.validators.insert(0, validate.Length(min_length or None, max_length))
        self.is_multiline = is_multiline

    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        if INVALID_CHARACTER_PATTERN.search(text):
            raise self.make_error("invalid_character")
        text = unicodedata.normalize("NFC", INVISIBLE_CHARACTER_PATTERN.sub("", text)).strip()
        return "\n".join(text.splitlines()) if self.is_multiline else " ".join(text.split())


class Latitude(fields.Float):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=validate.Range(-90, 90), **kwargs)


class Longitude(fields.Float):
    """Wraps a value from a map that repeats the world: 373.35 becomes 13.35."""

    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> float:
        longitude = super()._deserialize(value, attr, data, **kwargs)
        return longitude if -180 <= longitude <= 180 else round((longitude + 180) % 360 - 180, 9)
