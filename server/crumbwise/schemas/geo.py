from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from crumbwise.schemas.base import RequestSchema, ResponseSchema
from crumbwise.schemas.fields import Latitude, Longitude, Text

MAX_QUERY_LENGTH = 200


class PlaceQuerySchema(RequestSchema):
    q = Text(MAX_QUERY_LENGTH, required=True)
    lat = Latitude()
    lng = Longitude()

    @validates_schema
    def validate_position(self, data: dict[str, Any], **_options: Any) -> None:
        if ("lat" in data) != ("lng" in data):
            raise ValidationError("Give both lat and lng.", "lng" if "lat" in data else "lat")


class PlaceSchema(ResponseSchema):
    name = fields.String()
    region = fields.String(allow_none=True)
    country_code = fields.String()
    lat = fields.Float()
    lng = fields.Float()
    postal_code = fields.String(allow_none=True)


class PlaceListSchema(ResponseSchema):
    items = fields.List(fields.Nested(PlaceSchema))
