from datetime import UTC, datetime

from marshmallow import fields, validate

from crumbwise.models.user import MAX_DISPLAY_NAME_LENGTH, Role
from crumbwise.schemas.base import RequestSchema, ResponseSchema
from crumbwise.schemas.fields import Text


def create_acceptance_time_field() -> fields.AwareDateTime:
    return fields.AwareDateTime(validate=_validate_acceptance_time)


def _validate_acceptance_time(value: datetime) -> None:
    validate.Range(min=datetime.fromtimestamp(0, UTC))(value)


class UserSchema(ResponseSchema):
    id = fields.UUID()
    auth_id = fields.String(attribute="email", metadata={"description": "The email address."})
    display_name = fields.String(allow_none=True)
    role = fields.Enum(Role, by_value=fields.String)
    supporter = fields.Boolean(attribute="is_supporter")
    supporter_until = fields.AwareDateTime(allow_none=True)
    disclaimer_accepted_at = fields.AwareDateTime(allow_none=True)
    created_at = fields.AwareDateTime()


class UserChangesSchema(RequestSchema):
    display_name = Text(MAX_DISPLAY_NAME_LENGTH, min_length=1, allow_none=True)
    disclaimer_accepted_at = create_acceptance_time_field()
