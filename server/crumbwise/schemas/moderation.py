from marshmallow import fields, validate

from crumbwise.models.enums import ReportStatus
from crumbwise.models.flag import FlagReason
from crumbwise.models.moderation_action import ActionKind
from crumbwise.models.venue import MAX_NAME_LENGTH
from crumbwise.schemas.base import PageQuerySchema, PageSchema, RequestSchema, ResponseSchema
from crumbwise.schemas.fields import Text
from crumbwise.schemas.reports import ReportSchema


class NewFlagSchema(RequestSchema):
    reason = fields.Enum(FlagReason, by_value=fields.String, required=True)


class QueueQuerySchema(PageQuerySchema):
    status = fields.String(
        load_default=ReportStatus.FLAGGED.value,
        validate=validate.OneOf([ReportStatus.FLAGGED.value, ReportStatus.HIDDEN.value]),
    )
    q = Text(
        MAX_NAME_LENGTH,
        load_default="",
        metadata={"description": "Part of the venue's name, the author's name or the text."},
    )


class QueueVenueSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    address = fields.String()


class FlagCountsSchema(ResponseSchema):
    spam = fields.Integer()
    offensive = fields.Integer()
    not_dining_info = fields.Integer()


class ModerationActionSchema(ResponseSchema):
    action = fields.String(
        attribute="kind", validate=validate.OneOf([ActionKind.HIDE.value, ActionKind.RESTORE.value])
    )
    moderator_name = fields.String(
        attribute="moderator.display_name", dump_default=None, allow_none=True
    )
    created_at = fields.AwareDateTime()


class QueueEntrySchema(ResponseSchema):
    report = fields.Nested(ReportSchema)
    venue = fields.Nested(QueueVenueSchema, attribute="report.venue")
    reasons = fields.Nested(FlagCountsSchema)
    is_author_suspended = fields.Boolean()
    last_action = fields.Nested(ModerationActionSchema, allow_none=True)


class QueuePageSchema(PageSchema):
    items = fields.List(fields.Nested(QueueEntrySchema))
