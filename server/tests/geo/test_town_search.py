import pytest

from crumbwise.extensions import db
from crumbwise.services.geo.gazetteer import replace_places
from crumbwise.services.geo.town_search import MAX_PREFIX_CANDIDATES
from tests.geo.factories import build_place

PLACES = [
    build_place(1, "Łódź", "PL", 51.77, 19.47, 768_755),
    build_place(2, "Tromsø", "NO", 69.65, 18.96, 38_980),
    build_place(3, "Bélâbre", "FR", 46.55, 1.16, 1_087),
    build_place(4, "São Paulo", "BR", -23.55, -46.64, 12_400_232),
    build_place(5, "Munich", "DE", 48.14, 11.58, 1_260_391, alternate_names=["München", "Мюнхен"]),
    build_place(6, "Paris", "FR", 48.85, 2.35, 2_138_551, region="Île-de-France"),
    build_place(7, "Paris", "US", 33.66, -95.56, 24_782, region="Texas", region_code="TX"),
    build_place(8, "L’Aquila", "IT", 42.35, 13.4, 68_503),
    build_place(9, "Jackson", "US", 32.3, -90.18, 170_674, region="Mississippi", region_code="MS"),
    build_place(10, "Jackson", "US", 42.25, -84.4, 33_133, region="Michigan", region_code="MI"),
    build_place(11, "Bath", "GB", 51.38, -2.36, 94_782),
    build_place(12, "Bathinda", "IN", 30.21, 74.94, 285_788),
    build_place(13, "Maturín", "VE", 9.75, -63.18, 410_972, alternate_names=["MUN"]),
    build_place(14, "Schwabing", "DE", 48.17, 11.59, 68_000),
]


def store_places(places):
    replace_places(places)
    db.session.commit()


@pytest.fixture(autouse=True)
def gazetteer(app):
    store_places(PLACES)


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("LODZ", "Łódź"),
        ("tromso", "Tromsø"),
        ("Belabre", "Bélâbre"),
        ("sao paulo", "São Paulo"),
        ("  Sao-Paulo. ", "São Paulo"),
        ("l aquila", "L’Aquila"),
    ],
)
def test_ignores_case_accents_and_punctuation(search_places, query, expected_name):
    assert search_places(query)[0]["name"] == expected_name


@pytest.mark.parametrize("query", ["München", "munchen", "Мюнхен"])
def test_alternate_name_finds_the_same_city(search_places, query):
    assert search_places(query) == search_places("Munich") != []


def test_result_has_region_country_and_position(search_places):
    assert search_places("paris")[0] == {
        "name": "Paris",
        "region": "Île-de-France",
        "countryCode": "FR",
        "lat": 48.85,
        "lng": 2.35,
        "postalCode": None,
    }


def test_larger_town_ranks_first(search_places):
    assert [place["countryCode"] for place in search_places("paris")] == ["FR", "US"]


def test_nearby_town_outranks_a_larger_distant_one(search_places):
    places = search_places("paris", lat=33.6, lng=-95.5)

    assert [place["countryCode"] for place in places] == ["US", "FR"]


@pytest.mark.parametrize(
    "query", ["Paris, Texas", "paris tx", "Paris, Tex", "Paris, TX, USA", "Paris United States"]
)
def test_region_or_country_narrows_the_name(search_places, query):
    assert [place["region"] for place in search_places(query)] == ["Texas"]


def test_region_code_outranks_a_region_that_starts_with_it(search_places):
    assert search_places("Jackson, MI")[0]["region"] == "Michigan"


def test_whole_name_outranks_a_larger_town_that_starts_with_it(search_places):
    assert [place["name"] for place in search_places("bath")] == ["Bath", "Bathinda"]


def test_airport_code_does_not_outrank_the_start_of_a_name(search_places):
    assert [place["name"] for place in search_places("mun")] == ["Munich", "Maturín"]


def test_town_that_matches_by_several_names_is_listed_once(search_places):
    assert [place["name"] for place in search_places("mu")].count("Munich") == 1


@pytest.mark.parametrize("query", ["%", "_", "zzqqzz", "", " ", "Paris, Peru"])
def test_unknown_place_gives_an_empty_list(search_places, query):
    assert search_places(query) == []


def build_towns(population):
    return [
        build_place(100 + index, f"Saa {index}", "FI", 65, 25, population)
        for index in range(2 * MAX_PREFIX_CANDIDATES)
    ]


def test_one_letter_finds_the_largest_of_many_towns(search_places):
    store_places([*build_towns(5_000), build_place(1, "Sydney", "AU", -33.87, 151.21, 4_627_345)])

    places = search_places("s")

    assert (places[0]["name"], len(places)) == ("Sydney", 10)


def test_one_letter_finds_a_nearby_village_among_many_larger_towns(search_places):
    store_places([*build_towns(20_000), build_place(1, "Swaffham", "GB", 52.65, 0.69, 900)])

    assert search_places("s", lat=52.66, lng=0.7)[0]["name"] == "Swaffham"


@pytest.mark.parametrize(
    ("query_string", "expected_field"),
    [
        ("", "q"),
        ("q=a%00b", "q"),
        (f"q={'a' * 201}", "q"),
        ("q=paris&lat=48", "lng"),
        ("q=paris&lat=91&lng=2", "lat"),
        ("q=paris&lat=NaN&lng=2", "lat"),
    ],
    ids=["no query", "NUL", "long query", "no lng", "lat out of range", "lat not a number"],
)
def test_invalid_parameter_is_named(client, query_string, expected_field):
    response = client.get(f"/geo/search?{query_string}")

    assert (response.status_code, list(response.json["fields"])) == (422, [expected_field])


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("Schwabing, Munich", "Schwabing"),
        ("schwabing münchen", "Schwabing"),
        ("Paris 11", "Paris"),
        ("Paris 11ème", "Paris"),
    ],
)
def test_district_is_found_beside_its_city(search_places, query, expected_name):
    assert search_places(query)[0]["name"] == expected_name


def test_district_of_another_city_is_not_found(search_places):
    assert search_places("Schwabing, Paris") == []
