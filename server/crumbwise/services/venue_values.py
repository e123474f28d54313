"""The stored spelling of a cuisine and of a website, whether typed or imported."""

import re

from marshmallow import ValidationError, validate

from crumbwise.services.text import normalize_text

INVALID_WEBSITE_MESSAGE = "Not a valid web address."
URL_SCHEME_PATTERN = re.compile(r"[a-z][a-z0-9+-]*:", re.IGNORECASE)
USER_INFO_PATTERN = re.compile(r"[^/]*//[^/?#]*@")

validate_url = validate.URL(schemes={"http", "https"}, error=INVALID_WEBSITE_MESSAGE)


def create_cuisine_slug(name: str) -> str:
    """Return "Coffee Shop" as `coffee_shop`."""
    return normalize_text(name).replace(" ", "_")


def normalize_website(address: str) -> str:
    """Return "example.org" as "https://example.org". Raise ValidationError unless it is HTTP(S)."""
    url = address if URL_SCHEME_PATTERN.match(address) else f"https://{address}"
    # An email address would pass as a URL with a user name, which also disguises the real host.
    if USER_INFO_PATTERN.match(url):
        raise ValidationError(INVALID_WEBSITE_MESSAGE)
    return validate_url(url)
