"""The files through which iOS and Android let the app open this server's links."""

from flask import Blueprint, Response, abort, jsonify

from floodlit.core.settings import get_settings

LINK_PATTERNS = ("/games/*", "/venues/*")

blueprint = Blueprint("app_links", __name__, url_prefix="/.well-known")


@blueprint.get("/apple-app-site-association")
def get_apple_association() -> Response:
    app_id = get_settings().ios_app_id
    if not app_id:
        abort(404, "IOS_APP_ID is not set")
    components = [{"/": pattern} for pattern in LINK_PATTERNS]
    return jsonify({"applinks": {"details": [{"appIDs": [app_id], "components": components}]}})


@blueprint.get("/assetlinks.json")
def get_android_association() -> Response:
    settings = get_settings()
    if not (settings.android_package and settings.android_certificate_fingerprint):
        abort(404, "ANDROID_PACKAGE or ANDROID_CERTIFICATE_FINGERPRINT is not set")
    target = {
        "namespace": "android_app",
        "package_name": settings.android_package,
        "sha256_cert_fingerprints": [settings.android_certificate_fingerprint.upper()],
    }
    return jsonify([{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}])
