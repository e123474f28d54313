"""Loads venues for their detail pages, with aggregates that are current."""

import uuid
from collections.abc import Iterable
from dataclasses import dataclass

from crumbwise.models.user import User
from crumbwise.models.venue import Venue
from crumbwise.services.aggregates import refresh_if_expired
from crumbwise.services.report_reading import PublicReportPage, list_first_report_pages
from crumbwise.services.venue_lookup import get_venue, map_ids_to_venues


@dataclass(frozen=True)
class LookupResult:
    requested_id: uuid.UUID
    venue: Venue
    reports: PublicReportPage


def get_current_venue(venue_id: uuid.UUID) -> Venue:
    venue = get_venue(venue_id)
    refresh_if_expired(venue)
    return venue


def look_up_venues(
    venue_ids: Iterable[uuid.UUID], viewer: User | None, report_limit: int
) -> list[LookupResult]:
    venues = map_ids_to_venues(venue_ids)
    for venue in venues.values():
        refresh_if_expired(venue)
    pages = list_first_report_pages({venue.id for venue in venues.values()}, viewer, report_limit)
    return [LookupResult(venue_id, venue, pages[venue.id]) for venue_id, venue in venues.items()]
