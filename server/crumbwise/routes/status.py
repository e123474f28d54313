from flask import current_app

from crumbwise.extensions import limiter
from crumbwise.routes.blueprint import ApiBlueprint
from crumbwise.schemas.status import AboutSchema, HealthSchema
from crumbwise.services.readiness import check_database

blueprint = ApiBlueprint("status", __name__, description="The server's state and operator")


@blueprint.get("/health")
@limiter.exempt
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Report that the process is running."""
    return {"status": "ok"}


@blueprint.get("/ready")
@limiter.exempt
@blueprint.response(200, HealthSchema)
def get_readiness() -> dict[str, str]:
    """Report that the process can reach its database, or answer 503."""
    check_database()
    return {"status": "ok"}


@blueprint.get("/about")
@blueprint.response(200, AboutSchema)
def get_about() -> dict[str, str]:
    """Return the operator's contact address."""
    return {"support_email": current_app.config["SUPPORT_EMAIL"]}
