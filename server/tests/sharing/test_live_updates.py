import threading
import uuid

import pytest

from crumbwise.clock import get_today
from crumbwise.extensions import db, socketio
from crumbwise.models.user import Role
from crumbwise.routes.sockets import MAX_SUBSCRIPTION_COUNT
from crumbwise.services.live_updates import publish_venue_change
from tests.factories import create_auth_headers, create_user
from tests.venue_factories import create_venue

TIMEOUT_SECONDS = 30


@pytest.fixture
def venue(app):
    return create_venue()


@pytest.fixture
def socket(app, venue):
    """A client that is subscribed to `venue`."""
    socket_client = socketio.test_client(app)
    socket_client.emit("subscribe", {"venueId": str(venue.id)})
    yield socket_client
    socket_client.disconnect()


@pytest.fixture
def receive_events(monkeypatch, socket):
    """Wait for the background tasks, and return the events that the socket received."""
    tasks = []
    start_task = socketio.start_background_task
    monkeypatch.setattr(
        socketio, "start_background_task", lambda *args: tasks.append(start_task(*args))
    )

    def join_tasks_and_read():
        for task in tasks:
            task.join(TIMEOUT_SECONDS)
        return [(event["name"], *event["args"]) for event in socket.get_received()]

    return join_tasks_and_read


def post_report(client, venue):
    body = {
        "clientKey": uuid.uuid4(),
        "venueId": venue.id,
        "visitDate": get_today().isoformat(),
        "mealType": "lunch",
    }
    return client.post("/reports", json=body, headers=create_auth_headers())


def test_a_subscriber_hears_of_a_new_report(client, receive_events, venue):
    post_report(client, venue)

    assert receive_events() == [("venue_changed", {"venueId": str(venue.id)})]


@pytest.mark.parametrize("kind", ["closed", "duplicate", "wrong_details"])
def test_a_subscriber_hears_of_an_applied_correction(client, receive_events, venue, kind):
    headers = create_auth_headers(create_user(role=Role.MODERATOR))
    duplicate_of_id = create_venue().id if kind == "duplicate" else None
    body = {"clientKey": uuid.uuid4(), "kind": kind, "duplicateOfId": duplicate_of_id, "note": "a"}
    correction = client.post(f"/venues/{venue.id}/corrections", json=body, headers=headers).json

    client.post(f"/moderation/corrections/{correction['id']}/apply", headers=headers)

    assert receive_events() == [("venue_changed", {"venueId": str(venue.id)})]


def test_another_venues_change_is_not_sent(client, receive_events):
    post_report(client, create_venue())

    assert receive_events() == []


def test_unsubscribing_stops_the_events(client, receive_events, socket, venue):
    socket.emit("unsubscribe", {"venueId": str(venue.id)})

    post_report(client, venue)

    assert receive_events() == []


def test_a_rolled_back_change_is_not_sent(receive_events, venue):
    publish_venue_change(venue.id)

    db.session.rollback()
    db.session.commit()

    assert receive_events() == []


@pytest.mark.parametrize("arguments", [(), ("text",), ([],), ({},), ({"venueId": 7},), (1, 2)])
def test_a_malformed_message_keeps_the_subscription(
    client, receive_events, socket, venue, arguments
):
    socket.emit("subscribe", *arguments)
    socket.emit("unsubscribe", *arguments)

    post_report(client, venue)

    assert len(receive_events()) == 1


def test_subscriptions_beyond_the_limit_are_ignored(receive_events, socket, venue):
    venue_ids = [uuid.uuid4() for _ in range(MAX_SUBSCRIPTION_COUNT)]
    for venue_id in venue_ids:
        socket.emit("subscribe", {"venueId": str(venue_id)})

    for venue_id in (venue.id, *venue_ids):
        publish_venue_change(venue_id)
    db.session.commit()

    assert len(receive_events()) == MAX_SUBSCRIPTION_COUNT


def test_a_hanging_message_queue_does_not_delay_a_write(client, monkeypatch, venue):
    queue_recovered, emit_returned = threading.Event(), threading.Event()

    def emit_slowly(*_args, **_options):
        queue_recovered.wait(TIMEOUT_SECONDS)
        emit_returned.set()

    monkeypatch.setattr(socketio, "emit", emit_slowly)

    response = post_report(client, venue)

    assert (response.status_code, emit_returned.is_set()) == (201, False)
    queue_recovered.set()
