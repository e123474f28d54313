"""Converts the tags of an OpenStreetMap element to the fields of a map point."""

import re
import unicodedata
from collections.abc import Mapping
from enum import StrEnum
from typing import NamedTuple

from marshmallow import ValidationError

from crumbwise.models.enums import Category, DietaryTag, MealType
from crumbwise.models.venue import (
    MAX_ADDRESS_LENGTH,
    MAX_CUISINE_COUNT,
    MAX_CUISINE_LENGTH,
    MAX_NAME_LENGTH,
    MAX_OPENING_HOURS_LENGTH,
    MAX_PHONE_LENGTH,
    MAX_WEBSITE_LENGTH,
)
from crumbwise.services.geo.osm_reader import OsmElement, Position
from crumbwise.services.locations import get_country_code
from crumbwise.services.text import normalize_text
from crumbwise.services.venue_values import create_cuisine_slug, normalize_website

CATEGORY_BY_TAG = {
    ("shop", "bakery"): Category.BAKERY,
    ("amenity", "restaurant"): Category.RESTAURANT,
    ("amenity", "cafe"): Category.CAFE,
    ("amenity", "ice_cream"): Category.CAFE,
    ("amenity", "fast_food"): Category.FAST_FOOD,
    ("amenity", "pub"): Category.PUB,
    ("amenity", "bar"): Category.PUB,
    ("amenity", "biergarten"): Category.PUB,
    ("amenity", "food_court"): Category.OTHER,
}
FOOD_TAGS = tuple(CATEGORY_BY_TAG)

# diet:lactose_free is absent on purpose: lactose-free food can contain milk.
DIETARY_TAG_BY_KEY = {
    "diet:gluten_free": DietaryTag.GLUTEN_FREE,
    "diet:dairy_free": DietaryTag.DAIRY_FREE,
    "diet:vegan": DietaryTag.VEGAN,
    "diet:nut_free": DietaryTag.NUT_AWARE,
}
OFFERED_DIET_VALUES = ("yes", "only")
MEAL_TYPE_BY_NAME = {
    "breakfast": MealType.BREAKFAST,
    "brunch": MealType.BREAKFAST,
    "lunch": MealType.LUNCH,
    "dinner": MealType.DINNER,
}
# These write "10 High Street". Most other countries write "Mikonkatu 10".
NUMBER_FIRST_COUNTRY_CODES = frozenset(
    "AU CA FR GB GG HK IE IM IN JE KH LK LU MC MT MY NZ PH SG TH US VN ZA".split()  # noqa: SIM905
)
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f]")


class SkipReason(StrEnum):
    NO_NAME = "no name"
    LONG_NAME = f"name longer than {MAX_NAME_LENGTH} characters"
    NOT_PUBLIC = "disused or private"
    NO_POSITION = "no position: its nodes are not in the file"
    NO_ID = "not uploaded to OpenStreetMap: its id is not positive"


class MapPointRow(NamedTuple):
    osm_id: str
    name: str
    search_name: str
    category: str
    cuisines: list[str]
    meal_types: list[str]
    dietary_tags: list[str]
    lat: float
    lng: float
    address: str
    opening_hours: str | None
    phone: str | None
    website: str | None


def convert_element(element: OsmElement) -> MapPointRow | SkipReason:
    """Convert an element that has one of FOOD_TAGS. A value that a venue cannot hold is omitted."""
    tags = {key: _clean_text(value) for key, value in element.tags.items()}
    name = _get_first_value(tags, "name", "name:en", "brand")
    if element.id <= 0:
        return SkipReason.NO_ID
    if not name:
        return SkipReason.NO_NAME
    if len(name) > MAX_NAME_LENGTH:
        return SkipReason.LONG_NAME
    if tags.get("disused") == "yes" or tags.get("access") in ("private", "no"):
        return SkipReason.NOT_PUBLIC
    if element.position is None:
        return SkipReason.NO_POSITION

    category = next(CATEGORY_BY_TAG[tag] for tag in FOOD_TAGS if tag in tags.items())
    cuisines = _parse_cuisines(tags)
    return MapPointRow(
        osm_id=f"{element.type}/{element.id}",
        name=name,
        search_name=normalize_text(name),
        category=category.value,
        cuisines=cuisines,
        meal_types=_parse_meal_types(tags, category, cuisines),
        dietary_tags=[
            dietary_tag.value
            for key, dietary_tag in DIETARY_TAG_BY_KEY.items()
            if tags.get(key, "").lower() in OFFERED_DIET_VALUES
        ],
        lat=element.position[0],
        lng=element.position[1],
        address=_limit_length(_format_address(tags, element.position), MAX_ADDRESS_LENGTH) or "",
        opening_hours=_limit_length(tags.get("opening_hours", ""), MAX_OPENING_HOURS_LENGTH),
        phone=_limit_length(_parse_phone(tags), MAX_PHONE_LENGTH),
        website=_limit_length(_parse_website(tags), MAX_WEBSITE_LENGTH),
    )


def _clean_text(text: str) -> str:
    return " ".join(unicodedata.normalize("NFC", CONTROL_CHARACTER_PATTERN.sub(" ", text)).split())


def _get_first_value(tags: Mapping[str, str], *keys: str) -> str:
    return next((tags[key] for key in keys if tags.get(key)), "")


def _limit_length(text: str, max_length: int) -> str | None:
    return text if 0 < len(text) <= max_length else None


def _parse_cuisines(tags: Mapping[str, str]) -> list[str]:
    names = re.split("[;,]", tags.get("cuisine", ""))
    if tags.get("amenity") == "ice_cream":
        names.append("ice_cream")
    slugs = dict.fromkeys(map(create_cuisine_slug, names))
    return [slug for slug in slugs if 0 < len(slug) <= MAX_CUISINE_LENGTH][:MAX_CUISINE_COUNT]


def _parse_meal_types(
    tags: Mapping[str, str], category: Category, cuisines: list[str]
) -> list[str]:
    meal_types = {
        meal_type
        for name, meal_type in MEAL_TYPE_BY_NAME.items()
        if name in cuisines or tags.get(name, "no") != "no"
    }
    if category is Category.BAKERY:
        meal_types.add(MealType.BAKERY)
    return [meal_type.value for meal_type in MealType if meal_type in meal_types]


def _format_address(tags: Mapping[str, str], position: Position) -> str:
    street = _get_first_value(tags, "addr:street", "addr:place")
    number = tags.get("addr:housenumber")
    if street and number:
        is_number_first = get_country_code(*position) in NUMBER_FIRST_COUNTRY_CODES
        street = f"{number} {street}" if is_number_first else f"{street} {number}"
    return ", ".join(filter(None, [street, tags.get("addr:city")]))


def _parse_phone(tags: Mapping[str, str]) -> str:
    numbers = _get_first_value(tags, "phone", "contact:phone", "contact:mobile")
    return re.split("[;,]", numbers)[0].strip()


def _parse_website(tags: Mapping[str, str]) -> str:
    address = _get_first_value(tags, "website", "contact:website").split(";")[0].strip()
    try:
        return normalize_website(address)
    except ValidationError:
        return ""
