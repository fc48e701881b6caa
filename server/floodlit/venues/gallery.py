"""A venue's photos. Each function needs the venue locked, and keeps its cover current."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update

from floodlit.accounts.models import User
from floodlit.core.database import db
from floodlit.core.errors import InvalidFieldError
from floodlit.photos.models import Photo
from floodlit.photos.operations import attach_photos, expire_photos
from floodlit.venues.models import Venue, VenuePhoto
from floodlit.venues.schemas import MAX_PHOTO_COUNT


def _list_sort_indexes(venue: Venue) -> list[int]:
    return list(db.session.scalars(select(VenuePhoto.sort_index).filter_by(venue_id=venue.id)))


def _update_cover(venue: Venue) -> None:
    venue.cover_thumbnail_url = db.session.scalar(
        select(Photo.thumbnail_url)
        .join(VenuePhoto)
        .where(VenuePhoto.venue_id == venue.id)
        .order_by(VenuePhoto.sort_index)
        .limit(1)
    )


def add_photos(venue: Venue, photo_ids: Collection[UUID], uploader: User) -> None:
    sort_indexes = _list_sort_indexes(venue)
    photos = attach_photos(photo_ids, uploader, "photoIds")
    if len(sort_indexes) + len(photos) > MAX_PHOTO_COUNT:
        raise InvalidFieldError(
            "photoIds",
            "too_many_photos",
            f"venue_id={venue.id} would exceed max_count={MAX_PHOTO_COUNT} photos",
            maxCount=MAX_PHOTO_COUNT,
        )
    db.session.add_all(
        VenuePhoto(venue_id=venue.id, photo_id=photo.id, sort_index=sort_index)
        for sort_index, photo in enumerate(photos, start=max(sort_indexes, default=0) + 1)
    )
    _update_cover(venue)


def remove_photos(venue: Venue, *conditions: ColumnElement[bool]) -> None:
    """Remove the photos that match `conditions` on VenuePhoto, or all of them."""
    statement = delete(VenuePhoto).where(VenuePhoto.venue_id == venue.id, *conditions)
    photo_ids = db.session.scalars(statement.returning(VenuePhoto.photo_id)).all()
    expire_photos(Photo.id.in_(photo_ids))
    _update_cover(venue)


def move_photos(source: Venue, target: Venue) -> None:
    """Append the source's photos to the target's. None is dropped, even past MAX_PHOTO_COUNT."""
    offset = max(_list_sort_indexes(target), default=0)
    db.session.execute(
        update(VenuePhoto)
        .filter_by(venue_id=source.id)
        .values(venue_id=target.id, sort_index=VenuePhoto.sort_index + offset)
    )
    source.cover_thumbnail_url = None
    _update_cover(target)
