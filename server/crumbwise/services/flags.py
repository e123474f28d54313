"""Diners' flags, three of which take a report out of public view."""

import uuid

from sqlalchemy.dialects.postgresql import insert

from crumbwise.errors import ApiError
from crumbwise.extensions import db
from crumbwise.models.enums import ReportStatus
from crumbwise.models.flag import Flag, FlagReason
from crumbwise.models.user import User
from crumbwise.services.aggregates import recompute_aggregates
from crumbwise.services.reports import lock_report
from crumbwise.services.user_locks import lock_user

FLAG_THRESHOLD = 3


class OwnReportError(ApiError):
    status = 403
    code = "own_report"
    message = "You can’t flag your own experience, but you can edit or delete it."


def flag_report(user: User, report_id: uuid.UUID, reason: FlagReason) -> None:
    """Record the flag. A second one by the same user changes nothing."""
    lock_user(user.id)
    report = lock_report(report_id)
    if report.user_id == user.id:
        raise OwnReportError
    new_flag_id = db.session.scalar(
        insert(Flag)
        .values(report_id=report.id, user_id=user.id, reason=reason)
        .on_conflict_do_nothing()
        .returning(Flag.id)
    )
    if new_flag_id:
        report.flag_count += 1
    if report.status is ReportStatus.VISIBLE and report.flag_count >= FLAG_THRESHOLD:
        report.status = ReportStatus.FLAGGED
        recompute_aggregates(report.venue)
    db.session.commit()
