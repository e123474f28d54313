from datetime import timedelta

import pytest

from crumbwise.clock import get_now
from crumbwise.extensions import db
from tests.lists.builders import build_list, build_lists
from tests.venue_factories import create_report, create_venue


def set_supporter_days(user, remaining_days):
    user.supporter_until = get_now() + timedelta(days=remaining_days)
    db.session.commit()


@pytest.fixture
def lapsed_items(put_lists, user):
    """The seven lists, one with an icon, of a Supporter whose subscription has lapsed."""
    items = [build_list(icon="pizza"), *build_lists(6)]
    set_supporter_days(user, 1)
    put_lists(items)
    set_supporter_days(user, -1)
    return items


def test_acceptance_check_6_a_sixth_list_needs_supporter_and_venues_stay_visible(
    client, headers, put_lists
):
    venue = create_venue()
    create_report(venue, dedicated_fryer="yes")
    guest_view = client.get(f"/venues/{venue.id}").json
    items = build_lists(5)
    assert put_lists(items).status_code == 200

    response = put_lists([*items, build_list()])

    assert (response.status_code, response.json["code"]) == (403, "supporter_required")
    assert client.get(f"/venues/{venue.id}", headers=headers).json == guest_view


def test_a_refused_write_changes_nothing(client, headers, put_lists):
    lists = put_lists(build_lists(5)).json

    put_lists(build_lists(6))

    assert client.get("/lists", headers=headers).json == lists


def test_a_free_user_can_swap_a_list_at_the_limit(put_lists):
    items = build_lists(5)
    put_lists(items)

    assert put_lists([*items[1:], build_list()]).status_code == 200


def test_a_free_user_cannot_set_an_icon(put_lists):
    assert put_lists([build_list(icon="pizza")]).json["code"] == "supporter_required"


def test_a_supporter_can_have_many_lists_and_icons(put_lists, user):
    set_supporter_days(user, 1)

    assert put_lists([build_list(icon="pizza"), *build_lists(20)]).status_code == 200


def test_a_lapsed_supporter_can_edit_reorder_and_delete(lapsed_items, put_lists):
    renamed_items = [{**item, "name": "Renamed"} for item in reversed(lapsed_items[:6])]

    assert put_lists(renamed_items).status_code == 200


def test_a_lapsed_supporter_cannot_add_a_list(lapsed_items, put_lists):
    assert put_lists([*lapsed_items[:6], build_list()]).json["code"] == "supporter_required"


@pytest.mark.parametrize(("icon", "expected_status"), [(None, 200), ("cupcake", 403)])
def test_a_lapsed_supporter_can_only_remove_an_icon(lapsed_items, put_lists, icon, expected_status):
    lapsed_items[0]["icon"] = icon

    assert put_lists(lapsed_items).status_code == expected_status
