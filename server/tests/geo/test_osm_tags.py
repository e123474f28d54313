import pytest

from crumbwise.services.geo.osm_reader import OsmElement
from crumbwise.services.geo.osm_tags import SkipReason, convert_element

HELSINKI = (60.17, 24.94)
LONDON = (51.52, -0.09)


def convert_tags(tags, position=HELSINKI, element_id=1):
    all_tags = {"amenity": "restaurant", "name": "Aino", **tags}
    return convert_element(OsmElement("node", element_id, all_tags, position))


@pytest.mark.parametrize(
    ("tags", "field_name", "expected_value"),
    [
        ({"name": " Cafe\u0301\n Aino "}, "name", "Café Aino"),
        ({"name": "", "brand": "Hesburger"}, "name", "Hesburger"),
        ({"amenity": "bar"}, "category", "pub"),
        ({"amenity": "cafe", "shop": "bakery"}, "category", "bakery"),
        ({"cuisine": "Pizza; döner,pizza;;tex-mex"}, "cuisines", ["pizza", "doner", "tex_mex"]),
        ({"amenity": "ice_cream"}, "cuisines", ["ice_cream"]),
        ({"cuisine": "brunch", "lunch": "buffet"}, "meal_types", ["breakfast", "lunch"]),
        ({"dinner": "no"}, "meal_types", []),
        ({"diet:vegan": "only", "diet:nut_free": "yes"}, "dietary_tags", ["vegan", "nut_aware"]),
        ({"diet:lactose_free": "yes"}, "dietary_tags", []),
        ({"contact:phone": "+358 9 123; +358 9 456"}, "phone", "+358 9 123"),
        ({"opening_hours": "ask at the bar"}, "opening_hours", "ask at the bar"),
        ({"opening_hours": "Mo 10:00-12:00; " * 20}, "opening_hours", None),
        ({"website": "www.example.org/menu"}, "website", "https://www.example.org/menu"),
        ({"website": "http://example.org;http://example.com"}, "website", "http://example.org"),
        ({"website": "javascript:alert(1)"}, "website", None),
        ({"website": "info@example.org"}, "website", None),
        ({"addr:housenumber": "3"}, "address", ""),
    ],
)
def test_converts_a_tag(tags, field_name, expected_value):
    assert getattr(convert_tags(tags), field_name) == expected_value


@pytest.mark.parametrize(
    ("position", "expected_address"), [(HELSINKI, "Main 3, Town"), (LONDON, "3 Main, Town")]
)
def test_house_number_follows_the_countrys_convention(position, expected_address):
    tags = {"addr:street": "Main", "addr:housenumber": "3", "addr:city": "Town"}

    assert convert_tags(tags, position).address == expected_address


@pytest.mark.parametrize(
    ("tags", "expected_reason"),
    [
        ({"name": " "}, SkipReason.NO_NAME),
        ({"name": "a" * 121}, SkipReason.LONG_NAME),
        ({"disused": "yes"}, SkipReason.NOT_PUBLIC),
        ({"access": "private"}, SkipReason.NOT_PUBLIC),
    ],
)
def test_skips_an_element_for_its_tags(tags, expected_reason):
    assert convert_tags(tags) is expected_reason


def test_skips_an_element_that_an_editor_has_not_uploaded():
    assert convert_tags({}, element_id=-5) is SkipReason.NO_ID
