import pytest

from tests.geo.factories import build_postal_line

DUMP_LINES = [
    build_postal_line("US", "02210", "Boston", 42.3489, -71.0465, "Massachusetts"),
    build_postal_line("FI", "02210", "Espoo", 60.17, 24.74),
    build_postal_line("US", "10001", "New York", 40.7484, -73.9967),
    build_postal_line("FI", "00100", "Helsinki", 60.17, 24.94),
    build_postal_line("KE", "00100", "Nairobi", -1.28, 36.82),
    build_postal_line("FR", "75011", "Paris", 48.86, 2.38),
    build_postal_line("US", "75011", "Carrollton", 32.95, -96.89, "Texas"),
    build_postal_line("US", "48653", "Roscommon", 44.48, -84.66),
    build_postal_line("DE", "48653", "Coesfeld", 51.94, 7.17),
    build_postal_line("GB", "W1", "Soho", 51.51, -0.14, "England", "Greater London"),
    build_postal_line("GB", "W10", "North Kensington", 51.52, -0.22, "England", "Greater London"),
    build_postal_line("CA", "A0A", "Ferryland", 47.22, -53.14),
    build_postal_line("NL", "2741", "Waddinxveen", 52.04, 4.66),
    build_postal_line("IE", "D02", "Dublin 2", 53.34, -6.25),
    build_postal_line("SE", "114 55", "Stockholm", 59.33, 18.08),
    build_postal_line("LU", "L-9776", "Wilwerwiltz", 49.99, 6.0),
]


@pytest.fixture(autouse=True)
def postal_codes(import_dump):
    import_dump("".join(DUMP_LINES))


@pytest.mark.parametrize(
    ("query", "expected_code", "expected_name"),
    [
        ("02210", "02210", "Boston"),
        ("00100", "00100", "Helsinki"),
        ("10001", "10001", "New York"),
        ("10001-2345", "10001", "New York"),
        ("W105QB", "W10", "North Kensington"),
        ("w10 5qb", "W10", "North Kensington"),
        ("W10", "W10", "North Kensington"),
        ("W10 5", "W10", "North Kensington"),
        ("a0a2v0", "A0A", "Ferryland"),
        ("A0A 2V0", "A0A", "Ferryland"),
        ("A0A", "A0A", "Ferryland"),
        ("2741JV", "2741", "Waddinxveen"),
        ("2741 jv", "2741", "Waddinxveen"),
        ("D02 X285", "D02", "Dublin 2"),
        ("11455", "114 55", "Stockholm"),
        ("9776", "L-9776", "Wilwerwiltz"),
        ("L-9776", "L-9776", "Wilwerwiltz"),
    ],
)
def test_finds_a_code_as_people_type_it(search_places, query, expected_code, expected_name):
    place = search_places(query)[0]

    assert (place["postalCode"], place["name"]) == (expected_code, expected_name)


def test_british_district_shows_its_county(search_places):
    assert [place["region"] for place in search_places("W10")] == ["Greater London"]


def test_code_of_two_countries_gives_both(search_places):
    assert {place["countryCode"] for place in search_places("48653")} == {"DE", "US"}


@pytest.mark.parametrize(
    ("position", "expected_places"),
    [
        ({"lat": 51.5, "lng": 0}, [("Paris", "FR"), ("Carrollton", "US")]),
        ({"lat": 40.7, "lng": -74}, [("Carrollton", "US"), ("Paris", "FR")]),
    ],
)
def test_nearer_country_ranks_first(search_places, position, expected_places):
    places = search_places("75011", **position)

    assert [(place["name"], place["countryCode"]) for place in places] == expected_places


@pytest.mark.parametrize("query", ["75011 Paris", "Paris 75011", "75011, France", "FR-75011"])
def test_town_or_country_narrows_the_code(search_places, query):
    assert [place["name"] for place in search_places(query)] == ["Paris"]


def test_full_code_replaces_its_district_once_imported(search_places, import_dump):
    import_dump(build_postal_line("GB", "W10 5QB", "Kensal Town", 51.525, -0.21))

    assert [place["postalCode"] for place in search_places("w105qb")] == ["W10 5QB"]


@pytest.mark.parametrize("query", ["2210", "99999", "ZZ9 9ZZ", "48653 Finland"])
def test_unknown_code_gives_an_empty_list(search_places, query):
    assert search_places(query) == []


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("Mannerheimintie 1, 00100 Helsinki", "Helsinki"),
        ("Carrollton, TX 75011", "Carrollton"),
        ("12 Ladbroke Grove, London W10 5QB", "North Kensington"),
    ],
)
def test_finds_the_code_in_an_address(search_places, query, expected_name):
    assert [item["name"] for item in search_places(query)] == [expected_name]


def test_house_number_is_not_a_code(search_places):
    assert search_places("2741 High Street") == []
