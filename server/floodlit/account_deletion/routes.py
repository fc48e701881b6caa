from floodlit.account_deletion.operations import delete_account
from floodlit.accounts.authentication import get_current_user
from floodlit.core.routing import ApiBlueprint

blueprint = ApiBlueprint(__name__)


@blueprint.delete("/me")
def delete_me() -> None:
    delete_account(get_current_user().id)
