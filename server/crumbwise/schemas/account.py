from marshmallow import fields

from crumbwise.schemas.base import RequestSchema


class AccountDeletionSchema(RequestSchema):
    delete_reports = fields.Boolean(
        load_default=False,
        metadata={"description": "Delete the caller's reports instead of anonymising them."},
    )
