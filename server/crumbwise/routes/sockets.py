"""Socket.IO event handlers. Anyone may subscribe: an event carries only a public venue id."""

import uuid
from typing import Any

from flask_socketio import join_room, leave_room, rooms

from crumbwise.extensions import socketio
from crumbwise.services.live_updates import get_venue_room

MAX_SUBSCRIPTION_COUNT = 20


@socketio.on("subscribe")
def subscribe_to_venue(message: Any = None, *_ignored: Any) -> None:
    room = _parse_room(message)
    # Every client is also in a room of its own.
    subscription_count = len(rooms()) - 1
    if room and subscription_count < MAX_SUBSCRIPTION_COUNT:
        join_room(room)


@socketio.on("unsubscribe")
def unsubscribe_from_venue(message: Any = None, *_ignored: Any) -> None:
    if room := _parse_room(message):
        leave_room(room)


def _parse_room(message: Any) -> str | None:
    """Return the room that `{"venueId": ...}` names, or None for a malformed message."""
    try:
        return get_venue_room(uuid.UUID(str(message["venueId"])))
    except (KeyError, TypeError, ValueError):
        return None
