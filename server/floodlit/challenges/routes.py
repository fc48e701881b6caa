from uuid import UUID

from floodlit.accounts.authentication import get_current_user
from floodlit.challenges.queries import find_live_challenge_views, get_challenge_view
from floodlit.challenges.schemas import ChallengeView, ChallengeViewList
from floodlit.core.routing import ApiBlueprint

blueprint = ApiBlueprint(__name__)


@blueprint.get("/timeslots/<timeslot_id>/challenge")
def get_challenge(timeslot_id: UUID) -> ChallengeView:
    return get_challenge_view(timeslot_id, get_current_user().id)


@blueprint.get("/me/live-challenges")
def list_live_challenges() -> ChallengeViewList:
    return ChallengeViewList(items=find_live_challenge_views(get_current_user().id))
