from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from floodlit.accounts.models import User
from floodlit.blocks.queries import build_block_condition
from floodlit.core.database import db
from floodlit.follows.models import VenueFollow
from floodlit.notifications.kinds import NotificationKind
from floodlit.timeslots.models import Timeslot
from floodlit.timeslots.notifications import notify_about_timeslot
from floodlit.venues.queries import get_live_venue, get_visible_venue


def follow_venue(venue_id: UUID, user: User) -> None:
    venue = get_live_venue(venue_id, user)
    statement = insert(VenueFollow).values(user_id=user.id, venue_id=venue.id)
    db.session.execute(statement.on_conflict_do_nothing())


def unfollow_venue(venue_id: UUID, user: User) -> None:
    venue = get_visible_venue(venue_id, user)
    db.session.execute(delete(VenueFollow).filter_by(user_id=user.id, venue_id=venue.id))


def delete_follows(user_id: UUID) -> None:
    db.session.execute(delete(VenueFollow).filter_by(user_id=user_id))


def notify_followers(timeslot: Timeslot, kind: NotificationKind) -> None:
    """Announce a new game, or a new series by its first game, to the venue's followers."""
    if not timeslot.is_listed:
        return
    statement = select(VenueFollow.user_id).where(VenueFollow.venue_id == timeslot.venue_id)
    if organizer_id := timeslot.organizer_id:
        statement = statement.where(
            VenueFollow.user_id != organizer_id,
            ~build_block_condition(organizer_id, VenueFollow.user_id),
            ~build_block_condition(VenueFollow.user_id, organizer_id),
        )
    notify_about_timeslot(
        timeslot,
        db.session.scalars(statement).all(),
        kind,
        deduplication_key=f"follow:{timeslot.id}",
    )
