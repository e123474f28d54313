import uuid
from collections.abc import Sequence

from flask_jwt_extended import get_current_user

from crumbwise.extensions import limiter
from crumbwise.models.user import User
from crumbwise.routes.blueprint import ApiBlueprint
from crumbwise.routes.guards import get_user_limit_key, require_sign_in
from crumbwise.schemas.blocks import BlockedUsersSchema
from crumbwise.services.blocks import block_user, list_blocked_users, unblock_user

blueprint = ApiBlueprint("blocks", __name__, description="Blocked contributors")


@blueprint.get("/me/blocks")
@require_sign_in
@blueprint.response(200, BlockedUsersSchema)
def list_blocks() -> dict[str, Sequence[User]]:
    """Return the contributors whom the caller blocks, the latest first."""
    return {"items": list_blocked_users(get_current_user())}


@blueprint.put("/me/blocks/<uuid:user_id>")
@require_sign_in
@limiter.limit("100/day", key_func=get_user_limit_key)
@blueprint.response(204)
def create_block(user_id: uuid.UUID) -> None:
    """Hide a contributor's name and text from the caller."""
    block_user(get_current_user(), user_id)


@blueprint.delete("/me/blocks/<uuid:user_id>")
@require_sign_in
@blueprint.response(204)
def delete_block(user_id: uuid.UUID) -> None:
    """Show a contributor's name and text again."""
    unblock_user(get_current_user(), user_id)
