from datetime import UTC, datetime

import pytest

from tests.venue_factories import HELSINKI


@pytest.fixture
def monday_noon(time_machine):
    """Stop the clock at 12:00 on a Monday in Helsinki."""
    time_machine.move_to(datetime(2027, 1, 11, 10, tzinfo=UTC), tick=False)


@pytest.fixture
def search_venues(client):
    """Request `GET /venues` around `HELSINKI`."""
    return lambda **query: client.get("/venues", query_string={**HELSINKI, **query})


@pytest.fixture
def search_names(search_venues):
    return lambda **query: [venue["name"] for venue in search_venues(**query).json["items"]]
