"""Merging a duplicate venue into the one that survives."""

from typing import Any
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import InstrumentedAttribute

from floodlit.accounts.models import User
from floodlit.bookings.locking import lock_upcoming_timeslots
from floodlit.bookings.workflows import record_timeslot_moves
from floodlit.core.database import db
from floodlit.core.errors import InvalidFieldError
from floodlit.core.geography import make_point
from floodlit.follows.models import VenueFollow
from floodlit.imports.models import Feed
from floodlit.moderation.decisions import (
    lock_undecided_venue,
    notify_about_venue,
    record_action,
)
from floodlit.moderation.managers import delete_managers, grant_management, revoke_management
from floodlit.moderation.models import VenueAction, VenueActionKind
from floodlit.moderation.schemas import VenueMerge
from floodlit.notifications.kinds import NotificationKind
from floodlit.series.lifecycle import move_venue_series
from floodlit.timeslots.models import Timeslot
from floodlit.venues import gallery
from floodlit.venues.models import Venue, VenueClaim, VenueExternalId, VenueReport, VenueStatus
from floodlit.venues.queries import lock_venue

# Beyond this distance the merge changes where players must go, so it counts as a move.
MAX_SILENT_MOVE_METERS = 500

# Columns whose rows move as they are.
VENUE_REFERENCES: tuple[InstrumentedAttribute[Any], ...] = (
    Timeslot.venue_id,
    Feed.default_venue_id,
    VenueAction.venue_id,
    VenueClaim.venue_id,
    VenueExternalId.venue_id,
    VenueFollow.venue_id,
    VenueReport.venue_id,
    Venue.merged_into_id,
)


def _lock_target(source: Venue, target_id: UUID) -> Venue:
    target = db.session.get(Venue, target_id) and lock_venue(target_id)
    if target is None or target is source or not target.is_live:
        raise InvalidFieldError(
            "targetVenueId",
            "merge_target_invalid",
            f"target_venue_id={target_id} is not another approved or verified venue",
        )
    return target


def _move_references(source: Venue, target: Venue) -> None:
    # A user has one follow and one claim per venue.
    for model in (VenueFollow, VenueClaim):
        target_user_ids = select(model.user_id).filter_by(venue_id=target.id)
        db.session.execute(
            delete(model).where(model.venue_id == source.id, model.user_id.in_(target_user_ids))
        )
    for column in VENUE_REFERENCES:
        db.session.execute(
            update(column.class_).where(column == source.id).values({column: target.id})
        )


def _is_far_apart(source: Venue, target: Venue) -> bool:
    points = (make_point(venue.lat, venue.lng) for venue in (source, target))
    return not db.session.scalar(select(func.ST_DWithin(*points, MAX_SILENT_MOVE_METERS)))


def merge_venue(source_id: UUID, merge: VenueMerge, moderator: User) -> None:
    """Move everything that points at the source to the target, which its id then resolves to."""
    source = lock_undecided_venue(source_id, merge.expected_status)
    target = _lock_target(source, merge.target_venue_id)
    move_venue_series(source.id, target.id)
    upcoming_timeslots = lock_upcoming_timeslots(Timeslot.venue_id == source.id)

    if merge.transfer_managers and source.status is VenueStatus.VERIFIED:
        grant_management(target, delete_managers(source), moderator)
    else:
        revoke_management(source, moderator)
    gallery.move_photos(source, target)
    _move_references(source, target)
    for column in ("surface", "lit", "paid"):
        if getattr(target, column) is None:
            setattr(target, column, getattr(source, column))
    if _is_far_apart(source, target):
        record_timeslot_moves(upcoming_timeslots, is_by_organizer=False)

    source.status = VenueStatus.REJECTED
    source.merged_into_id = target.id
    record_action(target.id, moderator, VenueActionKind.MERGED, note=source.name)
    notify_about_venue(target, [source.created_by_id], NotificationKind.VENUE_MERGED)
