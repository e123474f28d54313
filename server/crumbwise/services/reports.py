"""Creates, edits and deletes reports, each in one transaction with the venue's aggregates."""

import uuid
from collections.abc import Mapping
from datetime import date, timedelta
from typing import Any

from sqlalchemy import ColumnElement, select

from crumbwise.clock import get_now
from crumbwise.errors import ApiError, ForbiddenError, NotFoundError, ValidationFailedError
from crumbwise.extensions import db
from crumbwise.models.enums import Answer, ReportStatus
from crumbwise.models.report import QUESTION_NAMES, Report
from crumbwise.models.user import User
from crumbwise.services.abusive_text import reject_abusive_text
from crumbwise.services.aggregates import recompute_aggregates
from crumbwise.services.report_reading import get_report
from crumbwise.services.user_locks import lock_user
from crumbwise.services.venue_lookup import lock_venue

BLANK_CONTENT = {
    **dict.fromkeys(QUESTION_NAMES, Answer.UNSURE),
    "items": None,
    "staff_knowledge": None,
    "reaction": None,
    "comment": "",
}


class DuplicateReportError(ApiError):
    status = 409
    code = "duplicate_report"
    message = "You’ve already shared an experience of this place for that date."


class VenueClosedError(ApiError):
    status = 409
    code = "venue_closed"
    message = "This place has closed, so it can’t take new experiences."


class ReportDeletedError(ApiError):
    status = 410
    code = "report_deleted"
    message = "You’ve since deleted this experience."


def create_report(
    user: User,
    client_key: uuid.UUID,
    venue_id: uuid.UUID,
    utc_offset_minutes: int,
    content: Mapping[str, Any],
) -> tuple[Report, bool]:
    """Return the report, and whether it is new rather than the result of a repeated key."""
    lock_user(user.id)
    replayed_report = db.session.scalar(
        select(Report).where(Report.user_id == user.id, Report.client_key == client_key)
    )
    if replayed_report:
        if replayed_report.deleted_at:
            raise ReportDeletedError
        return replayed_report, False

    visit_date = content["visit_date"]
    _reject_future_date(visit_date, utc_offset_minutes)
    reject_abusive_text(comment=content.get("comment"), items=content.get("items"))
    venue = lock_venue(venue_id)
    if venue.closed_at:
        raise VenueClosedError
    _reject_second_report(user, venue.id, visit_date)

    report = _find_deleted_moderated_report(user, venue.id, visit_date) or Report()
    now = get_now()
    _set_fields(report, {**BLANK_CONTENT, **content})
    report.author, report.venue, report.client_key = user, venue, client_key
    report.created_at, report.updated_at, report.deleted_at = now, now, None
    report.is_superseded = False
    db.session.add(report)
    recompute_aggregates(venue)
    db.session.commit()
    return report, True


def update_report(
    user: User, report_id: uuid.UUID, utc_offset_minutes: int, changes: Mapping[str, Any]
) -> Report:
    """Change the content. The status and the flags stay as they are."""
    report = _lock_own_report(user, report_id)
    reject_abusive_text(comment=changes.get("comment"), items=changes.get("items"))
    previous_date = report.visit_date
    visit_date = changes.get("visit_date", previous_date)
    if visit_date != previous_date:
        _reject_future_date(visit_date, utc_offset_minutes)
        _reject_second_report(user, report.venue_id, visit_date)
        report.is_superseded = False
    _set_fields(report, changes)
    report.updated_at = get_now()
    _reinstate_superseded_report(user, report.venue_id, previous_date)
    recompute_aggregates(report.venue)
    db.session.commit()
    return report


def delete_report(user: User, report_id: uuid.UUID) -> None:
    """Erase the content. The row stays, so that a late retry cannot bring the report back."""
    report = _lock_own_report(user, report_id)
    _set_fields(report, BLANK_CONTENT)
    report.deleted_at = get_now()
    _reinstate_superseded_report(user, report.venue_id, report.visit_date)
    recompute_aggregates(report.venue)
    db.session.commit()


def lock_report(report_id: uuid.UUID) -> Report:
    """Lock the report's venue, which guards all of its reports, and return the current report."""
    venue = lock_venue(get_report(report_id).venue_id)
    report = db.session.get(Report, report_id, populate_existing=True)
    if report is None or report.deleted_at:
        raise NotFoundError
    report.venue = venue
    return report


def _lock_own_report(user: User, report_id: uuid.UUID) -> Report:
    report = lock_report(report_id)
    if report.user_id != user.id:
        raise ForbiddenError
    return report


def _set_fields(report: Report, values: Mapping[str, Any]) -> None:
    for name, value in values.items():
        setattr(report, name, value)


def _reject_future_date(visit_date: date, utc_offset_minutes: int) -> None:
    if visit_date > (get_now() + timedelta(minutes=utc_offset_minutes)).date():
        raise ValidationFailedError(fields={"visitDate": ["The visit can’t be in the future."]})


def _reject_second_report(user: User, venue_id: uuid.UUID, visit_date: date) -> None:
    existing_id = db.session.scalar(
        select(Report.id).where(
            _match_visit(user, venue_id, visit_date),
            Report.deleted_at.is_(None),
            ~Report.is_superseded,
        )
    )
    if existing_id:
        raise DuplicateReportError(reportId=existing_id)


def _reinstate_superseded_report(user: User, venue_id: uuid.UUID, visit_date: date) -> None:
    """If the visit has only superseded reports left, make the newest of them count again."""
    report = db.session.scalar(
        select(Report)
        .where(_match_visit(user, venue_id, visit_date), Report.deleted_at.is_(None))
        .order_by(Report.is_superseded, Report.created_at.desc())
        .limit(1)
    )
    if report:
        report.is_superseded = False


def _find_deleted_moderated_report(
    user: User, venue_id: uuid.UUID, visit_date: date
) -> Report | None:
    """Return the row to reuse, so that deleting and resubmitting keeps the status and flags."""
    return db.session.scalar(
        select(Report)
        .where(
            _match_visit(user, venue_id, visit_date),
            Report.deleted_at.is_not(None),
            (Report.status != ReportStatus.VISIBLE) | (Report.flag_count > 0),
        )
        .order_by(Report.deleted_at.desc())
        .limit(1)
    )


def _match_visit(user: User, venue_id: uuid.UUID, visit_date: date) -> ColumnElement[bool]:
    return (
        (Report.user_id == user.id)
        & (Report.venue_id == venue_id)
        & (Report.visit_date == visit_date)
    )
