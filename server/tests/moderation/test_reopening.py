import uuid

import pytest

from crumbwise.clock import get_now
from tests.venue_factories import HELSINKI, create_venue


@pytest.fixture
def closed_venue(app):
    return create_venue(name="Verde", closed_at=get_now())


@pytest.mark.parametrize(
    "template", ["{}", " {} ", "https://crumbwise.example/share/{}", "example.org/share/{}/?a=b"]
)
def test_a_reopened_venue_returns_to_the_search(client, closed_venue, run_command, template):
    run_command("venues", "reopen", template.format(closed_venue.id))

    [result] = client.get("/venues", query_string=HELSINKI).json["items"]
    assert (result["name"], result["isClosed"]) == ("Verde", False)


def test_reopening_names_a_venue_that_was_added_in_its_place(closed_venue, run_command):
    replacement = create_venue(name="Café Verde")

    assert str(replacement.id) in run_command("venues", "reopen", closed_venue.id).stdout


def test_a_merged_venue_is_not_reopened(closed_venue, run_command):
    merged_venue = create_venue(closed_at=get_now(), merged_into_id=closed_venue.id)

    result = run_command("venues", "reopen", merged_venue.id)

    assert "merged into Verde" in result.stderr
    assert closed_venue.closed_at is not None


def test_an_open_venue_is_refused(run_command, venue):
    assert "Café Verde is not closed" in run_command("venues", "reopen", venue.id).stderr


@pytest.mark.parametrize("reference", ["Verde", uuid.UUID(int=1)], ids=str)
def test_an_unknown_venue_is_named(run_command, reference):
    assert f"share link {reference}" in run_command("venues", "reopen", reference).stderr
