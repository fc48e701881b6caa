from flask import Blueprint, Response, send_from_directory

from dev.fakes.photos import PHOTO_DIRECTORY

blueprint = Blueprint("dev_photos", __name__)


@blueprint.get("/dev/photos/<path:key>")
def get_photo(key: str) -> Response:
    return send_from_directory(PHOTO_DIRECTORY, key)
