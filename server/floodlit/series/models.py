from datetime import date, time
from uuid import UUID

from sqlalchemy import ForeignKey, Index, SmallInteger, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from floodlit.core.database import Base, CreationTime, UuidPrimaryKey
from floodlit.timeslots.models import TimeslotKind
from floodlit.venues.models import Venue


class Series(Base):
    """A weekly schedule, and the template of its next timeslots. Dates are the venue's."""

    __tablename__ = "timeslot_series"
    __table_args__ = (
        Index(
            "ix_timeslot_series_next_date",
            "next_date",
            postgresql_where=text("next_date IS NOT NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id"), index=True)
    organizer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    is_venue_game: Mapped[bool]
    is_organizer_playing: Mapped[bool]

    # ISO numbers: Monday is 1.
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    local_start_time: Mapped[time]
    duration_minutes: Mapped[int]
    first_date: Mapped[date]
    last_date: Mapped[date | None]
    # Where generation resumes; null once it has ended.
    next_date: Mapped[date | None]

    kind: Mapped[TimeslotKind]
    title: Mapped[str | None]
    notes: Mapped[str | None]
    capacity: Mapped[int]
    price_minor: Mapped[int]
    currency: Mapped[str]
    skill_min: Mapped[int]
    skill_max: Mapped[int]
    is_link_only: Mapped[bool]
    allows_guests: Mapped[bool]
    min_players: Mapped[int | None]
    min_players_lead_minutes: Mapped[int | None]
    created_at: Mapped[CreationTime]

    venue: Mapped[Venue] = relationship()


class Occurrence(Base):
    """A date of a series that has its timeslot. The row outlives a move or a cancellation."""

    __tablename__ = "series_occurrences"

    series_id: Mapped[UUID] = mapped_column(ForeignKey("timeslot_series.id"), primary_key=True)
    local_date: Mapped[date] = mapped_column(primary_key=True)
    timeslot_id: Mapped[UUID] = mapped_column(ForeignKey("timeslots.id"), unique=True)
