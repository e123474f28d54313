from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from crumbwise.schemas.base import RequestSchema, ResponseSchema
from crumbwise.schemas.fields import Text
from crumbwise.services.assistant import DraftFormat, Reason
from crumbwise.services.phrases import DEFAULT_LANGUAGE, LANGUAGES, QUESTION_TEMPLATES, Topic

MAX_CUSTOM_TEXT_LENGTH = 300

LANGUAGE_CODES = list(LANGUAGES)
REPORT_FIELDS = [template.report_field for template in QUESTION_TEMPLATES if template.report_field]


class AssistRequestSchema(RequestSchema):
    topics = fields.List(
        fields.Enum(Topic, by_value=fields.String),
        required=True,
        validate=validate.Length(1, len(Topic)),
    )
    venue_id = fields.UUID(load_default=None)
    draft_format = fields.Enum(
        DraftFormat, by_value=fields.String, data_key="format", load_default=DraftFormat.IN_PERSON
    )
    language = fields.String(
        load_default=None,
        validate=validate.OneOf(LANGUAGE_CODES),
        metadata={"description": "The staff's language. Defaults from the venue's country."},
    )
    user_language = fields.String(
        load_default=DEFAULT_LANGUAGE,
        validate=validate.OneOf(LANGUAGE_CODES),
        metadata={"description": "The language of each question's `translation`."},
    )
    custom_text = Text(
        MAX_CUSTOM_TEXT_LENGTH,
        is_multiline=True,
        load_default="",
        metadata={"description": "The user's own question, which is returned untranslated."},
    )

    @validates_schema
    def reject_empty_draft(self, data: dict[str, Any], **_kwargs: Any) -> None:
        if set(data["topics"]) == {Topic.CUSTOM} and not data["custom_text"]:
            raise ValidationError("Type your question or pick another topic.", "customText")


class AssistQuestionSchema(ResponseSchema):
    id = fields.String()
    topic = fields.Enum(Topic, by_value=fields.String)
    text = fields.String()
    translation = fields.String(
        allow_none=True,
        metadata={"description": "Null for the user's own question, or if the languages match."},
    )
    report_field = fields.String(
        allow_none=True,
        validate=validate.OneOf(REPORT_FIELDS),
        metadata={"description": "The report field that takes the staff's answer unchanged."},
    )
    reason = fields.Enum(Reason, by_value=fields.String, allow_none=True)


class AssistDraftSchema(ResponseSchema):
    language = fields.String(validate=validate.OneOf(LANGUAGE_CODES))
    questions = fields.List(fields.Nested(AssistQuestionSchema))
    draft_text = fields.String()
