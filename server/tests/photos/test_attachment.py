from datetime import timedelta

import pytest

from floodlit.core.clock import get_current_time
from floodlit.photos.operations import UNATTACHED_LIFETIME
from floodlit.photos.tasks import delete_expired_photos


@pytest.fixture
def set_profile_photo(create_client):
    def set_photo(user, photo):
        return create_client(user).put("/api/v1/me/photo", json={"photoId": photo["id"]})

    return set_photo


def list_stored_photo_ids(photo_store):
    return {path.stem.removesuffix("-thumbnail") for path in photo_store.directory.iterdir()}


def test_profile_shows_thumbnail(upload_photo, set_profile_photo, create_user):
    user = create_user()
    photo = upload_photo(user).json

    assert set_profile_photo(user, photo).json["photoUrl"] == photo["thumbnailUrl"]


def test_setting_same_profile_photo_twice_succeeds(upload_photo, set_profile_photo, create_user):
    user = create_user()
    photo = upload_photo(user).json
    set_profile_photo(user, photo)

    assert set_profile_photo(user, photo).json["photoUrl"] == photo["thumbnailUrl"]


def test_upload_of_another_user_cannot_be_attached(upload_photo, set_profile_photo, create_user):
    photo = upload_photo(create_user()).json

    assert set_profile_photo(create_user(), photo).json["code"] == "photo_not_found"


def test_cleanup_deletes_only_old_unattached_uploads(
    upload_photo, set_profile_photo, create_user, photo_store, time_machine
):
    user = create_user()
    attached_photo = upload_photo(user).json
    set_profile_photo(user, attached_photo)
    upload_photo(user)
    time_machine.move_to(get_current_time() + UNATTACHED_LIFETIME + timedelta(seconds=1))
    recent_photo = upload_photo(user).json

    delete_expired_photos.run()

    assert list_stored_photo_ids(photo_store) == {attached_photo["id"], recent_photo["id"]}


def test_cleanup_deletes_replaced_profile_photo(
    upload_photo, set_profile_photo, create_user, photo_store
):
    user = create_user()
    set_profile_photo(user, upload_photo(user).json)
    new_photo = upload_photo(user).json
    set_profile_photo(user, new_photo)

    delete_expired_photos.run()

    assert list_stored_photo_ids(photo_store) == {new_photo["id"]}


def test_profile_photo_can_be_removed(upload_photo, set_profile_photo, create_user, create_client):
    user = create_user()
    set_profile_photo(user, upload_photo(user).json)

    assert create_client(user).delete("/api/v1/me/photo").json["photoUrl"] is None
