from marshmallow import fields

from crumbwise.schemas.base import ResponseSchema


class BlockedUserSchema(ResponseSchema):
    user_id = fields.UUID(attribute="id")
    display_name = fields.String(allow_none=True)


class BlockedUsersSchema(ResponseSchema):
    items = fields.List(fields.Nested(BlockedUserSchema))
