import pytest

from crumbwise.clock import get_now
from tests.venue_factories import (
    ALL_PRACTICES_YES,
    HELSINKI,
    create_report,
    create_venue,
    offset_north,
)

pytestmark = pytest.mark.usefixtures("monday_noon")

DEDICATED = [{"fully_gf_venue": "yes"}] * 2
WELL_PREPARED = [ALL_PRACTICES_YES]
SOME_SAFEGUARDS = [{"dedicated_fryer": "yes", "separate_prep": "yes"}]


def create_candidate(name, meters=0, reports=(), opening_hours="09:00-18:00", **values):
    venue = create_venue(name=name, opening_hours=opening_hours, **offset_north(meters), **values)
    for answers in reports:
        create_report(venue, **answers)


def list_suggested_names(client, **filters):
    response = client.get("/venues/suggestions", query_string={**HELSINKI, **filters})
    return [venue["name"] for venue in response.json["items"]]


def test_top_three_are_ordered_by_guidance_then_distance(client):
    create_candidate("Safeguards", 10, SOME_SAFEGUARDS)
    create_candidate("Prepared far", 900, WELL_PREPARED)
    create_candidate("Prepared near", 300, WELL_PREPARED)
    create_candidate("Dedicated", 1900, DEDICATED)

    assert list_suggested_names(client) == ["Dedicated", "Prepared near", "Prepared far"]


def test_unknown_guidance_comes_last(client):
    create_candidate("Unknown", 10)
    create_candidate("Safeguards", 500, SOME_SAFEGUARDS)

    assert list_suggested_names(client) == ["Safeguards", "Unknown"]


def test_unknown_hours_fill_the_remaining_suggestions(client):
    create_candidate("No hours", 10, opening_hours=None)
    create_candidate("Unclear hours", 20, DEDICATED, opening_hours="ask at the bar")
    create_candidate("Open", 900)

    assert list_suggested_names(client) == ["Open", "Unclear hours", "No hours"]


def test_open_now_filter_leaves_out_unknown_hours(client):
    create_candidate("No hours", opening_hours=None)

    assert list_suggested_names(client, openNow=True) == []


@pytest.mark.parametrize(
    "values",
    [
        {"opening_hours": "17:00-22:00"},
        {"opening_hours": "Jul 09:00-18:00"},
        {"closed_at": get_now()},
        {"meters": 2010},
        {"reports": [{"menu_accurate": "no"}]},
        {"reports": [{**ALL_PRACTICES_YES, "gf_options": "no"}]},
    ],
    ids=["closed now", "out of season", "closed down", "too far", "higher risk", "no options"],
)
def test_venue_is_never_suggested(client, values):
    create_candidate("Unsuitable", **values)

    assert list_suggested_names(client) == []


def test_filters_apply(client):
    create_candidate("Vegan", dietary_tags=["vegan"])
    create_candidate("Dedicated", reports=DEDICATED)

    assert list_suggested_names(client, diet="vegan") == ["Vegan"]
