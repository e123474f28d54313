"""The forms in which the API returns a venue."""

from enum import StrEnum
from typing import Any

from flask import current_app
from marshmallow import fields, pre_dump, validate

from crumbwise.clock import get_now
from crumbwise.models.enums import (
    Category,
    CautionKind,
    DietaryTag,
    Guidance,
    InfoLevel,
    MealType,
    OpenState,
)
from crumbwise.models.venue import Venue
from crumbwise.schemas.base import PageSchema, ResponseSchema
from crumbwise.schemas.reports import ReportPageSchema
from crumbwise.services.aggregates import get_statistics
from crumbwise.services.opening_hours import list_week_hours
from crumbwise.services.schedules import Interval
from crumbwise.services.venue_summaries import summarize_venue

OPTIONAL = {"x-optional": True}


class Choice(fields.String):
    """An enum value that is stored as plain text."""

    def __init__(self, enum_class: type[StrEnum], **kwargs: Any) -> None:
        super().__init__(validate=validate.OneOf([item.value for item in enum_class]), **kwargs)


class JsonFormSchema(ResponseSchema):
    """Reads a dictionary whose keys are already camelCase."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.attribute = field_obj.data_key


class CautionSchema(JsonFormSchema):
    kind = Choice(CautionKind)
    last_visit_date = fields.String(metadata={**OPTIONAL, "format": "date"})
    yes_count = fields.Integer(metadata=OPTIONAL)
    no_count = fields.Integer(metadata=OPTIONAL)


class VenueSchema(JsonFormSchema):
    """Dumps a `Venue`."""

    id = fields.UUID()
    osm_id = fields.String(allow_none=True)
    name = fields.String()
    category = Choice(Category)
    cuisines = fields.List(fields.String())
    meal_types = fields.List(Choice(MealType))
    dietary_tags = fields.List(Choice(DietaryTag))
    lat = fields.Float()
    lng = fields.Float()
    address = fields.String()
    country_code = fields.String(allow_none=True)
    created_by = fields.String(metadata={"description": 'A user id, "deleted" or "openstreetmap".'})
    created_at = fields.AwareDateTime()
    guidance = Choice(Guidance)
    info_level = Choice(InfoLevel)
    report_count = fields.Integer()
    contributor_count = fields.Integer()
    last_report_at = fields.AwareDateTime(allow_none=True)
    dedicated_gf_claim_count = fields.Integer()
    cautions = fields.List(fields.Nested(CautionSchema))
    opening_hours = fields.String(allow_none=True)
    open_state = Choice(OpenState)
    next_change_at = fields.AwareDateTime(
        allow_none=True, metadata={"description": "Carries the venue's own UTC offset."}
    )
    time_zone = fields.String()
    phone = fields.String(allow_none=True)
    website = fields.String(allow_none=True)
    is_closed = fields.Boolean(metadata={"description": "The venue has closed permanently."})

    @pre_dump
    def describe_venue(self, venue: Venue, **_options: Any) -> dict[str, Any]:
        return summarize_venue(venue, get_now())


class VenueResultSchema(VenueSchema):
    """Documents the dictionaries of `summarize_result`, which routes return without a dump."""

    distance_meters = fields.Integer()


class VenueResultsSchema(ResponseSchema):
    items = fields.List(fields.Nested(VenueResultSchema))


class VenueResultPageSchema(PageSchema):
    items = fields.List(fields.Nested(VenueResultSchema))


class TallySchema(ResponseSchema):
    yes = fields.Integer()
    no = fields.Integer()
    unsure = fields.Integer()


class TalliesSchema(ResponseSchema):
    dedicated_fryer = fields.Nested(TallySchema)
    separate_prep = fields.Nested(TallySchema)
    cross_contact_controls = fields.Nested(TallySchema)
    menu_accurate = fields.Nested(TallySchema)
    gf_options = fields.Nested(TallySchema)
    fully_gf_venue = fields.Nested(TallySchema)


class StaffKnowledgeCountsSchema(ResponseSchema):
    low = fields.Integer()
    medium = fields.Integer()
    high = fields.Integer()


class ExplanationSchema(ResponseSchema):
    weighted_share = fields.Float()
    score = fields.Float()
    scored_report_count = fields.Integer()
    recent_report_count = fields.Integer()
    reaction_count = fields.Integer()
    dedicated_contributor_count = fields.Integer()


class OpenIntervalSchema(ResponseSchema):
    opens = fields.String(metadata={"description": "HH:MM"})
    closes = fields.String(
        metadata={"description": "HH:MM. Midnight is 24:00; an earlier time is on the next day."}
    )

    @pre_dump
    def format_times(self, interval: Interval, **_options: Any) -> dict[str, str]:
        closes = f"{interval.end:%H:%M}"
        return {"opens": f"{interval.start:%H:%M}", "closes": closes.replace("00:00", "24:00")}


class DayHoursSchema(ResponseSchema):
    date = fields.Date()
    intervals = fields.List(fields.Nested(OpenIntervalSchema))


class VenueDetailSchema(VenueSchema):
    tallies = fields.Nested(TalliesSchema)
    staff_knowledge_counts = fields.Nested(StaffKnowledgeCountsSchema)
    explanation = fields.Nested(ExplanationSchema)
    under_review_count = fields.Integer()
    last_visit_date = fields.String(allow_none=True, metadata={"format": "date"})
    share_url = fields.String()
    week_hours = fields.List(fields.Nested(DayHoursSchema), allow_none=True)

    @pre_dump
    def describe_venue(self, venue: Venue, **_options: Any) -> dict[str, Any]:
        now = get_now()
        statistics = get_statistics(venue)
        return {
            **summarize_venue(venue, now),
            "tallies": statistics["tallies"],
            "staffKnowledgeCounts": statistics["staff_knowledge_counts"],
            "explanation": statistics["explanation"],
            "lastVisitDate": statistics["last_visit_date"],
            "underReviewCount": venue.under_review_count,
            "shareUrl": f"{current_app.config['PUBLIC_BASE_URL']}/share/{venue.id}",
            "weekHours": None if venue.closed_at else list_week_hours(venue, now),
        }


class LookupResultSchema(ResponseSchema):
    requested_id = fields.UUID()
    venue = fields.Nested(VenueDetailSchema)
    reports = fields.Nested(ReportPageSchema)


class LookupResultsSchema(ResponseSchema):
    items = fields.List(fields.Nested(LookupResultSchema))


class PinSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    lat = fields.Float()
    lng = fields.Float()
    guidance = Choice(Guidance)
    has_cautions = fields.Boolean()


class ClusterSchema(ResponseSchema):
    lat = fields.Float()
    lng = fields.Float()
    count = fields.Integer()


class PinsSchema(ResponseSchema):
    items = fields.List(fields.Nested(PinSchema))
    clusters = fields.List(fields.Nested(ClusterSchema))
