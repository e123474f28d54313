import uuid
from datetime import UTC, date, datetime

import pytest

from crumbwise.extensions import db
from crumbwise.services.aggregates import recompute_aggregates, refresh_expired_aggregates
from tests.factories import create_user
from tests.venue_factories import ALL_PRACTICES_YES, create_report, create_venue


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to(datetime(2027, 1, 10, 12, tzinfo=UTC), tick=False)


@pytest.fixture
def venue(app):
    return create_venue(meal_types=["dinner"])


def get_detail(client, venue):
    return client.get(f"/venues/{venue.id}").json


def test_venue_without_reports_has_empty_aggregates(client, venue):
    detail = get_detail(client, venue)

    assert (detail["guidance"], detail["infoLevel"]) == ("unknown", "none")
    assert detail["tallies"]["dedicatedFryer"] == {"yes": 0, "no": 0, "unsure": 0}
    assert (detail["lastReportAt"], detail["lastVisitDate"]) == (None, None)


def test_tallies_are_plain_counts(client, venue):
    create_report(venue, dedicated_fryer="yes", staff_knowledge=3)
    create_report(venue, dedicated_fryer="yes", staff_knowledge=3, visit_date=date(2025, 6, 1))
    create_report(venue, dedicated_fryer="no", staff_knowledge=1)
    create_report(venue)

    detail = get_detail(client, venue)

    assert detail["tallies"]["dedicatedFryer"] == {"yes": 2, "no": 1, "unsure": 1}
    assert detail["staffKnowledgeCounts"] == {"low": 1, "medium": 0, "high": 2}


def test_explanation_holds_the_figures_of_the_rule(client, venue):
    create_report(venue, **ALL_PRACTICES_YES, reaction="significant", fully_gf_venue="yes")
    create_report(venue, visit_date=date(2025, 6, 1))

    assert get_detail(client, venue)["explanation"] == {
        "weightedShare": 1,
        "score": 0.8,
        "scoredReportCount": 1,
        "recentReportCount": 1,
        "reactionCount": 1,
        "dedicatedContributorCount": 1,
    }


def test_repeat_visitor_is_one_contributor(client, venue):
    author = create_user()
    create_report(venue, author, fully_gf_venue="yes")
    create_report(venue, author, fully_gf_venue="yes", visit_date=date(2027, 1, 1))

    detail = get_detail(client, venue)

    assert (detail["reportCount"], detail["contributorCount"]) == (2, 1)
    assert (detail["dedicatedGfClaimCount"], detail["guidance"]) == (2, "unknown")


def test_deleted_accounts_remain_different_contributors(client, venue):
    for _ in range(2):
        report = create_report(venue, fully_gf_venue="yes")
        report.user_id, report.contributor_key = None, uuid.uuid4()
    recompute_aggregates(venue)
    db.session.commit()

    assert get_detail(client, venue)["guidance"] == "dedicated"


@pytest.mark.parametrize(
    "values",
    [
        {"status": "flagged"},
        {"status": "hidden"},
        {"is_superseded": True},
        {"deleted_at": datetime(2027, 1, 10, tzinfo=UTC)},
        {"visit_date": date(2025, 1, 9)},
    ],
    ids=str,
)
def test_report_does_not_count(client, venue, values):
    create_report(venue, **ALL_PRACTICES_YES, **values)

    detail = get_detail(client, venue)

    assert (detail["guidance"], detail["reportCount"]) == ("unknown", 0)
    assert detail["mealTypes"] == ["dinner"]


def test_only_flagged_reports_are_under_review(client, venue):
    for status in ("visible", "flagged", "hidden"):
        create_report(venue, status=status)

    assert get_detail(client, venue)["underReviewCount"] == 1


def test_meal_types_include_those_of_reports(client, venue):
    create_report(venue, meal_type="breakfast")
    create_report(venue, meal_type="dinner")

    assert get_detail(client, venue)["mealTypes"] == ["breakfast", "dinner"]


def test_detail_read_ages_the_reports(client, venue, time_machine):
    create_report(venue, visit_date=date(2026, 7, 10), reaction="significant")
    assert get_detail(client, venue)["cautions"] != []

    time_machine.move_to(datetime(2027, 1, 11, tzinfo=UTC))

    assert get_detail(client, venue)["cautions"] == []
    assert venue.aggregates_expire_on == date(2028, 7, 11)


def test_lookup_ages_the_reports(client, venue, time_machine):
    create_report(venue, visit_date=date(2025, 1, 10))
    time_machine.move_to(datetime(2027, 1, 11, tzinfo=UTC))

    response = client.post("/venues/lookup", json={"ids": [str(venue.id)]})

    assert response.json["items"][0]["venue"]["reportCount"] == 0


def test_scheduled_refresh_ages_the_reports(venue, time_machine):
    create_report(venue, visit_date=date(2025, 1, 10), **ALL_PRACTICES_YES)
    time_machine.move_to(datetime(2027, 1, 11, tzinfo=UTC))

    refresh_expired_aggregates()

    db.session.rollback()
    assert (venue.guidance, venue.aggregates_expire_on) == ("unknown", None)


def test_scheduled_refresh_skips_current_venues(venue, statements):
    create_report(venue)
    statements.clear()

    refresh_expired_aggregates()

    assert len(statements) == 1
