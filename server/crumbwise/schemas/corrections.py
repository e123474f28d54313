from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from crumbwise.models.correction import MAX_NOTE_LENGTH, CorrectionKind, CorrectionStatus
from crumbwise.models.enums import Category, DietaryTag, MealType
from crumbwise.schemas.base import PageSchema, RequestSchema, ResponseSchema
from crumbwise.schemas.fields import Text
from crumbwise.schemas.venue_requests import VenueChangesSchema
from crumbwise.schemas.venues import Choice, VenueSchema


class NewCorrectionSchema(RequestSchema):
    client_key = fields.UUID(required=True)
    kind = fields.Enum(CorrectionKind, by_value=fields.String, required=True)
    duplicate_of_id = fields.UUID(
        load_default=None, metadata={"description": "For `duplicate`: the venue to keep."}
    )
    changes = fields.Nested(VenueChangesSchema, load_default=dict)
    note = Text(MAX_NOTE_LENGTH, is_multiline=True, load_default="")

    @validates_schema
    def validate_kind(self, values: dict[str, Any], **_options: Any) -> None:
        is_duplicate = values["kind"] is CorrectionKind.DUPLICATE
        is_edit = values["kind"] is CorrectionKind.WRONG_DETAILS
        if is_duplicate and not values["duplicate_of_id"]:
            raise ValidationError("Choose the place that this one duplicates.", "duplicateOfId")
        if values["duplicate_of_id"] and not is_duplicate:
            raise ValidationError("Only a duplicate can name another place.", "duplicateOfId")
        if is_edit and not (values["changes"] or values["note"]):
            raise ValidationError("Change a detail, or describe what’s wrong.", "changes")
        if values["changes"] and not is_edit:
            raise ValidationError("Only wrong details can come with changes.", "changes")


class ProposedChangesSchema(VenueChangesSchema):
    """Dumps stored changes, whose enum values are plain text."""

    category = Choice(Category)  # type: ignore[assignment]
    meal_types = fields.List(Choice(MealType))  # type: ignore[assignment]
    dietary_tags = fields.List(Choice(DietaryTag))  # type: ignore[assignment]


class CorrectionSchema(ResponseSchema):
    id = fields.UUID()
    kind = fields.Enum(CorrectionKind, by_value=fields.String)
    status = fields.Enum(CorrectionStatus, by_value=fields.String)
    venue = fields.Nested(VenueSchema)
    duplicate_of = fields.Nested(VenueSchema, allow_none=True)
    changes = fields.Nested(ProposedChangesSchema)
    note = fields.String()
    created_at = fields.AwareDateTime()


class CorrectionPageSchema(PageSchema):
    items = fields.List(fields.Nested(CorrectionSchema))
