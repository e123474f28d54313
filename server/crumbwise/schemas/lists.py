from typing import Any

from marshmallow import EXCLUDE, fields, post_load, validate

from crumbwise.models.saved_list import MAX_LIST_NAME_LENGTH, ListKind
from crumbwise.schemas.base import RequestSchema, ResponseSchema
from crumbwise.schemas.fields import Text
from crumbwise.services.lists import ListContent

MAX_LIST_COUNT = 200
MAX_VENUE_COUNT = 500
LIST_ICONS = (
    "flag-outline",
    "bag-suitcase-outline",
    "coffee-outline",
    "pizza",
    "cupcake",
    "food-croissant",
    "noodles",
    "airplane",
    "home-outline",
    "briefcase-outline",
    "beach",
    "pine-tree",
    "account-group-outline",
    "glass-cocktail",
    "city-variant-outline",
    "silverware-fork-knife",
)


class ListSchema(ResponseSchema):
    id = fields.UUID(metadata={"description": "The id of Favourites is the user's id."})
    name = fields.String()
    kind = fields.Enum(ListKind, by_value=fields.String)
    icon = fields.String(allow_none=True)
    order = fields.Integer()
    # The JSON provider writes the UUIDs several times faster than a `List` field dumps them.
    venue_ids = fields.Raw(
        metadata={"type": "array", "items": {"type": "string", "format": "uuid"}}
    )
    updated_at = fields.AwareDateTime()


class ListsSchema(ResponseSchema):
    revision = fields.Integer()
    items = fields.List(fields.Nested(ListSchema))


class ListContentSchema(RequestSchema):
    class Meta:
        # A client may send a list back as it received it, with `order` and `updatedAt`.
        unknown = EXCLUDE

    id = fields.UUID(required=True)
    name = Text(MAX_LIST_NAME_LENGTH, min_length=1, required=True)
    kind = fields.Enum(ListKind, by_value=fields.String, required=True)
    icon = fields.String(load_default=None, validate=validate.OneOf(LIST_ICONS))
    venue_ids = fields.List(
        fields.UUID(), required=True, validate=validate.Length(max=MAX_VENUE_COUNT)
    )

    @post_load
    def build_content(self, data: dict[str, Any], **_options: Any) -> ListContent:
        return ListContent(**data)


class ListsReplacementSchema(RequestSchema):
    base_revision = fields.Integer(required=True, strict=True, validate=validate.Range(min=0))
    items = fields.List(
        fields.Nested(ListContentSchema),
        required=True,
        validate=validate.Length(max=MAX_LIST_COUNT),
        metadata={"description": "Every list, in display order."},
    )
