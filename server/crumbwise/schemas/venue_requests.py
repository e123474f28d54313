"""What a client sends to search for, add or change a venue."""

from typing import Any

from marshmallow import ValidationError, fields, post_load, validate, validates_schema

from crumbwise.models import venue as limits
from crumbwise.models.enums import Category, DietaryTag, MealType
from crumbwise.schemas.base import PageQuerySchema, RequestSchema
from crumbwise.schemas.fields import Latitude, Longitude, Text
from crumbwise.schemas.reports import MAX_REPORT_PAGE_SIZE
from crumbwise.services.venue_filters import RANKED_GUIDANCE
from crumbwise.services.venue_values import create_cuisine_slug, normalize_website

MAX_FILTER_VALUE_COUNT = 50
MAX_OSM_ID_LENGTH = 30
MAX_LOOKUP_COUNT = 500
MAX_LOOKUP_COUNT_WITH_REPORTS = 20


class Cuisine(Text):
    def __init__(self) -> None:
        super().__init__(limits.MAX_CUISINE_LENGTH, min_length=1)

    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> str:
        return create_cuisine_slug(super()._deserialize(value, attr, data, **kwargs))


class Website(Text):
    """An HTTP or HTTPS address, or ""."""

    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> str:
        address = super()._deserialize(value, attr, data, **kwargs)
        return normalize_website(address) if address else ""


class UniqueList(fields.List):
    """Drops repeated values."""

    def __init__(self, item_field: fields.Field, max_count: int) -> None:
        super().__init__(item_field, validate=validate.Length(max=max_count))

    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> list[Any]:
        return list(dict.fromkeys(super()._deserialize(value, attr, data, **kwargs)))


class FiltersSchema(RequestSchema):
    """The fields of `VenueFilters`."""

    cuisine = UniqueList(Cuisine(), MAX_FILTER_VALUE_COUNT)
    meal = UniqueList(fields.Enum(MealType, by_value=fields.String), len(MealType))
    diet = UniqueList(fields.Enum(DietaryTag, by_value=fields.String), len(DietaryTag))
    min_guidance = fields.String(validate=validate.OneOf([item.value for item in RANKED_GUIDANCE]))
    has_reports = fields.Boolean()
    open_now = fields.Boolean()
    dedicated_fryer = fields.Boolean()
    separate_prep = fields.Boolean()


class SuggestionsQuerySchema(FiltersSchema):
    lat = Latitude(required=True)
    lng = Longitude(required=True)


class SearchQuerySchema(SuggestionsQuerySchema, PageQuerySchema):
    radius = fields.Float(
        load_default=5, validate=validate.Range(1, 50), metadata={"description": "Kilometres."}
    )
    q = Text(
        limits.MAX_NAME_LENGTH,
        load_default="",
        metadata={"description": "A name. The best matches are returned as a single page."},
    )
    limit = fields.Integer(load_default=50, validate=validate.Range(1, 100))


class PinsQuerySchema(FiltersSchema):
    west = Longitude(required=True)
    south = Latitude(required=True)
    east = Longitude(required=True)
    north = Latitude(required=True)

    @validates_schema
    def validate_latitudes(self, values: dict[str, Any], **_options: Any) -> None:
        if values["south"] > values["north"]:
            raise ValidationError("Must not be greater than north.", "south")


class LookupSchema(RequestSchema):
    ids = fields.List(fields.UUID(), required=True, validate=validate.Length(max=MAX_LOOKUP_COUNT))
    report_limit = fields.Integer(
        strict=True, load_default=0, validate=validate.Range(0, MAX_REPORT_PAGE_SIZE)
    )

    @validates_schema
    def validate_id_count(self, values: dict[str, Any], **_options: Any) -> None:
        if values["report_limit"] and len(values["ids"]) > MAX_LOOKUP_COUNT_WITH_REPORTS:
            message = f"At most {MAX_LOOKUP_COUNT_WITH_REPORTS} ids when reportLimit is above 0."
            raise ValidationError(message, "ids")


class VenueChangesSchema(RequestSchema):
    """The editable fields, all optional. Null or blank text clears one."""

    name = Text(limits.MAX_NAME_LENGTH, min_length=1)
    category = fields.Enum(Category, by_value=fields.String)
    lat = Latitude()
    lng = Longitude()
    cuisines = UniqueList(Cuisine(), limits.MAX_CUISINE_COUNT)
    meal_types = UniqueList(fields.Enum(MealType, by_value=fields.String), len(MealType))
    dietary_tags = UniqueList(fields.Enum(DietaryTag, by_value=fields.String), len(DietaryTag))
    address = Text(limits.MAX_ADDRESS_LENGTH, allow_none=True)
    opening_hours = Text(limits.MAX_OPENING_HOURS_LENGTH, allow_none=True)
    phone = Text(limits.MAX_PHONE_LENGTH, allow_none=True)
    website = Website(limits.MAX_WEBSITE_LENGTH, allow_none=True)

    @post_load
    def normalize_blank_text(self, values: dict[str, Any], **_options: Any) -> dict[str, Any]:
        blank_values = {"address": "", "opening_hours": None, "phone": None, "website": None}
        for name in blank_values.keys() & values.keys():
            values[name] = values[name] or blank_values[name]
        return values


class NewVenueSchema(VenueChangesSchema):
    client_key = fields.UUID(required=True)
    osm_id = Text(
        MAX_OSM_ID_LENGTH,
        load_default=None,
        validate=validate.Regexp(r"^(node|way|relation)/[0-9]{1,19}$"),
    )
    name = Text(limits.MAX_NAME_LENGTH, min_length=1, required=True)
    category = fields.Enum(Category, by_value=fields.String, required=True)
    lat = Latitude(required=True)
    lng = Longitude(required=True)
