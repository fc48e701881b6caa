from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from floodlit.blocks.models import Block
from floodlit.bookings.locking import lock_upcoming_timeslots
from floodlit.bookings.workflows import remove_attendee
from floodlit.core.database import db
from floodlit.core.errors import UnprocessableError
from floodlit.timeslots.models import Timeslot
from floodlit.timeslots.spots import expire_holds


def create_block(blocker_id: UUID, blocked_id: UUID) -> None:
    """Block the player, and remove them, with a refund, from the blocker's upcoming timeslots."""
    if blocker_id == blocked_id:
        raise UnprocessableError("target_is_self", f"user_id={blocked_id} is the signed-in user")
    db.session.execute(
        insert(Block).values(blocker_id=blocker_id, blocked_id=blocked_id).on_conflict_do_nothing()
    )
    # Locking those that the player has not joined also catches a join that is in progress.
    timeslots = lock_upcoming_timeslots(Timeslot.organizer_id == blocker_id)
    expire_holds(timeslots)
    remove_attendee(timeslots, blocked_id)


def delete_block(blocker_id: UUID, blocked_id: UUID) -> None:
    db.session.execute(delete(Block).filter_by(blocker_id=blocker_id, blocked_id=blocked_id))
