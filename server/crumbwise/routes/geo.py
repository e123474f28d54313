from typing import Any

from crumbwise.routes.blueprint import ApiBlueprint
from crumbwise.schemas.geo import PlaceListSchema, PlaceQuerySchema
from crumbwise.services.geo.place_search import search_places
from crumbwise.services.geo.ranking import Origin

blueprint = ApiBlueprint("geo", __name__, description="Place search")


@blueprint.get("/geo/search")
@blueprint.arguments(PlaceQuerySchema, location="query")
@blueprint.response(200, PlaceListSchema)
def list_places(query: dict[str, Any]) -> dict[str, Any]:
    """Find towns and postal codes, ranked by population and by distance from `lat` and `lng`."""
    return {"items": search_places(query["q"], Origin(query.get("lat"), query.get("lng")))}
