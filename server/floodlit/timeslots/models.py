from datetime import datetime
from enum import StrEnum
from typing import Any, TypedDict
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ColumnElement,
    DateTime,
    FetchedValue,
    ForeignKey,
    Index,
    UniqueConstraint,
    func,
    literal_column,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from floodlit.accounts.models import User
from floodlit.core.clock import get_current_time
from floodlit.core.database import Base, CreationTime, UuidPrimaryKey
from floodlit.core.geography import POINT_TYPE
from floodlit.core.text import normalize_search_text
from floodlit.venues.models import Surface, Venue

_IS_LISTED = text("cancelled_at IS NULL AND NOT is_link_only")


class TimeslotKind(StrEnum):
    PICKUP = "pickup"
    TOURNAMENT = "tournament"
    SUB_NEEDED = "sub_needed"


class TimeslotSource(StrEnum):
    NATIVE = "native"
    IMPORTED = "imported"


class CancellationReason(StrEnum):
    ORGANIZER = "organizer"
    TOO_FEW_PLAYERS = "too_few_players"
    VENUE_REMOVED = "venue_removed"
    ORGANIZER_UNAVAILABLE = "organizer_unavailable"
    SOURCE = "source"


class AttendanceState(StrEnum):
    HELD = "held"
    GOING = "going"
    WAITLISTED = "waitlisted"
    LEFT = "left"
    REFUNDED = "refunded"


ACTIVE_STATES = (AttendanceState.HELD, AttendanceState.GOING, AttendanceState.WAITLISTED)


