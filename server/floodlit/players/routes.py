from uuid import UUID

from floodlit.accounts.authentication import get_current_user
from floodlit.core.routing import ApiBlueprint
from floodlit.players.queries import read_player_profile
from floodlit.players.schemas import PlayerProfile

blueprint = ApiBlueprint(__name__)


@blueprint.get("/players/<user_id>")
def get_player(user_id: UUID) -> PlayerProfile:
    return read_player_profile(user_id, get_current_user().id)
