from typing import Any

from flask_jwt_extended import get_current_user

from crumbwise.models.user import User
from crumbwise.routes.blueprint import ApiBlueprint
from crumbwise.routes.guards import require_sign_in
from crumbwise.schemas.users import UserChangesSchema, UserSchema
from crumbwise.services.users import update_user

blueprint = ApiBlueprint("me", __name__, description="The caller's profile")


@blueprint.get("/me")
@require_sign_in
@blueprint.response(200, UserSchema)
def get_profile() -> User:
    """Return the caller's account."""
    return get_current_user()


@blueprint.patch("/me")
@require_sign_in
@blueprint.arguments(UserChangesSchema)
@blueprint.response(200, UserSchema)
def update_profile(changes: dict[str, Any]) -> User:
    """Change the display name, or record that the disclaimer was accepted."""
    return update_user(get_current_user(), changes)
