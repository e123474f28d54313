"""Lets a diner edit a venue that they added, until someone else has contributed to it."""

import uuid
from collections.abc import Mapping
from typing import Any

from sqlalchemy import exists, select

from crumbwise.errors import ForbiddenError
from crumbwise.extensions import db
from crumbwise.models.correction import Correction
from crumbwise.models.report import Report
from crumbwise.models.user import User
from crumbwise.models.venue import Venue
from crumbwise.services.duplicate_venues import (
    find_similar_neighbors,
    lock_venue_creation,
    reject_duplicates,
)
from crumbwise.services.live_updates import publish_venue_change
from crumbwise.services.venue_editing import (
    apply_venue_changes,
    reject_abusive_venue_text,
    select_changed_values,
)
from crumbwise.services.venue_lookup import lock_venue


def update_own_venue(user: User, venue_id: uuid.UUID, values: Mapping[str, Any]) -> Venue:
    """Apply the `values` that differ from the venue's. If none does, nothing is refused."""
    reject_abusive_venue_text(values)
    lock_venue_creation()
    venue = lock_venue(venue_id)
    if changes := select_changed_values(values, venue):
        if venue.created_by_id != user.id or _has_other_contributions(venue):
            raise ForbiddenError
        apply_venue_changes(venue, changes)
        reject_duplicates(find_similar_neighbors(venue))
        publish_venue_change(venue.id)
    db.session.commit()
    return venue


def _has_other_contributions(venue: Venue) -> bool:
    """Whether an edit could relabel another diner's report, or undo a moderator's decision."""
    has_report = exists().where(
        Report.venue_id == venue.id, Report.user_id.is_distinct_from(venue.created_by_id)
    )
    has_correction = exists().where(
        (Correction.venue_id == venue.id) | (Correction.duplicate_of_id == venue.id)
    )
    return db.session.scalars(select(has_report | has_correction)).one()
