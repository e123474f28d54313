"""Keeps the columns that a venue derives from its reports up to date."""

from dataclasses import asdict
from operator import attrgetter
from typing import Any

from sqlalchemy import Text, cast, func, select

from crumbwise.clock import get_today
from crumbwise.extensions import db
from crumbwise.models.enums import Answer, ReportStatus
from crumbwise.models.report import QUESTION_NAMES, Report
from crumbwise.models.venue import Venue
from crumbwise.services.guidance import Assessment, ReportFacts, assess_reports, count_contributors
from crumbwise.services.live_updates import publish_venue_change
from crumbwise.services.report_ages import find_next_expiry, get_counted_cutoff
from crumbwise.services.venue_lookup import lock_venue

STAFF_KNOWLEDGE_BY_NAME = {"low": 1, "medium": 2, "high": 3}

FACT_COLUMNS = (
    # Text, because a UUID object takes several times as long to load and to hash.
    cast(func.coalesce(Report.user_id, Report.contributor_key), Text),
    *(getattr(Report, name) for name in ReportFacts._fields[1:]),
)


def recompute_aggregates(venue: Venue) -> None:
    """Update `venue` from its reports. The caller holds the venue's lock, and commits."""
    today = get_today()
    rows = db.session.execute(
        select(Report.status, *FACT_COLUMNS).where(
            Report.venue_id == venue.id,
            Report.visit_date >= get_counted_cutoff(today),
            Report.deleted_at.is_(None),
            ~Report.is_superseded,
        )
    ).all()
    visible_reports = [
        ReportFacts(*facts) for status, *facts in rows if status is ReportStatus.VISIBLE
    ]

    store_assessment(venue, assess_reports(visible_reports, today))
    venue.under_review_count = [row.status for row in rows].count(ReportStatus.FLAGGED)
    venue.aggregates_expire_on = find_next_expiry({row.visit_date for row in rows}, today)
    publish_venue_change(venue.id)


def refresh_if_expired(venue: Venue) -> None:
    """Recompute and commit the aggregates if a report has aged since they were stored."""
    if venue.aggregates_expire_on and venue.aggregates_expire_on <= get_today():
        recompute_aggregates(lock_venue(venue.id))
        db.session.commit()


def refresh_expired_aggregates() -> None:
    """Recompute every venue with an aged report, each in a transaction of its own."""
    expired_ids = db.session.scalars(
        select(Venue.id).where(
            Venue.aggregates_expire_on <= get_today(), Venue.merged_into_id.is_(None)
        )
    ).all()
    for venue_id in expired_ids:
        recompute_aggregates(lock_venue(venue_id))
        db.session.commit()


def get_statistics(venue: Venue) -> dict[str, Any]:
    """Return `tallies`, `staff_knowledge_counts`, `explanation` and `last_visit_date`."""
    return venue.statistics or _compute_statistics(assess_reports([], get_today()))


def store_assessment(venue: Venue, assessment: Assessment) -> None:
    """Set the columns that follow from the visible reports."""
    reports = assessment.counted_reports
    statistics = _compute_statistics(assessment)
    tallies = statistics["tallies"]

    venue.guidance = assessment.guidance
    venue.info_level = assessment.info_level
    venue.cautions = [dict(caution) for caution in assessment.cautions]
    venue.statistics = statistics
    venue.report_count = len(reports)
    venue.contributor_count = count_contributors(reports)
    venue.last_report_at = max((report.created_at for report in reports), default=None)
    venue.reported_meal_types = sorted(map(str, {report.meal_type for report in reports}))
    venue.dedicated_gf_claim_count = tallies["fully_gf_venue"][Answer.YES]
    venue.has_reported_gf_options = tallies["gf_options"][Answer.YES] > 0
    venue.has_reported_dedicated_fryer = _has_more_yes_than_no(tallies["dedicated_fryer"])
    venue.has_reported_separate_prep = _has_more_yes_than_no(tallies["separate_prep"])


def _compute_statistics(assessment: Assessment) -> dict[str, Any]:
    reports = assessment.counted_reports
    explanation = assessment.explanation
    staff_knowledge = [report.staff_knowledge for report in reports]
    return {
        "tallies": {name: _tally_answers(reports, name) for name in QUESTION_NAMES},
        "staff_knowledge_counts": {
            name: staff_knowledge.count(value) for name, value in STAFF_KNOWLEDGE_BY_NAME.items()
        },
        "explanation": {
            **asdict(explanation),
            "weighted_share": float(explanation.weighted_share),
            "score": float(explanation.score),
        },
        "last_visit_date": reports[-1].visit_date.isoformat() if reports else None,
    }


def _tally_answers(reports: list[ReportFacts], question_name: str) -> dict[str, int]:
    answers = list(map(attrgetter(question_name), reports))
    return {answer.value: answers.count(answer) for answer in Answer}


def _has_more_yes_than_no(tally: dict[str, int]) -> bool:
    return tally[Answer.YES] > tally[Answer.NO]
