import pytest

from tests.venue_factories import create_venue, offset_north

NAMES = ["Joe's Café", "Pizzeria Luca", "Café Ekberg", "Green Fork", "Żurek & Co.", "寿司さくら"]


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("JOES CAFE", "Joe's Café"),
        ("joe’s", "Joe's Café"),
        ("ekberg cafe", "Café Ekberg"),
        ("zurek", "Żurek & Co."),
        ("gr", "Green Fork"),
        ("f", "Green Fork"),
        ("さくら", "寿司さくら"),
        ("pizeria", "Pizzeria Luca"),
        ("pizzeria luka", "Pizzeria Luca"),
        ("ekbreg", "Café Ekberg"),
        ("greenfork", "Green Fork"),
        ("gren fork", "Green Fork"),
    ],
)
def test_query_finds_the_venue(search_names, query, expected_name):
    for name in NAMES:
        create_venue(name=name)

    assert search_names(q=query) == [expected_name]


@pytest.mark.parametrize("query", ["%", "_", "zzqqzz", "green spoon"])
def test_query_finds_nothing(search_names, query):
    create_venue(name="Green Fork")

    assert search_names(q=query) == []


def test_whole_name_ranks_before_word_start_before_substring(search_names):
    for index, name in enumerate(["Aroma", "Roma Near", "Roma Far", "Roma"]):
        create_venue(name=name, **offset_north(100 * index))

    assert search_names(q="roma") == ["Roma", "Roma Near", "Roma Far", "Aroma"]


def test_literal_match_ranks_before_a_nearer_typo(search_names):
    create_venue(name="Lucca")
    create_venue(name="Luca", **offset_north(500))

    assert search_names(q="luca") == ["Luca", "Lucca"]


def test_filters_and_radius_apply(search_names):
    create_venue(name="Roma Vegan", dietary_tags=["vegan"])
    create_venue(name="Roma Grill")
    create_venue(name="Roma Far", dietary_tags=["vegan"], **offset_north(6000))

    assert search_names(q="roma", diet="vegan") == ["Roma Vegan"]


def test_matches_are_a_single_page(search_venues):
    for _ in range(3):
        create_venue(name="Roma")

    page = search_venues(q="roma", limit=2).json

    assert (len(page["items"]), page["nextCursor"]) == (2, None)


def test_blank_query_lists_the_nearest_venues(search_names):
    create_venue(name="Roma")

    assert search_names(q="  ") == ["Roma"]
