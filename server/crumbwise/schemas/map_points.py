from marshmallow import fields, validate

from crumbwise.models.enums import Category, DietaryTag, MealType
from crumbwise.schemas.base import RequestSchema, ResponseSchema
from crumbwise.schemas.fields import Latitude, Longitude, Text
from crumbwise.schemas.geo import MAX_QUERY_LENGTH
from crumbwise.schemas.venues import Choice


class MapPointQuerySchema(RequestSchema):
    lat = Latitude(required=True)
    lng = Longitude(required=True)
    q = Text(MAX_QUERY_LENGTH, load_default="")
    limit = fields.Integer(load_default=30, validate=validate.Range(1, 100))


class MapPointSchema(ResponseSchema):
    osm_id = fields.String()
    name = fields.String()
    category = fields.Enum(Category, by_value=fields.String)
    cuisines = fields.List(fields.String())
    meal_types = fields.List(Choice(MealType))
    dietary_tags = fields.List(Choice(DietaryTag))
    lat = fields.Float()
    lng = fields.Float()
    address = fields.String()
    opening_hours = fields.String(allow_none=True)
    phone = fields.String(allow_none=True)
    website = fields.String(allow_none=True)
    distance_meters = fields.Integer()
    venue_id = fields.UUID(
        allow_none=True, metadata={"description": "The venue that this point already is."}
    )


class MapPointListSchema(ResponseSchema):
    items = fields.List(fields.Nested(MapPointSchema))
