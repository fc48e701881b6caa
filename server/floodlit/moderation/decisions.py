"""What every moderation action shares: the lock, the log entry and the notification."""

from collections.abc import Iterable
from uuid import UUID

from floodlit.accounts.models import User
from floodlit.core.database import db
from floodlit.core.errors import ConflictError
from floodlit.core.locks import lock_workflows
from floodlit.moderation.models import VenueAction, VenueActionKind
from floodlit.notifications.kinds import NotificationKind
from floodlit.notifications.operations import create_notifications
from floodlit.venues.models import Venue, VenueStatus
from floodlit.venues.queries import VenueNotFoundError, lock_venue


def _get_current_status(venue_id: UUID) -> VenueStatus:
    venue = db.session.get(Venue, venue_id)
    if venue is None:
        raise VenueNotFoundError(venue_id)
    return venue.status


def lock_undecided_venue(venue_id: UUID, expected_status: VenueStatus | None = None) -> Venue:
    """Lock a pending or live venue, unless another moderator has changed its status.

    Without `expected_status`, the status before waiting for the lock is expected.
    """
    expected_status = expected_status or _get_current_status(venue_id)
    lock_workflows()
    venue = lock_venue(venue_id)
    if venue.status is not expected_status or venue.status is VenueStatus.REJECTED:
        raise ConflictError(
            "venue_already_decided",
            f"venue_id={venue.id} has status={venue.status}",
            status=venue.status,
        )
    return venue


def record_action(
    venue_id: UUID,
    moderator: User,
    kind: VenueActionKind,
    *,
    subject_user_id: UUID | None = None,
    note: str | None = None,
) -> None:
    db.session.add(
        VenueAction(
            venue_id=venue_id,
            moderator_id=moderator.id,
            kind=kind,
            subject_user_id=subject_user_id,
            note=note,
        )
    )


def notify_about_venue(
    venue: Venue, user_ids: Iterable[UUID | None], kind: NotificationKind, reason: str | None = None
) -> None:
    create_notifications(
        filter(None, user_ids), kind, venue_id=venue.id, venue_name=venue.name, text=reason
    )
