from flask_jwt_extended import get_current_user

from crumbwise.routes.blueprint import ApiBlueprint
from crumbwise.routes.guards import require_sign_in
from crumbwise.schemas.account import AccountDeletionSchema
from crumbwise.services.account_deletion import delete_account

blueprint = ApiBlueprint("account", __name__, description="Account deletion")


@blueprint.delete("/me")
@require_sign_in
@blueprint.arguments(AccountDeletionSchema, location="query", as_kwargs=True)
@blueprint.response(204)
def delete_own_account(delete_reports: bool) -> None:
    """Erase the caller's account, and anonymise or delete their reports."""
    delete_account(get_current_user(), delete_reports=delete_reports)
