"""Diners propose corrections to a venue; moderators apply or dismiss them."""

import uuid
from collections.abc import Mapping
from typing import Any

from sqlalchemy import ColumnElement, select, tuple_, update
from sqlalchemy.orm import joinedload

from crumbwise.clock import get_now
from crumbwise.errors import ApiError, NotFoundError, ValidationFailedError
from crumbwise.extensions import db
from crumbwise.models.correction import Correction, CorrectionKind, CorrectionStatus
from crumbwise.models.user import User
from crumbwise.models.venue import Venue
from crumbwise.pagination import Page, build_page, decode_cursor, parse_utc_time
from crumbwise.services.abusive_text import reject_abusive_text
from crumbwise.services.live_updates import publish_venue_change
from crumbwise.services.reports import VenueClosedError
from crumbwise.services.user_locks import lock_user
from crumbwise.services.venue_editing import apply_venue_changes, reject_abusive_venue_text
from crumbwise.services.venue_lookup import lock_venue
from crumbwise.services.venue_merging import merge_venues

IS_OPEN = Correction.status == CorrectionStatus.OPEN


class AlreadyResolvedError(ApiError):
    status = 409
    code = "already_resolved"
    message = "A moderator has already dealt with this correction."


def propose_correction(
    user: User,
    venue_id: uuid.UUID,
    client_key: uuid.UUID,
    kind: CorrectionKind,
    duplicate_of_id: uuid.UUID | None,
    changes: Mapping[str, Any],
    note: str,
) -> tuple[Correction, bool]:
    """Return the correction, and whether it is new rather than the result of a repeated key."""
    lock_user(user.id)
    replayed_correction = db.session.scalar(
        select(Correction).where(Correction.user_id == user.id, Correction.client_key == client_key)
    )
    if replayed_correction:
        return replayed_correction, False

    reject_abusive_venue_text(changes)
    reject_abusive_text(note=note)
    venue, duplicate_of = _lock_venues(venue_id, duplicate_of_id)
    if duplicate_of is venue:
        raise ValidationFailedError(fields={"duplicateOfId": ["Choose a different place."]})
    if (duplicate_of or venue).closed_at:
        raise VenueClosedError
    correction = Correction(
        user_id=user.id,
        client_key=client_key,
        kind=kind,
        venue=venue,
        duplicate_of=duplicate_of,
        changes=dict(changes),
        note=note,
    )
    db.session.add(correction)
    db.session.commit()
    return correction, True


def list_open_corrections(limit: int, cursor: str | None) -> Page[Correction]:
    """Return the open corrections, the oldest first."""
    sort_columns = (Correction.created_at, Correction.id)
    statement = (
        select(Correction)
        .where(IS_OPEN)
        .options(joinedload(Correction.venue), joinedload(Correction.duplicate_of))
        .order_by(*sort_columns)
        .limit(limit + 1)
    )
    if cursor:
        sort_key = decode_cursor(cursor, parse_utc_time, uuid.UUID)
        statement = statement.where(tuple_(*sort_columns) > sort_key)
    corrections = db.session.scalars(statement).all()
    return build_page(corrections, limit, lambda correction: (correction.created_at, correction.id))


def apply_correction(moderator: User, correction_id: uuid.UUID) -> Correction:
    """Apply the correction, and resolve the other open ones that proposed the same."""
    correction = _lock_open_correction(correction_id)
    venue = correction.venue
    if correction.duplicate_of is not None:
        _apply_merge(moderator, venue, correction.duplicate_of)
    elif correction.kind is CorrectionKind.CLOSED:
        venue.closed_at = venue.closed_at or get_now()
        is_same_proposal = (Correction.venue_id == venue.id) & (Correction.kind == correction.kind)
        _resolve_corrections(moderator, CorrectionStatus.APPLIED, is_same_proposal)
        publish_venue_change(venue.id)
    else:
        apply_venue_changes(venue, correction.changes)
        _resolve_corrections(moderator, CorrectionStatus.APPLIED, Correction.id == correction.id)
        publish_venue_change(venue.id)
    db.session.commit()
    return correction


def dismiss_correction(moderator: User, correction_id: uuid.UUID) -> Correction:
    correction = _lock_open_correction(correction_id)
    _resolve_corrections(moderator, CorrectionStatus.DISMISSED, Correction.id == correction.id)
    db.session.commit()
    return correction


def _lock_open_correction(correction_id: uuid.UUID) -> Correction:
    """Lock the correction's venues, which guard their corrections, and return its current state."""
    correction = db.session.get(Correction, correction_id)
    if correction is None:
        raise NotFoundError
    _lock_venues(correction.venue_id, correction.duplicate_of_id)
    db.session.refresh(correction)
    if correction.status is not CorrectionStatus.OPEN:
        raise AlreadyResolvedError
    return correction


def _lock_venues(venue_id: uuid.UUID, other_id: uuid.UUID | None) -> tuple[Venue, Venue | None]:
    if other_id is None:
        return lock_venue(venue_id), None
    # A fixed order keeps two opposite merges from deadlocking.
    venues = {locked_id: lock_venue(locked_id) for locked_id in sorted([venue_id, other_id])}
    return venues[venue_id], venues[other_id]


def _apply_merge(moderator: User, duplicate: Venue, survivor: Venue) -> None:
    if survivor.closed_at and not duplicate.closed_at:
        raise VenueClosedError
    merge_venues(duplicate, survivor)

    pair = [duplicate.id, survivor.id]
    is_same_pair = Correction.venue_id.in_(pair) & Correction.duplicate_of_id.in_(pair)
    _resolve_corrections(moderator, CorrectionStatus.APPLIED, is_same_pair)
    # The remaining proposals must show the moderator the venue that they would now change.
    for column in (Correction.venue_id, Correction.duplicate_of_id):
        db.session.execute(
            update(Correction).where(IS_OPEN, column == duplicate.id).values({column: survivor.id})
        )


def _resolve_corrections(
    moderator: User, status: CorrectionStatus, condition: ColumnElement[bool]
) -> None:
    db.session.execute(
        update(Correction)
        .where(IS_OPEN, condition)
        .values(status=status, resolved_by_id=moderator.id, resolved_at=get_now())
    )
