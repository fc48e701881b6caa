import logging
from collections.abc import Collection
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, select, update

from floodlit.accounts.models import User
from floodlit.adapters import get_adapters
from floodlit.adapters.photos import PhotoStoreError
from floodlit.core.clock import get_current_time
from floodlit.core.database import db
from floodlit.core.errors import InvalidFieldError, UnavailableError
from floodlit.photos.images import EncodedPhoto
from floodlit.photos.models import Photo

logger = logging.getLogger(__name__)

UNATTACHED_LIFETIME = timedelta(hours=24)


def get_object_keys(photo_id: UUID) -> tuple[str, str]:
    """Return the keys of the full size and of the thumbnail."""
    return f"{photo_id}.jpg", f"{photo_id}-thumbnail.jpg"


def store_photo(encoded_photo: EncodedPhoto, uploader: User) -> Photo:
    """Commit the row, then write the objects: the row lets the clean-up find a partial upload."""
    store = get_adapters().photo_store
    if store is None:
        raise UnavailableError("photos_unavailable", "S3_BUCKET is not set")
    photo_id = uuid4()
    full_size_key, thumbnail_key = get_object_keys(photo_id)
    photo = Photo(
        id=photo_id,
        uploader_id=uploader.id,
        url=store.get_url(full_size_key),
        thumbnail_url=store.get_url(thumbnail_key),
        expires_at=get_current_time() + UNATTACHED_LIFETIME,
    )
    db.session.add(photo)
    db.session.commit()
    try:
        store.put_jpeg(full_size_key, encoded_photo.full_size)
        store.put_jpeg(thumbnail_key, encoded_photo.thumbnail)
    except PhotoStoreError as error:
        logger.error("photo store failed: %s", error)
        raise UnavailableError("photos_unavailable", "photo store is unavailable") from None
    return photo


def attach_photos(photo_ids: Collection[UUID], uploader: User, field: str) -> list[Photo]:
    """Keep the uploader's unattached photos from expiring, and return them in the given order."""
    if not photo_ids:
        return []
    statement = select(Photo).where(
        Photo.id.in_(photo_ids),
        Photo.uploader_id == uploader.id,
        Photo.expires_at > get_current_time(),
    )
    photos = {photo.id: photo for photo in db.session.scalars(statement.with_for_update())}
    for photo_id in photo_ids:
        if photo_id not in photos:
            raise InvalidFieldError(
                field, "photo_not_found", f"photo_id={photo_id} is not an unattached upload"
            )
        photos[photo_id].expires_at = None
    return [photos[photo_id] for photo_id in dict.fromkeys(photo_ids)]


def expire_photos(*conditions: ColumnElement[bool]) -> None:
    """Mark the matching photos for `delete_expired_photos`."""
    db.session.execute(update(Photo).where(*conditions).values(expires_at=get_current_time()))


def set_profile_photo(user: User, photo_id: UUID) -> None:
    """Replace the locked user's photo. A repeat does nothing."""
    current_photo = db.session.get(Photo, photo_id)
    if current_photo and current_photo.thumbnail_url == user.photo_url:
        return
    [photo] = attach_photos([photo_id], user, "photoId")
    delete_profile_photo(user)
    user.photo_url = photo.thumbnail_url


def delete_profile_photo(user: User) -> None:
    expire_photos(Photo.uploader_id == user.id, Photo.thumbnail_url == user.photo_url)
    user.photo_url = None
