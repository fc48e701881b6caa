from io import SEEK_END

from floodlit.accounts.authentication import get_current_user, lock_current_user
from floodlit.accounts.schemas import Me
from floodlit.core.errors import TooLargeError
from floodlit.core.rate_limits import limiter
from floodlit.core.routing import MAX_JSON_BYTES, ApiBlueprint
from floodlit.photos import operations
from floodlit.photos.images import encode_photo
from floodlit.photos.schemas import PhotoUpload, ProfilePhotoUpdate, UploadedPhoto

blueprint = ApiBlueprint(__name__)

MAX_PHOTO_BYTES = 15 * 1024 * 1024


# The allowance on top of the photo is for the multipart envelope.
@blueprint.post("/photos", status=201, max_body_bytes=MAX_PHOTO_BYTES + MAX_JSON_BYTES)
@limiter.limit("60/hour")
def upload_photo(form: PhotoUpload) -> UploadedPhoto:
    if form.file.stream.seek(0, SEEK_END) > MAX_PHOTO_BYTES:
        raise TooLargeError(
            "body_too_large", f"file exceeds max_bytes={MAX_PHOTO_BYTES}", maxBytes=MAX_PHOTO_BYTES
        )
    form.file.stream.seek(0)
    encoded_photo = encode_photo(form.file.stream)
    return UploadedPhoto.model_validate(operations.store_photo(encoded_photo, get_current_user()))


@blueprint.put("/me/photo")
def set_profile_photo(body: ProfilePhotoUpdate) -> Me:
    user = lock_current_user()
    operations.set_profile_photo(user, body.photo_id)
    return Me.model_validate(user)


@blueprint.delete("/me/photo")
def delete_profile_photo() -> Me:
    user = lock_current_user()
    operations.delete_profile_photo(user)
    return Me.model_validate(user)
