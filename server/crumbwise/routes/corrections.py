import uuid
from typing import Any

from flask_jwt_extended import get_current_user

from crumbwise.extensions import limiter
from crumbwise.models.correction import Correction
from crumbwise.pagination import Page
from crumbwise.routes.blueprint import ApiBlueprint
from crumbwise.routes.guards import get_user_limit_key, require_contributor, require_moderator
from crumbwise.schemas.base import PageQuerySchema
from crumbwise.schemas.corrections import (
    CorrectionPageSchema,
    CorrectionSchema,
    NewCorrectionSchema,
)
from crumbwise.services import corrections

blueprint = ApiBlueprint("corrections", __name__, description="Corrections to venues")


@blueprint.post("/venues/<uuid:venue_id>/corrections")
@require_contributor
@limiter.limit("20/hour;50/day", key_func=get_user_limit_key)
@blueprint.arguments(NewCorrectionSchema)
@blueprint.response(201, CorrectionSchema)
@blueprint.alt_response(200, schema=CorrectionSchema, success=True)
def add_correction(proposal: dict[str, Any], venue_id: uuid.UUID) -> tuple[Correction, int]:
    """Propose a correction. A repeated `clientKey` returns it with 200."""
    correction, is_new = corrections.propose_correction(get_current_user(), venue_id, **proposal)
    return correction, 201 if is_new else 200


@blueprint.get("/moderation/corrections")
@require_moderator
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, CorrectionPageSchema)
def list_corrections(limit: int, cursor: str | None) -> Page[Correction]:
    """List the open corrections, the oldest first."""
    return corrections.list_open_corrections(limit, cursor)


@blueprint.post("/moderation/corrections/<uuid:correction_id>/apply")
@require_moderator
@blueprint.response(200, CorrectionSchema)
def apply_correction(correction_id: uuid.UUID) -> Correction:
    """Edit the venue, close it, or merge it into the venue that it duplicates."""
    return corrections.apply_correction(get_current_user(), correction_id)


@blueprint.post("/moderation/corrections/<uuid:correction_id>/dismiss")
@require_moderator
@blueprint.response(200, CorrectionSchema)
def dismiss_correction(correction_id: uuid.UUID) -> Correction:
    """Resolve a correction without changing the venue."""
    return corrections.dismiss_correction(get_current_user(), correction_id)
