import uuid
from typing import Any

from flask_jwt_extended import get_current_user

from crumbwise.extensions import limiter
from crumbwise.models.venue import Venue
from crumbwise.routes.blueprint import ApiBlueprint
from crumbwise.routes.guards import get_user_limit_key, require_contributor
from crumbwise.schemas.venue_requests import VenueChangesSchema
from crumbwise.schemas.venues import VenueDetailSchema
from crumbwise.services.own_venues import update_own_venue

blueprint = ApiBlueprint("own_venues", __name__, description="Venues that the caller added")


@blueprint.patch("/venues/<uuid:venue_id>")
@require_contributor
@limiter.limit("30/minute;300/day", key_func=get_user_limit_key)
@blueprint.arguments(VenueChangesSchema)
@blueprint.response(200, VenueDetailSchema)
def edit_venue(values: dict[str, Any], venue_id: uuid.UUID) -> Venue:
    """Edit the caller's venue. Once it has another diner's report or a correction, answer 403."""
    return update_own_venue(get_current_user(), venue_id, values)
