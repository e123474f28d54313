"""What a moderator does to reports and accounts. Each change is recorded with its author."""

import uuid

from sqlalchemy import update

from crumbwise.clock import get_now
from crumbwise.errors import ForbiddenError
from crumbwise.extensions import db
from crumbwise.models.enums import ReportStatus
from crumbwise.models.flag import Flag
from crumbwise.models.moderation_action import ActionKind, ModerationAction
from crumbwise.models.report import Report
from crumbwise.models.user import User
from crumbwise.services.aggregates import recompute_aggregates
from crumbwise.services.reports import lock_report
from crumbwise.services.user_locks import lock_user


def hide_report(moderator: User, report_id: uuid.UUID) -> Report:
    report = lock_report(report_id)
    if report.status is not ReportStatus.HIDDEN:
        report.status = ReportStatus.HIDDEN
        _record_action(moderator, ActionKind.HIDE, report_id=report.id)
        recompute_aggregates(report.venue)
    db.session.commit()
    return report


def restore_report(moderator: User, report_id: uuid.UUID) -> Report:
    """Make the report visible and settle its flags, so that only other users can flag it again."""
    report = lock_report(report_id)
    if report.status is not ReportStatus.VISIBLE or report.flag_count:
        report.status = ReportStatus.VISIBLE
        report.flag_count = 0
        db.session.execute(
            update(Flag)
            .where(Flag.report_id == report.id, Flag.settled_at.is_(None))
            .values(settled_at=get_now())
        )
        _record_action(moderator, ActionKind.RESTORE, report_id=report.id)
        recompute_aggregates(report.venue)
    db.session.commit()
    return report


def suspend_user(moderator: User, user_id: uuid.UUID) -> None:
    user = lock_user(user_id)
    # Otherwise one moderator could lock out all the others. The operator removes the role first.
    if user.is_moderator:
        raise ForbiddenError
    if user.suspended_at is None:
        user.suspended_at = get_now()
        _record_action(moderator, ActionKind.SUSPEND, target_user_id=user.id)
    db.session.commit()


def unsuspend_user(moderator: User, user_id: uuid.UUID) -> None:
    user = lock_user(user_id)
    if user.suspended_at is not None:
        user.suspended_at = None
        _record_action(moderator, ActionKind.UNSUSPEND, target_user_id=user.id)
    db.session.commit()


def _record_action(moderator: User, kind: ActionKind, **target: uuid.UUID) -> None:
    db.session.add(ModerationAction(moderator_id=moderator.id, kind=kind, **target))
