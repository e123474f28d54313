from typing import Any

from crumbwise.routes.blueprint import ApiBlueprint
from crumbwise.schemas.assist import AssistDraftSchema, AssistRequestSchema
from crumbwise.services.assistant import Draft, create_draft

blueprint = ApiBlueprint("assist", __name__, description="Questions to ask a venue")


@blueprint.post("/assist")
@blueprint.arguments(AssistRequestSchema)
@blueprint.response(200, AssistDraftSchema)
def draft_questions(parameters: dict[str, Any]) -> Draft:
    """Draft questions on the topics, fitted to the venue if one is given. Nothing is stored."""
    return create_draft(**parameters)
