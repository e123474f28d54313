import pytest
from sqlalchemy import select

from crumbwise.clock import get_now
from crumbwise.extensions import db
from crumbwise.models.venue import Venue
from crumbwise.services.geo.venue_sync import BATCH_SIZE
from crumbwise.services.venue_editing import apply_venue_changes
from tests.geo.factories import build_node
from tests.venue_factories import ALL_PRACTICES_YES, create_report, create_venue

CAFE = {"amenity": "cafe", "name": "Aino", "diet:gluten_free": "yes"}


def list_venues():
    return db.session.scalars(select(Venue)).all()


@pytest.fixture
def venue(import_elements):
    import_elements(build_node(1, CAFE))
    return list_venues()[0]


@pytest.mark.parametrize("value", ["yes", "only"])
def test_gluten_free_point_becomes_a_venue_with_unknown_guidance(client, import_elements, value):
    import_elements(build_node(1, {**CAFE, "diet:gluten_free": value, "opening_hours": "24/7"}))

    (result,) = client.get("/venues?lat=60.17&lng=24.94&diet=gluten_free").json["items"]

    expected_fields = {
        "name": "Aino",
        "osmId": "node/1",
        "createdBy": "openstreetmap",
        "guidance": "unknown",
        "timeZone": "Europe/Helsinki",
        "openState": "open",
    }
    assert {name: result[name] for name in expected_fields} == expected_fields


@pytest.mark.parametrize("value", ["no", "limited", "has options", ""])
def test_other_gluten_free_value_creates_no_venue(import_elements, value):
    import_elements(build_node(1, {**CAFE, "diet:gluten_free": value}))

    assert list_venues() == []


def test_creates_more_venues_than_one_batch(import_elements):
    node_ids = range(1, BATCH_SIZE + 2)

    import_elements(*(build_node(node_id, CAFE, lat=node_id) for node_id in node_ids))

    assert len(list_venues()) == len(node_ids)


def test_repeat_import_updates_the_venue_in_place(import_elements, venue):
    result = import_elements(build_node(1, {**CAFE, "name": "Eino"}))

    assert [(item.id, item.name) for item in list_venues()] == [(venue.id, "Eino")]
    assert "  1 updated" in result.stdout.splitlines()


def test_identical_import_reports_the_venue_as_unchanged(import_elements, venue):
    assert "  1 unchanged" in import_elements(build_node(1, CAFE)).stdout.splitlines()


def test_withdrawn_gluten_free_tag_is_removed_from_the_venue(import_elements, venue):
    import_elements(build_node(1, {**CAFE, "diet:gluten_free": "no"}))

    assert venue.dietary_tags == []


def test_repeat_import_keeps_a_field_that_a_person_entered(import_elements, venue):
    apply_venue_changes(venue, {"name": "Aino’s Kitchen"})

    import_elements(build_node(1, {**CAFE, "name": "Eino", "phone": "+358 9 123"}))

    assert (venue.name, venue.phone) == ("Aino’s Kitchen", "+358 9 123")


def test_repeat_import_keeps_reports_and_guidance(import_elements, venue):
    create_report(venue, **ALL_PRACTICES_YES)

    import_elements(build_node(1, {**CAFE, "name": "Café Aino"}))

    assert (venue.name, venue.report_count, venue.guidance) == ("Café Aino", 1, "well_prepared")


@pytest.mark.parametrize("status", ["visible", "flagged"])
def test_next_tenant_does_not_inherit_a_venue_with_reports(import_elements, venue, status):
    create_report(venue, **ALL_PRACTICES_YES, status=status)

    result = import_elements(build_node(1, {**CAFE, "name": "Pasta House", "phone": "123"}))

    assert (venue.name, venue.phone) == ("Aino", None)
    assert "1 not updated: the venue has reports" in result.stdout


def test_repeat_import_does_not_reopen_a_closed_venue(import_elements, venue):
    venue.closed_at = get_now()

    import_elements(build_node(1, CAFE))

    assert [item.closed_at is not None for item in list_venues()] == [True]


def test_venue_that_a_diner_entered_is_not_duplicated(import_elements):
    create_venue(name="Cafe Aino", lat=60.1701, lng=24.94)

    result = import_elements(build_node(1, CAFE))

    assert [venue.name for venue in list_venues()] == ["Cafe Aino"]
    assert "1 not created: a venue with a similar name is within 50 m" in result.stdout


def test_closed_venue_that_a_diner_entered_is_not_recreated(import_elements):
    create_venue(name="Cafe Aino", lat=60.1701, lng=24.94, closed_at=get_now())

    import_elements(build_node(1, CAFE))

    assert [venue.name for venue in list_venues()] == ["Cafe Aino"]


def test_place_mapped_twice_becomes_one_venue(import_elements):
    import_elements(build_node(1, CAFE), build_node(2, CAFE, lat=60.1701))

    assert len(list_venues()) == 1
