from uuid import UUID

from pydantic import Field

from floodlit.challenges.action_schemas import ChallengeAction
from floodlit.challenges.state_schemas import ChallengeMatch, ChallengeState, TeamStanding
from floodlit.core.schemas import RequestSchema, Schema


class ChallengeReference(RequestSchema):
    challenge_id: UUID = Field(description="The id of the challenge's timeslot.")


class EventEnvelope(ChallengeReference):
    device_id: UUID
    sequence_number: int = Field(ge=1, le=1_000_000, description="Counts from 1 on each device.")


class ChallengeEvent(EventEnvelope):
    action: ChallengeAction


class ChallengeSnapshot(Schema):
    challenge_id: UUID
    version: int = Field(description="The number of accepted events.")
    state: ChallengeState | None = Field(description="Null before kick-off.")
    sequence_numbers: dict[str, int] = Field(description="The last one used, by device id.")


class ChallengeView(Schema):
    snapshot: ChallengeSnapshot
    can_write: bool


class ChallengeViewList(Schema):
    items: list[ChallengeView]


class EventAcknowledgement(Schema):
    rejection_code: str | None
    snapshot: ChallengeSnapshot


class MatchUpdate(Schema):
    """Reducing `event` on the state of `version` - 1 gives the state of `version`."""

    version: int
    event: ChallengeEvent
    match: ChallengeMatch | None


class MatchEnd(Schema):
    challenge_id: UUID
    version: int
    match: ChallengeMatch


class StandingsUpdate(Schema):
    snapshot: ChallengeSnapshot
    standings: list[TeamStanding]
