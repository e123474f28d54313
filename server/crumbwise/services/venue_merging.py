"""Merges a duplicate venue into the venue that survives."""

from sqlalchemy import func, select, update

from crumbwise.clock import get_now
from crumbwise.extensions import db
from crumbwise.models.report import Report
from crumbwise.models.venue import Venue
from crumbwise.services.aggregates import recompute_aggregates


def merge_venues(duplicate: Venue, survivor: Venue) -> None:
    """Move the reports and redirect the id. The caller holds both venues' locks, and commits.

    Saved lists keep the duplicate's id, which `get_lists` resolves when it reads them.
    """
    _supersede_older_reports(duplicate, survivor)
    _scope_contributor_keys(duplicate, survivor)
    db.session.execute(
        update(Report).where(Report.venue_id == duplicate.id).values(venue_id=survivor.id)
    )
    # Readers rely on the survivor being one step away from every merged venue.
    db.session.execute(
        update(Venue).where(Venue.merged_into_id == duplicate.id).values(merged_into_id=survivor.id)
    )
    duplicate.closed_at = duplicate.closed_at or get_now()
    duplicate.merged_into_id = survivor.id
    recompute_aggregates(duplicate)
    recompute_aggregates(survivor)


def _supersede_older_reports(duplicate: Venue, survivor: Venue) -> None:
    """Where one author reported both venues for one date, stop counting the older report."""
    newest_first_rank = func.row_number().over(
        partition_by=(Report.user_id, Report.visit_date),
        order_by=(Report.created_at.desc(), Report.id),
    )
    ranked_reports = (
        select(Report.id, newest_first_rank.label("rank"))
        .where(
            Report.venue_id.in_([duplicate.id, survivor.id]),
            Report.user_id.is_not(None),
            Report.deleted_at.is_(None),
            ~Report.is_superseded,
        )
        .subquery()
    )
    older_ids = select(ranked_reports.c.id).where(ranked_reports.c.rank > 1)
    db.session.execute(update(Report).where(Report.id.in_(older_ids)).values(is_superseded=True))


def _scope_contributor_keys(duplicate: Venue, survivor: Venue) -> None:
    """Record each key's venue, because one deleted account has a different key at each."""
    db.session.execute(
        update(Report)
        .where(
            Report.venue_id.in_([duplicate.id, survivor.id]),
            Report.contributor_key.is_not(None),
            Report.contributor_key_scope.is_(None),
        )
        .values(contributor_key_scope=Report.venue_id)
    )
