from marshmallow import EXCLUDE, fields

from crumbwise.models.subscription import Store
from crumbwise.schemas.base import RequestSchema
from crumbwise.schemas.fields import Text

# A notification nests two more signed payloads, and each of the three carries its certificates.
MAX_RECEIPT_LENGTH = 20_000
MAX_NOTIFICATION_LENGTH = 100_000


class ReceiptSchema(RequestSchema):
    store = fields.Enum(Store, by_value=fields.String, required=True)
    receipt = Text(
        MAX_RECEIPT_LENGTH,
        min_length=1,
        required=True,
        metadata={"description": "A StoreKit 2 signed transaction, or a Play purchase token."},
    )


class AppStoreNotificationSchema(RequestSchema):
    class Meta:
        unknown = EXCLUDE

    signed_payload = Text(MAX_NOTIFICATION_LENGTH, min_length=1, required=True)
