from datetime import timedelta

from sqlalchemy import delete, select

from floodlit.adapters import get_adapters
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.jobs import periodic_task
from floodlit.photos.models import Photo
from floodlit.photos.operations import get_object_keys

BATCH_SIZE = 100


@periodic_task(timedelta(minutes=10))
def delete_expired_photos() -> None:
    """Delete uploads that were never attached, and photos that were removed."""
    store = get_adapters().photo_store
    if store is None:
        return
    statement = (
        select(Photo.id)
        .where(Photo.expires_at <= get_current_time())
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    while photo_ids := db.session.scalars(statement).all():
        for photo_id in photo_ids:
            for key in get_object_keys(photo_id):
                store.delete_object(key)
        db.session.execute(delete(Photo).where(Photo.id.in_(photo_ids)))
        db.session.commit()
