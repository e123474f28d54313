import uuid
from typing import Any

from flask import Response, jsonify
from flask_jwt_extended import get_current_user

from crumbwise.extensions import limiter
from crumbwise.models.venue import Venue
from crumbwise.routes.blueprint import ApiBlueprint
from crumbwise.routes.guards import allow_guest, get_user_limit_key, require_contributor
from crumbwise.schemas.venue_requests import (
    LookupSchema,
    NewVenueSchema,
    PinsQuerySchema,
    SearchQuerySchema,
    SuggestionsQuerySchema,
)
from crumbwise.schemas.venues import (
    LookupResultsSchema,
    PinsSchema,
    VenueDetailSchema,
    VenueResultPageSchema,
    VenueResultsSchema,
)
from crumbwise.services.map_pins import Viewport, find_pins
from crumbwise.services.nearest_venues import Area
from crumbwise.services.suggestions import suggest_venues
from crumbwise.services.venue_creation import create_venue
from crumbwise.services.venue_details import get_current_venue, look_up_venues
from crumbwise.services.venue_filters import VenueFilters
from crumbwise.services.venue_search import search_by_distance, search_by_name

blueprint = ApiBlueprint("venues", __name__, description="Venue search and details")


@blueprint.get("/venues")
@blueprint.arguments(SearchQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, VenueResultPageSchema)
def search_venues(
    lat: float, lng: float, radius: float, q: str, limit: int, cursor: str | None, **filters: Any
) -> Response:
    """List the venues within a radius, nearest first, or the best matches for a name."""
    area = Area(lat, lng, radius * 1000)
    if q:
        page = search_by_name(area, VenueFilters(**filters), limit, q)
    else:
        page = search_by_distance(area, VenueFilters(**filters), limit, cursor)
    return jsonify({"items": page.items, "nextCursor": page.next_cursor})


@blueprint.get("/venues/pins")
@blueprint.arguments(PinsQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, PinsSchema)
def list_pins(west: float, south: float, east: float, north: float, **filters: Any) -> Response:
    """List every match in a box: as items up to 5,000, and as clusters beyond that."""
    return jsonify(find_pins(Viewport(west, south, east, north), VenueFilters(**filters)))


@blueprint.get("/venues/suggestions")
@blueprint.arguments(SuggestionsQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, VenueResultsSchema)
def list_suggestions(lat: float, lng: float, **filters: Any) -> Response:
    """Suggest up to three venues within 2 km."""
    return jsonify({"items": suggest_venues(lat, lng, VenueFilters(**filters))})


@blueprint.get("/venues/<uuid:venue_id>")
@blueprint.response(200, VenueDetailSchema)
def show_venue(venue_id: uuid.UUID) -> Venue:
    """Return a venue. The id of a merged venue returns the surviving one."""
    return get_current_venue(venue_id)


@blueprint.post("/venues/lookup")
@allow_guest
@limiter.limit("120/minute")
@blueprint.arguments(LookupSchema, as_kwargs=True)
@blueprint.response(200, LookupResultsSchema)
def look_up_many_venues(ids: list[uuid.UUID], report_limit: int) -> dict[str, Any]:
    """Return several venues with their newest reports. Unknown ids are left out."""
    return {"items": look_up_venues(ids, get_current_user(), report_limit)}


@blueprint.post("/venues")
@require_contributor
@limiter.limit("30/minute;300/day", key_func=get_user_limit_key)
@blueprint.arguments(NewVenueSchema, as_kwargs=True)
@blueprint.response(201, VenueDetailSchema)
@blueprint.alt_response(200, schema=VenueDetailSchema, success=True)
def add_venue(client_key: uuid.UUID, osm_id: str | None, **values: Any) -> tuple[Venue, int]:
    """Add a venue. A repeated `clientKey` returns it with 200; a duplicate gets 409 `matches`."""
    venue, is_new = create_venue(get_current_user(), client_key, osm_id, values)
    return venue, 201 if is_new else 200
