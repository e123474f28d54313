"""Converts a venue to its JSON form. `VenueSchema` is the contract; this is the implementation.

Search returns these dictionaries as they are, because marshmallow takes several times as long to
dump a page as PostgreSQL takes to find it.
"""

from datetime import datetime
from typing import Any

from crumbwise.models.enums import MealType
from crumbwise.models.venue import Venue
from crumbwise.services.opening_hours import CLOSED_STATUS, get_open_status
from crumbwise.services.venue_rows import VenueRow

DELETED_USER_ID = "deleted"
IMPORT_SOURCE_ID = "openstreetmap"
MEAL_TYPES = [meal_type.value for meal_type in MealType]


def summarize_venue(venue: Venue | VenueRow, now: datetime) -> dict[str, Any]:
    is_closed = venue.closed_at is not None
    open_state, next_change_at = CLOSED_STATUS if is_closed else get_open_status(venue, now)
    return {
        "id": venue.id,
        "osmId": venue.osm_id,
        "name": venue.name,
        "category": venue.category,
        "cuisines": venue.cuisines,
        "mealTypes": _merge_meal_types(venue.meal_types, venue.reported_meal_types),
        "dietaryTags": venue.dietary_tags,
        "lat": venue.lat,
        "lng": venue.lng,
        "address": venue.address,
        "countryCode": venue.country_code,
        "createdBy": (
            IMPORT_SOURCE_ID if venue.is_imported else venue.created_by_id or DELETED_USER_ID
        ),
        "createdAt": venue.created_at,
        "guidance": venue.guidance,
        "infoLevel": venue.info_level,
        "reportCount": venue.report_count,
        "contributorCount": venue.contributor_count,
        "lastReportAt": venue.last_report_at,
        "dedicatedGfClaimCount": venue.dedicated_gf_claim_count,
        "cautions": venue.cautions,
        "openingHours": venue.opening_hours,
        "openState": open_state,
        "nextChangeAt": next_change_at,
        "timeZone": venue.time_zone,
        "phone": venue.phone,
        "website": venue.website,
        "isClosed": is_closed,
    }


def summarize_result(row: VenueRow, now: datetime) -> dict[str, Any]:
    summary = summarize_venue(row, now)
    summary["distanceMeters"] = round(row.distance)
    return summary


def _merge_meal_types(listed: list[str], reported: list[str]) -> list[str]:
    if not reported:
        return listed
    return [meal_type for meal_type in MEAL_TYPES if meal_type in listed or meal_type in reported]
