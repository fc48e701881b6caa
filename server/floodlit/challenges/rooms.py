"""Who is in the room `challenge:{id}`, and what it receives."""

from uuid import UUID

from flask_socketio import join_room, rooms
from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert

from floodlit.accounts.models import SessionSocket
from floodlit.accounts.sockets import get_socket_id
from floodlit.challenges.action_schemas import ClockAction, EndMatchAction, ScoreTapAction
from floodlit.challenges.models import ChallengeViewer
from floodlit.challenges.queries import CHALLENGE_ID, build_viewer_condition, get_challenge_view
from floodlit.challenges.schemas import (
    ChallengeEvent,
    ChallengeSnapshot,
    ChallengeView,
    MatchEnd,
    MatchUpdate,
    StandingsUpdate,
)
from floodlit.challenges.standings import get_standings
from floodlit.core.database import db
from floodlit.core.realtime import emit_after_commit
from floodlit.core.schemas import Schema
from floodlit.core.sql import VIEWER_ID
from floodlit.timeslots.models import Timeslot

# These change the live match and nothing else.
LIVE_MATCH_ACTIONS = (ScoreTapAction, ClockAction)

# Sockets whose user has left, or was removed from, the enclosing query's Timeslot since joining.
EXCLUDED_SOCKET_IDS = (
    select(func.array_agg(ChallengeViewer.socket_id))
    .where(
        ChallengeViewer.challenge_id == CHALLENGE_ID,
        ~build_viewer_condition(ChallengeViewer.user_id),
    )
    .correlate(Timeslot)
    .scalar_subquery()
)

# The row stays until the socket closes, so a socket in the room is never without one.
_VIEWER_INSERT = (
    insert(ChallengeViewer)
    .from_select(
        ["challenge_id", "user_id", "socket_id"],
        select(CHALLENGE_ID, VIEWER_ID, SessionSocket.socket_id)
        .where(SessionSocket.socket_id == bindparam("sid"))
        .with_for_update(read=True, key_share=True),
    )
    .on_conflict_do_nothing()
)


def get_room_name(challenge_id: UUID) -> str:
    return f"challenge:{challenge_id}"


def add_viewer(challenge_id: UUID, user_id: UUID) -> ChallengeView:
    """Enter the room and return a snapshot that is read afterwards, so no event falls between."""
    get_challenge_view(challenge_id, user_id)
    parameters = {"challenge_id": challenge_id, "viewer_id": user_id, "sid": get_socket_id()}
    db.session.connection().execute(_VIEWER_INSERT, parameters)
    db.session.commit()
    # A socket that has closed in the meantime is not even in its own room.
    if rooms():
        join_room(get_room_name(challenge_id))
    return get_challenge_view(challenge_id, user_id)


def broadcast_event(
    event: ChallengeEvent, snapshot: ChallengeSnapshot, excluded_socket_ids: list[str]
) -> None:
    """Send an accepted event to the room once it is committed."""
    state, version = snapshot.state, snapshot.version
    match = state.matches[-1] if state else None
    payloads: dict[str, Schema] = {
        "match:update": MatchUpdate(version=version, event=event, match=match)
    }
    if match and isinstance(event.action, EndMatchAction):
        payloads["match:ended"] = MatchEnd(
            challenge_id=event.challenge_id, version=version, match=match
        )
    if not isinstance(event.action, LIVE_MATCH_ACTIONS):
        standings = get_standings(state) if state else []
        payloads["standings:update"] = StandingsUpdate(snapshot=snapshot, standings=standings)

    for name, payload in payloads.items():
        emit_after_commit(name, payload, get_room_name(event.challenge_id), excluded_socket_ids)
