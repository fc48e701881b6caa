"""Updates the users in a roster from their accounts: the phone's copy may be days old."""

from uuid import UUID

from sqlalchemy import exists, select

from floodlit.accounts.models import User
from floodlit.challenges.action_schemas import AddPlayerAction, ChallengeAction, KickOffAction
from floodlit.challenges.models import Challenge, TeamPlayer
from floodlit.challenges.state_schemas import ChallengePlayer, ChallengeState
from floodlit.core.database import db
from floodlit.timeslots.models import Attendance, Timeslot
from floodlit.timeslots.permissions import build_manager_condition


def _get_action_players(action: ChallengeAction) -> list[ChallengePlayer]:
    if isinstance(action, KickOffAction):
        return [player for team in action.teams for player in team.players]
    return [action.player] if isinstance(action, AddPlayerAction) else []


def resolve_players(timeslot_id: UUID, action: ChallengeAction) -> None:
    """Overwrite each user's name and photo in `action` with the account's current ones.

    A user who never booked the game becomes a walk-in, so that their record does not change.
    """
    players = _get_action_players(action)
    if not players:
        return
    has_booked = exists().where(
        Attendance.timeslot_id == timeslot_id, Attendance.user_id == User.id
    )
    user_query = (
        select(User)
        .join(Timeslot, Timeslot.id == timeslot_id)
        .where(
            User.id.in_({player.user_id or player.host_id for player in players}),
            has_booked | build_manager_condition(User.id),
        )
    )
    users = {user.id: user for user in db.session.scalars(user_query)}

    for player in players:
        user = users.get(player.user_id) if player.user_id else None
        host = users.get(player.host_id) if player.host_id and not player.user_id else None
        player.user_id = user.id if user else None
        player.host_id = host.id if host else None
        player.photo_url = user.photo_url if user else None
        if user:
            player.display_name = user.display_name
        elif host and host.deleted_at:
            player.display_name = ""


def anonymize_rosters(user_id: UUID) -> None:
    """Erase the user's name and photo, and their guests' names, from every challenge."""
    challenge_ids = select(TeamPlayer.challenge_id).where(
        (TeamPlayer.user_id == user_id) | (TeamPlayer.host_id == user_id)
    )
    query = (
        select(Challenge)
        .where(Challenge.id.in_(challenge_ids), Challenge.state.is_not(None))
        .order_by(Challenge.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    for challenge in db.session.scalars(query):
        state = ChallengeState.model_validate(challenge.state)
        for player in (player for team in state.teams for player in team.players):
            if user_id in (player.user_id, player.host_id):
                player.display_name, player.photo_url = "", None
        challenge.state = state.model_dump(mode="json")
        challenge.version += 1
