from flask_socketio import leave_room
from pydantic import ValidationError

from floodlit.accounts.models import User
from floodlit.accounts.socket_events import socket_event
from floodlit.challenges.operations import submit_event
from floodlit.challenges.rooms import add_viewer, get_room_name
from floodlit.challenges.schemas import (
    ChallengeEvent,
    ChallengeReference,
    ChallengeView,
    EventAcknowledgement,
    EventEnvelope,
    MatchEnd,
    MatchUpdate,
    StandingsUpdate,
)

CLIENT_PAYLOADS = [ChallengeReference, ChallengeEvent]
SERVER_PAYLOADS = [EventAcknowledgement, MatchUpdate, MatchEnd, StandingsUpdate]


@socket_event("challenge:join")
def join_challenge(user: User, payload: object) -> ChallengeView:
    return add_viewer(ChallengeReference.model_validate(payload).challenge_id, user.id)


@socket_event("challenge:leave")
def leave_challenge(_user: User, payload: object) -> None:
    leave_room(get_room_name(ChallengeReference.model_validate(payload).challenge_id))


@socket_event("score:tap")
@socket_event("challenge:event")
def receive_event(user: User, payload: object) -> EventAcknowledgement:
    """Goals arrive as `score:tap` and other actions as `challenge:event`, in one sequence."""
    event: EventEnvelope
    try:
        event = ChallengeEvent.model_validate(payload)
    except ValidationError:
        event = EventEnvelope.model_validate(payload)
    return submit_event(event, user.id)
