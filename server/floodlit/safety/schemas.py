from datetime import datetime
from uuid import UUID

from pydantic import Field

from floodlit.accounts.schemas import PlayerSummary
from floodlit.core.schemas import RequestSchema, Schema
from floodlit.safety.models import SafetyReportReason, SafetyResolution


class BlockStatus(Schema):
    is_blocked: bool


class RestrictedPlayer(PlayerSummary):
    """A blocked or suspended player."""

    restricted_at: datetime


class RestrictedPlayerPage(Schema):
    items: list[RestrictedPlayer]
    next_cursor: str | None


class SafetyReportCreation(RequestSchema):
    reason: SafetyReportReason
    note: str | None = Field(default=None, max_length=500)


class SafetyReportItem(Schema):
    id: UUID
    player: PlayerSummary
    reporter_name: str
    reason: SafetyReportReason
    note: str | None
    message_text: str | None = Field(description="Null when the report is about the player.")
    created_at: datetime
    report_count: int = Field(description="Reports of this player that were not dismissed.")
    can_suspend: bool


class SafetyReportPage(Schema):
    items: list[SafetyReportItem]
    next_cursor: str | None


class SafetyDecision(RequestSchema):
    resolution: SafetyResolution
