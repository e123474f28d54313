"""Each test stores rows as an earlier release did, and then upgrades the database."""

import uuid

import pytest
from flask_migrate import downgrade, upgrade

from crumbwise.clock import get_now
from crumbwise.extensions import db
from crumbwise.services.aggregates import recompute_aggregates
from tests.venue_factories import create_report, create_venue


@pytest.fixture
def venue(app):
    return create_venue()


def anonymize_reports(reports):
    """Give `reports` one contributor key."""
    contributor_key = uuid.uuid4()
    for report in reports:
        report.user_id, report.contributor_key = None, contributor_key
    recompute_aggregates(reports[0].venue)


def upgrade_from(revision):
    db.session.commit()
    downgrade(revision=revision)
    upgrade()


def test_0003_restores_a_caution_that_a_merge_hid(client, venue):
    create_venue(closed_at=get_now(), merged_into_id=venue.id)
    anonymize_reports([create_report(venue, gf_options=answer) for answer in ("no", "yes")])
    assert venue.cautions == []

    upgrade_from("0002")

    [caution] = client.get(f"/venues/{venue.id}").json["cautions"]
    assert caution["kind"] == "no_gf_options"


def test_0003_keeps_a_merged_contributor_from_making_a_venue_dedicated(client, venue):
    create_venue(closed_at=get_now(), merged_into_id=venue.id)
    anonymize_reports([create_report(venue, fully_gf_venue="yes") for _ in range(2)])

    upgrade_from("0002")

    assert client.get(f"/venues/{venue.id}").json["guidance"] == "unknown"


def test_0003_keeps_the_contributors_of_an_unmerged_venue(venue):
    for _ in range(2):
        anonymize_reports([create_report(venue, fully_gf_venue="yes")])

    upgrade_from("0002")

    db.session.expire_all()
    recompute_aggregates(venue)
    assert venue.guidance == "dedicated"


@pytest.mark.parametrize(
    ("expression", "expected_weekly_hours"),
    [
        ("Mo 9:00-5:00", None),
        ("Su 10:00-18:00; Mo 9:00 – 9:00", None),
        ("Mo 09:00-05:00", [540, 1740]),
        ("Mo 19:00-2:00", [540, 1740]),
        ("Mo 9:00-9:30", [540, 1740]),
    ],
)
def test_0004_clears_only_hours_on_a_twelve_hour_clock(venue, expression, expected_weekly_hours):
    venue.opening_hours, venue.weekly_hours = expression, [540, 1740]

    upgrade_from("0003")

    db.session.refresh(venue)
    assert venue.weekly_hours == expected_weekly_hours
