from typing import Any

from crumbwise.routes.blueprint import ApiBlueprint
from crumbwise.schemas.map_points import MapPointListSchema, MapPointQuerySchema
from crumbwise.services.geo.map_point_search import find_nearby_points

blueprint = ApiBlueprint("map_points", __name__, description="Map points that can become venues")


@blueprint.get("/venues/nearby-points")
@blueprint.arguments(MapPointQuerySchema, location="query")
@blueprint.response(200, MapPointListSchema)
def list_nearby_points(query: dict[str, Any]) -> dict[str, Any]:
    """List OpenStreetMap's places to eat within 5 km, or within 25 km for `q`, nearest first."""
    return {"items": find_nearby_points(query["lat"], query["lng"], query["q"], query["limit"])}
