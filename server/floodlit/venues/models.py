from datetime import datetime
from enum import StrEnum
from uuid import UUID

from geoalchemy2 import WKBElement
from sqlalchemy import (
    CheckConstraint,
    ForeignKey,
    Index,
    Text,
    UniqueConstraint,
    literal_column,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column, validates

from floodlit.core.database import Base, CreationTime, UuidPrimaryKey
from floodlit.core.geography import POINT_TYPE, compute_point_from_columns
from floodlit.core.text import normalize_search_text


class Surface(StrEnum):
    GRASS = "grass"
    ARTIFICIAL = "artificial"
    INDOOR = "indoor"
    FUTSAL = "futsal"
    SAND = "sand"


class VenueStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    VERIFIED = "verified"
    REJECTED = "rejected"


# A live venue is public and takes timeslots.
LIVE_STATUSES = (VenueStatus.APPROVED, VenueStatus.VERIFIED)


class Venue(Base):
    __tablename__ = "venues"
    __table_args__ = (
        CheckConstraint("lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", name="coordinates"),
        CheckConstraint("merged_into_id IS NULL OR status = 'rejected'", name="merged_is_rejected"),
        # Distances use the geography; bounding boxes, which follow parallels, use the plain point.
        Index("ix_venues_location", "location", postgresql_using="gist"),
        Index(
            "ix_venues_live_point",
            text("point(lng, lat)"),
            postgresql_using="spgist",
            postgresql_include=["lat", "lng", "surface"],
            postgresql_where=text("status IN ('approved', 'verified')"),
        ),
        Index(
            "ix_venues_verified_point",
            text("point(lng, lat)"),
            postgresql_using="spgist",
            postgresql_where=text("status = 'verified'"),
        ),
        Index(
            "ix_venues_pending_point",
            text("point(lng, lat)"),
            postgresql_using="spgist",
            postgresql_where=text("status = 'pending'"),
        ),
        Index(
            "ix_venues_name_trigrams",
            "normalized_name",
            postgresql_using="gin",
            postgresql_ops={"normalized_name": "gin_trgm_ops"},
        ),
        Index("ix_venues_pending", "created_at", "id", postgresql_where=text("status = 'pending'")),
        Index(
            "ix_venues_pending_creator",
            "created_by_id",
            postgresql_where=text("status = 'pending'"),
        ),
        Index(
            "ix_venues_merged_into_id",
            "merged_into_id",
            postgresql_where=text("merged_into_id IS NOT NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    normalized_name: Mapped[str]
    # The duplicate check ignores a name that an import made up for an unnamed pitch.
    is_name_generated: Mapped[bool] = mapped_column(server_default="false")
    lat: Mapped[float]
    lng: Mapped[float]
    location: Mapped[WKBElement] = mapped_column(
        POINT_TYPE, compute_point_from_columns(), deferred=True
    )
    city_name: Mapped[str | None]
    time_zone: Mapped[str]
    currency: Mapped[str]
    # These three are unknown only on an imported venue.
    surface: Mapped[Surface | None]
    lit: Mapped[bool | None]
    paid: Mapped[bool | None]
    status: Mapped[VenueStatus]
    rejection_reason: Mapped[str | None]
    # Always the final survivor: a later merge rewrites it.
    merged_into_id: Mapped[UUID | None] = mapped_column(ForeignKey("venues.id"))
    is_imported: Mapped[bool] = mapped_column(server_default="false")
    credit: Mapped[str | None]
    cover_thumbnail_url: Mapped[str | None]
    created_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[CreationTime]

    @validates("name")
    def update_normalized_name(self, _key: str, name: str) -> str:
        self.normalized_name = normalize_search_text(name)
        return name

    @property
    def is_live(self) -> bool:
        return self.status in LIVE_STATUSES


# Inlined rather than bound, so that a prepared statement can use the partial indexes.
LIVE_STATUS_LITERALS = [literal_column(f"'{status}'", Text) for status in LIVE_STATUSES]
IS_LIVE = Venue.status.in_(LIVE_STATUS_LITERALS)
IS_PENDING = Venue.status == literal_column("'pending'")
IS_VERIFIED = Venue.status == literal_column("'verified'")


class VenueManager(Base):
    __tablename__ = "venue_managers"

    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    created_at: Mapped[CreationTime]


class VenueExternalId(Base):
    """A venue's id in an imported data set. A merge gives one venue several."""

    __tablename__ = "venue_external_ids"

    external_place_id: Mapped[str] = mapped_column(primary_key=True)
    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id"), index=True)


class VenuePhoto(Base):
    __tablename__ = "venue_photos"

    photo_id: Mapped[UUID] = mapped_column(ForeignKey("photos.id"), primary_key=True)
    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id"), index=True)
    # The photo with the lowest index is the cover.
    sort_index: Mapped[int]


class ReportCategory(StrEnum):
    CLOSED = "closed"
    WRONG_LOCATION = "wrong_location"
    WRONG_DETAILS = "wrong_details"
    DUPLICATE = "duplicate"
    INAPPROPRIATE = "inappropriate"
    OTHER = "other"


class VenueReport(Base):
    __tablename__ = "venue_reports"
    __table_args__ = (
        Index(
            "ix_venue_reports_open",
            "created_at",
            "id",
            postgresql_where=text("resolved_at IS NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    category: Mapped[ReportCategory]
    reason: Mapped[str]
    created_at: Mapped[CreationTime]
    resolved_at: Mapped[datetime | None]


class VenueClaim(Base):
    """An open request to manage a venue. A decision deletes it and is logged by moderation."""

    __tablename__ = "venue_claims"
    __table_args__ = (
        UniqueConstraint("venue_id", "user_id"),
        Index("ix_venue_claims_order", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    message: Mapped[str]
    created_at: Mapped[CreationTime]
