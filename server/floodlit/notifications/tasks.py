"""Each delivery task is enqueued after a commit, and also runs periodically to pick up whatever
a dead broker or worker dropped."""

from datetime import timedelta

from sqlalchemy import delete

from floodlit.adapters import get_adapters
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.jobs import periodic_task, run_batches
from floodlit.notifications.mail_delivery import send_next_mail
from floodlit.notifications.models import Notification
from floodlit.notifications.push_delivery import RECEIPT_DELAY, read_receipt_batch, send_push_batch

SWEEP_INTERVAL = timedelta(seconds=30)
NOTIFICATION_LIFETIME = timedelta(days=90)


@periodic_task(SWEEP_INTERVAL)
def deliver_push() -> None:
    run_batches(deliver_push, send_push_batch)


@periodic_task(SWEEP_INTERVAL)
def deliver_mail() -> None:
    run_batches(deliver_mail, send_next_mail)


@periodic_task(RECEIPT_DELAY)
def read_push_receipts() -> None:
    if client := get_adapters().push_client:
        run_batches(read_push_receipts, lambda: read_receipt_batch(client))


@periodic_task(timedelta(hours=1))
def delete_old_notifications() -> None:
    expiry_time = get_current_time() - NOTIFICATION_LIFETIME
    db.session.execute(delete(Notification).where(Notification.created_at < expiry_time))
    db.session.commit()
