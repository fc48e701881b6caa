from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from floodlit.accounts.models import Position
from floodlit.core.pagination import PageQuery
from floodlit.core.schemas import Schema
from floodlit.timeslots.models import CancellationReason
from floodlit.timeslots.rules import JoinRefusal
from floodlit.timeslots.schemas import PlayerAvatar, TimeslotSummary, TimeslotVenue, ViewerSummary


class MyGamesScope(StrEnum):
    UPCOMING = "upcoming"
    ORGANIZING = "organizing"
    PAST = "past"


class MyGamesQuery(PageQuery):
    scope: MyGamesScope = MyGamesScope.UPCOMING


class JoinAction(StrEnum):
    JOIN = "join"
    PAY = "pay"
    WAITLIST = "waitlist"


class Guest(Schema):
    id: UUID
    name: str
    position: Position
    skill: int


class Attendee(PlayerAvatar):
    position: Position
    skill: int
    is_organizer: bool
    guests: list[Guest]


class TimeslotDetailVenue(TimeslotVenue):
    paid: bool | None
    photo_url: str | None


class TimeslotViewer(ViewerSummary):
    guests: list[Guest]
    join_action: JoinAction | None = Field(
        description="`pay` goes to checkout, during a hold too. The others put the attendance."
    )
    join_refusal: JoinRefusal | None
    max_guest_count: int = Field(description="0 when the viewer cannot add or change guests.")
    can_leave: bool
    can_manage: bool = Field(
        description="The organizer or a co-manager, who may copy the game and see its bookings."
    )
    can_edit: bool
    can_cancel: bool = Field(description="Also allows removing an attendee.")
    amount_due_minor: int | None = Field(description="What the current hold costs.")
    pending_payment_id: UUID | None = Field(description="The current hold's unfinished payment.")
    paid_minor: int = Field(description="What the viewer paid for their current spots.")
    refund_minor: int = Field(description="What leaving now refunds.")


class TimeslotDetail(TimeslotSummary):
    venue: TimeslotDetailVenue
    notes: str | None
    external_url: str | None
    organizer_id: UUID | None
    organizer: PlayerAvatar | None
    is_venue_game: bool
    allows_guests: bool
    min_players: int | None
    min_players_deadline: datetime | None
    is_confirmed: bool = Field(description="The minimum was reached at its deadline.")
    cancellation_reason: CancellationReason | None
    refund_deadline: datetime | None = Field(
        description="The viewer is refunded for leaving before this time. Null on a free game."
    )
    attendees: list[Attendee]
    waitlist: list[Attendee] = Field(description="The front of the waitlist, in order.")
    viewer: TimeslotViewer
    share_url: str
    server_time: datetime
