"""Adds a venue for a diner, once for each client key and never as a duplicate."""

import uuid
from collections.abc import Mapping
from typing import Any

from sqlalchemy import select

from crumbwise.extensions import db
from crumbwise.models.map_point import MapPoint
from crumbwise.models.user import User
from crumbwise.models.venue import Venue
from crumbwise.services.duplicate_venues import (
    find_same_map_point,
    find_similar_neighbors,
    lock_venue_creation,
    reject_duplicates,
)
from crumbwise.services.user_locks import lock_user
from crumbwise.services.venue_editing import (
    reject_abusive_venue_text,
    select_changed_values,
    set_venue_fields,
)
from crumbwise.services.venue_lookup import get_venue


def create_venue(
    user: User, client_key: uuid.UUID, osm_id: str | None, values: Mapping[str, Any]
) -> tuple[Venue, bool]:
    """Return the venue, and whether it is new rather than the result of a repeated `client_key`."""
    lock_user(user.id)
    replayed_id = db.session.scalar(
        select(Venue.id).where(Venue.created_by_id == user.id, Venue.client_key == client_key)
    )
    if replayed_id:
        return get_venue(replayed_id), False

    reject_abusive_venue_text(values)
    venue = Venue(created_by_id=user.id, client_key=client_key, osm_id=osm_id)
    set_venue_fields(venue, values)
    # Values that were pre-filled from a map point stay open to later imports.
    point = db.session.get(MapPoint, osm_id) if osm_id else None
    venue.edited_fields = sorted(select_changed_values(values, point))
    lock_venue_creation()
    reject_duplicates(find_same_map_point(venue) or find_similar_neighbors(venue))
    db.session.add(venue)
    db.session.commit()
    return venue, True
