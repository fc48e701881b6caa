from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from floodlit.core.database import Base, CreationTime, UuidPrimaryKey
from floodlit.venues.models import Venue


class Feed(Base):
    """A group's iCalendar feed."""

    __tablename__ = "feeds"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    url: Mapped[str] = mapped_column(unique=True)
    # The link of an event that has no URL of its own.
    page_url: Mapped[str]
    # The zone of event times that name none.
    time_zone: Mapped[str]
    default_venue_id: Mapped[UUID | None] = mapped_column(ForeignKey("venues.id"))
    is_paused: Mapped[bool] = mapped_column(default=False)
    # Set from a request until a run has served it, so a dropped task can be enqueued again.
    run_requested_at: Mapped[datetime | None]
    # A serialized FeedRun.
    last_run: Mapped[dict[str, Any] | None]
    created_at: Mapped[CreationTime]

    default_venue: Mapped[Venue | None] = relationship()

    @property
    def is_running(self) -> bool:
        return self.run_requested_at is not None


class FeedTimeslot(Base):
    """Links an imported timeslot to the feed that lists it."""

    __tablename__ = "feed_timeslots"

    timeslot_id: Mapped[UUID] = mapped_column(ForeignKey("timeslots.id"), primary_key=True)
    feed_id: Mapped[UUID] = mapped_column(ForeignKey("feeds.id", ondelete="CASCADE"), index=True)
