import logging

from floodlit.accounts.mail import MailLink, send_mail
from floodlit.accounts.translations import get_user_locale
from floodlit.adapters.mail import MailError, RecipientRefusedError
from floodlit.core.settings import get_settings
from floodlit.notifications import outbox
from floodlit.notifications.kinds import KIND_DEFINITIONS, Channel
from floodlit.notifications.models import Notification
from floodlit.notifications.texts import get_translations, render_notification

logger = logging.getLogger(__name__)


def _mail_notification(notification: Notification) -> None:
    locale = get_user_locale(notification.user)
    title, body = render_notification(notification.kind, notification.params, locale)
    texts = get_translations(locale)["mail"]
    is_optional = KIND_DEFINITIONS[notification.kind].category is not None
    game_url = f"{get_settings().public_url}/games/{notification.timeslot_id}"
    send_mail(
        notification.user,
        subject=title,
        text=body,
        link=MailLink(texts["open_game"], game_url) if notification.timeslot_id else None,
        footer=texts["footer" if is_optional else "required_footer"],
    )


def send_next_mail() -> bool:
    """Send the mail that has been due longest. Return whether to continue."""
    deliveries = outbox.lock_due_deliveries(Channel.MAIL, limit=1)
    if not deliveries:
        return False
    (delivery,) = deliveries
    try:
        if outbox.filter_sendable(deliveries):
            _mail_notification(delivery.notification)
    except MailError as error:
        logger.warning("mail of notification_id=%s failed: %s", delivery.notification_id, error)
        outbox.postpone_delivery(delivery)
        return isinstance(error, RecipientRefusedError)
    outbox.finish_delivery(delivery)
    return True
