"""Loads invented venues and reports in central Helsinki. None of them is a real business."""

import csv
from datetime import UTC, datetime, time, timedelta
from pathlib import Path

import click

from crumbwise.clock import get_today
from crumbwise.extensions import db
from crumbwise.models.enums import ReportStatus
from crumbwise.models.flag import Flag, FlagReason
from crumbwise.models.report import Report
from crumbwise.models.user import User
from crumbwise.models.venue import Venue
from crumbwise.services.aggregates import recompute_aggregates
from crumbwise.services.venue_editing import apply_venue_changes
from dev.demo_scenarios import REPORTS_BY_SCENARIO, ReportValues

VENUES_PATH = Path(__file__).with_name("demo_venues.csv")
DINER_COUNT = 9
FLAG_COUNT = 3


def load_demo_data() -> None:
    """Load everything in one transaction, unless it was loaded before."""
    diners = [
        User(email=f"demo-{number}@example.org", display_name=f"Demo diner {number}")
        for number in range(1, DINER_COUNT + 1)
    ]
    if db.session.query(User).filter_by(email=diners[0].email).count():
        return
    db.session.add_all(diners)
    db.session.flush()

    with VENUES_PATH.open(encoding="utf-8") as venues_file:
        rows = list(csv.DictReader(venues_file))
    for row in rows:
        venue = _add_venue(row, diners[0])
        for index, values in enumerate(REPORTS_BY_SCENARIO[row["scenario"]]):
            _add_report(venue, diners[index % DINER_COUNT], values, diners[-FLAG_COUNT:])
        recompute_aggregates(venue)
    db.session.commit()
    click.echo(f"Loaded {len(rows)} demo venues in central Helsinki (postal code 00100).")


def _add_venue(row: dict[str, str], creator: User) -> Venue:
    venue = Venue(created_by_id=creator.id)
    values = {
        **{name: row[name] for name in ("name", "category", "address")},
        **{name: row[name].split() for name in ("cuisines", "meal_types", "dietary_tags")},
        **{name: float(row[name]) for name in ("lat", "lng")},
        "opening_hours": row["opening_hours"] or None,
        # Both are reserved for fiction and examples.
        "phone": "+44 20 7946 0000",
        "website": "https://example.org",
    }
    apply_venue_changes(venue, values)
    db.session.add(venue)
    db.session.flush()
    return venue


def _add_report(venue: Venue, author: User, values: ReportValues, flaggers: list[User]) -> None:
    fields = dict(values)
    visit_date = get_today() - timedelta(days=fields.pop("age_days"))
    is_flagged = fields.pop("is_flagged", False)
    created_at = datetime.combine(visit_date, time(18), UTC)
    report = Report(
        venue_id=venue.id,
        user_id=author.id,
        visit_date=visit_date,
        meal_type=venue.meal_types[0],
        created_at=created_at,
        updated_at=created_at,
        **fields,
    )
    db.session.add(report)
    db.session.flush()
    if is_flagged:
        report.status = ReportStatus.FLAGGED
        report.flag_count = len(flaggers)
        db.session.add_all(
            Flag(report_id=report.id, user_id=user.id, reason=FlagReason.SPAM) for user in flaggers
        )
