import logging
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import delete, select

from floodlit.accounts.translations import get_user_locale
from floodlit.adapters import get_adapters
from floodlit.adapters.push import (
    DEVICE_NOT_REGISTERED,
    MAX_MESSAGES_PER_REQUEST,
    MAX_RECEIPTS_PER_REQUEST,
    MESSAGE_RATE_EXCEEDED,
    PushClient,
    PushError,
    PushMessage,
    PushResult,
)
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.notifications import outbox
from floodlit.notifications.kinds import KIND_DEFINITIONS, Channel
from floodlit.notifications.models import Notification, NotificationDelivery, PushTicket, PushToken
from floodlit.notifications.queries import get_push_tokens
from floodlit.notifications.schemas import NotificationLink
from floodlit.notifications.texts import render_notification

logger = logging.getLogger(__name__)

RECEIPT_DELAY = timedelta(minutes=15)
RECEIPT_LIFETIME = timedelta(hours=24)
# At four bytes a character, these keep a message under Expo's 4 KB.
MAX_TITLE_LENGTH = 200
MAX_BODY_LENGTH = 500


def _build_message(notification: Notification, token: str) -> PushMessage:
    locale = get_user_locale(notification.user)
    title, body = render_notification(notification.kind, notification.params, locale)
    link = NotificationLink(
        id=notification.id,
        kind=notification.kind,
        destination=KIND_DEFINITIONS[notification.kind].destination,
        timeslot_id=notification.timeslot_id,
        venue_id=notification.venue_id,
    )
    data = link.model_dump(mode="json")
    return PushMessage(token, title[:MAX_TITLE_LENGTH], body[:MAX_BODY_LENGTH], data)


def _record_result(token: str, result: PushResult) -> None:
    if result.ticket_id:
        db.session.add(PushTicket(id=result.ticket_id, token=token))
    elif result.error_code == DEVICE_NOT_REGISTERED:
        db.session.execute(delete(PushToken).where(PushToken.token == token))
    elif result.error_code:
        logger.warning("push failed with error_code=%s", result.error_code)


def _send_deliveries(
    client: PushClient, deliveries: Sequence[NotificationDelivery]
) -> set[NotificationDelivery]:
    """Send to each of the recipients' phones, and return the deliveries to retry."""
    tokens_by_user = get_push_tokens([each.notification.user_id for each in deliveries])
    targets = [
        (delivery, token)
        for delivery in deliveries
        for token in tokens_by_user[delivery.notification.user_id]
    ]
    messages = [_build_message(delivery.notification, token) for delivery, token in targets]
    try:
        tickets = client.send(messages)
    except PushError as error:
        logger.warning("push of message_count=%d failed: %s", len(messages), error)
        if error.is_retryable or len(deliveries) == 1:
            return {delivery for delivery, _ in targets if error.is_retryable}
        # One bad token makes Expo refuse the whole request, so each delivery gets its own.
        return {failed for each in deliveries for failed in _send_deliveries(client, [each])}

    failed_deliveries = set()
    for (delivery, token), ticket in zip(targets, tickets, strict=True):
        _record_result(token, ticket)
        if ticket.error_code == MESSAGE_RATE_EXCEEDED:
            failed_deliveries.add(delivery)
    return failed_deliveries


def send_push_batch() -> bool:
    """Send one batch of due push messages. Return whether to continue."""
    deliveries = outbox.lock_due_deliveries(Channel.PUSH, MAX_MESSAGES_PER_REQUEST)
    client = get_adapters().push_client
    if not deliveries:
        return False
    failed_deliveries = (
        _send_deliveries(client, outbox.filter_sendable(deliveries)) if client else set()
    )
    for delivery in deliveries:
        if delivery in failed_deliveries:
            outbox.postpone_delivery(delivery)
        else:
            outbox.finish_delivery(delivery)
    return not failed_deliveries


def read_receipt_batch(client: PushClient) -> bool:
    """Read one batch of receipts and drop dead tokens. Return whether to continue."""
    now = get_current_time()
    db.session.execute(delete(PushTicket).where(PushTicket.created_at < now - RECEIPT_LIFETIME))
    query = (
        select(PushTicket)
        .where(PushTicket.created_at <= now - RECEIPT_DELAY)
        .order_by(PushTicket.created_at.desc())
        .limit(MAX_RECEIPTS_PER_REQUEST)
        .with_for_update(skip_locked=True)
    )
    tickets = {ticket.id: ticket for ticket in db.session.scalars(query)}
    try:
        receipts = client.get_receipts(list(tickets)) if tickets else {}
    except PushError as error:
        logger.warning("reading ticket_count=%d receipts failed: %s", len(tickets), error)
        return False
    for ticket_id, receipt in receipts.items():
        _record_result(tickets[ticket_id].token, receipt)
        db.session.delete(tickets[ticket_id])
    return bool(receipts)
