from datetime import timedelta

from sqlalchemy import delete

from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.jobs import periodic_task
from floodlit.core.models import IdempotencyKey

IDEMPOTENCY_KEY_LIFETIME = timedelta(hours=24)


@periodic_task(timedelta(hours=1))
def delete_expired_idempotency_keys() -> None:
    expiry_time = get_current_time() - IDEMPOTENCY_KEY_LIFETIME
    db.session.execute(delete(IdempotencyKey).where(IdempotencyKey.created_at < expiry_time))
    db.session.commit()
