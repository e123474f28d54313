from typing import Any

from marshmallow import ValidationError, fields

from crumbwise.schemas.base import RequestSchema, ResponseSchema
from crumbwise.schemas.fields import Text
from crumbwise.schemas.users import UserSchema, create_acceptance_time_field
from crumbwise.services.email_addresses import MAX_EMAIL_LENGTH, normalize_email

MAX_LANGUAGE_TAG_LENGTH = 35


class EmailAddress(Text):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(MAX_EMAIL_LENGTH, metadata={"format": "email"}, **kwargs)

    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> str:
        try:
            return normalize_email(super()._deserialize(value, attr, data, **kwargs))
        except ValueError as error:
            raise ValidationError("Not a valid email address.") from error


class CodeRequestSchema(RequestSchema):
    email = EmailAddress(required=True)
    language = Text(
        MAX_LANGUAGE_TAG_LENGTH,
        load_default="en",
        metadata={"description": "The email's language; English if it is not supported."},
    )


class CodeVerificationSchema(RequestSchema):
    email = EmailAddress(required=True)
    code = Text(20, min_length=1, required=True)
    disclaimer_accepted_at = create_acceptance_time_field()


class SessionSchema(ResponseSchema):
    token = fields.String()
    user = fields.Nested(UserSchema)
