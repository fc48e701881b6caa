"""Applies each device's events once and in order. The caller commits, then acknowledges."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from floodlit.challenges.action_schemas import KickOffAction
from floodlit.challenges.models import Challenge, RejectedEvent
from floodlit.challenges.queries import CHALLENGE_ID
from floodlit.challenges.reducer import ActionRejectedError, reduce_challenge
from floodlit.challenges.results import save_latest_match, save_results
from floodlit.challenges.rooms import EXCLUDED_SOCKET_IDS, LIVE_MATCH_ACTIONS, broadcast_event
from floodlit.challenges.rosters import resolve_players
from floodlit.challenges.schemas import (
    ChallengeEvent,
    ChallengeSnapshot,
    EventAcknowledgement,
    EventEnvelope,
)
from floodlit.challenges.state_schemas import ChallengePhase
from floodlit.core.database import db
from floodlit.core.errors import ConflictError, UnprocessableError
from floodlit.core.sql import VIEWER_ID, AnyRow, fetch_rows
from floodlit.timeslots.models import Timeslot
from floodlit.timeslots.permissions import (
    ManagerRequiredError,
    build_manager_condition,
    find_managed_timeslot,
)
from floodlit.timeslots.rules import JoinRefusal

MAX_DEVICE_COUNT = 200

_LOCK_QUERY = (
    select(
        Challenge.version,
        Challenge.state,
        Challenge.sequence_numbers,
        Timeslot.cancelled_at,
        EXCLUDED_SOCKET_IDS.label("excluded_socket_ids"),
    )
    .join(Timeslot, Timeslot.id == Challenge.id)
    .where(Timeslot.id == CHALLENGE_ID, build_manager_condition(VIEWER_ID))
    .with_for_update(of=Challenge, key_share=True)
)
_UPDATE_STATEMENT = update(Challenge).where(Challenge.id == CHALLENGE_ID)


def submit_event(event: EventEnvelope, user_id: UUID) -> EventAcknowledgement:
    """Apply a ChallengeEvent. A bare EventEnvelope stands for one with an invalid action."""
    row = _lock_challenge(event.challenge_id, user_id)
    snapshot = ChallengeSnapshot(
        challenge_id=event.challenge_id,
        version=row.version,
        state=row.state,
        sequence_numbers=row.sequence_numbers,
    )
    if event.sequence_number <= snapshot.sequence_numbers.get(str(event.device_id), 0):
        key = (event.challenge_id, event.device_id, event.sequence_number)
        rejection = db.session.get(RejectedEvent, key)
        return EventAcknowledgement(
            rejection_code=rejection.code if rejection else None, snapshot=snapshot
        )

    _use_sequence_number(snapshot, event)
    rejection_code = None
    try:
        _apply_event(event, snapshot, row)
    except ActionRejectedError as error:
        rejection_code = error.code
        db.session.add(
            RejectedEvent(
                challenge_id=event.challenge_id,
                device_id=event.device_id,
                sequence_number=event.sequence_number,
                code=error.code,
            )
        )
    _save_snapshot(snapshot)
    return EventAcknowledgement(rejection_code=rejection_code, snapshot=snapshot)


def _lock_challenge(challenge_id: UUID, user_id: UUID) -> AnyRow:
    """Lock the row of a challenge that the user may write, creating it on the first event."""
    parameters = {"challenge_id": challenge_id, "viewer_id": user_id}
    if rows := fetch_rows(_LOCK_QUERY, parameters):
        return rows[0]
    if find_managed_timeslot(challenge_id, user_id):
        db.session.execute(insert(Challenge).values(id=challenge_id).on_conflict_do_nothing())
        if rows := fetch_rows(_LOCK_QUERY, parameters):
            return rows[0]
    raise ManagerRequiredError(challenge_id, user_id)


def _use_sequence_number(snapshot: ChallengeSnapshot, event: EventEnvelope) -> None:
    expected_number = snapshot.sequence_numbers.get(str(event.device_id), 0) + 1
    if event.sequence_number != expected_number:
        raise ConflictError(
            "sequence_gap",
            f"sequence_number={event.sequence_number} is ahead of expected={expected_number}",
            expectedSequenceNumber=expected_number,
        )
    snapshot.sequence_numbers[str(event.device_id)] = expected_number
    if len(snapshot.sequence_numbers) > MAX_DEVICE_COUNT:
        raise UnprocessableError(
            "device_limit_reached",
            f"the challenge has max_device_count={MAX_DEVICE_COUNT} devices",
            maxCount=MAX_DEVICE_COUNT,
        )


def _apply_event(event: EventEnvelope, snapshot: ChallengeSnapshot, row: AnyRow) -> None:
    if not isinstance(event, ChallengeEvent):
        raise ActionRejectedError("validation_failed")
    is_cancelled = row.cancelled_at and row.cancelled_at <= event.action.occurred_at
    if is_cancelled and isinstance(event.action, KickOffAction):
        raise ActionRejectedError(JoinRefusal.CANCELLED)
    resolve_players(event.challenge_id, event.action)
    snapshot.state = reduce_challenge(snapshot.state, event.action)
    snapshot.version += 1
    if snapshot.state and isinstance(event.action, LIVE_MATCH_ACTIONS):
        save_latest_match(event.challenge_id, snapshot.state)
    else:
        save_results(event.challenge_id, snapshot.state)
    broadcast_event(event, snapshot, row.excluded_socket_ids or [])


def _save_snapshot(snapshot: ChallengeSnapshot) -> None:
    state = snapshot.state
    values = {
        "challenge_id": snapshot.challenge_id,
        "phase": state.phase if state else ChallengePhase.SETUP,
        "state": state.model_dump(mode="json") if state else None,
        "version": snapshot.version,
        "sequence_numbers": snapshot.sequence_numbers,
    }
    db.session.connection().execute(_UPDATE_STATEMENT, values)
