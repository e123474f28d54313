import uuid
from typing import Any

from flask_jwt_extended import get_current_user

from crumbwise.extensions import limiter
from crumbwise.models.report import Report
from crumbwise.pagination import Page
from crumbwise.routes.blueprint import ApiBlueprint
from crumbwise.routes.guards import (
    allow_guest,
    get_user_limit_key,
    require_contributor,
    require_sign_in,
)
from crumbwise.schemas.base import PageQuerySchema
from crumbwise.schemas.reports import (
    NewReportSchema,
    OwnReportPageSchema,
    ReportChangesSchema,
    ReportPageQuerySchema,
    ReportPageSchema,
    ReportSchema,
)
from crumbwise.services.report_reading import (
    PublicReportPage,
    get_private_report,
    list_own_reports,
    list_venue_reports,
)
from crumbwise.services.reports import create_report, delete_report, update_report
from crumbwise.services.venue_lookup import get_venue

blueprint = ApiBlueprint("reports", __name__, description="Diners' reports")


@blueprint.get("/venues/<uuid:venue_id>/reports")
@allow_guest
@blueprint.arguments(ReportPageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ReportPageSchema)
def list_reports(venue_id: uuid.UUID, limit: int, cursor: str | None) -> PublicReportPage:
    """List a venue's visible reports, newest visit first."""
    return list_venue_reports(get_venue(venue_id), get_current_user(), limit, cursor)


@blueprint.get("/me/reports")
@require_sign_in
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, OwnReportPageSchema)
def list_my_reports(limit: int, cursor: str | None) -> Page[Report]:
    """List the caller's reports of every status, newest visit first."""
    return list_own_reports(get_current_user(), limit, cursor)


@blueprint.post("/reports")
@require_contributor
@limiter.limit("30/minute;300/day", key_func=get_user_limit_key)
@blueprint.arguments(NewReportSchema, as_kwargs=True)
@blueprint.response(201, ReportSchema)
@blueprint.alt_response(200, schema=ReportSchema, success=True)
def add_report(
    client_key: uuid.UUID, venue_id: uuid.UUID, utc_offset_minutes: int, **content: Any
) -> tuple[Report, int]:
    """Add a report. A repeated `clientKey` returns it with 200; a second for a visit gets 409."""
    user = get_current_user()
    report, is_new = create_report(user, client_key, venue_id, utc_offset_minutes, content)
    return report, 201 if is_new else 200


@blueprint.get("/reports/<uuid:report_id>")
@require_sign_in
@blueprint.response(200, ReportSchema)
def show_report(report_id: uuid.UUID) -> Report:
    """Return a report of any status to its author or a moderator."""
    return get_private_report(get_current_user(), report_id)


@blueprint.patch("/reports/<uuid:report_id>")
@require_contributor
@limiter.limit("30/minute", key_func=get_user_limit_key)
@blueprint.arguments(ReportChangesSchema, as_kwargs=True)
@blueprint.response(200, ReportSchema)
def edit_report(report_id: uuid.UUID, utc_offset_minutes: int, **changes: Any) -> Report:
    """Change the given fields of the caller's report."""
    return update_report(get_current_user(), report_id, utc_offset_minutes, changes)


@blueprint.delete("/reports/<uuid:report_id>")
@require_sign_in
@blueprint.response(204)
def remove_report(report_id: uuid.UUID) -> None:
    """Delete the caller's report."""
    delete_report(get_current_user(), report_id)
