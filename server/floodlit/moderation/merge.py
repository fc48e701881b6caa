"""Merging a duplicate venue into the one that survives."""

from typing import Any
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import InstrumentedAttribute

from floodlit.accounts.models import User
from floodlit.bookings.workflows import record_timeslot_move
from floodlit.core.database import db
from floodlit.core.errors import InvalidFieldError
from floodlit.core.geography import make_point
from floodlit.follows.models import VenueFollow
from floodlit.imports.models import Feed
from floodlit.moderation.decisions import (
    get_current_status,
    notify_about_venue,
    record_action,
    require_status,
)
from floodlit.moderation.managers import delete_managers, grant_management, revoke_management
from floodlit.moderation.models import VenueAction, VenueActionKind
from floodlit.moderation.queries import list_future_timeslot_ids
from floodlit.moderation.schemas import VenueMerge
from floodlit.notifications.kinds import NotificationKind
from floodlit.series.lifecycle import move_venue_series
from floodlit.timeslots.models import Timeslot
from floodlit.timeslots.spots import lock_timeslot
from floodlit.venues import gallery
from floodlit.venues.models import Venue, VenueClaim, VenueExternalId, VenueReport, VenueStatus
from floodlit.venues.queries import VenueNotFoundError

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


def _lock_venues(source_id: UUID, merge: VenueMerge) -> tuple[Venue, Venue]:
    expected_status = merge.expected_status or get_current_status(source_id)
    statement = (
        select(Venue)
        .where(Venue.id.in_([source_id, merge.target_venue_id]))
        .order_by(Venue.id)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    venues = {venue.id: venue for venue in db.session.scalars(statement)}
    source, target = venues.get(source_id), venues.get(merge.target_venue_id)
    if source is None:
        raise VenueNotFoundError(source_id)
    require_status(source, expected_status)
    if target is None or target is source or not target.is_live:
        raise InvalidFieldError(
            "targetVenueId",
            "merge_target_invalid",
            f"target_venue_id={merge.target_venue_id} is not another approved or verified venue",
        )
    return source, target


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
    source, target = _lock_venues(source_id, merge)
    move_venue_series(source.id, target.id)
    future_timeslots = [lock_timeslot(each) for each in list_future_timeslot_ids(source.id)]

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
        for timeslot in future_timeslots:
            record_timeslot_move(timeslot)

    source.status = VenueStatus.REJECTED
    source.merged_into_id = target.id
    record_action(target.id, moderator, VenueActionKind.MERGED, note=source.name)
    notify_about_venue(target, [source.created_by_id], NotificationKind.VENUE_MERGED)
