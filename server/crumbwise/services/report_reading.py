"""Reads reports: a venue's public ones, a diner's own, or one by its id."""

import uuid
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any, ClassVar

from sqlalchemy import Select, select, true, tuple_
from sqlalchemy.orm import aliased, joinedload

from crumbwise.errors import ForbiddenError, NotFoundError
from crumbwise.extensions import db
from crumbwise.models.enums import ReportStatus
from crumbwise.models.report import Report
from crumbwise.models.user import User
from crumbwise.models.venue import Venue
from crumbwise.pagination import Page, build_page, decode_cursor, parse_utc_time
from crumbwise.services.blocks import get_blocked_user_ids

SORT_COLUMNS = (Report.visit_date, Report.created_at, Report.id)
SELECT_NEWEST_FIRST = (
    select(Report)
    .where(Report.deleted_at.is_(None))
    .order_by(*(column.desc() for column in SORT_COLUMNS))
)
SELECT_PUBLIC = SELECT_NEWEST_FIRST.where(Report.status == ReportStatus.VISIBLE)


@dataclass(frozen=True)
class BlockedReport:
    """A report as seen by a diner who blocks its author: the answers, without name or text."""

    report: Report
    is_blocked: ClassVar = True
    author: ClassVar = None
    items: ClassVar = None
    comment: ClassVar = ""

    def __getattr__(self, name: str) -> Any:
        return getattr(self.report, name)


PublicReportPage = Page[Report | BlockedReport]


def get_report(report_id: uuid.UUID) -> Report:
    report = db.session.get(Report, report_id)
    if report is None or report.deleted_at:
        raise NotFoundError
    return report


def get_private_report(user: User, report_id: uuid.UUID) -> Report:
    """Return a report of any status to its author or to a moderator."""
    report = get_report(report_id)
    if report.user_id != user.id and not user.is_moderator:
        raise ForbiddenError
    return report


def list_venue_reports(
    venue: Venue, viewer: User | None, limit: int, cursor: str | None
) -> PublicReportPage:
    reports = _load_page(SELECT_PUBLIC.where(Report.venue_id == venue.id), limit, cursor)
    return _build_public_page(reports, limit, get_blocked_user_ids(viewer))


def list_first_report_pages(
    venue_ids: Collection[uuid.UUID], viewer: User | None, limit: int
) -> dict[uuid.UUID, PublicReportPage]:
    """Return the first page of each venue's public reports, from one query."""
    if limit == 0:
        return dict.fromkeys(venue_ids, Page([], None))
    lateral = SELECT_PUBLIC.where(Report.venue_id == Venue.id).limit(limit + 1).lateral()
    newest = aliased(Report, lateral)
    reports_by_venue_id: dict[uuid.UUID, list[Report]] = {venue_id: [] for venue_id in venue_ids}
    reports = db.session.scalars(
        select(newest)
        .join_from(Venue, newest, true())
        .where(Venue.id.in_(venue_ids))
        .options(joinedload(newest.author))
    )
    for report in sorted(reports, key=_get_sort_key, reverse=True):
        reports_by_venue_id[report.venue_id].append(report)
    blocked_user_ids = get_blocked_user_ids(viewer)
    return {
        venue_id: _build_public_page(venue_reports, limit, blocked_user_ids)
        for venue_id, venue_reports in reports_by_venue_id.items()
    }


def list_own_reports(user: User, limit: int, cursor: str | None) -> Page[Report]:
    statement = SELECT_NEWEST_FIRST.where(Report.user_id == user.id).options(
        joinedload(Report.venue).load_only(Venue.name)
    )
    return build_page(_load_page(statement, limit, cursor), limit, _get_sort_key)


def _load_page(
    statement: Select[tuple[Report]], limit: int, cursor: str | None
) -> Sequence[Report]:
    if cursor:
        sort_key = decode_cursor(cursor, date.fromisoformat, parse_utc_time, uuid.UUID)
        statement = statement.where(tuple_(*SORT_COLUMNS) < sort_key)
    return db.session.scalars(statement.options(joinedload(Report.author)).limit(limit + 1)).all()


def _build_public_page(
    reports: Sequence[Report], limit: int, blocked_user_ids: Collection[uuid.UUID]
) -> PublicReportPage:
    page = build_page(reports, limit, _get_sort_key)
    return Page(
        [BlockedReport(item) if item.user_id in blocked_user_ids else item for item in page.items],
        page.next_cursor,
    )


def _get_sort_key(report: Report) -> tuple[date, datetime, uuid.UUID]:
    return report.visit_date, report.created_at, report.id
