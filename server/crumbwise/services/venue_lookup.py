"""Loads venues by id. The id of a merged venue resolves to the surviving venue."""

import uuid
from collections.abc import Iterable

from sqlalchemy import func, select
from sqlalchemy.orm import aliased

from crumbwise.errors import NotFoundError
from crumbwise.extensions import db
from crumbwise.models.venue import Venue


def get_venue(venue_id: uuid.UUID) -> Venue:
    venue = db.session.get(Venue, venue_id)
    if venue is None:
        raise NotFoundError
    return get_venue(venue.merged_into_id) if venue.merged_into_id else venue


def lock_venue(venue_id: uuid.UUID) -> Venue:
    """Return the venue's current state, and lock its row until the transaction ends."""
    venue = db.session.get(
        Venue, venue_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if venue is None:
        raise NotFoundError
    return lock_venue(venue.merged_into_id) if venue.merged_into_id else venue


def map_ids_to_venues(venue_ids: Iterable[uuid.UUID]) -> dict[uuid.UUID, Venue]:
    """Return the venues in the order of `venue_ids`, without the unknown ids."""
    unique_ids = list(dict.fromkeys(venue_ids))
    requested = aliased(Venue)
    # A merge repoints the venues merged earlier, so the survivor is always one step away.
    rows = db.session.execute(
        select(requested.id, Venue)
        .join_from(
            requested, Venue, Venue.id == func.coalesce(requested.merged_into_id, requested.id)
        )
        .where(requested.id.in_(unique_ids))
    )
    venues = dict(rows.tuples().all())
    return {venue_id: venues[venue_id] for venue_id in unique_ids if venue_id in venues}
