from uuid import UUID

from sqlalchemy import delete, select

from floodlit.accounts.models import User
from floodlit.accounts.operations import erase_user
from floodlit.accounts.queries import lock_user
from floodlit.accounts.revocation import lock_sessions
from floodlit.challenges.rosters import anonymize_rosters
from floodlit.chat.operations import erase_messages
from floodlit.core.database import db
from floodlit.core.locks import lock_workflows
from floodlit.core.models import IdempotencyKey
from floodlit.follows.operations import delete_follows
from floodlit.notifications.kinds import NotificationKind
from floodlit.notifications.models import Notification, NotificationDelivery
from floodlit.notifications.recipients import erase_notifications
from floodlit.photos.operations import delete_profile_photo
from floodlit.safety.operations import erase_safety_data
from floodlit.safety.withdrawal import withdraw_from_timeslots
from floodlit.timeslots.models import Timeslot
from floodlit.timeslots.parties import erase_guest_names
from floodlit.venues.operations import delete_claims


def _delete_unsent_chat_pushes(user: User) -> None:
    """They carry the name and text of the organizer who wrote them."""
    db.session.execute(
        delete(Notification).where(
            Notification.id.in_(select(NotificationDelivery.notification_id)),
            Notification.kind == NotificationKind.CHAT_MESSAGE,
            Notification.timeslot_id.in_(select(Timeslot.id).filter_by(organizer_id=user.id)),
        )
    )


def delete_account(user_id: UUID) -> None:
    """Erase the user. Payments, refunds, the payout account and its balance are kept."""
    lock_workflows()
    user = lock_user(user_id)
    lock_sessions(user)
    _delete_unsent_chat_pushes(user)
    withdraw_from_timeslots(user)
    delete_claims(user.id)
    delete_follows(user.id)

    erase_guest_names(user.id)
    anonymize_rosters(user.id)
    erase_messages(user.id)
    erase_safety_data(user.id)
    erase_notifications(user.id)
    delete_profile_photo(user)
    # A stored response can contain the email address and guests' names.
    db.session.execute(delete(IdempotencyKey).filter_by(user_id=user.id))
    erase_user(user)
