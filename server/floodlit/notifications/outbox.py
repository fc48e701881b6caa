"""The rows that are due for delivery. A worker keeps them locked while it sends, so a worker that
dies releases them at once. Delivery is therefore at least once."""

import logging
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.notifications.kinds import KIND_DEFINITIONS, Channel, NotificationKind
from floodlit.notifications.models import Notification, NotificationDelivery
from floodlit.notifications.queries import get_settings_by_user
from floodlit.notifications.schemas import NotificationSettings

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(seconds=30)
# Doubling the delay makes this about 17 hours.
MAX_FAILED_ATTEMPT_COUNT = 12

# The param that holds the instant after which a kind is no longer worth sending.
_DEADLINE_PARAMS = {
    NotificationKind.SPOT_OFFERED: "expires_at",
    NotificationKind.GAME_REMINDER: "start",
}


def lock_due_deliveries(channel: Channel, limit: int) -> Sequence[NotificationDelivery]:
    query = (
        select(NotificationDelivery)
        .options(
            joinedload(NotificationDelivery.notification, innerjoin=True).joinedload(
                Notification.user, innerjoin=True
            )
        )
        .filter_by(channel=channel)
        .where(NotificationDelivery.next_attempt_at <= get_current_time())
        .order_by(NotificationDelivery.next_attempt_at)
        .limit(limit)
        .with_for_update(skip_locked=True, of=NotificationDelivery)
    )
    return db.session.scalars(query.execution_options(populate_existing=True)).all()


def _is_obsolete(notification: Notification) -> bool:
    param_name = _DEADLINE_PARAMS.get(notification.kind)
    if param_name is None:
        return False
    return datetime.fromisoformat(notification.params[param_name]) <= get_current_time()


def _is_muted(delivery: NotificationDelivery, settings: NotificationSettings) -> bool:
    category = KIND_DEFINITIONS[delivery.notification.kind].category
    if category is None:
        return False
    is_channel_muted = delivery.channel is Channel.MAIL and not settings.is_mail_enabled
    return is_channel_muted or category in settings.muted_categories


def filter_sendable(deliveries: Sequence[NotificationDelivery]) -> list[NotificationDelivery]:
    """Leave out what the user has turned off, and what is too late to be of use."""
    settings_by_user = get_settings_by_user(each.notification.user_id for each in deliveries)
    return [
        delivery
        for delivery in deliveries
        if not _is_obsolete(delivery.notification)
        and not _is_muted(delivery, settings_by_user[delivery.notification.user_id])
    ]


def finish_delivery(delivery: NotificationDelivery) -> None:
    db.session.delete(delivery)
    if not delivery.notification.is_in_inbox:
        db.session.delete(delivery.notification)


def postpone_delivery(delivery: NotificationDelivery) -> None:
    retry_delay = FIRST_RETRY_DELAY * 2**delivery.failed_attempt_count
    delivery.next_attempt_at = get_current_time() + retry_delay
    delivery.failed_attempt_count += 1
    if delivery.failed_attempt_count >= MAX_FAILED_ATTEMPT_COUNT:
        logger.error(
            "giving up on notification_id=%s channel=%s", delivery.notification_id, delivery.channel
        )
        finish_delivery(delivery)
