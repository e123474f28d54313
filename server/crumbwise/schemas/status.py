from marshmallow import fields

from crumbwise.schemas.base import ResponseSchema


class HealthSchema(ResponseSchema):
    status = fields.String()


class AboutSchema(ResponseSchema):
    support_email = fields.String()
