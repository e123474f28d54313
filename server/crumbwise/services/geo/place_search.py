"""Resolves what a diner typed to postal codes and towns."""

from crumbwise.services.geo.postal_search import search_postal_codes
from crumbwise.services.geo.ranking import Origin, PlaceResult
from crumbwise.services.geo.town_search import search_towns
from crumbwise.services.text import normalize_text


def search_places(query: str, origin: Origin) -> list[PlaceResult]:
    words = normalize_text(query).split()
    if not words:
        return []
    return [*search_postal_codes(words, origin), *search_towns(words, origin)]