class Timeslot(Base):
    """A game. An imported one has no organizer, capacity or skill range, and a price of 0."""

    __tablename__ = "timeslots"
    __table_args__ = (
        CheckConstraint("going_count + held_count <= capacity", name="not_oversold"),
        CheckConstraint("least(going_count, held_count, waitlist_count) >= 0", name="count_range"),
        CheckConstraint("capacity BETWEEN 2 AND 60", name="capacity_range"),
        CheckConstraint("price_minor >= 0", name="price_range"),
        CheckConstraint("starts_at < ends_at", name="time_order"),
        CheckConstraint(
            "source = 'imported' OR num_nulls(organizer_id, capacity, skill_min, skill_max) = 0",
            name="native_fields",
        ),
        # A search filters inside this index. It has no count, so that a join rewrites no index.
        Index(
            "ix_timeslots_area",
            *("grid_cell", "starts_at", "id", "lat", "lng"),
            postgresql_include=["location", "kind", "skill_min", "skill_max", "search_text"],
            postgresql_where=_IS_LISTED,
        ),
        # For the map's "games today" filter.
        Index(
            "ix_timeslots_day",
            *("day_starts_at", "lng", "lat", "venue_id", "starts_at", "surface"),
            "is_venue_verified",
            postgresql_where=_IS_LISTED,
        ),
        Index("ix_timeslots_venue", "venue_id", "starts_at", "id"),
        Index("ix_timeslots_organizer", "organizer_id", "starts_at", "id"),
        Index(
            "ix_timeslots_priced",
            *("organizer_id", "starts_at", "id"),
            postgresql_where=text("price_minor > 0"),
        ),
        Index(
            "ix_timeslots_settlement_due", "ends_at", postgresql_where=text("settled_at IS NULL")
        ),
        Index(
            "ix_timeslots_reminder_due",
            "starts_at",
            postgresql_where=text("reminded_at IS NULL AND cancelled_at IS NULL"),
        ),
        Index(
            "ix_timeslots_minimum_due",
            "min_players_deadline",
            postgresql_where=text(
                "min_players_deadline IS NOT NULL AND confirmed_at IS NULL AND cancelled_at IS NULL"
            ),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id"))
    organizer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # Published by a manager of the venue, so the venue's other managers may manage it too.
    is_venue_game: Mapped[bool] = mapped_column(default=False)
    kind: Mapped[TimeslotKind] = mapped_column(default=TimeslotKind.PICKUP)
    title: Mapped[str | None]
    search_title: Mapped[str] = mapped_column(default="")
    notes: Mapped[str | None]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    capacity: Mapped[int | None]
    price_minor: Mapped[int] = mapped_column(default=0)
    currency: Mapped[str]
    skill_min: Mapped[int | None]
    skill_max: Mapped[int | None]
    is_link_only: Mapped[bool] = mapped_column(default=False)
    allows_guests: Mapped[bool] = mapped_column(default=False)
    min_players: Mapped[int | None]
    min_players_deadline: Mapped[datetime | None]

    source: Mapped[TimeslotSource] = mapped_column(default=TimeslotSource.NATIVE)
    source_name: Mapped[str | None]
    external_url: Mapped[str | None]
    external_id: Mapped[str | None]

    created_at: Mapped[CreationTime]
    confirmed_at: Mapped[datetime | None]
    reminded_at: Mapped[datetime | None]
    # Set by `payouts.owed_accounts` once SETTLEMENT_DELAY has passed since the end.
    settled_at: Mapped[datetime | None]
    cancelled_at: Mapped[datetime | None]
    cancellation_reason: Mapped[CancellationReason | None]

    # Spots, guests included, which a trigger on attendances counts. held_count includes expired
    # holds until the timeslot is next locked.
    going_count: Mapped[int] = mapped_column(default=0)
    held_count: Mapped[int] = mapped_column(default=0)
    waitlist_count: Mapped[int] = mapped_column(default=0)
    interested_count: Mapped[int] = mapped_column(default=0)

    # Triggers copy these from the venue, so that a search filters without a join.
    location: Mapped[Any] = mapped_column(POINT_TYPE, server_default=FetchedValue(), deferred=True)
    grid_cell: Mapped[int] = mapped_column(server_default=FetchedValue(), deferred=True)
    lat: Mapped[float] = mapped_column(server_default=FetchedValue(), deferred=True)
    lng: Mapped[float] = mapped_column(server_default=FetchedValue(), deferred=True)
    surface: Mapped[Surface | None] = mapped_column(server_default=FetchedValue(), deferred=True)
    is_venue_verified: Mapped[bool] = mapped_column(server_default=FetchedValue(), deferred=True)
    # search_title and the venue's name.
    search_text: Mapped[str] = mapped_column(server_default=FetchedValue(), deferred=True)
    # The midnight before starts_at, in the venue's time zone.
    day_starts_at: Mapped[datetime] = mapped_column(server_default=FetchedValue(), deferred=True)

    venue: Mapped[Venue] = relationship()
    organizer: Mapped[User | None] = relationship()

    @validates("title")
    def update_search_title(self, _key: str, title: str | None) -> str | None:
        self.search_title = normalize_search_text(title or "")
        return title

    @hybrid_property
    def is_listed(self) -> bool:
        """Whether search, pins and the venue's public list show the timeslot."""
        return self.cancelled_at is None and not self.is_link_only

    @is_listed.inplace.expression
    @classmethod
    def _is_listed_expression(cls) -> ColumnElement[bool]:
        return cls.cancelled_at.is_(None) & ~cls.is_link_only

    @property
    def occupied_count(self) -> int:
        return self.going_count + self.held_count

    @property
    def free_spot_count(self) -> int:
        return (self.capacity or 0) - self.occupied_count


# Inlined rather than bound, so that a prepared statement can use the partial index.
IS_PRICED = Timeslot.price_minor > literal_column("0")

# A key for each trigram of the text. It also holds the timeslot's 1° region, so that a
# look-up costs the same however large the rest of the world is.
TEXT_KEYS = func.get_text_keys(func.get_cell_region(Timeslot.grid_cell), Timeslot.search_text)
Index(
    "ix_timeslots_text",
    TEXT_KEYS,
    postgresql_using="gin",
    postgresql_with={"fastupdate": "off"},
    postgresql_where=Timeslot.is_listed & Timeslot.settled_at.is_(None),
)


class GuestRecord(TypedDict):
    id: str
    name: str
    position: str
    skill: int


class Attendance(Base):
    """A player's booking, with their guests: one row per player and timeslot, reused on rejoin."""

    __tablename__ = "attendances"
    __table_args__ = (
        UniqueConstraint("user_id", "timeslot_id"),
        CheckConstraint("spot_count = 1 + jsonb_array_length(guests)", name="spot_count"),
        CheckConstraint("(state = 'held') = (hold_expires_at IS NOT NULL)", name="hold_expiry"),
        Index(
            "ix_attendances_order",
            "timeslot_id",
            "state",
            "sequence_number",
            postgresql_include=["user_id"],
        ),
        Index(
            "ix_attendances_hold_expires_at",
            "hold_expires_at",
            postgresql_where=text("hold_expires_at IS NOT NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    timeslot_id: Mapped[UUID] = mapped_column(ForeignKey("timeslots.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    state: Mapped[AttendanceState]
    # A trigger draws it again at each change of state. It orders the waitlist without a clock.
    sequence_number: Mapped[int] = mapped_column(
        BigInteger, server_default=text("nextval('attendance_sequence')"), deferred=True
    )
    guests: Mapped[list[GuestRecord]] = mapped_column(JSONB, default=list)
    spot_count: Mapped[int] = mapped_column(default=1)

    hold_expires_at: Mapped[datetime | None]
    # The price of one spot when the hold began.
    hold_price_minor: Mapped[int | None]
    # The hold was offered from the waitlist, not requested.
    is_offer: Mapped[bool] = mapped_column(default=False)
    unpaid_hold_times: Mapped[list[datetime]] = mapped_column(
        ARRAY(DateTime(timezone=True)), default=list
    )

    # Removed by the organizer, and so unable to rejoin.
    is_removed: Mapped[bool] = mapped_column(default=False)
    updated_at: Mapped[CreationTime] = mapped_column(onupdate=get_current_time)

    timeslot: Mapped[Timeslot] = relationship()
    user: Mapped[User] = relationship()

    @property
    def is_active(self) -> bool:
        return self.state in ACTIVE_STATES


class Interest(Base):
    __tablename__ = "interests"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    timeslot_id: Mapped[UUID] = mapped_column(
        ForeignKey("timeslots.id"), primary_key=True, index=True
    )
