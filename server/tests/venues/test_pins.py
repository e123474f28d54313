from crumbwise.clock import get_now
from crumbwise.services import map_pins
from tests.venue_factories import HELSINKI, create_report, create_venue


def get_pins(client, **query):
    viewport = {"west": 24, "south": 60, "east": 26, "north": 61}
    return client.get("/venues/pins", query_string={**viewport, **query})


def list_pin_names(client, **query):
    return sorted(pin["name"] for pin in get_pins(client, **query).json["items"])


def test_pin_shows_guidance_and_whether_there_are_cautions(client):
    venue = create_venue(name="Roma")
    create_report(venue, reaction="significant")

    pin = {"id": str(venue.id), "name": "Roma", "guidance": "higher_risk", "hasCautions": True}
    assert get_pins(client).json == {"items": [{**pin, **HELSINKI}], "clusters": []}


def test_only_searchable_venues_inside_the_viewport_are_pinned(client):
    create_venue(name="Inside")
    create_venue(name="North", lat=61.1)
    create_venue(name="East", lng=26.1)
    create_venue(name="Closed", closed_at=get_now())

    assert list_pin_names(client) == ["Inside"]


def test_empty_viewport_has_no_pins(client):
    assert get_pins(client).json == {"items": [], "clusters": []}


def test_viewport_can_cross_the_antimeridian(client):
    for name, lng in [("Before", 179.5), ("After", -179.5), ("Far", 0)]:
        create_venue(name=name, lng=lng)

    assert list_pin_names(client, west=179, east=-179) == ["After", "Before"]
    assert list_pin_names(client, west=179, east=181) == ["After", "Before"]


def test_matches_past_the_limit_become_clusters(client, monkeypatch):
    monkeypatch.setattr(map_pins, "MAX_PIN_COUNT", 2)
    for lng in (24.0, 24.125, 25.75):
        create_venue(lat=60.5, lng=lng, cuisines=["thai"])
    create_venue(lat=60.5, lng=24.0)

    pins = get_pins(client, cuisine="thai").json

    assert pins["items"] == []
    assert sorted(pins["clusters"], key=lambda cluster: cluster["lng"]) == [
        {"lat": 60.5, "lng": 24.0625, "count": 2},
        {"lat": 60.5, "lng": 25.75, "count": 1},
    ]


def test_south_above_north_is_refused(client):
    assert list(get_pins(client, south=62).json["fields"]) == ["south"]
