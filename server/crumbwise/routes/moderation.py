import uuid

from flask_jwt_extended import get_current_user

from crumbwise.models.enums import ReportStatus
from crumbwise.models.report import Report
from crumbwise.pagination import Page
from crumbwise.routes.blueprint import ApiBlueprint
from crumbwise.routes.guards import require_moderator
from crumbwise.schemas.moderation import QueuePageSchema, QueueQuerySchema
from crumbwise.schemas.reports import ReportSchema
from crumbwise.services import moderation
from crumbwise.services.moderation_queue import QueueEntry, list_queue

blueprint = ApiBlueprint("moderation", __name__, description="Moderators' work on reports")


@blueprint.get("/moderation/queue")
@require_moderator
@blueprint.arguments(QueueQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, QueuePageSchema)
def show_queue(status: str, q: str, limit: int, cursor: str | None) -> Page[QueueEntry]:
    """List flagged or hidden reports: significant reactions first, then the oldest first."""
    return list_queue(ReportStatus(status), q, limit, cursor)


@blueprint.post("/moderation/<uuid:report_id>/hide")
@require_moderator
@blueprint.response(200, ReportSchema)
def hide_report(report_id: uuid.UUID) -> Report:
    """Take a report out of the public list and the aggregates."""
    return moderation.hide_report(get_current_user(), report_id)


@blueprint.post("/moderation/<uuid:report_id>/restore")
@require_moderator
@blueprint.response(200, ReportSchema)
def restore_report(report_id: uuid.UUID) -> Report:
    """Make a report visible and settle its flags."""
    return moderation.restore_report(get_current_user(), report_id)


@blueprint.put("/moderation/suspensions/<uuid:user_id>")
@require_moderator
@blueprint.response(204)
def suspend_user(user_id: uuid.UUID) -> None:
    """Stop a diner from contributing. A moderator cannot be suspended."""
    moderation.suspend_user(get_current_user(), user_id)


@blueprint.delete("/moderation/suspensions/<uuid:user_id>")
@require_moderator
@blueprint.response(204)
def unsuspend_user(user_id: uuid.UUID) -> None:
    """Let a suspended diner contribute again."""
    moderation.unsuspend_user(get_current_user(), user_id)
