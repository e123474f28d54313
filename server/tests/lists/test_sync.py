import uuid
from datetime import timedelta

import pytest

from tests.concurrency import run_concurrently
from tests.factories import create_auth_headers
from tests.lists.builders import build_favourites, build_list, build_lists, get_names
from tests.venue_factories import create_venue


def test_a_new_account_has_empty_favourites(client, headers, user):
    lists = client.get("/lists", headers=headers).json

    assert lists["revision"] == 0
    assert [(item["id"], item["kind"], item["venueIds"]) for item in lists["items"]] == [
        (str(user.id), "favourites", [])
    ]


def test_the_order_of_the_items_is_stored(client, headers, put_lists, user):
    first, second = build_list("First"), build_list("Second")
    put_lists([build_favourites(user), first, second])

    put_lists([second, build_favourites(user), first])

    items = client.get("/lists", headers=headers).json["items"]
    assert [(item["order"], item["name"]) for item in items] == [
        (0, "Second"),
        (1, "Favourites"),
        (2, "First"),
    ]


def test_a_write_answers_with_what_a_read_returns(client, headers, put_lists):
    response = put_lists([build_list(venueIds=[str(create_venue().id)])])

    assert response.json == client.get("/lists", headers=headers).json


def test_the_items_can_be_sent_back_as_received(put_lists):
    lists = put_lists([build_list()]).json

    assert put_lists(lists["items"]).json == {**lists, "revision": 2}


def test_an_omitted_list_is_deleted(put_lists):
    put_lists([build_list()])

    assert get_names(put_lists([]).json) == ["Favourites"]


def test_omitted_favourites_keep_their_venues(put_lists, user):
    venue_ids = [str(create_venue().id)]
    put_lists([build_favourites(user, venueIds=venue_ids)])

    assert put_lists([]).json["items"][0]["venueIds"] == venue_ids


def test_favourites_cannot_be_renamed(put_lists, user):
    assert get_names(put_lists([build_favourites(user, name="Mine")]).json) == ["Favourites"]


def test_a_venue_appears_once_in_a_list(put_lists):
    venue_id = str(create_venue().id)

    response = put_lists([build_list(venueIds=[venue_id, venue_id])])

    assert response.json["items"][1]["venueIds"] == [venue_id]


def test_only_a_changed_list_gets_a_new_update_time(put_lists, time_machine):
    kept, renamed = build_lists(2)
    before = put_lists([kept, renamed]).json["items"]
    time_machine.move_to(timedelta(hours=1))

    after = put_lists([kept, {**renamed, "name": "Rome"}]).json["items"]

    assert after[1]["updatedAt"] == before[1]["updatedAt"]
    assert after[2]["updatedAt"] > before[2]["updatedAt"]


def test_a_stale_revision_gets_the_current_state(put_lists):
    current = put_lists([build_list("From the phone")]).json

    response = put_lists([build_list("From the tablet")], base_revision=0)

    assert (response.status_code, response.json["code"]) == (409, "stale_revision")
    assert response.json["current"] == current


def test_one_of_two_simultaneous_writes_is_stale(put_lists):
    responses = run_concurrently(
        lambda: put_lists([build_list()], base_revision=0),
        lambda: put_lists([build_list()], base_revision=0),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_another_accounts_list_id_does_not_reach_that_list(client, headers, put_lists):
    own_list = build_list("Mine")
    put_lists([own_list])
    body = {"baseRevision": 0, "items": [{**own_list, "name": "Theirs"}]}

    client.put("/lists", json=body, headers=create_auth_headers())

    assert get_names(client.get("/lists", headers=headers).json) == ["Favourites", "Mine"]


@pytest.mark.parametrize(
    "items",
    [
        pytest.param([build_list(" ")], id="blank name"),
        pytest.param([build_list("a" * 41)], id="long name"),
        pytest.param([build_list("a\0")], id="NUL in name"),
        pytest.param([build_list(icon="star")], id="unknown icon"),
        pytest.param([build_list()] * 2, id="repeated id"),
        pytest.param(
            [build_list(kind="favourites"), build_list(kind="favourites")], id="two favourites"
        ),
        pytest.param([build_list(venueIds=[str(uuid.uuid4())] * 501)], id="501 venues"),
        pytest.param(build_lists(201), id="201 lists"),
    ],
)
def test_invalid_items_are_refused(put_lists, items):
    response = put_lists(items)

    assert (response.status_code, list(response.json["fields"])) == (422, ["items"])


def test_the_query_count_does_not_grow_with_the_lists(client, headers, put_lists, statements):
    put_lists([build_list(venueIds=[str(create_venue().id)]) for _ in range(5)])
    statements.clear()

    client.get("/lists", headers=headers)

    assert len(statements) == 3
