"""Every filter, on both the list and the map."""

import pytest

from tests.venue_factories import ALL_PRACTICES_YES, HELSINKI, create_report, create_venue

VIEWPORT = {"west": 24, "south": 60, "east": 26, "north": 61}
DEDICATED_REPORTS = [{"fully_gf_venue": "yes"}] * 2


@pytest.fixture(params=[("/venues", HELSINKI), ("/venues/pins", VIEWPORT)], ids=["list", "map"])
def find_names(request, client):
    path, area = request.param

    def find_matching_names(**filters):
        items = client.get(path, query_string={**area, **filters}).json["items"]
        return {item["name"] for item in items}

    return find_matching_names


def create_reported_venue(name, reports, **values):
    venue = create_venue(name=name, **values)
    for answers in reports:
        create_report(venue, **answers)


def test_any_selected_cuisine_matches(find_names):
    create_venue(name="Thai", cuisines=["thai", "asian"])
    create_venue(name="Coffee", cuisines=["coffee_shop"])
    create_venue(name="Pizza", cuisines=["pizza"])

    assert find_names(cuisine=["thai", "Coffee Shop"]) == {"Thai", "Coffee"}


def test_cuisine_is_not_confused_with_a_diet_or_meal_of_the_same_name(find_names):
    create_venue(name="Cuisine", cuisines=["vegan", "breakfast"])
    create_venue(name="Tagged", dietary_tags=["vegan"], meal_types=["breakfast"])

    assert find_names(cuisine=["vegan", "diet:vegan"]) == {"Cuisine"}
    assert find_names(diet="vegan") == find_names(meal="breakfast") == {"Tagged"}


def test_any_listed_or_reported_meal_matches(find_names):
    create_venue(name="Listed", meal_types=["breakfast"])
    create_reported_venue("Reported", [{"meal_type": "snacks"}])
    create_venue(name="Dinner", meal_types=["dinner"])

    assert find_names(meal=["breakfast", "snacks"]) == {"Listed", "Reported"}


def test_every_selected_diet_must_match(find_names):
    create_venue(name="Both", dietary_tags=["vegan", "nut_aware"])
    create_venue(name="Vegan", dietary_tags=["vegan"])

    assert find_names(diet=["vegan", "nut_aware"]) == {"Both"}


def test_every_group_must_match(find_names):
    create_venue(name="Both", cuisines=["thai"], meal_types=["lunch"])
    create_venue(name="Thai", cuisines=["thai"])
    create_venue(name="Lunch", meal_types=["lunch"])

    assert find_names(cuisine=["pizza", "thai"], meal="lunch") == {"Both"}


def test_gluten_free_needs_options_that_no_caution_contradicts(find_names):
    create_venue(name="Tagged", dietary_tags=["gluten_free"])
    create_reported_venue("Reported", [{"gf_options": "yes"}])
    create_reported_venue("Dedicated", [*DEDICATED_REPORTS, {"gf_options": "no"}])
    create_reported_venue("Contradicted", [{"gf_options": "no"}], dietary_tags=["gluten_free"])
    create_reported_venue("Disputed", [{"gf_options": "yes"}, {"gf_options": "no"}])
    create_venue(name="Untagged")

    assert find_names(diet="gluten_free") == {"Tagged", "Reported", "Dedicated"}


def test_min_guidance_includes_higher_levels_and_never_unknown(find_names):
    create_reported_venue("Dedicated", DEDICATED_REPORTS)
    create_reported_venue("Prepared", [ALL_PRACTICES_YES])
    create_reported_venue("Risk", [{"menu_accurate": "no"}])
    create_reported_venue("Unknown", [{}])

    assert find_names(minGuidance="well_prepared") == {"Dedicated", "Prepared"}
    assert find_names(minGuidance="higher_risk") == {"Dedicated", "Prepared", "Risk"}


def test_has_reports(find_names):
    create_reported_venue("Reported", [{}])
    create_venue(name="New")

    assert find_names(hasReports=True) == {"Reported"}
    assert find_names(hasReports=False) == {"Reported", "New"}


@pytest.mark.parametrize(
    ("parameter", "question"),
    [("dedicatedFryer", "dedicated_fryer"), ("separatePrep", "separate_prep")],
)
def test_practice_needs_more_yes_than_no_or_a_dedicated_venue(find_names, parameter, question):
    create_reported_venue("Majority", [{question: "yes"}, {question: "yes"}, {question: "no"}])
    create_reported_venue("Tie", [{question: "yes"}, {question: "no"}])
    create_reported_venue("Dedicated", DEDICATED_REPORTS)

    assert find_names(**{parameter: True}) == {"Majority", "Dedicated"}


def test_open_now_keeps_only_venues_known_to_be_open(find_names, monday_noon):
    open_hours = {"Mo 12:00-13:00", "Su 20:00-12:01", "24/7", "Jan 09:00-18:00; PH off"}
    other_hours = {"Mo 09:00-12:00", "Mo 12:01-18:00", "Jul 09:00-18:00", "off", "ask at the bar"}
    for hours in open_hours | other_hours:
        create_venue(name=hours, opening_hours=hours)
    create_venue(name="No hours")

    assert find_names(openNow=True) == open_hours
