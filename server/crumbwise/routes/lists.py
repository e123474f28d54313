from flask_jwt_extended import get_current_user

from crumbwise.extensions import limiter
from crumbwise.routes.blueprint import ApiBlueprint
from crumbwise.routes.guards import get_user_limit_key, require_sign_in
from crumbwise.schemas.lists import ListsReplacementSchema, ListsSchema
from crumbwise.services.lists import (
    ListContent,
    Lists,
    StaleRevisionError,
    get_lists,
    replace_lists,
)

blueprint = ApiBlueprint("lists", __name__, description="Saved lists")


@blueprint.get("/lists")
@require_sign_in
@blueprint.response(200, ListsSchema)
def read_lists() -> Lists:
    """Return the caller's lists, which always include Favourites."""
    return get_lists(get_current_user())


@blueprint.put("/lists")
@require_sign_in
@limiter.limit("240/minute", key_func=get_user_limit_key)
@blueprint.arguments(ListsReplacementSchema, as_kwargs=True)
@blueprint.response(200, ListsSchema)
def write_lists(base_revision: int, items: list[ListContent]) -> Lists:
    """Replace the caller's lists. A stale `baseRevision` gets 409 with the lists in `current`."""
    user = get_current_user()
    try:
        return replace_lists(user, base_revision, items)
    except StaleRevisionError as error:
        raise StaleRevisionError(current=ListsSchema().dump(get_lists(user))) from error
