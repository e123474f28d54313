"""Resolves what a diner typed to postal codes and towns."""

import math
import re

from crumbwise.services.geo.postal_search import search_postal_codes
from crumbwise.services.geo.ranking import Origin, PlaceResult
from crumbwise.services.geo.town_search import search_towns
from crumbwise.services.text import normalize_text

DISTRICT_NUMBER_PATTERN = re.compile(r"\d\d?(?:e|eme|er)?")
MAX_DISTRICT_DISTANCE_DEGREES = 0.3


def search_places(query: str, origin: Origin) -> list[PlaceResult]:
    words = normalize_text(query).split()
    if not words:
        return []
    results = [*search_postal_codes(words, origin), *search_towns(words, origin)]
    return results or _search_districts(query, origin)


def _search_districts(query: str, origin: Origin) -> list[PlaceResult]:
    """Find the city of "Dublin 2", and the district of "Kallio, Helsinki" or "Kallio Helsinki"."""
    head, _, tail = query.rpartition("," if "," in query else " ")
    head_words, tail_words = normalize_text(head).split(), normalize_text(tail).split()
    if not head_words or not tail_words:
        return []
    if DISTRICT_NUMBER_PATTERN.fullmatch("".join(tail_words)):
        return search_towns(head_words, origin)
    cities = search_towns(tail_words, origin)
    if not cities:
        return []
    center = cities[0].lat, cities[0].lng
    return [
        town
        for town in search_towns(head_words, Origin(*center))
        if math.dist((town.lat, town.lng), center) <= MAX_DISTRICT_DISTANCE_DEGREES
    ]
