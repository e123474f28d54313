"""Undoes a moderator's closure of a venue."""

from crumbwise.extensions import db
from crumbwise.models.venue import Venue
from crumbwise.services.live_updates import publish_venue_change
from crumbwise.services.venue_lookup import lock_venue


def reopen_venue(venue: Venue) -> None:
    lock_venue(venue.id).closed_at = None
    publish_venue_change(venue.id)
    db.session.commit()
