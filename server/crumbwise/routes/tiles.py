import gzip

from flask import Response, current_app, request

from crumbwise.extensions import limiter
from crumbwise.routes.blueprint import ApiBlueprint
from crumbwise.services.tiles import read_tile

blueprint = ApiBlueprint("tiles", __name__, description="Vector map tiles")

TILE_MEDIA_TYPE = "application/vnd.mapbox-vector-tile"
GZIP_SIGNATURE = b"\x1f\x8b"
CACHE_SECONDS = 24 * 60 * 60


@blueprint.get("/tiles/<int:z>/<int:x>/<int:y>.pbf")
@limiter.exempt
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type=TILE_MEDIA_TYPE)
@blueprint.alt_response(204, description="There is no tile at this address.", success=True)
@blueprint.alt_response(304, description="The tile matches If-None-Match.", success=True)
def get_tile(z: int, x: int, y: int) -> Response:
    """Return a vector tile in the OpenMapTiles schema."""
    tile = read_tile(current_app.config["TILES_PATH"], z, x, y)
    response = Response(status=204) if tile is None else _build_tile_response(tile)
    response.cache_control.public = True
    response.cache_control.max_age = CACHE_SECONDS
    # The map page runs in a WebView, whose origin is not the server's.
    response.access_control_allow_origin = "*"
    return response


def _build_tile_response(tile: bytes) -> Response:
    response = Response(tile, mimetype=TILE_MEDIA_TYPE)
    response.vary.add("Accept-Encoding")
    if tile.startswith(GZIP_SIGNATURE):
        if request.accept_encodings["gzip"]:
            response.content_encoding = "gzip"
        else:
            response.data = gzip.decompress(tile)
    response.add_etag()
    response.make_conditional(request)
    return response
