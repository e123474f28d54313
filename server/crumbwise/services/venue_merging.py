"""Merges a duplicate venue into the venue that survives."""

import uuid
from collections.abc import Sequence

from sqlalchemy import func, select, update

from crumbwise.clock import get_now
from crumbwise.extensions import db
from crumbwise.models.enums import Answer
from crumbwise.models.report import Report
from crumbwise.models.venue import Venue
from crumbwise.services.aggregates import recompute_aggregates


def merge_venues(duplicate: Venue, survivor: Venue) -> None:
    """Move the reports and redirect the id. The caller holds both venues' locks, and commits.

    Saved lists keep the duplicate's id, which `get_lists` resolves when it reads them.
    """
    _supersede_older_reports(duplicate, survivor)
    _combine_deleted_claimants(duplicate, survivor)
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


def _combine_deleted_claimants(duplicate: Venue, survivor: Venue) -> None:
    """Count the deleted accounts that called both venues fully gluten-free as one contributor.

    A deleted account has a different key at each venue, so they can be one person, whose claim
    alone must not make the survivor dedicated.
    """
    duplicate_keys, survivor_keys = _list_claimant_keys(duplicate), _list_claimant_keys(survivor)
    if duplicate_keys and survivor_keys:
        db.session.execute(
            update(Report)
            .where(
                Report.venue_id.in_([duplicate.id, survivor.id]),
                Report.contributor_key.in_([*duplicate_keys, *survivor_keys]),
            )
            .values(contributor_key=uuid.uuid4())
        )


def _list_claimant_keys(venue: Venue) -> Sequence[uuid.UUID | None]:
    return db.session.scalars(
        select(Report.contributor_key).where(
            Report.venue_id == venue.id,
            Report.contributor_key.is_not(None),
            Report.fully_gf_venue == Answer.YES,
        )
    ).all()
