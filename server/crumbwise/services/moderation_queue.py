"""Lists flagged and hidden reports for moderators."""

import uuid
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import ColumnElement, or_, select, tuple_
from sqlalchemy.orm import contains_eager, joinedload

from crumbwise.extensions import db
from crumbwise.models.enums import Reaction, ReportStatus
from crumbwise.models.flag import Flag, FlagReason
from crumbwise.models.moderation_action import ModerationAction
from crumbwise.models.report import Report
from crumbwise.models.user import User
from crumbwise.models.venue import Venue
from crumbwise.pagination import Page, build_page, decode_cursor, parse_utc_time
from crumbwise.services.text import normalize_text

# False sorts first. While such a report is out of view, its venue shows no reaction caution.
IS_ROUTINE = Report.reaction.is_distinct_from(Reaction.SIGNIFICANT)
SORT_COLUMNS = (IS_ROUTINE, Report.created_at, Report.id)


@dataclass(frozen=True)
class QueueEntry:
    report: Report
    reasons: dict[FlagReason, int]
    last_action: ModerationAction | None

    @property
    def is_author_suspended(self) -> bool:
        return self.report.author is not None and self.report.author.suspended_at is not None


def list_queue(
    status: ReportStatus, query: str, limit: int, cursor: str | None
) -> Page[QueueEntry]:
    """Return the reports with `status`: significant reactions first, then the oldest first."""
    statement = (
        select(Report)
        .join(Report.venue)
        .where(Report.status == status, Report.deleted_at.is_(None))
        .options(contains_eager(Report.venue), joinedload(Report.author))
        .order_by(*SORT_COLUMNS)
        .limit(limit + 1)
    )
    if query:
        statement = statement.where(_match_text(query))
    if cursor:
        sort_key = decode_cursor(cursor, lambda text: text == "True", parse_utc_time, uuid.UUID)
        statement = statement.where(tuple_(*SORT_COLUMNS) > sort_key)
    page = build_page(db.session.scalars(statement).all(), limit, _get_sort_key)
    return Page(_build_entries(page.items), page.next_cursor)


def _match_text(query: str) -> ColumnElement[bool]:
    conditions = [
        Report.comment.icontains(query, autoescape=True),
        Report.items.icontains(query, autoescape=True),
        Report.author.has(User.display_name.icontains(query, autoescape=True)),
    ]
    if search_name := normalize_text(query):
        conditions.append(Venue.search_name.contains(search_name, autoescape=True))
    return or_(*conditions)


def _get_sort_key(report: Report) -> tuple[bool, datetime, uuid.UUID]:
    return report.reaction is not Reaction.SIGNIFICANT, report.created_at, report.id


def _build_entries(reports: Sequence[Report]) -> list[QueueEntry]:
    report_ids = [report.id for report in reports]
    reason_counts = _count_open_flags(report_ids)
    last_actions = _get_last_actions(report_ids)
    return [
        QueueEntry(
            report,
            {reason: reason_counts[report.id, reason] for reason in FlagReason},
            last_actions.get(report.id),
        )
        for report in reports
    ]


def _count_open_flags(report_ids: list[uuid.UUID]) -> Counter[tuple[uuid.UUID, FlagReason]]:
    rows = db.session.execute(
        select(Flag.report_id, Flag.reason).where(
            Flag.report_id.in_(report_ids), Flag.settled_at.is_(None)
        )
    )
    return Counter((row.report_id, row.reason) for row in rows)


def _get_last_actions(report_ids: list[uuid.UUID]) -> dict[uuid.UUID | None, ModerationAction]:
    actions = db.session.scalars(
        select(ModerationAction)
        .where(ModerationAction.report_id.in_(report_ids))
        .options(joinedload(ModerationAction.moderator))
        .order_by(ModerationAction.created_at)
    )
    return {action.report_id: action for action in actions}
