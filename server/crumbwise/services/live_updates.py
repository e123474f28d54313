"""Tells the apps that show a venue that it has changed."""

import uuid

from crumbwise.after_commit import run_after_commit
from crumbwise.extensions import socketio

VENUE_CHANGED_EVENT = "venue_changed"


def get_venue_room(venue_id: uuid.UUID) -> str:
    return f"venue:{venue_id}"


def publish_venue_change(venue_id: uuid.UUID) -> None:
    """Emit the event to the venue's subscribers once the open transaction has committed."""
    # Emitting writes to Redis. In the background, an outage cannot delay the response.
    run_after_commit(lambda: socketio.start_background_task(_emit_venue_change, venue_id))


def _emit_venue_change(venue_id: uuid.UUID) -> None:
    socketio.emit(VENUE_CHANGED_EVENT, {"venueId": str(venue_id)}, to=get_venue_room(venue_id))
