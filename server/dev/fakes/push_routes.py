from typing import cast

from dev.fakes.push import PushCatcher
from floodlit.accounts.authentication import get_current_user
from floodlit.adapters import get_adapters
from floodlit.adapters.push import PushMessage
from floodlit.core.routing import ApiBlueprint
from floodlit.core.schemas import Schema
from floodlit.notifications.queries import get_push_tokens

blueprint = ApiBlueprint(__name__, url_prefix="/dev")


class PushMessageList(Schema):
    tokens: list[str]
    items: list[PushMessage]


@blueprint.get("/push")
def list_push_messages() -> PushMessageList:
    """Return the signed-in user's push tokens and what was sent to them."""
    catcher = cast(PushCatcher, get_adapters().push_client)
    user_id = get_current_user().id
    tokens = get_push_tokens([user_id])[user_id]
    messages = [message for token in tokens for message in catcher.list_messages(token)]
    return PushMessageList(tokens=tokens, items=messages)
