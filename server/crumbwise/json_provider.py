"""Serialises JSON responses with orjson."""

from typing import Any

import orjson
from flask import Response
from flask.json.provider import DefaultJSONProvider


class OrjsonProvider(DefaultJSONProvider):
    def response(self, body: Any) -> Response:
        return Response(orjson.dumps(body), mimetype=self.mimetype)
