import uuid

from flask_jwt_extended import get_current_user

from crumbwise.extensions import limiter
from crumbwise.models.flag import FlagReason
from crumbwise.routes.blueprint import ApiBlueprint
from crumbwise.routes.guards import get_user_limit_key, require_contributor
from crumbwise.schemas.moderation import NewFlagSchema
from crumbwise.services.flags import flag_report

blueprint = ApiBlueprint("flags", __name__, description="Flags on reports")


@blueprint.post("/reports/<uuid:report_id>/flag")
@require_contributor
@limiter.limit("20/hour;50/day", key_func=get_user_limit_key)
@blueprint.arguments(NewFlagSchema, as_kwargs=True)
@blueprint.response(204)
def add_flag(report_id: uuid.UUID, reason: FlagReason) -> None:
    """Flag another diner's report. A repeat changes nothing."""
    flag_report(get_current_user(), report_id, reason)
