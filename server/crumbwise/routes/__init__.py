"""Registers every blueprint, and with them the OpenAPI description."""

from flask import Flask
from flask_smorest import Api

from crumbwise.routes import (
    account,
    assist,
    auth,
    billing,
    blocks,
    corrections,
    flags,
    geo,
    lists,
    map_points,
    me,
    moderation,
    own_venues,
    pages,
    reports,
    sockets,  # noqa: F401 - importing the module registers its event handlers
    status,
    tiles,
    venues,
)
from crumbwise.routes.guards import SECURITY_SCHEME_NAME
from crumbwise.schemas.base import ErrorSchema

API_BLUEPRINTS = (
    status.blueprint,
    auth.blueprint,
    me.blueprint,
    account.blueprint,
    blocks.blueprint,
    venues.blueprint,
    reports.blueprint,
    geo.blueprint,
    map_points.blueprint,
    tiles.blueprint,
    lists.blueprint,
    billing.blueprint,
    assist.blueprint,
    flags.blueprint,
    moderation.blueprint,
    corrections.blueprint,
    own_venues.blueprint,
)


class CrumbwiseApi(Api):
    ERROR_SCHEMA = ErrorSchema


def register_routes(app: Flask) -> None:
    api = CrumbwiseApi(
        app, spec_kwargs={"title": "Crumbwise API", "version": "1", "openapi_version": "3.1.0"}
    )
    api.spec.components.security_scheme(SECURITY_SCHEME_NAME, {"type": "http", "scheme": "bearer"})
    for blueprint in API_BLUEPRINTS:
        api.register_blueprint(blueprint)
    app.register_blueprint(pages.blueprint)
