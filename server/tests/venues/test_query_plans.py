"""The work that PostgreSQL does for a read must not grow with the table or the page."""

import pytest
from sqlalchemy import event, text

from crumbwise.config import SEARCH_BIND_KEY
from crumbwise.extensions import db
from tests.factories import create_auth_headers, create_user
from tests.venue_factories import HELSINKI, build_venue, create_report, create_venue, offset_north

ORIGIN = "lat={lat}&lng={lng}".format(**HELSINKI)


def explain_request(client, url):
    """Return the executed plan of the request's last query, under the request's own settings."""
    plans = []

    @event.listens_for(db.engines[SEARCH_BIND_KEY], "before_cursor_execute")
    def explain_statement(_connection, cursor, statement, parameters, *_details):
        cursor.execute(f"EXPLAIN (ANALYZE, FORMAT JSON) {statement}", parameters)
        plans.append(cursor.fetchone()[0][0]["Plan"])

    client.get(url)
    return plans[-1]


@pytest.mark.parametrize(
    "query", ["", "&radius=50", "&cuisine=thai", "&q=thai", "&q=th", "&openNow=true"]
)
def test_search_reads_only_the_rows_that_it_returns(client, query):
    thai = {"name": "Thai House", "cuisines": ["thai"], "opening_hours": "24/7"}
    db.session.add_all(
        build_venue(**offset_north(index), **(thai if index % 10 == 0 else {}))
        for index in range(1500)
    )
    db.session.commit()
    db.session.execute(text("ANALYZE venues"))
    db.session.commit()

    limit = explain_request(client, f"/venues?{ORIGIN}{query}")

    [scan] = [node for node in limit["Plans"] if node["Parent Relationship"] == "Outer"]
    assert (scan["Node Type"], scan["Index Name"]) == ("Index Scan", "ix_venues_search")
    assert scan["Actual Rows"] + scan["Rows Removed by Filter"] <= limit["Actual Rows"] + 1


@pytest.mark.parametrize(
    "url",
    [
        f"/venues?{ORIGIN}",
        f"/venues?{ORIGIN}&openNow=true&hasReports=true",
        f"/venues?{ORIGIN}&q=kitchen",
        f"/venues/suggestions?{ORIGIN}",
        "/venues/pins?west=24&south=60&east=26&north=61&openNow=true",
        "/venues/{venue_id}",
        "/venues/{venue_id}/reports",
        "/me/reports",
    ],
)
def test_query_count_does_not_grow_with_the_rows(client, statements, url):
    user, venue = create_user(), create_venue()
    headers = create_auth_headers(user)

    def add_rows_and_count_statements(row_count):
        for _ in range(row_count):
            create_report(create_venue(opening_hours="24/7"), user)
            create_report(venue)
        statements.clear()
        assert client.get(url.format(venue_id=venue.id), headers=headers).status_code == 200
        return len(statements)

    assert add_rows_and_count_statements(3) == add_rows_and_count_statements(6)


def test_lookup_query_count_does_not_grow_with_the_venues(client, statements):
    venue_ids = [str(create_report(create_venue()).venue_id) for _ in range(6)]

    def count_statements(ids):
        statements.clear()
        response = client.post("/venues/lookup", json={"ids": ids, "reportLimit": 10})
        assert len(response.json["items"]) == len(ids)
        return len(statements)

    assert count_statements(venue_ids[:1]) == count_statements(venue_ids)
