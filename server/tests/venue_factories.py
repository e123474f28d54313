"""Creates committed venues and reports for tests."""

import math

from crumbwise.clock import get_today
from crumbwise.extensions import db
from crumbwise.models.report import Report
from crumbwise.models.venue import Venue
from crumbwise.services.aggregates import recompute_aggregates
from crumbwise.services.venue_editing import set_venue_fields
from tests.factories import create_user

HELSINKI = {"lat": 60.1699, "lng": 24.9384}
METERS_PER_DEGREE = math.radians(6_371_008.8)
ALL_PRACTICES_YES = {
    "dedicated_fryer": "yes",
    "separate_prep": "yes",
    "cross_contact_controls": "yes",
    "menu_accurate": "yes",
}


def offset_north(meters):
    """Return the position that lies `meters` north of `HELSINKI`."""
    return {**HELSINKI, "lat": HELSINKI["lat"] + meters / METERS_PER_DEGREE}


def build_venue(**values):
    venue = Venue()
    set_venue_fields(venue, {"name": "Test Kitchen", "category": "cafe", **HELSINKI, **values})
    return venue


def create_venue(**values):
    venue = build_venue(**values)
    db.session.add(venue)
    db.session.commit()
    db.session.refresh(venue)
    return venue


def create_report(venue, author=None, **values):
    """Add a report by `author`, or by a new diner, and recompute the venue's aggregates."""
    defaults = {"visit_date": get_today(), "meal_type": "lunch"}
    report = Report(venue_id=venue.id, user_id=(author or create_user()).id, **defaults | values)
    db.session.add(report)
    recompute_aggregates(venue)
    db.session.commit()
    db.session.refresh(report)
    return report
