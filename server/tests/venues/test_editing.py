import uuid

import pytest

from crumbwise.extensions import db
from crumbwise.models.correction import Correction
from tests.factories import create_auth_headers, create_user
from tests.venue_factories import create_report, create_venue, offset_north


@pytest.fixture
def creator(app):
    return create_user()


@pytest.fixture
def venue(creator):
    return create_venue(name="Green Frok", phone="123", created_by_id=creator.id)


@pytest.fixture
def edit_venue(client, creator, venue):
    return lambda **body: client.patch(
        f"/venues/{venue.id}", json=body, headers=create_auth_headers(creator)
    )


def test_edit_changes_only_the_given_fields(edit_venue):
    edited = edit_venue(name="Green Fork", openingHours="24/7").json

    assert (edited["name"], edited["openState"], edited["phone"]) == ("Green Fork", "open", "123")


def test_edit_reaches_the_search(edit_venue, search_names):
    edit_venue(name="Blue Spoon")

    assert search_names(q="spoon") == ["Blue Spoon"]


def test_only_changed_fields_are_protected_from_imports(edit_venue, venue):
    edit_venue(name=venue.name, category="cafe", cuisines=[], phone=None)

    assert venue.edited_fields == ["phone"]


def test_edit_into_a_duplicate_is_refused(edit_venue, venue):
    neighbor = create_venue(name="Blue Spoon", **offset_north(20))

    error = edit_venue(name="Blue Spoon").json

    assert [match["id"] for match in error["matches"]] == [str(neighbor.id)]
    assert venue.name == "Green Frok"


def test_abusive_text_is_refused(edit_venue):
    assert edit_venue(name="Wankers").json["code"] == "abusive_text"


def test_creators_own_report_allows_an_edit(creator, edit_venue, venue):
    create_report(venue, creator)

    assert edit_venue(name="Green Fork").status_code == 200


def test_another_diners_report_prevents_an_edit(edit_venue, venue):
    create_report(venue)

    assert edit_venue(name="Green Fork").json["code"] == "forbidden"


def test_correction_prevents_an_edit(edit_venue, venue):
    db.session.add(Correction(venue=venue, client_key=uuid.uuid4(), kind="wrong_details"))

    assert edit_venue(name="Green Fork").json["code"] == "forbidden"


def test_repeated_edit_succeeds_after_another_diners_report(edit_venue, venue):
    edit_venue(name="Green Fork")
    create_report(venue)

    assert edit_venue(name="Green Fork").status_code == 200
