from datetime import date
from typing import Any

from marshmallow import fields, post_load, validate

from crumbwise.clock import get_today
from crumbwise.models.enums import Answer, MealType, Reaction, ReportStatus
from crumbwise.models.report import MAX_COMMENT_LENGTH, MAX_ITEMS_LENGTH
from crumbwise.schemas.base import PageQuerySchema, PageSchema, RequestSchema, ResponseSchema
from crumbwise.schemas.fields import Text
from crumbwise.services.report_ages import get_counted_cutoff
from crumbwise.services.venue_summaries import DELETED_USER_ID

MAX_REPORT_PAGE_SIZE = 50
EARLIEST_VISIT_DATE = date(2000, 1, 1)


class AnswersSchema(RequestSchema):
    """The questions, each of which is `unsure` unless it was answered."""

    dedicated_fryer = fields.Enum(Answer, by_value=fields.String)
    separate_prep = fields.Enum(Answer, by_value=fields.String)
    cross_contact_controls = fields.Enum(Answer, by_value=fields.String)
    menu_accurate = fields.Enum(Answer, by_value=fields.String)
    gf_options = fields.Enum(Answer, by_value=fields.String)
    fully_gf_venue = fields.Enum(Answer, by_value=fields.String)
    staff_knowledge = fields.Integer(strict=True, allow_none=True, validate=validate.Range(1, 3))
    reaction = fields.Enum(Reaction, by_value=fields.String, allow_none=True)


class ReportSchema(ResponseSchema, AnswersSchema):
    id = fields.UUID()
    venue_id = fields.UUID()
    user_id = fields.Function(
        lambda report: str(report.user_id or DELETED_USER_ID),
        deserialize=str,
        metadata={"type": "string", "description": 'The author\'s id, or "deleted".'},
    )
    display_name = fields.String(
        attribute="author.display_name", dump_default=None, allow_none=True
    )
    visit_date = fields.Date()
    meal_type = fields.Enum(MealType, by_value=fields.String)
    items = fields.String(allow_none=True)
    comment = fields.String()
    status = fields.Enum(ReportStatus, by_value=fields.String)
    flag_count = fields.Integer()
    created_at = fields.AwareDateTime()
    updated_at = fields.AwareDateTime()
    is_too_old = fields.Function(
        lambda report: report.visit_date < get_counted_cutoff(get_today()),
        deserialize=bool,
        metadata={"type": "boolean"},
    )
    is_superseded = fields.Boolean()
    is_blocked = fields.Boolean(
        dump_default=False,
        metadata={"description": "The caller blocks the author, so the name and text are blank."},
    )


class OwnReportSchema(ReportSchema):
    venue_name = fields.String(attribute="venue.name")


class ReportPageSchema(PageSchema):
    items = fields.List(fields.Nested(ReportSchema))


class OwnReportPageSchema(PageSchema):
    items = fields.List(fields.Nested(OwnReportSchema))


class ReportPageQuerySchema(PageQuerySchema):
    limit = fields.Integer(load_default=10, validate=validate.Range(1, MAX_REPORT_PAGE_SIZE))


class ReportChangesSchema(AnswersSchema):
    visit_date = fields.Date(validate=validate.Range(min=EARLIEST_VISIT_DATE))
    meal_type = fields.Enum(MealType, by_value=fields.String)
    items = Text(MAX_ITEMS_LENGTH, allow_none=True)
    comment = Text(MAX_COMMENT_LENGTH, is_multiline=True, allow_none=True)
    utc_offset_minutes = fields.Integer(
        strict=True,
        load_default=0,
        validate=validate.Range(-12 * 60, 14 * 60),
        metadata={"description": "The diner's offset east of UTC, which decides their today."},
    )

    @post_load
    def normalize_blank_text(self, values: dict[str, Any], **_options: Any) -> dict[str, Any]:
        if "items" in values:
            values["items"] = values["items"] or None
        if "comment" in values:
            values["comment"] = values["comment"] or ""
        return values


class NewReportSchema(ReportChangesSchema):
    client_key = fields.UUID(required=True)
    venue_id = fields.UUID(required=True)
    visit_date = fields.Date(required=True, validate=validate.Range(min=EARLIEST_VISIT_DATE))
    meal_type = fields.Enum(MealType, by_value=fields.String, required=True)
