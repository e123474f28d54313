import re
import uuid

import pytest

from crumbwise.clock import get_now
from crumbwise.models.enums import CautionKind, Guidance
from tests.venue_factories import ALL_PRACTICES_YES, create_report, create_venue

LEGAL_PATHS = ["/privacy", "/terms", "/delete-account"]


def get_share_page(client, venue):
    return client.get(f"/share/{venue.id}").text


def test_the_share_url_opens_the_page(client):
    venue = create_venue(name="Forno Verde")

    response = client.get(client.get(f"/venues/{venue.id}").json["shareUrl"])

    assert response.mimetype == "text/html"
    assert "<title>Forno Verde · Crumbwise</title>" in response.text


def test_the_page_shows_the_guidance_cautions_and_disclaimer(client):
    venue = create_venue()
    create_report(venue, **ALL_PRACTICES_YES, reaction="significant")

    page = get_share_page(client, venue)

    assert "Well Prepared" in page
    assert "Significant reaction reported" in page
    assert "not certified or medical advice" in page


def test_every_level_has_its_own_name(client):
    pages = [get_share_page(client, create_venue(guidance=level)) for level in Guidance]

    assert len({re.search("<h2>(.+)</h2>", page)[1] for page in pages}) == len(Guidance)


def test_every_caution_has_a_text(client):
    venue = create_venue(cautions=[{"kind": kind} for kind in CautionKind])

    texts = re.findall('class="notice caution">.*</svg>(.+)</p>', get_share_page(client, venue))

    assert len(set(texts)) == len(CautionKind)


def test_a_merged_venues_link_opens_the_survivor_in_the_app(client):
    survivor = create_venue()
    duplicate = create_venue(closed_at=get_now(), merged_into_id=survivor.id)

    page = get_share_page(client, duplicate)

    assert f'href="crumbwise://venues/{survivor.id}">Open in Crumbwise</a>' in page


def test_a_closed_venue_is_marked(client):
    assert "Permanently closed" in get_share_page(client, create_venue(closed_at=get_now()))


def test_a_venues_text_stays_text(client):
    markup = '"></script><img src=x onerror=alert(1)>'

    page = get_share_page(client, create_venue(name=markup, address=markup, cuisines=[markup]))

    assert "<img src=x" not in page
    assert "&lt;/script&gt;&lt;img src=x onerror=alert(1)&gt;" in page


@pytest.mark.parametrize("venue_id", [uuid.UUID(int=1), "0e3a-cut-short"])
def test_an_unknown_venue_gets_an_html_page(client, venue_id):
    response = client.get(f"/share/{venue_id}")

    assert (response.status_code, response.mimetype) == (404, "text/html")


@pytest.mark.parametrize("path", LEGAL_PATHS)
def test_a_legal_page_gives_the_contact_address(client, path):
    assert ">support@example.org</a>" in client.get(path).text


def test_no_page_needs_what_the_security_policy_forbids(client):
    venue = create_venue()
    create_report(venue, **ALL_PRACTICES_YES)

    pages = [client.get(path).text for path in (*LEGAL_PATHS, f"/share/{venue.id}")]

    assert not re.search("<script|<style| style=", "".join(pages))
