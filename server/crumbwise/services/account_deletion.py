"""Erases an account and everything that identifies its owner."""

import uuid

from sqlalchemy import delete, select, union, update

from crumbwise.extensions import db
from crumbwise.models.correction import Correction
from crumbwise.models.report import Report
from crumbwise.models.sign_in_code import SignInCode
from crumbwise.models.user import User
from crumbwise.models.venue import Venue
from crumbwise.services.aggregates import recompute_aggregates
from crumbwise.services.sign_in_codes import compute_hmac
from crumbwise.services.user_locks import lock_user
from crumbwise.services.venue_lookup import lock_venue


def delete_account(user: User, *, delete_reports: bool) -> None:
    """Delete the user's row. Foreign keys delete or anonymise what is not handled here."""
    user = lock_user(user.id)
    _lock_affected_venues(user)
    venue_ids = db.session.scalars(
        select(Report.venue_id).where(Report.user_id == user.id).distinct()
    ).all()
    for venue_id in venue_ids:
        venue = lock_venue(venue_id)
        _detach_reports(user, venue.id, delete_reports=delete_reports)
        recompute_aggregates(venue)

    db.session.execute(update(Correction).where(Correction.user_id == user.id).values(note=""))
    db.session.execute(delete(SignInCode).where(SignInCode.email_hmac == compute_hmac(user.email)))
    db.session.delete(user)
    db.session.commit()


def _lock_affected_venues(user: User) -> None:
    """Lock in id order, as merges and imports do. The foreign keys would lock in any order."""
    venue_ids = union(
        select(Report.venue_id).where(Report.user_id == user.id),
        select(Correction.venue_id).where(Correction.user_id == user.id),
        select(Venue.id).where(Venue.created_by_id == user.id),
    )
    db.session.execute(
        select(Venue.id)
        .where(Venue.id.in_(venue_ids))
        .order_by(Venue.id)
        .with_for_update(key_share=True)
    )


def _detach_reports(user: User, venue_id: uuid.UUID, *, delete_reports: bool) -> None:
    is_own_report = (Report.user_id == user.id) & (Report.venue_id == venue_id)
    if delete_reports:
        db.session.execute(delete(Report).where(is_own_report))
        return
    db.session.execute(delete(Report).where(is_own_report, Report.deleted_at.is_not(None)))
    # The key differs for each venue, so that the reports do not add up to one person's movements.
    db.session.execute(
        update(Report)
        .where(is_own_report)
        .values(user_id=None, contributor_key=uuid.uuid4(), client_key=None, items=None, comment="")
    )
